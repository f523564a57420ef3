import assert from 'node:assert/strict';
import { readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { it } from 'node:test';
import { readReport } from '#core';
import { PRIVATE, startAdvantageAir, threeRooms } from '../support/controllers/advantage-air.js';
import { startAirzone } from '../support/controllers/airzone.js';
import { SERIAL, drive } from '../support/controllers/drive.js';
import { runCli } from '../support/processes.js';
import { freePort } from '../support/wait.js';

const check = ({ fake, dataDir }, ...more) =>
  runCli(['unit', '--driver', fake.driver, '--controller', fake.url, '--check', ...more], {
    HVAC_DATA_DIR: dataDir,
  });

function assertNothingPrivate({ stdout, stderr }) {
  // The envelope's random `boot` and the port could hold a run of digits by chance.
  const printed = (stdout + stderr).replace(/"(boot|uptimeMs)":[^,]+|127\.0\.0\.1:\d+/g, '');
  for (const secret of Object.entries(PRIVATE).flat()) assert.ok(!printed.includes(secret), secret);
}

function assertOneLine({ code, stdout, stderr }, line) {
  assert.deepEqual([code, stdout, stderr.trim().split('\n').length], [1, '', 1]);
  assert.match(stderr, line);
}

it('prints one report, with notes apart, and writes nothing anywhere', async (t) => {
  const rig = await drive(t, startAdvantageAir({ ac1: threeRooms(), ac2: threeRooms() }));
  const run = await check(rig, '--json', '--serial', SERIAL);
  assert.equal(readReport(JSON.parse(run.stdout)).zones.length, 3);
  assert.match(run.stderr, /Left out: system ac2/);
  assert.deepEqual([run.code, rig.fake.writes(), await readdir(rig.dataDir)], [0, [], []]);
  assertNothingPrivate(run);
});

it('prints a table', async (t) => {
  const { stdout } = await check(await drive(t, startAirzone()));
  assert.match(stdout, /^3 +Room 3 +off +18\.3 °C +21\.0 °C/m);
});

it('quotes nothing of a reply that it cannot read', async (t) => {
  const rig = await drive(t, startAdvantageAir());
  rig.fake.nextReads((response) => response.end(`[${JSON.stringify(PRIVATE)}<`));
  const run = await check(rig);
  assertOneLine(run, /not JSON/);
  assertNothingPrivate(run);
});

it('answers a wrong address or option with one line', async (t) => {
  const rig = await drive(t, startAirzone());
  const closed = `127.0.0.1:${await freePort()}`;
  assertOneLine(await check(rig, '--controller', closed), /Airzone.*127.0.0.1.*ECONNREFUSED/);
  assertOneLine(await check(rig, '--system', '9'), /no system 9. Give --system one of: 1/);
  for (const [options, message] of [
    [{ controller: undefined }, /such as http:\/\/192.168.1.40:3000/],
    [{ controller: 'ftp://127.0.0.1' }, /Give --controller/],
    [{ controller: 'http://example.invalid' }, /not on a private network/],
    [{ zones: '1-9' }, /at most 8/],
    [{ zones: '3-1' }, /such as 1-6,9,10/],
    [{ zones: '0' }, /such as 1-6,9,10/],
  ]) {
    assert.throws(() => rig.restart(options), { name: 'Refusal', message });
  }
  await writeFile(join(rig.dataDir, `unit-${SERIAL}.json`), '[');
  assert.throws(() => rig.restart(), /Cannot read .* Delete it/);
});
