/** Removes all that the phone keeps of an account. Its own preferences stay. */
export const wipeAccount = ({ vault, cache }) =>
  Promise.all([
    vault.clear(),
    cache.snapshot.clear(),
    cache.schedules.clear(),
    cache.announced.clear(),
  ]);
