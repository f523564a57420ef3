import { isOffline } from '../connection.js';
import { periodAt, scheduledSettings } from '../schedule.js';
import { MINUTE } from '../time.js';
import { hasOpenCommand, sendCommand } from './commands.js';
import { owe } from './overrides.js';

const RETRY_EVERY = MINUTE;

const followsSchedule = (zone) =>
  zone.schedule.enabled && zone.timerUntil === null && zone.overrideUntil === null;

export function oweSchedule(turn, zone) {
  if (followsSchedule(zone)) owe(turn, zone, 'schedule');
}

export function findNextEdge({ now, offsetAt }, zone) {
  zone.edgeAt = zone.schedule.enabled ? periodAt(zone.schedule.slots, now, offsetAt).until : null;
}

export function passEdges(turn) {
  const passed = (time) => time !== null && time <= turn.now;
  for (const zone of turn.system.zones) {
    if (passed(zone.edgeAt)) {
      findNextEdge(turn, zone);
      oweSchedule(turn, zone);
    }
    if (passed(zone.overrideUntil)) {
      zone.overrideUntil = null;
      oweSchedule(turn, zone);
    }
    if (passed(zone.timerUntil)) {
      zone.timerUntil = null;
      owe(turn, zone, 'timer');
    }
  }
}

export function retryOwedNow({ system, now }) {
  for (const zone of system.zones) zone.owed &&= { ...zone.owed, retryAt: now };
}

function sendDebts(turn, source, debts) {
  const command = sendCommand(turn, {
    kind: 'zones',
    payload: { zones: debts.map(({ zone, wanted }) => ({ zoneId: zone.id, ...wanted })) },
    source,
    set: { zones: debts.map(({ zone, wanted }) => ({ index: zone.index, ...wanted })) },
  });
  for (const { zone } of debts) {
    zone.owed = { source, retryAt: turn.now + RETRY_EVERY, commandId: command.id };
  }
}

// An unanswered command may have changed the zone since its last report.
const isSurely = (system, zone, wanted) =>
  system.lapsed.length === 0 &&
  zone.on === wanted.on &&
  zone.targetC === (wanted.targetC ?? zone.targetC);

/** Sends what schedules and timers want, worked out afresh each time. */
export function sendOwed(turn) {
  const { system, now, offsetAt } = turn;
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
    if (own.length) sendDebts(turn, source, own);
  }
}
