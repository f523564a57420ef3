import { countOf, systemStatus } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SEVERITY_LOOKS, worstOf } from '../../helpers/alarmText';
import { CONNECTION, MODE_LOOKS, SYSTEM_STATUS, modeLine } from '../../helpers/statusText';
import { age } from '../../helpers/spanText';
import { usePalette } from '../../hooks/usePalette';
import { useSystem } from '../../hooks/useSystem';
import { radius, space } from '../../theme';
import { Icon } from '../ui/Icon';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { Touchable } from '../ui/Touchable';
import { AppText } from '../ui/AppText';
import { ConnectionLine } from './ConnectionLine';
import { PowerToggle } from './PowerToggle';

function detailOf({ system, connection, now }) {
  if (connection === 'online') return SYSTEM_STATUS[systemStatus(system).status].toLowerCase();
  if (connection === 'fault') return worstOf(system.faults).code;
  return `${connection === 'offline' ? 'last seen ' : ''}${age(system.lastSeenAt, now)}`;
}

function summaryOf(view) {
  const { system, connection, canControl } = view;
  const mode = (system.power && MODE_LOOKS[system.mode]) || { icon: 'power', tone: 'caption' };
  return {
    name: system.name,
    connection,
    detail: detailOf(view),
    alarms: system.activeAlarms,
    severity: worstOf(system.alarms)?.severity,
    line: modeLine(system),
    lit: canControl && system.power,
    ...mode,
  };
}

export const SystemCard = memo(function SystemCard({ systemId, onOpen }) {
  const palette = usePalette();
  const card = useSystem(systemId, summaryOf);
  if (!card) return null;
  const { name, connection, detail, alarms, severity, lit } = card;
  const spoken = [
    name,
    CONNECTION[connection].label,
    detail,
    alarms && countOf(alarms, 'active alarm'),
  ];
  return (
    <Card style={styles.card}>
      <Touchable
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => onOpen(systemId)}
        style={styles.top}
      >
        <Row>
          <Fill style={styles.words}>
            <AppText kind="heading">{name}</AppText>
            <ConnectionLine connection={connection} detail={detail} />
          </Fill>
          {alarms ? (
            <Row
              style={[styles.badge, { backgroundColor: palette[SEVERITY_LOOKS[severity].fill] }]}
            >
              <Icon
                name={severity === 'fault' ? 'alert-octagon' : 'bell'}
                tone="onFill"
                size={14}
              />
              <AppText kind="tag" tone="onFill">
                {alarms}
              </AppText>
            </Row>
          ) : null}
        </Row>
      </Touchable>
      <Rule />
      <Row>
        <Icon name={card.icon} tone={lit && connection === 'online' ? card.tone : 'caption'} />
        <Fill>
          <AppText tone={lit ? 'text' : 'caption'}>{card.line}</AppText>
        </Fill>
        <PowerToggle systemId={systemId} label={`${name} power`} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: {
    flexGrow: 1,
    paddingTop: space.tight,
    paddingBottom: 6,
    justifyContent: 'flex-start',
  },
  words: { gap: 4 },
  badge: {
    alignSelf: 'flex-start',
    columnGap: 3,
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.button,
  },
});
