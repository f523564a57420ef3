import { allows, systemIdOf } from '@hvac-zone-control/core';
import { sendOrFindOut } from '../api/lostReply';
import { messageShown } from './messagesSlice';
import { stateReceived, systemRemoved } from './systemsSlice';

// Changes that the server alone makes. Each resolves once saved, or throws an error fit to show.

/** Stores the state that `ask(client)` resolves to. */
export const takeState =
  (ask) =>
  async (dispatch, _getState, { connection }) => {
    const state = await ask(connection.client);
    dispatch(stateReceived(state));
    connection.onNews();
    return state;
  };

/** `send(client)` answers with the state. If that is lost, `isDone(state)` tells if it worked. */
export const changeSystem = (systemId, { send, isDone, repeatCodes }) =>
  takeState((client) =>
    sendOrFindOut({
      send: () => send(client),
      findOut: () => client.getState(systemId).then((state) => isDone(state) && state),
      repeatCodes,
    }),
  );

export const reloadSystem = (systemId) => takeState((client) => client.getState(systemId));

/** Also resolves to the state of a unit that is on this account already. */
export const addSystem = (pairing) =>
  takeState((client) =>
    sendOrFindOut({
      send: () => client.addSystem(pairing),
      findOut: async () =>
        (await client.listSystems()).find(({ serial }) => serial === pairing.serial),
      repeatCodes: ['already_linked', 'system_limit'],
    }),
  );

export const editSystem = (systemId, changes) =>
  changeSystem(systemId, {
    send: (client) => client.editSystem(systemId, changes),
    isDone: (state) => Object.entries(changes).every(([field, value]) => state[field] === value),
  });

const hasName = (things, id, name) => things.find((thing) => thing.id === id)?.name === name;

export const renameZone = (zoneId, name) =>
  changeSystem(systemIdOf(zoneId), {
    send: (client) => client.renameZone(zoneId, name),
    isDone: ({ zones }) => hasName(zones, zoneId, name),
  });

export const renameOutlet = (outletId, name) =>
  changeSystem(systemIdOf(outletId), {
    send: (client) => client.renameOutlet(outletId, name),
    isDone: ({ zones }) => zones.some((zone) => hasName(zone.outlets, outletId, name)),
  });

/** Drops a system that the account no longer has, and says so. */
export const forgetSystem =
  (systemId) =>
  (dispatch, getState, { connection }) => {
    const system = getState().systems.byId[systemId];
    dispatch(systemRemoved(systemId));
    connection.onNews();
    connection.refresh();
    if (!system) return;
    const why = allows(system, 'removeSystem') ? 'was removed' : 'is no longer shared with you';
    dispatch(messageShown({ text: `${system.name} ${why}` }));
  };

export const removeSystem =
  (systemId) =>
  async (dispatch, _getState, { connection: { client } }) => {
    await sendOrFindOut({
      send: () => client.removeSystem(systemId),
      findOut: async () => (await client.listSystems()).every(({ id }) => id !== systemId),
      repeatCodes: ['not_found'],
    });
    dispatch(forgetSystem(systemId));
  };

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
