import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { it } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '#core';
import { runUnit } from '../../unit/unit.js';
import { airzoneMaster, airzoneZone, startAirzone } from '../support/controllers/airzone.js';
import { IMPATIENT, drive, each, inZone } from '../support/controllers/drive.js';
import { createInbox, until } from '../support/wait.js';

const rooms = (...ids) => [airzoneMaster(1), ...ids.map((id) => airzoneZone(id))];
const numbered = ({ zones }) => Object.fromEntries(zones.map(({ index, name }) => [index, name]));
const drop = (response) => response.destroy();

/** Runs the unit's loop on the rig's driver until `body` ends. */
async function withUnit({ driver }, body) {
  const reports = createInbox();
  const said = createInbox();
  const link = Object.assign(new EventEmitter(), { send: (report) => reports.items.push(report) });
  const stop = runUnit({ link, driver, say: (line) => said.items.push(line) });
  const { boot } = await reports.next();
  const send = (id, set, notAfterUptimeMs = 1e9) =>
    link.emit('command', JSON.stringify({ v: 1, id, boot, notAfterUptimeMs, set }));
  await body({ link, reports, said, send }).finally(stop);
}

it('rides out empty, cut and dropped replies', async (t) => {
  const rig = await drive(t, startAirzone());
  rig.fake.nextReads(
    (response) => response.end(),
    (response) => response.writeHead(500).end(),
    (response) => response.end('{"systems":[{"da'),
    (response) =>
      response.writeHead(200, { 'content-length': 99 }).write('{', () => drop(response)),
    drop,
    { systems: [] },
  );
  assert.deepEqual(each(await rig.read(), 'index'), [1, 2, 3]);
});

it('gives up on a controller that does not answer, or never finishes', async (t) => {
  const rig = await drive(t, startAirzone(), { pace: { timeout: 50 } });
  for (const hang of [() => true, (response) => response.write('{') || true]) {
    rig.fake.intercept = (_request, response) => hang(response);
    await assert.rejects(rig.read(), /no answer within/);
  }
});

it('confirms only what reading back shows', async (t) => {
  const rig = await drive(t, startAirzone());
  const before = { data: structuredClone(rig.fake.zones) };
  rig.fake.nextReads(before, before, before);
  assert.equal((await rig.write(inZone(1, { on: true }))).zones[0].on, true);
  rig.restart(IMPATIENT);
  rig.fake.answerWrites({ data: [{ systemID: 1, zoneID: 3, on: 1 }] });
  await rig.refuses(inZone(3, { on: true }), 'The controller did not take the change');
});

it('repeats a write whose connection dropped', async (t) => {
  const rig = await drive(t, startAirzone());
  rig.fake.intercept = ({ isWrite }, response) =>
    isWrite && rig.fake.writes().length === 1 ? Boolean(drop(response)) : undefined;
  assert.equal((await rig.write(inZone(1, { on: true }))).zones[0].on, true);
});

it('starts no write after the deadline', async (t) => {
  const rig = await drive(t, startAirzone());
  function lateAfterOneWrite() {
    if (rig.fake.writes().length) throw new Refusal('stale', 'Too late');
  }
  const set = { zones: [1, 2].map((index) => ({ index, on: true })) };
  await assert.rejects(rig.write(set, lateAfterOneWrite), { message: 'Too late' });
  assert.deepEqual(each(await rig.read(), 'on'), [true, false, false]);
});

it('keeps a zone through a short reply, but confirms nothing by it', async (t) => {
  const rig = await drive(t, startAirzone(), IMPATIENT);
  const whole = await rig.read();
  const short = { data: [rig.fake.zones[0], { systemID: 1, zoneID: 3 }] };
  rig.fake.intercept = ({ isWrite }) => (isWrite ? undefined : short);
  assert.deepEqual(await rig.read(), whole);
  await rig.refuses(inZone(3, { on: false }), /did not take/);
});

it('keeps zone numbers when a zone goes, comes or the unit restarts', async (t) => {
  const rig = await drive(t, startAirzone(rooms(12, 3, 20)), { pace: { missingFor: 0 } });
  const first = { 1: 'Room 1', 2: 'Room 12', 3: 'Room 3', 4: 'Room 20' };
  assert.deepEqual(numbered(await rig.read()), first);
  rig.fake.zones = rooms(3, 20);
  assert.deepEqual(each(await rig.read(), 'index'), [1, 3, 4]);
  rig.restart();
  rig.fake.zones = rooms(2, 3, 12, 20);
  assert.deepEqual(numbered(await rig.write(inZone(4, { on: true }))), { ...first, 5: 'Room 2' });
  assert.deepEqual(rig.fake.writes(), [{ systemID: 1, zoneID: 20, on: 1 }]);
});

it('names the zones that do not fit once, and lets --zones choose', async (t) => {
  const rig = await drive(t, startAirzone(rooms(2, 3, 4, 5, 6, 7, 8, 9, 10)));
  await rig.read();
  assert.equal((await rig.read()).zones.length, 8);
  assert.deepEqual(rig.notes, [
    'Left out: zones 9 (Room 9), 10 (Room 10). Choose up to 8 with --zones',
  ]);
  rig.restart({ zones: '2-3,10,11' });
  assert.deepEqual(numbered(await rig.read()), { 1: 'Room 10', 2: 'Room 2', 3: 'Room 3' });
  assert.ok(rig.notes.includes('The controller lists no zone 11'));
});

it('never takes another system for the one that it chose', async (t) => {
  const [two, five] = [2, 5].map((systemID) =>
    airzoneMaster(1, { systemID, name: `S${systemID}` }),
  );
  const rig = await drive(t, startAirzone([five, two]));
  assert.deepEqual(each(await rig.read(), 'name'), ['S2']);
  assert.match(rig.notes[0], /Left out: system 5/);
  rig.fake.zones = [five];
  rig.restart();
  await assert.rejects(rig.read(), /no system 2. Give --system one of: 5/);
  rig.restart({ system: '5' });
  assert.deepEqual(each(await rig.read(), 'name'), ['S5']);
});

it('falls silent and backs off while the controller is away, then returns', async (t) => {
  const rig = await drive(t, startAirzone(), { pace: { patience: 0, longestPoll: 16 } });
  await withUnit(rig, async ({ link, reports, said }) => {
    rig.fake.intercept = (_request, response) => Boolean(drop(response));
    await said.next((line) => /Cannot reach.*Airzone/.test(line));
    const sent = reports.items.length;
    link.emit('connected');
    await until(() => rig.driver.pollInterval === 16);
    assert.equal(reports.items.length, sent);
    rig.fake.intercept = null;
    await said.next((line) => /answers again/.test(line));
    await until(() => reports.items.length > sent && rig.driver.pollInterval === 1);
  });
});

it('asks a slow controller one thing at a time, and reads once for a command', async (t) => {
  const rig = await drive(t, startAirzone(), { pace: { poll: 60_000, retry: 60_000 } });
  let open = 0;
  let mostOpen = 0;
  const realNow = performance.now.bind(performance);
  const tookSoFar = () => 6000 * rig.fake.requests.length;
  t.mock.method(performance, 'now', () => realNow() + tookSoFar());
  rig.fake.intercept = async () => {
    mostOpen = Math.max(mostOpen, ++open);
    await sleep(5);
    open -= 1;
  };
  await withUnit(rig, async ({ reports, send }) => {
    for (const id of ['a', 'b', 'c']) send(id, inZone(3, { on: true }), -1);
    send('d', inZone(1, { on: true }));
    const answer = await reports.next(({ result }) => result?.id === 'd');
    assert.deepEqual([answer.result.ok, each(answer, 'on')], [true, [true, false, false]]);
    const asked = rig.fake.requests.map(({ isWrite }) => (isWrite ? 'write' : 'read'));
    assert.deepEqual([mostOpen, asked], [1, ['read', 'write', 'read']]);
  });
});
