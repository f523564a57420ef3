import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyDay, isoLocal, isoUtc, periodAt } from '../index.js';
import { offsetIn } from './support/home.js';

const slot = (weekday, start, end) => ({ weekday, start, end, targetC: 21 });

test('weekday 0 is Sunday in the home’s own time zone', () => {
  const slots = [slot(0, '07:00', '09:00')];
  const period = periodAt(slots, Date.parse('2027-01-02T19:00Z'), offsetIn('Pacific/Auckland'));
  assert.deepEqual(period, { slot: slots[0], until: Date.parse('2027-01-02T20:00Z') });
});

test('a zone’s only slot, when the clocks skip it, is next found a week later', () => {
  const slots = [slot(0, '02:00', '02:30')];
  const { until } = periodAt(slots, Date.parse('2027-03-21T12:00Z'), offsetIn('Europe/Rome'));
  assert.equal(isoUtc(until), '2027-04-04T00:00:00.000Z');
});

test('copying a day replaces the days that it is copied to', () => {
  const [monday, tuesday, friday] = [1, 2, 5].map((day) => slot(day, `0${day}:00`, '09:00'));
  assert.deepEqual(copyDay([monday, tuesday, friday], 1, [2]), [
    monday,
    friday,
    { ...monday, weekday: 2 },
  ]);
});

test('local times carry offsets west of UTC and of half an hour', () => {
  const time = isoLocal(Date.parse('2027-01-04T12:00Z'), offsetIn('America/St_Johns'));
  assert.equal(time, '2027-01-04T08:30:00.000-03:30');
});
