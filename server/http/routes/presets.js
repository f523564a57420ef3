import { newPresetSchema, presetEditSchema } from '#core';
import { stateAfter } from './state-after.js';

export const PRESET_ROUTES = [
  {
    method: 'GET',
    url: '/systems/:systemId/presets',
    summary: 'A system’s presets',
    answer: ['Preset'],
    handle: async ({ systems }, { systemRef }) => (await systems.read(systemRef)).presets,
  },
  {
    method: 'POST',
    url: '/systems/:systemId/presets',
    summary:
      'Save the zones as they are now as a preset, with their outlets unless `outlets` is false',
    body: newPresetSchema,
    status: 201,
    refusals: ['preset_limit', 'name_taken'],
    ...stateAfter(({ body }) => ({ type: 'savePreset', ...body })),
  },
  {
    method: 'PATCH',
    url: '/systems/:systemId/presets/:presetId',
    summary: 'Rename a preset, or overwrite it with the zones as they are now',
    body: presetEditSchema,
    refusals: ['name_taken'],
    ...stateAfter(({ params, body }) => ({ type: 'editPreset', ...params, ...body })),
  },
  {
    method: 'DELETE',
    url: '/systems/:systemId/presets/:presetId',
    summary: 'Delete a preset',
    ...stateAfter(({ params }) => ({ type: 'deletePreset', ...params })),
  },
];
