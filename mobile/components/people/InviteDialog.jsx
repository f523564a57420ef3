import { INVITATION_DAYS, invitationLink, isThisMachine } from '@hvac-zone-control/core';
import { useDispatch, useSelector } from 'react-redux';
import { array, mixed, object } from 'yup';
import { dateAfter, homeNow, timeAfter, wallTimeOf } from '../../helpers/awayForm';
import { ROLE_NOTES, inGroups } from '../../helpers/householdText';
import { asChoices } from '../../helpers/statusText';
import { invite } from '../../store/householdActions';
import { AppText } from '../ui/AppText';
import { CheckChips } from '../ui/CheckChips';
import { CreateDialog } from '../ui/CreateDialog';
import { DateAndTime } from '../ui/DateAndTime';
import { QrCode } from '../ui/QrCode';
import { ShareDialog } from '../ui/ShareDialog';
import { Callout } from '../ui/states';
import { ChipChoice } from '../ui/Tabs';
import { ToggleRow } from '../ui/Toggle';

const ROLES = asChoices(['member', 'guest']);

const forGuest = (rule) =>
  mixed()
    .nullable()
    .when('role', ([role], unused) => (role === 'guest' ? rule : unused));

const schemaAt = (wallNow) =>
  object({
    zoneIds: forGuest(array().min(1, 'Choose at least one zone')),
    until: forGuest(timeAfter(() => wallNow, 'That time has passed. Choose a later one')),
  });

const grantOf = ({ role, zoneIds, until }) =>
  role === 'guest' ? { role, zoneIds, until: wallTimeOf(until) } : { role };

function Invitation({ invitation: { code, link: publicLink }, systemName, onClose }) {
  const serverUrl = useSelector((state) => state.preferences.serverUrl);
  const link = publicLink ?? invitationLink(serverUrl, code);
  return (
    <ShareDialog
      title="Pass this on"
      subject={`Join ${systemName}`}
      text={`Join ${systemName} in Zone Control: ${link}\nOr enter this invitation in the app: ${inGroups(code)}`}
      onClose={onClose}
    >
      <AppText tone="caption">
        It lets one person in, within {INVITATION_DAYS} days, and is shown only now.
      </AppText>
      {isThisMachine(new URL(link).hostname) ? (
        <Callout
          icon="information-outline"
          tone="accent"
          text="This link opens only on this computer. On another device, enter the code."
        />
      ) : (
        <QrCode value={link} label="The invitation as a QR code" width={180} />
      )}
      <AppText kind="label" selectable>
        {inGroups(code)}
      </AppText>
      <AppText kind="caption" tone="caption" selectable tabIndex={0}>
        {link}
      </AppText>
    </ShareDialog>
  );
}

function GuestFields({ form, zones, wallNow }) {
  const inAWeek = { date: dateAfter(wallNow, 7), time: '12:00' };
  return (
    <>
      <AppText kind="label">Zones</AppText>
      <CheckChips
        form={form}
        name="zoneIds"
        choices={zones.map(({ id, name }) => ({ label: name, values: [id] }))}
      />
      <ToggleRow
        title="End at a set time"
        note="On the home’s clock"
        value={form.values.until !== null}
        onChange={(ends) => form.setFieldValue('until', ends ? inAWeek : null)}
      />
      <DateAndTime form={form} name="until" label="End" />
    </>
  );
}

export function InviteDialog({ system, now, onClose }) {
  const dispatch = useDispatch();
  const wallNow = homeNow(system, now);
  return (
    <CreateDialog
      title={`Invite to ${system.name}`}
      submitLabel="Invite"
      schema={schemaAt(wallNow)}
      initialValues={{ role: 'member', zoneIds: [], until: null }}
      onCreate={(values) => dispatch(invite(system.id, grantOf(values)))}
      showResult={(made) => (
        <Invitation invitation={made} systemName={system.name} onClose={onClose} />
      )}
      onClose={onClose}
    >
      {(form) => (
        <>
          <ChipChoice
            label="Role"
            choices={ROLES}
            value={form.values.role}
            onChange={(role) => form.setFieldValue('role', role)}
          />
          <AppText tone="caption">{ROLE_NOTES[form.values.role]}</AppText>
          {form.values.role === 'guest' ? (
            <GuestFields form={form} zones={system.zones} wallNow={wallNow} />
          ) : null}
        </>
      )}
    </CreateDialog>
  );
}
