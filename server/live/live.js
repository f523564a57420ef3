import { commandView } from '#core';
import { logFailure } from '../jobs.js';
import { systemById } from '../storage/systems.js';
import { alarmOf, stateOf } from '../systems/views.js';
import { createMutex } from '../mutex.js';
import { CLOSE } from './socket.js';

/** The open sockets of this process, by owner. */
export function createLive({ db, now, limits, log }) {
  const audiences = new Map();
  const exclusively = createMutex();

  function sendAll({ clients }, event) {
    const text = JSON.stringify(event);
    for (const client of clients) client.send(text);
  }

  const closeAll = ({ clients }) => clients.forEach((client) => client.close(CLOSE.reconnect));

  const SHOW = {
    state(audience, _announcement, system) {
      // Announcements from several processes may cross, and a state must never follow a newer one.
      if (system.revision <= audience.revisions.get(system.id)) return;
      audience.revisions.set(system.id, system.revision);
      sendAll(audience, { type: 'state', state: stateOf(system, now()) });
    },
    command: (audience, { command }) =>
      sendAll(audience, { type: 'command', command: commandView(command) }),
    alarm({ clients }, { alarm }, system) {
      for (const client of clients) {
        client.send(JSON.stringify({ type: 'alarm', alarm: alarmOf(alarm, system, client.user) }));
      }
    },
    removed(audience, { systemId }) {
      audience.revisions.set(systemId, Infinity);
      sendAll(audience, { type: 'removed', systemId });
    },
    account: ({ clients }) => Promise.all([...clients].map((client) => client.refresh())),
  };

  async function showLoaded(audience, announcement) {
    if (announcement.type !== 'state' && announcement.type !== 'alarm') {
      return SHOW[announcement.type](audience, announcement);
    }
    const system = await systemById(db, announcement.systemId);
    return system && SHOW[announcement.type](audience, announcement, system);
  }

  return {
    /** Returns the function by which the client leaves. */
    join(client) {
      const ownerId = client.user.id;
      const audience = audiences.get(ownerId) ?? { clients: new Set(), revisions: new Map() };
      const { clients } = audience;
      audiences.set(ownerId, audience);
      clients.add(client);
      if (clients.size > limits.socketsPerAccount) {
        const [oldest] = clients;
        clients.delete(oldest);
        oldest.close(CLOSE.tryLater);
      }
      return () => {
        if (clients.delete(client) && clients.size === 0) audiences.delete(ownerId);
      };
    },

    /** Shows an announcement to its owner's sockets. One from another process comes with no `system`. */
    show(announcement, system) {
      const audience = audiences.get(announcement.ownerId);
      if (!audience) return undefined;
      if (system) return SHOW[announcement.type](audience, announcement, system);
      return exclusively(announcement.ownerId, () => showLoaded(audience, announcement)).catch(
        (error) => {
          logFailure(log, 'pass on an announcement', error);
          closeAll(audience);
        },
      );
    },

    /** Apps load everything afresh when they reconnect, which makes up for missed events. */
    reconnectAll: () => audiences.forEach(closeAll),
  };
}
