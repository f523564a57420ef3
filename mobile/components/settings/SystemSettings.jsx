import { systemEditSchema } from '@hvac-zone-control/core';
import { useDispatch, useSelector } from 'react-redux';
import { useSystem } from '../../hooks/useSystem';
import { selectIsDemo } from '../../store/selectors';
import { editSystem, removeSystem } from '../../store/systemActions';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmDialog, FormDialog } from '../ui/formDialogs';
import { Field } from '../ui/Field';

export function SystemSettings({ systemId, onClose }) {
  const dispatch = useDispatch();
  const isDemo = useSelector(selectIsDemo);
  const system = useSystem(systemId, ({ system: { name, serial, timeZone } }) => ({
    name,
    serial,
    timeZone,
  }));
  if (!system) return null;

  const timeZone = (
    <FormDialog
      title={`Time zone of ${system.name}`}
      schema={systemEditSchema}
      initialValues={{ timeZone: system.timeZone }}
      fieldOfCode={{ invalid: 'timeZone' }}
      onSubmit={(changes) => dispatch(editSystem(systemId, changes))}
      onClose={onClose}
    >
      {(form) => (
        <Field
          form={form}
          name="timeZone"
          label="Time zone"
          hint="Such as Europe/Rome. Schedules run on this clock."
          autoCapitalize="none"
          autoFocus
        />
      )}
    </FormDialog>
  );
  const removal = (
    <ConfirmDialog
      title={`Remove ${system.name}?`}
      text="Its names, schedules, presets, history and alarms are deleted, and its unit can be paired again. The equipment keeps running as it is set now."
      submitLabel="Remove"
      onSubmit={() => dispatch(removeSystem(systemId))}
      onClose={onClose}
    />
  );
  const items = [
    { label: 'Change time zone', icon: 'earth', disabled: isDemo, dialog: () => timeZone },
    { label: 'Remove system', icon: 'delete-outline', disabled: isDemo, dialog: () => removal },
  ];
  const note = isDemo ? 'These cannot be changed in the demo.' : `Serial ${system.serial}`;
  return <ActionSheet title={system.name} note={note} items={items} onClose={onClose} />;
}
