import assert from 'node:assert/strict';
import { test } from 'node:test';
import { holdsOutlets, presetChanges, presetMatches } from '../../index.js';
import { has, refuses } from '../support/checks.js';
import { quirkFirstZone, simulatedHome } from '../support/units.js';

const save = (home, name) => home.send({ type: 'savePreset', name });
const changesOf = (home, preset) => presetChanges(preset, home.state.zones);
const setFirstOutlet = (home, outputPct) =>
  home.unit.atWall({ zones: [{ index: 1, outlets: [{ index: 1, outputPct }] }] });

test('a preset puts back switches, targets and outlets as one command, and then matches', () => {
  const home = simulatedHome();
  const preset = save(home, 'Evening');
  home.unit.atWall({ zones: [{ index: 2, on: false, targetC: 17 }] });
  setFirstOutlet(home, 20);
  assert.equal(presetMatches(preset, home.state.zones), false);
  home.command('zones', { zones: changesOf(home, preset) });
  assert.equal(presetMatches(preset, home.state.zones), true);
  has(home.zone(2), { on: true, targetC: 21 });
  assert.equal(home.effects.messages.length, 1);
});

test('an outlet saved at 35% is left alone while it stands, and else set to the nearest step', () => {
  const home = simulatedHome('floor');
  setFirstOutlet(home, 35);
  const preset = save(home, 'Odd');
  assert.deepEqual(changesOf(home, preset)[0].outlets, []);
  setFirstOutlet(home, 80);
  assert.equal(changesOf(home, preset)[0].outlets[0].outputPct, 40);
});

test('a preset’s target is fitted to the equipment’s range', () => {
  const home = simulatedHome();
  const preset = save(home, 'Evening');
  quirkFirstZone(home, { targetRange: { minC: 22, maxC: 28, stepC: 1 }, targetC: 25 });
  assert.equal(changesOf(home, preset)[0].targetC, 22);
});

test('presets are renamed, overwritten and deleted', () => {
  const home = simulatedHome();
  const { id: presetId } = save(home, 'Evening');
  home.setZone(1, { targetC: 25 });
  assert.equal(home.send({ type: 'editPreset', presetId, name: 'Night' }).zones[0].targetC, 21);
  assert.equal(home.send({ type: 'editPreset', presetId, overwrite: true }).zones[0].targetC, 25);
  assert.equal(home.state.presets[0].name, 'Night');
  home.send({ type: 'deletePreset', presetId });
  refuses(() => home.send({ type: 'deletePreset', presetId }), 'not_found');
});

test('a system holds eight presets with distinct names', () => {
  const home = simulatedHome();
  for (const name of 'abcdefg') save(home, name);
  refuses(() => save(home, 'A'), 'name_taken');
  save(home, 'h');
  refuses(() => save(home, 'i'), 'preset_limit');
});

test('a preset saved without outlets leaves the balance alone, and matches whatever it is', () => {
  const home = simulatedHome();
  const preset = home.send({ type: 'savePreset', name: 'Evening', outlets: false });
  setFirstOutlet(home, 20);
  assert.equal(presetMatches(preset, home.state.zones), true);
  home.command('zones', { zones: changesOf(home, preset) });
  assert.equal(home.zone(1).outlets[0].outputPct, 20);
});

test('an overwritten preset holds outlets if it did before, unless told otherwise', () => {
  const home = simulatedHome();
  const { id: presetId } = save(home, 'Evening');
  const edit = (changes) => holdsOutlets(home.send({ type: 'editPreset', presetId, ...changes }));
  const held = [undefined, false, undefined, true].map((outlets) =>
    edit({ overwrite: true, outlets }),
  );
  assert.deepEqual(held, [true, false, false, true]);
  refuses(() => edit({ outlets: false }), 'invalid');
});
