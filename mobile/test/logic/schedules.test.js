import { parse, scheduleSchema } from '@hvac-zone-control/core';
import { usualReturn } from '../../helpers/awayForm';
import { readyWeeks } from '../../helpers/readyWeeks';
import { hoursOf, newSlotAmong } from '../../helpers/schedules';
import { cache } from '../../services/cache';
import { deleteSlots, saveSchedule } from '../../store/scheduleActions';
import { signOut } from '../../store/sessionActions';
import { openPhone, pass } from '../support/phone';
import { createServer } from '../support/server';

const slot = (start, end) => ({ weekday: 1, start, end, targetC: 21 });
const [MORNING, NOON, EVENING] = [
  slot('06:00', '08:00'),
  slot('12:00', '13:00'),
  slot('18:00', '24:00'),
];

async function phoneWithSchedule() {
  const server = createServer();
  const phone = await openPhone(server);
  const zoneId = phone.zone(1).id;
  const saveElsewhere = (slots) => server.api.saveSchedule(zoneId, { enabled: true, slots });
  return {
    phone,
    zoneId,
    saveElsewhere,
    schedule: await saveElsewhere([MORNING, EVENING]),
    hours: async () => (await server.api.getSchedule(zoneId)).slots.map(hoursOf),
    run: async (action) => (await Promise.allSettled([phone.dispatch(action), pass(500)]))[0],
  };
}

test('a save that has not heard of another phone’s is refused, and loses nothing', async () => {
  const { zoneId, schedule, saveElsewhere, hours, run } = await phoneWithSchedule();
  await saveElsewhere([NOON]);
  const { reason } = await run(saveSchedule(zoneId, { ...schedule, slots: [MORNING] }));
  expect([reason.code, await hours()]).toEqual(['stale_version', ['12:00–13:00']]);
});

test('undoing a delete keeps what another phone added meanwhile', async () => {
  const { phone, zoneId, schedule, saveElsewhere, hours, run } = await phoneWithSchedule();
  await run(deleteSlots(zoneId, schedule, { slots: [schedule.slots[0]], text: 'Deleted' }));
  await saveElsewhere([NOON, EVENING]);
  await run(phone.getState().messages.foot.undo);
  expect(await hours()).toEqual([MORNING, NOON, EVENING].map(hoursOf));
});

test('signing out takes the last known schedules off the phone', async () => {
  const { zoneId, schedule, run } = await phoneWithSchedule();
  await run(saveSchedule(zoneId, schedule));
  expect(Object.keys(await cache.schedules.read())).toEqual([zoneId]);
  await run(signOut());
  expect(await cache.schedules.read()).toBeNull();
});

test.each([true, false])('ready weeks are valid, with cooling targets: %s', (cools) => {
  for (const week of readyWeeks(cools)) {
    const { slots } = parse(scheduleSchema, { enabled: true, slots: week.slots });
    expect(new Set(slots.map((each) => 'coolTargetC' in each))).toEqual(new Set([cools]));
  }
});

test.each([
  ['07:00–09:00', []],
  ['08:00–10:00', [MORNING, EVENING]],
  ['23:00–24:00', [slot('08:00', '23:00')]],
])('a new slot starts in free hours, such as %s', (hours, slots) => {
  expect(hoursOf(newSlotAmong(slots, true))).toBe(hours);
});

test.each([
  ['08:10', '12:00'],
  ['15:40', '17:00'],
  ['22:30', '23:59'],
])('a return today, chosen at %s, is at %s', (now, time) => {
  expect(usualReturn('2027-01-11', `2027-01-11T${now}`)).toEqual({ date: '2027-01-11', time });
});
