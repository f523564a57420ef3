import { MINUTE, isoUtc, presetChanges, systemIdOf } from '@hvac-zone-control/core';
import { messageShown } from './messagesSlice';
import { selectCanControl, selectServerNow, selectSystem } from './selectors';

// What each control sends, and which values it shows until the unit has answered.

const send =
  (systemId, tap) =>
  (dispatch, getState, { connection }) => {
    const allowed = selectCanControl(getState(), systemId);
    if (allowed) connection.commands.send(systemId, tap);
    else dispatch(messageShown({ text: 'Not sent: the system cannot be reached' }));
    return allowed;
  };

const KIND_OF_FIELD = { power: 'power', mode: 'mode', fancoilSpeed: 'fancoil' };

export const setSystem = (systemId, field, value) =>
  send(systemId, {
    request: { kind: KIND_OF_FIELD[field], payload: { [field]: value } },
    values: [{ id: systemId, field, value }],
  });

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

const changeZones = (systemId, changes, options) => (dispatch, getState) =>
  dispatch(
    send(systemId, {
      request: { kind: 'zones', payload: { zones: changes } },
      values: changes.flatMap((change) => shownFor(change, selectServerNow(getState()))),
      ...options,
    }),
  );

export const changeZone = (zoneId, change, options) =>
  changeZones(systemIdOf(zoneId), [{ zoneId, ...change }], options);

export const resumeSchedule = (zoneId) =>
  send(systemIdOf(zoneId), {
    request: { kind: 'resume', payload: { zoneId } },
    values: valuesOf(zoneId, { resuming: true }),
  });

const withScheduleNote = (text, zones) =>
  zones.some((zone) => zone.scheduleEnabled)
    ? `${text}. Schedules resume at their next change`
    : text;

const wayBackFor = (zone) =>
  zone.timerUntil
    ? { zoneId: zone.id, runUntil: zone.timerUntil }
    : { zoneId: zone.id, on: zone.on, followSchedule: zone.scheduleEnabled && !zone.overrideUntil };

export const switchAll = (systemId, on) => (dispatch, getState) => {
  const zones = selectSystem(getState(), systemId).zones.filter((zone) => zone.reported);
  const changes = zones.map((zone) => ({ zoneId: zone.id, on }));
  if (!dispatch(changeZones(systemId, changes))) return;
  const text = withScheduleNote(`Switching all zones ${on ? 'on' : 'off'}`, zones);
  dispatch(messageShown({ text, undo: putBack(systemId, zones.map(wayBackFor)) }));
};

const putBack = (systemId, changes) => (dispatch, getState) => {
  const ranOut = ({ runUntil }) => Date.parse(runUntil) <= selectServerNow(getState());
  const restored = changes.map((change) =>
    ranOut(change) ? { zoneId: change.zoneId, on: false, followSchedule: true } : change,
  );
  dispatch(changeZones(systemId, restored));
};

export const applyPreset = (systemId, preset) => (dispatch, getState) => {
  const { zones } = selectSystem(getState(), systemId);
  if (!dispatch(changeZones(systemId, presetChanges(preset, zones)))) return;
  dispatch(messageShown({ text: withScheduleNote(`Applying ${preset.name}`, zones) }));
};
