import { checkPlanCopy } from '../protocol/plan-copy.js';
import { insisting, isInstant } from '../protocol/reading.js';
import { isRecord } from '../schemas/fields.js';
import { keptIfEqual } from '../system.js';
import { HOUR } from '../time.js';
import { IDLE_GUARD } from './frost-watch.js';

// What a unit stores: its `plan`, its `progress` and its `guard`, each apart from the others.

const insist = insisting('File');

const isListOf = (list, check = isRecord) => Array.isArray(list) && list.every(check);

const isEntry = (entry) =>
  isInstant(entry?.at) && isRecord(entry.set) && isListOf(entry.set.zones ?? []);

/** Each throws a Refusal unless a stored value of its kind can be used. */
export const CHECK_STORED = {
  plan(stored) {
    insist(stored?.id === null || typeof stored?.id === 'string', 'it names no system');
    if (stored.id !== null) checkPlanCopy(stored.copy);
  },
  progress: (stored) =>
    insist(
      isInstant(stored?.time) &&
        isRecord(stored.done) &&
        Number.isInteger(stored.lastEntry) &&
        isListOf(stored.log, isEntry) &&
        isListOf(stored.writes, (write) => isEntry(write) && isListOf(write.missing)),
      'a part of it is missing',
    ),
  guard: (stored) =>
    insist(
      Object.keys(IDLE_GUARD).every((key) => key === 'enabled' || Array.isArray(stored?.[key])),
      'a part of it is missing',
    ),
};

/**
 * Returns `saveChanged(values, time)`. A unit runs from an SD card, so a value is saved only when it
 * has changed, and the time alone once an hour.
 */
export function savingChanges(save, first, firstTime) {
  const saved = { ...first };
  let savedTime = firstTime;
  return function saveChanged(values, time) {
    for (const [kind, value] of Object.entries(values)) {
      const timeIsDue = kind === 'progress' && values.plan.id && Math.abs(time - savedTime) >= HOUR;
      if (keptIfEqual(saved[kind], value) === saved[kind] && !timeIsDue) continue;
      saved[kind] = value;
      if (kind === 'progress') savedTime = time;
      save(kind, kind === 'progress' ? { ...value, time } : value);
    }
  };
}
