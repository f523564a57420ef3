import { ApiError } from '../api/apiError';
import { sendOrFindOut } from '../api/lostReply';
import { refetch } from './householdQueries';
import { changePreferences, forgetAccount, openAccount } from './sessionActions';
import { userReceived } from './sessionSlice';
import { queueSignOut } from './signOutQueue';

const NOT_DELETED =
  'Your session had ended, so your account was not deleted. Sign in to delete it.';

const ignore = () => undefined;

const nullIf = (code) => (error) => (error.code === code ? null : Promise.reject(error));

async function register(client, form) {
  try {
    return await client.register(form);
  } catch (error) {
    // The account may have been made, and only the reply lost.
    const signedIn = error.code === 'unreachable' && (await client.signIn(form).catch(ignore));
    if (!signedIn) throw error;
    return signedIn;
  }
}

/** `method` is the client's `signIn` or `register`. */
export const enterAccount =
  (method, { serverUrl, ...form }) =>
  async (dispatch, getState, { services }) => {
    const client = services.createHttpClient({ serverUrl });
    const answer = await (method === 'signIn' ? client.signIn(form) : register(client, form));
    const { token, user } = answer ?? {};
    if (typeof token !== 'string' || !user?.id || !['C', 'F'].includes(user.tempUnit)) {
      throw new ApiError('not_our_server', 'That is not a Hvac Zone Control server');
    }
    if (getState().session.mode !== 'signedOut') return;
    await services.vault.write({ serverUrl, token });
    if (serverUrl !== getState().preferences.serverUrl) {
      await dispatch(changePreferences({ serverUrl }));
    }
    dispatch(openAccount({ serverUrl, token }, user));
  };

/** Finds out by signing in, and ends the session that this makes. */
const opensAccount =
  (serverUrl, credentials) =>
  async (dispatch, _getState, { services }) => {
    const client = services.createHttpClient({ serverUrl });
    const signedIn = await client.signIn(credentials).catch(nullIf('wrong_sign_in'));
    if (signedIn) await dispatch(queueSignOut({ serverUrl, token: signedIn.token }));
    return Boolean(signedIn);
  };

export const changePassword =
  (passwords) =>
  async (dispatch, getState, { connection, services }) => {
    const { serverUrl } = await services.vault.read();
    const credentials = { email: getState().session.user?.email, password: passwords.newPassword };
    await sendOrFindOut({
      send: () => connection.client.changePassword(passwords),
      findOut: () => dispatch(opensAccount(serverUrl, credentials)),
      repeatCodes: ['wrong_password'],
    });
    dispatch(refetch('tokens'));
  };

export const deleteAccount =
  (password) =>
  async (dispatch, getState, { services }) => {
    const email = getState().session.user?.email;
    const session = await services.vault.read();
    // A client of its own: the server closes the live socket first, which cancels the session's calls.
    const client = services.createHttpClient({ ...session, onUnauthorized: ignore });
    try {
      await sendOrFindOut({
        send: () => client.deleteAccount({ password }),
        findOut: async () =>
          !(await client.getUser().catch(nullIf('unauthorized'))) &&
          !(await dispatch(opensAccount(session.serverUrl, { email, password }))),
      });
    } catch (error) {
      if (error.code !== 'unauthorized') throw error;
      return dispatch(forgetAccount(NOT_DELETED));
    }
    return dispatch(forgetAccount('Your account was deleted.'));
  };

export const changeTempUnit =
  (tempUnit) =>
  async (dispatch, _getState, { connection }) => {
    dispatch(userReceived(await connection.client.editUser({ tempUnit })));
    connection.onNews();
  };
