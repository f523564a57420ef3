import { StyleSheet, View } from 'react-native';
import { steppable } from '../../helpers/keys';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Fill, Row } from '../ui/layout';
import { Svg } from '../ui/svg';

/** A plot's width until it has been measured. */
export const FIRST_WIDTH = 280;
const SCALE_WIDTH = 28;
// Room for a dot on the last position.
const END_MARGIN = 4;

export const Caption = (props) => <AppText kind="caption" tone="caption" {...props} />;

/**
 * The frame of a chart: its `scale` from the top, its `times` from the left, and SVG children. A finger,
 * the arrow keys or a screen reader choose one of its `count` positions.
 */
export function HistoryPlot({
  label,
  scale,
  times,
  width,
  height,
  count,
  position,
  valueText,
  onChoose,
  onWidth,
  children,
}) {
  const choose = (next) => onChoose(Math.min(count - 1, Math.max(0, next)));
  const follow = ({ nativeEvent }) => choose(Math.floor((nativeEvent.locationX / width) * count));
  return (
    <View>
      <Row>
        <View style={[styles.scale, { height }]}>
          {scale.map((text) => (
            <Caption key={text}>{text}</Caption>
          ))}
        </View>
        <Fill
          accessible
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={count - 1}
          aria-valuenow={position}
          aria-valuetext={valueText}
          {...steppable({ onStep: (direction) => choose(position + direction) })}
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width && onWidth(layout.width - END_MARGIN)
          }
          onStartShouldSetResponder={() => true}
          onResponderGrant={follow}
          onResponderMove={follow}
          style={styles.plot}
        >
          <View style={styles.untouchable}>
            <Svg width={width + END_MARGIN} height={height} aria-hidden>
              {children}
            </Svg>
          </View>
        </Fill>
      </Row>
      <View style={styles.times}>
        {times.map((text, at) => (
          <Caption key={at} style={times.length === count && styles.underItsBar}>
            {text}
          </Caption>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { minWidth: SCALE_WIDTH, justifyContent: 'space-between' },
  plot: { overflow: 'hidden' },
  untouchable: { pointerEvents: 'none' },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: SCALE_WIDTH + space.tight,
    paddingRight: END_MARGIN,
    paddingTop: 4,
  },
  underItsBar: { flex: 1, textAlign: 'center' },
});
