import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { space } from '../../theme';

/** The evening sky, which fades into the page at its foot. */
export function Dusk({ style, children }) {
  const { skyTop, skyLow, background } = usePalette();
  return (
    <View style={[styles.sky, style]}>
      <LinearGradient
        colors={[skyTop, skyLow, background]}
        locations={[0, 0.8, 1]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ sky: { overflow: 'hidden', paddingHorizontal: space.padding } });
