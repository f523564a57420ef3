import { presetMatches } from '@hvac-zone-control/core';
import { changeSystem } from './systemActions';

export const savePreset = (systemId, name) =>
  changeSystem(systemId, {
    send: (client) => client.savePreset(systemId, name),
    isDone: ({ presets, zones }) =>
      presets.some((preset) => preset.name === name && presetMatches(preset, zones)),
  });

export const editPreset = (systemId, presetId, changes) =>
  changeSystem(systemId, {
    send: (client) => client.editPreset(systemId, presetId, changes),
    isDone({ presets, zones }) {
      const preset = presets.find(({ id }) => id === presetId);
      return (
        preset && (changes.overwrite ? presetMatches(preset, zones) : preset.name === changes.name)
      );
    },
  });

export const deletePreset = (systemId, presetId) =>
  changeSystem(systemId, {
    send: (client) => client.deletePreset(systemId, presetId),
    isDone: ({ presets }) => presets.every(({ id }) => id !== presetId),
    repeatCodes: ['not_found'],
  });
