import { OFFLINE_AFTER, SECOND } from '#core';
import { until } from '../../test/support/wait.js';

/** Unplugs a unit and moves the server's clock on until it counts as offline. */
export async function takeOffline(server, { owner, unit, system }) {
  await unit.unplug();
  await until(
    async () => {
      if ((await owner.state(system)).connection === 'offline') return true;
      server.clock.skip(OFFLINE_AFTER + SECOND);
      return false;
    },
    { every: 300 },
  );
}

/** A paired stand-in, and a phone open on its system or, with `zone`, on that zone's screen. */
export async function homeOnPhone({ server, phone }, { zone, type, ...options } = {}) {
  const home = await server.home({ type });
  const { owner, system } = home;
  const path = zone ? `zones/${system.zones[zone - 1].id}` : `systems/${system.id}`;
  return { ...home, path, page: await phone({ owner, path, ...options }) };
}
