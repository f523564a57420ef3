import { OFFLINE_AFTER, SECOND, createEquipment, setEquipment } from '#core';
import { until } from '../../test/support/wait.js';

export const LONG_NAME = 'Grandmother’s winter garden W2';

/** Simulated equipment with `count` zones; the seventh and eighth have the longest names. */
export function withZones(type, count) {
  const equipment = createEquipment(type);
  const zones = Array.from({ length: count }, (_, at) => ({
    ...equipment.zones[at % equipment.zones.length],
    index: at + 1,
    ...(at === 6 && { name: LONG_NAME }),
    ...(at === 7 && { name: 'W'.repeat(30) }),
  }));
  return setEquipment({ ...equipment, zones }, {});
}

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
