import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import WebSocket from 'ws';
import { createInbox, until } from './wait.js';

export const PASSWORD = 'correct horse battery';

/** A socket on `/live`. It has said nothing yet; `closed` resolves to the closing code. */
export async function openSocket(url, options) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/live`, options);
  const { items: events, next } = createInbox();
  socket.on('message', (text) => events.push(JSON.parse(text)));
  const closed = new Promise((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  // An error is followed by `closed`, which is what tests look at.
  socket.on('error', () => undefined);
  return {
    socket,
    events,
    closed,
    next: (type, match = () => true) => next((event) => event.type === type && match(event)),
    close: () => socket.terminate(),
  };
}

/** A client of the API. `call` gives `{status, body, headers}`; the verbs insist on success. */
export function createClient(url, token, defaultHeaders = {}) {
  async function call(method, path, body, extraHeaders) {
    const headers = { 'content-type': 'application/json', ...defaultHeaders, ...extraHeaders };
    if (token) headers.authorization = `Bearer ${token}`;
    const payload = typeof body === 'string' ? body : JSON.stringify(body);
    const response = await fetch(url + path, { method, headers, body: payload });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? JSON.parse(text) : text,
    };
  }

  const verb = (method) => async (path, body) => {
    const answer = await call(method, path, body);
    assert.ok(answer.status < 300, `${method} ${path}: ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  const client = {
    url,
    token,
    call,
    get: verb('GET'),
    post: verb('POST'),
    put: verb('PUT'),
    patch: verb('PATCH'),
    delete: verb('DELETE'),

    pair: ({ serial, pairingCode }, form) =>
      client.post('/systems', { serial, pairingCode, name: 'Home', ...form }),
    state: (system) => client.get(`/systems/${system.id}/state`),
    stateWhen: (system, match) =>
      until(async () => {
        const state = await client.state(system);
        return match(state) && state;
      }),
    send: (system, kind, payload) =>
      client.post(`/systems/${system.id}/commands`, { kind, payload }),
    /** The command once it is confirmed or has failed. */
    outcome: ({ systemId, id }) =>
      until(async () => {
        const command = await client.get(`/systems/${systemId}/commands/${id}`);
        return command.status !== 'sent' && command;
      }),
    command: async (system, kind, payload) =>
      client.outcome(await client.send(system, kind, payload)),

    async live(options) {
      const live = await openSocket(url, options);
      live.socket.send(JSON.stringify({ token }));
      await live.next('ready');
      return live;
    },
  };
  return client;
}

async function enter(url, path, { email, password = PASSWORD }, headers) {
  const { token, user } = await createClient(url, null, headers).post(path, { email, password });
  return Object.assign(createClient(url, token, headers), { user, email, password });
}

export const signUp = (url, form, headers) =>
  enter(url, '/auth/register', { email: `${randomUUID()}@example.com`, ...form }, headers);

export const signIn = (url, form) => enter(url, '/auth/login', form);

export function assertRefused(answer, status, code) {
  assert.deepEqual([answer.status, answer.body.error?.code], [status, code]);
  assert.ok(answer.body.error.message);
}
