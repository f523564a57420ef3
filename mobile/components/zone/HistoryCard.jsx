import { allows, systemIdOf } from '@hvac-zone-control/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useLastSample } from '../../hooks/useLastSample';
import { useRefetchOn } from '../../hooks/useRefetchOn';
import { useZone } from '../../hooks/useSystem';
import { FIRST_RANGE, exportHistory, runtimeRangeOf } from '../../store/historyActions';
import { useHistoryQuery } from '../../store/records';
import { selectIsDemo, selectReadOnly } from '../../store/selectors';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/buttons';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { Spinner } from '../ui/Spinner';
import { Outdated, Unloaded } from '../ui/states';
import { ChipChoice } from '../ui/Tabs';
import { HistoryChart } from './HistoryChart';
import { Caption } from './HistoryPlot';
import { HistoryRuntime } from './HistoryRuntime';

const RANGES = [
  { value: '24h', label: '24 h' },
  { value: '7d', label: '7 d' },
  { value: '30d', label: '30 d' },
];

const SPANS = { '24h': '24 hours', '7d': '7 days', '30d': '30 days' };

const selectConfirmedOutputs = (state, zoneId) =>
  state.systems.byId[systemIdOf(zoneId)]?.zones
    .find(({ id }) => id === zoneId)
    ?.outlets.map((outlet) => outlet.adjustable && outlet.outputPct)
    .join();

function Export({ systemId, range }) {
  const readOnly = useSelector(selectReadOnly);
  const [run, busy] = useAction();
  return (
    <>
      <Rule />
      <Row>
        <Fill>
          <Caption>Every zone’s last {SPANS[range]}</Caption>
        </Fill>
        <Spinner active={busy} />
        <TextButton disabled={readOnly || busy} onPress={() => run(exportHistory(systemId, range))}>
          Export CSV
        </TextButton>
      </Row>
    </>
  );
}

function History({ zoneId, tempUnit, timeZone }) {
  const systemId = systemIdOf(zoneId);
  const isDemo = useSelector(selectIsDemo);
  const [range, setRange] = useState(FIRST_RANGE);
  const query = useHistoryQuery({ zoneId, range });
  const outputs = useSelector((state) => selectConfirmedOutputs(state, zoneId));
  useRefetchOn(query, `${useLastSample(systemId)} ${outputs} ${timeZone}`);
  return (
    <Card>
      <Row wrap style={styles.top}>
        <AppText kind="heading" role="heading">
          History
        </AppText>
        <ChipChoice label="Range" choices={RANGES} value={range} onChange={setRange} />
      </Row>
      <Outdated query={query} />
      <View style={styles.chart}>
        {query.currentData ? (
          <HistoryChart
            key={range}
            points={query.currentData}
            range={range}
            tempUnit={tempUnit}
            timeZone={timeZone}
          />
        ) : (
          <Unloaded query={query} what="the history" />
        )}
      </View>
      {query.isError ? null : (
        <>
          <Rule />
          <HistoryRuntime zoneId={zoneId} range={runtimeRangeOf(range)} />
        </>
      )}
      {isDemo ? null : <Export systemId={systemId} range={range} />}
    </Card>
  );
}

export function HistoryCard({ zoneId }) {
  const view = useZone(
    zoneId,
    ({ system, tempUnit }) =>
      allows(system, 'seeHistory') && { tempUnit, timeZone: system.timeZone },
  );
  return view ? <History zoneId={zoneId} {...view} /> : null;
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between' },
  chart: { minHeight: 215 },
});
