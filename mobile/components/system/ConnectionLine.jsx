import { StyleSheet, View } from 'react-native';
import { CONNECTION } from '../../helpers/statusText';
import { usePalette } from '../../hooks/usePalette';
import { Row } from '../ui/layout';
import { AppText } from '../ui/AppText';

const SKY_DOTS = { online: 'onlineFill', fault: 'faultFill' };

export function ConnectionLine({ connection, detail, onSky }) {
  const palette = usePalette();
  const { label, tone } = CONNECTION[connection];
  const dot = onSky ? (SKY_DOTS[connection] ?? 'onSky') : tone;
  return (
    <Row>
      <View style={[styles.dot, { backgroundColor: palette[dot] }]} />
      <AppText kind="caption" tone={onSky ? 'onSky' : 'caption'} style={styles.words}>
        {label} · {detail}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
  words: { flexShrink: 1 },
});
