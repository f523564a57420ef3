import { StyleSheet, View } from 'react-native';
import { hoursOf, targetsOf } from '../../helpers/schedules';
import { MODE_LOOKS } from '../../helpers/statusText';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/buttons';
import { Card, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

function Targets({ slot, tempUnit }) {
  const [heat, cool] = targetsOf(slot, tempUnit);
  if (!cool)
    return (
      <AppText kind="label" tone="accent">
        {heat}
      </AppText>
    );
  return (
    <View style={styles.targets}>
      <AppText kind="note" tone={MODE_LOOKS.heat.tone}>
        {heat}
      </AppText>
      <AppText kind="note" tone={MODE_LOOKS.cool.tone}>
        {cool}
      </AppText>
    </View>
  );
}

export function SlotRow({ slot, tempUnit, disabled, onEdit, onDelete }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Touchable
          label={`Edit ${hoursOf(slot)}, ${targetsOf(slot, tempUnit).join(', ')}`}
          disabled={disabled}
          onPress={onEdit}
          style={styles.edit}
        >
          <Row wrap style={styles.words}>
            <AppText kind="heading">{hoursOf(slot)}</AppText>
            <Targets slot={slot} tempUnit={tempUnit} />
          </Row>
        </Touchable>
        <IconButton
          icon="delete-outline"
          label={`Delete ${hoursOf(slot)}`}
          tone="caption"
          disabled={disabled}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingRight: 4 },
  edit: { flex: 1 },
  words: { justifyContent: 'space-between' },
  targets: { alignItems: 'flex-end' },
});
