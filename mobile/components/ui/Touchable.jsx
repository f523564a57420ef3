import { Pressable, StyleSheet } from 'react-native';
import { opacity, size } from '../../theme';

const SPACE_PRESSES = ['switch', 'tab', 'radio', 'checkbox'];

/** Anything that can be tapped: big enough for a thumb, and visibly pressed or disabled. */
export function Touchable({ role = 'button', label, disabled, onPress, style, ...props }) {
  // On the web, Pressable takes the space bar only for buttons.
  function onKeyDown(event) {
    if (event.key !== ' ' || disabled || !SPACE_PRESSES.includes(role)) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      onKeyDown={onKeyDown}
      style={({ pressed }) => [
        styles.touch,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touch: { minHeight: size.touch, minWidth: size.touch, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
