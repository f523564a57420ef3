import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createInbox, freePort } from './wait.js';

export const PUBLIC_URL = 'https://home.example.com';

export const linkIn = (mail, page) => new URL(mail.text.match(`http\\S+/app/${page}\\S+`)[0]);

export const tokenIn = (mail) => /token=(\w+)/.exec(mail.text)[1];

/**
 * A real SMTP server on loopback, and the `env` that points a server at it. A test may set `down`,
 * or add to `stalled` the addresses whose mails get no answer.
 */
export async function startSmtp(options) {
  const port = await freePort();
  const inboxes = new Map();
  const smtp = {
    env: {
      HVAC_SMTP_URL: `smtp://127.0.0.1:${port}`,
      HVAC_MAIL_FROM: 'Heating <heating@example.com>',
      HVAC_PUBLIC_URL: PUBLIC_URL,
    },
    down: false,
    stalled: new Set(),
    inboxOf({ email }) {
      if (!inboxes.has(email)) inboxes.set(email, createInbox());
      return inboxes.get(email);
    },
    /** Switches a client's alerts by email on, and resolves to its inbox. */
    async confirm(client) {
      await client.post('/me/alerts/email');
      const mail = await smtp.inboxOf(client).next(({ subject }) => subject.startsWith('Confirm'));
      await client.post('/auth/confirm-email', { token: tokenIn(mail) });
      return smtp.inboxOf(client);
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };

  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(smtp.down ? Object.assign(new Error('Try later'), { responseCode: 421 }) : null),
    onRcptTo: ({ address }, _session, done) => smtp.stalled.has(address) || done(),
    onData(stream, { envelope }, done) {
      const inbox = smtp.inboxOf({ email: envelope.rcptTo[0].address });
      simpleParser(stream).then((mail) => {
        inbox.items.push({ ...mail, arrivedAt: Date.now() });
        done();
      }, done);
    },
    ...options,
  });
  // A server that is killed resets its connections.
  server.on('error', () => undefined);
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return smtp;
}
