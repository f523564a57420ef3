import { StyleSheet, View } from 'react-native';
import { SEVERITY_LOOKS, placeOfEntry, timesOfEntry } from '../../helpers/alarmText';
import { dayAndClock } from '../../helpers/timeText';
import { usePalette } from '../../hooks/usePalette';
import { useSystem } from '../../hooks/useSystem';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Card, Fill, Row } from '../ui/layout';
import { AlarmActions } from './AlarmActions';

/** One alarm, or the same one in several zones. */
export function AlarmCard({ entry, singledOut }) {
  const palette = usePalette();
  const { raisedAt, clearedAt } = timesOfEntry(entry);
  const where = useSystem(entry.systemId, ({ system, now }) =>
    [
      placeOfEntry(entry, system.name),
      dayAndClock(raisedAt, now, system.timeZone),
      clearedAt && `cleared ${dayAndClock(clearedAt, now)}`,
    ]
      .filter(Boolean)
      .join(' · '),
  );
  if (!where) return null;
  const { icon, tone, name } = SEVERITY_LOOKS[entry.severity];
  return (
    <Card
      role="article"
      aria-label={`${name} ${entry.code}`}
      style={[styles.card, { borderColor: singledOut ? palette[tone] : palette.clear }]}
    >
      <View style={styles.words}>
        <Row>
          <Icon name={icon} tone={clearedAt ? 'caption' : tone} size={22} />
          <Fill>
            <AppText kind="heading" role="heading">
              {entry.title}
            </AppText>
          </Fill>
          <AppText kind="tag" tone={tone} style={styles.code}>
            {entry.code}
          </AppText>
        </Row>
        <AppText kind="caption" tone="caption">
          {where}
        </AppText>
        {entry.message.split('\n').map((line, position) => (
          <AppText key={position}>{line}</AppText>
        ))}
        {clearedAt ? null : (
          <AppText kind="note" tone="caption">
            {entry.nextStep}
          </AppText>
        )}
      </View>
      <AlarmActions entry={entry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  words: { gap: 6, paddingVertical: space.tight },
  code: { maxWidth: '35%' },
});
