import { MAX_PRESETS, presetMatches } from '@hvac-zone-control/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSystem } from '../../hooks/useSystem';
import { applyPreset } from '../../store/controlActions';
import { selectReadOnly } from '../../store/selectors';
import { Chip } from '../ui/buttons';
import { SideScroll } from '../ui/Tabs';
import { EditPresetsDialog, SavePresetDialog } from './presetDialogs';

export function Presets({ systemId }) {
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const [dialog, setDialog] = useState(null);
  const view = useSystem(systemId, ({ system, canAdjust }) => ({
    presets: system.presets,
    matching: system.presets.map((preset) => Number(presetMatches(preset, system.zones))).join(''),
    usable: canAdjust,
  }));
  if (!view) return null;
  const { presets, matching, usable } = view;
  const close = () => setDialog(null);
  return (
    <SideScroll>
      {presets.map((preset, position) => {
        const matches = matching[position] === '1';
        return (
          <Chip
            key={preset.id}
            label={`Apply ${preset.name}${matches ? ', matches now' : ''}`}
            icon={matches ? 'check' : null}
            chosen={matches}
            disabled={!usable}
            onPress={() => dispatch(applyPreset(systemId, preset))}
          >
            {preset.name}
          </Chip>
        );
      })}
      {presets.length < MAX_PRESETS ? (
        <Chip label="Save preset" icon="plus" disabled={readOnly} onPress={() => setDialog('save')}>
          {presets.length ? 'Save' : 'Save preset'}
        </Chip>
      ) : null}
      {presets.length ? (
        <Chip label="Edit presets" disabled={readOnly} onPress={() => setDialog('edit')}>
          Edit
        </Chip>
      ) : null}
      {dialog === 'save' ? <SavePresetDialog systemId={systemId} onClose={close} /> : null}
      {dialog === 'edit' ? (
        <EditPresetsDialog systemId={systemId} presets={presets} onClose={close} />
      ) : null}
    </SideScroll>
  );
}
