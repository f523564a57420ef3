import { retryWait } from '../limits.js';
import { sameSettings } from './wanted.js';

// How zones are brought into line, on the server and on the unit alike. Each zone that is not as
// wanted has one `Retry`, which core/shapes.js describes.

const namesZone = (set, { index }) => set.zones.some((zone) => zone.index === index);

/** One retry for each `{index, source, settings, heldOpen}`. A new one is first due at `dueAt`. */
export function retriesFor(differences, retries, { now, dueAt }) {
  const next = differences.map(
    (difference) =>
      retries.find(
        ({ index, settings }) =>
          index === difference.index && sameSettings(settings, difference.settings),
      ) ?? {
        ...difference,
        since: now,
        dueAt,
        tries: 0,
        alone: false,
        failedAt: null,
        reason: null,
      },
  );
  const isSame = next.length === retries.length && next.every((each, at) => each === retries[at]);
  return isSame ? retries : next;
}

// Switch-ons first, so that the equipment does not stop in between. A zone that is held open may
// close once the others have.
const rankOf = ({ settings, heldOpen }) => (settings.on ? 0 : 1 + Number(heldOpen));

/** The `{source, set}` to try now, or null. */
export function nextTry(retries, now) {
  const due = retries.filter(({ dueAt }) => dueAt <= now).sort((a, b) => rankOf(a) - rankOf(b));
  const [first] = due;
  if (!first) return null;
  const together = first.alone
    ? [first]
    : due.filter(({ source, alone }) => source === first.source && !alone);
  const zones = together.map(({ index, settings }) => ({ index, ...settings }));
  return { source: first.source, set: { zones } };
}

/**
 * The retries once a try has ended. Those that remain did not come to be as wanted, whatever the
 * answer. If several zones were `refused` together, each is tried by itself at once.
 */
export function afterTry(retries, set, { reason, refused }, now) {
  return retries.map((retry) => {
    if (!namesZone(set, retry)) {
      // Another zone's change may be what a zone that is held open was waiting for.
      return retry.heldOpen && !reason ? { ...retry, dueAt: Math.min(retry.dueAt, now) } : retry;
    }
    if (refused && set.zones.length > 1) return { ...retry, alone: true };
    return {
      ...retry,
      dueAt: now + retryWait(retry.tries),
      tries: retry.tries + 1,
      alone: false,
      failedAt: retry.failedAt ?? now,
      reason: reason ?? 'The equipment did not keep the change',
    };
  });
}
