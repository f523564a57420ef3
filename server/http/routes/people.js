import {
  acceptSchema,
  found,
  invitationLink,
  invitationSchema,
  isoLocal,
  transferSchema,
} from '#core';
import { calendarOf } from '../../calendar.js';
import { accept, invite } from '../../household/invitations.js';
import { handOver, removeMember } from '../../household/people.js';
import { deleteInvitation, openInvitations } from '../../storage/invitations.js';
import { MEMBERS_GRANT, peopleOf } from '../../storage/members.js';
import { stateOf } from '../../systems/views.js';
import { isId } from '../access.js';

const atHome = (instant, system) => isoLocal(instant, calendarOf(system.timeZone));

const grantView = ({ role, zoneIds, until }, system) => ({
  role,
  zoneIds,
  until: atHome(until, system),
});

const personView = (person, system) => ({
  userId: person.id,
  email: person.email,
  ...grantView(person, system),
});

const invitationView = (invitation, system) => ({
  id: invitation.id,
  ...grantView(invitation, system),
  expiresAt: atHome(invitation.expiresAt, system),
});

export const PEOPLE_ROUTES = [
  {
    method: 'GET',
    url: '/systems/:systemId/members',
    summary: 'Everyone who has the system, its owner first',
    answer: ['Person'],
    async handle({ db, now, systems }, { systemRef }) {
      const system = await systems.read(systemRef);
      return (await peopleOf(db, system.id, now())).map((person) => personView(person, system));
    },
  },
  {
    method: 'DELETE',
    url: '/systems/:systemId/members/:userId',
    summary: 'Remove a member or a guest; with one’s own id, leave',
    status: 204,
    handle: (services, { systemRef, params }) => removeMember(services, systemRef, params.userId),
  },
  {
    method: 'POST',
    url: '/systems/:systemId/transfer',
    summary: 'Hand the system to a member, and become a member',
    body: transferSchema,
    answer: 'State',
    refusals: ['not_member', 'system_limit'],
    async handle(services, { systemRef, body: { userId } }) {
      found(isId(userId), 'Person');
      return stateOf(await handOver(services, systemRef, userId), services.now(), MEMBERS_GRANT);
    },
  },
  {
    method: 'GET',
    url: '/systems/:systemId/invitations',
    summary: 'The open invitations, without their codes',
    answer: ['Invitation'],
    async handle({ db, now, systems }, { systemRef }) {
      const system = await systems.read(systemRef);
      return (await openInvitations(db, system.id, now())).map((each) =>
        invitationView(each, system),
      );
    },
  },
  {
    method: 'POST',
    url: '/systems/:systemId/invitations',
    summary: 'Invite a member or a guest. Only this answer has the `code` and the `link`',
    body: invitationSchema,
    status: 201,
    answer: 'Invitation',
    refusals: ['people_limit'],
    async handle(services, { session, systemRef, body }) {
      const { publicUrl } = services.settings;
      const system = await services.systems.read(systemRef);
      const { code, ...invitation } = await invite(services, session.user, system, body);
      const link = publicUrl ? invitationLink(publicUrl, code) : null;
      return { ...invitationView(invitation, system), code, link };
    },
  },
  {
    method: 'DELETE',
    url: '/systems/:systemId/invitations/:invitationId',
    summary: 'Withdraw an invitation',
    status: 204,
    async handle({ db }, { systemRef, params }) {
      found(await deleteInvitation(db, systemRef.id, params.invitationId), 'Invitation');
    },
  },
  {
    method: 'POST',
    url: '/invitations/accept',
    summary: 'Join a system by an invitation’s code',
    body: acceptSchema,
    answer: 'State',
    refusals: ['wrong_code', 'already_member', 'system_limit', 'too_many_requests'],
    async handle(services, { session, body }) {
      const invitation = await accept(services, session.user, body.code);
      const system = await services.systems.read({ id: invitation.systemId });
      return stateOf(system, services.now(), invitation);
    },
  },
];
