import { clockOfMinutes, minutesOfClock } from '@hvac-zone-control/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Chip } from '../ui/buttons';

// The day is one on which no clocks change, so that every time of day can be picked.
const dateOf = (clock) => new Date(2001, 0, 15, 0, minutesOfClock(clock) % (24 * 60));

const clockOf = (date) => clockOfMinutes(date.getHours() * 60 + date.getMinutes());

/** The phone's own time picker, for a "HH:mm" value. */
export function TimeInput({ label, value, onChange }) {
  const { dark } = useTheme();
  const picker = {
    mode: 'time',
    value: dateOf(value),
    onValueChange: (_event, date) => onChange(clockOf(date)),
  };
  return Platform.OS === 'android' ? (
    <Chip
      label={`${label}, ${value}`}
      icon="clock-outline"
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      {value}
    </Chip>
  ) : (
    <DateTimePicker
      {...picker}
      accessibilityLabel={label}
      display="compact"
      themeVariant={dark ? 'dark' : 'light'}
    />
  );
}
