import assert from 'node:assert/strict';
import { it } from 'node:test';
import { SECOND } from '#core';
import { onBothBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';
import { post } from './support/calls.js';

onBothBackends('Commands', {}, (context) => {
  it('sends the state before the confirmation, and logs the change', async () => {
    const { owner, system } = await context.server.home();
    const live = await owner.live();
    const sent = await owner.send(system, 'zones', {
      zones: [{ zoneId: system.zones[2].id, on: true }],
    });
    const { state } = await live.next('state', (event) => event.state.zones[2].on);
    const { command } = await live.next('command');
    assert.deepEqual([command.status, command.revision], ['confirmed', state.revision]);
    assert.deepEqual(await owner.outcome(sent), command);
    const [entry] = await owner.get(`/systems/${system.id}/activity`);
    assert.equal(entry.source, 'app');
    assert.deepEqual(await owner.get(`/systems/${system.id}/activity?before=${entry.id}`), []);
  });

  it('refuses a bad value with 400, and what cannot be done now with 409', async () => {
    const { server } = context;
    const { owner, unit, system } = await server.home({
      raw: true,
      autoAnswer: true,
      type: 'floor',
    });
    const [
      {
        id: zoneId,
        outlets: [{ id: outletId }],
      },
    ] = system.zones;
    const zone = (change) => ['zones', { zones: [{ zoneId, ...change }] }];
    const outlet = (outputPct) => zone({ outlets: [{ outletId, outputPct }] });
    async function refuses(status, code, ...commands) {
      for (const command of commands)
        assertRefused(await post(owner, system, ...command), status, code);
    }
    await refuses(
      400,
      'invalid',
      zone({ targetC: 30.5 }),
      zone({ targetC: 20.2 }),
      zone({ runForMinutes: 29 }),
      outlet(35),
      ['boost', {}],
    );
    await refuses(
      409,
      'unsupported',
      ['mode', { mode: 'cool' }],
      ['fancoil', { fancoilSpeed: 'low' }],
      zone({ valveOpen: true }),
    );
    await refuses(409, 'no_schedule', ['resume', { zoneId }]);
    await refuses(409, 'expired', ['power', { power: true }, { expiresAt: system.serverTime }]);
    assert.deepEqual(unit.commands, []);
    await owner.command(system, 'power', { power: false });
    await refuses(409, 'power_off', zone({ targetC: 22 }), outlet(30));
    assert.equal((await post(owner, system, ...zone({ on: false }))).status, 202);
    await owner.stateWhen(system, ({ zones }) => !zones[0].on);
    server.clock.skip(121 * SECOND);
    await refuses(409, 'unit_offline', ['power', { power: true }]);
  });

  it('takes the state from a late answer, and leaves the command failed', async () => {
    const { owner, unit, system } = await context.server.home({ raw: true });
    const sent = await owner.send(system, 'power', { power: false });
    const command = await unit.nextCommand();
    context.server.clock.skip(11 * SECOND);
    await unit.answer(command);
    await owner.stateWhen(system, ({ power }) => !power);
    assert.equal((await owner.outcome(sent)).reason, 'Unit did not respond');
  });
});
