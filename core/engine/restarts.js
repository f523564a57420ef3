import { clearDetection, raiseDetection } from '../alarms/lifecycle.js';
import { endOverride } from '../plan/holds.js';
import { outlookOf } from '../plan/outlook.js';
import { listsSetting, sameSetting, valueIn } from '../settings.js';
import { zoneByIndex } from '../system.js';
import { DAY } from '../time.js';
import { logActivity } from './activity.js';

// What a power cut did to the equipment. The plan puts its own zones right; S04 names the rest.

const TOLD_FOR = 7 * DAY;
const TOLD_FIELDS = ['power', 'mode', 'on', 'targetC'];

function isPlanned(context, { zone: index, field }) {
  if (!index) return false;
  const { source, once, settings } = outlookOf(
    context.system,
    zoneByIndex(context.system, index),
    context,
  );
  return source === 'schedule' || (source === 'away' && !once) || settings?.[field] !== undefined;
}

function keep(context, changes) {
  const { system } = context;
  system.restartChanges = changes;
  if (changes.length === 0) return clearDetection(context, 'S04');
  const named = changes.map(({ zone: index, field, from, value }) => {
    const zone = zoneByIndex(system, index);
    return { zoneId: zone?.id ?? null, zoneName: zone?.name ?? null, field, from, to: value };
  });
  return raiseDetection(context, 'S04', null, { changes: named });
}

export function takeRestart(context, changes) {
  const { system, now } = context;
  logActivity(context, { source: 'unit' }, [{ field: 'restarted', value: true }, ...changes]);
  const lost = changes.filter(({ field }) => TOLD_FIELDS.includes(field));
  // What the owner chose is gone, so nothing is left to hold the plan off.
  for (const { zone } of lost) if (zone) endOverride(context, zone);
  const unplanned = lost
    .filter(
      (change) => !(change.field === 'on' && change.sideEffect) && !isPlanned(context, change),
    )
    .map(({ sideEffect, ...change }) => {
      const { from } = system.restartChanges.find((old) => sameSetting(old, change)) ?? change;
      return { ...change, from, at: now };
    })
    .filter(({ from, value }) => from !== value);
  if (unplanned.length === 0) return;
  const older = system.restartChanges.filter((old) => !listsSetting(lost, old));
  keep(context, [...older, ...unplanned]);
}

function keepOnly(context, stands) {
  const { restartChanges } = context.system;
  if (!restartChanges.every(stands)) keep(context, restartChanges.filter(stands));
}

/** A person has chosen these settings, also where they chose what the restart left. */
export const forgetRestartChanges = (context, set) =>
  keepOnly(context, (change) => valueIn(set, change) === undefined);

export function watchRestartChanges(context) {
  const { system, now } = context;
  const unguarded = (change) =>
    valueIn(system.guard?.putBack ?? {}, change) ?? valueIn(system, change);
  keepOnly(context, (change) => unguarded(change) === change.value && now < change.at + TOLD_FOR);
}

export const restartWakeTimes = (system) => system.restartChanges.map(({ at }) => at + TOLD_FOR);
