import { logFailure } from '../jobs.js';
import { createMutex } from '../mutex.js';
import { systemById } from '../storage/systems.js';
import { createAudience } from './audience.js';
import { createMemberships } from './memberships.js';
import { CLOSE } from './socket.js';

/** The announcement that has an account's sockets check their sessions and memberships. */
export const accountChanged = (userId) => ({ type: 'account', ownerId: userId });

/** The open sockets of this process, by account. */
export function createLive({ db, now, limits, log }) {
  const audiences = new Map();
  const memberships = createMemberships({ db, now });
  const exclusively = createMutex();

  const closeAll = ({ clients }) => clients.forEach((client) => client.close(CLOSE.reconnect));

  /** Work that reads the database keeps its order, so that no event overtakes a loss of access. */
  function enqueue(audience, work) {
    audience.queued += 1;
    return exclusively(audience, work)
      .catch((error) => {
        logFailure(log, 'pass on an announcement', error);
        closeAll(audience);
      })
      .finally(() => (audience.queued -= 1));
  }

  async function refresh(audience, clients) {
    await Promise.all(clients.map((client) => client.refresh()));
    await memberships.reload(audience);
    // Every ping comes here, so only a stay that ends before the next needs a timer.
    const ends = [...audience.memberships.values()].map(({ until }) => until ?? Infinity);
    const wait = Math.min(...ends) - now();
    clearTimeout(audience.expiry);
    if (wait > 2 * limits.socketPing) return;
    audience.expiry = setTimeout(() => enqueue(audience, () => refresh(audience, [])), wait);
  }

  async function showLoaded(audience, announcement, given) {
    const { type, systemId } = announcement;
    if (type === 'account') return refresh(audience, [...audience.clients]);
    if (type !== 'state' && type !== 'alarm') return audience.show(announcement);
    const system = given ?? (await systemById(db, systemId));
    return system && audience.show(announcement, system);
  }

  const showTo = (audience, announcement, system) =>
    system && audience.queued === 0
      ? audience.show(announcement, system)
      : enqueue(audience, () => showLoaded(audience, announcement, system));

  return {
    /** Returns `check()`, which reads the client's access afresh, and `leave()`. */
    join(client) {
      const userId = client.user.id;
      const audience = audiences.get(userId) ?? createAudience(userId, now);
      const { clients } = audience;
      audiences.set(userId, audience);
      clients.add(client);
      if (clients.size > limits.socketsPerAccount) {
        const [oldest] = clients;
        clients.delete(oldest);
        oldest.close(CLOSE.tryLater);
      }
      return {
        check: () => enqueue(audience, () => refresh(audience, [client])),
        leave() {
          if (!clients.delete(client) || clients.size > 0) return;
          audiences.delete(userId);
          memberships.forget(audience);
          clearTimeout(audience.expiry);
        },
      };
    },

    /** Shows an announcement to all who may see it. One from another process comes with no `system`. */
    show(announcement, system) {
      const owner = audiences.get(announcement.ownerId);
      const others = memberships.audiencesOf(announcement.systemId);
      if (!others) return owner && showTo(owner, announcement, system);
      const all = !owner || others.includes(owner) ? others : [owner, ...others];
      return Promise.all(all.map((audience) => showTo(audience, announcement, system)));
    },

    /** Apps load everything afresh when they reconnect, which makes up for missed events. */
    reconnectAll: () => audiences.forEach(closeAll),
  };
}
