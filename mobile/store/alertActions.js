import { messageShown } from './messagesSlice';
import { records } from './records';

const alertRecords = records.injectEndpoints({
  endpoints: (build) => ({
    alertSettings: build.query({ query: () => (client) => client.getAlerts() }),
  }),
});

export const { useAlertSettingsQuery } = alertRecords;

const reloadSettings = () => async (dispatch) => {
  // A request that is under way may be from before the change, and would stand in for a new one.
  await dispatch(alertRecords.util.getRunningQueryThunk('alertSettings'));
  const options = { subscribe: false, forceRefetch: true };
  await dispatch(alertRecords.endpoints.alertSettings.initiate(undefined, options));
};

/** The settings are read again after a failure too: it may be only the reply that was lost. */
const changeSettings =
  (send) =>
  (dispatch, _getState, { connection }) =>
    send(connection.client).finally(() => dispatch(reloadSettings()));

export const chooseAlertLevel = (level) => changeSettings((client) => client.editAlerts({ level }));

export const switchEmail = (on) =>
  changeSettings((client) => (on ? client.startEmail() : client.stopEmail()));

async function makeFeed(client) {
  const feed = await client.startFeed();
  // The ntfy app catches up after a cut only once it holds a message to count from.
  await client.sendTestAlert('feed').catch(() => undefined);
  return feed;
}

/** Resolves to the new feed's `{id, topic, serverUrl}`. */
export const startFeed =
  () =>
  async (dispatch, _getState, { services }) => {
    const { serverUrl } = await services.vault.read();
    return { ...(await dispatch(changeSettings(makeFeed))), serverUrl };
  };

export const stopFeed = () => changeSettings((client) => client.stopFeed());

export const sendTestAlert = () => async (dispatch) => {
  await dispatch(changeSettings((client) => client.sendTestAlert()));
  dispatch(messageShown({ text: 'A test is on its way' }));
};

/** A call that needs no session. A link in an email is for the server that serves its page. */
export const callSignedOut =
  (send, serverUrl) =>
  (_dispatch, _getState, { services }) =>
    send(services.createHttpClient({ serverUrl: serverUrl ?? services.defaultServerUrl() }));
