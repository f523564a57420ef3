import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse, placeSlot, scheduleSchema, slotFormSchema } from '../../index.js';
import { has, refuses } from '../support/checks.js';

const slot = (start, end, fields) => ({ weekday: 1, start, end, targetC: 21, ...fields });
const save = (...slots) => parse(scheduleSchema, { enabled: true, slots }).slots;
const fillIn = (slots, values, options) =>
  parse(slotFormSchema({ slots, tempUnit: 'C', ...options }), { weekdays: [1], ...values });
const FULL_DAY = [1, 2, 3, 4].map((hour) => slot(`0${hour}:00`, `0${hour + 1}:00`));

test('four slots that touch fill a day, and leave other days free', () => {
  assert.equal(save(...FULL_DAY, slot('01:00', '02:00', { weekday: 2 })).length, 5);
});

test('times are tidied, and an end of 00:00 is the end of the day', () => {
  has(save(slot(' 7.30', '0:00'))[0], { start: '07:30', end: '24:00' });
});

for (const [name, others, added, message] of [
  ['a fifth slot', FULL_DAY, slot('08:00', '09:00'), /Maximum 4 slots per day$/],
  ['an overlap', [slot('08:00', '10:00')], slot('09:30', '11:00'), /overlap: 08:00–10:00/],
  ['a slot of no length', [], slot('08:00', '08:00'), /earlier than the end/],
  ['a start that is no time', [], slot('25:00', '09:00'), /start must be a time/],
  ['a target out of range', [], slot('08:00', '09:00', { targetC: 30.5 }), /between 10 and 30/],
]) {
  test(`the schedule and the slot form both refuse ${name}`, () => {
    refuses(() => save(...others, added), 'invalid', message);
    refuses(() => fillIn(others, { ...added, target: `${added.targetC}` }), 'invalid', message);
  });
}

test('the slot form speaks in the owner’s unit', () => {
  const typed = (target, tempUnit) => () =>
    fillIn([], { ...slot('08:00', '09:00'), target }, { tempUnit });
  refuses(typed('21', 'F'), 'invalid', /between 50 and 86 °F/);
  refuses(typed('21,3', 'C'), 'invalid', /half degrees/);
  refuses(typed(undefined, 'F'), 'invalid', /such as 70 °F/);
});

const NIGHT = { start: '22:00', end: '06:00' };

test('the schedule refuses a slot across midnight, and the form makes two of it', () => {
  refuses(() => save(slot('22:00', '06:00')), 'invalid', /earlier than the end/);
  assert.deepEqual(placeSlot([], null, { weekdays: [6], ...NIGHT }).added, [
    { weekday: 6, start: '22:00', end: '24:00' },
    { weekday: 0, start: '00:00', end: '06:00' },
  ]);
});

test('a night that runs into the next day’s slot names that day', () => {
  const tuesday = [slot('05:00', '07:00', { weekday: 2 })];
  refuses(() => fillIn(tuesday, { ...NIGHT, target: '16' }), 'invalid', /^Tuesday: .*05:00–07:00/);
});

test('an edit replaces the slot with the same hours on each chosen day, and no other', () => {
  const week = [1, 2, 6].map((weekday) => slot('07:00', '09:00', { weekday }));
  const evening = slot('17:00', '22:00');
  const moved = { weekdays: [1, 2], start: '06:00', end: '09:00' };
  assert.deepEqual(placeSlot([...week, evening], week[0], moved).kept, [week[2], evening]);
});

test('a cooling target cannot be left empty where the slot needs one', () => {
  const values = { ...NIGHT, target: '16', coolTarget: ' ' };
  assert.equal(fillIn([], values).coolTarget, '');
  refuses(() => fillIn([], values, { needsCoolTarget: true }), 'invalid', /Enter a temperature/);
});
