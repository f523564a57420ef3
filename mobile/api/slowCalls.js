import { SECOND } from '@hvac-zone-control/core';

const SLOW_AFTER = 3 * SECOND;

/** The same client, which also calls `onSlow` whenever a call has had no answer for a while. */
export function watchForSlowCalls(client, onSlow) {
  const watched =
    (method) =>
    (...args) => {
      const answer = client[method](...args);
      const timer = setTimeout(onSlow, SLOW_AFTER);
      Promise.allSettled([answer]).then(() => clearTimeout(timer));
      return answer;
    };
  return Object.fromEntries(Object.keys(client).map((method) => [method, watched(method)]));
}
