import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { backgroundCheck } from '../../services/backgroundCheck';
import { notifications } from '../../services/notifications';
import { switchAlerts } from '../../store/sessionActions';
import { space } from '../../theme';
import { TextButton } from '../ui/buttons';
import { Callout } from '../ui/states';
import { ToggleRow } from '../ui/Toggle';
import { AppText } from '../ui/AppText';

const HOW_LATE = backgroundCheck
  ? 'With the app open you are told at once. With it closed, your phone decides when to check: every 15 minutes at best, often hours on an iPhone, and never after a force-quit. Anything missed is announced when you open the app.'
  : 'With this page open you are told at once. With it closed the page can show nothing: anything missed is announced when you open it again.';

export function AlertSettings() {
  const [run, busy] = useAction();
  const wanted = useSelector((state) => state.preferences.alerts);
  const permission = useSelector((state) => state.session.permission);
  return (
    <View style={styles.block}>
      <ToggleRow
        title="Alarm notifications"
        value={wanted && permission === 'granted'}
        pending={busy}
        onChange={(on) => run(switchAlerts(on))}
      />
      {permission === 'denied' ? (
        <Callout
          icon="bell-off-outline"
          tone="warning"
          text="Notifications are blocked. Allow them in this device’s settings. Alarms still appear in the app."
        >
          {notifications.openSettings ? (
            <TextButton label="Open the phone’s settings" onPress={notifications.openSettings}>
              Open
            </TextButton>
          ) : null}
        </Callout>
      ) : null}
      <AppText kind="caption" tone="caption">
        {HOW_LATE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: 4, paddingBottom: space.tight } });
