import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, isoUtc } from '#core';
import { OPEN, actionOfRoute } from '../../server/http/route-actions.js';
import { ROUTES } from '../../server/http/routes/index.js';
import { onBothBackends } from '../support/backends.js';
import { assertRefused } from '../support/client.js';
import { serverFor } from '../support/scoped.js';
import { fullHome, post } from './support/calls.js';
import { guestOf, letIn, membership, tokenOf } from './support/household.js';

const LET_IN = 'let in';

// What the manual promises, said by address and not by the server's own table.
const isAccount = (route) => /^\w+ \/(auth|account|me|invitations)|^POST \/systems$/.test(route);
const isSystem = (route) => !isAccount(route) && route !== 'GET /systems';
const isPeople = (route) => /:systemId\/(members|invitations|transfer)/.test(route);
const isRemoval = (route) => route === 'DELETE /systems/:systemId';

const asStranger = (route) => (isSystem(route) ? 404 : LET_IN);

const asMember = (route) =>
  isRemoval(route) || (isPeople(route) && !route.endsWith('/members')) ? 403 : LET_IN;

function asGuest(route) {
  if (/\/(state|commands)/.test(route)) return LET_IN;
  const changesWhatTheySee = isSystem(route) && /^\w+ \/\w+\/:\w+$/.test(route);
  return changesWhatTheySee ? 403 : asStranger(route);
}

const byToken = (asRole, access) => (route) => {
  if (asRole(route) !== LET_IN) return asRole(route);
  const writes = !route.startsWith('GET');
  return isAccount(route) || isPeople(route) || (writes && access === 'read') ? 403 : LET_IN;
};

// These take away what the others need, so they go last.
const LAST = ['DELETE /systems/:systemId', 'POST /auth/logout'];
const GUARDED = ROUTES.filter((route) => actionOfRoute(route) !== OPEN)
  .map(({ method, url }) => `${method} ${url}`)
  .sort((a, b) => LAST.indexOf(a) - LAST.indexOf(b));

async function tryEveryRoute(name, client, expected, fill) {
  const got = {};
  for (const route of GUARDED) {
    const [method, url] = route.split(' ');
    // A wrong password keeps the account, and shows that the route was reached.
    const { status, body } = await client.call(
      method,
      fill(url),
      route === 'DELETE /account' ? { password: 'no' } : undefined,
    );
    const missing = /^(Person|Invitation|Token|Command|Preset) not found/.test(body.error?.message);
    const refused = ['unauthorized', 'forbidden', 'not_found'].includes(body.error?.code);
    assert.ok(status < 500, route);
    got[route] = refused && !missing ? status : LET_IN;
  }
  const wanted = Object.fromEntries(GUARDED.map((route) => [route, expected(route)]));
  assert.deepEqual({ name, ...got }, { name, ...wanted });
}

it('has an action for every route, and leaves only the ways in open', () => {
  assert.deepEqual(
    ROUTES.filter((route) => !actionOfRoute(route)),
    [],
  );
  const open = ROUTES.filter((route) => actionOfRoute(route) === OPEN);
  for (const { url } of open)
    assert.match(url, /^\/health$|^\/auth\/(register|login|forgot|reset|(confirm|stop)-email)$/);
});

it('refuses a route that has no action, even to an owner', async (t) => {
  ROUTES.push({ method: 'GET', url: '/systems/:systemId/forgotten', handle: () => ({}) });
  t.after(() => ROUTES.pop());
  const { owner, system } = await (await serverFor(t)).home();
  assertRefused(await owner.call('GET', `/systems/${system.id}/forgotten`), 403, 'forbidden');
});

onBothBackends('Roles', {}, (context) => {
  it('lets each kind of caller use its routes, and no other', async () => {
    const { server } = context;
    const home = await fullHome(server);
    const { owner, system, fill } = home;
    const member = await letIn(server, home);
    const guest = await letIn(server, home, guestOf(system));
    const removed = await letIn(server, home);
    const removedToken = await tokenOf(removed, 'control');
    await owner.delete(membership(system, removed));
    const revoked = await tokenOf(owner, 'control');
    await owner.delete(`/me/tokens/${revoked.id}`);
    const until = isoUtc(server.clock.now() + HOUR);
    const pastGuest = await letIn(server, home, guestOf(system, { until }));
    server.clock.skip(HOUR);
    const callers = [
      ['stranger', await server.signUp(), asStranger],
      ['removed member’s token', removedToken, byToken(asStranger, 'control')],
      ['removed member', removed, asStranger],
      ['past guest', pastGuest, asStranger],
      ['revoked token', revoked, () => 401],
    ];
    const people = [
      ['guest', guest, asGuest],
      ['member', member, asMember],
      ['owner', owner, asMember],
    ];
    for (const [name, person, asRole] of people) {
      for (const access of ['read', 'control']) {
        callers.push([
          `${name}’s ${access} token`,
          await tokenOf(person, access),
          byToken(asRole, access),
        ]);
      }
    }
    callers.push(...people.slice(0, 2), ['owner', owner, () => LET_IN]);
    for (const caller of callers) await tryEveryRoute(...caller, fill);
  });

  it('keeps the time zone and the frost guard for the owner', async () => {
    const home = await context.server.home();
    const path = `/systems/${home.system.id}`;
    for (const client of [
      await letIn(context.server, home),
      await tokenOf(home.owner, 'control'),
    ]) {
      assert.equal((await client.patch(path, { name: 'Ours' })).name, 'Ours');
      for (const change of [{ timeZone: 'Europe/Rome' }, { frostGuard: false }]) {
        assertRefused(await client.call('PATCH', path, change), 403, 'forbidden');
      }
    }
  });

  it('lets a guest work their own zone, under their name, and nothing else', async () => {
    const home = await context.server.home({ raw: true, autoAnswer: true });
    const { owner, system, unit } = home;
    const guest = await letIn(context.server, home, guestOf(system));
    const [{ id: zoneId, outlets }, other] = system.zones;
    const shut = ([{ id }]) => [{ outletId: id, outputPct: 0 }];
    const zones = (...changes) => ['zones', { zones: changes }];
    for (const [status, code, ...command] of [
      [403, 'forbidden', 'power', { power: false }],
      [403, 'forbidden', 'mode', { mode: 'cool' }],
      [403, 'forbidden', 'fancoil', { fancoilSpeed: 'low' }],
      [403, 'forbidden', 'resume', { zoneId }],
      [403, 'forbidden', ...zones({ zoneId, on: true, followSchedule: true })],
      [404, 'not_found', 'resume', { zoneId: other.id }],
      [404, 'not_found', ...zones({ zoneId, on: true }, { zoneId: other.id, on: true })],
      [404, 'not_found', ...zones({ zoneId, outlets: shut(other.outlets) })],
    ]) {
      assertRefused(await post(guest, system, ...command), status, code);
    }
    assertRefused(await guest.call('PATCH', `/zones/${other.id}`), 404, 'not_found');
    assertRefused(await guest.call('PATCH', `/outlets/${other.outlets[0].id}`), 404, 'not_found');
    assert.deepEqual(unit.commands, []);
    const change = { zoneId, targetC: 23, runForMinutes: 30, outlets: shut(outlets) };
    assert.equal((await guest.command(system, ...zones(change))).status, 'confirmed');
    assert.equal((await owner.get(`/systems/${system.id}/activity`))[0].by, guest.email);
  });

  it('tells a guest nothing of other zones, people, alarms or the plan', async () => {
    const { server } = context;
    const home = await fullHome(server);
    const { owner, unit, system, fill } = home;
    const member = await letIn(server, home);
    const guest = await letIn(server, home, guestOf(system));
    const live = await guest.live();
    const [own, ...others] = system.zones;
    const allOn = { zones: system.zones.map(({ id }) => ({ zoneId: id, on: true })) };
    await member.command(system, 'zones', allOn);
    await unit.report({ faults: [{ code: 'E02', zone: others[0].index }] });

    unit.autoAnswer = false;
    const sent = await guest.send(system, 'zones', { zones: [{ zoneId: own.id, on: false }] });
    const reason = `Open ${others[0].name} first`;
    await unit.report({ result: { id: sent.id, ok: false, reason }, faults: [{ code: 'E03' }] });
    const heard = [await guest.outcome(sent)];
    unit.autoAnswer = true;

    const slots = [{ weekday: 1, start: '03:17', end: '04:17', targetC: 19 }];
    await owner.put(`/zones/${own.id}/schedule`, { enabled: true, slots });
    const until = isoUtc(server.clock.now() + 40 * DAY);
    const { revision } = await owner.put(`/systems/${system.id}/away`, { until, heatC: 12 });
    const { state } = await live.next('state', (event) => event.state.revision >= revision);
    for (const route of GUARDED.filter((each) => !isAccount(each))) {
      const [method, url] = route.split(' ');
      heard.push((await guest.call(method, fill(url))).body);
    }

    const said = JSON.stringify([heard, live.events]);
    const secrets = [
      ...others.flatMap(({ id, name }) => [id, name]),
      ...[owner, member].flatMap(({ user }) => [user.id, user.email]),
      ...[unit.serial, 'E02', 'E03', until.slice(0, 10), ':"away"', ':"schedule"', '"fault"'],
    ];
    assert.deepEqual(
      secrets.filter((secret) => said.includes(secret)),
      [],
    );
    assert.deepEqual(
      [state.role, state.away, state.zones.map(({ id, next }) => [id, next])],
      ['guest', null, [[own.id, null]]],
    );
    const commands = live.events.filter(({ type }) => type === 'command');
    assert.deepEqual(
      commands.map(({ command }) => [command.id, command.status]),
      [[sent.id, 'failed']],
    );
  });
});
