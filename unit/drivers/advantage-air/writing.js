import { refuseUnless } from '../../controller/errors.js';
import { switchesFor } from './switches.js';
import { hasSensor, isOpen } from './zone.js';

const LOWEST_C = 16;
const THEIR_MODE = { fan: 'vent', auto: 'myauto' };

const theirSpeed = (speed, info) =>
  speed === 'auto' && info.aaAutoFanModeEnabled ? 'autoAA' : speed;

const ifAny = (fields) =>
  Object.values(fields).some((value) => value !== undefined) ? fields : undefined;

/** A damper has no 0%: the zone closes instead, and keeps its opening for next time. */
function withoutZeroPercent({ outlets, ...change }) {
  if (outlets?.[0]?.outputPct !== 0) return { ...change, outlets };
  refuseUnless(!change.on, 'A zone cannot be on at 0%');
  return { ...change, on: false };
}

/** MyAuto heats below one target and cools above another, and has no use for `setTemp`. */
function myAutoTargets(info, targetC, heats) {
  const { myAutoHeatTargetTemp: heatC, myAutoCoolTargetTemp: coolC } = info;
  return {
    myAutoHeatTargetTemp: heats
      ? targetC
      : Math.max(LOWEST_C, Math.min(heatC ?? targetC, targetC - 1)),
    myAutoCoolTargetTemp: heats ? Math.max(coolC ?? targetC, targetC + 1) : targetC,
  };
}

/**
 * In MyAuto, or with no reference zone, the unit works to a target of its own, and a room could never
 * get past it. So a new room target moves it to that of the open room that asks the most.
 */
function unitTargets({ info }, rooms) {
  const changed = rooms.filter(({ change }) => change?.targetC !== undefined);
  const isMyAuto = info.mode === 'myauto';
  if ((info.myZone && !isMyAuto) || !changed.length) return {};
  const open = rooms.filter(({ zone, opens }) => hasSensor(zone) && (opens ?? isOpen(zone)));
  const targets = (open.length ? open : changed)
    .map(({ zone, change }) => change?.targetC ?? zone.raw.setTemp)
    .filter(Number.isFinite);
  if (!targets.length) return {};
  const heats = (isMyAuto ? info.myAutoModeCurrentSetMode : info.mode) === 'heat';
  const targetC = heats ? Math.max(...targets) : Math.min(...targets);
  return isMyAuto ? myAutoTargets(info, targetC, heats) : { setTemp: targetC };
}

const zoneFields = ({ change, opens }) =>
  ifAny({
    state: { true: 'open', false: 'close' }[opens],
    setTemp: change?.targetC,
    value: change?.outlets?.[0]?.outputPct,
  });

/** One request holds the whole command. */
export function writesFor(set, system, memory) {
  const changes = (set.zones ?? []).map(withoutZeroPercent);
  const wanted = { ...set, zones: changes };
  const { state, dampers, power, before, after } = switchesFor(wanted, system, memory);
  const rooms = system.allZones.map((zone) => ({
    zone,
    change: changes.find(({ index }) => index === zone.index),
    opens: dampers.get(zone),
  }));
  const aircon = ifAny({
    info: ifAny({
      state,
      mode: THEIR_MODE[set.mode] ?? set.mode,
      fan: theirSpeed(set.fancoilSpeed, system.info),
      ...unitTargets(system, rooms),
    }),
    zones: ifAny(Object.fromEntries(rooms.map((room) => [room.zone.key, zoneFields(room)]))),
  });
  const writes = aircon ? [{ [system.id]: aircon }] : [];
  return { writes, before, after, expected: { ...wanted, power } };
}
