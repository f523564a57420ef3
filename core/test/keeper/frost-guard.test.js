import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  HOUR,
  MINUTE,
  Refusal,
  SECOND,
  readEquipment,
  setAmbient,
  setEquipment,
  setFault,
  setFrost,
  setHeaterDead,
  settingsIn,
} from '../../index.js';
import { has, refuses } from '../support/checks.js';
import { keepingHome } from '../support/keeping-unit.js';
import { simulatedHome } from '../support/units.js';

const switches = ({ unit }) => unit.equipment.zones.map(({ on }) => Number(on)).join('');

function reads(home, index, ambientC) {
  home.unit.change(setAmbient, index, ambientC);
  home.pass(2 * MINUTE);
}

test('a freezing room alone is heated, whatever was set, and then all is put back', () => {
  const home = keepingHome({ type: 'floor_gen2' });
  const shut = { index: 3, valveOpen: false, outlets: [{ index: 1, outputPct: 0 }] };
  home.unit.atWall({ power: false, mode: 'cool', zones: [shut] });
  const before = settingsIn(home.unit.equipment);
  reads(home, 3, 6);
  has(home.unit.equipment, { power: true, mode: 'heat' });
  has(home.unit.zone(3), { targetC: 10, wants: 'heat' });
  assert.deepEqual([switches(home), home.active], ['0010', ['Z08']]);
  assert.deepEqual([home.zone(1).frostGuard, home.zone(3).frostGuard], ['held', 'heating']);
  home.unit.own.restart();
  reads(home, 3, 8);
  assert.equal(switches(home), '0010');
  reads(home, 3, 9);
  assert.deepEqual([settingsIn(home.unit.equipment), home.active], [before, []]);
  const sources = new Set(home.effects.activity.slice(1).map(({ source }) => source));
  assert.deepEqual([...sources], ['frost_guard', 'unit']);
});

test('a stray reading, a missing one, a zone that heats and a guard that is off start nothing', () => {
  for (const happen of [
    (home) => {
      home.unit.change(setAmbient, 3, 0);
      home.pass(MINUTE);
      reads(home, 3, 17);
    },
    (home) => home.unit.change(setFault, { code: 'E02', zone: 3 }, true),
    (home) => reads(home, 1, 6),
    (home) => {
      home.send({ type: 'editSystem', frostGuard: false });
      reads(home, 3, 6);
    },
  ]) {
    const home = keepingHome();
    happen(home);
    home.pass(5 * MINUTE);
    assert.deepEqual(home.effects.activity, []);
  }
});

test('a lost reading ends it', () => {
  const home = keepingHome();
  reads(home, 3, 6);
  assert.equal(switches(home), '111100');
  home.unit.change(setFault, { code: 'E02', zone: 3 }, true);
  assert.equal(switches(home), '110100');
});

test('a slot that starts meanwhile alters only what is put back', () => {
  const home = keepingHome();
  home.schedule(5, [['06:10', '09:00', 22]]);
  home.schedule(1, [['06:00', '06:10', 21]]);
  home.command('power', { power: false });
  reads(home, 3, 3);
  home.pass(15 * MINUTE);
  assert.equal(switches(home), '001000');
  reads(home, 3, 9);
  assert.deepEqual([switches(home), home.zone(5).targetC, home.state.power], ['010110', 22, false]);
  assert.ok(home.effects.commands.every(({ source }) => source === 'app'));
});

test('what a person sets meanwhile is not put back', () => {
  const home = keepingHome();
  home.unit.atWall({ power: false });
  reads(home, 3, 6);
  home.setZone(3, { targetC: 15 });
  home.command('power', { power: true });
  assert.equal(switches(home), '111100');
  reads(home, 3, 9);
  assert.deepEqual([switches(home), home.zone(3).targetC, home.state.power], ['110100', 15, true]);
});

test('an Away that is set meanwhile returns to what the owner had, not the guard', () => {
  const home = keepingHome();
  home.unit.atWall({ power: false });
  reads(home, 3, 6);
  home.away({});
  reads(home, 3, 9);
  assert.equal(switches(home), '000000');
  home.send({ type: 'endAway' });
  home.pass(SECOND);
  assert.deepEqual([switches(home), home.zone(3).targetC], ['110100', 19]);
});

test('switching the zone or the power off by hand holds the guard off for 2 hours', () => {
  for (const stop of [
    (home) => home.setZone(3, { on: false }),
    (home) => home.unit.atWall({ power: false }),
  ]) {
    const home = keepingHome();
    home.unit.change(setFrost, true);
    reads(home, 3, 6);
    stop(home);
    home.unit.own.restart();
    home.pass(2 * HOUR - MINUTE);
    assert.equal(home.unit.zone(3).wants, null);
    home.pass(2 * MINUTE);
    assert.equal(home.unit.zone(3).wants, 'heat');
  }
});

test('a zone that cannot close takes its lowest target, and more if the cold room gains nothing', () => {
  const home = keepingHome({
    read(equipment) {
      const {
        zones: [first, ...others],
        ...reading
      } = readEquipment(equipment);
      return { ...reading, zones: [{ ...first, ambientC: 15.2 }, ...others] };
    },
    write(equipment, set) {
      const closes = set.zones?.some(({ index, on }) => index === 1 && on === false);
      if (closes) throw new Refusal('refused', 'It is the reference zone');
      return setEquipment(equipment, set);
    },
  });
  home.unit.atWall({ power: false });
  home.unit.change((equipment) => setHeaterDead(setFrost(equipment, true), true));
  reads(home, 3, 6);
  assert.deepEqual([switches(home), home.zone(1).targetC], ['101000', 10]);
  home.pass(30 * MINUTE);
  assert.equal(home.zone(1).targetC, 15.5);
  reads(home, 3, 10);
  assert.deepEqual(
    [switches(home), home.zone(1).targetC, home.zone(1).frostGuard],
    ['110100', 21, null],
  );
});

test('a unit that keeps no plan has no guard to switch on', () => {
  refuses(() => simulatedHome().send({ type: 'editSystem', frostGuard: true }), 'unsupported');
});

test('a reading that no room could give neither starts the guard nor keeps it going', () => {
  const home = keepingHome();
  reads(home, 5, -19);
  assert.equal(switches(home), '110100');
  reads(home, 3, 6);
  reads(home, 3, -40);
  assert.equal(switches(home), '110100');
});

test('a timer in a zone that the guard holds off runs at the zone’s own target, and ends', () => {
  const home = keepingHome();
  home.unit.atWall({ power: false });
  home.unit.change(setHeaterDead, true);
  reads(home, 3, 3);
  home.setZone(5, { runForMinutes: 30 });
  home.pass(29 * MINUTE);
  has(home.zone(5), { on: true, targetC: 20 });
  home.pass(2 * MINUTE);
  assert.equal(switches(home), '001000');
});

test('power off by hand also holds the guard off rooms that get cold later', () => {
  const home = keepingHome();
  reads(home, 3, 6);
  home.command('power', { power: false });
  reads(home, 5, 6);
  assert.equal(home.state.power, false);
});
