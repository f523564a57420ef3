import { isoUtc } from '#core';
import { sessionOf, signedOut } from '../accounts/sessions.js';
import { userView } from '../accounts/user-view.js';
import { logFailure } from '../jobs.js';

// Only the first tells the app to sign out. After any other it connects again.
export const CLOSE = { signedOut: 4401, noGreeting: 4408, reconnect: 1012, tryLater: 1013 };

function tokenIn(message) {
  try {
    return JSON.parse(message.toString()).token;
  } catch {
    throw signedOut();
  }
}

/** One client of `/live`, from its greeting until it goes. */
export function serveSocket(services, socket, connection) {
  const { now, limits, live, log } = services;
  let token;
  let ready = false;
  let answered = true;
  let timer = setTimeout(() => socket.close(CLOSE.noGreeting), limits.socketGreeting);

  function dropIfSlow() {
    if (socket.bufferedAmount > limits.socketBacklogBytes) socket.terminate();
  }

  function closeFor(error) {
    if (error.code === 'unauthorized') return socket.close(CLOSE.signedOut);
    logFailure(log, 'serve a socket', error);
    return socket.close(CLOSE.tryLater);
  }

  const client = {
    user: null,
    close: (code) => socket.close(code),
    send(text) {
      if (!ready) return;
      // A state and the command that it confirms leave in one packet.
      connection.cork();
      process.nextTick(() => connection.uncork());
      socket.send(text);
      dropIfSlow();
    },
    /** Reads the session afresh: it may have ended, or the temperature unit may have changed. */
    refresh: () => sessionOf(services, token).then(takeSession, closeFor),
  };

  function takeSession({ user, access }) {
    if (!access && user.tempUnit !== client.user.tempUnit) {
      client.send(JSON.stringify({ type: 'user', user: userView(user) }));
    }
    client.user = user;
  }

  const sendTime = (type) => client.send(JSON.stringify({ type, serverTime: isoUtc(now()) }));

  function ping(checkAccess) {
    if (!answered) return socket.terminate();
    answered = false;
    // Browsers answer this one by themselves, and show their page only the other.
    socket.ping();
    sendTime('ping');
    return checkAccess();
  }

  async function greet(message) {
    token = tokenIn(message);
    client.user = (await sessionOf(services, token)).user;
    if (socket.readyState !== socket.OPEN) return;
    clearTimeout(timer);
    const { check, leave } = live.join(client);
    timer = setInterval(() => ping(check), limits.socketPing);
    socket.once('close', leave);
    // This loads the memberships, and catches a session that ended between reading it and joining.
    await check();
    ready = true;
    sendTime('ready');
  }

  socket.once('message', (message) => greet(message).catch(closeFor));
  socket.on('pong', () => (answered = true));
  socket.on('ping', dropIfSlow);
  socket.once('close', () => clearTimeout(timer));
}
