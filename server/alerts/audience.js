import { peopleWhoMay } from '../storage/members.js';

export const audienceOf = (db, systemId, now) => peopleWhoMay(db, systemId, 'seeAlarms', now);

/** Channels ask as they deliver: a person may have lost the system since the notice was made. */
export async function mayBeTold({ db, now }, userId, { systemId }) {
  if (systemId === null) return true;
  return (await audienceOf(db, systemId, now())).some(({ id }) => id === userId);
}
