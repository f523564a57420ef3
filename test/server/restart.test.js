import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '#core';
import { onBothBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';
import { until } from '../support/wait.js';

onBothBackends('Across a restart', {}, (context) => {
  it('keeps names, presets and schedules, and refuses a stale schedule', async () => {
    const { owner, system } = await context.server.home({ timeZone: 'america/new york' });
    const [zone] = system.zones;
    await owner.patch(`/zones/${zone.id}`, { name: ' 台所 ' });
    await owner.patch(`/outlets/${zone.outlets[0].id}`, { name: '<b>' });
    const { presets } = await owner.post(`/systems/${system.id}/presets`, { name: 'Day' });
    const preset = `/systems/${system.id}/presets/${presets[0].id}`;
    await owner.patch(preset, { name: 'Night' });
    const schedule = { enabled: false, slots: [], version: 0 };
    await owner.put(`/zones/${zone.id}/schedule`, schedule);
    assertRefused(
      await owner.call('PUT', `/zones/${zone.id}/schedule`, schedule),
      409,
      'stale_version',
    );
    await context.server.restart();
    const [kept] = await owner.get('/systems');
    assert.deepEqual(
      [kept.timeZone, kept.zones[0].name, kept.zones[0].outlets[0].name, kept.presets[0].name],
      ['America/New_York', '台所', '<b>', 'Night'],
    );
    assert.deepEqual((await owner.delete(preset)).presets, []);
  });

  it('never sends a command again, nor one that the unit missed', async () => {
    const { server } = context;
    const { owner, unit, system } = await server.home();
    const arrived = [];
    unit.link.on('command', (payload) => arrived.push(JSON.parse(payload).set.mode));
    unit.ignoreCommands();
    const unanswered = await owner.send(system, 'mode', { mode: 'cool' });
    await until(() => arrived.includes('cool'));
    await unit.unplug();
    const missed = await owner.send(system, 'mode', { mode: 'dry' });
    await server.restart();
    unit.plug();
    await unit.connected();
    await owner.command(system, 'mode', { mode: 'fan' });
    server.clock.skip(11 * SECOND);
    for (const sent of [unanswered, missed])
      assert.equal((await owner.outcome(sent)).reason, 'Unit did not respond');
    assert.deepEqual(arrived.filter(Boolean), ['cool', 'fan']);
  });

  it('ends a timer and starts a slot that fell due while it was stopped', async () => {
    const { server } = context;
    server.clock.skip(DAY - (server.clock.now() % DAY) + 6 * HOUR);
    const { owner, unit, system } = await server.home();
    const [, , timed, scheduled] = system.zones;
    await owner.command(system, 'zones', { zones: [{ zoneId: timed.id, runForMinutes: 30 }] });
    const weekday = new Date(server.clock.now()).getUTCDay();
    const slots = [{ weekday, start: '07:00', end: '09:00', targetC: 24 }];
    await owner.put(`/zones/${scheduled.id}/schedule`, { enabled: true, slots });
    await owner.stateWhen(system, ({ zones }) => zones[2].on && !zones[3].on);
    await server.stop();
    server.clock.skip(2 * HOUR);
    await server.start();
    unit.plug();
    await owner.stateWhen(system, ({ zones }) => !zones[2].on && zones[3].targetC === 24);
    assert.deepEqual(await owner.get(`/systems/${system.id}/alarms`), []);
  });

  it('detects frost across a restart, then a unit that has gone', async () => {
    const { server } = context;
    const first = await server.rawUnit();
    first.equipment.zones[0].ambientC = 3;
    const owner = await server.signUp();
    const system = await owner.pair(first);
    async function reportFor(minutes, unit) {
      for (let minute = 0; minute < minutes; minute++) {
        const due = server.clock.skip(MINUTE) && server.clock.now();
        await unit.report();
        await owner.stateWhen(system, (state) => Date.parse(state.lastSeenAt) >= due);
      }
    }
    await reportFor(10, first);
    await server.restart();
    await reportFor(
      8,
      await server.rawUnit({
        credentials: { serial: first.serial, secret: first.secret },
        equipment: first.equipment,
      }),
    );
    server.clock.skip(6 * MINUTE);
    const state = await owner.stateWhen(system, ({ activeAlarms }) => activeAlarms === 2);
    assert.deepEqual(
      [state.connection, ...state.alarms.map(({ code }) => code)],
      ['offline', 'S01', 'Z05'],
    );
    const points = await owner.get(`/systems/${system.id}/history?zoneId=${system.zones[0].id}`);
    assert.ok(points.some(({ ambientC }) => ambientC === 3));
  });
});
