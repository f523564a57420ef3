import { formatDegrees, minutesOfClock } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { WEEKDAYS } from '../../helpers/timeText';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card, Fill } from '../ui/layout';
import { Tabs } from '../ui/Tabs';

const HOUR_HEIGHT = 6;
const DAY_HEIGHT = 24 * HOUR_HEIGHT;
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
  const strongestC = (cooling ? Math.min : Math.max)(...slots.map(targetOf));
  const isTurnedDown = Math.abs(targetC - strongestC) > 1;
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

function DayColumns({ schedule, weekday, ...look }) {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.columns}>
      {WEEKDAYS.map(({ value }) => (
        <View
          key={value}
          style={[
            styles.column,
            { backgroundColor: value === weekday ? palette.track : palette.raised },
          ]}
        >
          {schedule.slots
            .filter((slot) => slot.weekday === value)
            .map((slot) => (
              <SlotBar key={slot.id} slot={slot} schedule={schedule} {...look} />
            ))}
        </View>
      ))}
    </View>
  );
}

/** The whole week: under each day's tab, a column from midnight down to midnight. */
export function WeekStrip({ weekday, onChoose, ...columns }) {
  // The columns lie over the tabs, so that a tap on one chooses its day but its text is no tab's name.
  const days = WEEKDAYS.map((day) => ({ ...day, below: <View style={styles.underColumn} /> }));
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
        <DayColumns weekday={weekday} {...columns} />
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
  hours: { width: 16, height: DAY_HEIGHT },
  hour: { position: 'absolute', marginTop: -TEXT_HEIGHT / 2 },
  small: { fontSize: 10, lineHeight: TEXT_HEIGHT },
  underColumn: { height: DAY_HEIGHT + space.tight },
  columns: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  column: {
    flex: 1,
    height: DAY_HEIGHT,
    marginHorizontal: 2,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
  bar: { position: 'absolute', left: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
