import { acceptSchema } from '@hvac-zone-control/core';
import { useDispatch, useSelector } from 'react-redux';
import { InvitationField } from '../components/people/InvitationField';
import { AppText } from '../components/ui/AppText';
import { MainButton } from '../components/ui/buttons';
import { Problem } from '../components/ui/Field';
import { Screen, TopBar } from '../components/ui/Screen';
import { useForm } from '../hooks/useForm';
import { acceptInvitation } from '../store/householdActions';
import { selectReadOnly } from '../store/selectors';

export function JoinScreen({ navigation, route }) {
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const email = useSelector((state) => state.session.user?.email);
  const form = useForm({
    schema: acceptSchema,
    initialValues: { code: String(route.params?.invitation ?? '') },
    fieldOfCode: { wrong_code: 'code' },
    async onSubmit({ code }) {
      const system = await dispatch(acceptInvitation(code));
      if (navigation.isFocused()) navigation.replace('System', { systemId: system.id });
    },
  });
  return (
    <Screen header={<TopBar title="Join a system" />}>
      <AppText tone="caption">
        Its owner and members will see your email{email ? `, ${email},` : ''} and what you change.
      </AppText>
      <InvitationField form={form} name="code" hint="The code, or the whole link" />
      <Problem>{form.status}</Problem>
      <MainButton busy={form.isSubmitting} disabled={readOnly} onPress={form.submitForm}>
        Join
      </MainButton>
    </Screen>
  );
}
