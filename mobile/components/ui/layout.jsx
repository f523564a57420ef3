import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme';

export function Card({ style, ...props }) {
  const palette = usePalette();
  const look = { backgroundColor: palette.card, boxShadow: palette.shadow };
  return <View style={[styles.card, look, style]} {...props} />;
}

export function Row({ wrap, style, ...props }) {
  return <View style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** Takes the free width of a row. */
export function Fill({ style, ...props }) {
  return <View style={[styles.fill, style]} {...props} />;
}

export const Rule = memo(function Rule() {
  return <View style={[styles.rule, { backgroundColor: usePalette().divider }]} />;
});

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.card,
    paddingHorizontal: space.padding,
    paddingVertical: space.tight,
  },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: space.tight },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
  rule: { height: 1, marginVertical: 4 },
});
