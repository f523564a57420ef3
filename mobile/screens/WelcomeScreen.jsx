import { record, registerSchema, signInSchema } from '@hvac-zone-control/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { Dusk } from '../components/system/Dusk';
import { House } from '../components/system/House';
import { MainButton } from '../components/ui/buttons';
import { Field, Problem } from '../components/ui/Field';
import { Fill, Row } from '../components/ui/layout';
import { Screen } from '../components/ui/Screen';
import { Callout } from '../components/ui/states';
import { Tabs } from '../components/ui/Tabs';
import { AppText } from '../components/ui/AppText';
import { serverField } from '../helpers/serverField';
import { useAction } from '../hooks/useAction';
import { useForm } from '../hooks/useForm';
import { enterAccount, startDemo } from '../store/sessionActions';
import { radius, space } from '../theme';

const withServer = (schema) => record({ ...schema.fields, serverUrl: serverField });

const WAYS_IN = [
  {
    value: 'signIn',
    label: 'Sign in',
    schema: withServer(signInSchema),
    autoComplete: 'current-password',
    hint: 'Forgot it? Ask whoever runs your server to reset it.',
  },
  {
    value: 'register',
    label: 'Create account',
    schema: withServer(registerSchema),
    autoComplete: 'new-password',
    hint: 'At least 8 characters. A household shares one sign-in.',
  },
];

export function WelcomeScreen() {
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const serverUrl = useSelector((state) => state.preferences.serverUrl);
  const farewell = useSelector((state) => state.session.farewell);
  const [method, setMethod] = useState('signIn');
  const [run, startingDemo] = useAction();
  const way = WAYS_IN.find(({ value }) => value === method);
  const form = useForm({
    schema: way.schema,
    initialValues: { email: '', password: '', serverUrl },
    fieldOfCode: { email_taken: 'email', unreachable: 'serverUrl' },
    onSubmit: (values) => dispatch(enterAccount(method, values)),
  });

  function switchWay(next) {
    form.resetForm({ values: form.values });
    setMethod(next);
  }

  return (
    <Screen>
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
      {farewell ? <Callout icon="information-outline" tone="accent" text={farewell} /> : null}
      <Tabs label="Account" choices={WAYS_IN} value={method} onChange={switchWay} />
      <Field
        form={form}
        name="email"
        label="Email"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
      <Field
        form={form}
        name="password"
        label="Password"
        secureTextEntry
        autoCapitalize="none"
        autoComplete={way.autoComplete}
        hint={way.hint}
      />
      <Field
        form={form}
        name="serverUrl"
        label="Server"
        dense
        inputMode="url"
        autoCapitalize="none"
      />
      <Problem>{form.status}</Problem>
      <View style={[styles.actions, { paddingBottom: bottom }]}>
        <MainButton busy={form.isSubmitting} onPress={form.submitForm}>
          {way.label}
        </MainButton>
        <MainButton outlined busy={startingDemo} onPress={() => run(startDemo())}>
          Try demo
        </MainButton>
      </View>
    </Screen>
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
  actions: { gap: space.gap, paddingTop: 4 },
});
