import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useAfterFirstPaint } from '../../hooks/useAfterFirstPaint';
import { usePalette } from '../../hooks/usePalette';
import { opacity, size } from '../../theme';
import { MainButton } from './buttons';
import { Sheet } from './Sheet';
import { Icon } from './Icon';
import { Row } from './layout';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

const itemsOf = (choices) =>
  choices.map((choice) => <Picker.Item key={choice.value} {...choice} />);

// An iPhone's picker is a wheel that reports each value it passes, so nothing is sent until Done.
function WheelChoice({ label, choices, value, disabled, onChange, children }) {
  const palette = usePalette();
  const [turned, setTurned] = useState(null);

  function finish() {
    setTurned(null);
    if (turned !== value) onChange(turned);
  }

  const done = (
    <MainButton small onPress={finish}>
      Done
    </MainButton>
  );
  return (
    <>
      <Touchable
        label={label}
        aria-valuetext={value}
        disabled={disabled}
        onPress={() => setTurned(value ?? choices[0].value)}
      >
        {children}
      </Touchable>
      {turned === null ? null : (
        <Sheet title={label} onClose={() => setTurned(null)} action={done}>
          <Picker
            accessibilityLabel={`${label} wheel`}
            selectedValue={turned}
            onValueChange={setTurned}
            itemStyle={{ color: palette.text }}
          >
            {itemsOf(choices)}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

// Elsewhere the picker opens its own list, and lies unseen over our words to take the tap.
function ListChoice({ label, choices, value, disabled, onChange, children }) {
  const palette = usePalette();
  // On the web the picker loads all of react-native-web, which the screen need not wait for.
  const painted = useAfterFirstPaint();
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
      {painted ? (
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
          {itemsOf(listed ? choices : [{ value: '', label: '–' }, ...choices])}
        </Picker>
      ) : null}
    </View>
  );
}

const Choice = Platform.OS === 'ios' ? WheelChoice : ListChoice;

export function ChoiceField({ pending, shown, ...choice }) {
  return (
    <Choice {...choice}>
      <AppText kind="caption" tone="caption">
        {choice.label}
      </AppText>
      <Row style={styles.value}>
        <AppText kind="label">{shown}</AppText>
        {pending ? <Spinner /> : <Icon name="menu-down" />}
      </Row>
    </Choice>
  );
}

const styles = StyleSheet.create({
  list: { minHeight: size.touch, justifyContent: 'center' },
  underline: { borderBottomWidth: 2 },
  disabled: { opacity: opacity.disabled },
  // Android hides a view of no opacity at all from screen readers.
  unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
  value: { columnGap: 2 },
});
