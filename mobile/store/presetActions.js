import { presetMatches } from '@hvac-zone-control/core';
import { ApiError } from '../api/apiError';
import { changeSystem } from './systemActions';

const NOT_AS_SHOWN = 'The unit did not take your last change. Check the zones, then save again.';

/** The server saves the zones as the unit has confirmed them, so changes under way go first. */
const capture =
  (systemId, name, send) =>
  async (dispatch, _getState, { connection }) => {
    if (!(await connection.commands.allTaken(systemId)))
      throw new ApiError('no_answer', NOT_AS_SHOWN);
    const isDone = ({ presets, zones }) =>
      presets.some((preset) => preset.name === name && presetMatches(preset, zones));
    return dispatch(changeSystem(systemId, { send, isDone }));
  };

export const savePreset = (systemId, { name, outlets }) =>
  capture(systemId, name, (client) => client.savePreset(systemId, name, outlets));

export const overwritePreset = (systemId, { id, name }, { outlets }) =>
  capture(systemId, name, (client) =>
    client.editPreset(systemId, id, { overwrite: true, outlets }),
  );

export const renamePreset = (systemId, presetId, name) =>
  changeSystem(systemId, {
    send: (client) => client.editPreset(systemId, presetId, { name }),
    isDone: ({ presets }) =>
      presets.some((preset) => preset.id === presetId && preset.name === name),
  });

export const deletePreset = (systemId, presetId) =>
  changeSystem(systemId, {
    send: (client) => client.deletePreset(systemId, presetId),
    isDone: ({ presets }) => presets.every(({ id }) => id !== presetId),
    repeatCodes: ['not_found'],
  });
