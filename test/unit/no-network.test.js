import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, it } from 'node:test';
import { HOUR, MINUTE, SECOND, isoUtc } from '#core';
import { HOMES } from '../support/controllers/homes.js';
import { cliFor, dirFor, serverFor } from '../support/scoped.js';
import { until } from '../support/wait.js';

// These run in real time, as the unit's program does: each takes about two minutes, side by side.

const SLOWLY = { timeout: 3 * MINUTE, every: 100 };

/** The real server and the real unit program, on a make's simulator, paired with the guard on. */
async function startHome(t, driver) {
  const home = await HOMES[driver]();
  t.after(home.fake.close);
  const server = await serverFor(t, { ownProcess: true });
  const [unit] = await server.provision();
  const env = { HVAC_UNIT_SECRET: unit.secret, HVAC_DATA_DIR: await dirFor(t) };
  const flags = { driver, controller: home.fake.url, relay: server.relayUrl, serial: unit.serial };
  const args = Object.entries(flags).flatMap(([flag, value]) => [`--${flag}`, value]);
  const startUnit = () => (home.cli = cliFor(t, ['unit', ...args], env));
  await startUnit().printed(/Connected/);
  const owner = await server.signUp();
  // A place where it is about noon, so that no slot of the test meets midnight.
  const hoursEast = 12 - new Date().getUTCHours();
  const timeZone = `Etc/GMT${hoursEast > 0 ? '-' : '+'}${Math.abs(hoursEast)}`;
  const system = await owner.pair(unit, { timeZone, frostGuard: true });
  return Object.assign(home, {
    server,
    owner,
    system,
    local: (instant) => new Date(instant + hoursEast * HOUR),
    fileOf: (kind) => join(env.HVAC_DATA_DIR, `${kind}-${unit.serial}.json`),
    shows: (switches) => until(() => assert.equal(home.switches(), switches) ?? true, SLOWLY),
    hasPlan: () => owner.stateWhen(system, ({ planOnUnit }) => planOnUnit === 'current'),
    async killAndRestartUnit(meanwhile) {
      await home.cli.stop('SIGKILL');
      await meanwhile?.();
      startUnit();
    },
  });
}

/** Starts the server again, and resolves to the sources of all that it logs. */
async function serverReturns({ server, owner, system }) {
  const from = Date.now();
  await server.start();
  const state = await owner.stateWhen(system, ({ lastSeenAt }) => Date.parse(lastSeenAt) > from);
  assert.deepEqual(state.alarms, []);
  assert.ok(state.zones.every(({ overrideUntil }) => overrideUntil === null));
  const activity = await owner.get(`/systems/${system.id}/activity`);
  return [...new Set(activity.map(({ source }) => source))].sort();
}

async function keepsToThePlan(t, driver) {
  const home = await startHome(t, driver);
  const { owner, system, local } = home;
  const edge = Math.ceil(Date.now() / MINUTE + 1) * MINUTE;
  const clock = (instant) => local(instant).toISOString().slice(11, 16);
  await owner.put(`/systems/${system.id}/away`, { until: isoUtc(edge - 25 * SECOND) });
  for (const [at, from] of [
    [1, edge - HOUR],
    [2, edge],
  ]) {
    const slot = { weekday: local(edge).getUTCDay(), start: clock(from), end: clock(from + HOUR) };
    await owner.put(`/zones/${system.zones[at].id}/schedule`, {
      enabled: true,
      slots: [{ ...slot, targetC: 23 }],
    });
  }
  await home.shows('00000');
  const timer = { zoneId: system.zones[3].id, runUntil: isoUtc(edge + 20 * SECOND) };
  assert.equal((await owner.command(system, 'zones', { zones: [timer] })).status, 'confirmed');
  await home.hasPlan();

  await home.server.stop('SIGKILL');
  await home.killAndRestartUnit();
  await home.shows('11010');
  await home.shows('10110');
  assert.equal(home.targetOf(3), 23);
  await home.killAndRestartUnit();
  await home.shows('10100');
  assert.deepEqual(await serverReturns(home), ['app', 'away', 'schedule', 'timer', 'unit']);
}

async function guardsAgainstFrost(t, driver) {
  const home = await startHome(t, driver);
  await home.owner.command(home.system, 'power', { power: false });
  await home.hasPlan();
  await home.server.stop('SIGKILL');

  home.setRoom(5, 5);
  const [guarding, lowestC] = driver === 'airzone' ? ['00001', 15] : ['10001', 16];
  await until(() => home.switches() === guarding && home.targetOf(5) === lowestC, SLOWLY);
  assert.equal(home.targetOf(1), driver === 'airzone' ? 20 : lowestC);
  await home.killAndRestartUnit(() => home.setRoom(5, 12));
  await until(() => home.targetOf(5) === 20);
  assert.deepEqual(await serverReturns(home), ['app', 'frost_guard', 'unit']);
  const state = await home.owner.stateWhen(home.system, ({ zones }) =>
    zones.every((zone) => !zone.frostGuard),
  );
  const settings = state.zones.map(({ on, targetC }) => `${Number(on)} ${targetC}`);
  assert.deepEqual([state.power, ...settings], [false, '1 20', '0 20', '0 20', '0 20', '0 20']);
}

describe('The unit program', { concurrency: true }, () => {
  for (const driver of Object.keys(HOMES)) {
    it(`keeps to slots, a timer and Away on ${driver}, with no server and through kills`, (t) =>
      keepsToThePlan(t, driver));
    it(`guards a frozen room on ${driver}, with no server and through a kill`, (t) =>
      guardsAgainstFrost(t, driver));
  }

  it('starts with damaged files, says so, and gets its plan again', async (t) => {
    const home = await startHome(t, 'airzone');
    await home.hasPlan();
    await home.killAndRestartUnit(async () => {
      await writeFile(home.fileOf('plan'), '{"id":"a","copy":{"ver');
      await writeFile(home.fileOf('progress'), '[]');
      await writeFile(home.fileOf('guard'), '');
      await home.owner.put(`/systems/${home.system.id}/away`, {});
    });
    await home.cli.printed(/Cannot read .*plan-.*no plan until it next reaches the server/);
    await home.shows('00000');
  });
});
