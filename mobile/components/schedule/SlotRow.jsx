import { formatTemperature } from '@hvac-zone-control/core';
import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/buttons';
import { Card, Fill, Row } from '../ui/layout';
import { Touch } from '../ui/Touch';
import { Words } from '../ui/Words';

export function SlotRow({ slot, unit, disabled, onEdit, onDelete }) {
  const hours = `${slot.start}–${slot.end}`;
  const target = formatTemperature(slot.targetC, unit);
  return (
    <Card style={styles.card}>
      <Row>
        <Touch
          label={`Edit ${hours}, ${target}`}
          disabled={disabled}
          onPress={onEdit}
          style={styles.words}
        >
          <Row>
            <Fill>
              <Words kind="heading">{hours}</Words>
            </Fill>
            <Words kind="label" tone="accent">
              {target}
            </Words>
          </Row>
        </Touch>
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
