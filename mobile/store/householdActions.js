import { sendOrFindOut } from '../api/lostReply';
import { refetch } from './householdQueries';
import { selectSystemIds } from './selectors';
import { changeSystem, forgetSystem, takeState } from './systemActions';

/** The list is fetched again after a failure too, since a lost reply may hide a change. */
const changeList =
  (tag, send) =>
  (dispatch, _getState, { connection }) =>
    send(connection.client).finally(() => dispatch(refetch(tag)));

/** Deleting is safe to repeat, and what is gone already counts as deleted. */
function deleting(send) {
  const gone = () =>
    send().then(
      () => true,
      (error) => error.code === 'not_found' || Promise.reject(error),
    );
  return sendOrFindOut({ send: gone, findOut: gone });
}

export const invite = (systemId, grant) =>
  changeList('people', (client) => client.invite(systemId, grant));

export const withdrawInvitation = (systemId, id) =>
  changeList('people', (client) => deleting(() => client.withdrawInvitation(systemId, id)));

export const removePerson = (systemId, userId) =>
  changeList('people', (client) => deleting(() => client.removeMember(systemId, userId)));

export const leaveSystem =
  (systemId) =>
  async (dispatch, getState, { connection: { client } }) => {
    await deleting(() => client.removeMember(systemId, getState().session.user.id));
    dispatch(forgetSystem(systemId));
  };

export const handOver = (systemId, userId) =>
  changeSystem(systemId, {
    send: (client) => client.transferSystem(systemId, userId),
    isDone: ({ ownerId }) => ownerId === userId,
    repeatCodes: ['forbidden'],
  });

/** Resolves to the state of the system that the code leads to. */
export const acceptInvitation = (code) => (dispatch, getState) => {
  const known = selectSystemIds(getState());
  return dispatch(
    takeState((client) =>
      sendOrFindOut({
        send: () => client.acceptInvitation(code),
        findOut: async () => (await client.listSystems()).find(({ id }) => !known.includes(id)),
      }),
    ),
  );
};

export const createToken = (form) => changeList('tokens', (client) => client.createToken(form));

export const revokeToken = (id) =>
  changeList('tokens', (client) => deleting(() => client.deleteToken(id)));
