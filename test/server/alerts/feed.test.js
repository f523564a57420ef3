import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core';
import { onBothBackends } from '../../support/backends.js';
import { PASSWORD, assertRefused } from '../../support/client.js';
import { pollFeed, readFeed, readFeedSocket, subscribe } from '../../support/feed.js';
import { until } from '../../support/wait.js';
import { alertsWhen, letIn, titlesOf } from './support.js';

const E03 = { faults: [{ code: 'E03' }] };
const BROKEN_OFF = 1006;
const limits = { feedKeepalive: 1500, readersPerFeed: 2, noticesPerSystem: 2 };

onBothBackends('The phone feed', { limits, env: { HVAC_LOG_LEVEL: 'debug' } }, (context) => {
  const poll = (...asked) => pollFeed(context.server.url, ...asked);
  const get = (path) => context.server.anonymous.call('GET', path);

  async function subscribedHome() {
    const home = await context.server.home({ raw: true });
    return { ...home, server: context.server, feed: await subscribe(home.owner) };
  }

  it('gives an alarm in ntfy’s form on a stream and a socket, and logs no topic', async () => {
    const { server, owner, unit, system, feed } = await subscribedHome();
    const socket = await readFeedSocket(server.url, feed.topic);
    await unit.report(E03);
    const [alarm] = (await owner.stateWhen(system, (state) => state.activeAlarms)).alarms;
    for (const reader of [feed, socket]) {
      const { id, time, topic, title, message, priority, click } = await reader.next();
      assert.match(id, /^[A-Za-z\d]{12}$/);
      assert.ok(Math.abs(time * 1000 - server.clock.now()) < MINUTE);
      assert.deepEqual(
        [topic, title, priority],
        [feed.topic, 'Home · Indoor unit not responding (E03)', 5],
      );
      assert.match(message, /Check the unit’s breaker/);
      assert.equal(click, `${server.url}/app/alarms?systemId=${system.id}&alarmId=${alarm.id}`);
      assert.equal(reader.events[0].event, 'open');
      await until(() => reader.events.some(({ event }) => event === 'keepalive'));
    }
    await alertsWhen(owner, (alerts) => alerts.feed.connected && alerts.feed.lastSuccessAt);
    [feed, socket].forEach((reader) => reader.close());
    await alertsWhen(owner, (alerts) => !alerts.feed.connected);
    assert.ok(!server.log().includes(feed.topic));
  });

  it('refuses an unknown topic, a bad `since`, and anyone who would publish', async () => {
    const { server, feed } = await subscribedHome();
    assert.equal((await get(`/${feed.topic}/auth`)).status, 200);
    for (const path of ['/guess/json', '/guess/auth', '/guess/ws', `/${feed.topic},guess/json`]) {
      assertRefused(await get(path), 404, 'not_found');
    }
    await assert.rejects(readFeedSocket(server.url, 'guess'), /404/);
    assertRefused(await get(`/${feed.topic}/json?since=yesterday`), 400, 'invalid');
    assertRefused(await server.anonymous.call('POST', `/${feed.topic}`, {}), 404, 'not_found');
  });

  it('catches a reader up from an id, a time or a duration, for 7 days', async () => {
    const { server } = context;
    const owner = await server.signUp();
    const { topic } = await owner.post('/me/alerts/feed');
    await owner.post('/me/alerts/test');
    server.clock.skip(2 * HOUR);
    await owner.post('/me/alerts/test');
    const [first, second] = await poll(topic);
    for (const since of [first.id, first.time + 60, '1h30m']) {
      assert.deepEqual(
        (await poll(topic, since)).map(({ id }) => id),
        [second.id],
      );
    }
    for (const since of [second.id, second.time + 60, 'none']) {
      assert.deepEqual(await poll(topic, since), []);
    }
    for (const since of ['all', 'unknownId000', '99999999999999999999h']) {
      assert.equal((await poll(topic, since)).length, 2);
    }
    const reader = await readFeed(server.url, topic, `?since=${first.id}`);
    assert.equal((await reader.next()).id, second.id);
    server.clock.skip(7 * DAY - HOUR);
    assert.equal((await poll(topic)).length, 1);
  });

  it('reminds, tells the end quietly in the same sequence, and keeps the newest', async () => {
    const { server, unit, feed } = await subscribedHome();
    server.clock.skip(10 * MINUTE);
    const told = [await feed.next(/· Unit offline/)];
    server.clock.skip(HOUR);
    told.push(await feed.next(/Still active: Unit offline/));
    await unit.report();
    server.clock.skip(MINUTE);
    told.push(await feed.next(/Ended: Unit offline/));
    assert.deepEqual(
      told.map(({ priority }) => priority),
      [5, 5, 2],
    );
    assert.equal(new Set(told.map((message) => message.sequence_id)).size, 1);
    assert.deepEqual(titlesOf(await poll(feed.topic)), titlesOf(told.slice(1)));
  });

  it('tells members but no guest, and replays nothing to one who was removed', async () => {
    const home = await subscribedHome();
    const { server, owner, unit, system } = home;
    const member = await letIn(server, home);
    const guest = await letIn(server, home, { role: 'guest', zoneIds: [system.zones[0].id] });
    const feeds = [await subscribe(member), await subscribe(guest)];
    await unit.report(E03);
    await feeds[0].next(/E03/);
    await owner.delete(`/systems/${system.id}/members/${member.user.id}`);
    for (const { topic } of feeds) assert.deepEqual(await poll(topic), []);
  });

  it('ends with a new password, and says so also to a phone that was cut off', async () => {
    const { server, owner, unit, feed } = await subscribedHome();
    const socket = await readFeedSocket(server.url, feed.topic);
    await unit.report(E03);
    const [alarm] = await Promise.all([feed.next(/E03/), socket.next(/E03/)]);
    await owner.post('/auth/password', { password: PASSWORD, newPassword: 'another long one' });
    const last = await feed.next(/stopped/);
    assert.match(last.message, /password was changed/);
    await Promise.all([feed.closed, socket.next(/stopped/), socket.closed]);
    assert.deepEqual(titlesOf(await poll(feed.topic, alarm.id)), [last.title]);
    for (const since of ['all', last.id]) await assert.rejects(poll(feed.topic, since), /404/);
    assert.equal((await owner.get('/me/alerts')).feed, null);
  });

  it('closes with its account', async () => {
    const { owner, feed } = await subscribedHome();
    await owner.delete('/account');
    await feed.closed;
    assertRefused(await get(`/${feed.topic}/json`), 404, 'not_found');
  });

  it('serves a phone that still lists its earlier topics beside the new one', async () => {
    const { server, owner, unit, feed } = await subscribedHome();
    const topics = [feed.topic];
    while (topics.length < 5) topics.push((await owner.post('/me/alerts/feed')).topic);
    const reader = await readFeed(server.url, topics.join());
    await unit.report(E03);
    assert.equal((await reader.next()).topic, topics.at(-1));
    assertRefused(await get(`/${feed.topic}/json`), 404, 'not_found');
  });

  it('drops the oldest reader past the limit, and breaks off at a stop so that ntfy returns', async () => {
    const { server, owner, feed } = await subscribedHome();
    const kept = [
      await readFeedSocket(server.url, feed.topic),
      await readFeed(server.url, feed.topic),
    ];
    await feed.closed;
    await owner.post('/me/alerts/test');
    await Promise.all(kept.map((reader) => reader.next(/Test/)));
    await server.restart();
    assert.equal(await kept[0].closed, BROKEN_OFF);
    assert.doesNotMatch(server.log(), /"level":"(warn|error)"/);
  });
});
