import { describeAlarm } from '@hvac-zone-control/core';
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
    const alarm = worstOf(alarms);
    if (!alarm) return null;
    const where = alarm.zoneName && !zoneId ? `${alarm.zoneName}: ` : '';
    const more = alarms.length > 1 ? `, and ${alarms.length - 1} more` : '';
    const text = `${where}${describeAlarm(alarm, tempUnit).title}${more}`;
    return { alarmId: alarm.id, text, ...SEVERITY_LOOKS[alarm.severity] };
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
