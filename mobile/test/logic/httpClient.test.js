import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createHttpClient } from '../../api/httpClient';

// The builds for phones need a phone's network stack, so these are the ones for Node.
jest.mock('axios', () => jest.requireActual('axios/dist/node/axios.cjs'));
const NodeSocket = require(path.join(require.resolve('ws/package.json'), '../index.js'));

const CLI = path.join(__dirname, '../../../bin/hvac-zone-control.js');
const OWNER = { email: 'owner@example.com', password: 'a long password' };
const dataDir = mkdtempSync(path.join(tmpdir(), 'hvac-app-'));
let child;
let serverUrl;

async function start(port) {
  const env = {
    PATH: process.env.PATH,
    HVAC_PORT: port,
    HVAC_RELAY_PORT: '0',
    HVAC_DATA_DIR: dataDir,
  };
  child = spawn(process.execPath, [CLI, 'try'], { env, stdio: ['ignore', 'pipe', 'ignore'] });
  [serverUrl] = /http:\S+/.exec(await once(child.stdout, 'data'));
}

const stop = () => Promise.all([once(child, 'exit'), child.kill()]);

async function signIn() {
  const { token } = await createHttpClient({ serverUrl }).signIn(OWNER);
  const onUnauthorized = jest.fn();
  return { ...createHttpClient({ serverUrl, token, onUnauthorized }), onUnauthorized };
}

beforeAll(async () => {
  // Unlike a phone's, this socket throws an error that nobody listens for.
  global.WebSocket = function WebSocket(url) {
    return new NodeSocket(url).on('error', () => undefined);
  };
  await start('0');
  await createHttpClient({ serverUrl }).register(OWNER);
});
beforeEach(() => jest.useRealTimers());
afterAll(async () => {
  await stop();
  rmSync(dataDir, { recursive: true });
});

test('a refusal keeps the server’s code, and a wrong password signs nobody out', async () => {
  const onUnauthorized = jest.fn();
  const client = createHttpClient({ serverUrl, onUnauthorized });
  await expect(client.register(OWNER)).rejects.toMatchObject({ code: 'email_taken' });
  await expect(client.signIn({ ...OWNER, password: 'not the one' })).rejects.toMatchObject({
    code: 'wrong_sign_in',
  });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a 401 signs out only while its token is the current one', async () => {
  const client = await signIn();
  await client.signOut();
  await expect(client.listSystems()).rejects.toMatchObject({ code: 'unauthorized' });
  const late = client.listSystems();
  client.close();
  await expect(late).rejects.toMatchObject({ code: 'cancelled' });
  expect(client.onUnauthorized).toHaveBeenCalledTimes(1);
});

test('the socket returns after a restart, and tells when the session ends', async () => {
  const client = await signIn();
  const onEvent = jest.fn();
  const next = (mock) => new Promise((resolve) => mock.mockImplementationOnce(resolve));
  const socket = client.listen({ onEvent, onDrop: () => undefined });
  expect(await next(onEvent)).toMatchObject({ type: 'ready' });
  await stop();
  await expect(client.listSystems()).rejects.toMatchObject({ code: 'unreachable' });
  const [event] = await Promise.all([next(onEvent), start(new URL(serverUrl).port)]);
  expect(event).toMatchObject({ type: 'ready' });
  await Promise.all([next(client.onUnauthorized), client.signOut()]);
  socket.close();
});
