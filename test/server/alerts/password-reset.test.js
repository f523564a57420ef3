import assert from 'node:assert/strict';
import { after, it } from 'node:test';
import { HOUR } from '#core';
import { onBothBackends } from '../../support/backends.js';
import { assertRefused, signIn } from '../../support/client.js';
import { subscribe } from '../../support/feed.js';
import { startSmtp, tokenIn } from '../../support/smtp.js';
import { until } from '../../support/wait.js';
import { tally, times } from '../support/calls.js';

const newPassword = 'a brand new password';
const isReset = ({ subject }) => subject.startsWith('Reset');

const smtp = await startSmtp();
after(smtp.close);

onBothBackends('Forgot password', { env: smtp.env }, (context) => {
  const post = (path, body) => context.server.anonymous.call('POST', path, body);
  const reset = (token) => post('/auth/reset', { token, newPassword });

  async function linkFor(owner) {
    await post('/auth/forgot', { email: ` ${owner.email.toUpperCase()}` });
    return tokenIn(await smtp.inboxOf(owner).next(isReset));
  }

  it('mails a link that works once, and ends sessions, the feed and other links', async () => {
    const owner = await context.server.signUp();
    await smtp.confirm(owner);
    const feed = await subscribe(owner);
    const [earlier, token] = [await linkFor(owner), await linkFor(owner)];
    assertRefused(await post('/auth/reset', { token, newPassword: 'short' }), 400, 'invalid');
    assert.deepEqual(tally(await times(3, () => reset(token))), { 204: 1, 400: 2 });
    assertRefused(await reset(earlier), 400, 'invalid');
    assertRefused(await owner.call('GET', '/me'), 401, 'unauthorized');
    await feed.next(/stopped/);
    await signIn(owner.url, { email: owner.email, password: newPassword });
  });

  it('takes no link after an hour, and no confirmation link', async () => {
    const owner = await context.server.signUp();
    const inbox = await smtp.confirm(owner);
    await owner.post('/me/alerts/email');
    assertRefused(await reset(tokenIn(await inbox.next())), 400, 'invalid');
    const token = await linkFor(owner);
    context.server.clock.skip(HOUR);
    assertRefused(await reset(token), 400, 'invalid');
  });

  it('answers alike for every address, and mails only a confirmed one, three times an hour', async () => {
    const { server } = context;
    const [confirmed, unconfirmed] = await times(2, () => server.signUp());
    await smtp.confirm(confirmed);
    await confirmed.delete('/me/alerts/email');
    await unconfirmed.post('/me/alerts/email');
    const people = [confirmed, unconfirmed, { email: 'nobody@example.com' }];
    const answers = await times(15, (at) => post('/auth/forgot', { email: people[at % 3].email }));
    assert.deepEqual(tally(answers), { 202: 15 });
    await until(async () => !(await server.services.db.one('SELECT id FROM mails')));
    const counts = people.map((person) => smtp.inboxOf(person).items.filter(isReset).length);
    assert.deepEqual(counts, [3, 0, 0]);
  });
});
