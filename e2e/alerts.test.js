import assert from 'node:assert/strict';
import { after } from 'node:test';
import { readFeed } from '../test/support/feed.js';
import { linkIn, startSmtp } from '../test/support/smtp.js';
import {
  fill,
  radio,
  sees,
  seesNo,
  settlesOn,
  signIn,
  tab,
  tap,
  text,
  toggle,
} from './support/actions.js';
import { browserTest } from './support/suite.js';

const HINT = 'No alert is sent to you while the app is closed.';

const smtp = await startSmtp();
after(smtp.close);

const withEmail = (name, body) => browserTest(name, body, { env: smtp.env });

function follow(page, mail, screen) {
  const { pathname, search } = linkIn(mail, screen);
  return page.goto(new URL(pathname + search, page.url()).href);
}

browserTest(
  'the hint leads to the phone feed, and goes once that works or is dismissed',
  async ({ server, phone }) => {
    const { owner } = await server.home();
    const page = await phone({ owner });
    await tap(page, 'Set up alerts');
    await sees(page, 'This server sends no email');
    await tap(page, 'Subscribe with ntfy');
    await page.getByRole('img', { name: /^QR code/ }).waitFor();
    const topic = await text(page, /^[\da-f]{32}$/).innerText();
    const reader = await readFeed(server.url, topic, '?since=all');
    await reader.next(/Test/);
    await sees(page, 'A phone is connected');
    await tap(page, 'Done');
    await tap(page, 'Send a test');
    await reader.next(/Test/);
    await sees(page, /Connected\. Last delivered/);
    await radio(page, 'Urgent only').click();
    await settlesOn(radio(page, 'Urgent only'), true);
    await tab(page, 'Systems').click();
    await sees(page, 'Add system');
    await seesNo(page, HINT);

    await owner.delete('/me/alerts/feed');
    await page.goto(`${server.url}/app/alarms`);
    await tap(page, 'Hide this hint');
    await seesNo(page, HINT);
  },
);

withEmail(
  'an address is confirmed, gets an alarm that links to it, and is stopped',
  async ({ server, phone }) => {
    const { owner, unit } = await server.home();
    const inbox = smtp.inboxOf(owner);
    const page = await phone({ owner, path: 'settings' });
    await toggle(page, 'Alerts by email').click();
    await sees(page, 'Not on yet');
    await follow(page, await inbox.next(), 'confirm-email');
    await sees(page, 'Confirm that you want');
    assert.equal((await owner.get('/me/alerts')).email.status, 'pending');
    await tap(page, 'Confirm');
    await sees(page, 'Your address is confirmed');

    unit.raiseFault('E03');
    const mail = await inbox.next();
    await follow(page, mail, 'alarms');
    await page.getByRole('article', { name: 'E03' }).waitFor();
    await follow(page, mail, 'stop-email');
    await tap(page, 'Stop the emails');
    await sees(page, 'The emails have stopped');
    assert.equal((await owner.get('/me/alerts')).email.status, 'off');
  },
);

withEmail('a forgotten password is reset by a link that works once', async ({ server, phone }) => {
  const owner = await server.signUp();
  const inbox = await smtp.confirm(owner);
  const [signedOut, signedIn] = [await phone(), await phone({ owner })];
  await fill(signedOut, { Email: owner.email });
  await tap(signedOut, 'Forgot password');
  await tap(signedOut, 'Send a link');
  await sees(signedOut, 'a link is on its way');
  const mail = await inbox.next();
  const password = 'a brand new password';
  for (const [page, outcome] of [
    [signedIn, 'Your password is set'],
    [signedOut, 'This link has been used'],
  ]) {
    await follow(page, mail, 'reset-password');
    await fill(page, { 'New password': password });
    await tap(page, 'Set the password');
    await sees(page, outcome);
    await tap(page, 'Open the app');
    await signIn(page, { email: owner.email, password });
    await sees(page, 'No systems yet');
  }
});
