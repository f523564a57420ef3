import { formatDegrees, systemStatus } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { worstOf } from '../../helpers/alarmText';
import { age } from '../../helpers/spanText';
import { MODE_LOOKS, SYSTEM_STATUS, modeLine } from '../../helpers/statusText';
import { systemSummary } from '../../helpers/systemText';
import { useSystem } from '../../hooks/useSystem';
import { size, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AlarmBadge } from './AlarmBadge';
import { ConnectionLine } from './ConnectionLine';
import { PowerToggle } from './PowerToggle';

function detailOf({ system, connection, now }) {
  if (connection === 'online') return SYSTEM_STATUS[systemStatus(system).status].toLowerCase();
  if (connection === 'fault') return worstOf(system.faults).code;
  return `${connection === 'offline' ? 'last seen ' : ''}${age(system.lastSeenAt, now)}`;
}

const namedRooms = (rooms, tempUnit) =>
  rooms.map(({ name, ambientC }) => `${name} ${formatDegrees(ambientC, tempUnit)}`).join(' · ');

function cardOf(view) {
  const { system, connection, canControl } = view;
  const mode = (system.power && MODE_LOOKS[system.mode]) || { icon: 'power', tone: 'caption' };
  return {
    ...systemSummary(view, { detail: detailOf(view), describeRooms: namedRooms }),
    line: modeLine(system),
    lit: canControl && system.power,
    modeIcon: mode.icon,
    modeTone: connection === 'online' ? mode.tone : 'caption',
  };
}

export const SystemCard = memo(function SystemCard({ systemId, onOpen }) {
  const card = useSystem(systemId, cardOf);
  if (!card) return null;
  const roomsTone = card.roomsTone ?? 'caption';
  return (
    <Card style={styles.card}>
      <Touchable label={card.spoken} onPress={() => onOpen(systemId)} style={styles.top}>
        <Fill style={styles.words}>
          <AppText kind="heading">{card.name}</AppText>
          <ConnectionLine connection={card.connection} detail={card.detail} />
          {card.rooms ? (
            <Row style={styles.rooms}>
              <Icon
                name={card.roomsTone ? 'thermometer-alert' : 'thermometer'}
                tone={roomsTone}
                size={16}
              />
              <Fill>
                <AppText kind="note" tone={roomsTone}>
                  {card.rooms}
                </AppText>
              </Fill>
            </Row>
          ) : null}
        </Fill>
        <AlarmBadge count={card.alarms} severity={card.severity} />
      </Touchable>
      <Rule />
      <Row style={styles.foot}>
        <Icon name={card.modeIcon} tone={card.modeTone} />
        <Fill>
          <AppText tone={card.lit ? 'text' : 'caption'}>{card.line}</AppText>
        </Fill>
        {card.switchable ? <PowerToggle systemId={systemId} label={`${card.name} power`} /> : null}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.tight,
    paddingTop: space.tight,
    paddingBottom: 6,
  },
  words: { gap: 4 },
  rooms: { columnGap: 4, marginLeft: -4 },
  foot: { minHeight: size.touch },
});
