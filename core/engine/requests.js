import { isOffline } from '../connection.js';
import { RUN_FOR_MINUTES } from '../limits.js';
import { Refusal } from '../refusal.js';
import { scheduledSettings } from '../schedule.js';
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

const resumeIntent = (zone) => ({ zone: zone.index, field: 'resume', value: true });

function zoneIntents(zone, change, now) {
  if (!startsTimer(change)) {
    return change.followSchedule && zone.schedule.enabled ? [resumeIntent(zone)] : [];
  }
  const until = change.runUntil && Date.parse(change.runUntil);
  const minutes = change.runUntil ? Math.ceil((until - now) / MINUTE) : change.runForMinutes;
  if (minutes <= 0 || minutes > RUN_FOR_MINUTES.max) {
    throw new Refusal('invalid', `A timer must end within the next ${RUN_FOR_MINUTES.max} minutes`);
  }
  return [{ zone: zone.index, field: 'runForMinutes', value: minutes, until }];
}

const PLANS = {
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

  zones({ system, now }, payload) {
    const pairs = payload.zones.map((change) => [reportedZone(system, change.zoneId), change]);
    return {
      set: { zones: pairs.map(([zone, change]) => zoneSet(system, zone, change)) },
      intents: pairs.flatMap(([zone, change]) => zoneIntents(zone, change, now)),
    };
  },

  resume({ system, now, offsetAt }, { zoneId }) {
    const zone = reportedZone(system, zoneId);
    if (!zone.schedule.enabled) throw new Refusal('no_schedule', `${zone.name} has no schedule on`);
    return {
      set: { zones: [{ index: zone.index, ...scheduledSettings(zone, now, offsetAt) }] },
      intents: [resumeIntent(zone)],
    };
  },
};

/** An owner's command, as `parseCommand` returns it. */
export function takeRequest(context, { kind, payload, expiresAt }) {
  const plan = PLANS[kind](context, payload);
  if (isOffline(context.system.link.seenAt, context.now)) {
    throw new Refusal('unit_offline', 'The unit is offline');
  }
  const expiry = expiresAt === undefined ? undefined : Date.parse(expiresAt);
  if (expiry <= context.now) {
    throw new Refusal('expired', 'The command took too long to reach the server');
  }
  return sendCommand(context, { kind, payload, source: 'app', ...plan, expiresAt: expiry });
}
