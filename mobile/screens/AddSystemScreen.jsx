import { newSystemSchema } from '@hvac-zone-control/core';
import { useDispatch, useSelector } from 'react-redux';
import { MainButton } from '../components/ui/buttons';
import { Field, Problem } from '../components/ui/Field';
import { Screen, TopBar } from '../components/ui/Screen';
import { AppText } from '../components/ui/AppText';
import { useForm } from '../hooks/useForm';
import { phoneTimeZone } from '../services/timeZone';
import { selectReadOnly } from '../store/selectors';
import { addSystem } from '../store/systemActions';

export function AddSystemScreen({ navigation }) {
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const form = useForm({
    schema: newSystemSchema,
    initialValues: { serial: '', pairingCode: '', name: '', timeZone: phoneTimeZone() },
    fieldOfCode: { wrong_code: 'pairingCode', already_linked: 'serial' },
    async onSubmit(pairing) {
      const system = await dispatch(addSystem(pairing));
      if (navigation.isFocused()) navigation.replace('System', { systemId: system.id });
    },
  });
  return (
    <Screen header={<TopBar title="Add system" />}>
      <AppText tone="caption">
        The serial and the pairing code come with the communication unit. It must be switched on and
        connected.
      </AppText>
      <Field
        form={form}
        name="serial"
        label="Serial"
        hint="12 letters and digits"
        autoCapitalize="characters"
        autoComplete="off"
      />
      <Field
        form={form}
        name="pairingCode"
        label="Pairing code"
        hint="6 digits"
        inputMode="numeric"
        autoComplete="off"
      />
      <Field form={form} name="name" label="Name" hint="Such as Home or Shop" />
      <Field
        form={form}
        name="timeZone"
        label="Time zone"
        hint="Where the system is. Its schedules run on this clock."
        autoCapitalize="none"
      />
      <Problem>{form.status}</Problem>
      <MainButton busy={form.isSubmitting} disabled={readOnly} onPress={form.submitForm}>
        Add
      </MainButton>
    </Screen>
  );
}
