import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';

const switches = ({ zones }) => zones.map(({ on }) => Number(on)).join('');

onBothBackends('The plan', {}, (context) => {
  it('has the unit itself carry out Away and its end', async () => {
    const { owner, system } = await context.server.home({ timeZone: 'Asia/Tokyo' });
    const path = `/systems/${system.id}`;
    const { away } = await owner.put(`${path}/away`, { until: '2099-02-01T18:00', heatC: 12 });
    assert.deepEqual(
      [away.until, away.heatC, away.coolC],
      ['2099-02-01T18:00:00.000+09:00', 12, null],
    );
    await owner.stateWhen(system, (state) => switches(state) === '111111');
    await owner.put(`${path}/away`);
    await owner.stateWhen(system, (state) => switches(state) === '000000');
    assert.equal((await owner.delete(`${path}/away`)).away, null);
    await owner.stateWhen(system, (state) => switches(state) === switches(system));
    const sources = (await owner.get(`${path}/activity`)).map(({ source }) => source);
    assert.deepEqual(sources, ['away', 'app', 'away', 'app', 'away', 'app']);
    assertRefused(await owner.call('PUT', `${path}/away`, { heatC: 5 }), 400, 'invalid');
  });

  it('copies a week with its cooling targets, within one system only', async () => {
    const { owner, system } = await context.server.home();
    const other = await owner.pair(await context.server.standIn());
    const [first, second] = system.zones.map(({ id }) => id);
    const slot = { weekday: 1, start: '07:00', end: '09:00', targetC: 21, coolTargetC: 25 };
    await owner.put(`/zones/${first}/schedule`, { enabled: true, slots: [slot] });
    const copy = (zoneIds) => owner.call('POST', `/zones/${first}/schedule/copy`, { zoneIds });
    assertRefused(await copy([second, other.zones[0].id]), 404, 'not_found');
    assert.deepEqual((await owner.get(`/zones/${second}/schedule`)).slots, []);
    await copy([second]);
    assert.equal((await owner.get(`/zones/${second}/schedule`)).slots[0].coolTargetC, 25);
  });

  it('leaves the frost guard off until it is asked for, and refuses it with no plan on the unit', async () => {
    const { owner, system } = await context.server.home();
    assert.deepEqual([system.frostGuard, system.frostGuardChosen], [false, false]);
    assert.equal(
      (await owner.patch(`/systems/${system.id}`, { frostGuard: true })).frostGuard,
      true,
    );
    const plain = await owner.pair(await context.server.rawUnit(), { frostGuard: true });
    assert.deepEqual([plain.frostGuard, plain.planOnUnit], [false, null]);
    assertRefused(
      await owner.call('PATCH', `/systems/${plain.id}`, { frostGuard: true }),
      409,
      'unsupported',
    );
  });
});
