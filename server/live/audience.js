import { roleMay } from '#core';
import { OWNERS_GRANT, isCurrent } from '../storage/members.js';
import { alarmOf, commandOf, stateOf } from '../systems/views.js';

/** One account's sockets on this process, and what may be said to them. */
export function createAudience(userId, now) {
  const clients = new Set();
  const revisions = new Map();

  function sendAll(event) {
    const text = JSON.stringify(event);
    for (const client of clients) client.send(text);
  }

  function grantOn(systemId, ownerId) {
    if (ownerId === userId) return OWNERS_GRANT;
    const grant = audience.memberships.get(systemId);
    return grant && isCurrent(grant, now()) ? grant : null;
  }

  const SHOW = {
    state(_announcement, system) {
      const grant = grantOn(system.id, system.ownerId);
      // Announcements from several processes may cross, and a state must never follow a newer one.
      if (!grant || system.revision <= revisions.get(system.id)) return;
      revisions.set(system.id, system.revision);
      sendAll({ type: 'state', state: stateOf(system, now(), grant) });
    },
    command({ systemId, ownerId, command }) {
      const grant = grantOn(systemId, ownerId);
      for (const client of clients) {
        const shown = grant && commandOf(command, grant, client.user);
        if (shown) client.send(JSON.stringify({ type: 'command', command: shown }));
      }
    },
    alarm({ alarm }, system) {
      if (!roleMay(grantOn(system.id, system.ownerId)?.role, 'seeAlarms')) return;
      for (const client of clients) {
        client.send(JSON.stringify({ type: 'alarm', alarm: alarmOf(alarm, system, client.user) }));
      }
    },
    removed({ systemId }) {
      revisions.set(systemId, Infinity);
      sendAll({ type: 'removed', systemId });
    },
  };

  const audience = {
    userId,
    clients,
    /** The account's grants in other people's systems, by system id. */
    memberships: new Map(),
    /** How much work is waiting on the database, and the timer for a guest's end. */
    queued: 0,
    expiry: null,
    show: (announcement, system) => SHOW[announcement.type]?.(announcement, system),

    /** Says what a change of role leaves of a system, which may itself be gone. */
    showAfresh(systemId, system) {
      if (revisions.get(systemId) === Infinity) return;
      revisions.delete(systemId);
      if (system && grantOn(systemId, system.ownerId)) SHOW.state(null, system);
      else sendAll({ type: 'removed', systemId });
    },
  };
  return audience;
}
