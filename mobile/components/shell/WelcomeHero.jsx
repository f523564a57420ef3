import { StyleSheet } from 'react-native';
import { radius, space } from '../../theme';
import { Dusk } from '../system/Dusk';
import { House } from '../system/House';
import { AppText } from '../ui/AppText';
import { Fill, Row } from '../ui/layout';

export function WelcomeHero() {
  return (
    <Dusk style={styles.sky}>
      <Row style={styles.scene}>
        <Fill style={styles.name}>
          <AppText kind="title" tone="onSky" role="heading" maxFontSizeMultiplier={1.1}>
            Zone Control
          </AppText>
          <AppText tone="onSky">Every room, from anywhere.</AppText>
        </Fill>
        <House
          windows="accentFill windowOff accentFill windowOff coolingFill windowOff"
          width={128}
        />
      </Row>
    </Dusk>
  );
}

const styles = StyleSheet.create({
  sky: {
    marginTop: space.gap,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  scene: { alignItems: 'flex-end' },
  name: { gap: 4, paddingTop: 28, paddingBottom: 56 },
});
