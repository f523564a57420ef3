import { countOf, systemStatus } from '@hvac-zone-control/core';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { SEVERITY_LOOKS, worstOf } from '../../helpers/alarmWords';
import { CONNECTION, MODE_LOOKS, SYSTEM_STATUS, modeLine } from '../../helpers/statusWords';
import { age } from '../../helpers/spanWords';
import { usePalette } from '../../hooks/usePalette';
import { useSystem } from '../../hooks/useSystem';
import { radius, space } from '../../theme';
import { Glyph } from '../ui/Glyph';
import { Card, Fill, Row, Rule } from '../ui/layout';
import { Touch } from '../ui/Touch';
import { Words } from '../ui/Words';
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
      <Touch
        label={spoken.filter(Boolean).join(', ')}
        onPress={() => onOpen(systemId)}
        style={styles.top}
      >
        <Row>
          <Fill style={styles.words}>
            <Words kind="heading">{name}</Words>
            <ConnectionLine connection={connection} detail={detail} />
          </Fill>
          {alarms ? (
            <Row
              style={[styles.badge, { backgroundColor: palette[SEVERITY_LOOKS[severity].fill] }]}
            >
              <Glyph
                name={severity === 'fault' ? 'alert-octagon' : 'bell'}
                tone="onFill"
                size={14}
              />
              <Words kind="tag" tone="onFill">
                {alarms}
              </Words>
            </Row>
          ) : null}
        </Row>
      </Touch>
      <Rule />
      <Row>
        <Glyph name={card.icon} tone={lit && connection === 'online' ? card.tone : 'caption'} />
        <Fill>
          <Words tone={lit ? 'text' : 'caption'}>{card.line}</Words>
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
