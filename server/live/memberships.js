import { isDeepStrictEqual } from 'node:util';
import { membershipsOf } from '../storage/members.js';
import { systemById } from '../storage/systems.js';

/** Which audiences watch a system that is not their own, so that an event needs no query. */
export function createMemberships({ db, now }) {
  const bySystem = new Map();

  function replace(audience, memberships) {
    for (const systemId of audience.memberships.keys()) {
      const others = bySystem.get(systemId).filter((other) => other !== audience);
      if (others.length) bySystem.set(systemId, others);
      else bySystem.delete(systemId);
    }
    audience.memberships = new Map(memberships.map((each) => [each.systemId, each]));
    for (const { systemId } of memberships) {
      bySystem.set(systemId, [...(bySystem.get(systemId) ?? []), audience]);
    }
  }

  return {
    audiencesOf: (systemId) => bySystem.get(systemId),

    forget: (audience) => replace(audience, []),

    /** Reads an audience's memberships afresh, and shows it each one that began, changed or ended. */
    async reload(audience) {
      const before = audience.memberships;
      const fresh = await membershipsOf(db, audience.userId, now());
      if (audience.clients.size === 0) return;
      replace(audience, fresh);
      const after = audience.memberships;
      for (const id of new Set([...before.keys(), ...after.keys()])) {
        if (isDeepStrictEqual(before.get(id), after.get(id))) continue;
        audience.showAfresh(id, await systemById(db, id));
      }
    },
  };
}
