import assert from 'node:assert/strict';
import { it } from 'node:test';
import { PAGE_SIZE } from '#core';
import { onBothBackends } from '../support/backends.js';
import { allAlarms } from './support/calls.js';

onBothBackends('Alarms', {}, (context) => {
  it('raises, acknowledges and clears an alarm', async () => {
    const { owner, unit, system } = await context.server.home();
    const live = await owner.live();
    unit.raiseFault('E03');
    const { alarm } = await live.next('alarm');
    assert.equal((await owner.state(system)).connection, 'fault');
    assert.equal((await owner.post(`/alarms/${alarm.id}/ack`)).acknowledged, true);
    unit.clearFault('E03');
    await live.next('alarm', (event) => event.alarm.clearedAt);
    const history = await owner.get(`/systems/${system.id}/alarms`);
    assert.deepEqual(
      history.map(({ id }) => id),
      [alarm.id],
    );
    assert.deepEqual(await owner.get(`/systems/${system.id}/alarms?before=${alarm.id}`), []);
  });

  it('lists active alarms first, then pages a history raised in one instant', async () => {
    const { owner, unit, system } = await context.server.home({
      raw: true,
      timeZone: 'Asia/Kolkata',
    });
    const faults = Array.from({ length: 60 }, (_, at) => ({ code: `F${at}` }));
    await unit.report({ faults });
    await unit.report({ faults: faults.slice(0, 1) });
    await owner.stateWhen(system, ({ activeAlarms }) => activeAlarms === 1);
    assert.equal((await owner.get(`/systems/${system.id}/alarms`)).length, 1 + PAGE_SIZE);
    const alarms = await allAlarms(owner, system);
    assert.deepEqual(
      alarms.map(({ code }) => code),
      [
        'F0',
        ...faults
          .slice(1)
          .reverse()
          .map(({ code }) => code),
      ],
    );
    assert.match(alarms[0].raisedAt, /\+05:30$/);
  });
});
