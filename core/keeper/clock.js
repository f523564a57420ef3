/**
 * A unit's time: the server's, plus its own uptime since. Until the server has been heard in this
 * run it is the computer's clock, but never earlier than the `storedTime`.
 */
export function createUnitClock({ uptimeMs, wallClock }, storedTime) {
  let bootedAt = null;
  const now = () =>
    bootedAt === null ? Math.max(wallClock(), storedTime + uptimeMs()) : bootedAt + uptimeMs();
  return {
    now,
    isOwn: () => bootedAt === null,
    timeAtUptime: (ms) => Math.round(now() + ms - uptimeMs()),

    /** Takes the server's time at the unit's start. Returns by how much the unit's time moved. */
    set(serversBootedAt) {
      const before = now();
      bootedAt = serversBootedAt;
      return now() - before;
    },
  };
}
