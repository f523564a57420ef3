import {
  alertSettingsSchema,
  alertTestSchema,
  confirmEmailSchema,
  forgotPasswordSchema,
  passwordResetSchema,
  stopEmailSchema,
} from '#core';
import { forgotPassword, resetPassword } from '../../alerts/email/password-reset.js';

/** A handler that answers with the alert settings as they are after `change`. */
const settingsAfter =
  (change) =>
  async ({ alerts }, { session: { user }, body, address }) => {
    await change(alerts, { user, body, address });
    return alerts.settingsOf(user.id);
  };

export const ALERT_ROUTES = [
  {
    method: 'GET',
    url: '/me/alerts',
    summary: 'Which alarms reach a closed app, and how each channel is doing',
    answer: 'AlertSettings',
    handle: ({ alerts }, { session }) => alerts.settingsOf(session.user.id),
  },
  {
    method: 'PATCH',
    url: '/me/alerts',
    summary: 'Choose all alarms, or only urgent ones',
    body: alertSettingsSchema,
    answer: 'AlertSettings',
    handle: settingsAfter((alerts, { user, body }) => alerts.setLevel(user.id, body.level)),
  },
  {
    method: 'POST',
    url: '/me/alerts/feed',
    summary: 'Make a phone feed in place of the one before. Its topic is shown only here',
    status: 201,
    answer: 'NewFeed',
    refusals: ['too_many_requests'],
    handle: ({ alerts }, { session }) => alerts.feed.start(session.user.id),
  },
  {
    method: 'DELETE',
    url: '/me/alerts/feed',
    summary: 'End the phone feed',
    status: 204,
    handle: ({ alerts }, { session }) => alerts.feed.stop(session.user.id),
  },
  {
    method: 'POST',
    url: '/me/alerts/email',
    summary: 'Mail the link that switches alerts by email on',
    status: 202,
    answer: 'AlertSettings',
    refusals: ['unsupported', 'too_many_requests'],
    handle: settingsAfter((alerts, { user, address }) => alerts.email.start(user, address)),
  },
  {
    method: 'DELETE',
    url: '/me/alerts/email',
    summary: 'Stop alerts by email',
    status: 204,
    handle: ({ alerts }, { session }) => alerts.email.stop(session.user.id),
  },
  {
    method: 'POST',
    url: '/me/alerts/test',
    summary: 'Send a test on every channel that is on, or on one `channel`',
    body: alertTestSchema,
    status: 202,
    answer: 'AlertSettings',
    refusals: ['too_many_requests'],
    handle: settingsAfter((alerts, { user, body }) => alerts.sendTest(user.id, body?.channel)),
  },
  {
    method: 'POST',
    url: '/auth/confirm-email',
    summary: 'Confirm an address, with the token of the link that was mailed to it',
    body: confirmEmailSchema,
    status: 204,
    handle: ({ alerts }, { body }) => alerts.email.confirm(body.token),
  },
  {
    method: 'POST',
    url: '/auth/stop-email',
    summary: 'Stop alerts by email, with the key of the link at the foot of each',
    body: stopEmailSchema,
    status: 204,
    handle: ({ alerts }, { body }) => alerts.email.stopByKey(body.key),
  },
  {
    method: 'POST',
    url: '/auth/forgot',
    summary: 'Mail a password reset link, if the address has an account and was confirmed',
    body: forgotPasswordSchema,
    status: 202,
    refusals: ['unsupported', 'too_many_requests'],
    handle: (services, { body, address }) => forgotPassword(services, body.email, address),
  },
  {
    method: 'POST',
    url: '/auth/reset',
    summary: 'Set a new password with the token of a reset link, and end every session',
    body: passwordResetSchema,
    status: 204,
    handle: (services, { body }) => resetPassword(services, body),
  },
];
