import { MINUTE, allows } from '@hvac-zone-control/core';
import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { reachesClosedApp } from '../../helpers/alertText';
import { useAction } from '../../hooks/useAction';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import { selectConfirmedSystems } from '../../store/selectors';
import { changePreferences } from '../../store/sessionActions';
import { IconButton, TextButton } from '../ui/buttons';
import { Row } from '../ui/layout';
import { Callout } from '../ui/states';

const selectUserId = (state) => state.session.user?.id;

const selectHintIsWanted = (state) =>
  state.session.mode === 'signedIn' &&
  state.preferences.alertHintDismissedBy !== selectUserId(state) &&
  selectConfirmedSystems(state).some((system) => allows(system, 'seeAlarms'));

function Hint() {
  const navigation = useNavigation();
  const [run] = useAction();
  const userId = useSelector(selectUserId);
  const { data: settings } = useAlertSettings(MINUTE);
  if (!settings || reachesClosedApp(settings)) return null;
  return (
    <Callout
      icon="bell-off-outline"
      tone="caption"
      text="No alert is sent to you while the app is closed."
    >
      <Row>
        <TextButton label="Set up alerts" onPress={() => navigation.navigate('Settings')}>
          Set up
        </TextButton>
        <IconButton
          icon="close"
          label="Hide this hint"
          tone="caption"
          onPress={() => run(changePreferences({ alertHintDismissedBy: userId }))}
        />
      </Row>
    </Callout>
  );
}

/** Says that nothing reaches a closed app, until a channel works or the owner dismisses it. */
export function ClosedAppHint() {
  return useSelector(selectHintIsWanted) ? <Hint /> : null;
}
