import { newSystemSchema } from '@hvac-zone-control/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { TimeZoneDialog } from '../components/settings/TimeZoneDialog';
import { AppText } from '../components/ui/AppText';
import { MainButton } from '../components/ui/buttons';
import { Field, Problem, errorOf } from '../components/ui/Field';
import { Card, Rule } from '../components/ui/layout';
import { ListRow } from '../components/ui/ListRow';
import { Screen, TopBar } from '../components/ui/Screen';
import { ToggleRow } from '../components/ui/Toggle';
import { frostGuardText } from '../helpers/frostGuard';
import { zoneLabel } from '../helpers/timeText';
import { useForm } from '../hooks/useForm';
import { phoneTimeZone } from '../services/timeZone';
import { messageShown } from '../store/messagesSlice';
import { selectReadOnly, selectSystemIds, selectTempUnit } from '../store/selectors';
import { addSystem } from '../store/systemActions';

/** What the owner would not expect of the system that opens, or null. */
function surpriseIn(system, pairing, knownIds) {
  if (knownIds.includes(system.id)) return `You already have this unit, as ${system.name}`;
  const lacksGuard = pairing.frostGuard && !system.planOnUnit;
  return lacksGuard ? 'This unit has no frost guard. It needs a newer unit program' : null;
}

/** A link, such as the unit's QR code, may bring the `serial` and the `pairingCode`. */
export function AddSystemScreen({ navigation, route }) {
  const { serial = '', pairingCode = '' } = route.params ?? {};
  const dispatch = useDispatch();
  const readOnly = useSelector(selectReadOnly);
  const tempUnit = useSelector(selectTempUnit);
  const knownIds = useSelector(selectSystemIds);
  const [choosingTimeZone, setChoosingTimeZone] = useState(false);
  const form = useForm({
    schema: newSystemSchema,
    initialValues: {
      serial: String(serial),
      pairingCode: String(pairingCode),
      name: serial && !knownIds.length ? 'Home' : '',
      timeZone: phoneTimeZone(),
      frostGuard: true,
    },
    fieldOfCode: { wrong_code: 'pairingCode', already_linked: 'serial' },
    async onSubmit(pairing) {
      const system = await dispatch(addSystem(pairing));
      const text = surpriseIn(system, pairing, knownIds);
      if (text) dispatch(messageShown({ text }));
      if (navigation.isFocused()) navigation.replace('System', { systemId: system.id });
    },
  });
  const footer = (
    <>
      <Problem>{form.status ?? errorOf(form, 'timeZone')}</Problem>
      <MainButton busy={form.isSubmitting} disabled={readOnly} onPress={form.submitForm}>
        Add
      </MainButton>
    </>
  );
  return (
    <Screen header={<TopBar title="Add system" />} footer={footer}>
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
      <Card>
        <ListRow
          title="Time zone"
          note={`Schedules run on ${zoneLabel(form.values.timeZone)}`}
          onPress={() => setChoosingTimeZone(true)}
        />
        <Rule />
        <ToggleRow
          title="Frost guard"
          note={frostGuardText(tempUnit)}
          value={form.values.frostGuard}
          onChange={(on) => form.setFieldValue('frostGuard', on)}
        />
      </Card>
      {choosingTimeZone ? (
        <TimeZoneDialog
          title="Where is the system?"
          timeZone={form.values.timeZone}
          onChoose={(timeZone) => form.setFieldValue('timeZone', timeZone)}
          onClose={() => setChoosingTimeZone(false)}
        />
      ) : null}
    </Screen>
  );
}
