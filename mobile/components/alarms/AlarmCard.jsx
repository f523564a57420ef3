import { describeAlarm } from '@hvac-zone-control/core';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SEVERITY_LOOKS, placeOf } from '../../helpers/alarmText';
import { dayAndClock } from '../../helpers/timeText';
import { useAction } from '../../hooks/useAction';
import { usePalette } from '../../hooks/usePalette';
import { useSystem } from '../../hooks/useSystem';
import { selectReadOnly } from '../../store/selectors';
import { acknowledge } from '../../store/systemActions';
import { space } from '../../theme';
import { MainButton, TextButton } from '../ui/buttons';
import { Icon } from '../ui/Icon';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { AppText } from '../ui/AppText';
import { ReportDialog } from './ReportDialog';

function Acknowledgement({ alarm }) {
  const readOnly = useSelector(selectReadOnly);
  const [run, busy] = useAction();
  return alarm.acknowledged ? (
    <Row>
      <Icon name="check" tone="caption" size={16} />
      <AppText kind="caption" tone="caption">
        Acknowledged
      </AppText>
    </Row>
  ) : (
    <MainButton small busy={busy} disabled={readOnly} onPress={() => run(acknowledge(alarm))}>
      Acknowledge
    </MainButton>
  );
}

export const AlarmCard = memo(function AlarmCard({ alarm, singledOut }) {
  const palette = usePalette();
  const [reporting, setReporting] = useState(false);
  const view = useSystem(alarm.systemId, ({ system, now, tempUnit }) => ({
    ...describeAlarm(alarm, tempUnit),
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
          <Icon name={icon} tone={alarm.clearedAt ? 'caption' : tone} size={22} />
          <Fill>
            <AppText kind="heading" role="heading">
              {view.title}
            </AppText>
          </Fill>
          <AppText kind="tag" tone={tone} style={styles.code}>
            {alarm.code}
          </AppText>
        </Row>
        <AppText kind="caption" tone="caption">
          {view.where}
        </AppText>
        <AppText>{view.message}</AppText>
        <AppText kind="note" tone="caption">
          {view.nextStep}
        </AppText>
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
