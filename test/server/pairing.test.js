import assert from 'node:assert/strict';
import { it } from 'node:test';
import { onBothBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';
import { add, fullHome, miscoded, post, tally, times } from './support/calls.js';

onBothBackends('Pairing', {}, (context) => {
  it('gives a unit to one of two owners, and an owner 20 of 30 units', async () => {
    const { server } = context;
    const owners = await times(3, () => server.signUp());
    const units = [];
    for (const credentials of await server.provision(31))
      units.push(await server.rawUnit({ credentials }));
    assert.deepEqual(tally(await times(2, (at) => add(owners[at], units[30]))), { 201: 1, 409: 1 });
    assert.deepEqual(tally(await times(30, (at) => add(owners[2], units[at]))), {
      201: 20,
      403: 10,
    });
    assertRefused(await add(owners[2], units[30], { name: ' ' }), 400, 'invalid');
    assertRefused(await add(owners[2], miscoded(units[30])), 403, 'system_limit');
  });

  it('answers alike for an unknown serial and a silent unit', async () => {
    const owner = await context.server.signUp();
    const [unit] = await context.server.provision();
    const silent = await add(owner, unit);
    assertRefused(silent, 504, 'unit_unreachable');
    assert.deepEqual((await add(owner, { ...unit, serial: 'A00000000000' })).body, silent.body);
  });

  it('counts wrong pairing codes by account and by serial', async () => {
    const [unit] = await context.server.provision();
    const owners = await times(5, () => context.server.signUp());
    assert.deepEqual(tally(await times(8, () => add(owners[0], miscoded(unit)))), {
      422: 5,
      429: 3,
    });
    const rest = await times(20, (at) => add(owners[1 + (at % 4)], miscoded(unit)));
    assert.deepEqual(tally(rest), { 422: 15, 429: 5 });
  });

  it('checks the lockout, the serial, the code, the link and the unit in that order', async () => {
    const { unit } = await context.server.home();
    unit.silence();
    const owner = await context.server.signUp();
    const unknown = { ...unit, serial: 'A00000000000' };
    assertRefused(await add(owner, unit), 409, 'already_linked');
    assertRefused(await add(owner, unknown), 504, 'unit_unreachable');
    assert.deepEqual(tally(await times(5, () => add(owner, miscoded(unit)))), { 422: 5 });
    assertRefused(await add(owner, unknown), 429, 'too_many_requests');
    assertRefused(await add(owner, unit, { timeZone: 'Mars/Base' }), 400, 'invalid');
  });

  it('gives the next owner nothing of the last, however the label is typed', async () => {
    const { owner, unit, system, fill } = await fullHome(context.server);
    await owner.patch(fill('/zones/:zoneId'), { name: 'Private' });
    const live = await owner.live();
    assert.equal((await owner.call('DELETE', `/systems/${system.id}`)).status, 204);
    assert.equal((await live.next('removed')).systemId, system.id);
    const next = await context.server.signUp();
    const typed = (text) => text.toLowerCase().replace(/(...)/, '$1 - ');
    const fresh = await next.pair({
      serial: typed(unit.serial),
      pairingCode: typed(unit.pairingCode),
    });
    assert.deepEqual(
      [fresh.timeZone, fresh.zones[0].name, fresh.presets],
      ['UTC', 'Living room', []],
    );
    for (const list of ['alarms', 'activity'])
      assert.deepEqual(await next.get(`/systems/${fresh.id}/${list}`), []);
    for (const client of [owner, next]) {
      assertRefused(await post(client, system, 'power', { power: false }), 404, 'not_found');
      assertRefused(await client.call('POST', fill('/alarms/:alarmId/ack')), 404, 'not_found');
    }
    await next.command(fresh, 'power', { power: false });
    await owner.post('/auth/logout');
    await live.closed;
    assert.ok(!JSON.stringify(live.events).includes(fresh.id));
  });
});
