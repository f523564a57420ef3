import {
  DAY,
  INVITATION_DAYS,
  MAX_PEOPLE,
  MAX_SYSTEMS,
  Refusal,
  found,
  instantOfTime,
} from '#core';
import { lockAccount } from '../accounts/sessions.js';
import { calendarOf } from '../calendar.js';
import { accountChanged } from '../live/live.js';
import { digestOf, newId, newInvitationCode } from '../secrets.js';
import * as invitations from '../storage/invitations.js';
import {
  MEMBERS_GRANT,
  lockSystem,
  membershipsOf,
  peopleOf,
  saveMember,
} from '../storage/members.js';
import { changeOwner } from '../storage/systems.js';
import { lockAsOwner } from './people.js';

export const WRONG_INVITATION = `That invitation is mistyped, used, withdrawn or over ${INVITATION_DAYS} days old. Check it, or ask for a new one`;

const wrongCode = () => new Refusal('wrong_code', WRONG_INVITATION);

function grantFor(system, { role, zoneIds, until }, now) {
  if (role === 'member') return MEMBERS_GRANT;
  const exists = (id) => system.zones.some((zone) => zone.id === id && !zone.retired);
  found(zoneIds.every(exists), 'Zone');
  const end = until ? instantOfTime(until, calendarOf(system.timeZone)) : null;
  if (end !== null && end <= now) throw new Refusal('invalid', 'The end has already passed');
  return { role, zoneIds: [...new Set(zoneIds)], until: end };
}

/** Resolves to the invitation with its `code`, of which only a digest is kept. */
export async function invite({ db, now }, owner, system, form) {
  const grant = grantFor(system, form, now());
  const expiresAt = Math.min(now() + INVITATION_DAYS * DAY, grant.until ?? Infinity);
  const invitation = { id: newId(), systemId: system.id, ...grant, expiresAt };
  const code = newInvitationCode();
  await db.transaction(async (tx) => {
    await lockAccount(tx, owner);
    await lockAsOwner(tx, { id: system.id, ownerId: owner.id });
    const people = await peopleOf(tx, system.id, now());
    const open = await invitations.openInvitations(tx, system.id, now());
    // An open invitation holds a place, so that nobody is turned away with a good code.
    if (people.length + open.length >= MAX_PEOPLE) {
      throw new Refusal(
        'people_limit',
        `Limit of ${MAX_PEOPLE} people reached. Remove someone, or withdraw an invitation`,
      );
    }
    await invitations.insertInvitation(tx, invitation, digestOf(code), now());
  });
  return { ...invitation, code };
}

/** The open invitation with a code, if any. A miss counts against `guesser`: `{subject}` or `{address}`. */
export const lookUpInvitation = ({ db, now, attempt }, code, guesser) =>
  attempt(
    [{ kind: 'invitations', ...guesser }],
    () => invitations.invitationByCode(db, digestOf(code), now()),
    (invitation) => !invitation,
  );

/** Uses up an invitation for a locked account. False if it has gone meanwhile. */
export async function redeem(tx, invitation, userId, now) {
  const { id, systemId } = invitation;
  const ownerId = await lockSystem(tx, systemId);
  if (!(await invitations.deleteInvitation(tx, systemId, id))) return false;
  // A guest takes the new terms, which is how a stay is made longer.
  const known = (await peopleOf(tx, systemId, now)).find((person) => person.id === userId);
  if (known && known.role !== 'guest') {
    throw new Refusal(
      'already_member',
      'You have this system already. The invitation is still good for someone else',
    );
  }
  if (!known && (await membershipsOf(tx, userId, now)).length >= MAX_SYSTEMS) {
    throw new Refusal(
      'system_limit',
      `Limit of ${MAX_SYSTEMS} shared systems reached. Leave one first`,
    );
  }
  await saveMember(tx, systemId, userId, invitation, now);
  // The owner stays, but the revision rises: an app takes a new role only with a newer state.
  await changeOwner(tx, systemId, ownerId);
  return true;
}

/** Lets an account in by a code, and resolves to the invitation that it was. */
export async function accept(services, user, code) {
  const { db, now, announce } = services;
  const invitation = await lookUpInvitation(services, code, { subject: user.id });
  if (!invitation) throw wrongCode();
  await db.transaction(async (tx) => {
    await lockAccount(tx, user);
    if (!(await redeem(tx, invitation, user.id, now()))) throw wrongCode();
  });
  await announce(accountChanged(user.id));
  return invitation;
}
