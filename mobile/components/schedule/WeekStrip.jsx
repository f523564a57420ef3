import { formatDegrees, minutesOfClock } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../helpers/timeText';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card, Fill } from '../ui/layout';
import { Tabs } from '../ui/Tabs';

const HOUR_HEIGHT = 6;
const TEXT_HEIGHT = 14;
// The alpha channel of a hex colour.
const FAINTER = 'A6';
const MARKED_HOURS = ['06:00', '12:00', '18:00'];

const topOf = (clock) => (minutesOfClock(clock) / 60) * HOUR_HEIGHT;

function SmallText({ style, ...props }) {
  return <AppText kind="tag" allowFontScaling={false} style={[styles.small, style]} {...props} />;
}

function SlotBar({ slot, schedule: { enabled, slots }, cooling, tempUnit }) {
  const palette = usePalette();
  const top = topOf(slot.start);
  // A hairline parts two slots that touch.
  const height = Math.max(2, topOf(slot.end) - top - 1);
  const targetOf = (some) => (cooling && some.coolTargetC) || some.targetC;
  const targetC = targetOf(slot);
  const isTurnedDown = targetC !== (cooling ? Math.min : Math.max)(...slots.map(targetOf));
  const fill = (cooling ? palette.coolingFill : palette.accentFill) + (isTurnedDown ? FAINTER : '');
  return (
    <View style={[styles.bar, { top, height, backgroundColor: enabled ? fill : palette.caption }]}>
      {height >= TEXT_HEIGHT ? (
        <SmallText tone={enabled ? 'onFill' : 'card'}>
          {formatDegrees(targetC, tempUnit).replace('.0', '')}
        </SmallText>
      ) : null}
    </View>
  );
}

/** The whole week, a day to a column from midnight down to midnight. Each is also that day's tab. */
export function WeekStrip({ schedule, weekday, onChoose, ...look }) {
  const palette = usePalette();
  const columnOf = (value) => (
    <View
      aria-hidden
      style={[
        styles.track,
        { backgroundColor: value === weekday ? palette.track : palette.raised },
      ]}
    >
      {schedule.slots
        .filter((slot) => slot.weekday === value)
        .map((slot) => (
          <SlotBar key={slot.id} slot={slot} schedule={schedule} {...look} />
        ))}
    </View>
  );
  const days = WEEKDAYS.map((day) => ({ ...day, below: columnOf(day.value) }));
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.hours}>
        {MARKED_HOURS.map((clock) => (
          <SmallText key={clock} tone="caption" style={[styles.hour, { top: topOf(clock) }]}>
            {clock.slice(0, 2)}
          </SmallText>
        ))}
      </View>
      <Fill>
        <Tabs label="Weekday" kind="note" choices={days} value={weekday} onChange={onChoose} />
      </Fill>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: space.gap,
    paddingVertical: space.gap,
  },
  hours: { width: 16, height: 24 * HOUR_HEIGHT },
  hour: { position: 'absolute', marginTop: -TEXT_HEIGHT / 2 },
  small: { fontSize: 10, lineHeight: TEXT_HEIGHT },
  track: {
    alignSelf: 'stretch',
    marginTop: space.tight,
    marginHorizontal: 2,
    height: 24 * HOUR_HEIGHT,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
