import { COMMAND_TIMEOUT, setEquipment, setFault } from '@hvac-zone-control/core';
import { ApiError, cancelled, unreachable } from '../../api/apiError';
import { createDemoClient } from '../../api/demo/demoClient';
import { createDemoHome } from '../../api/demo/demoHome';
import { openLiveSocket } from '../../api/liveSocket';

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// As with HTTP, a call that the client has given up on may still reach the server.
const inTime = (call) =>
  Promise.race([call, sleep(COMMAND_TIMEOUT).then(() => Promise.reject(unreachable()))]);

/**
 * The real rules and simulated system behind a bad network. A test sets `delay(method)` and
 * `answerDelay(method)` in ms, `failure(method)`, `down`, `live`, and the unit's `lag` or `silent`.
 */
export function createServer({ clockAhead = 0, ...conditions } = {}) {
  let lastId = 0;
  const sockets = new Set();
  const host = () => ({
    now: Date.now() + clockAhead,
    newId: () => `id${++lastId}`,
    offsetAt: () => 0,
    watchingSince: 0,
  });
  const broadcast = (event) => sockets.forEach((socket) => socket.deliver(event));
  const identity = {
    id: 'home',
    ownerId: 'owner',
    name: 'Home',
    type: 'ducted',
    serial: 'TEST00000001',
    timeZone: 'UTC',
  };
  const home = createDemoHome(identity, {
    host,
    emit: (event) => sockets.size && broadcast(event()),
  });
  const api = createDemoClient({ homes: [home], homeOf: () => home, host });
  api.signIn = async () => ({ token: 'token', user: await api.getUser() });
  api.signOut = async () => undefined;

  const server = {
    home,
    api,
    broadcast,
    sockets,
    calls: [],
    live: true,
    lag: 100,
    delay: () => 10,
    answerDelay: () => 10,
    failure: () => null,
    ...conditions,
    callsTo: (method) => server.calls.filter((call) => call.method === method),
    atWall: (set) => home.happen((equipment) => setEquipment(equipment, set)),
    fault: (fault, present = true) =>
      home.happen((equipment) => setFault(equipment, fault, present)),
    removeHome() {
      server.silent = true;
      api.listSystems = async () => [];
      broadcast({ type: 'removed', systemId: 'home' });
    },
    dropSockets: (code = 1006) => sockets.forEach((socket) => socket.onclose?.({ code })),
  };

  let unitBusyUntil = 0;
  setInterval(() => server.silent || Date.now() < unitBusyUntil || home.catchUp(), 100);
  setInterval(() => broadcast({ type: 'ping' }), 20_000);

  global.WebSocket = class {
    constructor() {
      setTimeout(() => (server.live && !server.down ? this.onopen?.() : this.onclose?.({})), 10);
    }
    send() {
      sockets.add(this);
      this.deliver({ type: 'ready' });
    }
    deliver(event) {
      const data = JSON.stringify({ serverTime: new Date(host().now), ...event });
      setTimeout(() => this.onmessage?.({ data }), server.answerDelay('live'));
    }
    close() {
      sockets.delete(this);
    }
  };

  async function serve(method, args) {
    await sleep(server.delay(method));
    const failure = server.down ? unreachable() : server.failure(method);
    if (failure) throw failure;
    if (method === 'sendCommand') unitBusyUntil = Date.now() + server.lag;
    const answer = await api[method](...args).catch(({ code, message }) => {
      throw new ApiError(code, message);
    });
    await sleep(server.answerDelay(method));
    return answer;
  }

  server.createHttpClient = (session) => {
    let closed = false;
    const remote =
      (method) =>
      async (...args) => {
        server.calls.push({ method, args });
        const [{ value, reason }] = await Promise.allSettled([inTime(serve(method, args))]);
        if (closed) throw cancelled();
        if (reason?.code === 'unauthorized') session.onUnauthorized();
        if (reason) throw reason;
        return value;
      };
    return {
      ...Object.fromEntries(Object.keys(api).map((method) => [method, remote(method)])),
      listen: (listener) => openLiveSocket({ ...session, ...listener }),
      close: () => (closed = true),
    };
  };
  return server;
}
