/** A route that needs no sign-in. */
export const OPEN = 'open';

// A command and a change to a system ask the table again once their bodies are read.
const ROUTES_BY_ACTION = {
  [OPEN]: [
    'GET /health',
    'POST /auth/register',
    'POST /auth/login',
    'POST /auth/confirm-email',
    'POST /auth/forgot',
    'POST /auth/reset',
    'POST /auth/stop-email',
  ],
  manageAccount: [
    'POST /auth/logout',
    'POST /auth/password',
    'DELETE /account',
    'GET /me',
    'PATCH /me',
    'GET /me/alerts',
    'PATCH /me/alerts',
    'POST /me/alerts/feed',
    'DELETE /me/alerts/feed',
    'POST /me/alerts/email',
    'DELETE /me/alerts/email',
    'POST /me/alerts/test',
    'GET /me/tokens',
    'POST /me/tokens',
    'DELETE /me/tokens/:tokenId',
    'POST /systems',
    'POST /invitations/accept',
  ],
  seeSystem: [
    'GET /systems',
    'GET /systems/:systemId/state',
    'GET /systems/:systemId/commands/:commandId',
  ],
  controlZones: ['POST /systems/:systemId/commands'],
  rename: ['PATCH /systems/:systemId', 'PATCH /zones/:zoneId', 'PATCH /outlets/:outletId'],
  seePlan: ['GET /zones/:zoneId/schedule'],
  editPlan: [
    'PUT /zones/:zoneId/schedule',
    'POST /zones/:zoneId/schedule/copy',
    'POST /systems/:systemId/cool-targets',
    'PUT /systems/:systemId/away',
    'DELETE /systems/:systemId/away',
  ],
  seePresets: ['GET /systems/:systemId/presets'],
  editPresets: [
    'POST /systems/:systemId/presets',
    'PATCH /systems/:systemId/presets/:presetId',
    'DELETE /systems/:systemId/presets/:presetId',
  ],
  seeHistory: [
    'GET /systems/:systemId/history',
    'GET /systems/:systemId/history.csv',
    'GET /systems/:systemId/runtime',
    'GET /systems/:systemId/balance',
    'GET /systems/:systemId/activity',
  ],
  seeAlarms: ['GET /systems/:systemId/alarms', 'GET /alarms/:alarmId/report'],
  acknowledge: ['POST /systems/:systemId/alarms/ack', 'POST /alarms/:alarmId/ack'],
  seePeople: ['GET /systems/:systemId/members'],
  managePeople: [
    'GET /systems/:systemId/invitations',
    'POST /systems/:systemId/invitations',
    'DELETE /systems/:systemId/invitations/:invitationId',
    // With the caller's own id, this one is `leave`.
    'DELETE /systems/:systemId/members/:userId',
    'POST /systems/:systemId/transfer',
  ],
  removeSystem: ['DELETE /systems/:systemId'],
};

/** A route's action in `core/access.js`, or OPEN. One that has neither is refused to everyone. */
export const actionOfRoute = ({ method, url }) =>
  Object.keys(ROUTES_BY_ACTION).find((action) =>
    ROUTES_BY_ACTION[action].includes(`${method} ${url}`),
  );
