import { Refusal, found } from '#core';
import { accountChanged } from '../live/live.js';
import { deleteInvitationsTo } from '../storage/invitations.js';
import {
  MEMBERS_GRANT,
  deleteMember,
  lockSystem,
  peopleOf,
  saveMember,
} from '../storage/members.js';
import { changeOwner } from '../storage/systems.js';
import { lockUser } from '../storage/users.js';
import { tallyWithRoom } from '../systems/pairing.js';

/** The system may have been handed over, or removed, since the request was let in. */
export async function lockAsOwner(tx, { id, ownerId }) {
  if (found(await lockSystem(tx, id), 'System') !== ownerId) {
    throw new Refusal('forbidden', 'This system has a new owner');
  }
}

export async function removeMember({ db, announce }, systemRef, userId) {
  await db.transaction(async (tx) => {
    await lockAsOwner(tx, systemRef);
    found(await deleteMember(tx, systemRef.id, userId), 'Person');
  });
  await announce(accountChanged(userId));
}

/** Makes a member the owner, and the owner a member. Resolves to the system. */
export async function handOver({ db, now, announce }, systemRef, userId) {
  const { id, ownerId } = systemRef;
  const system = await db.transaction(async (tx) => {
    // In one order, so that two who hand systems to each other do not wait for each other.
    for (const each of [ownerId, userId].sort()) await lockUser(tx, each);
    await lockAsOwner(tx, systemRef);
    const people = await peopleOf(tx, id, now());
    const { role } = found(
      people.find((person) => person.id === userId),
      'Person',
    );
    if (role !== 'member') throw new Refusal('not_member', 'A system can go only to a member');
    await tallyWithRoom(tx, userId);
    await deleteMember(tx, id, userId);
    await saveMember(tx, id, ownerId, MEMBERS_GRANT, now());
    await deleteInvitationsTo(tx, id);
    return changeOwner(tx, id, userId);
  });
  await Promise.all([ownerId, userId].map((each) => announce(accountChanged(each))));
  await announce({ type: 'state', ownerId: userId, systemId: id }, system);
  return system;
}
