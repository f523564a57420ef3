import { watchRooms } from '../alarms/rooms.js';
import { watchFaults } from '../alarms/unit-faults.js';
import { noteReport } from '../alarms/unit-link.js';
import { isOffline } from '../connection.js';
import { logActivity } from './activity.js';
import { forgetLapsed, takeResult, wasCommanded } from './commands.js';
import { overrideZone } from './overrides.js';
import { oweSchedule, retryOwedNow } from './owed.js';
import { takeSample } from './samples.js';
import { SYSTEM_SETTINGS, settingsIn, valueIn } from '../settings.js';
import { zoneByIndex } from '../system.js';
import { mergeZones } from './zones.js';

const EQUIPMENT_FIELDS = [
  'type',
  'supportsModeControl',
  'hasFancoil',
  'modes',
  ...SYSTEM_SETTINGS,
  'resting',
];

// An old boot that passed for a new one would make the running one stale, and lock the unit out.
const PAST_BOOTS = 8;

const isStale = (link, report) =>
  link.pastBoots.includes(report.boot) || (report.boot === link.boot && report.seq < link.seq);

function changesIn(system, report) {
  return settingsIn(report).filter((setting) => {
    // A valve that cannot be set opens and closes with demand, which is nobody's choice.
    if (setting.field === 'valveOpen' && report.type !== 'floor_gen2') return false;
    const before = valueIn(system, setting);
    return before != null && before !== setting.value;
  });
}

/** Returns how much of the time since the last report counts towards alarms. */
function moveLink({ system: { link }, now, watchingSince }, report) {
  const since = Math.max(link.seenAt, watchingSince);
  const elapsed = isOffline(link.seenAt, now) ? 0 : Math.max(0, now - since);
  if (report.boot !== link.boot) link.pastBoots = [...link.pastBoots, link.boot].slice(-PAST_BOOTS);
  link.boot = report.boot;
  link.seq = report.seq;
  link.uptimeMs = report.uptimeMs;
  link.seenAt = now;
  link.watchedMs += elapsed;
  return elapsed;
}

function takeRestart(context, changes) {
  logActivity(context, 'unit', [{ field: 'restarted', value: true }, ...changes]);
  for (const zone of context.system.zones) {
    const lost = (field) =>
      changes.some((each) => each.zone === zone.index && each.field === field);
    // What the owner chose is gone, so nothing is left to hold the schedule off.
    if (lost('on') || lost('targetC')) zone.overrideUntil = zone.overrideUntil && zone.timerUntil;
    oweSchedule(context, zone);
  }
}

function takeUnanswered(context, changes) {
  const { system } = context;
  const unasked = changes.filter((setting) => !wasCommanded(system.commands, setting));
  const late = unasked.filter((setting) => wasCommanded(system.lapsed, setting));
  const atWall = unasked.filter((setting) => !late.includes(setting));
  if (late.length) logActivity(context, 'unit', [{ field: 'late', value: true }, ...late]);
  if (atWall.length) logActivity(context, 'wall', atWall);
  // Many thermostats keep a target for each mode, so one that moves with the mode is nobody's choice.
  const modeChanged = changes.some(({ field }) => field === 'mode' || field === 'power');
  for (const { zone: index, field } of atWall) {
    if (field === 'on' || (field === 'targetC' && !modeChanged)) {
      overrideZone(zoneByIndex(system, index), { switched: field === 'on' });
    }
  }
}

function takeState(context, report) {
  const { system, now } = context;
  const restarted = system.link.boot !== null && report.boot !== system.link.boot;
  const returned = restarted || isOffline(system.link.seenAt, now);
  const changes = changesIn(system, report);

  noteReport(context, { restarted });
  const elapsed = moveLink(context, report);
  for (const field of EQUIPMENT_FIELDS) system[field] = report[field];
  mergeZones(context, report.zones);
  // However a zone came to be off, it has no time left to run.
  for (const zone of system.zones) if (!zone.on) zone.timerUntil = null;

  if (restarted) takeRestart(context, changes);
  else if (changes.length) takeUnanswered(context, changes);
  if (returned) retryOwedNow(context);
  forgetLapsed(context);

  watchFaults(context, report.faults);
  watchRooms(context, elapsed);
  takeSample(context, elapsed);
}

/** A report as `readReport` returns it. The unit is the truth: only this changes what is shown. */
export function takeReport(context, { report }) {
  if (!isStale(context.system.link, report)) takeState(context, report);
  if (report.result) takeResult(context, report.result);
}
