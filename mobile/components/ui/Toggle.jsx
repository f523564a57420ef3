import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { Row } from './layout';
import { Spinner } from './Spinner';
import { ToggleKnob } from './ToggleKnob';
import { Touchable } from './Touchable';
import { AppText } from './AppText';

const TRAVEL = 20;

/** A switch with its own spinner. It stays usable while `pending`. */
export function Toggle({ label, value, pending, disabled, onChange }) {
  const palette = usePalette();
  const onColour = disabled ? palette.caption : palette.accentFill;
  return (
    <Row style={styles.row}>
      <Spinner active={Boolean(pending)} />
      <Touchable
        role="switch"
        label={label}
        aria-checked={value}
        aria-busy={Boolean(pending)}
        disabled={disabled}
        onPress={() => onChange(!value)}
      >
        <View style={[styles.track, { backgroundColor: value ? onColour : palette.switchOff }]}>
          <ToggleKnob
            offset={value ? TRAVEL : 0}
            duration={120}
            style={[styles.knob, { backgroundColor: palette.knob }]}
          />
        </View>
      </Touchable>
    </Row>
  );
}

export function ToggleRow({ title, note, ...toggle }) {
  return (
    <Row>
      <View style={styles.words}>
        <AppText kind="label">{title}</AppText>
        {note ? (
          <AppText kind="caption" tone="caption">
            {note}
          </AppText>
        ) : null}
      </View>
      <Toggle label={title} {...toggle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: 4 },
  words: { flex: 1, paddingVertical: 4 },
  track: { width: 46, height: 26, borderRadius: 13, padding: 3 },
  knob: { width: 20, height: 20, borderRadius: 10 },
});
