import { MAX_PRESETS, presetMatches } from '@hvac-zone-control/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSystem } from '../../hooks/useSystem';
import { applyPreset } from '../../store/controlActions';
import { deletePreset, editPreset, savePreset } from '../../store/presetActions';
import { selectReadOnly } from '../../store/selectors';
import { Chip } from '../ui/buttons';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmDialog, NameDialog } from '../ui/formDialogs';
import { Row } from '../ui/layout';

const WHAT_IT_KEEPS = 'switches, targets and outlets';

function PresetActions({ systemId, preset, onClose }) {
  const dispatch = useDispatch();
  const { id, name } = preset;
  const confirm = (submitLabel, text, action) => (
    <ConfirmDialog
      title={`${submitLabel} ${name}?`}
      text={text}
      submitLabel={submitLabel}
      onSubmit={() => dispatch(action)}
      onClose={onClose}
    />
  );
  const rename = (
    <NameDialog
      title="Rename preset"
      name={name}
      onSave={(typed) => dispatch(editPreset(systemId, id, { name: typed }))}
      onClose={onClose}
    />
  );
  const overwrite = confirm(
    'Overwrite',
    `It will hold the present ${WHAT_IT_KEEPS}.`,
    editPreset(systemId, id, { overwrite: true }),
  );
  const remove = confirm('Delete', 'The zones stay as they are.', deletePreset(systemId, id));
  const items = [
    { label: 'Rename', icon: 'pencil-outline', dialog: () => rename },
    { label: 'Overwrite', icon: 'content-save-outline', dialog: () => overwrite },
    { label: 'Delete', icon: 'delete-outline', dialog: () => remove },
  ];
  return <ActionSheet title={name} items={items} onClose={onClose} />;
}

function PresetDialog({ kind, systemId, presets, onClose }) {
  const dispatch = useDispatch();
  if (kind === 'save') {
    return (
      <NameDialog
        title="Save a preset"
        hint={`Keeps the present ${WHAT_IT_KEEPS}.`}
        onSave={(name) => dispatch(savePreset(systemId, name))}
        onClose={onClose}
      />
    );
  }
  const items = presets.map((preset) => ({
    label: preset.name,
    icon: 'bookmark-outline',
    dialog: () => <PresetActions systemId={systemId} preset={preset} onClose={onClose} />,
  }));
  const note = `A system can have up to ${MAX_PRESETS}.`;
  return <ActionSheet title="Edit presets" note={note} items={items} onClose={onClose} />;
}

export function Presets({ systemId }) {
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const [dialog, setDialog] = useState(null);
  const view = useSystem(systemId, ({ system, canControl }) => ({
    presets: system.presets,
    matching: system.presets.map((preset) => Number(presetMatches(preset, system.zones))).join(''),
    // A preset sets targets and outlets, which are locked while the power is off.
    usable: canControl && system.power,
  }));
  if (!view) return null;
  const { presets, matching, usable } = view;
  return (
    <Row wrap>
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
      {dialog ? (
        <PresetDialog
          kind={dialog}
          systemId={systemId}
          presets={presets}
          onClose={() => setDialog(null)}
        />
      ) : null}
    </Row>
  );
}
