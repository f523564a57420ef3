import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';

/** Cards in rows of equal height. `renderItem` gets each of `ids`. */
export function Grid({ ids, columns, renderItem }) {
  return (
    <View style={styles.grid}>
      {ids.map((id) => (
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
