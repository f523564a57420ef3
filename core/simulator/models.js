const room = (name, on, ambientC, targetC, outputs) => ({ name, on, ambientC, targetC, outputs });

const MODELS = {
  ducted: {
    supportsModeControl: true,
    hasFancoil: true,
    rooms: [
      room('Living room', true, 19.6, 21, [80, 80]),
      room('Kitchen', true, 20.9, 21, [60]),
      room('Bedroom', false, 17.4, 19, [50]),
      room('Study', true, 18.2, 21, [80, 60]),
      room('Nursery', false, 19.2, 20, [40]),
      room('Guest room', false, 16.8, 18, [30]),
    ],
  },
  floor: {
    supportsModeControl: false,
    hasFancoil: false,
    rooms: [
      room('Zone 1', true, 19.1, 20, [100]),
      room('Zone 2', true, 20.3, 20, [70]),
      room('Zone 3', false, 17, 19, [50]),
    ],
  },
  floor_gen2: {
    supportsModeControl: true,
    hasFancoil: false,
    rooms: [
      room('Lounge', true, 19.4, 21, [80]),
      room('Bathroom', true, 21.8, 22, [60]),
      room('Loft', false, 16.2, 18, [50]),
      room('Hall', false, 17.1, 18, [40]),
    ],
  },
};

const zoneOf = (type, { outputs, ...settings }, position) => ({
  index: position + 1,
  ...settings,
  valveOpen: type === 'floor_gen2' ? true : null,
  wants: null,
  demand: null,
  spill: false,
  outlets: outputs.map((outputPct, at) => ({ index: at + 1, outputPct, positionPct: 0 })),
});

/** A simulated system as it leaves the factory. It is plain JSON, so a host can store it. */
export function factoryEquipment(type) {
  const { rooms, ...abilities } = MODELS[type];
  return {
    type,
    ...abilities,
    power: true,
    mode: 'heat',
    fancoilSpeed: abilities.hasFancoil ? 'auto' : null,
    heaterDead: false,
    compressor: { running: false, restMs: 0 },
    clockMs: 0,
    faults: [],
    zones: rooms.map((each, position) => zoneOf(type, each, position)),
  };
}
