import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useForm } from '../../hooks/useForm';
import { callSignedOut } from '../../store/alertActions';
import { MainButton } from '../ui/buttons';
import { Problem, errorOf } from '../ui/Field';
import { Screen, Title } from '../ui/Screen';
import { Callout } from '../ui/states';
import { AppText } from '../ui/AppText';

/**
 * What a link in an email opens. Mail scanners open links too, so nothing happens until the button
 * is pressed: that calls `send(client, values)`. `children` is a function of the form.
 */
export function MailLinkPage({ title, text, submitLabel, doneText, send, children, ...options }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const signedOut = useSelector((state) => state.session.mode === 'signedOut');
  const [done, setDone] = useState(false);
  const form = useForm({
    ...options,
    async onSubmit(values) {
      await dispatch(callSignedOut((client) => send(client, values)));
      setDone(true);
    },
  });
  return (
    <Screen>
      <Title note="Zone Control">{title}</Title>
      {done ? (
        <Callout icon="check" tone="online" text={doneText} />
      ) : (
        <>
          <AppText>{text}</AppText>
          {children?.(form)}
          <Problem>{errorOf(form, 'token') ?? errorOf(form, 'key') ?? form.status}</Problem>
          <MainButton busy={form.isSubmitting} onPress={form.submitForm}>
            {submitLabel}
          </MainButton>
        </>
      )}
      <MainButton
        outlined={!done}
        onPress={() => navigation.replace(signedOut ? 'Welcome' : 'Main')}
      >
        Open the app
      </MainButton>
    </Screen>
  );
}
