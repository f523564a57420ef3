import { isUrgent } from '#core';
import { newToken } from '../secrets.js';

/**
 * A notice is one message to one person, the same on every channel.
 *
 * @typedef {object} Notice
 * @property {string} id
 * @property {number} at
 * @property {string | null} systemId Null if it is about the account
 * @property {string} title
 * @property {string} message
 * @property {'urgent' | 'normal' | 'quiet'} tone
 * @property {number} rank Where notices have to wait, the lowest goes first
 * @property {string} path The page of the app that it leads to
 * @property {string} [thread] The same in notices about the same alarms
 */

// A power cut takes thousands of units offline at once, and must not hold up anything else.
export const RANK = { frost: 0, other: 1, offline: 2 };

export const isFrost = ({ origin, code }) => origin === 'server' && ['Z05', 'Z08'].includes(code);

export function rankOf(alarms) {
  if (alarms.some(isFrost)) return RANK.frost;
  return alarms.every(({ code }) => code === 'S01') ? RANK.offline : RANK.other;
}

export const gravestFirst = (a, b) => isFrost(b) - isFrost(a) || isUrgent(b) - isUrgent(a);

// ntfy tells an id from a time by its 12 characters.
export const newNoticeId = () => newToken().slice(0, 12);

/** @returns {Notice} */
export const newNotice = (at, fields) => ({
  id: newNoticeId(),
  at,
  systemId: null,
  tone: 'normal',
  rank: RANK.other,
  path: '/app/settings',
  ...fields,
});
