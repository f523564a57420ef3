import { systemIdOf } from '@hvac-zone-control/core';
import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useAllows } from '../../hooks/useAllows';
import { useFetchAhead } from '../../hooks/useFetchAhead';
import { useZone } from '../../hooks/useSystem';
import { schedules } from '../../store/schedules';
import { selectReadOnly } from '../../store/selectors';
import { renameOutlet, renameZone } from '../../store/systemActions';
import { AlarmBanner } from '../alarms/AlarmBanner';
import { Missing } from '../system/Missing';
import { OfflineNote } from '../system/OfflineNote';
import { TextButton } from '../ui/buttons';
import { MenuButton } from '../ui/ActionSheet';
import { NameDialog } from '../ui/formDialogs';
import { Screen, TopBar } from '../ui/Screen';
import { HistoryCard } from './HistoryCard';
import { OutletsCard } from './OutletsCard';
import { ZoneControls } from './ZoneControls';

function ZoneMenu({ zoneId, name }) {
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const outlets = useZone(zoneId, ({ zone }) => zone.outlets) ?? [];
  const renaming = (label, thing, action) => ({
    key: thing.id,
    label,
    icon: 'pencil-outline',
    disabled: readOnly,
    dialog: (onClose) => (
      <NameDialog
        title={label}
        name={thing.name}
        onSave={(typed) => dispatch(action(thing.id, typed))}
        onClose={onClose}
      />
    ),
  });
  const items = [
    renaming('Rename zone', { id: zoneId, name }, renameZone),
    ...outlets.map((outlet) => renaming(`Rename ${outlet.name}`, outlet, renameOutlet)),
  ];
  return <MenuButton label="Zone menu" title={name} items={items} />;
}

/** One zone: the whole screen on a phone, and with `beside`, a tablet's right half. */
export function ZonePanel({ zoneId, beside }) {
  const navigation = useNavigation();
  const name = useZone(zoneId, ({ zone }) => zone.name);
  const systemId = systemIdOf(zoneId);
  const seesPlan = useAllows(systemId, 'seePlan');
  const renames = useAllows(systemId, 'rename');
  useFetchAhead(schedules.endpoints.zoneSchedule, seesPlan && zoneId);
  if (name === undefined) return <Missing what="Zone" />;
  const header = (
    <TopBar title={name} back={!beside}>
      {seesPlan ? (
        <TextButton onPress={() => navigation.navigate('Schedule', { zoneId })}>
          Schedule
        </TextButton>
      ) : null}
      {renames ? <ZoneMenu zoneId={zoneId} name={name} /> : null}
    </TopBar>
  );
  return (
    <Screen header={header}>
      {beside ? null : <OfflineNote systemId={systemId} />}
      <AlarmBanner systemId={systemId} zoneId={zoneId} />
      <ZoneControls zoneId={zoneId} />
      <OutletsCard zoneId={zoneId} />
      <HistoryCard zoneId={zoneId} />
    </Screen>
  );
}
