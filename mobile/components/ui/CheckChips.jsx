import { View } from 'react-native';
import { Chip } from './buttons';
import { Problem, errorOf } from './Field';
import { Row } from './layout';

/** A form's list of values, as pills to tick. A choice is `{label, values}`, so it may be a group. */
export function CheckChips({ form, name, choices }) {
  const chosen = form.values[name];
  return (
    <View>
      <Row wrap>
        {choices.map(({ label, values }) => {
          const checked = values.every((value) => chosen.includes(value));
          const others = chosen.filter((value) => !values.includes(value));
          return (
            <Chip
              key={`${label} ${values}`}
              role="checkbox"
              aria-checked={checked}
              chosen={checked}
              onPress={() => form.setFieldValue(name, checked ? others : [...others, ...values])}
            >
              {label}
            </Chip>
          );
        })}
      </Row>
      <Problem>{errorOf(form, name)}</Problem>
    </View>
  );
}
