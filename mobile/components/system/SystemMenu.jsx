import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { useAllows } from '../../hooks/useAllows';
import { selectReadOnly } from '../../store/selectors';
import { editSystem } from '../../store/systemActions';
import { MenuButton } from '../ui/ActionSheet';
import { NameDialog } from '../ui/formDialogs';

export function SystemMenu({ systemId, name }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const readOnly = useSelector(selectReadOnly);
  const renames = useAllows(systemId, 'rename');
  const seesAlarms = useAllows(systemId, 'seeAlarms');
  const rename = (onClose) => (
    <NameDialog
      title="Rename system"
      name={name}
      onSave={(typed) => dispatch(editSystem(systemId, { name: typed }))}
      onClose={onClose}
    />
  );
  const items = [
    renames && { label: 'Rename', icon: 'pencil-outline', disabled: readOnly, dialog: rename },
    seesAlarms && {
      label: 'Alarms',
      icon: 'bell-outline',
      onPress: () => navigation.navigate('Alarms', { systemId }),
    },
    { label: 'Settings', icon: 'cog-outline', onPress: () => navigation.navigate('Settings') },
  ].filter(Boolean);
  return <MenuButton label="System menu" title={name} tone="onSky" items={items} />;
}
