import { systemStatus, zoneStatus } from '@hvac-zone-control/core';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { SYSTEM_STATUS } from '../../helpers/statusText';
import { age } from '../../helpers/spanText';
import { doingText } from '../../helpers/systemText';
import { useSystem } from '../../hooks/useSystem';
import { Fill, Row } from '../ui/layout';
import { AppText } from '../ui/AppText';
import { ConnectionLine } from './ConnectionLine';
import { House } from './House';

const LIT = { heating: 'accentFill', cooling: 'coolingFill', air: 'coolingFill' };

function windowOf(system, zone, live) {
  if (!zone.on || !system.power) return 'windowOff';
  return (live && LIT[zoneStatus(system, zone)]) || 'windowIdle';
}

function sceneOf({ system, connection, canControl }) {
  const offline = connection === 'offline';
  return {
    title: offline ? 'Offline' : SYSTEM_STATUS[systemStatus(system).status],
    note: offline ? 'Last known state' : doingText(system),
    windows: system.zones.map((zone) => windowOf(system, zone, canControl)).join(' '),
  };
}

function DataAge({ systemId }) {
  const line = useSystem(systemId, ({ system, connection, now }) => ({
    connection,
    detail: age(system.lastSeenAt, now),
  }));
  return line ? <ConnectionLine {...line} onSky /> : null;
}

export function SystemHero({ systemId }) {
  const scene = useSystem(systemId, sceneOf);
  const { width } = useWindowDimensions();
  if (!scene) return null;
  return (
    <Row style={styles.hero}>
      <Fill style={styles.words}>
        <DataAge systemId={systemId} />
        <AppText kind="title" tone="onSky" maxFontSizeMultiplier={1.2}>
          {scene.title}
        </AppText>
        <AppText tone="onSky">{scene.note}</AppText>
      </Fill>
      <House windows={scene.windows} width={Math.min(192, width - 206)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-end' },
  words: { alignSelf: 'flex-start', gap: 4, paddingTop: 4, paddingBottom: 20 },
});
