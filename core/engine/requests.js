import { isOffline } from '../connection.js';
import { RUN_FOR_MINUTES } from '../limits.js';
import { withHandChange } from '../plan/holds.js';
import { outlookOf, plannedMode } from '../plan/outlook.js';
import { isAway } from '../plan/plan.js';
import { scheduleOf } from '../plan/schedules.js';
import { wantedAt } from '../plan/wanted.js';
import { Refusal } from '../refusal.js';
import { startsTimer } from '../schemas/command.js';
import { holdableTargets } from '../temperature.js';
import { MINUTE } from '../time.js';
import { sendCommand } from './commands.js';
import { outletById, zoneById } from '../system.js';

// Each kind of request becomes the `set` for the unit, or a Refusal that says why it cannot.

function needs(control, message) {
  if (!control) throw new Refusal('unsupported', message);
}

function needsPower(system) {
  if (!system.power) throw new Refusal('power_off', 'Turn the system on to change this');
}

function reportedZone(system, zoneId) {
  const zone = zoneById(system, zoneId);
  needs(zone.reported, `The unit is not reporting ${zone.name}`);
  return zone;
}

function checkedTarget(system, zone, targetC) {
  needs(zone.targetC !== null, `${zone.name} has no thermostat`);
  const targets = holdableTargets(zone.targetRange);
  if (!targets.includes(targetC)) {
    const range = `${targets[0]} to ${targets[targets.length - 1]} °C`;
    throw new Refusal(
      'invalid',
      `${zone.name} cannot hold ${targetC} °C: it takes ${range} in its own steps`,
    );
  }
  needsPower(system);
  return targetC;
}

function checkedValve(system, zone, valveOpen) {
  needs(
    system.type === 'floor_gen2' && zone.valveOpen !== null,
    `${zone.name} has no valve control`,
  );
  needsPower(system);
  return valveOpen;
}

function checkedOutlet(system, zone, { outletId, outputPct }) {
  const outlet = outletById(zone, outletId);
  needs(outlet.adjustable, `${outlet.name} cannot be adjusted`);
  needsPower(system);
  return { index: outlet.index, outputPct };
}

function zoneSet(system, zone, change) {
  const set = { index: zone.index };
  if (startsTimer(change)) set.on = true;
  else if (change.on !== undefined) set.on = change.on;
  if (change.targetC !== undefined) set.targetC = checkedTarget(system, zone, change.targetC);
  if (change.valveOpen !== undefined) set.valveOpen = checkedValve(system, zone, change.valveOpen);
  if (change.outlets?.length) {
    set.outlets = change.outlets.map((outlet) => checkedOutlet(system, zone, outlet));
  }
  return set;
}

function timerEndOf(change, now) {
  const until = change.runUntil ? Date.parse(change.runUntil) : now + change.runForMinutes * MINUTE;
  if (until <= now || until > now + RUN_FOR_MINUTES.max * MINUTE) {
    throw new Refusal('invalid', `A timer must end within the next ${RUN_FOR_MINUTES.max} minutes`);
  }
  return until;
}

const canResume = (context, zone) =>
  scheduleOf(context.system, zone).enabled ||
  isAway(context.system.plan, context.now) ||
  outlookOf(context.system, zone, context).source === 'override';

/** What a zone's part of a command will mean for the plan. Outlets and valves mean nothing to it. */
function handChangeOf(context, zone, change, { index, on, targetC }) {
  if (startsTimer(change))
    return [{ index, on, targetC, timerUntil: timerEndOf(change, context.now) }];
  if (change.followSchedule && canResume(context, zone))
    return [{ index, on, targetC, resume: true }];
  return on === undefined && targetC === undefined ? [] : [{ index, on, targetC }];
}

function notesOn({ index: zone, timerUntil, resume }, now) {
  if (resume) return [{ zone, field: 'resume', value: true }];
  return timerUntil
    ? [{ zone, field: 'runForMinutes', value: Math.ceil((timerUntil - now) / MINUTE) }]
    : [];
}

const KINDS = {
  power: (_context, { power }) => ({ set: { power } }),

  mode({ system }, { mode }) {
    needs(system.supportsModeControl, 'This unit follows zone demand and has no mode control');
    needs(system.modes.includes(mode), `This unit has no ${mode} mode`);
    return { set: { mode } };
  },

  fancoil({ system }, { fancoilSpeed }) {
    needs(system.hasFancoil, 'This system has no fan coil');
    return { set: { fancoilSpeed } };
  },

  zones(context, payload) {
    const { system } = context;
    const zones = payload.zones.map((change) => reportedZone(system, change.zoneId));
    const sets = payload.zones.map((change, at) => zoneSet(system, zones[at], change));
    return {
      set: { zones: sets },
      byHand: payload.zones.flatMap((change, at) =>
        handChangeOf(context, zones[at], change, sets[at]),
      ),
    };
  },

  resume(context, { zoneId }) {
    const { system, now, offsetAt } = context;
    const zone = reportedZone(system, zoneId);
    if (!canResume(context, zone))
      throw new Refusal('no_schedule', `${zone.name} has no schedule on`);
    const { index } = zone;
    const resumed = withHandChange(system.plan, { index, resume: true }, { at: now });
    const { settings } = wantedAt(resumed, zone, { mode: plannedMode(system), now, offsetAt });
    return {
      set: { zones: [{ index, ...settings }] },
      byHand: [{ index, ...settings, resume: true }],
    };
  },
};

/** An owner's command, as `parseCommand` returns it. */
export function takeRequest(context, { kind, payload, expiresAt, by }) {
  const { set, byHand = [] } = KINDS[kind](context, payload);
  if (isOffline(context.system.link.seenAt, context.now)) {
    throw new Refusal('unit_offline', 'The unit is offline');
  }
  const expiry = expiresAt === undefined ? undefined : Date.parse(expiresAt);
  if (expiry <= context.now) {
    throw new Refusal('expired', 'The command took too long to reach the server');
  }
  const notes = byHand.flatMap((change) => notesOn(change, context.now));
  return sendCommand(context, {
    kind,
    payload,
    source: 'app',
    by,
    set,
    byHand,
    notes,
    expiresAt: expiry,
  });
}
