import { SAMPLE_INTERVAL } from '@hvac-zone-control/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRefetchOn } from '../../hooks/useRefetchOn';
import { useZone } from '../../hooks/useSystem';
import { useHistoryQuery } from '../../store/records';
import { Card, Row } from '../ui/layout';
import { Outdated, Unloaded } from '../ui/states';
import { ChipChoice } from '../ui/Tabs';
import { AppText } from '../ui/AppText';
import { HistoryChart } from './HistoryChart';

const RANGES = [
  { value: '24h', label: '24 h', timeFormat: 'ddd HH:mm' },
  { value: '7d', label: '7 d', timeFormat: 'ddd D MMM' },
  { value: '30d', label: '30 d', timeFormat: 'D MMM' },
];

export function HistoryCard({ zoneId }) {
  const [range, setRange] = useState('24h');
  const query = useHistoryQuery({ zoneId, range });
  const view = useZone(zoneId, ({ system, tempUnit }) => ({
    tempUnit,
    lastSample: Math.floor(Date.parse(system.lastSeenAt) / SAMPLE_INTERVAL),
  }));
  useRefetchOn(query, view?.lastSample);
  if (!view) return null;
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
            tempUnit={view.tempUnit}
            timeFormat={RANGES.find(({ value }) => value === range).timeFormat}
          />
        ) : (
          <Unloaded query={query} what="the history" />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between', marginBottom: 8 },
  chart: { minHeight: 173 },
});
