import { records } from './records';
import { stateReceived, systemRemoved } from './systemsSlice';

// Changes that the server alone makes. Each resolves once saved, or throws an error fit to show.

const answeredWithState =
  (method) =>
  (...args) =>
  async (dispatch, _getState, { connection }) => {
    const state = await connection.client[method](...args);
    dispatch(stateReceived(state));
    connection.onNews();
    return state;
  };

export const addSystem = answeredWithState('addSystem');
export const editSystem = answeredWithState('editSystem');
export const renameZone = answeredWithState('renameZone');
export const renameOutlet = answeredWithState('renameOutlet');
export const savePreset = answeredWithState('savePreset');
export const editPreset = answeredWithState('editPreset');
export const deletePreset = answeredWithState('deletePreset');

const reloadSystem = answeredWithState('getState');

export const removeSystem =
  (systemId) =>
  async (dispatch, _getState, { connection }) => {
    await connection.client.removeSystem(systemId);
    dispatch(systemRemoved(systemId));
    connection.onNews();
  };

export const saveSchedule =
  (zoneId, schedule) =>
  async (dispatch, _getState, { connection }) => {
    try {
      const saved = await connection.client.saveSchedule(zoneId, schedule);
      await dispatch(records.util.upsertQueryData('schedule', zoneId, saved));
      connection.refresh();
    } catch (error) {
      if (error.code === 'stale_version') dispatch(records.util.invalidateTags(['schedule']));
      throw error;
    }
  };

export const acknowledge =
  (alarm) =>
  async (dispatch, _getState, { connection }) => {
    await connection.client.acknowledge(alarm.id);
    dispatch(records.util.invalidateTags(['alarms']));
    await dispatch(reloadSystem(alarm.systemId));
  };

export const acknowledgeAll =
  (systemIds) =>
  (dispatch, _getState, { connection }) =>
    Promise.all(
      systemIds.map(async (systemId) => {
        await connection.client.acknowledgeAll(systemId);
        await dispatch(reloadSystem(systemId));
      }),
    );

export const retryNow =
  () =>
  (_dispatch, _getState, { connection }) =>
    connection.refresh();

export const listScenes =
  () =>
  (_dispatch, _getState, { connection }) =>
    connection.client.scenes();

/** Calls back when a notification is tapped. Returns the way to stop. */
export const watchNotificationTaps =
  (listener) =>
  (_dispatch, _getState, { services }) =>
    services.notifications.onOpen(listener);
