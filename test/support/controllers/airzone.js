import { startFake } from './fake.js';

export const airzoneZone = (zoneID, more) => ({
  systemID: 1,
  zoneID,
  name: `Room ${zoneID}`,
  on: 0,
  units: 0,
  roomTemp: 18.299999,
  setpoint: 21,
  minTemp: 15,
  maxTemp: 30,
  mode: 3,
  heatStages: 1,
  coldStages: 1,
  air_demand: 0,
  floor_demand: 0,
  errors: [],
  ...more,
});

export const airzoneMaster = (zoneID, more) =>
  airzoneZone(zoneID, { modes: [3, 1, 2, 4], speeds: 3, speed: 1, ...more });

/** An Airzone webserver with these `zones`, which a test may change. */
export async function startAirzone(zones = [airzoneZone(1), airzoneMaster(2), airzoneZone(3)]) {
  const zonesOf = (id) => fake.zones.filter(({ systemID }) => systemID === id);

  function write({ systemID, zoneID, mode, ...fields }) {
    const zone = zonesOf(systemID).find((each) => each.zoneID === zoneID);
    Object.assign(zone, fields);
    if (mode && zone.modes) for (const each of zonesOf(systemID)) each.mode = mode;
    return { data: [{ systemID, zoneID, ...fields }] };
  }

  const fake = await startFake(({ isWrite, body }, response) => {
    if (isWrite) return write(body);
    if (body.systemID === 0) {
      const ids = new Set(fake.zones.map(({ systemID }) => systemID));
      return { systems: [...ids].map((id) => ({ data: zonesOf(id) })) };
    }
    if (zonesOf(body.systemID).length) return { data: zonesOf(body.systemID) };
    response.statusCode = 500;
    return { errors: [{ error: 'systemid not avaiable' }] };
  });
  return Object.assign(fake, { driver: 'airzone', zones });
}
