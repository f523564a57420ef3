import { memo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

// Loaded with the screen: on the web, adding its styles would hold up the first tap.
const Wheel = memo(ActivityIndicator);

/** Holds its place while it is not `active`, so that nothing jumps when it appears. */
export function Spinner({ active = true, label = 'Waiting for the unit', tone = 'accent' }) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      {active ? <Wheel size="small" color={palette[tone]} aria-label={label} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: 20, height: 20 } });
