import moment from 'moment';
import { dayAndClock } from './timeText';

const onThisClock = (isoTime, now) => dayAndClock(moment(isoTime).format(), now);

/** The link that makes the ntfy app subscribe. */
export function subscribeLink(serverUrl, topic) {
  const secure = serverUrl.startsWith('https:') ? '' : '&secure=false';
  return `${serverUrl.replace(/^https?/, 'ntfy')}/${topic}?display=Zone%20Control${secure}`;
}

export const reachesClosedApp = ({ feed, email }) =>
  Boolean(feed?.connected) || (email.status === 'on' && !email.failure);

// A channel's status is `{text, tone}`.

export function feedStatus(feed, now) {
  if (!feed) return { text: 'Not set up.', tone: 'caption' };
  if (!feed.lastReadAt) return { text: 'No phone has connected yet.', tone: 'warning' };
  const last = feed.lastSuccessAt ? ` Last delivered ${onThisClock(feed.lastSuccessAt, now)}.` : '';
  return feed.connected
    ? { text: `Connected.${last}`, tone: 'online' }
    : { text: `Not connected since ${onThisClock(feed.lastReadAt, now)}.${last}`, tone: 'warning' };
}

export function emailStatus({ status, failure, lastFailureAt, lastSuccessAt }, now) {
  if (status === 'unavailable') {
    return {
      text: 'This server sends no email. Whoever runs it can set that up.',
      tone: 'caption',
    };
  }
  if (status === 'off') {
    return { text: 'Off. A confirmed address also lets you reset your password.', tone: 'caption' };
  }
  if (failure) {
    return { text: `Failed ${onThisClock(lastFailureAt, now)}. ${failure}.`, tone: 'fault' };
  }
  if (status === 'pending') {
    return {
      text: 'Not on yet. Open the link in the email to confirm your address.',
      tone: 'warning',
    };
  }
  const last = lastSuccessAt ? ` Last sent ${onThisClock(lastSuccessAt, now)}.` : '';
  return { text: `On.${last}`, tone: 'online' };
}
