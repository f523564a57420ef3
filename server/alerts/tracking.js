import { DAY, HOUR, THRESHOLDS, isActive, isUrgent } from '#core';
import { gravestFirst } from './notice.js';

// What there is to tell of a system's alarms. `tracked` is a Map with one entry for each cause:
// `{alarm, untold, remindAt, reminders, cameBack, heldUntil}`. `untold` is 'raised', 'reminder',
// 'ended' or null. An alarm is tracked until it is told, and an urgent one until its end is told.

// One after an hour, then one a day for the rest of a week.
const REMINDERS = 7;
const MOST_ENDED_KEPT = 100;

export const causeOf = ({ origin, code, zoneId }) => `${origin} ${zoneId} ${code}`;

const newEntry = (alarm, now, cameBack) => ({
  alarm,
  untold: 'raised',
  remindAt: isUrgent(alarm) ? now + HOUR : null,
  reminders: 0,
  cameBack,
  heldUntil: null,
});

function reopen(tracked, alarm, now) {
  const entry = tracked.get(causeOf(alarm));
  if (entry) {
    Object.assign(entry, { alarm, heldUntil: null });
    if (entry.untold === 'ended') entry.untold = null;
  } else if (isUrgent(alarm)) {
    // The last that anybody heard is that it was over.
    tracked.set(causeOf(alarm), newEntry(alarm, now, true));
  }
}

function end(tracked, alarm, now) {
  const entry = tracked.get(causeOf(alarm));
  if (!entry) return;
  entry.alarm = alarm;
  // One that comes and goes is not called over a second time until it stays away.
  if (entry.cameBack) entry.heldUntil = now + THRESHOLDS.reopenWithin;
  if (entry.untold !== 'raised') entry.untold = 'ended';
}

/** `news` is what `alarmNews` made of one commit. */
export function trackNews(tracked, { raised, reopened, ended }, now) {
  for (const alarm of ended) end(tracked, alarm, now);
  for (const alarm of reopened) reopen(tracked, alarm, now);
  for (const alarm of raised) tracked.set(causeOf(alarm), newEntry(alarm, now, false));
}

/** Takes the latest evidence and acknowledgements from the system, and adds reminders that are due. */
export function trackSystem(tracked, system, now) {
  for (const entry of tracked.values()) {
    const current = system.alarms.find(({ id }) => id === entry.alarm.id);
    const goesOn = isActive(entry.alarm) && current !== undefined && isActive(current);
    if (goesOn) entry.alarm = current;
    if (entry.remindAt !== null && entry.remindAt <= now) {
      entry.reminders += 1;
      entry.remindAt = entry.reminders < REMINDERS ? now + DAY : null;
      entry.untold ??= 'reminder';
    }
    if (entry.untold === 'reminder' && (!goesOn || current.acknowledged)) entry.untold = null;
  }
}

/** A unit may invent faults without end. Returns how many that are over were forgotten untold. */
export function forgetExcess(tracked) {
  const ended = [...tracked.values()].map(({ alarm }) => alarm).filter((alarm) => !isActive(alarm));
  const excess = ended.sort(gravestFirst).slice(MOST_ENDED_KEPT);
  for (const alarm of excess) tracked.delete(causeOf(alarm));
  return excess.length;
}

export function markTold(tracked, entries) {
  for (const entry of entries) {
    const { alarm } = entry;
    if (isActive(alarm) && isUrgent(alarm)) tracked.set(causeOf(alarm), { ...entry, untold: null });
    else tracked.delete(causeOf(alarm));
  }
}
