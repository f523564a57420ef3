import { invitationIn, record, registerSchema, signInSchema } from '@hvac-zone-control/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { ForgotPassword } from '../components/alerts/ForgotPassword';
import { InvitationField } from '../components/people/InvitationField';
import { WelcomeHero } from '../components/shell/WelcomeHero';
import { MainButton } from '../components/ui/buttons';
import { Field, Problem } from '../components/ui/Field';
import { Screen } from '../components/ui/Screen';
import { Callout } from '../components/ui/states';
import { Tabs } from '../components/ui/Tabs';
import { serverField } from '../helpers/serverField';
import { useAction } from '../hooks/useAction';
import { useForm } from '../hooks/useForm';
import { enterAccount } from '../store/accountActions';
import { startDemo } from '../store/sessionActions';
import { space } from '../theme';

const withServer = (schema) => record({ ...schema.fields, serverUrl: serverField });

const WAYS_IN = [
  {
    value: 'signIn',
    label: 'Sign in',
    schema: withServer(signInSchema),
    autoComplete: 'current-password',
  },
  {
    value: 'register',
    label: 'Create account',
    schema: withServer(registerSchema),
    autoComplete: 'new-password',
    hint: 'At least 8 characters',
  },
];

const INVITED = 'You have been invited. Create an account, or sign in if you have one.';

export function WelcomeScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const { bottom } = useSafeAreaInsets();
  const serverUrl = useSelector((state) => state.preferences.serverUrl);
  const farewell = useSelector((state) => state.session.farewell);
  // The link that led here, which is followed after signing in.
  const [link] = useState(String(route.params?.next ?? ''));
  const invitation = invitationIn(link) ?? '';
  const isNewHere = invitation || link.startsWith('/app/add?');
  const [method, setMethod] = useState(isNewHere ? 'register' : 'signIn');
  const note = farewell ?? (invitation && INVITED);
  const [run, startingDemo] = useAction();
  const way = WAYS_IN.find(({ value }) => value === method);
  const form = useForm({
    schema: way.schema,
    initialValues: { email: '', password: '', invitation, serverUrl },
    fieldOfCode: {
      email_taken: 'email',
      wrong_code: 'invitation',
      sign_up_closed: 'invitation',
      unreachable: 'serverUrl',
      not_our_server: 'serverUrl',
    },
    onSubmit(values) {
      // Registering uses the invitation up, so its link is followed only after signing in.
      if (invitation) navigation.setParams({ next: method === 'signIn' ? link : undefined });
      return dispatch(enterAccount(method, values));
    },
  });

  function switchWay(next) {
    form.resetForm({ values: form.values });
    setMethod(next);
  }

  return (
    <Screen>
      <WelcomeHero />
      {note ? <Callout icon="information-outline" tone="accent" text={note} /> : null}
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
      {method === 'register' ? (
        <InvitationField
          form={form}
          name="invitation"
          dense
          hint="If someone sent you a code or a link"
        />
      ) : null}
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
        {method === 'signIn' ? (
          <ForgotPassword email={form.values.email} serverUrl={form.values.serverUrl} />
        ) : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.gap, paddingTop: 4 },
});
