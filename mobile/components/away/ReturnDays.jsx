import moment from 'moment';
import { ScrollView, StyleSheet, View } from 'react-native';
import { dateAfter } from '../../helpers/awayForm';
import { useFirstFew } from '../../hooks/useAfterFirstPaint';
import { usePalette } from '../../hooks/usePalette';
import { radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

const DAYS_AHEAD = Array.from({ length: 29 }, (_, days) => days);
const IN_VIEW = 7;
const NO_DATE = { date: null, label: 'No date', above: 'No', below: 'date' };

function dayAfter(wallNow, days) {
  const date = dateAfter(wallNow, days);
  const day = moment.utc(date);
  const above = days ? day.format('ddd') : 'Today';
  return { date, label: day.format('dddd D MMMM'), above, below: day.format('D') };
}

/** The next four weeks, so that most return dates are one tap. `value` is a date, or null. */
export function ReturnDays({ wallNow, value, onChange }) {
  const palette = usePalette();
  const days = useFirstFew(DAYS_AHEAD, IN_VIEW).map((ahead) => dayAfter(wallNow, ahead));
  return (
    <ScrollView horizontal keyboardShouldPersistTaps="handled">
      <View role="radiogroup" aria-label="Return day" style={styles.days}>
        {[NO_DATE, ...days].map(({ date, label, above, below }) => {
          const chosen = date === value;
          const tone = chosen ? 'onFill' : 'text';
          return (
            <Touchable
              key={label}
              role="radio"
              label={label}
              aria-checked={chosen}
              onPress={() => onChange(date)}
              style={[
                styles.day,
                { backgroundColor: chosen ? palette.accentFill : palette.raised },
              ]}
            >
              <AppText kind="caption" tone={tone}>
                {above}
              </AppText>
              <AppText kind={date ? 'label' : 'caption'} tone={tone}>
                {below}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', columnGap: 6 },
  day: { minWidth: 48, alignItems: 'center', padding: space.tight, borderRadius: radius.inset },
});
