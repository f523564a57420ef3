import { found, systemIdOf } from '#core';
import { sessionOf } from '../accounts/sessions.js';
import { alarmById } from '../storage/records.js';

export const isId = (value) => /^[\w-]+$/.test(value);

const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** The system that a route's parameters lead to, and what to call the thing that was asked for. */
async function subjectOf(db, { systemId, zoneId, outletId, alarmId }) {
  if (systemId !== undefined) return [systemId, 'System'];
  if (zoneId !== undefined) return [systemIdOf(zoneId), 'Zone'];
  if (outletId !== undefined) return [systemIdOf(outletId), 'Outlet'];
  return [found(await alarmById(db, alarmId), 'Alarm').systemId, 'Alarm'];
}

/**
 * The hook ahead of every route that is not `open`, before the body is read. It sets the request's
 * `session` and, if the address names anything, the `systemRef` of the owner's system that holds it.
 */
export const checkAccess = (services) => async (request) => {
  request.session = await sessionOf(services, bearerOf(request));
  const ids = Object.values(request.params);
  if (ids.length === 0) return;
  found(ids.every(isId), 'Address');
  const [systemId, what] = await subjectOf(services.db, request.params);
  request.systemRef = found(
    await services.systems.systemRefOf(request.session.user.id, systemId),
    what,
  );
};
