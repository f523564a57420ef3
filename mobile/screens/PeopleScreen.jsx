import { allows } from '@hvac-zone-control/core';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { InviteDialog } from '../components/people/InviteDialog';
import { PeopleLists } from '../components/people/PeopleLists';
import { Missing } from '../components/system/Missing';
import { AppText } from '../components/ui/AppText';
import { MainButton } from '../components/ui/buttons';
import { ConfirmDialog } from '../components/ui/formDialogs';
import { Screen, TopBar } from '../components/ui/Screen';
import { Section, SectionRow } from '../components/ui/Section';
import { ROLE_NOTES, grantText } from '../helpers/householdText';
import { useSystem } from '../hooks/useSystem';
import { leaveSystem } from '../store/householdActions';
import { selectReadOnly } from '../store/selectors';

function OwnStay({ system, now }) {
  const grant = {
    role: system.role,
    zoneIds: system.zones.map(({ id }) => id),
    until: system.accessUntil,
  };
  return (
    <Section title={system.name}>
      <SectionRow icon="account-clock-outline" title="You" note={grantText(grant, system, now)} />
    </Section>
  );
}

function LeaveDialog({ system, onClose }) {
  const dispatch = useDispatch();
  return (
    <ConfirmDialog
      title={`Leave ${system.name}?`}
      text="To come back you will need a new invitation."
      submitLabel="Leave"
      onSubmit={() => dispatch(leaveSystem(system.id))}
      onClose={onClose}
    />
  );
}

function MainAction({ system, now }) {
  const readOnly = useSelector(selectReadOnly);
  const [open, setOpen] = useState(false);
  const invites = allows(system, 'managePeople');
  const Dialog = invites ? InviteDialog : LeaveDialog;
  return (
    <>
      <MainButton outlined={!invites} disabled={readOnly} onPress={() => setOpen(true)}>
        {invites ? 'Invite someone' : 'Leave this system'}
      </MainButton>
      {open ? <Dialog system={system} now={now} onClose={() => setOpen(false)} /> : null}
    </>
  );
}

export function PeopleScreen({ route }) {
  const system = useSystem(route.params.systemId, (view) => view.system);
  if (!system) return <Missing what="System" />;
  const now = Date.parse(system.serverTime);
  const People = allows(system, 'seePeople') ? PeopleLists : OwnStay;
  return (
    <Screen
      header={<TopBar title="People" />}
      footer={<MainAction key={system.role} system={system} now={now} />}
    >
      <People system={system} now={now} />
      {ROLE_NOTES[system.role] ? <AppText tone="caption">{ROLE_NOTES[system.role]}</AppText> : null}
    </Screen>
  );
}
