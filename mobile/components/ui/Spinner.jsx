import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';

/** Holds its place while it is not `active`, so that nothing jumps when it appears. */
export function Spinner({ active = true, label = 'Waiting for the unit', tone = 'accent' }) {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      {active ? <ActivityIndicator size="small" color={palette[tone]} aria-label={label} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({ container: { width: 20, height: 20 } });
