import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse, scheduleSchema, slotFormSchema } from '../../index.js';
import { has, refuses } from '../support/checks.js';

const slot = (start, end, fields) => ({ weekday: 1, start, end, targetC: 21, ...fields });
const save = (...slots) => parse(scheduleSchema, { enabled: true, slots }).slots;
const FULL_DAY = [1, 2, 3, 4].map((hour) => slot(`0${hour}:00`, `0${hour + 1}:00`));

test('four slots that touch fill a day, and leave other days free', () => {
  assert.equal(save(...FULL_DAY, slot('01:00', '02:00', { weekday: 2 })).length, 5);
});

test('times are tidied, and an end of 00:00 is the end of the day', () => {
  has(save(slot(' 7.30', '0:00'))[0], { start: '07:30', end: '24:00' });
});

for (const [name, others, added, message] of [
  ['a fifth slot', FULL_DAY, slot('08:00', '09:00'), /^Maximum 4 slots per day$/],
  ['an overlap', [slot('08:00', '10:00')], slot('09:30', '11:00'), /overlap: 08:00–10:00/],
  ['a slot across midnight', [], slot('22:00', '06:00'), /earlier than the end/],
  ['a slot of no length', [], slot('08:00', '08:00'), /earlier than the end/],
  ['a start that is no time', [], slot('25:00', '09:00'), /start must be a time/],
  ['a target out of range', [], slot('08:00', '09:00', { targetC: 30.5 }), /between 10 and 30/],
]) {
  test(`the schedule and the slot form both refuse ${name}`, () => {
    refuses(() => save(...others, added), 'invalid', message);
    refuses(
      () => parse(slotFormSchema(others, 'C'), { ...added, target: `${added.targetC}` }),
      'invalid',
      message,
    );
  });
}

test('the slot form speaks in the owner’s unit', () => {
  const typed = (target, unit) => () =>
    parse(slotFormSchema([], unit), { ...slot('08:00', '09:00'), target });
  refuses(typed('21', 'F'), 'invalid', /between 50 and 86 °F/);
  refuses(typed('21,3', 'C'), 'invalid', /half degrees/);
  refuses(typed(undefined, 'F'), 'invalid', /such as 70 °F/);
});
