import { doingText } from '../../helpers/systemText';
import { clockOrDay } from '../../helpers/timeText';
import { failureText, nextText, zoneLook } from '../../helpers/zoneText';

const now = Date.parse('2027-01-11T21:00:00+01:00');
const ZONE = { reported: true, on: true, ambientC: 18, targetC: 21, demand: null, outlets: [] };
const SYSTEM = { power: true, mode: 'heat', faults: [] };

test.each([
  ['2027-01-12T06:30', true, 21, 'C', '21° at 06:30'],
  ['2027-01-12T06:30', true, 20.5, 'C', '20.5° at 06:30'],
  ['2027-01-12T06:30', true, 21, 'F', '70° at 06:30'],
  ['2027-01-11T22:00', true, null, 'C', 'On at 22:00'],
  ['2027-01-12T00:00', false, null, 'C', 'Off at midnight'],
  ['2027-01-12T21:30', true, 21, 'C', '21° Tue 21:30'],
  ['2027-01-18T06:30', true, 21, 'C', '21° 18 Jan'],
  ['2027-01-11T06:30', true, 21, 'C', null],
])('a next change at %s (%s, %s, °%s) reads %j', (time, on, targetC, tempUnit, text) => {
  const next = { at: `${time}:00+01:00`, on, targetC };
  expect(nextText({ zone: { next }, now, tempUnit })).toBe(text);
});

test.each([
  [{ on: false, controlledBy: 'schedule' }, 'Off by schedule'],
  [{ on: false, controlledBy: 'away' }, 'Off while away'],
  [{ on: false, controlledBy: 'override' }, 'Switched off'],
  [{ on: false, controlledBy: null }, 'Switched off'],
  [{ on: false, controlledBy: 'schedule', pending: { on: true } }, 'Switched off'],
  [{ on: false, controlledBy: 'schedule', planFailure: { on: true } }, 'Off'],
  [{ on: false, frostGuard: 'held' }, 'Off for the frost guard'],
  [{ targetC: 12, controlledBy: 'away' }, 'Warm enough'],
  [{ targetC: 12, controlledBy: 'override' }, 'Warm enough'],
  [{ demand: 'heat', frostGuard: 'heating' }, 'Frost guard heating'],
])('a zone with %j reads %j', (zone, label) => {
  expect(zoneLook(SYSTEM, { ...ZONE, ...zone }).label).toBe(label);
});

test.each([
  [{ on: false, targetC: null }, 'Could not switch off'],
  [{ on: true, targetC: 19 }, 'Could not set 19°'],
])('a zone that will not take %j reads %j', (planFailure, text) => {
  expect(failureText({ zone: { ...ZONE, planFailure }, tempUnit: 'C' })).toBe(text);
});

test.each([
  [{ resting: true }, {}, 'Starts again in minutes for 6 zones'],
  [{}, { demand: 'heat' }, '6 of 6 zones get heat'],
  [{}, { ambientC: 21 }, '6 of 6 zones on'],
  [{}, { on: false }, 'Every zone is off'],
])('a system with %j and zones with %j reads %j', (system, zone, text) => {
  const zones = Array(6).fill({ ...ZONE, ...zone });
  expect(doingText({ ...SYSTEM, ...system, zones })).toBe(text);
});

test('the end of today is midnight', () => {
  expect(clockOrDay('2027-01-12T00:00:00+01:00', now)).toBe('midnight');
});
