import { systemIdOf } from '@hvac-zone-control/core';
import { sendOrFindOut } from '../api/lostReply';
import { isSameSchedule } from '../helpers/schedules';
import { messageShown } from './messagesSlice';
import { schedules } from './schedules';
import { changeSystem, takeState } from './systemActions';

const showSchedule = (zoneId, schedule) =>
  schedules.util.upsertQueryData('zoneSchedule', zoneId, schedule);

const reloadSchedule =
  (zoneId) =>
  async (dispatch, _getState, { connection }) => {
    const schedule = await connection.client.getSchedule(zoneId);
    await dispatch(showSchedule(zoneId, schedule));
    return schedule;
  };

/** Refused if `schedule.version` is no longer the latest, which the screen then shows. */
export const saveSchedule =
  (zoneId, schedule) =>
  async (dispatch, _getState, { connection }) => {
    const saved = await sendOrFindOut({
      send: () => connection.client.saveSchedule(zoneId, schedule),
      async findOut() {
        const latest = await dispatch(reloadSchedule(zoneId));
        return isSameSchedule(latest, schedule) && latest;
      },
      repeatCodes: ['stale_version'],
    });
    await dispatch(showSchedule(zoneId, saved));
    connection.refresh();
  };

/** The slots join the schedule as it is by then, so that nobody's later change is lost. */
const restoreSlots = (zoneId, slots, wasEnabled) => async (dispatch) => {
  const latest = await dispatch(reloadSchedule(zoneId));
  const enabled = latest.slots.length ? latest.enabled : wasEnabled;
  await dispatch(saveSchedule(zoneId, { ...latest, enabled, slots: [...latest.slots, ...slots] }));
};

/** Deletes `slots` from `schedule`, and shows `text` with an Undo. */
export const deleteSlots =
  (zoneId, schedule, { slots, text }) =>
  async (dispatch) => {
    const left = schedule.slots.filter(({ id }) => !slots.some((slot) => slot.id === id));
    await dispatch(saveSchedule(zoneId, { ...schedule, slots: left }));
    dispatch(messageShown({ text, undo: restoreSlots(zoneId, slots, schedule.enabled) }));
  };

/** Gives `zones` the `schedule` of `zoneId`, unless one of theirs has changed since it was seen. */
export function copySchedule(zoneId, schedule, zones) {
  const zoneIds = zones.map(({ id }) => id);
  const versions = Object.fromEntries(zones.map((zone) => [zone.id, zone.scheduleVersion]));
  versions[zoneId] = schedule.version;
  return takeState((client) =>
    sendOrFindOut({
      send: () => client.copySchedule(zoneId, { zoneIds, versions }),
      async findOut() {
        const copies = await Promise.all(zoneIds.map((id) => client.getSchedule(id)));
        const done = copies.every((copy) => isSameSchedule(copy, schedule));
        return done && client.getState(systemIdOf(zoneId));
      },
      repeatCodes: ['stale_version'],
    }),
  );
}

export const addCoolTargets = (systemId, coolTargetC) =>
  changeSystem(systemId, {
    send: (client) => client.addCoolTargets(systemId, coolTargetC),
    isDone: ({ zones }) => !zones.some((zone) => zone.lacksCoolTargets),
  });
