import { allows } from '@hvac-zone-control/core';
import { useDispatch, useSelector } from 'react-redux';
import { useSystem } from '../../hooks/useSystem';
import { selectIsDemo } from '../../store/selectors';
import { editSystem, removeSystem } from '../../store/systemActions';
import { ActionSheet } from '../ui/ActionSheet';
import { ConfirmDialog } from '../ui/formDialogs';
import { FrostGuardSwitch } from './FrostGuardSwitch';
import { TimeZoneDialog } from './TimeZoneDialog';

export function SystemSettings({ systemId, onClose }) {
  const dispatch = useDispatch();
  const isDemo = useSelector(selectIsDemo);
  const system = useSystem(systemId, ({ system: { name, serial, timeZone, role } }) => ({
    name,
    serial,
    timeZone,
    role,
  }));
  if (!system) return null;

  const timeZone = (
    <TimeZoneDialog
      title={`Where is ${system.name}?`}
      timeZone={system.timeZone}
      onChoose={(chosen) => dispatch(editSystem(systemId, { timeZone: chosen }))}
      onClose={onClose}
    />
  );
  const removal = (
    <ConfirmDialog
      title={`Remove ${system.name}?`}
      text="Its names, schedules, presets, history and alarms are deleted, and members and guests lose it too. The equipment keeps running as it is set now, with no schedules or frost guard. Its unit can be paired again."
      submitLabel="Remove"
      onSubmit={() => dispatch(removeSystem(systemId))}
      onClose={onClose}
    />
  );
  const items = [
    { needs: 'configure', label: 'Change time zone', icon: 'earth', dialog: () => timeZone },
    {
      needs: 'removeSystem',
      label: 'Remove system',
      icon: 'delete-outline',
      dialog: () => removal,
    },
  ]
    .filter(({ needs }) => allows(system, needs))
    .map((item) => ({ ...item, disabled: isDemo }));
  const serial = system.serial && `Serial ${system.serial}`;
  return (
    <ActionSheet
      title={system.name}
      note={isDemo ? 'In the demo, only the frost guard can be changed.' : serial}
      items={items}
      onClose={onClose}
    >
      {allows(system, 'configure') ? <FrostGuardSwitch systemId={systemId} /> : null}
    </ActionSheet>
  );
}
