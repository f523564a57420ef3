import { SECOND } from '@hvac-zone-control/core';

const SESSION_ENDED = 4401;
const READY_WITHIN = 10 * SECOND;
// The server pings every 20 s. A phone that changed networks is never told that its socket is dead.
const SILENT_FOR = 30 * SECOND;
const LONGEST_WAIT = 15 * SECOND;

/** Keeps `/live` open. `onEvent` gets each message, `ready` first; `onDrop` each loss. */
export function openLiveSocket({ serverUrl, token, onEvent, onDrop, onUnauthorized }) {
  let socket;
  let timer;
  let failures = 0;

  function after(ms, action) {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function close() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function drop() {
    close();
    const wait = Math.min(LONGEST_WAIT, 0.5 * SECOND * 2 ** failures++);
    after(wait * (0.5 + Math.random() / 2), open);
    onDrop();
  }

  function open() {
    socket = new WebSocket(`${serverUrl.replace(/^http/, 'ws')}/live`);
    after(READY_WITHIN, drop);
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onclose = ({ code }) => (code === SESSION_ENDED ? onUnauthorized() : drop());
    socket.onmessage = ({ data }) => {
      failures = 0;
      after(SILENT_FOR, drop);
      onEvent(JSON.parse(data));
    };
  }

  open();
  return {
    close,
    reconnect() {
      close();
      open();
    },
  };
}
