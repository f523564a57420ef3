import { remedyFor } from '@hvac-zone-control/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { acknowledge, applyRemedy } from '../../store/alarmActions';
import { selectCanControl, selectReadOnly, selectTempUnit } from '../../store/selectors';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { MainButton, TextButton } from '../ui/buttons';
import { Icon } from '../ui/Icon';
import { Row, Rule } from '../ui/layout';
import { ReportDialog } from './ReportDialog';

function Remedy({ systemId, remedy }) {
  const canControl = useSelector((state) => selectCanControl(state, systemId));
  const [run, busy] = useAction();
  return (
    <View style={styles.remedy}>
      {remedy.label ? (
        <MainButton
          small
          busy={busy}
          disabled={!canControl}
          onPress={() => run(applyRemedy(systemId, remedy))}
        >
          {remedy.label}
        </MainButton>
      ) : null}
      {remedy.note || !canControl ? (
        <AppText kind="caption" tone="caption">
          {canControl ? remedy.note : 'The system cannot be reached now.'}
        </AppText>
      ) : null}
    </View>
  );
}

function Acknowledgement({ entry, outlined }) {
  const readOnly = useSelector(selectReadOnly);
  const [run, busy] = useAction();
  return entry.acknowledged ? (
    <Row>
      <Icon name="check" tone="caption" size={16} />
      <AppText kind="caption" tone="caption">
        Acknowledged
      </AppText>
    </Row>
  ) : (
    <MainButton
      small
      outlined={outlined}
      busy={busy}
      disabled={readOnly}
      onPress={() => run(acknowledge(entry))}
    >
      Acknowledge
    </MainButton>
  );
}

/** The button that helps, where there is one; then the report, and the acknowledgement. */
export function AlarmActions({ entry }) {
  const [reporting, setReporting] = useState(false);
  // Only what the unit has confirmed: a pending value may yet fail.
  const system = useSelector((state) => state.systems.byId[entry.systemId]);
  const tempUnit = useSelector(selectTempUnit);
  const remedy = system && remedyFor(system, entry.alarms, tempUnit);
  return (
    <>
      {remedy ? <Remedy systemId={entry.systemId} remedy={remedy} /> : null}
      <Rule />
      <Row wrap style={styles.actions}>
        <TextButton onPress={() => setReporting(true)}>Share report</TextButton>
        <Acknowledgement entry={entry} outlined={Boolean(remedy?.label)} />
      </Row>
      {reporting ? <ReportDialog entry={entry} onClose={() => setReporting(false)} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  remedy: { gap: 6, paddingTop: 4, paddingBottom: space.tight },
  actions: { justifyContent: 'space-between', paddingVertical: 4 },
});
