import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Chip } from './buttons';

const MODES = {
  time: { stored: 'HH:mm', shown: 'HH:mm', icon: 'clock-outline' },
  date: { stored: 'YYYY-MM-DD', shown: 'ddd D MMM', icon: 'calendar-outline' },
};

/** The phone's own picker, for a "HH:mm" value or, with `mode="date"`, a "YYYY-MM-DD" one. */
export function TimeInput({ label, mode = 'time', value, onChange }) {
  const { dark } = useTheme();
  const { stored, shown, icon } = MODES[mode];
  // The value is on the home's clock, so the phone's time zone and its changes are kept out of it.
  const time = moment.utc(value, stored);
  const picker = {
    mode,
    timeZoneName: 'GMT',
    value: time.toDate(),
    onValueChange: (_event, date) => onChange(moment.utc(date).format(stored)),
  };
  return Platform.OS === 'android' ? (
    <Chip
      label={`${label}, ${time.format(shown)}`}
      icon={icon}
      onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
    >
      {time.format(shown)}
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
