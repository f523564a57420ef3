import { groupAlarms } from '@hvac-zone-control/core';
import { useNavigation } from '@react-navigation/native';
import { SEVERITY_LOOKS, worstOf } from '../../helpers/alarmText';
import { useSystem } from '../../hooks/useSystem';
import { Icon } from '../ui/Icon';
import { Callout } from '../ui/states';
import { Touchable } from '../ui/Touchable';

/** The worst active alarm of a system, or of one of its zones. */
export function AlarmBanner({ systemId, zoneId }) {
  const navigation = useNavigation();
  const banner = useSystem(systemId, ({ system, tempUnit }) => {
    const alarms = system.alarms.filter((alarm) => !zoneId || alarm.zoneId === zoneId);
    const entries = groupAlarms(alarms, tempUnit);
    const entry = worstOf(entries);
    if (!entry) return null;
    const zones = entry.zoneNames.length > 2 ? `${entry.zoneNames.length} zones` : entry.zones;
    const where = zones && !zoneId ? `${zones}: ` : '';
    const more = entries.length > 1 ? `, and ${entries.length - 1} more` : '';
    const text = `${where}${entry.title}${more}`;
    return { alarmId: entry.id, text, ...SEVERITY_LOOKS[entry.severity] };
  });
  if (!banner) return null;
  return (
    <Touchable
      label={`${banner.name}: ${banner.text}`}
      onPress={() => navigation.navigate('Alarms', { systemId, alarmId: banner.alarmId })}
    >
      <Callout icon={banner.icon} tone={banner.tone} text={banner.text}>
        <Icon name="chevron-right" />
      </Callout>
    </Touchable>
  );
}
