import { Socket } from 'node:net';
import { SECOND, isThisMachine } from '#core';
import { reasonOf } from '../../errors.js';

export function transportOptions(smtpUrl) {
  const { hostname, username, password } = new URL(smtpUrl);
  const isLocal = isThisMachine(hostname);
  return {
    url: smtpUrl,
    requireTLS: Boolean(username || password) && !isLocal,
    // A mail server on this machine seldom has a certificate that names it so, and needs none.
    tls: { rejectUnauthorized: !isLocal },
    connectionTimeout: 15 * SECOND,
    greetingTimeout: 30 * SECOND,
    socketTimeout: 60 * SECOND,
  };
}

/** For the owner. The SMTP server's own words may name the operator's hosts and login. */
function failureOf({ code, responseCode }) {
  if (code === 'EAUTH') return 'The mail server refused this server’s login';
  if (code === 'ETLS') return 'There is no secure connection to the mail server';
  if (code === 'EENVELOPE') return 'The mail server refused the address';
  return responseCode ? 'The mail server refused the email' : 'The mail server cannot be reached';
}

/** The operator's SMTP server. */
export async function connectSmtp({ settings: { smtpUrl, mailFrom }, log }) {
  const { createTransport } = await import('nodemailer');
  const transport = createTransport(transportOptions(smtpUrl), { from: mailFrom });
  const logged = new Set();

  function noteFailure(error) {
    const failure = failureOf(error);
    if (!logged.has(failure)) {
      log.warn(`Cannot send email. Check HVAC_SMTP_URL and HVAC_MAIL_FROM: ${reasonOf(error)}`);
    }
    logged.add(failure);
    return failure;
  }

  return {
    /** Logs a wrong host or login. The heating must be served all the same, so it stops nothing. */
    check(signal) {
      // `verify` takes no signal, and a silent mail server must not hold up a stop.
      const socket = new Socket({ signal }).on('error', () => undefined);
      const options = { ...transportOptions(smtpUrl), socket };
      return createTransport(options)
        .verify()
        .catch((error) => signal.aborted || noteFailure(error));
    },

    /** Resolves to null once the server has taken the message, or else to why it has not. */
    async send(message, signal) {
      try {
        await transport.sendMail({ ...message, signal });
        logged.clear();
        return null;
      } catch (error) {
        return signal.aborted ? 'The server stopped while it was sending' : noteFailure(error);
      }
    },
  };
}
