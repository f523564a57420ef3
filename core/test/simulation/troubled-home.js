import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { DAY, HOUR, MINUTE, SECOND, isActive, setAmbient, setEquipment } from '../../index.js';
import { has } from '../support/checks.js';
import { Model } from './model.js';
import { createPeople } from './people.js';
import { createRandom } from './random.js';
import { CALM, TIME_ZONE, World } from './world.js';

// Zones 1 and 2 have schedules, and zone 3 has none.
const ZONES = [1, 2, 3];
// The longest wait between two tries, and the reports that start and end one.
const NEXT_RETRY = 20 * MINUTE;
// A few days before the clocks go forward, and before they go back.
export const STARTS = ['2027-03-25T00:00Z', '2027-10-28T00:00Z'].map(Date.parse);

const same = (equipment) => equipment;

/** One home, in which spells of trouble and of calm take turns. It throws when a promise is broken. */
class TroubledHome {
  counts = { spells: 0, zoneChecks: 0, quietChecks: 0, guardedWrites: 0 };
  frosty = false;

  constructor(seed, keepsPlans) {
    this.keepsPlans = keepsPlans;
    this.random = createRandom(seed);
    this.world = new World({
      start: this.random.oneOf(...STARTS),
      keepsPlans,
      random: this.random,
    });
    this.model = new Model(TIME_ZONE, this.world.unit.equipment().zones);
    this.people = createPeople(this.world, this.model, this.random);
    this.world.onWrite = (...write) => this.checkWrite(...write);
    for (const index of [1, 2]) this.people.editSchedule(index);
    this.world.pass(NEXT_RETRY);
  }

  checkWrite(set, message, equipment) {
    if (this.people.noteWrite(set, message) || this.frosty) return;
    assert.equal(set.power, undefined, 'The plan touched the power');
    for (const { index, ...settings } of set.zones) {
      this.counts.guardedWrites += 1;
      const kept = this.model.protectedAt(index, this.world.time + 30 * SECOND);
      const undoes = (field) =>
        field in kept && settings[field] !== equipment.zones[index - 1][field];
      if (!Object.keys(settings).some(undoes)) continue;
      // A unit that keeps no plan cannot stop a command that crossed a change on its way.
      const { hold } = this.model.zones.get(index);
      assert.ok(
        !this.keepsPlans && message.heardUpTo < hold.since,
        `A change in zone ${index} was undone`,
      );
      hold.until = 0;
    }
  }

  /** Whether the order of a change by hand and the plan's own steps could matter in `window`. */
  isDelicate(index, [from, to]) {
    const { away, zones } = this.model;
    const { hold } = zones.get(index);
    return [away?.from, away?.until, hold?.isTimer && hold.mayLastUntil].some(
      (at) => from <= at && at <= to,
    );
  }

  changeByHand(lastsMs) {
    const { world, people, random, keepsPlans } = this;
    // With a unit that keeps no plan, the server sees only the sum of a zone's unreported changes.
    const zones = keepsPlans ? [1, 2, 3, 4].map(() => random.oneOf(...ZONES)) : ZONES;
    const blind = [world.heardUpTo, world.time + lastsMs + 3 * MINUTE];
    for (const index of zones) {
      world.pass(SECOND + random.upTo(random.oneOf(20 * SECOND, lastsMs / 5)));
      const window = keepsPlans ? [world.time - 30 * SECOND, world.time + 30 * SECOND] : blind;
      if (this.isDelicate(index, window) || this.model.isUnsure(index, world.time)) continue;
      if (world.trouble.serverDown || random.chance(0.4)) people.atWall(index, window);
      else if (keepsPlans && random.chance(0.2)) people.resume(index);
      else people.inApp(index, { anyTimer: keepsPlans });
    }
  }

  editPlan() {
    const { world, model, people, random } = this;
    if (world.trouble.serverDown || ZONES.some((index) => model.isUnsure(index, world.time)))
      return;
    random.oneOf(people.editAway, people.changeMode, () =>
      people.editSchedule(random.oneOf(1, 2)),
    )();
  }

  badLink() {
    const { world, random } = this;
    const lastsMs = random.oneOf(5 * MINUTE, 40 * MINUTE, 5 * HOUR);
    const end = world.time + lastsMs;
    world.trouble = {
      cut: false,
      serverDown: random.chance(0.15),
      loss: random.oneOf(0, 0.2, 0.6),
      lag: random.oneOf(0, 4 * SECOND, 25 * SECOND),
      repeats: random.oneOf(0, 0.3),
      refuses: random.oneOf(null, null, ...ZONES),
    };
    if (random.chance(0.3)) this.editPlan();
    else this.changeByHand(lastsMs);
    world.pass(random.upTo(5 * SECOND));
    world.trouble = { ...world.trouble, cut: random.chance(0.3) };
    world.pass(Math.floor((end - world.time) / 2));
    if (this.keepsPlans && random.chance(0.3)) world.unit.restart(same);
    world.pass(end - world.time);
    const { serverDown } = world.trouble;
    world.trouble = CALM;
    if (serverDown) world.restartServer();
  }

  wrongClock() {
    const { world, random } = this;
    // Away follows the clock, so a step of hours near one of its edges does move zones.
    const hours = this.isDelicate(3, [world.time - 10 * HOUR, world.time + 4 * HOUR])
      ? []
      : [3 * HOUR, -5 * HOUR];
    if (random.chance(0.3)) world.restartServer(-5 * HOUR);
    else world.stepClock(random.oneOf(365 * DAY, -365 * DAY, ...hours));
    world.pass(random.oneOf(MINUTE, 4 * MINUTE));
    world.stepClock(0);
  }

  powerCut() {
    const { world, model, random } = this;
    const index = random.oneOf(1, 2);
    const { hold } = model.zones.get(index);
    if (!hold?.isTimer) model.resume(index);
    const set = { zones: [{ index, on: !world.zone(index).on }] };
    // Putting a timer's zone back on undoes nobody.
    const { onWrite } = world;
    world.onWrite = same;
    world.unit.restart((equipment) => setEquipment(equipment, set));
    world.pass(MINUTE);
    world.onWrite = onWrite;
  }

  frost() {
    const { world, random } = this;
    const index = random.oneOf(...ZONES);
    this.frosty = true;
    world.unit.happen((equipment) => setAmbient(equipment, index, 3));
    world.pass(5 * MINUTE);
    if (this.keepsPlans)
      assert.equal(world.zone(index).wants, 'heat', 'A frozen room gets no heat');
    world.pass(random.upTo(HOUR));
    world.unit.happen((equipment) => setAmbient(equipment, index, 10));
    this.frosty = false;
  }

  /** Lets time pass, and returns the zones in which nothing fell due meanwhile. */
  passSteadily(ms) {
    const { world, model } = this;
    const from = world.time;
    world.pass(ms);
    const times = Array.from({ length: ms / MINUTE + 2 }, (_, at) => from + at * MINUTE);
    const outlook = (index, at) => [model.expectedAt(index, at), model.protectedAt(index, at)];
    return ZONES.filter((index) =>
      times.every((at) => isDeepStrictEqual(outlook(index, at), outlook(index, from))),
    );
  }

  checkRecovery() {
    const { world, model, counts } = this;
    const steady = this.passSteadily(NEXT_RETRY);
    for (const index of steady) {
      has(world.zone(index), { index, ...model.expectedAt(index, world.time) });
      has(world.system.zones[index - 1], { index, ...model.expectedAt(index, world.time) });
      counts.zoneChecks += 1;
    }
    const alarms = world.system.alarms.filter(isActive).map(({ code }) => code);
    assert.deepEqual(
      alarms.filter((code) => ['S01', 'S03', 'S04', 'Z08'].includes(code)),
      [],
    );

    world.effects.messages = [];
    const isSure =
      !model.isJustBack(world.time + NEXT_RETRY) &&
      ZONES.every((index) => !model.isUnsure(index, world.time));
    if (this.passSteadily(NEXT_RETRY).length + steady.length < 2 * ZONES.length || !isSure) return;
    assert.deepEqual(world.effects.messages, [], 'Messages were sent while all was well');
    counts.quietChecks += 1;
  }

  live(weeks) {
    const { world, random } = this;
    const { badLink, wrongClock, powerCut, frost } = this;
    const end = world.time + weeks * 7 * DAY;
    while (world.time < end) {
      random
        .oneOf(badLink, badLink, badLink, badLink, badLink, wrongClock, powerCut, frost)
        .call(this);
      this.counts.spells += 1;
      this.checkRecovery();
      world.pass(20 * MINUTE + random.upTo(HOUR));
      world.clock = { ...world.clock, unsettled: false };
    }
    return this.counts;
  }
}

/** Returns how many `spells` of trouble there were, and how many checks of each kind. */
export const liveTroubled = ({ seed, keepsPlans, weeks }) =>
  new TroubledHome(seed, keepsPlans).live(weeks);
