import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE, SECOND, isoUtc, outletIdOf } from '../../index.js';
import { has, refuses } from '../support/checks.js';
import { dropFor, quirkFirstZone, simulatedHome } from '../support/units.js';

const outlet = (home, zone, outputPct) => ({
  outlets: [{ outletId: outletIdOf(home.idOf(zone), 1), outputPct }],
});

test('nothing changes until the unit confirms, and the confirmation names the revision', () => {
  const home = simulatedHome();
  home.unit.commandLag = SECOND;
  const command = home.setZone(1, { targetC: 23 });
  assert.equal(home.zone(1).targetC, 21);
  home.pass(SECOND);
  assert.equal(home.zone(1).targetC, 23);
  has(home.outcomeOf(command), { status: 'confirmed', revision: home.state.revision });
  has(home.lastActivity, { source: 'app', status: 'confirmed' });
});

test('two zones switched 50 ms apart both come on when the unit lags', () => {
  const home = simulatedHome();
  home.unit.commandLag = 2 * SECOND;
  home.setZone(3, { on: true });
  home.pass(50);
  home.setZone(5, { on: true });
  home.pass(2 * SECOND);
  assert.deepEqual([home.zone(3).on, home.zone(5).on], [true, true]);
  assert.deepEqual(
    home.effects.activity.map(({ source }) => source),
    ['app', 'app'],
  );
});

test('an answer at 9 s confirms', () => {
  const home = simulatedHome();
  home.unit.commandLag = 9 * SECOND;
  const command = home.setZone(3, { on: true });
  home.pass(MINUTE);
  assert.equal(home.outcomeOf(command).status, 'confirmed');
});

test('an unanswered command fails at exactly 10 s and is never sent again', () => {
  const home = simulatedHome();
  home.unit.deaf = true;
  const command = home.setZone(3, { on: true });
  home.pass(10 * SECOND - 1);
  assert.equal(home.outcomeOf(command).status, 'sent');
  home.pass(1);
  has(home.outcomeOf(command), { status: 'failed', reason: 'Unit did not respond' });
  home.pass(10 * MINUTE);
  assert.equal(home.effects.messages.length, 1);
});

test('a command that reaches the unit after 15 s is dropped', () => {
  const home = simulatedHome();
  home.pass(20 * SECOND);
  home.unit.commandLag = 15 * SECOND;
  home.setZone(3, { on: true });
  home.pass(MINUTE);
  assert.deepEqual(home.unit.applied, []);
});

test('an answer after 15 s leaves the command failed and shows the true state', () => {
  const home = simulatedHome();
  home.unit.reportLag = 15 * SECOND;
  const command = home.setZone(3, { on: true });
  home.pass(14 * SECOND);
  assert.equal(home.zone(3).on, false);
  home.pass(SECOND);
  assert.equal(home.zone(3).on, true);
  assert.equal(home.outcomeOf(command).status, 'failed');
  assert.equal(home.lastActivity.source, 'unit');
});

test('a request that stalled past its expiry is never sent', () => {
  const home = simulatedHome();
  refuses(() => home.command('power', { power: false }, isoUtc(home.now - 2 * SECOND)), 'expired');
  assert.deepEqual(home.effects.messages, []);
});

test('an expiry can shorten the deadline but not lengthen it', () => {
  const home = simulatedHome();
  for (const ms of [3 * SECOND, MINUTE])
    home.command('power', { power: true }, isoUtc(home.now + ms));
  assert.deepEqual(
    home.effects.messages.map((each) => each.notAfterUptimeMs),
    [3000, 10000],
  );
});

test('a command for an earlier boot is refused', () => {
  const home = simulatedHome();
  home.unit.restart();
  assert.match(home.outcomeOf(home.setZone(3, { on: true })).reason, /restarted/);
  assert.equal(home.zone(3).on, false);
});

test('a refusal carries the unit’s reason, and no part of the command is applied', () => {
  const home = simulatedHome('floor_gen2');
  home.unit.fault('E05', 1);
  const command = home.setZone(1, { targetC: 25, valveOpen: false });
  has(home.outcomeOf(command), { status: 'failed', reason: 'The valve is stuck' });
  has(home.zone(1), { targetC: 21, valveOpen: true });
});

test('a unit that is quiet for 20 s after a command is still online', () => {
  const home = simulatedHome();
  home.unit.connected = false;
  home.setZone(3, { on: true });
  home.pass(20 * SECOND);
  assert.equal(home.state.connection, 'online');
});

test('after 121 s without a report the unit is offline and takes no commands', () => {
  const home = simulatedHome();
  home.unit.connected = false;
  home.pass(120 * SECOND);
  const before = home.state;
  home.pass(SECOND);
  assert.deepEqual([before.connection, home.state.connection], ['online', 'offline']);
  assert.ok(home.state.revision > before.revision);
  refuses(() => home.setZone(3, { on: true }), 'unit_offline');
  dropFor(home, MINUTE);
  assert.equal(home.state.connection, 'online');
});

test('a new target leaves a zone that is off, off', () => {
  const home = simulatedHome();
  home.setZone(3, { targetC: 18 });
  has(home.zone(3), { on: false, targetC: 18, overrideUntil: null });
});

test('with power off only the zone switch works', () => {
  const home = simulatedHome('floor_gen2');
  home.command('power', { power: false });
  for (const change of [{ targetC: 22 }, { valveOpen: false }, outlet(home, 1, 50)]) {
    refuses(() => home.setZone(1, change), 'power_off');
  }
  home.setZone(3, { on: true });
  assert.equal(home.zone(3).on, true);
});

test('controls that the system lacks and things that it does not have are refused', () => {
  const home = simulatedHome('floor');
  refuses(() => home.command('mode', { mode: 'cool' }), 'unsupported', /zone demand/);
  refuses(() => home.command('fancoil', { fancoilSpeed: 'low' }), 'unsupported');
  refuses(() => home.setZone(1, { valveOpen: false }), 'unsupported');
  refuses(() => home.command('resume', { zoneId: home.idOf(1) }), 'no_schedule');
  refuses(() => home.setZone(8, { on: true }), 'not_found');
  refuses(() => home.setZone(1, outlet(home, 2, 50)), 'not_found');
  quirkFirstZone(home, {
    targetC: null,
    outlets: [{ index: 1, outputPct: 70, adjustable: false }],
  });
  refuses(() => home.setZone(1, { targetC: 20 }), 'unsupported', /no thermostat/);
  refuses(() => home.setZone(1, outlet(home, 1, 50)), 'unsupported', /cannot be adjusted/);
  assert.deepEqual(home.effects.messages, []);
});

test('mode and fan coil are set where the system has them, within its own modes', () => {
  const home = simulatedHome();
  home.unit.quirk = (report) => ({ ...report, modes: ['heat', 'cool'] });
  home.command('mode', { mode: 'cool' });
  home.command('fancoil', { fancoilSpeed: 'high' });
  has(home.state, { mode: 'cool', fancoilSpeed: 'high' });
  refuses(() => home.command('mode', { mode: 'dry' }), 'unsupported');
});

test('a target that the equipment cannot hold is refused', () => {
  const home = simulatedHome();
  quirkFirstZone(home, { targetRange: { minC: 16, maxC: 28, stepC: 1 } });
  for (const targetC of [15, 21.5, 29]) refuses(() => home.setZone(1, { targetC }), 'invalid');
});

test('each outlet step reads back, and a value off our steps is shown and left alone', () => {
  const home = simulatedHome();
  for (let outputPct = 0; outputPct <= 100; outputPct += 10) {
    home.setZone(3, outlet(home, 3, outputPct));
    assert.equal(home.zone(3).outlets[0].outputPct, outputPct);
  }
  home.unit.atWall({ zones: [{ index: 3, outlets: [{ index: 1, outputPct: 35 }] }] });
  home.pass(5 * MINUTE);
  assert.equal(home.zone(3).outlets[0].outputPct, 35);
  assert.equal(home.effects.messages.length, 11);
});
