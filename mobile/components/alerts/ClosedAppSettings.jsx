import { SECOND } from '@hvac-zone-control/core';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useAction } from '../../hooks/useAction';
import { useAlertSettings } from '../../hooks/useAlertSettings';
import { chooseAlertLevel, sendTestAlert } from '../../store/alertActions';
import { selectReadOnly } from '../../store/selectors';
import { space } from '../../theme';
import { MainButton } from '../ui/buttons';
import { Row, Rule } from '../ui/layout';
import { Outdated, Unloaded } from '../ui/states';
import { ChipChoice } from '../ui/Tabs';
import { AppText } from '../ui/AppText';
import { EmailSettings } from './EmailSettings';
import { FeedSettings } from './FeedSettings';

const LEVELS = [
  { value: 'all', label: 'All alarms' },
  { value: 'urgent', label: 'Urgent only' },
];

/** The account's channels to a closed app. Setting one up ends elsewhere, so this keeps asking. */
export function ClosedAppSettings() {
  const query = useAlertSettings(3 * SECOND);
  const disabled = useSelector(selectReadOnly);
  const [choose] = useAction();
  const [test, testing] = useAction();
  if (!query.data) return <Unloaded query={query} what="your alert settings" />;
  const { level, feed, email } = query.data;
  return (
    <View style={styles.block}>
      <Outdated query={query} />
      <FeedSettings feed={feed} disabled={disabled} />
      <Rule />
      <EmailSettings email={email} disabled={disabled} />
      <Rule />
      <Row wrap style={styles.level}>
        <AppText kind="label">Send</AppText>
        <ChipChoice
          label="Alarms to send"
          choices={LEVELS}
          value={level}
          disabled={disabled}
          onChange={(chosen) => choose(chooseAlertLevel(chosen))}
        />
      </Row>
      <AppText kind="caption" tone="caption">
        Urgent alarms are faults, frost, overheating and a unit that is offline.
      </AppText>
      {feed || email.status === 'on' ? (
        <View style={styles.test}>
          <MainButton
            small
            outlined
            busy={testing}
            disabled={disabled}
            onPress={() => test(sendTestAlert())}
          >
            Send a test
          </MainButton>
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: 4, paddingVertical: space.tight },
  level: { justifyContent: 'space-between' },
  test: { paddingTop: space.tight },
});
