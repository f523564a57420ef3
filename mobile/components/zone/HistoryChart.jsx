import { HISTORY_RANGES, SAMPLE_INTERVAL } from '@hvac-zone-control/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { chartOf } from '../../helpers/chartGeometry';
import { pointText, rangeText } from '../../helpers/historyText';
import { atHome, isElsewhere, zoneLabel } from '../../helpers/timeText';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme';
import { Row } from '../ui/layout';
import { Empty } from '../ui/states';
import { Circle, Line, Path } from '../ui/svg';
import { Caption, FIRST_WIDTH, HistoryPlot } from './HistoryPlot';

const HEIGHT = 110;
const TIME_FORMATS = { '24h': 'ddd HH:mm', '7d': 'ddd D MMM', '30d': 'D MMM' };

const legendOf = (points, averaged) =>
  [
    averaged ? 'Line: average. Band: lowest to highest.' : 'Line: room.',
    'Dashes: target. Shaded: asked for heat or cooling.',
    points.some((point) => point.outletChanges.length) && 'Pin: outlet changed.',
    !averaged && 'Touch to read a value.',
  ]
    .filter(Boolean)
    .join(' ');

function extremesOf(points, tempUnit) {
  const readings = points.flatMap((point) =>
    point.ambientC === null ? [] : [point.minC, point.maxC],
  );
  return readings.length
    ? `Room ${rangeText(Math.min(...readings), Math.max(...readings), tempUnit)}`
    : '';
}

function Curves({ chart, averaged }) {
  const palette = usePalette();
  return (
    <>
      <Path d={chart.calls('heat')} fill={palette.accentFill} opacity={0.22} />
      <Path d={chart.calls('cool')} fill={palette.coolingFill} opacity={0.22} />
      {averaged ? (
        <Path
          d={chart.band}
          fill={palette.text}
          stroke={palette.text}
          strokeWidth={2}
          strokeLinejoin="round"
          opacity={0.35}
        />
      ) : null}
      <Path
        d={chart.target}
        stroke={palette.accent}
        strokeWidth={1.5}
        strokeDasharray="3 2"
        fill="none"
      />
      <Path d={chart.outletMarks} fill={palette.cooling} stroke={palette.cooling} />
      <Path
        d={chart.ambient}
        stroke={palette.text}
        strokeWidth={averaged ? 1.25 : 2}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </>
  );
}

export function HistoryChart({ points, range, tempUnit, timeZone }) {
  const palette = usePalette();
  const [width, setWidth] = useState(FIRST_WIDTH);
  const [touched, setTouched] = useState(null);
  const chart = useMemo(
    () => chartOf(points, { width, height: HEIGHT, tempUnit }),
    [points, width, tempUnit],
  );
  if (!chart)
    return <Empty icon="chart-line" title="No readings yet" note="One is kept every 10 minutes." />;

  const { step } = HISTORY_RANGES[range];
  const averaged = step > SAMPLE_INTERVAL;
  const position = touched ?? points.length - 1;
  const { ambientC } = points[position];
  const x = chart.x(position);
  const valueText = pointText(points[position], step, tempUnit);
  const timeAt = (at) => atHome(points[at].at).format(TIME_FORMATS[range]);

  return (
    <View>
      <Row wrap style={styles.top}>
        <Caption tone="text">{extremesOf(points, tempUnit)}</Caption>
        {isElsewhere(points[position].at) ? <Caption>{zoneLabel(timeZone)}</Caption> : null}
      </Row>
      <HistoryPlot
        label="Temperature history"
        scale={[`${chart.high}°`, `${chart.low}°`]}
        times={[timeAt(0), timeAt(Math.floor(points.length / 2)), 'Now']}
        width={width}
        height={HEIGHT}
        count={points.length}
        position={position}
        valueText={valueText}
        onChoose={setTouched}
        onWidth={setWidth}
      >
        <Curves chart={chart} averaged={averaged} />
        {touched === null ? null : (
          <Line x1={x} x2={x} y1={0} y2={HEIGHT} stroke={palette.caption} />
        )}
        {ambientC === null ? null : (
          <Circle cx={x} cy={chart.y(ambientC)} r={3} fill={palette.text} />
        )}
      </HistoryPlot>
      <Caption tone={touched === null ? 'caption' : 'text'} style={styles.readOff}>
        {touched === null ? legendOf(points, averaged) : valueText}
      </Caption>
    </View>
  );
}

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between', paddingBottom: space.tight },
  readOff: { minHeight: 67, paddingVertical: space.tight },
});
