import { COMMAND_TIMEOUT, NO_ANSWER_MESSAGE, SECOND, isoUtc } from '@hvac-zone-control/core';
import { ApiError, cancelled, isMoot, isServerAway } from '../api/apiError';
import { messageShown } from './messagesSlice';
import { tapConfirmed, tapFailed, tapped } from './pendingSlice';
import { hasValues } from './shownValues';

const POLL_EVERY = SECOND;
// One extra poll just before the limit, so that an answer in the last second is not missed.
const LAST_POLL = COMMAND_TIMEOUT - 400;
const REST = 500;

const isFinished = (command) => command.status === 'confirmed' || command.status === 'failed';

/** A tap's ten seconds. Its `outcome` settles once: with the finished command, or with why not. */
function createTap(tapId, { systemId, values, subject }) {
  const abort = new AbortController();
  const timers = [];
  const tap = { tapId, systemId, values, subject, signal: abort.signal, heard: new Map() };
  tap.after = (ms, action) => abort.signal.aborted || timers.push(setTimeout(action, ms));
  tap.outcome = new Promise((resolve) => {
    tap.settle = (outcome) => {
      timers.forEach(clearTimeout);
      abort.abort();
      resolve(outcome);
    };
  });
  tap.fail = (error) => tap.settle({ status: 'failed', reason: error.message, error });
  tap.after(COMMAND_TIMEOUT, () => tap.fail(new ApiError('no_answer', NO_ANSWER_MESSAGE)));
  return tap;
}

/**
 * Takes each tap from the finger to the unit's answer. A system's taps are posted one at a time,
 * in order, and none is ever posted twice.
 */
export function createCommandFlow({ client, dispatch, getState, refresh }) {
  const lanes = new Map();
  const open = new Set();
  let lastTapId = 0;

  const stillShown = ({ systemId, tapId }) =>
    getState().pending[systemId]?.some((value) => value.tapId === tapId);

  // With the reply to its POST lost, only the system's state can tell what became of a tap.
  async function findOut(tap) {
    const state = await client.getState(tap.systemId);
    if (hasValues(state, tap.values)) tap.settle({ status: 'confirmed', revision: state.revision });
  }

  async function poll(tap) {
    if (!tap.commandId) return findOut(tap);
    const command = await client.getCommand(tap.systemId, tap.commandId);
    if (isFinished(command)) tap.settle(command);
  }

  function keepPolling(tap, wait = POLL_EVERY) {
    tap.after(wait, () =>
      poll(tap).then(
        () => keepPolling(tap),
        (error) => keepPolling(tap, Math.max(2 * wait, error.retryAfterMs ?? 0)),
      ),
    );
  }

  async function post(tap, request) {
    if (tap.signal.aborted) return;
    if (!stillShown(tap)) return tap.settle({ status: 'replaced' });
    try {
      const command = await client.sendCommand(tap.systemId, request, tap.signal);
      tap.commandId = command.id;
      // The live socket can be quicker than the answer to the POST.
      if (tap.heard.has(command.id)) tap.settle(tap.heard.get(command.id));
      keepPolling(tap);
    } catch (error) {
      if (error.code !== 'unreachable') return tap.fail(error);
      findOut(tap).then(
        () => keepPolling(tap),
        () => tap.fail(error),
      );
    }
  }

  // Even with no rest, the tap is painted before its request is put together.
  const rested = (tap, rest) =>
    new Promise((resolve) => {
      tap.wake = resolve;
      tap.after(rest ? REST : 0, resolve);
    });

  function conclude(tap, { status, revision, reason, error }) {
    const { systemId, tapId, subject } = tap;
    open.delete(tap);
    if (status === 'replaced' || (error && isMoot(error))) return;
    if (status === 'confirmed') {
      dispatch(tapConfirmed({ systemId, tapId, revision }));
      if (getState().systems.byId[systemId]?.revision < revision) refresh();
      return;
    }
    if (stillShown(tap)) dispatch(messageShown({ text: `${subject}: ${reason}` }));
    dispatch(tapFailed({ systemId, tapId }));
    if (!error?.retryAfterMs || isServerAway(error)) refresh();
  }

  const openIn = (systemId) => [...open].filter((tap) => tap.systemId === systemId);

  return {
    /**
     * Shows `values` at once and sends `request`; with `rest`, only when no tap follows soon. A
     * failure is told with its `subject`. Resolves to whether the unit confirmed it.
     */
    send(systemId, { request, values, subject, rest = false }) {
      const tap = createTap(++lastTapId, { systemId, values, subject });
      const expiresAt = isoUtc(Date.now() + getState().link.clockOffset + COMMAND_TIMEOUT);
      dispatch(tapped({ systemId, tapId: tap.tapId, values }));
      for (const earlier of openIn(systemId)) earlier.wake?.();
      open.add(tap);
      tap.after(LAST_POLL, () => poll(tap).catch(() => undefined));
      const ready = Promise.all([lanes.get(systemId), rested(tap, rest)]);
      const posted = ready.then(() => post(tap, { ...request, expiresAt }));
      lanes.set(systemId, Promise.race([posted, tap.outcome]));
      return tap.outcome.then((outcome) => {
        conclude(tap, outcome);
        return outcome.status === 'confirmed';
      });
    },

    /** Waits for a system's taps that are under way, and resolves to whether none failed. */
    async allTaken(systemId) {
      const outcomes = await Promise.all(openIn(systemId).map((tap) => tap.outcome));
      return outcomes.every(({ status }) => status !== 'failed');
    },

    /** A command event from the live socket. */
    hear(command) {
      if (!isFinished(command)) return;
      for (const tap of open) {
        if (tap.commandId === command.id) tap.settle(command);
        else if (!tap.commandId) tap.heard.set(command.id, command);
      }
    },

    close() {
      for (const tap of open) tap.fail(cancelled());
    },
  };
}
