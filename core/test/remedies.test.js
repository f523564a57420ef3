import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { HOUR, MINUTE, MODES, remedyFor, setAmbient, zoneStatus } from '../index.js';
import { has } from './support/checks.js';
import { keepingHome } from './support/keeping-unit.js';
import { restartWith, simulatedHome } from './support/units.js';

const alarmsIn = (home, code, indexes, evidence = {}) =>
  indexes.map((index) => ({
    origin: 'server',
    code,
    zoneId: index && home.idOf(index),
    evidence,
    clearedAt: null,
  }));

function press(home, alarms) {
  const remedy = remedyFor(home.state, alarms, 'C');
  for (const { kind, payload } of JSON.parse(JSON.stringify(remedy?.commands ?? []))) {
    assert.equal(home.outcomeOf(home.command(kind, payload)).status, 'confirmed');
  }
  return remedy;
}

const settings = fc.record({
  power: fc.boolean(),
  mode: fc.constantFrom(...MODES),
  on: fc.boolean(),
  targetC: fc.constantFrom(10, 21, 28),
});

function setAtWall(home, { power, mode, ...zone }) {
  home.unit.atWall({ power, mode, zones: [{ index: 3, ...zone }] });
}

const activeOf = (home, code) => home.state.alarms.filter((alarm) => alarm.code === code);

test('Heat now heats the room whatever the power, mode, switch, valve and outlet', () => {
  const types = fc.constantFrom('ducted', 'floor_gen2');
  fc.assert(
    fc.property(types, settings, fc.boolean(), fc.boolean(), (type, set, valveOpen, open) => {
      const home = simulatedHome(type);
      home.unit.change(setAmbient, 3, 3);
      const outlets = [{ index: 1, outputPct: open ? 50 : 0 }];
      setAtWall(home, { ...set, outlets, ...(type === 'floor_gen2' && { valveOpen }) });
      const alarms = alarmsIn(home, 'Z05', [3]);
      press(home, alarms);
      home.pass(6 * MINUTE);
      assert.equal(zoneStatus(home.state, home.zone(3)), 'heating');
      assert.deepEqual(press(home, alarms), { note: 'The heating is switched on here already.' });
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('Heat now says all that it will do, and does not heat to a summer’s target', () => {
  const home = simulatedHome();
  setAtWall(home, { power: false, mode: 'cool', targetC: 26 });
  assert.equal(
    press(home, alarmsIn(home, 'Z05', [3])).note,
    'Heat now turns the power on, sets heat mode and heats Bedroom to 18.0 °C. ' +
      'Other zones that are on will be heated too.',
  );
  assert.equal(home.zone(3).targetC, 18);
});

test('Heat now is not offered where the mode is wrong and cannot be set', () => {
  const home = simulatedHome('floor');
  setAtWall(home, { mode: 'cool' });
  assert.deepEqual(press(home, alarmsIn(home, 'Z05', [3])), {
    note: 'The unit is in cool mode, which only its own panel can change.',
  });
});

test('Heat now goes on heating once the frost guard has let go, also during Away', () => {
  for (const away of [false, true]) {
    const home = keepingHome();
    setAtWall(home, { power: false, mode: 'cool', outlets: [{ index: 1, outputPct: 0 }] });
    if (away) home.send({ type: 'setAway' });
    home.unit.change(setAmbient, 3, 2);
    home.pass(16 * MINUTE);
    assert.equal(home.zone(3).frostGuard, 'heating');
    press(home, activeOf(home, 'Z05'));
    home.pass(3 * HOUR);
    has(home.zone(3), { frostGuard: null, on: true, targetC: 18, demand: 'heat' });
  }
});

test('Heat now keeps the owner’s balance of outlets under the frost guard', () => {
  const home = keepingHome();
  setAtWall(home, { power: false });
  home.unit.change(setAmbient, 4, 2);
  home.pass(16 * MINUTE);
  assert.match(press(home, activeOf(home, 'Z05')).note, /takes over from the frost guard/);
  assert.deepEqual(
    home.zone(4).outlets.map(({ outputPct }) => outputPct),
    [80, 60],
  );
});

test('Put back restores every setting from any power and mode, which ends the alarm', () => {
  fc.assert(
    fc.property(settings, settings, (before, { power, mode, ...zone }) => {
      const home = simulatedHome();
      setAtWall(home, before);
      restartWith(home, { power, mode, zones: [{ index: 3, ...zone }] });
      if (home.active.length) press(home, activeOf(home, 'S04'));
      has({ ...home.state, ...home.zone(3) }, { ...before, activeAlarms: 0 });
    }),
    { seed: 4, numRuns: 80 },
  );
});

test('Put back leaves what somebody has set since', () => {
  const home = simulatedHome();
  restartWith(home, { zones: [{ index: 3, on: true, targetC: 28 }] });
  setAtWall(home, { targetC: 23 });
  press(home, activeOf(home, 'S04'));
  has(home.zone(3), { on: false, targetC: 23 });
});

test('Switch off stops every zone of the entry, also with the power off', () => {
  const home = simulatedHome();
  setAtWall(home, { power: false });
  const alarms = alarmsIn(home, 'Z04', [1, 4]);
  has(press(home, alarms), { done: 'Living room and Study switched off' });
  assert.deepEqual(
    [1, 2, 4].map((index) => home.zone(index).on),
    [false, true, false],
  );
  assert.equal(press(home, alarms), null);
});

test('a stuck damper in a zone that is off is stopped by the power', () => {
  const home = simulatedHome();
  const alarms = alarmsIn(home, 'Z07', [1]);
  has(press(home, alarms), { label: 'Switch off' });
  has(press(home, alarms), { label: 'Switch system off' });
  assert.equal(home.state.power, false);
});

test('an alarm that has ended, or a unit’s own code of the same name, has no button', () => {
  const home = simulatedHome();
  const [alarm] = alarmsIn(home, 'Z05', [3]);
  assert.equal(press(home, [{ ...alarm, clearedAt: home.now }]), null);
  assert.equal(press(home, [{ ...alarm, origin: 'unit' }]), null);
});
