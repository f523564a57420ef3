import { OUTLET_STEP } from '@hvac-zone-control/core';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { steppable } from '../../helpers/keys';
import { usePalette } from '../../hooks/usePalette';
import { size } from '../../theme';
import { Fill, Row } from '../ui/layout';
import { Slider } from '../ui/Slider';
import { Spinner } from '../ui/Spinner';
import { AppText } from '../ui/AppText';

function stepFrom(value, direction) {
  const round = direction > 0 ? Math.floor : Math.ceil;
  return Math.min(100, Math.max(0, (round(value / OUTLET_STEP) + direction) * OUTLET_STEP));
}

/**
 * One outlet, or with `mixed`, several that differ. While a finger holds it, it shows the finger's
 * value whatever the unit reports. With no `onChange` it only shows the opening.
 */
export function OutletSlider({ name, label, note, value, mixed, pending, disabled, onChange }) {
  const palette = usePalette();
  const [held, setHeld] = useState(null);
  const [renewals, setRenewals] = useState(0);
  const shown = held ?? value;

  function commit(outputPct, options) {
    if (outputPct !== value || mixed) onChange(outputPct, options);
  }

  // With no finger on it, this is a screen reader's step, or the slider's echo of our own value.
  function move(outputPct) {
    if (held !== null) setHeld(outputPct);
    else if (outputPct !== value) onChange(outputPct, { rest: true });
  }

  function release(outputPct) {
    commit(outputPct);
    setHeld(null);
  }

  // The web slider follows a finger even once that scrolls the page. Only a new one forgets it.
  function letGo() {
    setHeld(null);
    setRenewals(renewals + 1);
  }

  // On phones the slider is the system's own, which screen readers already know how to move.
  const webProps = Platform.OS === 'web' && {
    ...steppable({
      disabled,
      onStep: (direction) => commit(stepFrom(value, direction), { rest: true }),
    }),
    onPointerCancel: letGo,
    onResponderTerminate: letGo,
    trackHeight: 6,
  };

  return (
    <View>
      <Row style={styles.words}>
        <Fill>
          <AppText tone={disabled ? 'caption' : 'text'}>
            {name}
            {note ? <AppText kind="caption" tone="caption">{` · ${note}`}</AppText> : null}
          </AppText>
        </Fill>
        <Spinner active={Boolean(pending)} />
        <AppText kind="label" tone={disabled ? 'caption' : 'text'}>
          {mixed && held === null ? 'Mixed' : `${shown}%`}
        </AppText>
      </Row>
      {onChange ? (
        <Slider
          key={renewals}
          accessibilityLabel={label}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={shown}
          aria-valuetext={`${shown}%`}
          aria-disabled={disabled}
          aria-busy={Boolean(pending)}
          minimumValue={0}
          maximumValue={100}
          step={OUTLET_STEP}
          value={shown}
          disabled={disabled}
          tapToSeek
          onSlidingStart={() => setHeld(value)}
          onValueChange={move}
          onSlidingComplete={release}
          minimumTrackTintColor={disabled ? palette.outline : palette.accentFill}
          maximumTrackTintColor={palette.track}
          thumbTintColor={disabled ? palette.outline : palette.thumb}
          style={styles.slider}
          {...webProps}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { paddingTop: 4 },
  slider: { height: size.touch, marginTop: -4, flexGrow: 0, touchAction: 'pan-y' },
});
