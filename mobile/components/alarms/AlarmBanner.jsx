import { describeAlarm } from '@hvac-zone-control/core';
import { useNavigation } from '@react-navigation/native';
import { SEVERITY_LOOKS, worstOf } from '../../helpers/alarmWords';
import { useSystem } from '../../hooks/useSystem';
import { Glyph } from '../ui/Glyph';
import { Callout } from '../ui/states';
import { Touch } from '../ui/Touch';

/** The worst active alarm of a system, or of one of its zones. */
export function AlarmBanner({ systemId, zoneId }) {
  const navigation = useNavigation();
  const banner = useSystem(systemId, ({ system, unit }) => {
    const alarms = system.alarms.filter((alarm) => !zoneId || alarm.zoneId === zoneId);
    const alarm = worstOf(alarms);
    if (!alarm) return null;
    const place = alarm.zoneName && !zoneId ? `${alarm.zoneName}: ` : '';
    const more = alarms.length > 1 ? `, and ${alarms.length - 1} more` : '';
    const text = `${place}${describeAlarm(alarm, unit).title}${more}`;
    return { alarmId: alarm.id, text, ...SEVERITY_LOOKS[alarm.severity] };
  });
  if (!banner) return null;
  return (
    <Touch
      label={`${banner.name}: ${banner.text}`}
      onPress={() => navigation.navigate('Alarms', { systemId, alarmId: banner.alarmId })}
    >
      <Callout icon={banner.icon} tone={banner.tone} text={banner.text}>
        <Glyph name="chevron-right" />
      </Callout>
    </Touch>
  );
}
