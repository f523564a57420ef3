import { MINUTE } from '../time.js';
import { zoneByIndex } from '../system.js';

/** Marks that the zone must be brought to what its schedule wants, or off if it has none. */
export function owe(context, zone, source) {
  zone.owed = { source, retryAt: context.now, commandId: null };
}

/** A person changed the zone's switch or target, in the app or at the wall. */
export function overrideZone(zone, { switched }) {
  if (switched) zone.timerUntil = null;
  // A new target does not call off the switching that an ended timer still owes.
  if (switched || zone.schedule.enabled) zone.owed = null;
  if (zone.schedule.enabled) zone.overrideUntil = zone.timerUntil ?? zone.edgeAt;
}

function startTimer(zone, until) {
  zone.timerUntil = until;
  overrideZone(zone, { switched: false });
}

function returnToSchedule(context, zone) {
  zone.timerUntil = null;
  zone.overrideUntil = null;
  // An edge may have passed while the command was on its way.
  if (zone.schedule.enabled) owe(context, zone, 'schedule');
}

/** What an owner's command means for timers and schedules, once the unit has confirmed it. */
export function honourIntents(context, { set, intents }) {
  for (const change of set.zones ?? []) {
    const zone = zoneByIndex(context.system, change.index);
    const intent = intents.find((each) => each.zone === change.index);
    const switched = change.on !== undefined;
    if (switched || change.targetC !== undefined) overrideZone(zone, { switched });
    if (intent?.field === 'resume') returnToSchedule(context, zone);
    else if (intent && zone.on)
      startTimer(zone, intent.until ?? context.now + intent.value * MINUTE);
  }
}
