import { allows } from '@hvac-zone-control/core';
import { useSelector } from 'react-redux';
import { grantText } from '../../helpers/householdText';
import { dayAndClock } from '../../helpers/timeText';
import { handOver, removePerson, withdrawInvitation } from '../../store/householdActions';
import { ConfirmMenu } from '../ui/ConfirmMenu';
import { SectionRow } from '../ui/Section';

const ICONS = { owner: 'home-account', member: 'account-outline', guest: 'account-clock-outline' };

export function PersonRow({ person, system, now }) {
  const { userId, email, role } = person;
  const isMe = useSelector((state) => state.session.user?.id === userId);
  const transfer = {
    label: 'Hand over',
    icon: 'home-account',
    question: `Hand ${system.name} over?`,
    text: `${email} becomes its owner, with its schedules, history and people, and you become a member. Open invitations end. Only they can hand it back.`,
    action: handOver(system.id, userId),
  };
  const removal = {
    label: 'Remove',
    icon: 'account-remove-outline',
    question: `Remove this ${role}?`,
    text: `${email} loses ${system.name} at once. What they set stays as it is.`,
    action: removePerson(system.id, userId),
  };
  return (
    <SectionRow
      icon={ICONS[role]}
      title={email}
      note={grantText(person, system, now) + (isMe ? ' · you' : '')}
    >
      {allows(system, 'managePeople') && role !== 'owner' ? (
        <ConfirmMenu title={email} changes={role === 'member' ? [transfer, removal] : [removal]} />
      ) : null}
    </SectionRow>
  );
}

export function InvitationRow({ invitation, system, now }) {
  const title = grantText(invitation, system, now);
  const withdrawal = {
    label: 'Withdraw',
    icon: 'delete-outline',
    question: 'Withdraw this invitation?',
    text: 'Its link and code stop working.',
    action: withdrawInvitation(system.id, invitation.id),
  };
  return (
    <SectionRow
      icon="email-outline"
      title={title}
      note={`Not used yet. Expires ${dayAndClock(invitation.expiresAt, now, system.timeZone)}`}
    >
      <ConfirmMenu title={title} changes={[withdrawal]} />
    </SectionRow>
  );
}
