import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { it } from 'node:test';
import { PASSWORD, createClient, signIn, signUp } from '../support/client.js';
import { airzoneMaster, airzoneZone, startAirzone } from '../support/controllers/airzone.js';
import { runCli } from '../support/processes.js';
import { certificateFor, cliFor, dirFor, serverFor } from '../support/scoped.js';
import { freePort, until } from '../support/wait.js';

const PAIRING = /serial (?<serial>\w{12}) +pairing code (?<pairingCode>\d{6})/;

/** An Airzone controller, and `start(...args)` to run `home` on it. */
async function homeFor(t, settings) {
  const controller = await startAirzone([airzoneMaster(1), airzoneZone(2)]);
  t.after(controller.close);
  const env = { HVAC_PORT: String(await freePort()), HVAC_DATA_DIR: await dirFor(t), ...settings };
  const driver = ['--driver', 'airzone', '--controller', controller.url];
  async function start(...args) {
    const cli = cliFor(t, ['home', ...driver, ...args], env);
    await cli.printed(/Connected to the relay/);
    return cli;
  }
  return { controller, env, start, url: `http://127.0.0.1:${env.HVAC_PORT}` };
}

async function pairedHomeFor(t) {
  const home = await homeFor(t);
  const cli = await home.start();
  const unit = (await cli.printed(PAIRING)).groups;
  const owner = await signUp(home.url);
  return { ...home, cli, unit, owner, system: await owner.pair(unit) };
}

async function assertControls(owner, system, controller) {
  const zones = [{ zoneId: system.zones[1].id, on: true }];
  // Until the restarted unit's first report is in, it refuses what was meant for its last run.
  await until(async () => (await owner.command(system, 'zones', { zones })).status === 'confirmed');
  assert.equal(controller.zones[1].on, 1);
}

it('takes one of several first sign-ups, and says how to let phones in', async (t) => {
  const { start, url } = await homeFor(t);
  await (await start()).printed(/To let phones .*HVAC_HOST=0\.0\.0\.0/);
  const register = (name) =>
    createClient(url).call('POST', '/auth/register', {
      email: `${name}@example.com`,
      password: PASSWORD,
    });
  const answers = await Promise.all(['a', 'b', 'c', 'd'].map(register));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 403, 403, 403]);
});

it('refuses to run twice on one folder', async (t) => {
  const { start, env } = await homeFor(t);
  await start();
  const second = await runCli(['home', '--driver', 'stand-in'], { ...env, HVAC_PORT: '0' });
  assert.equal(second.code, 1);
  assert.match(second.stderr, /already running on/);
});

it('waits for a controller that is away at the start', async (t) => {
  const { controller, start, url } = await homeFor(t);
  controller.intercept = (_request, response) => Boolean(response.destroy());
  const cli = await start();
  await cli.printed(/Cannot reach the equipment/);
  controller.intercept = undefined;
  const system = await (await signUp(url)).pair((await cli.printed(PAIRING)).groups);
  assert.equal(system.zones.length, 2);
});

it('shows the pairing code only while it is unpaired, also after a kill', async (t) => {
  const { cli, start, owner, system, controller, unit } = await pairedHomeFor(t);
  await cli.stop('SIGKILL');
  const again = await start();
  await assertControls(owner, system, controller);
  assert.doesNotMatch(again.stdout, /pairing code/);
  await owner.delete(`/systems/${system.id}`);
  assert.equal((await again.printed(PAIRING)).groups.serial, unit.serial);
  assert.equal(await again.stop('SIGINT'), 0);
});

it('keeps to the code that `unlink` printed after a restart', async (t) => {
  const { cli, start, owner, unit, env } = await pairedHomeFor(t);
  const { stdout } = await runCli(['unlink', unit.serial], env);
  await cli.stop();
  const offered = (await (await start()).printed(PAIRING)).groups;
  assert.ok(stdout.includes(`pairing code ${offered.pairingCode}`));
  assert.equal((await owner.pair(offered)).serial, unit.serial);
});

it('is the same home on a new machine, from its backup alone', async (t) => {
  const { cli, start, owner, system, controller, env, url } = await pairedHomeFor(t);
  const file = join(await dirFor(t), 'backup');
  await runCli(['backup', file], env);
  await cli.stop();
  env.HVAC_DATA_DIR = await dirFor(t);
  await runCli(['restore', file], env);
  await start();
  await assertControls(await signIn(url, owner), system, controller);
});

it('takes over a system that ran as `serve` and `unit`', async (t) => {
  const server = await serverFor(t);
  const { owner, system, unit } = await server.home();
  await unit.stop();
  await server.stop();
  const { start, controller } = await homeFor(t, server.env);
  await (await start('--serial', unit.serial.toLowerCase())).stop();
  await start();
  await assertControls(owner, system, controller);
});

it('connects its unit under TLS, and links to the public address', async (t) => {
  const { cert, key } = await certificateFor(t);
  const HVAC_PUBLIC_URL = 'https://home.example.com';
  const { start } = await homeFor(t, { HVAC_TLS_CERT: cert, HVAC_TLS_KEY: key, HVAC_PUBLIC_URL });
  const cli = await start();
  const { serial, pairingCode } = (await cli.printed(PAIRING)).groups;
  assert.ok(
    cli.stdout.includes(`${HVAC_PUBLIC_URL}/app/add?serial=${serial}&pairingCode=${pairingCode}`),
  );
});

it('does not become another unit when its file is damaged', async (t) => {
  const { env } = await homeFor(t);
  writeFileSync(join(env.HVAC_DATA_DIR, 'home.json'), '{"serial":');
  const { code, stderr } = await runCli(['home', '--driver', 'stand-in'], env);
  assert.equal(code, 1);
  assert.match(stderr, /^Cannot read .*home\.json/);
});
