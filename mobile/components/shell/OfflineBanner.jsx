import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { selectReach } from '../../store/selectors';
import { retryNow } from '../../store/systemActions';
import { size, space } from '../../theme';
import { TextButton } from '../ui/buttons';
import { Icon } from '../ui/Icon';
import { Fill, Row } from '../ui/layout';
import { AppText } from '../ui/AppText';

const CAUSES = { phoneOffline: 'You are offline.', away: 'The server is not answering.' };

export function OfflineBanner() {
  const dispatch = useDispatch();
  const palette = usePalette();
  const reach = useSelector(selectReach);
  useAnnouncement(CAUSES[reach]);
  if (!CAUSES[reach]) return null;
  return (
    <Row role="alert" style={[styles.banner, { backgroundColor: palette.raised }]}>
      <Icon name="cloud-off-outline" tone="warning" />
      <Fill>
        <AppText kind="caption">{CAUSES[reach]} Showing the last known state, read-only.</AppText>
      </Fill>
      {reach === 'away' ? (
        <TextButton onPress={() => dispatch(retryNow())}>Retry</TextButton>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { minHeight: size.touch, paddingHorizontal: space.padding },
});
