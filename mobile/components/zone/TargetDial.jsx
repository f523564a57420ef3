import {
  formatDegrees,
  formatTemperature,
  nearest,
  stepTarget,
  targetStops,
} from '@hvac-zone-control/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { DIAL, pointAt, shareAt } from '../../helpers/dialGeometry';
import { steppable } from '../../helpers/keys';
import { usePalette } from '../../hooks/usePalette';
import { useZone } from '../../hooks/useSystem';
import { changeZone } from '../../store/controlActions';
import { radius, size } from '../../theme';
import { IconButton } from '../ui/buttons';
import { Draggable } from '../ui/Draggable';
import { Spinner } from '../ui/Spinner';
import { AppText } from '../ui/AppText';
import { DialFace } from './DialFace';

const dialOf = ({ zone, canAdjust, tempUnit }) => ({
  targetC: zone.targetC,
  ambientC: zone.ambientC,
  range: zone.targetRange,
  pending: Boolean(zone.pending?.targetC),
  disabled: !canAdjust || !zone.reported,
  tempUnit,
});

/** Only the knob can be dragged, so that scrolling across the dial never changes the target. */
function Knob({ share, ...drag }) {
  const palette = usePalette();
  const { x, y } = pointAt(share);
  return (
    <Draggable
      testID="dial-knob"
      style={[styles.grip, { left: x - size.touch / 2, top: y - size.touch / 2 }]}
      {...drag}
    >
      <View
        style={[styles.knob, { backgroundColor: palette.knob, borderColor: palette.outline }]}
      />
    </Draggable>
  );
}

export function TargetDial({ zoneId }) {
  const dispatch = useDispatch();
  const palette = usePalette();
  const dial = useZone(zoneId, dialOf);
  const [drag, setDrag] = useState(null);
  if (dial?.targetC == null) return null;

  const { ambientC, range, disabled, tempUnit } = dial;
  const stops = targetStops(range, tempUnit);
  const [lowest, highest] = [stops[0], stops[stops.length - 1]];
  const shareOf = (celsius) => (celsius - lowest) / (highest - lowest || 1);
  const shownC = drag?.targetC ?? dial.targetC;
  const next = (direction) => stepTarget(dial.targetC, direction, range, tempUnit);

  function step(direction) {
    const targetC = next(direction);
    if (targetC !== null) dispatch(changeZone(zoneId, { targetC }, { rest: true }));
  }

  function follow(held, { translationX, translationY }) {
    const share = shareAt({ x: held.from.x + translationX, y: held.from.y + translationY });
    // Crossing the gap at the foot must not fling the target from one end to the other.
    if (Math.abs(share - shareOf(held.targetC)) > 0.6) return held;
    return { ...held, targetC: nearest(stops, lowest + share * (highest - lowest)) };
  }

  function release(event, completed) {
    const targetC = drag && completed ? follow(drag, event).targetC : dial.targetC;
    if (targetC !== dial.targetC) dispatch(changeZone(zoneId, { targetC }));
    setDrag(null);
  }

  const key = (direction, icon, label, side) => (
    <IconButton
      icon={icon}
      label={label}
      tone="onFill"
      disabled={disabled || next(direction) === null}
      onPress={() => step(direction)}
      style={[styles.key, side, { backgroundColor: palette.key }]}
    />
  );

  return (
    <View style={styles.block}>
      <View
        accessible
        aria-label="Target"
        aria-valuemin={lowest * 10}
        aria-valuemax={highest * 10}
        aria-valuenow={Math.round(shownC * 10)}
        aria-valuetext={formatTemperature(shownC, tempUnit)}
        aria-disabled={disabled}
        aria-busy={dial.pending}
        {...steppable({ disabled, onStep: step })}
      >
        <DialFace
          target={shareOf(shownC)}
          ambient={ambientC === null ? null : shareOf(ambientC)}
          grey={disabled}
        />
        <View style={styles.centre}>
          <AppText kind="caption" tone="caption" maxFontSizeMultiplier={1.3}>
            Target
          </AppText>
          <AppText kind="dial" tone={disabled ? 'caption' : 'text'} allowFontScaling={false}>
            {formatDegrees(shownC, tempUnit)}
          </AppText>
          <AppText kind="caption" tone="caption" maxFontSizeMultiplier={1.3}>
            {ambientC === null ? 'No reading' : `Now ${formatTemperature(ambientC, tempUnit)}`}
          </AppText>
          <Spinner active={dial.pending} />
        </View>
        <Knob
          share={shareOf(shownC)}
          disabled={disabled}
          onGrab={() => setDrag({ from: pointAt(shareOf(shownC)), targetC: shownC })}
          onDrag={(event) => setDrag((held) => held && follow(held, event))}
          onRelease={release}
        />
      </View>
      {key(-1, 'minus', 'Lower target', styles.left)}
      {key(1, 'plus', 'Raise target', styles.right)}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', paddingTop: 8, paddingBottom: 16, marginBottom: 8 },
  centre: {
    position: 'absolute',
    top: 60,
    width: DIAL.width,
    alignItems: 'center',
    userSelect: 'none',
  },
  grip: {
    position: 'absolute',
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 26, height: 26, borderRadius: 13, borderWidth: 1 },
  key: { position: 'absolute', bottom: 0, width: 48, height: 48, borderRadius: radius.inset },
  left: { left: 0 },
  right: { right: 0 },
});
