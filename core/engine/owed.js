import { isOffline } from '../connection.js';
import { periodAt, scheduledSettings } from '../schedule.js';
import { MINUTE } from '../time.js';
import { hasOpenCommand, sendCommand } from './commands.js';
import { owe } from './overrides.js';

const RETRY_EVERY = MINUTE;

const followsSchedule = (zone) =>
  zone.schedule.enabled && zone.timerUntil === null && zone.overrideUntil === null;

export function oweSchedule(context, zone) {
  if (followsSchedule(zone)) owe(context, zone, 'schedule');
}

export function findNextEdge({ now, offsetAt }, zone) {
  zone.edgeAt = zone.schedule.enabled ? periodAt(zone.schedule.slots, now, offsetAt).until : null;
}

export function passEdges(context) {
  const passed = (time) => time !== null && time <= context.now;
  for (const zone of context.system.zones) {
    if (passed(zone.edgeAt)) {
      findNextEdge(context, zone);
      oweSchedule(context, zone);
    }
    if (passed(zone.overrideUntil)) {
      zone.overrideUntil = null;
      oweSchedule(context, zone);
    }
    if (passed(zone.timerUntil)) {
      zone.timerUntil = null;
      owe(context, zone, 'timer');
    }
  }
}

export function retryOwedNow({ system, now }) {
  for (const zone of system.zones) zone.owed &&= { ...zone.owed, retryAt: now };
}

function sendDebts(context, source, debts) {
  const command = sendCommand(context, {
    kind: 'zones',
    payload: { zones: debts.map(({ zone, wanted }) => ({ zoneId: zone.id, ...wanted })) },
    source,
    set: { zones: debts.map(({ zone, wanted }) => ({ index: zone.index, ...wanted })) },
  });
  for (const { zone } of debts) {
    zone.owed = { source, retryAt: context.now + RETRY_EVERY, commandId: command.id };
  }
}

// An unanswered command may have changed the zone since its last report.
const isSurely = (system, zone, wanted) =>
  system.lapsed.length === 0 &&
  zone.on === wanted.on &&
  zone.targetC === (wanted.targetC ?? zone.targetC);

/** Sends what schedules and timers want, worked out afresh each time. */
export function sendOwed(context) {
  const { system, now, offsetAt } = context;
  if (isOffline(system.link.seenAt, now)) return;
  const debts = [];
  for (const zone of system.zones) {
    if (!zone.owed || zone.owed.retryAt > now) continue;
    if (!zone.reported || hasOpenCommand(system, zone)) continue;
    const wanted = scheduledSettings(zone, now, offsetAt);
    if (isSurely(system, zone, wanted)) zone.owed = null;
    else debts.push({ zone, wanted, source: zone.owed.source });
  }
  for (const source of ['schedule', 'timer']) {
    const own = debts.filter((debt) => debt.source === source);
    if (own.length) sendDebts(context, source, own);
  }
}
