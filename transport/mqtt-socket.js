import { SECOND } from '#core';

/**
 * Makes an mqtt.js client reset a login that gets no answer, just before its own
 * `connectTimeout` would close it. After a plain close the kernel goes on sending the login, which
 * can reach a crowded broker late and displace the connection that was made in the meantime.
 */
function resetUnansweredLogins(client) {
  let timer;

  function giveUp() {
    const { stream } = client;
    // TLS cannot be reset, and sends no login until the broker has answered.
    if (stream.encrypted || stream.connecting) stream.destroy();
    else stream.resetAndDestroy();
    client.emit('error', new Error('no answer'));
  }

  const watch = () => (timer = setTimeout(giveUp, client.options.connectTimeout - SECOND));
  if (!client.connected) watch();
  client.on('reconnect', watch);
  for (const end of ['connect', 'close']) client.on(end, () => clearTimeout(timer));
}

/** What the server's and the unit's mqtt.js clients both need of their sockets. */
export function tuneSocket(client) {
  resetUnansweredLogins(client);
  // Without this on both ends, a round trip takes some 90 ms.
  const sendAtOnce = () => client.stream.setNoDelay(true);
  if (client.connected) sendAtOnce();
  client.on('connect', sendAtOnce);
}
