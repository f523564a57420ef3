import { describeAlarm } from '@hvac-zone-control/core';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SEVERITY_LOOKS, placeOf } from '../../helpers/alarmWords';
import { dayAndClock } from '../../helpers/timeWords';
import { useAttempt } from '../../hooks/useAttempt';
import { usePalette } from '../../hooks/usePalette';
import { useSystem } from '../../hooks/useSystem';
import { selectReadOnly } from '../../store/selectors';
import { acknowledge } from '../../store/systemActions';
import { space } from '../../theme';
import { MainButton, TextButton } from '../ui/buttons';
import { Glyph } from '../ui/Glyph';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { Words } from '../ui/Words';
import { ReportDialog } from './ReportDialog';

function Acknowledgement({ alarm }) {
  const readOnly = useSelector(selectReadOnly);
  const [attempt, busy] = useAttempt();
  return alarm.acknowledged ? (
    <Row>
      <Glyph name="check" tone="caption" size={16} />
      <Words kind="caption" tone="caption">
        Acknowledged
      </Words>
    </Row>
  ) : (
    <MainButton small busy={busy} disabled={readOnly} onPress={() => attempt(acknowledge(alarm))}>
      Acknowledge
    </MainButton>
  );
}

export const AlarmCard = memo(function AlarmCard({ alarm, singledOut }) {
  const palette = usePalette();
  const [reporting, setReporting] = useState(false);
  const view = useSystem(alarm.systemId, ({ system, now, unit }) => ({
    ...describeAlarm(alarm, unit),
    where: [
      placeOf(alarm, system.name),
      dayAndClock(alarm.raisedAt, now, system.timeZone),
      alarm.clearedAt && `cleared ${dayAndClock(alarm.clearedAt, now)}`,
    ]
      .filter(Boolean)
      .join(' · '),
  }));
  if (!view) return null;
  const { icon, tone, name } = SEVERITY_LOOKS[alarm.severity];
  return (
    <Card
      role="article"
      aria-label={`${name} ${alarm.code}`}
      style={[styles.card, { borderColor: singledOut ? palette[tone] : palette.clear }]}
    >
      <View style={styles.words}>
        <Row>
          <Glyph name={icon} tone={alarm.clearedAt ? 'caption' : tone} size={22} />
          <Fill>
            <Words kind="heading" role="heading">
              {view.title}
            </Words>
          </Fill>
          <Words kind="tag" tone={tone} style={styles.code}>
            {alarm.code}
          </Words>
        </Row>
        <Words kind="caption" tone="caption">
          {view.where}
        </Words>
        <Words>{view.message}</Words>
        <Words kind="note" tone="caption">
          {view.nextStep}
        </Words>
      </View>
      <Rule />
      <Row wrap style={styles.actions}>
        <TextButton onPress={() => setReporting(true)}>Share report</TextButton>
        <Acknowledgement alarm={alarm} />
      </Row>
      {reporting ? <ReportDialog alarm={alarm} onClose={() => setReporting(false)} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  words: { gap: 6, paddingVertical: space.tight },
  code: { maxWidth: '35%' },
  actions: { justifyContent: 'space-between', paddingVertical: 4 },
});
