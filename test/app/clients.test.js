import assert from 'node:assert/strict';
import { register } from 'node:module';
import { after, before, test } from 'node:test';
import { setFault } from '#core';
import { startTestServer } from '../support/server.js';
import { until } from '../support/wait.js';
import { callEverything } from './calls.js';

register('./app-imports.js', import.meta.url);
const { createHttpClient } = await import('../../mobile/api/httpClient.js');
const { createDemoClient } = await import('../../mobile/api/demo/demoClient.js');
const { createWorld } = await import('../../mobile/api/demo/demoWorld.js');

// The demo runs on the phone's clock.
process.env.TZ = 'UTC';

const HOME = { name: 'Home', timeZone: 'UTC', frostGuard: true };

// The demo has no account. The rest depend on the moment at which the simulated unit last reported.
const NOT_COMPARED = ['email', 'by', 'ambientC', 'positionPct', 'revision', 'sequence'];
// How many samples there are depends on the minute in which the test runs.
const HOLD_SAMPLES = ['getHistory', 'getRuntime', 'getBalance', 'getAlarmReport'];
const TIME = /^\d{4}-.*T/;

/** An answer with each id numbered in the order of its appearance, and each recent time blanked. */
function comparable(answer, ids) {
  const text = JSON.stringify(answer, (key, value) => {
    if (NOT_COMPARED.includes(key)) return undefined;
    if (typeof value !== 'string') return value;
    if (TIME.test(value)) return value.startsWith('2099') ? value : value.replace(/\d/g, '0');
    if (!/^(id|serial|.+Id)$/.test(key)) return value;
    if (!ids.includes(value)) ids.push(value);
    return `id ${ids.indexOf(value)}`;
  });
  return JSON.parse(text);
}

const fieldsOf = (answer) => Object.keys(Array.isArray(answer) ? answer[0] : answer).sort();

async function transcriptOf(client, raiseFault) {
  const transcript = [];
  const ids = [];
  async function call(method, ...args) {
    // Both units get the time to take a changed plan.
    await until(async () => (await client.listSystems())[0].planOnUnit === 'current');
    const answer = await client[method](...args).catch(({ code, message }) => ({ code, message }));
    const kept = HOLD_SAMPLES.includes(method) ? fieldsOf(answer) : comparable(answer, ids);
    transcript.push({ method, answer: kept });
    return answer;
  }
  await callEverything({ call, client, raiseFault });
  return transcript;
}

let server, beat, real, demo;

before(async () => {
  server = await startTestServer();
  const [owner, unit] = [await server.signUp(), await server.standIn()];
  await owner.pair(unit, HOME);
  real = { client: createHttpClient({ serverUrl: server.url, token: owner.token }) };
  real.transcript = await transcriptOf(real.client, ({ code, zone }) =>
    unit.raiseFault(code, zone),
  );

  const world = createWorld([{ ...HOME, id: 'home', type: 'ducted', serial: 'DEMO00000001' }]);
  demo = { client: createDemoClient(world) };
  beat = setInterval(world.catchUp, 20);
  demo.transcript = await transcriptOf(demo.client, (fault) =>
    world.homes[0].happen((equipment) => setFault(equipment, fault, true)),
  );
});

after(() => {
  clearInterval(beat);
  return server.close();
});

test('the demo answers and refuses a session’s calls as the server does', () => {
  for (const [position, answer] of real.transcript.entries()) {
    assert.deepEqual(demo.transcript[position], answer);
  }
});

test('each method of the HTTP client is either compared, or refused by the demo', async () => {
  const covered = ['listen', 'close', ...real.transcript.map(({ method }) => method)];
  for (const method of Object.keys(real.client).filter((name) => !covered.includes(name))) {
    await assert.rejects(async () => demo.client[method](), { code: 'demo' }, method);
  }
});
