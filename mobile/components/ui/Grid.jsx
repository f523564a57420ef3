import { StyleSheet, View } from 'react-native';
import { useFirstFew } from '../../hooks/useAfterFirstPaint';
import { space } from '../../theme';

/** Cards in rows of equal height, one for each of `ids`. The `firstRows` are painted first. */
export function Grid({ ids, columns, firstRows, renderItem }) {
  const shown = useFirstFew(ids, firstRows * columns);
  return (
    <View style={styles.grid}>
      {shown.map((id) => (
        <View key={id} style={[styles.cell, { width: `${Math.floor(1e4 / columns) / 100}%` }]}>
          {renderItem(id)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.gap / 2 },
  cell: { padding: space.gap / 2 },
});
