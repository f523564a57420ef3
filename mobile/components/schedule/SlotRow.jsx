import { formatDegrees, formatTemperature } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { hoursOf, targetsOf } from '../../helpers/schedules';
import { MODE_LOOKS } from '../../helpers/statusText';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/buttons';
import { Icon } from '../ui/Icon';
import { Card, Fill, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';

function ModeTarget({ mode, celsius, tempUnit }) {
  const { icon, tone } = MODE_LOOKS[mode];
  return (
    <Row style={styles.target}>
      <Icon name={icon} tone={tone} size={16} />
      <AppText kind="label" tone={tone}>
        {formatDegrees(celsius, tempUnit)}
      </AppText>
    </Row>
  );
}

export function SlotRow({ slot, tempUnit, disabled, onEdit, onDelete }) {
  return (
    <Card style={styles.card}>
      <Row>
        <Touchable
          label={`Edit ${hoursOf(slot)}, ${targetsOf(slot, tempUnit)}`}
          disabled={disabled}
          onPress={onEdit}
          style={styles.edit}
        >
          <Row>
            <Fill>
              <AppText kind="heading">{hoursOf(slot)}</AppText>
            </Fill>
            {slot.coolTargetC == null ? (
              <AppText kind="label" tone="accent">
                {formatTemperature(slot.targetC, tempUnit)}
              </AppText>
            ) : (
              <View>
                <ModeTarget mode="heat" celsius={slot.targetC} tempUnit={tempUnit} />
                <ModeTarget mode="cool" celsius={slot.coolTargetC} tempUnit={tempUnit} />
              </View>
            )}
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
  target: { columnGap: 4 },
});
