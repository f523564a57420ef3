import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { signUp } from '../support/client.js';
import { runCli } from '../support/processes.js';
import { cliFor, dirFor, serverFor } from '../support/scoped.js';

it('tries out with the same stand-ins, in the same state, after a restart', async (t) => {
  const server = await serverFor(t);
  await server.stop();
  const first = cliFor(t, ['try'], server.env);
  const [line, serial, pairingCode] = await first.printed(/serial (\w+) +pairing code (\d+)/);
  const owner = await signUp(server.url);
  const system = await owner.pair({ serial, pairingCode });
  for (const order of ['fault 9 E03', 'fault 1 E03', 'wall 1 2 22.5']) first.type(order);
  await first.printed(/Name a unit from 1 to 3[^]*changed at the wall/);
  assert.equal(await first.stop('SIGINT'), 0);
  const second = cliFor(t, ['try'], server.env);
  second.child.stdin.end();
  await second.printed(new RegExp(line));
  await owner.stateWhen(system, (state) => state.activeAlarms && state.zones[1].targetC === 22.5);
  assert.equal(await second.stop(), 0);
});

it('does what each line of its help says, also when it cannot save the units', async (t) => {
  const HVAC_DATA_DIR = join(await dirFor(t), 'data');
  const cli = cliFor(t, ['try'], { HVAC_DATA_DIR, HVAC_PORT: '0', HVAC_RELAY_PORT: '0' });
  await cli.printed(/Ctrl-C stops/);
  assert.equal(statSync(HVAC_DATA_DIR).mode & 0o777, 0o700);
  // A folder in the way makes every save fail, as a full disk would.
  await mkdir(join(HVAC_DATA_DIR, 'stand-ins.json.new'));
  cli.type('help');
  await cli.printed(/show 1 .*\n/);
  const examples = [...cli.stdout.matchAll(/^ {2}([a-z]+ 1.*?) {2}/gm)].map(([, line]) => line);
  for (const line of examples) cli.type(line);
  await cli.printed(/Fault W01 in zone 2/);
  assert.equal(cli.stdout.match(/^Unit 1: /gm).length, examples.length);
  assert.match(cli.stdout, /mode cool[^]*Kitchen +off +16.0 °C +22.5/);
  assert.equal(await cli.stop('SIGINT'), 0);
  assert.equal(cli.stderr.match(/Cannot save/g).length, 1);
});

it('says what to do about a damaged file of units', async (t) => {
  const HVAC_DATA_DIR = await dirFor(t);
  await writeFile(join(HVAC_DATA_DIR, 'stand-ins.json'), '[{}]');
  const { code, stderr } = await runCli(['try'], {
    HVAC_DATA_DIR,
    HVAC_PORT: '0',
    HVAC_RELAY_PORT: '0',
  });
  assert.deepEqual([code, /^Cannot read.*Delete it/.test(stderr)], [1, true]);
});
