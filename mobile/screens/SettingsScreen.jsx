import { allows } from '@hvac-zone-control/core';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { ClosedAppSettings } from '../components/alerts/ClosedAppSettings';
import {
  DeleteAccountDialog,
  PasswordDialog,
  SignOutDialog,
} from '../components/settings/accountDialogs';
import { AlertSettings } from '../components/settings/AlertSettings';
import { SystemSettings } from '../components/settings/SystemSettings';
import { TokenSettings } from '../components/settings/TokenSettings';
import { Row } from '../components/ui/layout';
import { ListRow } from '../components/ui/ListRow';
import { Screen, Title } from '../components/ui/Screen';
import { Section } from '../components/ui/Section';
import { ChipChoice } from '../components/ui/Tabs';
import { AppText } from '../components/ui/AppText';
import { asChoices } from '../helpers/statusText';
import { useAction } from '../hooks/useAction';
import { changeTempUnit } from '../store/accountActions';
import { selectGetsAlarms } from '../store/roleSelectors';
import {
  selectIsDemo,
  selectReadOnly,
  selectSystemChoices,
  selectTempUnit,
} from '../store/selectors';
import { changePreferences } from '../store/sessionActions';

const UNITS = ['C', 'F'].map((value) => ({ value, label: `°${value}` }));
const THEMES = asChoices(['dark', 'light', 'system']);

const selectOwnSystems = (state) =>
  selectSystemChoices(state).filter(({ value }) => allows(state.systems.byId[value], 'configure'));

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

const sectionsOf = ({ systems, isDemo, getsAlarms, disabled }) => [
  {
    title: 'Alerts with the app closed',
    rows:
      isDemo || !getsAlarms ? [] : [{ as: ClosedAppSettings, title: 'Alerts with the app closed' }],
  },
  {
    title: 'Notifications',
    rows: getsAlarms ? [{ as: AlertSettings, title: 'Alarm notifications' }] : [],
  },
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
      note: 'Frost guard, time zone and more',
      dialog: SystemSettings,
      systemId: value,
      disabled,
    })),
  },
  {
    title: 'API tokens',
    rows: isDemo ? [] : [{ as: TokenSettings, title: 'API tokens', disabled }],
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
    systems: useSelector(selectOwnSystems, shallowEqual),
    isDemo: useSelector(selectIsDemo),
    getsAlarms: useSelector(selectGetsAlarms),
    disabled: useSelector(selectReadOnly),
  });
  return (
    <Screen>
      <Title note={email}>Settings</Title>
      {sections
        .filter(({ rows }) => rows.length)
        .map(({ title, rows }) => (
          <Section key={title} title={title}>
            {rows.map(({ as: Kind = DialogRow, ...row }) => (
              <Kind key={row.systemId ?? row.title} {...row} />
            ))}
          </Section>
        ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choice: { justifyContent: 'space-between' },
});
