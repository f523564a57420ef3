import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND, setAmbient } from '#core';
import { assertRefused, signIn } from '../support/client.js';
import { serverFor } from '../support/scoped.js';
import { until } from '../support/wait.js';
import { allAlarms, times } from './support/calls.js';

const YEAR = 365 * DAY;
const SLOTS = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({
  weekday,
  start: '07:00',
  end: '09:00',
  targetC: 22,
}));

/** At 08:00, with the first zone heating in a slot that ends at 09:00. */
async function heatingHome(t) {
  const server = await serverFor(t);
  const { clock } = server;
  clock.skip(DAY - (clock.now() % DAY) + 8 * HOUR);
  const home = await server.home({ raw: true, autoAnswer: true });
  const { owner, system } = home;
  const [zone] = system.zones;
  await owner.put(`/zones/${zone.id}/schedule`, { enabled: true, slots: SLOTS });
  await owner.stateWhen(system, ({ zones }) => zones[0].on && zones[0].targetC === 22);

  return Object.assign(home, {
    server,
    clock,
    history: () => owner.get(`/systems/${system.id}/history?zoneId=${zone.id}`),
    alarmCodes: async () => (await allAlarms(owner, system)).map(({ code }) => code),
    /** A report is taken, and each of the server's jobs has a turn. */
    async settle() {
      const { lastSeenAt } = await owner.state(system);
      clock.skip(SECOND);
      await home.unit.report();
      await owner.stateWhen(system, (state) => state.lastSeenAt !== lastSeenAt);
      for (const job of server.services.jobs) await job.run();
    },
    async bootWithClockOff(ms) {
      await server.stop();
      clock.step(ms);
      await server.start();
      await home.unit.reconnect();
    },
  });
}

it('loses nothing, and goes on, when its clock is a year ahead for a minute', async (t) => {
  const { server, clock, owner, unit, system, ...home } = await heatingHome(t);
  const away = { from: new Date(clock.now() + 7 * DAY), until: new Date(clock.now() + 9 * DAY) };
  const planned = await owner.put(`/systems/${system.id}/away`, away);
  const activity = await owner.get(`/systems/${system.id}/activity`);
  const [{ ambientC }] = system.zones;

  clock.step(YEAR);
  await home.settle();
  const wrong = { email: owner.email, password: 'wrong' };
  await times(10, () => server.anonymous.call('POST', '/auth/login', wrong));
  clock.skip(MINUTE);
  await home.settle();
  clock.step(-YEAR);
  await home.settle();

  await signIn(server.url, owner);
  assert.deepEqual((await owner.state(system)).away, planned.away);
  assert.deepEqual((await owner.get(`/systems/${system.id}/activity`)).at(-1), activity.at(-1));
  assert.deepEqual(await home.alarmCodes(), []);

  unit.equipment = setAmbient(setAmbient(unit.equipment, 1, 17), 2, 3);
  for (let minute = 0; minute < 30; minute++) {
    clock.skip(MINUTE);
    await home.settle();
  }
  const readings = (await home.history()).map((point) => point.ambientC);
  assert.ok(readings.includes(ambientC) && readings.includes(17), String(readings));
  assert.ok((await home.alarmCodes()).includes('Z05'));
  clock.skip(30 * MINUTE);
  await home.settle();
  await until(() => !unit.equipment.zones[0].on);
});

it('deletes nothing when it boots with its clock a year ahead', async (t) => {
  const { clock, system, ...home } = await heatingHome(t);
  await home.bootWithClockOff(YEAR);
  await home.settle();
  clock.step(-YEAR);
  assert.ok((await home.history()).some(({ ambientC }) => ambientC === system.zones[0].ambientC));
});

it('leaves the heating on, and raises nothing, when it boots hours behind and is corrected', async (t) => {
  const { clock, unit, ...home } = await heatingHome(t);
  const commandsBefore = unit.commands.length;
  await home.bootWithClockOff(-5 * HOUR);
  for (let minute = 0; minute < 8; minute++) {
    await home.settle();
    clock.skip(MINUTE);
  }
  clock.step(5 * HOUR);
  for (const job of home.server.services.jobs) await job.run();
  await home.settle();
  assert.deepEqual(unit.commands.slice(commandsBefore), []);
  assert.deepEqual(await home.alarmCodes(), []);
});

it('still times out a command, and notices a silent unit, after its clock is set back', async (t) => {
  const { clock, owner, unit, system, ...home } = await heatingHome(t);
  await unit.stop();
  const sent = await owner.send(system, 'power', { power: false });
  clock.step(-DAY);
  clock.skip(11 * SECOND);
  assert.equal((await owner.outcome(sent)).status, 'failed');
  clock.skip(6 * MINUTE);
  await until(async () => (await home.alarmCodes()).includes('S01'));
});

it('keeps a session that began before the clock was corrected, until it is really idle', async (t) => {
  const server = await serverFor(t);
  const runJobs = () => Promise.all(server.services.jobs.map((job) => job.run()));
  const owner = await server.signUp();
  server.clock.step(YEAR);
  await runJobs();
  server.clock.skip(2 * HOUR);
  await runJobs();
  await owner.get('/me');
  server.clock.skip(91 * DAY);
  assertRefused(await owner.call('GET', '/me'), 401, 'unauthorized');
});
