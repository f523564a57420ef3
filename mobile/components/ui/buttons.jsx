import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { usePalette } from '../../hooks/usePalette';
import { radius, size, space, typeScale } from '../../theme';
import { Glyph } from './Glyph';
import { Row } from './layout';
import { Touch } from './Touch';
import { Words } from './Words';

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
    <Touch style={[styles.text, style]} {...props}>
      <Words kind="label" tone={tone}>
        {children}
      </Words>
    </Touch>
  );
}

export function IconButton({ icon, tone, style, ...props }) {
  return (
    <Touch style={[styles.centred, style]} {...props}>
      <Glyph name={icon} tone={tone} size={26} />
    </Touch>
  );
}

export function Chip({ children, icon, iconTone, chosen, ...props }) {
  const palette = usePalette();
  const tone = chosen ? 'onFill' : 'text';
  const look = chosen
    ? { backgroundColor: palette.accentFill, borderColor: palette.accentFill }
    : { borderColor: palette.switchOff };
  return (
    <Touch label={children} {...props} style={[styles.chipPlace, props.style]}>
      <Row style={[styles.chip, look]}>
        {icon ? <Glyph name={icon} tone={iconTone ?? tone} size={16} /> : null}
        <Words kind="note" tone={tone} style={styles.chipText} numberOfLines={1}>
          {children}
        </Words>
      </Row>
    </Touch>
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
  chipText: { flexShrink: 1 },
});
