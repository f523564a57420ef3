import { MINUTE, SECOND } from '@hvac-zone-control/core';
import { isMoot, isServerAway } from '../api/apiError';
import { networkChanged, serverHeard, serverStatusChanged, ticked } from './linkSlice';
import { selectKnownSystems, selectReach } from './selectors';
import { userReceived } from './sessionSlice';
import { forgetSystem } from './systemActions';
import { listReceived, stateReceived } from './systemsSlice';

const POLL_WITHOUT_SOCKET = 3 * SECOND;
const POLL_WITH_SOCKET = MINUTE;
const LONGEST_BACK_OFF = 20 * SECOND;
const SLOW_AFTER = 4 * SECOND;

/** Keeps the store's systems current: by polling, which is enough alone, and by the live socket. */
export function startSync({ client, network, dispatch, getState, onCommand, onNews }) {
  let socketUp = false;
  let failures = 0;
  let pollTimer;
  let running = false;
  let again = false;
  let stopped = false;
  let lastNetwork = null;

  const heard = (serverTime) => dispatch(serverHeard({ serverTime, phoneNow: Date.now() }));
  const setStatus = (status) => stopped || dispatch(serverStatusChanged(status));

  async function poll() {
    const slow = setTimeout(() => setStatus('away'), SLOW_AFTER);
    try {
      const known = selectKnownSystems(getState());
      const systems = await client.listSystems();
      if (stopped) return 0;
      heard(systems[0]?.serverTime);
      dispatch(listReceived({ systems, known }));
      for (const knownId of Object.keys(known.revisions)) {
        if (!systems.some(({ id }) => id === knownId)) dispatch(forgetSystem(knownId));
      }
      setStatus('up');
      failures = 0;
      onNews();
      return socketUp ? POLL_WITH_SOCKET : POLL_WITHOUT_SOCKET;
    } catch (error) {
      if (!isMoot(error) && (isServerAway(error) || selectReach(getState()) !== 'up')) {
        setStatus('away');
      }
      again = false;
      const backOff = Math.min(LONGEST_BACK_OFF, SECOND * 2 ** failures++);
      return Math.max(backOff, error.retryAfterMs ?? 0);
    } finally {
      clearTimeout(slow);
    }
  }

  async function refresh() {
    again = running;
    if (running || stopped) return;
    running = true;
    clearTimeout(pollTimer);
    const wait = await poll();
    running = false;
    if (!stopped) pollTimer = setTimeout(refresh, again ? 0 : wait);
  }

  // Another phone may have changed the temperature unit.
  const refreshUser = () =>
    client.getUser().then(
      (user) => stopped || dispatch(userReceived(user)),
      () => undefined,
    );

  const EVENTS = {
    ready() {
      socketUp = true;
      refresh();
      refreshUser();
    },
    state({ state }) {
      dispatch(stateReceived(state));
      onNews();
    },
    command: ({ command }) => onCommand(command),
    removed: ({ systemId }) => dispatch(forgetSystem(systemId)),
    user: ({ user }) => dispatch(userReceived(user)),
  };

  const socket = client.listen({
    onEvent(event) {
      heard(event.serverTime ?? event.state?.serverTime);
      EVENTS[event.type]?.(event);
    },
    onDrop() {
      if (socketUp) refresh();
      socketUp = false;
    },
  });

  function catchUp() {
    if (selectReach(getState()) === 'connecting') setStatus('connecting');
    socketUp = false;
    socket.reconnect();
    refresh();
  }

  function tick() {
    dispatch(ticked(Date.now()));
    const slept = getState().link.server === 'up' && selectReach(getState()) === 'connecting';
    if (slept) catchUp();
  }

  function onNetwork(now) {
    const changed =
      lastNetwork && (now.online !== lastNetwork.online || now.kind !== lastNetwork.kind);
    lastNetwork = now;
    dispatch(networkChanged(now.online));
    if (!now.online) refresh();
    else if (changed) catchUp();
  }

  const ticker = setInterval(tick, SECOND);
  const stopWatching = network?.watch(onNetwork);
  tick();
  refresh();
  refreshUser();

  return {
    refresh,
    resume() {
      dispatch(ticked(Date.now()));
      catchUp();
    },
    stop() {
      stopped = true;
      clearInterval(ticker);
      clearTimeout(pollTimer);
      stopWatching?.();
      socket.close();
    },
  };
}
