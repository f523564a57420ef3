import { DAY, HOUR, SECOND } from '#core';

export const ALERT_LIMITS = {
  alertTests: { max: 10, within: HOUR, what: 'tests' },
  newFeeds: { max: 20, within: HOUR, what: 'new feeds' },
  confirmationMails: { max: 5, within: DAY, what: 'emails to this address' },
  resetMails: { max: 3, within: HOUR, what: 'emails to this address' },
  mailRequests: { max: 60, within: HOUR, what: 'emails asked for from this address' },
  alertMails: { max: 60, within: HOUR },
  noticesPerSystem: 1000,
  noticesKept: 7 * DAY,
  readersPerFeed: 8,
  // The ntfy app gives up on a stream after 77 s of silence, and many proxies after 60.
  feedKeepalive: 45 * SECOND,
};
