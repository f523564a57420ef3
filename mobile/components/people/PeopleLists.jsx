import { SECOND, allows } from '@hvac-zone-control/core';
import { useIsFocused } from '@react-navigation/native';
import { useRefetchOn } from '../../hooks/useRefetchOn';
import { useInvitationsQuery, usePeopleQuery } from '../../store/householdQueries';
import { AppText } from '../ui/AppText';
import { Section } from '../ui/Section';
import { Outdated, Unloaded } from '../ui/states';
import { InvitationRow, PersonRow } from './peopleRows';

// An invitation is often accepted while its sender is still looking at this screen.
const usePolling = () => ({ pollingInterval: useIsFocused() ? 5 * SECOND : 0 });

function Invitations({ system, now }) {
  const { currentData: invitations } = useInvitationsQuery(system.id, usePolling());
  return invitations?.length ? (
    <Section title="Open invitations">
      {invitations.map((invitation) => (
        <InvitationRow key={invitation.id} invitation={invitation} system={system} now={now} />
      ))}
    </Section>
  ) : null;
}

export function PeopleLists({ system, now }) {
  const query = usePeopleQuery(system.id, usePolling());
  useRefetchOn(query, system.ownerId);
  const people = query.currentData;
  if (!people) return <Unloaded query={query} what="the people" />;
  return (
    <>
      <Outdated query={query} />
      <Section title={system.name}>
        {people.map((person) => (
          <PersonRow key={person.userId} person={person} system={system} now={now} />
        ))}
      </Section>
      {allows(system, 'managePeople') ? <Invitations system={system} now={now} /> : null}
      {people.length === 1 ? (
        <AppText tone="caption">
          Invite a partner, a tenant or an installer. Each has their own sign-in, and you can remove
          them at any time.
        </AppText>
      ) : null}
    </>
  );
}
