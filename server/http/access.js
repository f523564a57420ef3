import { ACTIONS, Refusal, covers, found, roleMay, systemIdOf, tokenMay } from '#core';
import { sessionOf } from '../accounts/sessions.js';
import { alarmById } from '../storage/records.js';

export const isId = (value) => /^[\w-]+$/.test(value);

const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

const forbidden = (message) => new Refusal('forbidden', message);

/** Throws unless the caller may do `action`: not found if they may not even see the thing. */
export function demand({ access, grant }, action) {
  if (grant && !roleMay(grant.role, action)) {
    found(roleMay(grant.role, ACTIONS[action].seenWith ?? action), 'Address');
    if (action === 'leave') throw forbidden('An owner cannot leave. Hand the system over first');
    throw forbidden(`A ${grant.role} cannot do this. Ask the system’s owner`);
  }
  if (access && !tokenMay(access, action)) {
    throw forbidden(
      tokenMay('control', action) ? 'This API token can only read' : 'No API token can do this',
    );
  }
}

/** The system that a route's parameters lead to, and what to call the thing that was asked for. */
async function subjectOf(db, params) {
  const { systemId, zoneId, outletId, alarmId } = params;
  if (!Object.values(params).every(isId)) return [undefined, 'Address'];
  if (systemId !== undefined) return [systemId, 'System'];
  if (zoneId !== undefined) return [systemIdOf(zoneId), 'Zone'];
  if (outletId !== undefined) return [systemIdOf(outletId), 'Outlet'];
  if (alarmId !== undefined) return [(await alarmById(db, alarmId))?.systemId, 'Alarm'];
  return [];
}

/** The hook ahead of every route that is not open, before the body is read. It sets `session`. */
export const checkAccess = (services, action) => async (request) => {
  const { params } = request;
  const [systemId, what] = await subjectOf(services.db, params);
  const session = await sessionOf(services, bearerOf(request), systemId);
  if (!action) throw forbidden('Nobody may use this address');
  const part = params.zoneId ?? params.outletId;
  if (what) found(session.grant && (!part || covers(session.grant, part)), what);
  demand(session, params.userId === session.user.id ? 'leave' : action);
  request.session = session;
};
