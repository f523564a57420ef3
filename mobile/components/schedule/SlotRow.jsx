import { formatTemperature } from '@hvac-zone-control/core';
import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/buttons';
import { Card, Fill, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';

export function SlotRow({ slot, tempUnit, disabled, onEdit, onDelete }) {
  const hours = `${slot.start}–${slot.end}`;
  const target = formatTemperature(slot.targetC, tempUnit);
  return (
    <Card style={styles.card}>
      <Row>
        <Touchable
          label={`Edit ${hours}, ${target}`}
          disabled={disabled}
          onPress={onEdit}
          style={styles.words}
        >
          <Row>
            <Fill>
              <AppText kind="heading">{hours}</AppText>
            </Fill>
            <AppText kind="label" tone="accent">
              {target}
            </AppText>
          </Row>
        </Touchable>
        <IconButton
          icon="delete-outline"
          label={`Delete ${hours}`}
          tone="caption"
          disabled={disabled}
          onPress={onDelete}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingRight: 4 }, words: { flex: 1 } });
