import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '#core';
import { onBothBackends } from '../../support/backends.js';
import { assertRefused } from '../../support/client.js';
import { subscribe } from '../../support/feed.js';
import { PUBLIC_URL, linkIn, startSmtp, tokenIn } from '../../support/smtp.js';
import { until } from '../../support/wait.js';
import { tally, times } from '../support/calls.js';
import { alertsWhen, letIn } from './support.js';

const E03 = { faults: [{ code: 'E03' }] };
const about = (words) => (mail) => mail.subject.includes(words);

const smtp = await startSmtp();
after(smtp.close);

const limits = { alertMails: { max: 1, within: HOUR } };

onBothBackends('Alerts by email', { env: smtp.env, limits }, (context) => {
  const waitingFor = ({ user }) =>
    context.server.services.db.all('SELECT * FROM mails WHERE user_id = ?', [user.id]);
  const noneWaitFor = (client) => until(async () => (await waitingFor(client)).length === 0);

  async function mailedHome() {
    const home = await context.server.home({ raw: true, autoAnswer: true });
    const inbox = await smtp.confirm(home.owner);
    await noneWaitFor(home.owner);
    return { ...home, server: context.server, inbox };
  }

  it('mails no alarm until the link is confirmed, which opening it does not do', async () => {
    const { server } = context;
    const { owner, unit } = await server.home({ raw: true });
    const feed = await subscribe(owner);
    assert.equal((await owner.call('POST', '/me/alerts/email')).status, 202);
    const mail = await smtp.inboxOf(owner).next();
    const { origin, pathname, search } = linkIn(mail, 'confirm-email');
    assert.equal(origin, PUBLIC_URL);
    await server.anonymous.call('GET', pathname + search);
    await unit.report(E03);
    await feed.next(/E03/);
    await noneWaitFor(owner);
    assert.equal(smtp.inboxOf(owner).items.length, 1);

    const confirm = () =>
      server.anonymous.call('POST', '/auth/confirm-email', { token: tokenIn(mail) });
    assert.equal((await confirm()).status, 204);
    assertRefused(await confirm(), 400, 'invalid');
    await alertsWhen(owner, ({ email }) => email.status === 'on' && email.lastSuccessAt);
  });

  it('keeps names as text in the subject and the body', async () => {
    const { owner, unit, system, inbox } = await mailedHome();
    await owner.patch(`/systems/${system.id}`, { name: '<b>家</b>\r\nBcc: x@example.com' });
    await owner.patch(`/zones/${system.zones[0].id}`, { name: '=?utf-8?q?x?= غرفة 🛁' });
    await unit.report({ faults: [{ code: 'E04', zone: 1 }] });
    const mail = await inbox.next(about('E04'));
    const title = '<b>家</b> Bcc: x@example.com · Damper stuck (E04) in =?utf-8?q?x?= غرفة 🛁';
    assert.deepEqual([mail.subject, mail.html, mail.bcc], [title, false, undefined]);
    assert.ok(mail.text.startsWith(title));
    assert.equal(linkIn(mail, 'alarms').searchParams.get('systemId'), system.id);
  });

  it('stops by a mail’s link, by its Unsubscribe button, or from the app', async () => {
    const { server, owner, inbox } = await mailedHome();
    const link = linkIn(inbox.items[0], 'stop-email');
    assert.equal(inbox.items[0].headers.get('list').unsubscribe.url, link.href);
    const form = { 'content-type': 'application/x-www-form-urlencoded' };
    for (const stop of [
      () =>
        server.anonymous.call('POST', '/auth/stop-email', Object.fromEntries(link.searchParams)),
      () =>
        server.anonymous.call(
          'POST',
          link.pathname + link.search,
          'List-Unsubscribe=One-Click',
          form,
        ),
      () => owner.call('DELETE', '/me/alerts/email'),
    ]) {
      await smtp.confirm(owner);
      assert.equal((await stop()).status, 204);
      assert.equal((await owner.post('/me/alerts/test')).email.status, 'off');
    }
    await noneWaitFor(owner);
    assert.ok(inbox.items.every(about('Confirm')));
  });

  it('tries again after 15 s, doubling to 15 minutes, and gives up after a day', async (t) => {
    const { server } = context;
    const owner = await server.signUp();
    await smtp.confirm(owner);
    await noneWaitFor(owner);
    smtp.down = true;
    t.after(() => (smtp.down = false));
    await owner.post('/me/alerts/test');
    for (const [at, seconds] of [15, 30, 60, 120, 240, 480, 900, 900].entries()) {
      const mail = await until(async () =>
        (await waitingFor(owner)).find(({ failures }) => failures === at + 1),
      );
      const { email } = await owner.get('/me/alerts');
      assert.ok(
        Math.abs(mail.due_at - Date.parse(email.lastFailureAt) - seconds * SECOND) < 5 * SECOND,
      );
      server.clock.skip(seconds * SECOND);
    }
    server.clock.skip(DAY);
    await noneWaitFor(owner);
  });

  it('sends what failed once it can, after a restart too, but not to one who was removed', async () => {
    const home = await mailedHome();
    const { server, owner, unit, system, inbox } = home;
    const member = await letIn(server, home);
    await smtp.confirm(member);
    smtp.down = true;
    await unit.report(E03);
    for (const person of [owner, member]) await alertsWhen(person, ({ email }) => email.failure);
    await owner.delete(`/systems/${system.id}/members/${member.user.id}`);
    await server.restart();
    smtp.down = false;
    server.clock.skip(MINUTE);
    await inbox.next(about('E03'));
    await alertsWhen(owner, ({ email }) => !email.failure);
    await noneWaitFor(member);
    assert.ok(!smtp.inboxOf(member).items.some(about('E03')));
  });

  it('lets no mail overtake one that waits for its next try', async () => {
    const { owner, unit, inbox } = await mailedHome();
    smtp.down = true;
    await unit.report(E03);
    await alertsWhen(owner, ({ email }) => email.failure);
    smtp.down = false;
    await owner.post('/me/alerts/test');
    assert.match((await inbox.next()).subject, /E03/);
    assert.match((await inbox.next()).subject, /Test/);
  });

  it('holds up no other mail, feed, command or stop for a mailbox that stalls', async () => {
    const [slow, other] = [await mailedHome(), await mailedHome()];
    const feed = await subscribe(slow.owner);
    smtp.stalled.add(slow.owner.email);
    await times(10, () => slow.owner.post('/me/alerts/test'));
    await Promise.all([slow.unit.report(E03), other.unit.report(E03)]);
    await Promise.all([feed.next(/E03/), other.inbox.next(about('E03'))]);
    const command = await slow.owner.command(slow.system, 'power', { power: false });
    assert.equal(command.status, 'confirmed');
    await context.server.stop();
    smtp.stalled.clear();
    await context.server.start();
    await slow.inbox.next(about('E03'));
  });

  it('limits confirmations and tests, and makes alerts past the limit wait', async () => {
    const { server, owner, unit, system, inbox } = await mailedHome();
    const ask = (count, path) => times(count, () => owner.call('POST', path));
    assert.deepEqual(tally(await ask(6, '/me/alerts/email')), { 202: 4, 429: 2 });
    assert.deepEqual(tally(await ask(11, '/me/alerts/test')), { 202: 10, 429: 1 });
    await unit.report(E03);
    await inbox.next(about('E03'));
    server.clock.skip(10 * MINUTE);
    await alertsWhen(owner, ({ email }) => /too many/.test(email.failure));
    // Or a reminder could take the next hour's one mail.
    await owner.post(`/systems/${system.id}/alarms/ack`);
    server.clock.skip(HOUR);
    await inbox.next(about('· Unit offline'));
    assert.doesNotMatch(server.log(), /"level":"error"/);
  });
});
