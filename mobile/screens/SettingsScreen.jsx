import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  DeleteAccountDialog,
  PasswordDialog,
  SignOutDialog,
} from '../components/settings/accountDialogs';
import { AlertSettings } from '../components/settings/AlertSettings';
import { SystemSettings } from '../components/settings/SystemSettings';
import { Card, Row, Rule } from '../components/ui/layout';
import { ListRow } from '../components/ui/ListRow';
import { Screen, Title } from '../components/ui/Screen';
import { ChipChoice } from '../components/ui/Tabs';
import { AppText } from '../components/ui/AppText';
import { asChoices } from '../helpers/statusText';
import { useAction } from '../hooks/useAction';
import {
  selectIsDemo,
  selectReadOnly,
  selectSystemChoices,
  selectTempUnit,
} from '../store/selectors';
import { changePreferences, changeTempUnit } from '../store/sessionActions';
import { space } from '../theme';

const UNITS = ['C', 'F'].map((value) => ({ value, label: `°${value}` }));
const THEMES = asChoices(['dark', 'light', 'system']);

function ChoiceRow({ title, choices, select, action, disabled }) {
  const [run] = useAction();
  const value = useSelector(select);
  return (
    <Row wrap style={styles.choice}>
      <AppText kind="label">{title}</AppText>
      <ChipChoice
        label={title}
        choices={choices}
        value={value}
        disabled={disabled}
        onChange={(chosen) => run(action(chosen))}
      />
    </Row>
  );
}

function DialogRow({ dialog: Dialog, systemId, ...row }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow {...row} onPress={() => setOpen(true)} />
      {open ? <Dialog systemId={systemId} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

const sectionsOf = ({ systems, isDemo, disabled }) => [
  { title: 'Notifications', rows: [{ as: AlertSettings, title: 'Alarm notifications' }] },
  {
    title: 'Display',
    rows: [
      {
        as: ChoiceRow,
        title: 'Temperature unit',
        choices: UNITS,
        select: selectTempUnit,
        action: changeTempUnit,
        disabled,
      },
      {
        as: ChoiceRow,
        title: 'Theme',
        choices: THEMES,
        select: (state) => state.preferences.theme,
        action: (theme) => changePreferences({ theme }),
      },
    ],
  },
  {
    title: 'Systems',
    rows: systems.map(({ value, label }) => ({
      title: label,
      note: 'Time zone and removal',
      dialog: SystemSettings,
      systemId: value,
      disabled,
    })),
  },
  {
    title: 'Account',
    rows: isDemo
      ? []
      : [
          { title: 'Change password', dialog: PasswordDialog, disabled },
          { title: 'Sign out', dialog: SignOutDialog },
          { title: 'Delete account', tone: 'fault', dialog: DeleteAccountDialog, disabled },
        ],
  },
];

export function SettingsScreen() {
  const email = useSelector((state) => state.session.user?.email);
  const sections = sectionsOf({
    systems: useSelector(selectSystemChoices),
    isDemo: useSelector(selectIsDemo),
    disabled: useSelector(selectReadOnly),
  });
  return (
    <Screen>
      <Title note={email}>Settings</Title>
      {sections
        .filter(({ rows }) => rows.length)
        .map(({ title, rows }) => (
          <View key={title} style={styles.section}>
            <AppText kind="label" tone="caption" role="heading">
              {title}
            </AppText>
            <Card>
              {rows.map(({ as: Kind = DialogRow, ...row }, position) => (
                <Fragment key={row.systemId ?? row.title}>
                  {position ? <Rule /> : null}
                  <Kind {...row} />
                </Fragment>
              ))}
            </Card>
          </View>
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.tight },
  choice: { justifyContent: 'space-between' },
});
