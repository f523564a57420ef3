import { MAX_PRESETS } from '../limits.js';
import { captureZones } from '../presets.js';
import { Refusal, found } from '../refusal.js';

const presetById = (system, presetId) =>
  found(
    system.presets.find(({ id }) => id === presetId),
    'Preset',
  );

function store(system, preset) {
  const sameName = (other) => other.name.toLowerCase() === preset.name.toLowerCase();
  if (system.presets.some((other) => other.id !== preset.id && sameName(other))) {
    throw new Refusal('name_taken', `There is already a preset named ${preset.name}`);
  }
  system.presets = system.presets.some(({ id }) => id === preset.id)
    ? system.presets.map((other) => (other.id === preset.id ? preset : other))
    : [...system.presets, preset];
  return preset;
}

export function savePreset({ system, newId }, { name }) {
  if (system.presets.length >= MAX_PRESETS) {
    throw new Refusal('preset_limit', `Limit of ${MAX_PRESETS} presets reached`);
  }
  return store(system, { id: newId(), name, zones: captureZones(system.zones) });
}

export function editPreset({ system }, { presetId, name, overwrite }) {
  const preset = presetById(system, presetId);
  return store(system, {
    ...preset,
    name: name ?? preset.name,
    zones: overwrite ? captureZones(system.zones) : preset.zones,
  });
}

export function deletePreset({ system }, { presetId }) {
  const preset = presetById(system, presetId);
  system.presets = system.presets.filter((other) => other !== preset);
}
