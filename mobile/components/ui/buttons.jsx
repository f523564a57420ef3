import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { radius, size, space, typeScale } from '../../theme';
import { Icon } from './Icon';
import { Row } from './layout';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

export function MainButton({ children, busy, small, outlined, onPress, ...props }) {
  const palette = usePalette();
  return (
    <Button
      mode={outlined ? 'outlined' : 'contained'}
      buttonColor={outlined ? undefined : palette.accentFill}
      textColor={outlined ? palette.text : palette.onFill}
      loading={busy}
      onPress={() => busy || onPress()}
      accessibilityLabel={children}
      style={styles.round}
      contentStyle={small ? styles.small : styles.large}
      labelStyle={typeScale.label}
      {...props}
    >
      {children}
    </Button>
  );
}

export function TextButton({ children, tone = 'accent', style, ...props }) {
  return (
    <Touchable style={[styles.text, style]} {...props}>
      <AppText kind="label" tone={tone}>
        {children}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ icon, tone, style, ...props }) {
  return (
    <Touchable style={[styles.centred, style]} {...props}>
      <Icon name={icon} tone={tone} size={26} />
    </Touchable>
  );
}

export function Chip({ children, icon, iconTone, chosen, ...props }) {
  const palette = usePalette();
  const tone = chosen ? 'onFill' : 'text';
  const look = chosen
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { borderColor: palette.switchOff };
  return (
    <Touchable label={children} {...props} style={[styles.chipPlace, props.style]}>
      <Row style={[styles.chip, look]}>
        {icon ? <Icon name={icon} tone={iconTone ?? tone} size={16} /> : null}
        <AppText kind="note" tone={tone} style={styles.chipText}>
          {children}
        </AppText>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  round: { borderRadius: radius.button },
  small: { minHeight: size.touch },
  large: { minHeight: 52 },
  text: { alignItems: 'center', paddingHorizontal: 4, flexShrink: 0 },
  centred: { alignItems: 'center' },
  chip: {
    minHeight: 36,
    justifyContent: 'center',
    columnGap: 4,
    paddingHorizontal: space.gap,
    borderWidth: 1,
    borderRadius: radius.button,
  },
  chipPlace: { maxWidth: 280 },
  chipText: { flexShrink: 1, minWidth: 0 },
});
