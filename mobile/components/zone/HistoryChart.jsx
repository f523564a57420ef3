import { formatTemperature } from '@hvac-zone-control/core';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { chartOf } from '../../helpers/chartGeometry';
import { steppable } from '../../helpers/keys';
import { atHome } from '../../helpers/timeText';
import { usePalette } from '../../hooks/usePalette';
import { Fill, Row } from '../ui/layout';
import { Empty } from '../ui/states';
import { AppText } from '../ui/AppText';

const CHART_HEIGHT = 110;

const CALLS = { heat: 'calling for heat', cool: 'calling for cooling' };

function readOff(point, tempUnit) {
  const time = atHome(point.at).format('ddd D MMM HH:mm');
  if (point.ambientC === null) return `${time} · no reading`;
  const target = point.targetC !== null && `target ${formatTemperature(point.targetC, tempUnit)}`;
  return [time, formatTemperature(point.ambientC, tempUnit), target, CALLS[point.call]]
    .filter(Boolean)
    .join(' · ');
}

const Small = (props) => <AppText kind="caption" tone="caption" {...props} />;

export function HistoryChart({ points, tempUnit, timeFormat }) {
  const palette = usePalette();
  const [width, setWidth] = useState(280);
  const [touched, setTouched] = useState(null);
  const chart = useMemo(
    () => chartOf(points, { width, height: CHART_HEIGHT, tempUnit }),
    [points, width, tempUnit],
  );
  if (!chart)
    return <Empty icon="chart-line" title="No readings yet" note="One is kept every 10 minutes." />;

  const last = points.length - 1;
  const touch = (position) => setTouched(Math.min(last, Math.max(0, position)));
  const follow = ({ nativeEvent }) => touch(chart.positionAt(nativeEvent.locationX));
  const point = points[touched];
  const marked = touched ?? last;
  const timeAt = (position) => atHome(points[position].at).format(timeFormat);

  return (
    <View>
      <Row>
        <View style={styles.scale}>
          <Small>{chart.high}°</Small>
          <Small>{chart.low}°</Small>
        </View>
        <Fill
          accessible
          role="slider"
          aria-label="Temperature history"
          aria-valuemin={0}
          aria-valuemax={last}
          aria-valuenow={marked}
          aria-valuetext={readOff(points[marked], tempUnit)}
          {...steppable({ onStep: (direction) => touch(marked + direction) })}
          onLayout={({ nativeEvent }) =>
            nativeEvent.layout.width && setWidth(nativeEvent.layout.width)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
          style={styles.plot}
        >
          <View style={styles.untouchable}>
            <Svg width={width} height={CHART_HEIGHT} aria-hidden>
              <Path d={chart.band('heat')} fill={palette.accentFill} opacity={0.22} />
              <Path d={chart.band('cool')} fill={palette.coolingFill} opacity={0.22} />
              <Path
                d={chart.target}
                stroke={palette.accent}
                strokeWidth={1.5}
                strokeDasharray="3 2"
                fill="none"
              />
              <Path
                d={chart.ambient}
                stroke={palette.text}
                strokeWidth={2}
                strokeLinecap="round"
                strokeLinejoin="round"
                fill="none"
              />
              {point ? (
                <Line
                  x1={chart.x(touched)}
                  x2={chart.x(touched)}
                  y1={0}
                  y2={CHART_HEIGHT}
                  stroke={palette.caption}
                />
              ) : null}
              {points[marked].ambientC === null ? null : (
                <Circle
                  cx={chart.x(marked)}
                  cy={chart.y(points[marked].ambientC)}
                  r={3}
                  fill={palette.text}
                />
              )}
            </Svg>
          </View>
        </Fill>
      </Row>
      <Row style={styles.times}>
        <Small>{timeAt(0)}</Small>
        <Small>{timeAt(Math.floor(points.length / 2))}</Small>
        <Small>Now</Small>
      </Row>
      <Small tone={point ? 'text' : 'caption'} style={styles.readOff}>
        {point
          ? readOff(point, tempUnit)
          : 'Line: room. Dashes: target. Shaded: calling. Touch to read a value.'}
      </Small>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { minWidth: 24, height: CHART_HEIGHT, justifyContent: 'space-between' },
  plot: { overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  times: { justifyContent: 'space-between', paddingLeft: 32, paddingTop: 4 },
  readOff: { minHeight: 42, paddingTop: 8 },
});
