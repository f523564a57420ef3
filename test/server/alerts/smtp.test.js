import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, it } from 'node:test';
import { createTransport } from 'nodemailer';
import { transportOptions } from '../../../server/alerts/email/smtp.js';
import { assertRefused } from '../../support/client.js';
import { certificateFor, serverFor } from '../../support/scoped.js';
import { startSmtp } from '../../support/smtp.js';
import { until } from '../../support/wait.js';

const PASSWORD = 'p@ss/word#1';

/** An SMTP server that wants a login, and the `logins` that it has been offered. */
async function guardedSmtp(t, options) {
  const logins = [];
  function onAuth({ username, password }, { secure }, done) {
    logins.push({ password, secure });
    done(password === PASSWORD ? null : new Error('Wrong login'), { user: username });
  }
  const smtp = await startSmtp({ authOptional: false, onAuth, ...options });
  t.after(smtp.close);
  const urlWith = (password, scheme = 'smtp') =>
    smtp.env.HVAC_SMTP_URL.replace('smtp://', `${scheme}://me:${encodeURIComponent(password)}@`);
  return { smtp, logins, urlWith };
}

describe('The SMTP server', () => {
  for (const scheme of ['smtp', 'smtps']) {
    it(`is given its login over TLS with ${scheme}://`, async (t) => {
      const { cert, key } = await certificateFor(t);
      const tls = { cert: readFileSync(cert), key: readFileSync(key), secure: scheme === 'smtps' };
      const { smtp, logins, urlWith } = await guardedSmtp(t, { ...tls, disabledCommands: [] });
      const env = { ...smtp.env, HVAC_SMTP_URL: urlWith(PASSWORD, scheme) };
      await smtp.confirm(await (await serverFor(t, { env })).signUp());
      assert.deepEqual(logins.at(-1), { password: PASSWORD, secure: true });
    });
  }

  it('gets no password in the clear unless it is on this machine', async (t) => {
    const { logins, urlWith } = await guardedSmtp(t);
    // The options of another host, put to the test's own server.
    const options = { ...transportOptions('smtp://me:x@mail.example.com'), url: urlWith(PASSWORD) };
    await assert.rejects(createTransport(options).verify(), { code: 'ETLS' });
    assert.deepEqual([logins, options.tls.rejectUnauthorized], [[], true]);
  });

  it('is named at the start if it refuses the login, without the password', async (t) => {
    const { smtp, urlWith } = await guardedSmtp(t);
    const server = await serverFor(t, { env: { ...smtp.env, HVAC_SMTP_URL: urlWith('mistyped') } });
    await until(() => /Check HVAC_SMTP_URL.*Wrong login/.test(server.log()));
    assert.doesNotMatch(server.log(), /mistyped/);
  });

  it('is said to be missing where none is set', async (t) => {
    const owner = await (await serverFor(t)).signUp();
    assert.equal((await owner.get('/me/alerts')).email.status, 'unavailable');
    assertRefused(await owner.call('POST', '/me/alerts/email'), 409, 'unsupported');
    assertRefused(
      await owner.call('POST', '/auth/forgot', { email: owner.email }),
      409,
      'unsupported',
    );
  });
});
