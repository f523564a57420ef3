import { MAX_LOG_ENTRIES, MAX_OUTLETS, MAX_ZONES, MODES, FANCOIL_SPEEDS } from '../limits.js';
import { isRecord } from '../schemas/fields.js';
import { between, idOrNull, isInstant, oneOf } from './reading.js';

// The `plan` of a report, which only a unit that keeps plans sends.

const SOURCES = ['app', 'wall', 'schedule', 'timer', 'away', 'frost_guard'];

const listOf = (items, max) => (Array.isArray(items) ? items.slice(0, max) : []);

const isIndex = (index) => Number.isInteger(index) && index >= 1 && index <= MAX_ZONES;

const withIndex = (items, max) => listOf(items, max).filter((item) => isIndex(item?.index));

const flag = (value) => oneOf(value, [true, false]) ?? undefined;

const readZone = (zone) => ({
  index: zone.index,
  on: flag(zone.on),
  targetC: between(zone.targetC, -20, 100) ?? undefined,
});

const readSet = (set) => ({
  power: flag(set?.power),
  mode: oneOf(set?.mode, MODES) ?? undefined,
  fancoilSpeed: oneOf(set?.fancoilSpeed, FANCOIL_SPEEDS) ?? undefined,
  zones: withIndex(set?.zones, MAX_ZONES).map((zone) => ({
    ...readZone(zone),
    valveOpen: flag(zone.valveOpen),
    outlets: withIndex(zone.outlets, MAX_OUTLETS).map(({ index, outputPct }) => ({
      index,
      outputPct: between(outputPct, 0, 100) ?? undefined,
    })),
  })),
});

const readHandChange = (change) => ({
  ...readZone(change),
  timerUntil: isInstant(change.timerUntil) ? change.timerUntil : undefined,
  resume: change.resume === true,
});

const isEntry = (entry) =>
  Number.isSafeInteger(entry?.n) && isInstant(entry.at) && SOURCES.includes(entry.source);

const readEntry = (entry) => ({
  n: entry.n,
  at: entry.at,
  ownClock: entry.ownClock === true,
  source: entry.source,
  set: readSet(entry.set),
  commandId: idOrNull(entry.commandId),
  byHand: withIndex(entry.byHand, MAX_ZONES).map(readHandChange),
});

const readGuard = (guard) => ({
  heating: listOf(guard.heating, MAX_ZONES).filter(isIndex),
  held: listOf(guard.held, MAX_ZONES).filter(isIndex),
  putBack: readSet(guard.putBack),
});

/** Null for a unit that keeps no plan. */
export function readProgress(plan) {
  if (!isRecord(plan) || !isInstant(plan.time)) return null;
  return {
    id: idOrNull(plan.id),
    version: isInstant(plan.version) ? plan.version : 0,
    time: plan.time,
    ownClock: plan.ownClock === true,
    logId: idOrNull(plan.logId),
    log: listOf(plan.log, MAX_LOG_ENTRIES).filter(isEntry).map(readEntry),
    settled: withIndex(plan.settled, MAX_ZONES).filter(({ at }) => isInstant(at)),
    guard: isRecord(plan.guard) ? readGuard(plan.guard) : null,
  };
}
