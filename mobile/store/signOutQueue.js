import { SECOND } from '@hvac-zone-control/core';

const RETRY_EVERY = 15 * SECOND;
// A keychain entry holds about 2 kB.
const MOST_KEPT = 10;

const ignore = () => undefined;

const isEnded = (client) =>
  client.signOut().then(
    () => true,
    ({ code }) => code === 'unauthorized',
  );

/** Resolves when the network is back, or after a while: it may be the server that was away. */
function nextChance(network) {
  return new Promise((resolve) => {
    let wasOnline = true;
    const timer = setTimeout(finish, RETRY_EVERY);
    const stopWatching = network.watch(({ online }) => {
      if (online && !wasOnline) finish();
      wasOnline = online;
    });
    function finish() {
      clearTimeout(timer);
      stopWatching();
      resolve();
    }
  });
}

const queued = async ({ signOuts }) => (await signOuts.read().catch(ignore)) ?? [];

const keepTrying =
  (session) =>
  async (_dispatch, getState, { services }) => {
    const client = services.createHttpClient({ ...session, onUnauthorized: ignore });
    // The demo makes no calls.
    while (getState().session.mode === 'demo' || !(await isEnded(client))) {
      await nextChance(services.network);
    }
    const rest = (await queued(services)).filter(({ token }) => token !== session.token);
    await (rest.length ? services.signOuts.write(rest) : services.signOuts.clear());
  };

/** Keeps a `{serverUrl, token}`, also through a restart, until its server has heard that it is over. */
export const queueSignOut =
  (session) =>
  async (dispatch, _getState, { services }) => {
    const sessions = [...(await queued(services)), session].slice(-MOST_KEPT);
    await services.signOuts.write(sessions).catch(ignore);
    dispatch(keepTrying(session)).catch(ignore);
  };

export const resumeSignOuts =
  () =>
  async (dispatch, _getState, { services }) => {
    for (const session of await queued(services)) dispatch(keepTrying(session)).catch(ignore);
  };
