import { MAX_PRESETS } from '../limits.js';
import { captureZones, holdsOutlets } from '../presets.js';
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

export function savePreset({ system, newId }, { name, outlets = true }) {
  if (system.presets.length >= MAX_PRESETS) {
    throw new Refusal('preset_limit', `Limit of ${MAX_PRESETS} presets reached`);
  }
  const zones = captureZones(system.zones, { withOutlets: outlets });
  return store(system, { id: newId(), name, zones });
}

export function editPreset({ system }, { presetId, name, overwrite, outlets }) {
  const preset = presetById(system, presetId);
  if (outlets !== undefined && !overwrite) {
    throw new Refusal('invalid', 'Give outlets only with overwrite');
  }
  const withOutlets = outlets ?? holdsOutlets(preset);
  return store(system, {
    ...preset,
    name: name ?? preset.name,
    zones: overwrite ? captureZones(system.zones, { withOutlets }) : preset.zones,
  });
}

export function deletePreset({ system }, { presetId }) {
  const preset = presetById(system, presetId);
  system.presets = system.presets.filter((other) => other !== preset);
}
