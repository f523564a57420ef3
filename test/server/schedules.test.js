import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';

onBothBackends('Schedules in the home’s time zone', {}, (context) => {
  /** A home in Rome whose bedroom has one slot on Sundays. `at(time)` moves the clock on. */
  async function romanHome(from, start, end) {
    const { server } = context;
    server.clock.skipTo(from);
    const { owner, unit, system } = await server.home({
      raw: true,
      autoAnswer: true,
      timeZone: 'Europe/Rome',
    });
    const zoneId = system.zones[2].id;
    await owner.put(`/zones/${zoneId}/schedule`, {
      enabled: true,
      slots: [{ weekday: 0, start, end, targetC: 24 }],
    });
    async function at(time) {
      server.clock.skipTo(time);
      await unit.report();
      await owner.stateWhen(system, ({ lastSeenAt }) => Date.parse(lastSeenAt) >= Date.parse(time));
      // The unit answers in order, so whatever the schedule sent has been settled by then.
      await owner.command(system, 'power', { power: true });
      return (await owner.state(system)).zones[2];
    }
    return { owner, system, zoneId, at };
  }

  for (const [day, offset] of [
    ['2027-03-28', '+02:00'],
    ['2027-10-31', '+01:00'],
  ]) {
    it(`keeps a 07:00 slot and its override to the local clock on ${day}`, async () => {
      const { owner, system, zoneId, at } = await romanHome(`${day}T00:00Z`, '07:00', '10:00');
      const local = (time) => `${day}T${time}${offset}`;
      assert.equal((await at(local('06:58'))).on, false);
      assert.equal((await at(local('07:00'))).on, true);
      await owner.command(system, 'zones', { zones: [{ zoneId, targetC: 18 }] });
      const { targetC, overrideUntil } = await at(local('09:00'));
      assert.deepEqual(
        [targetC, Date.parse(overrideUntil), overrideUntil.slice(-6)],
        [18, Date.parse(local('10:00')), offset],
      );
      await owner.command(system, 'resume', { zoneId });
      assert.equal((await at(local('09:58'))).targetC, 24);
      assert.equal((await at(local('10:00'))).on, false);
    });
  }

  it('runs a slot in the repeated hour once', async () => {
    const { at } = await romanHome('2028-10-29T01:00+02:00', '02:15', '02:45');
    const seen = [];
    for (const time of ['02:20+02:00', '02:50+02:00', '02:20+01:00', '02:50+01:00'])
      seen.push((await at(`2028-10-29T${time}`)).on);
    assert.deepEqual([seen.filter(Boolean).length, seen.at(-1)], [1, false]);
  });
});
