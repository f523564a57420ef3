import assert from 'node:assert/strict';
import { test } from 'node:test';
import { HOUR, MINUTE, SECOND } from '../../index.js';
import { dropFor, scriptedHome, simulatedHome } from '../support/units.js';

function tap(home, times) {
  for (let count = 0; count < times; count++) {
    home.setZone(1, { on: false });
    home.pass(11 * SECOND);
  }
}

test('S01 is raised after 5 minutes of silence, with the coldest last reading', () => {
  const home = simulatedHome();
  home.unit.connected = false;
  home.pass(5 * MINUTE - 1);
  assert.deepEqual(home.notices, []);
  home.pass(1);
  assert.match(home.textOf('S01', 'F').message, /since 06:00.*paused.*62 °F in Guest room/);
  assert.equal(home.wakeAt, null);
});

test('ten drops of 30 s raise nothing, and one of 10 minutes raises one alarm', () => {
  const home = simulatedHome();
  for (let drop = 0; drop < 10; drop++) dropFor(home, 30 * SECOND);
  assert.deepEqual(home.notices, []);
  dropFor(home, 10 * MINUTE);
  assert.deepEqual([home.notices, home.active], [['S01'], []]);
  assert.doesNotMatch(home.textOf('S01').message, /paused/);
});

test('a link that comes and goes is one alarm, which keeps the times of each outage', () => {
  const home = scriptedHome();
  dropFor(home, 6 * MINUTE);
  home.pass(MINUTE);
  dropFor(home, 7 * MINUTE);
  assert.deepEqual(home.notices, ['S01']);
  assert.match(home.textOf('S01').message, /at 06:07, and came back at 06:14.*from 06:00 to 06:06/);
  for (let outage = 3; outage <= 8; outage++) dropFor(home, 6 * MINUTE);
  assert.deepEqual(
    home.history.map(({ evidence }) => evidence.earlier.length + 1),
    [6, 2],
  );
});

test('an outage after an acknowledged one is a new alarm, and the first keeps its times', () => {
  const home = scriptedHome();
  home.unit.connected = false;
  home.pass(6 * MINUTE);
  home.send({ type: 'acknowledge' });
  dropFor(home, 0);
  const [first] = home.history;
  dropFor(home, 6 * MINUTE);
  assert.deepEqual(home.history[0], first);
  assert.match(
    home.textOf('S01').message,
    /^The unit stopped reporting at 06:06, and came back at 06:12. The coldest/,
  );
  assert.equal(home.history[1].acknowledged, false);
});

test('the host’s own downtime raises nothing, but silence after it does', () => {
  const home = scriptedHome();
  home.unit.connected = false;
  home.sleep(HOUR);
  home.pass(5 * MINUTE - 1);
  assert.deepEqual(home.notices, []);
  home.pass(1);
  assert.deepEqual(home.notices, ['S01']);
});

test('other alarms stand still while the unit is offline', () => {
  const home = scriptedHome({ ambientC: 17 }, { faults: [{ code: 'W02' }] });
  home.pass(HOUR);
  dropFor(home, 5 * HOUR);
  home.pass(59 * MINUTE);
  assert.deepEqual(home.active, ['W02']);
  home.pass(MINUTE);
  assert.deepEqual(home.active, ['W02', 'Z03']);
});

test('S02 is raised by the third unanswered command in a row, and ended by an answer', () => {
  const home = simulatedHome();
  home.unit.deaf = true;
  tap(home, 2);
  home.pass(MINUTE);
  assert.deepEqual(home.notices, []);
  tap(home, 1);
  home.pass(30 * SECOND);
  assert.deepEqual(home.active, ['S02']);
  home.unit.deaf = false;
  tap(home, 1);
  assert.deepEqual(home.active, []);
});

test('commands to a unit that had stopped reporting do not count towards S02', () => {
  const home = simulatedHome();
  home.unit.connected = false;
  tap(home, 4);
  dropFor(home, MINUTE);
  assert.deepEqual(home.notices, []);
});

test('a unit that answers late is not said to ignore commands', () => {
  const home = simulatedHome();
  home.unit.commandLag = 10.5 * SECOND;
  tap(home, 4);
  home.pass(MINUTE);
  assert.deepEqual(home.notices, []);
});
