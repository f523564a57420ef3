// These work on the engine's system and on the API's state alike, so the app can ask them about a
// state with pending changes laid over it.

const AT_TARGET_C = 0.5;
const WRONG_MODE_C = 2;
const STATUS_OF_DEMAND = { heat: 'heating', cool: 'cooling', air: 'air' };

/** 'heat' or 'cool' if the room is at least `marginC` from its target on that side, else null. */
function needOf({ ambientC, targetC }, marginC) {
  if (ambientC === null || targetC === null) return null;
  if (targetC - ambientC >= marginC) return 'heat';
  return ambientC - targetC >= marginC ? 'cool' : null;
}

const canServe = (mode, need) => mode === need || mode === 'auto' || mode === null;

function inferredDemand(system, zone) {
  const need = needOf(zone, AT_TARGET_C);
  return need && canServe(system.mode, need) ? need : null;
}

const faultsOver = (system, zone) =>
  system.faults.filter(
    (fault) => fault.severity === 'fault' && (fault.zone === null || fault.zone === zone.index),
  );

/** Whether the zone is being kept warm, also while it is at its target and not calling. */
export const isHeated = (system, zone) =>
  system.power && zone.on && (zone.demand === 'heat' || canServe(system.mode, 'heat'));

/** 'heat' or 'cool' if the zone is asking for it, whether or not it gets any; else null. */
export function callOf(system, zone) {
  if (!system.power || !zone.on || !zone.reported) return null;
  if (zone.demand === 'heat' || zone.demand === 'cool') return zone.demand;
  const unitCannotSay = zone.demand === undefined || faultsOver(system, zone).length > 0;
  return unitCannotSay ? inferredDemand(system, zone) : null;
}

const outletsClosed = (zone) =>
  zone.outlets.length > 0 && zone.outlets.every((outlet) => outlet.outputPct === 0);

function statusWithoutDemand(system, zone) {
  const untold = zone.demand === undefined;
  const movesAirOnly = zone.targetC === null || system.mode === 'fan' || system.mode === 'dry';
  if (movesAirOnly && untold) return 'air';
  if (zone.targetC !== null && zone.ambientC === null) return 'noReading';
  if (movesAirOnly) return 'idle';
  const wanted = inferredDemand(system, zone);
  if (wanted && system.resting) return 'resting';
  if (wanted) return untold ? STATUS_OF_DEMAND[wanted] : 'idle';
  return needOf(zone, WRONG_MODE_C) ? 'wrongMode' : 'atTarget';
}

/** Why the zone is or is not getting air. */
export function zoneStatus(system, zone) {
  if (!zone.reported) return 'unreported';
  const faults = faultsOver(system, zone);
  const unitStopped = system.faults.some((fault) => fault.code === 'E03');
  if (zone.spill && system.power && !unitStopped) return 'spill';
  if (!zone.on) return 'off';
  if (!system.power) return 'waitingForPower';
  if (unitStopped || (faults.length > 0 && !zone.demand)) return 'fault';
  if (system.type === 'floor_gen2' && zone.valveOpen === false) return 'valveClosed';
  if (outletsClosed(zone)) return 'outletsClosed';
  return STATUS_OF_DEMAND[zone.demand] ?? statusWithoutDemand(system, zone);
}

const WORKING = ['heating', 'cooling', 'air'];
const WAITING = ['resting', 'idle'];

/** What the whole system is doing, how many zones it serves, and how many wait for it. */
export function systemStatus(system) {
  // A zone that is held open for the ducts may be calling too.
  const statuses = system.zones.map((zone) => zoneStatus(system, { ...zone, spill: false }));
  const countIn = (group) => statuses.filter((status) => group.includes(status)).length;
  const doing = [...WORKING, 'fault', 'resting'].find((status) => statuses.includes(status));
  return {
    status: system.power ? (doing ?? 'idle') : 'off',
    served: countIn(WORKING),
    waiting: countIn(WAITING),
  };
}

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

function openPoints(zone) {
  if (zone.spill) return sum(zone.outlets.map((outlet) => outlet.positionPct ?? outlet.outputPct));
  const open = zone.on && zone.reported && zone.valveOpen !== false;
  return open ? sum(zone.outlets.map((outlet) => outlet.outputPct)) : 0;
}

/** Whole percentages that total 100: what rounding down leaves goes to the largest remainders. */
function percentages(amounts) {
  const total = sum(amounts);
  if (!total) return amounts;
  const parts = amounts.map((amount) => ({
    percent: Math.floor((100 * amount) / total),
    remainder: (100 * amount) % total,
  }));
  const left = 100 - sum(parts.map((part) => part.percent));
  const largestFirst = [...parts].sort((a, b) => b.remainder - a.remainder);
  for (const part of largestFirst.slice(0, left)) part.percent++;
  return parts.map((part) => part.percent);
}

/** Each zone's share of the open outlets, in percent, by zone id. Duct sizes are not known. */
export function airShares(zones) {
  const shares = percentages(zones.map(openPoints));
  return Object.fromEntries(zones.map((zone, position) => [zone.id, shares[position]]));
}

export const meanOutput = (outlets) =>
  outlets.length
    ? Math.round(sum(outlets.map((outlet) => outlet.outputPct)) / outlets.length)
    : null;
