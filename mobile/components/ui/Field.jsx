import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, size } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './buttons';

export function Problem({ children }) {
  useAnnouncement(children);
  return children ? (
    <AppText tone="fault" role="alert">
      {children}
    </AppText>
  ) : null;
}

export const errorOf = (form, name) => (form.submitCount > 0 ? form.errors[name] : undefined);

/** One text field of a `useForm` form, with its error or `hint` beneath. A password has an eye. */
export function Field({ form, name, label, hint, secureTextEntry, ...input }) {
  const [revealed, setRevealed] = useState(false);
  const error = errorOf(form, name);
  return (
    <View style={styles.field}>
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
        outlineStyle={styles.outline}
        secureTextEntry={secureTextEntry && !revealed}
        contentStyle={secureTextEntry && styles.besideEye}
        {...input}
      />
      {secureTextEntry ? (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={`${revealed ? 'Hide' : 'Show'} ${label.toLowerCase()}`}
          tone="caption"
          onPress={() => setRevealed(!revealed)}
          style={styles.eye}
        />
      ) : null}
      <Problem>{error}</Problem>
      {hint && !error ? (
        <AppText kind="caption" tone="caption">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 4 },
  outline: { borderRadius: radius.field },
  besideEye: { marginRight: size.touch },
  eye: { position: 'absolute', top: 9, right: 4 },
});
