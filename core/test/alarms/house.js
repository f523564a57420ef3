import { HOUR, roundTo } from '../../index.js';
import { scriptedHome } from '../support/units.js';

const ROOM = {
  on: true,
  ambientC: 21,
  targetC: 21,
  outputPct: 100,
  calling: false,
  stuckOpen: false,
  extraRate: 0,
};

/**
 * A home on one duct, whose rooms follow plain physics. Tests change `home.house` and its `rooms`.
 * Rates are °C an hour: `rate` is what the equipment gives one fully open room, and is shared among
 * the open ones; `extraRate` is a room's sun or oven. `read` is the sensor.
 */
export function ductedHome({ mode = 'heat', rooms = [{}], ...settings } = {}) {
  const home = scriptedHome({ demand: null }, { mode });
  const way = mode === 'heat' ? 1 : -1;
  const house = {
    rate: 3,
    outsideC: 21 - 16 * way,
    lossPerHour: 0.05,
    resting: false,
    read: (ambientC) => roundTo(ambientC, 10),
    ...settings,
    rooms: rooms.map((room) => ({ ...ROOM, ...room })),
  };
  const openingOf = (room) => (room.calling || room.stuckOpen ? room.outputPct / 100 : 0);

  function live(hours) {
    const open = house.rooms.reduce((total, room) => total + openingOf(room), 0);
    const rate = house.resting ? 0 : (way * house.rate) / Math.max(1, open);
    for (const room of house.rooms) {
      const weather = house.lossPerHour * (house.outsideC - room.ambientC);
      room.ambientC += (rate * openingOf(room) + weather + room.extraRate) * hours;
      room.calling = room.on && way * (room.targetC - room.ambientC) > (room.calling ? -0.2 : 0.3);
    }
  }

  let livedTo = home.now;
  home.unit.read = () => {
    live((home.now - livedTo) / HOUR);
    livedTo = home.now;
    const zones = house.rooms.map(
      ({ on, ambientC, targetC, calling, spill, outputPct }, position) => ({
        index: position + 1,
        on,
        ambientC: house.read(ambientC),
        targetC,
        demand: calling ? mode : null,
        spill,
        outlets: [{ index: 1, outputPct }],
      }),
    );
    return { ...home.unit.system, resting: house.resting, zones };
  };
  home.house = house;
  return home;
}

/** Lets time pass until `code` is active, and returns the minutes that took, or Infinity. */
export function minutesUntil(home, code, hours = 24) {
  for (let minutes = 0; minutes <= hours * 60; minutes++) {
    if (home.active.includes(code)) return minutes;
    home.pass(HOUR / 60);
  }
  return Infinity;
}
