import { allows, presetChanges, systemIdOf } from '@hvac-zone-control/core';
import { messageShown } from './messagesSlice';
import { selectCanControl, selectServerNow, selectSystem } from './selectors';
import { shownValues } from './shownValues';

/** Such as "Home, Kitchen": a failure may be told long after its screen was left. */
function subjectOf(system, { payload }) {
  const { zoneId } = payload.zones?.length === 1 ? payload.zones[0] : payload;
  const zone = system.zones.find(({ id }) => id === zoneId);
  return zone ? `${system.name}, ${zone.name}` : system.name;
}

/**
 * Sends `{kind, payload}`, and resolves to whether the unit confirmed it. `message` is shown as it
 * leaves. With `rest` it leaves only when no other tap follows soon.
 */
export const sendAndWait =
  (systemId, request, { rest, message } = {}) =>
  async (dispatch, getState, { connection }) => {
    const state = getState();
    if (!selectCanControl(state, systemId)) {
      dispatch(messageShown({ text: 'Not sent: the system cannot be reached' }));
      return false;
    }
    if (message) dispatch(messageShown(message));
    return connection.commands.send(systemId, {
      request,
      values: shownValues(systemId, request, selectServerNow(state)),
      subject: subjectOf(selectSystem(state, systemId), request),
      rest,
    });
  };

const KIND_OF_FIELD = { power: 'power', mode: 'mode', fancoilSpeed: 'fancoil' };

export const setSystem = (systemId, field, value) =>
  sendAndWait(systemId, { kind: KIND_OF_FIELD[field], payload: { [field]: value } });

const changeZones = (systemId, zones, options) =>
  zones.length
    ? sendAndWait(systemId, { kind: 'zones', payload: { zones } }, options)
    : messageShown({ text: 'Nothing to change' });

export const changeZone = (zoneId, change, options) =>
  changeZones(systemIdOf(zoneId), [{ zoneId, ...change }], options);

export const resumeSchedule = (zoneId) =>
  sendAndWait(systemIdOf(zoneId), { kind: 'resume', payload: { zoneId } });

const withScheduleNote = (text, zones) =>
  zones.some((zone) => zone.scheduleEnabled)
    ? `${text}. Schedules resume at their next change`
    : text;

function wayBackFor(system, zone) {
  if (zone.timerUntil) return { zoneId: zone.id, runUntil: zone.timerUntil };
  const onPlan = (zone.scheduleEnabled || zone.controlledBy === 'away') && !zone.overrideUntil;
  return {
    zoneId: zone.id,
    on: zone.on,
    followSchedule: onPlan && allows(system, 'controlSystem'),
  };
}

const putBack = (system, zones) => (dispatch, getState) => {
  const ranOut = (zone) => Date.parse(zone.timerUntil) <= selectServerNow(getState());
  const changes = zones
    .map((zone) =>
      ranOut(zone) ? { ...zone, on: false, timerUntil: null, overrideUntil: null } : zone,
    )
    .map((zone) => wayBackFor(system, zone));
  dispatch(changeZones(system.id, changes));
};

export const switchAll = (systemId, on) => (dispatch, getState) => {
  const system = selectSystem(getState(), systemId);
  // Switching on a zone that runs by a timer would end the timer.
  const zones = system.zones.filter((zone) => zone.reported && !(on && zone.timerUntil));
  const about = `${systemId} all ${on}`;
  // A second tap must not replace the first one's Undo with one that restores nothing.
  if (getState().messages.foot?.about === about && zones.every((zone) => zone.on === on)) return;
  const text = withScheduleNote(`Switching all zones ${on ? 'on' : 'off'}`, zones);
  const changes = zones.map((zone) => ({ zoneId: zone.id, on }));
  dispatch(
    changeZones(systemId, changes, { message: { text, about, undo: putBack(system, zones) } }),
  );
};

export const applyPreset = (systemId, preset) => (dispatch, getState) => {
  const { zones } = selectSystem(getState(), systemId);
  const message = { text: withScheduleNote(`Applying ${preset.name}`, zones) };
  dispatch(changeZones(systemId, presetChanges(preset, zones), { message }));
};
