import { StyleSheet, View } from 'react-native';
import { useFirstFew } from '../../hooks/useAfterFirstPaint';
import { space } from '../../theme';

/** Cards in rows of equal height, one for each of `ids`. The `firstRows` are painted first. */
export function Grid({ ids, columns, firstRows = Infinity, gap = space.gap, renderItem }) {
  const shown = useFirstFew(ids, firstRows * columns);
  const cell = { padding: gap / 2, width: `${Math.floor(1e4 / columns) / 100}%` };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {shown.map((id) => (
        <View key={id} style={cell}>
          {renderItem(id)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
