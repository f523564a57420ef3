import { startFake } from './fake.js';

export const PRIVATE = { latitude: -12.3456, postCode: '0987', logoPIN: '4719', rid: 'acct-771' };

export const sensorZone = (more) => ({
  state: 'open',
  type: 1,
  value: 65,
  setTemp: 22,
  measuredTemp: 24.3,
  rssi: 50,
  error: 0,
  ...more,
});

export const percentZone = (more) => sensorZone({ type: 0, measuredTemp: 0, rssi: 0, ...more });

export const aircon = (zones, info) => ({
  info: {
    state: 'on',
    mode: 'cool',
    fan: 'low',
    setTemp: 22,
    myZone: 0,
    constant1: 1,
    airconErrorCode: '',
    filterCleanStatus: 0,
    ...info,
  },
  zones: Object.fromEntries(
    zones.map((zone, at) => [
      `z${String(at + 1).padStart(2, '0')}`,
      { name: `Room ${at + 1}`, number: at + 1, ...zone },
    ]),
  ),
});

/** Zone 1 is the reference zone, 2 has a sensor too, and 3 only a damper. */
export const threeRooms = (info) =>
  aircon([sensorZone(), sensorZone({ state: 'close' }), percentZone()], { myZone: 1, ...info });

/** A wall tablet with these `aircons`, which a test may change. It is busy after each write. */
export async function startAdvantageAir(aircons = { ac1: threeRooms() }) {
  const system = { noOfAircons: Object.keys(aircons).length, tspErrorCode: 'noError', ...PRIVATE };
  let busy = false;

  const fake = await startFake(({ isWrite, body }) => {
    const wasBusy = busy;
    busy = isWrite;
    if (!isWrite) return wasBusy ? {} : { aircons, system, myScenes: { aircons: { ac4: {} } } };
    const [[id, { info, zones = {} }]] = Object.entries(body);
    Object.assign(aircons[id].info, info);
    for (const key of Object.keys(zones)) Object.assign(aircons[id].zones[key], zones[key]);
    return { ack: true, request: 'setAircon' };
  });
  return Object.assign(fake, { driver: 'advantage-air', aircons, system });
}
