import { DAY, HISTORY_RANGES, MINUTE, systemIdOf } from '@hvac-zone-control/core';
import moment from 'moment';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { barsOf } from '../../helpers/chartGeometry';
import { runText } from '../../helpers/historyText';
import { useLastSample } from '../../hooks/useLastSample';
import { usePalette } from '../../hooks/usePalette';
import { useRefetchOn } from '../../hooks/useRefetchOn';
import { useSystem } from '../../hooks/useSystem';
import { useRuntimeQuery } from '../../store/records';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Outdated, Unloaded } from '../ui/states';
import { G, Rect } from '../ui/svg';
import { Caption, FIRST_WIDTH, HistoryPlot } from './HistoryPlot';

const HEIGHT = 56;
const NOT_COUNTED = { heatMinutes: 0, coolMinutes: 0, missing: true };

/** The `count` days up to day number `today`, each with its row of the run time if it has one. */
const daysOf = (rows, count, today) =>
  Array.from({ length: count }, (_, position) => {
    const day = moment.utc((today - count + 1 + position) * DAY);
    const date = day.format('YYYY-MM-DD');
    return { ...(rows.find((row) => row.date === date) ?? NOT_COUNTED), day };
  });

function Bars({ days }) {
  const palette = usePalette();
  const [width, setWidth] = useState(FIRST_WIDTH);
  const last = days.length - 1;
  const [position, setPosition] = useState(last);
  const { hours, bars } = barsOf(days, { width, height: HEIGHT });
  const chosen = days[position];
  const name = position === last ? 'Today' : chosen.day.format('ddd D MMM');
  const valueText = `${name}: ${chosen.missing ? 'not recorded' : runText(chosen)}`;
  const dateAt = (at) => days[at].day.format('D MMM');
  const times =
    days.length > 7
      ? [dateAt(0), dateAt(days.length / 2), 'Today']
      : days.map(({ day }) => day.format('ddd'));
  return (
    <>
      <Caption tone="text" style={styles.readOff}>
        {valueText}
      </Caption>
      <HistoryPlot
        label="Hours run each day"
        scale={[`${hours} h`, '0']}
        times={times}
        width={width}
        height={HEIGHT}
        count={days.length}
        position={position}
        valueText={valueText}
        onChoose={setPosition}
        onWidth={setWidth}
      >
        {bars.map(({ column, heat, cool }, at) => (
          <G key={at} opacity={at === position ? 1 : 0.7}>
            <Rect {...column} rx={2} fill={palette.raised} opacity={days[at].missing ? 0.4 : 1} />
            <Rect {...heat} rx={2} fill={palette.accent} />
            <Rect {...cool} rx={2} fill={palette.cooling} />
          </G>
        ))}
      </HistoryPlot>
    </>
  );
}

/** A zone's hours of heating and cooling on each of the home's days. */
export function HistoryRuntime({ zoneId, range }) {
  const systemId = systemIdOf(zoneId);
  const query = useRuntimeQuery({ zoneId, range });
  useRefetchOn(query, useLastSample(systemId));
  const offsetText = useSystem(systemId, ({ system }) => system.lastSeenAt.slice(-'+00:00'.length));
  const offset = moment()
    .utcOffset(offsetText ?? 0)
    .utcOffset();
  const today = useSystem(systemId, ({ now }) => Math.floor((now + offset * MINUTE) / DAY));
  const rows = query.currentData;
  return (
    <View style={styles.runtime}>
      <AppText kind="label" role="heading">
        Hours run
      </AppText>
      <Outdated query={query} />
      {rows ? (
        <Bars key={range} days={daysOf(rows, HISTORY_RANGES[range].days, today)} />
      ) : (
        <Unloaded query={query} what="the hours" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  runtime: { minHeight: 140, paddingVertical: space.tight },
  readOff: { paddingBottom: space.tight },
});
