import { MINUTE, isoUtc } from '@hvac-zone-control/core';

const valuesOf = (id, fields) =>
  Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => ({ id, field, value }));

function shownFor(change, now) {
  const { zoneId, targetC, valveOpen, runForMinutes, outlets = [] } = change;
  const runUntil = runForMinutes ? isoUtc(now + runForMinutes * MINUTE) : change.runUntil;
  const on = runUntil ? true : change.on;
  const timerUntil = on === undefined ? undefined : (runUntil ?? null);
  return [
    ...valuesOf(zoneId, { on, targetC, valveOpen, timerUntil }),
    ...outlets.flatMap(({ outletId, outputPct }) => valuesOf(outletId, { outputPct })),
  ];
}

/** The `{id, field, value}` that a command shows until the unit has answered. */
export function shownValues(systemId, { kind, payload }, now) {
  if (kind === 'zones') return payload.zones.flatMap((change) => shownFor(change, now));
  if (kind === 'resume') return valuesOf(payload.zoneId, { resuming: true });
  return valuesOf(systemId, payload);
}

function holds(holder, { field, value }) {
  if (field === 'resuming') return !holder.overrideUntil;
  // The server starts a timer a moment after the tap.
  if (field === 'timerUntil' && value) {
    return Math.abs(Date.parse(holder.timerUntil) - Date.parse(value)) < MINUTE;
  }
  return holder[field] === value;
}

/** Whether a state from the server has all these values. */
export function hasValues(state, values) {
  const holders = [state, ...state.zones, ...state.zones.flatMap((zone) => zone.outlets)];
  return values.every((value) =>
    holders.some((holder) => holder.id === value.id && holds(holder, value)),
  );
}
