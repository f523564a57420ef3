import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Problem, errorOf } from './Field';
import { Row } from './layout';
import { TimeInput } from './TimeInput';

/** A form's `{date, time}` value. While that is null, nothing is shown. */
export function DateAndTime({ form, name, label }) {
  const parts = form.values[name];
  if (!parts) return null;
  return (
    <>
      <Row wrap style={styles.pickers}>
        {['date', 'time'].map((mode) => (
          <TimeInput
            key={mode}
            mode={mode}
            label={`${label} ${mode}`}
            value={parts[mode]}
            onChange={(value) => form.setFieldValue(name, { ...parts, [mode]: value })}
          />
        ))}
      </Row>
      <Problem>{errorOf(form, name)}</Problem>
    </>
  );
}

const styles = StyleSheet.create({ pickers: { rowGap: space.tight } });
