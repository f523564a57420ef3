import { commandView } from '#core';
import { logFailure } from '../chores.js';
import { systemById } from '../storage/systems.js';
import { alarmOf, stateOf } from '../systems/views.js';
import { createTurns } from '../turns.js';
import { CLOSE } from './socket.js';

/** The open sockets of this process, by owner. */
export function createLive({ db, now, limits, log }) {
  const audiences = new Map();
  const inTurn = createTurns();

  function sendAll({ clients }, event) {
    const text = JSON.stringify(event);
    for (const client of clients) client.send(text);
  }

  const closeAll = ({ clients }) => clients.forEach((client) => client.close(CLOSE.reconnect));

  const SHOW = {
    state(audience, _notice, system) {
      // Notices from several processes may cross, and a state must never follow a newer one.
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

  async function showLoaded(audience, notice) {
    if (notice.type !== 'state' && notice.type !== 'alarm') {
      return SHOW[notice.type](audience, notice);
    }
    const system = await systemById(db, notice.systemId);
    return system && SHOW[notice.type](audience, notice, system);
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

    /** Shows a notice to its owner's sockets. One from another process comes with no `system`. */
    show(notice, system) {
      const audience = audiences.get(notice.ownerId);
      if (!audience) return undefined;
      if (system) return SHOW[notice.type](audience, notice, system);
      return inTurn(notice.ownerId, () => showLoaded(audience, notice)).catch((error) => {
        logFailure(log, 'pass on a notice', error);
        closeAll(audience);
      });
    },

    /** Apps load everything afresh when they reconnect, which makes up for missed events. */
    reconnectAll: () => audiences.forEach(closeAll),
  };
}
