import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY } from '#core';
import { onBothBackends } from '../support/backends.js';
import { until } from '../support/wait.js';
import { fullHome } from './support/calls.js';

onBothBackends('Old records', {}, (context) => {
  it('keeps commands a day, activity and samples 30 days, and cleared alarms a year', async () => {
    const { server } = context;
    const { owner, unit, system, fill } = await fullHome(server);
    await owner.stateWhen(system, ({ activeAlarms }) => activeAlarms === 0);
    await unit.stop();
    const count = async (table, where = '') =>
      (await server.services.db.all(`SELECT 1 FROM ${table} ${where}`)).length;
    const kept = async () =>
      [
        await count('commands'),
        await count('activity'),
        await count('samples'),
        await count('alarms', 'WHERE cleared_at IS NOT NULL'),
      ].map(Boolean);
    assert.equal(
      (await owner.get(fill('/systems/:systemId/commands/:commandId'))).status,
      'confirmed',
    );
    for (const [days, expected] of [
      [2, [false, true, true, true]],
      [29, [false, false, false, true]],
      [335, [false, false, false, false]],
    ]) {
      server.clock.skip(days * DAY);
      // A server prunes as it starts, and then once a minute.
      await server.restart();
      await until(async () => String(await kept()) === String(expected));
    }
    assert.equal(await count('systems'), 1);
  });
});
