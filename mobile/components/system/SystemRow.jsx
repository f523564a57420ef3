import { inTempUnit } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { systemSummary } from '../../helpers/systemText';
import { useSystem } from '../../hooks/useSystem';
import { radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Card, Fill, Row } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AlarmBadge } from './AlarmBadge';
import { ConnectionLine } from './ConnectionLine';
import { PowerToggle } from './PowerToggle';

function degreeRange(rooms, tempUnit) {
  const ends = rooms.map(({ ambientC }) => `${Math.round(inTempUnit(ambientC, tempUnit))}°`);
  return [...new Set(ends)].join(' to ');
}

const modeOf = ({ power, mode }) => [!power && 'off', mode].filter(Boolean).join(', ') || 'on';

const rowOf = (view) => ({
  ...systemSummary(view, { detail: modeOf(view.system), describeRooms: degreeRange }),
  live: view.canControl,
});

/** A system in a list too long for cards. */
export const SystemRow = memo(function SystemRow({ systemId, onOpen }) {
  const row = useSystem(systemId, rowOf);
  if (!row) return null;
  return (
    <Card style={styles.row}>
      <Touchable label={row.spoken} onPress={() => onOpen(systemId)} style={styles.words}>
        <Fill>
          <AppText kind="label">{row.name}</AppText>
          <Row wrap style={styles.facts}>
            <ConnectionLine connection={row.connection} detail={row.detail} />
            <Row style={styles.rooms}>
              {row.roomsTone ? (
                <Icon name="thermometer-alert" tone={row.roomsTone} size={16} />
              ) : null}
              <AppText kind="note" tone={row.roomsTone ?? (row.live ? 'text' : 'caption')}>
                {row.rooms}
              </AppText>
            </Row>
          </Row>
        </Fill>
        <AlarmBadge count={row.alarms} severity={row.severity} />
      </Touchable>
      {row.switchable ? <PowerToggle systemId={systemId} label={`${row.name} power`} /> : null}
    </Card>
  );
});

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    borderRadius: radius.inset,
    paddingHorizontal: space.gap,
    paddingVertical: 3,
  },
  words: { flex: 1, flexDirection: 'row', alignItems: 'center', columnGap: space.tight },
  rooms: { columnGap: 2 },
  facts: { justifyContent: 'space-between' },
});
