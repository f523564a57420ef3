import { View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { radius } from '../../theme';
import { Words } from './Words';

const OUTLINE = { borderRadius: radius.inset };

export function Problem({ children }) {
  return children ? (
    <Words tone="fault" role="alert">
      {children}
    </Words>
  ) : null;
}

export const errorOf = (form, name) => (form.submitCount > 0 ? form.errors[name] : undefined);

/** One text field of a `useForm` form, with its error or `hint` beneath. */
export function Field({ form, name, label, hint, ...input }) {
  const error = errorOf(form, name);
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={form.values[name]}
        error={Boolean(error)}
        onChangeText={form.handleChange(name)}
        onSubmitEditing={() => form.isSubmitting || form.submitForm()}
        autoCorrect={false}
        outlineStyle={OUTLINE}
        {...input}
      />
      <Problem>{error}</Problem>
      {hint && !error ? (
        <Words kind="caption" tone="caption">
          {hint}
        </Words>
      ) : null}
    </View>
  );
}
