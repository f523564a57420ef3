import {
  FANCOIL_SPEEDS,
  MAX_FAULTS,
  MAX_NAME_LENGTH,
  MAX_OUTLETS,
  MAX_ZONES,
  MODES,
  SYSTEM_TYPES,
  TARGET_RANGE,
} from '../limits.js';
import { isRecord } from '../schemas/fields.js';
import { roundTo } from '../temperature.js';
import { readProgress } from './progress.js';
import { between, insisting, oneOf, text } from './reading.js';

const insist = insisting('Report');

function indexed(items, max, what, read) {
  insist(Array.isArray(items) && items.length <= max, `${what} must be a list of at most ${max}`);
  const seen = new Set();
  for (const item of items) {
    const index = item?.index;
    insist(
      Number.isInteger(index) && between(index, 1, max) && !seen.has(index),
      `${what} need distinct indexes from 1 to ${max}`,
    );
    seen.add(index);
  }
  return items.map(read).sort((a, b) => a.index - b.index);
}

function readOutlet(outlet) {
  insist(between(outlet.outputPct, 0, 100) !== null, 'outputPct must be 0 to 100');
  const position = between(outlet.positionPct, 0, 100);
  return {
    index: outlet.index,
    outputPct: Math.round(outlet.outputPct),
    positionPct: position === null ? null : Math.round(position),
    adjustable: outlet.adjustable !== false,
  };
}

function readRange(range) {
  const minC = between(range?.minC, -20, TARGET_RANGE.maxC);
  const maxC = between(range?.maxC, TARGET_RANGE.minC, 100);
  const stepC = between(range?.stepC, 0.1, 5);
  if (minC === null || maxC === null || stepC === null) return null;
  const firstWithinOurs = minC + Math.max(0, Math.ceil((TARGET_RANGE.minC - minC) / stepC)) * stepC;
  return firstWithinOurs <= maxC ? { minC, maxC, stepC } : null;
}

const tenths = (value) => (value === null ? null : roundTo(value, 10));

function readZone(zone) {
  insist(typeof zone.on === 'boolean', "a zone's on must be true or false");
  return {
    index: zone.index,
    name: text(zone.name, MAX_NAME_LENGTH),
    on: zone.on,
    ambientC: tenths(between(zone.ambientC, -1000, 1000)),
    targetC: tenths(between(zone.targetC, -20, 100)),
    targetRange: readRange(zone.targetRange),
    demand: zone.demand === undefined ? undefined : oneOf(zone.demand, ['heat', 'cool', 'air']),
    valveOpen: oneOf(zone.valveOpen, [true, false]),
    spill: zone.spill === true,
    heldOpen: zone.heldOpen === true,
    outlets: indexed(zone.outlets ?? [], MAX_OUTLETS, 'outlets', readOutlet),
  };
}

const readFault = (fault) => ({
  code: text(typeof fault?.code === 'number' ? String(fault.code) : fault?.code, 40) ?? 'unknown',
  zone: between(fault?.zone, 1, MAX_ZONES),
  message: text(fault?.message, 200),
  severity: oneOf(fault?.severity, ['warning', 'fault']),
});

const readResult = (result) =>
  typeof result?.id === 'string' && typeof result.ok === 'boolean'
    ? { id: result.id, ok: result.ok, reason: text(result.reason, 200) }
    : null;

/** What a driver read of the equipment, with every field in place. */
export function cleanReading(raw) {
  insist(SYSTEM_TYPES.includes(raw.type), `type must be one of ${SYSTEM_TYPES.join(', ')}`);
  insist(typeof raw.power === 'boolean', 'power must be true or false');
  const faults = raw.faults ?? [];
  insist(
    Array.isArray(faults) && faults.length <= MAX_FAULTS,
    `faults must be a list of at most ${MAX_FAULTS}`,
  );
  return {
    type: raw.type,
    supportsModeControl: raw.supportsModeControl === true,
    hasFancoil: raw.hasFancoil === true,
    modes: Array.isArray(raw.modes) ? MODES.filter((mode) => raw.modes.includes(mode)) : MODES,
    power: raw.power,
    mode: oneOf(raw.mode, MODES),
    fancoilSpeed: oneOf(raw.fancoilSpeed, FANCOIL_SPEEDS),
    resting: raw.resting === true,
    zones: indexed(raw.zones, MAX_ZONES, 'zones', readZone),
    faults: faults.map(readFault),
  };
}

/** A unit's parsed JSON as a clean report. Throws a Refusal if its envelope cannot be trusted. */
export function readReport(raw) {
  insist(isRecord(raw) && raw.v === 1, 'v must be 1');
  insist(typeof raw.boot === 'string' && between(raw.boot.length, 1, 64), 'boot is missing');
  insist(Number.isSafeInteger(raw.seq), 'seq must be a whole number');
  insist(between(raw.uptimeMs, 0, Number.MAX_SAFE_INTEGER) !== null, 'uptimeMs is missing');
  return Object.assign(cleanReading(raw), {
    boot: raw.boot,
    seq: raw.seq,
    uptimeMs: Math.floor(raw.uptimeMs),
    plan: readProgress(raw.plan),
    result: readResult(raw.result),
  });
}
