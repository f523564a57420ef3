import { aircon, sensorZone, startAdvantageAir } from './advantage-air.js';
import { airzoneMaster, airzoneZone, startAirzone } from './airzone.js';

// The same home on each make: five rooms at 18 °C with targets of 20 °C, of which the first is on.
// `switches()` gives the zones that really get heat, such as "10000".

const ROOMS = [1, 2, 3, 4, 5];

async function airzoneHome() {
  const zones = ROOMS.map((id) =>
    (id === 1 ? airzoneMaster : airzoneZone)(id, {
      on: Number(id === 1),
      roomTemp: 18,
      setpoint: 20,
    }),
  );
  return {
    fake: await startAirzone(zones),
    switches: () => zones.map(({ on }) => on).join(''),
    targetOf: (id) => zones[id - 1].setpoint,
    setRoom: (id, celsius) => (zones[id - 1].roomTemp = celsius),
  };
}

async function advantageAirHome() {
  const ac1 = aircon(
    ROOMS.map((id) =>
      sensorZone({ state: id === 1 ? 'open' : 'close', measuredTemp: 18, setTemp: 20 }),
    ),
    { mode: 'heat', myZone: 1 },
  );
  const zones = Object.values(ac1.zones);
  return {
    fake: await startAdvantageAir({ ac1 }),
    switches: () =>
      zones.map(({ state }) => Number(ac1.info.state === 'on' && state === 'open')).join(''),
    targetOf: (id) => zones[id - 1].setTemp,
    setRoom: (id, celsius) => (zones[id - 1].measuredTemp = celsius),
  };
}

export const HOMES = { airzone: airzoneHome, 'advantage-air': advantageAirHome };
