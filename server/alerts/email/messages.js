import { DAY, HOUR } from '#core';

export const STOP_PAGE = '/app/stop-email';

/** The mails that carry a link with a token, by their kind. */
export const LINK_MAILS = {
  confirm: {
    lasts: DAY,
    page: '/app/confirm-email',
    subject: 'Confirm your address for Zone Control alerts',
    text: (link) =>
      `To get your heating and cooling alarms at this address, open this link within a day and press Confirm:\n\n${link}\n\n` +
      'If you did not ask for this, do nothing, and you will get no alerts.',
  },
  reset: {
    lasts: HOUR,
    page: '/app/reset-password',
    subject: 'Reset your Zone Control password',
    text: (link) =>
      `To choose a new password, open this link. It works once, for an hour:\n\n${link}\n\n` +
      'If you did not ask for this, do nothing, and your password stays as it is.',
  },
};

function contentOf({ kind, notice, token }, publicUrl) {
  if (kind === 'alert') {
    const { title, message, path } = notice;
    return { subject: title, body: `${title}\n\n${message}\n\nOpen the app:\n${publicUrl}${path}` };
  }
  const { subject, text, page } = LINK_MAILS[kind];
  return { subject, body: text(`${publicUrl}${page}?token=${token}`) };
}

/** A stored mail as nodemailer takes it. It is plain text, so a name can never become markup. */
export function messageOf(mail, publicUrl) {
  const { email, stopKey, notice } = mail;
  const { subject, body } = contentOf(mail, publicUrl);
  const stopLink = `${publicUrl}${STOP_PAGE}?key=${stopKey}`;
  return {
    to: { name: '', address: email },
    subject,
    text: `${body}\n\n-- \nTo stop Zone Control’s alerts to this address:\n${stopLink}\n`,
    // The same at each try, so that a mailbox can drop a repeat, and sorts a late one rightly.
    messageId: `<${notice.id}.${notice.at}@${new URL(publicUrl).hostname}>`,
    date: new Date(notice.at),
    priority: notice.tone === 'urgent' ? 'high' : 'normal',
    list: { unsubscribe: stopLink },
    headers: {
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
  };
}
