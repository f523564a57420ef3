import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { opacity, size } from '../../theme';
import { Picker } from './Picker';

// The picker opens its own list, and lies unseen over our words to take the tap.
export function Choice({ label, choices, value, disabled, onChange, children }) {
  const palette = usePalette();
  const [focused, setFocused] = useState(false);
  const listed = choices.some((choice) => choice.value === value);
  return (
    <View style={[styles.list, disabled && styles.disabled]}>
      <View
        aria-hidden
        style={[styles.underline, { borderColor: focused ? palette.accent : palette.clear }]}
      >
        {children}
      </View>

      <Picker
        accessibilityLabel={label}
        prompt={label}
        enabled={!disabled}
        selectedValue={listed ? value : ''}
        onValueChange={(chosen) => chosen && chosen !== value && onChange(chosen)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.unseen}
      >
        {(listed ? choices : [{ value: '', label: '–' }, ...choices]).map((choice) => (
          <Picker.Item key={choice.value} {...choice} />
        ))}
      </Picker>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: size.touch, justifyContent: 'center' },
  underline: { borderBottomWidth: 2 },
  disabled: { opacity: opacity.disabled },
  // Android hides a view of no opacity at all from screen readers.
  unseen: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: Platform.OS === 'android' ? 0.01 : 0,
  },
});
