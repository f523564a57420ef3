import { sendOrFindOut } from '../api/lostReply';
import { sendAndWait } from './controlActions';
import { messageShown } from './messagesSlice';
import { records } from './records';
import { reloadSystem } from './systemActions';

/** Acknowledges the alarms of one entry. That can be done twice, so a lost reply is asked again. */
export const acknowledge =
  ({ systemId, alarms }) =>
  async (dispatch, _getState, { connection }) => {
    await Promise.all(
      alarms.map(({ id }) => {
        const send = () => connection.client.acknowledge(id);
        return sendOrFindOut({ send, findOut: send });
      }),
    );
    dispatch(records.util.invalidateTags(['alarms']));
    await dispatch(reloadSystem(systemId));
  };

export const acknowledgeAll =
  (systemIds) =>
  (dispatch, _getState, { connection }) =>
    Promise.all(
      systemIds.map((systemId) => {
        const reload = () => dispatch(reloadSystem(systemId));
        return sendOrFindOut({
          send: () => connection.client.acknowledgeAll(systemId).then(reload),
          findOut: async () => (await reload()).alarms.every((alarm) => alarm.acknowledged),
        });
      }),
    );

/** Sends the commands of core's `remedyFor`. After a failure, only a power off is still sent. */
export const applyRemedy =
  (systemId, { commands, done }) =>
  async (dispatch) => {
    let failed = false;
    for (const command of commands) {
      if (failed && command.payload.power !== false) continue;
      if (!(await dispatch(sendAndWait(systemId, command)))) failed = true;
    }
    if (!failed) dispatch(messageShown({ text: done }));
  };
