import { SECOND } from '#core';

/**
 * Makes an mqtt.js client reset an attempt to connect that gets no answer, just before its own
 * `connectTimeout` would close it. After a plain close the kernel goes on sending the login, which
 * can reach a crowded broker late and displace the connection that was made in the meantime.
 */
export function resetUnansweredAttempts(client) {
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
