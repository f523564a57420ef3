import { StyleSheet } from 'react-native';
import { Field } from '../ui/Field';
import { Fill, Row } from '../ui/layout';

/** Temperatures to type, side by side. `labels` has one for each field's name. */
export function TargetFields({ form, labels, tempUnit }) {
  return (
    <Row style={styles.fields}>
      {Object.entries(labels).map(([name, label]) => (
        <Fill key={name}>
          <Field
            form={form}
            name={name}
            label={`${label} (°${tempUnit})`}
            inputMode="decimal"
            selectTextOnFocus
          />
        </Fill>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ fields: { alignItems: 'flex-start' } });
