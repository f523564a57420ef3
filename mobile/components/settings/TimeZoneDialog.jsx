import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { findCities } from '../../helpers/timeZones';
import { zoneLabel } from '../../helpers/timeText';
import { useForm } from '../../hooks/useForm';
import { AppText } from '../ui/AppText';
import { Field, Problem } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

const ANY_VALUES = object();

/** Finds a time zone by city, and closes once `onChoose(timeZone)` has worked. */
export function TimeZoneDialog({ title, timeZone, onChoose, onClose }) {
  const form = useForm({
    schema: ANY_VALUES,
    initialValues: { city: '', timeZone },
    async onSubmit(values) {
      await onChoose(values.timeZone);
      onClose();
    },
  });
  const cities = findCities(form.values.city);

  async function choose(city) {
    await form.setFieldValue('timeZone', city.timeZone);
    form.submitForm();
  }

  return (
    <Sheet title={title} busy={form.isSubmitting} onClose={onClose}>
      <Field
        form={form}
        name="city"
        label="City"
        hint={`Schedules now run on ${zoneLabel(timeZone)}.`}
        autoFocus
        onSubmitEditing={() => cities.length === 1 && choose(cities[0])}
      />
      <Problem>{form.status}</Problem>
      <View style={styles.cities}>
        {cities.map((city) => (
          <ListRow
            key={`${city.timeZone} ${city.city} ${city.region}`}
            title={city.city}
            note={city.region}
            disabled={form.isSubmitting}
            onPress={() => choose(city)}
          />
        ))}
        {cities.length ? null : (
          <AppText tone="caption">
            {form.values.city.trim()
              ? 'No such city in the list. Try a larger one nearby, or the country, in English.'
              : 'Type the nearest large city, or the country.'}
          </AppText>
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ cities: { minHeight: 200 } });
