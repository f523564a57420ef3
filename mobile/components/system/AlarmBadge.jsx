import { StyleSheet } from 'react-native';
import { SEVERITY_LOOKS } from '../../helpers/alarmText';
import { usePalette } from '../../hooks/usePalette';
import { radius } from '../../theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/layout';

export function AlarmBadge({ count, severity }) {
  const palette = usePalette();
  if (!count) return null;
  return (
    <Row style={[styles.badge, { backgroundColor: palette[SEVERITY_LOOKS[severity].fill] }]}>
      <Icon name={severity === 'fault' ? 'alert-octagon' : 'bell'} tone="onFill" size={14} />
      <AppText kind="tag" tone="onFill">
        {count}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { columnGap: 3, paddingHorizontal: 8, paddingVertical: 2, borderRadius: radius.button },
});
