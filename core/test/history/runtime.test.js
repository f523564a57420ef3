import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  DAY,
  HOUR,
  MINUTE,
  REPORT_INTERVAL,
  SECOND,
  balanceView,
  historyView,
  runtimeView,
  takeSample,
} from '../../index.js';
import { has } from '../support/checks.js';
import { offsetIn } from '../support/home.js';
import { dropFor, scriptedHome } from '../support/units.js';

const daysOf = (home, range = '24h') =>
  runtimeView(home.system, home.system.zones[0], range, home.effects.samples, home.host).map(
    (day) => [day.date, day.heatMinutes, day.coolMinutes],
  );

const balanceOf = (home) => balanceView(home.system, home.effects.samples, home.host)[0];

/** A room that always heats, on a clock that a test may set. A sample replaces one of its time. */
function heatingRoom(start, timeZone = 'UTC') {
  const system = structuredClone(scriptedHome({ demand: 'heat' }).system);
  system.link.sampledAt = null;
  const host = { now: Date.parse(start), offsetAt: offsetIn(timeZone) };
  const stored = new Map();
  const room = { system, host, effects: {} };
  function report(elapsed) {
    const effects = { samples: [] };
    host.now += elapsed;
    takeSample({ system, effects, now: host.now }, elapsed);
    for (const sample of effects.samples) stored.set(sample.at, sample);
  }
  room.pass = (ms) => {
    for (let left = ms; left > 0; left -= REPORT_INTERVAL) report(REPORT_INTERVAL);
    room.effects.samples = [...stored.values()].sort((a, b) => a.at - b.at);
  };
  report(0);
  return room;
}

test('a run between two samples is counted, to the minute', () => {
  const home = scriptedHome({ demand: null });
  home.pass(2 * MINUTE);
  home.unit.hold(4, { demand: 'heat' });
  home.unit.hold(3, { demand: 'cool' });
  home.unit.hold(0, { demand: null });
  assert.deepEqual(daysOf(home), [['2027-01-04', 4, 3]]);
  home.pass(HOUR);
  assert.deepEqual(daysOf(home), [['2027-01-04', 4, 3]]);
  assert.ok(home.effects.samples.every(({ zones }) => zones[0].call === null));
});

test('any pattern of runs and outages adds up to the time that was seen', () => {
  const spell = fc.tuple(fc.constantFrom('heat', 'cool', 'air', null, 'outage'), fc.nat(25));
  fc.assert(
    fc.property(fc.array(spell, { maxLength: 8 }), (spells) => {
      const home = scriptedHome({ demand: null });
      const seen = { heat: 0, cool: 0 };
      for (const [demand, minutes] of spells) {
        if (demand === 'outage') dropFor(home, (6 + minutes) * MINUTE);
        else home.unit.hold(minutes, { demand });
        if (demand in seen) seen[demand] += minutes;
      }
      assert.deepEqual(daysOf(home), [['2027-01-04', seen.heat, seen.cool]]);
    }),
    { seed: 15, numRuns: 30 },
  );
});

test('a room that wants heat from stopped equipment has not run', () => {
  const home = scriptedHome({ ambientC: 15, demand: 'heat' }, { faults: [{ code: 'E03' }] });
  home.pass(30 * MINUTE);
  assert.deepEqual(daysOf(home), [['2027-01-04', 0, 0]]);
});

test('with no demand signal, a room under its target counts as heating', () => {
  const home = scriptedHome({ ambientC: 19 });
  home.unit.reads(25, 19, 21);
  assert.deepEqual(daysOf(home), [['2027-01-04', 25, 0]]);
});

test('days are the home’s, and have 25 hours when its clocks go back', () => {
  const room = heatingRoom('2027-10-30T23:00+02:00', 'Europe/Rome');
  room.pass(26 * HOUR + 7 * MINUTE);
  assert.deepEqual(daysOf(room, '7d'), [
    ['2027-10-30', 60, 0],
    ['2027-10-31', 1500, 0],
    ['2027-11-01', 7, 0],
  ]);
  assert.deepEqual(daysOf(room), daysOf(room, '7d').slice(1));
});

test('a clock that is a year ahead for a minute loses no run time, and history goes on', () => {
  const room = heatingRoom('2027-01-04T06:00Z');
  room.pass(24 * MINUTE);
  room.host.now += 365 * DAY;
  room.pass(MINUTE);
  room.host.now -= 365 * DAY;
  room.system.zones[0].ambientC = 17;
  room.pass(20 * MINUTE);
  assert.deepEqual(daysOf(room), [['2027-01-04', 45, 0]]);
  const { system, effects, host } = room;
  const points = historyView(system, system.zones[0].id, '24h', effects.samples, host);
  assert.deepEqual(
    points.slice(-5).map(({ ambientC }) => ambientC),
    [21, 21, 21, 17, 17],
  );
});

test('a clock that is set back across the start of an interval loses no run time', () => {
  const room = heatingRoom('2027-01-04T06:00Z');
  room.pass(20 * MINUTE);
  room.host.now -= 90 * SECOND;
  room.pass(20 * MINUTE);
  assert.deepEqual(daysOf(room), [['2027-01-04', 40, 0]]);
});

test('the last day holds at most 24 hours', () => {
  const room = heatingRoom('2027-01-04T06:00Z');
  room.pass(30 * HOUR + 9 * MINUTE);
  has(balanceOf(room), { heatMinutes: 24 * 60 - 1, coolMinutes: 0 });
});

test('a room is short only while it is on, and only on the side that the mode works against', () => {
  const home = scriptedHome({ on: false, ambientC: 15 });
  home.pass(25 * MINUTE);
  has(balanceOf(home), { shortC: null, heatMinutes: 0 });
  home.unit.hold(30, { on: true, ambientC: 18 });
  has(balanceOf(home), { shortC: 3, heatMinutes: 30 });
  home.unit.hold(30, { ambientC: 24 });
  has(balanceOf(home), { shortC: 1.5 });
  home.unit.hold(30, {}, { mode: 'cool' });
  has(balanceOf(home), { shortC: 2, heatMinutes: 30, coolMinutes: 30 });
});
