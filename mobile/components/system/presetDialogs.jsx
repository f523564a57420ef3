import {
  MAX_PRESETS,
  holdsOutlets,
  newPresetSchema,
  presetEditSchema,
} from '@hvac-zone-control/core';
import { useDispatch } from 'react-redux';
import { useSystem } from '../../hooks/useSystem';
import { deletePreset, overwritePreset, renamePreset, savePreset } from '../../store/presetActions';
import { ActionSheet } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { ConfirmDialog, FormDialog, NameDialog } from '../ui/formDialogs';
import { ToggleRow } from '../ui/Toggle';

function OutletsChoice({ systemId, form }) {
  const offered = useSystem(systemId, ({ system }) =>
    system.zones.some((zone) => zone.outlets.some((outlet) => outlet.adjustable)),
  );
  return offered ? (
    <ToggleRow
      title="Outlets too"
      note={
        form.values.outlets
          ? 'It will put back today’s air balance.'
          : 'It leaves the air balance alone.'
      }
      value={form.values.outlets}
      onChange={(outlets) => form.setFieldValue('outlets', outlets)}
    />
  ) : null;
}

export function SavePresetDialog({ systemId, onClose }) {
  const dispatch = useDispatch();
  return (
    <FormDialog
      title="Save a preset"
      schema={newPresetSchema}
      initialValues={{ name: '', outlets: false }}
      fieldOfCode={{ invalid: 'name', name_taken: 'name' }}
      onSubmit={(preset) => dispatch(savePreset(systemId, preset))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <Field
            form={form}
            name="name"
            label="Name"
            hint="Keeps the present switches and targets."
            autoFocus
          />
          <OutletsChoice systemId={systemId} form={form} />
        </>
      )}
    </FormDialog>
  );
}

function PresetActions({ systemId, preset, onClose }) {
  const dispatch = useDispatch();
  const { id, name } = preset;
  const rename = (
    <NameDialog
      title="Rename preset"
      name={name}
      onSave={(typed) => dispatch(renamePreset(systemId, id, typed))}
      onClose={onClose}
    />
  );
  const overwrite = (
    <FormDialog
      title={`Overwrite ${name}?`}
      submitLabel="Overwrite"
      schema={presetEditSchema}
      initialValues={{ outlets: holdsOutlets(preset) }}
      onSubmit={(choice) => dispatch(overwritePreset(systemId, preset, choice))}
      onClose={onClose}
    >
      {(form) => (
        <>
          <AppText>It will hold the present switches and targets.</AppText>
          <OutletsChoice systemId={systemId} form={form} />
        </>
      )}
    </FormDialog>
  );
  const remove = (
    <ConfirmDialog
      title={`Delete ${name}?`}
      text="The zones stay as they are."
      submitLabel="Delete"
      onSubmit={() => dispatch(deletePreset(systemId, id))}
      onClose={onClose}
    />
  );
  const items = [
    { label: 'Rename', icon: 'pencil-outline', dialog: () => rename },
    { label: 'Overwrite', icon: 'content-save-outline', dialog: () => overwrite },
    { label: 'Delete', icon: 'delete-outline', dialog: () => remove },
  ];
  const note = `Sets switches${holdsOutlets(preset) ? ', targets and outlets' : ' and targets'}.`;
  return <ActionSheet title={name} note={note} items={items} onClose={onClose} />;
}

export function EditPresetsDialog({ systemId, presets, onClose }) {
  const items = presets.map((preset) => ({
    key: preset.id,
    label: preset.name,
    icon: 'bookmark-outline',
    dialog: () => <PresetActions systemId={systemId} preset={preset} onClose={onClose} />,
  }));
  const note = `A system can have up to ${MAX_PRESETS}.`;
  return <ActionSheet title="Edit presets" note={note} items={items} onClose={onClose} />;
}
