import assert from 'node:assert/strict';
import {
  DAY,
  HOUR,
  MINUTE,
  SECOND,
  setAmbient,
  setEquipment,
  settingsIn,
  stateView,
} from '../../index.js';
import { Model } from './model.js';
import { createPeople } from './people.js';
import { createRandom } from './random.js';
import { STARTS } from './troubled-home.js';
import { CALM, TIME_ZONE, World } from './world.js';

function createTwin(seed, days) {
  const random = createRandom(seed);
  const world = new World({
    start: random.oneOf(...STARTS),
    keepsPlans: true,
    random: createRandom(1),
  });
  const people = createPeople(world, new Model(TIME_ZONE, world.unit.equipment().zones), random);
  for (const index of [1, 2]) people.editSchedule(index);
  people.editAway((days * DAY) / 2);
  world.pass(MINUTE);
  for (const index of [1, 3]) people.inApp(index, { anyTimer: true });
  world.pass(SECOND);
  return world;
}

/** Something that happens in both homes alike. */
function happening(random) {
  const index = random.oneOf(1, 2, 3);
  const atWall = (set) => (unit) => unit.happen((equipment) => setEquipment(equipment, set));
  return random.oneOf(
    atWall({ zones: [{ index, on: random.chance(0.5) }] }),
    atWall({ zones: [{ index, targetC: random.oneOf(17, 23) }] }),
    atWall(random.oneOf({ power: random.chance(0.7) }, { mode: random.oneOf('heat', 'cool') })),
    (unit) => unit.happen((equipment) => setAmbient(equipment, index, 5)),
    (unit) => unit.restart(),
    (unit) => unit.run(),
  );
}

const planOf = ({ system, host }) =>
  stateView(system, host).zones.map(({ controlledBy, overrideUntil, timerUntil }) => [
    controlledBy,
    ...[overrideUntil, timerUntil].map((time) => time && Math.round(Date.parse(time) / MINUTE)),
  ]);

/**
 * Two homes with the same plan and the same happenings, of which one is cut off for `days`. Their
 * equipment must stay alike, and the link's return must change nothing. Returns the number of checks.
 */
export function liveAsTwins({ seed, days }) {
  const twins = [createTwin(seed, days), createTwin(seed, days)];
  const [connected, cutOff] = twins;
  const random = createRandom(seed + 1);
  let checks = 0;

  function passAndCompare(ms) {
    for (const world of twins) world.pass(ms);
    for (const world of twins) world.unit.run();
    const [ours, theirs] = twins.map((world) => settingsIn(world.unit.equipment()));
    assert.deepEqual(theirs, ours);
    checks += 1;
  }

  cutOff.trouble = { ...CALM, cut: true };
  for (const end = cutOff.time + days * DAY; cutOff.time < end;) {
    const happen = happening(random);
    for (const { unit } of twins) happen(unit);
    passAndCompare(10 * MINUTE + random.upTo(3 * HOUR));
  }
  cutOff.trouble = CALM;
  passAndCompare(5 * MINUTE);
  assert.deepEqual(planOf(cutOff), planOf(connected));
  passAndCompare(DAY);

  const wallEntries = ({ effects }) =>
    effects.activity.filter(({ source }) => source === 'wall').map(({ at }) => at);
  const isReal = (at) => wallEntries(connected).some((real) => Math.abs(real - at) < SECOND);
  assert.ok(wallEntries(cutOff).every(isReal), 'The unit’s own change was logged as the wall’s');
  for (const { effects } of twins) {
    assert.deepEqual(
      effects.commands.filter(({ source }) => source !== 'app'),
      [],
    );
    assert.deepEqual(
      effects.alarms.filter(({ code }) => code === 'S03' || code === 'S04'),
      [],
    );
  }
  return checks;
}
