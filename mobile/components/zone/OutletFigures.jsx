import { formatDegrees, formatDifference, formatDuration } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { useZone } from '../../hooks/useSystem';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';

// Further than a thermostat lets a room drift.
const NOTABLY_SHORT_C = 1;

function Figure({ value, caption, tone, style }) {
  return (
    <View accessible style={style}>
      <AppText kind="label" tone={tone}>
        {value}
      </AppText>
      <AppText kind="caption" tone="caption">
        {caption}
      </AppText>
    </View>
  );
}

const roomOf = ({ zone: { ambientC, targetC }, tempUnit }) => ({ ambientC, targetC, tempUnit });

/** What tells whether a zone gets enough air: its room now and, if given, its `lastDay`. */
export function OutletFigures({ zoneId, lastDay }) {
  const room = useZone(zoneId, roomOf);
  if (!room) return null;
  const { ambientC, targetC, tempUnit } = room;
  return (
    <View style={styles.figures}>
      <Figure
        value={formatDegrees(ambientC, tempUnit)}
        caption={targetC === null ? 'No target' : `Target ${formatDegrees(targetC, tempUnit)}`}
        style={styles.room}
      />
      {lastDay ? (
        <>
          <Figure
            value={formatDuration(lastDay.heatMinutes + lastDay.coolMinutes)}
            caption="Ran in 24 h"
            style={styles.ran}
          />
          <Figure
            value={lastDay.shortC === null ? '–' : formatDifference(lastDay.shortC, tempUnit)}
            tone={lastDay.shortC >= NOTABLY_SHORT_C ? 'warning' : 'text'}
            caption="Short, on avg."
            style={styles.short}
          />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', paddingBottom: space.gap },
  room: { flex: 31 },
  ran: { flex: 36 },
  short: { flex: 33 },
});
