import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { usePalette } from '../../hooks/usePalette';
import { Path, Rect, Svg } from './svg';

const QUIET_BORDER = 4;

/** Dark on white in both themes, as some cameras read no other. */
export function QrCode({ value, label, width = 200 }) {
  const palette = usePalette();
  const { data, size } = encode(value, { border: QUIET_BORDER });
  const squares = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View accessible role="img" aria-label={label} style={styles.centred}>
      <Svg width={width} height={width} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={palette.knob} />
        <Path d={squares.join('')} fill={palette.onFill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ centred: { alignSelf: 'center' } });
