import { StyleSheet, View } from 'react-native';
import { dateAfter, usualReturn } from '../../helpers/awayForm';
import { space } from '../../theme';
import { TargetFields } from '../schedule/TargetFields';
import { AppText } from '../ui/AppText';
import { DateAndTime } from '../ui/DateAndTime';
import { Fill, Row } from '../ui/layout';
import { ChipChoice } from '../ui/Tabs';
import { ToggleRow } from '../ui/Toggle';
import { ReturnDays } from './ReturnDays';

const LEAVING = [
  { value: 'now', label: 'Now' },
  { value: 'later', label: 'Later' },
];

export function AwayFields({ form, wallNow, cools, tempUnit }) {
  const { from, until, holds } = form.values;
  const tomorrowMorning = { date: dateAfter(wallNow, 1), time: '08:00' };
  return (
    <>
      <View style={styles.group}>
        <Row>
          <Fill>
            <AppText kind="label">Leaving</AppText>
          </Fill>
          <ChipChoice
            label="Leaving"
            choices={LEAVING}
            value={from ? 'later' : 'now'}
            onChange={(when) =>
              form.setFieldValue('from', when === 'now' ? null : (from ?? tomorrowMorning))
            }
          />
        </Row>
        <DateAndTime form={form} name="from" label="Leaving" />
      </View>
      <View style={styles.group}>
        <AppText kind="label">Back</AppText>
        <ReturnDays
          wallNow={wallNow}
          value={until?.date ?? null}
          onChange={(date) => form.setFieldValue('until', date && usualReturn(date, wallNow))}
        />
        <DateAndTime form={form} name="until" label="Return" />
      </View>
      <ToggleRow
        title="Hold a temperature"
        note={holds ? 'An empty one means off in that mode.' : 'Otherwise every zone is off.'}
        value={holds}
        onChange={(on) => form.setFieldValue('holds', on)}
      />
      {holds ? (
        <TargetFields
          form={form}
          labels={cools ? { heat: 'Heat to', cool: 'Cool to' } : { heat: 'Heat to' }}
          tempUnit={tempUnit}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ group: { gap: space.tight } });
