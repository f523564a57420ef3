import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../index.js';
import { dropFor, quirkFirstZone, scriptedHome, simulatedHome } from '../support/units.js';

for (const [code, limitC, side] of [
  ['Z05', 5, -1],
  ['Z06', 35, 1],
]) {
  const beyond = (degrees) => limitC + side * degrees;

  test(`${code} is raised after 15 minutes beyond ${limitC} °C with power off, and clears 2 °C inside`, () => {
    const home = scriptedHome({ ambientC: beyond(0.1) }, { power: false });
    home.unit.hold(15);
    home.unit.reads(30, beyond(-1.9), null);
    assert.equal(home.history[0].severity, 'fault');
    assert.ok(home.active.includes(code));
    home.unit.reads(0, beyond(-2));
    assert.deepEqual(home.active, []);
  });

  test(`${code} is not raised at ${limitC} °C, nor by 14 minutes beyond it`, () => {
    const home = scriptedHome({ ambientC: limitC }, { power: false });
    home.unit.hold(60);
    home.unit.reads(14, beyond(1), limitC, beyond(1));
    assert.deepEqual(home.notices, []);
  });
}

for (const seconds of [130, 200, 280]) {
  test(`frost is noticed where the unit reports only every ${seconds} s`, () => {
    const home = scriptedHome({ ambientC: 2 }, { power: false });
    for (let ms = 0; ms < 20 * MINUTE; ms += seconds * SECOND) dropFor(home, seconds * SECOND);
    assert.deepEqual(home.notices, ['Z05']);
  });
}

test('a frost alarm tells the latest and the lowest reading, and is stored once', () => {
  const home = scriptedHome({ ambientC: 4.8 }, { power: false });
  home.unit.reads(20, 4.8, 3, 1, 2.5, null);
  assert.match(home.textOf('Z05').message, /latest reading is 2.5 °C; the lowest was 1.0 °C/);
  home.unit.reads(20, 6);
  assert.match(home.textOf('Z05', 'F').message, /latest reading is 43 °F; the lowest was 34 °F/);
  assert.equal(home.effects.alarms.filter(({ code }) => code === 'Z05').length, 1);
});

test('a frost alarm that has ended keeps its own lowest reading', () => {
  const home = scriptedHome({ ambientC: 4.8 }, { power: false });
  home.unit.reads(20, 4.8, 1, 8);
  assert.equal(home.textOf('Z05').message, 'The lowest reading was 1.0 °C. Pipes may have frozen.');
  home.unit.reads(20, 4);
  assert.deepEqual(
    home.history.map(({ evidence }) => evidence.worstC),
    [1, 4],
  );
});

test('a frozen zone that drops out of the reports keeps its alarm for 30 days', () => {
  const home = simulatedHome('floor');
  home.unit.atWall({ power: false });
  quirkFirstZone(home, { ambientC: 2 });
  home.pass(HOUR);
  home.unit.quirk = (report) => ({ ...report, zones: report.zones.slice(1) });
  const passDays = (days) => {
    for (let ms = 0; ms < days * DAY; ms += 4 * MINUTE) dropFor(home, 4 * MINUTE);
  };
  passDays(29);
  assert.deepEqual([home.zone(1), home.active], [undefined, ['Z05']]);
  passDays(1.1);
  assert.deepEqual(home.active, []);
});
