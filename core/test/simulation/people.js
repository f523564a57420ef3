import assert from 'node:assert/strict';
import { HOUR, MINUTE, SECOND, isoUtc, setEquipment, zoneIdOf } from '../../index.js';
import { unlessRefused } from '../support/checks.js';
import { randomSlots } from './random.js';

/** The people of a home. They act on the world, and tell the model what really came of it. */
export function createPeople(world, model, random) {
  const asked = new Map();

  /** Something that neither the equipment nor the server has yet, so that it can be seen. */
  function visibleChange(index) {
    const known = [world.zone(index), world.system.zones[index - 1]];
    if (known[0].on === known[1].on && random.chance(0.6)) return { on: !known[0].on };
    const targets = [22.5, 23.5, 24.5].filter((targetC) =>
      known.every((zone) => zone.targetC !== targetC),
    );
    return { targetC: random.oneOf(...targets) };
  }

  function request(kind, payload, onTaken) {
    const command = unlessRefused(() => world.send({ type: 'command', kind, payload }));
    if (command) asked.set(command.id, { at: world.time, onTaken });
  }

  return {
    /** Whether a write is an owner's command. It must then be in time, and counts once. */
    noteWrite(set, message) {
      const command = message?.set === set && asked.get(message.id);
      if (!command) return false;
      assert.ok(world.time - command.at <= 10 * SECOND, 'A command was applied after its deadline');
      command.onTaken?.();
      command.onTaken = null;
      return true;
    },

    atWall(index, window) {
      const change = visibleChange(index);
      model.changeByHand(index, change, world.time, window);
      world.unit.happen((equipment) => setEquipment(equipment, { zones: [{ index, ...change }] }));
    },

    inApp(index, { anyTimer }) {
      const visible = visibleChange(index);
      const runForMinutes = (visible.on || anyTimer) && random.oneOf(0, 30, 240);
      const change = runForMinutes
        ? { on: true, timerUntil: world.time + runForMinutes * MINUTE }
        : visible;
      const zones = [
        { zoneId: zoneIdOf('home', index), ...(runForMinutes ? { runForMinutes } : change) },
      ];
      const window = [world.time, world.time + 10 * SECOND];
      request('zones', { zones }, () => model.changeByHand(index, change, world.time, window));
    },

    resume: (index) =>
      request('resume', { zoneId: zoneIdOf('home', index) }, () => model.resume(index)),

    changeMode() {
      model.mode = model.mode === 'heat' ? 'cool' : 'heat';
      world.unit.happen((equipment) => setEquipment(equipment, { mode: model.mode }));
    },

    editSchedule(index) {
      const { slots: old } = model.zones.get(index);
      const day = random.upTo(7);
      const isNew = ({ weekday }) => old.length === 0 || weekday === day;
      const slots = [...old.filter((slot) => !isNew(slot)), ...randomSlots(random).filter(isNew)];
      model.setSlots(index, slots, world.time);
      world.send({ type: 'schedule', zoneId: zoneIdOf('home', index), enabled: true, slots });
    },

    editAway(longestMs = 30 * HOUR) {
      if (model.away?.until > world.time) {
        model.setAway(null, world.time);
        world.send({ type: 'endAway' });
        return;
      }
      const from = world.time + random.oneOf(0, random.upTo(longestMs / 3));
      const until = from + HOUR + random.upTo(longestMs);
      const terms = { heatC: random.oneOf(null, 14), coolC: random.oneOf(null, 28) };
      model.setAway({ from, until, ...terms }, world.time);
      world.send({ type: 'setAway', from: isoUtc(from), until: isoUtc(until), ...terms });
    },
  };
}
