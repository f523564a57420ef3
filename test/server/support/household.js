import { createClient } from '../../support/client.js';

export const MEMBER = { role: 'member' };

export const guestOf = (system, more) => ({
  role: 'guest',
  zoneIds: [system.zones[0].id],
  ...more,
});

export const invite = ({ owner, system }, grant = MEMBER) =>
  owner.post(`/systems/${system.id}/invitations`, grant);

export const accept = (person, { code }) => person.call('POST', '/invitations/accept', { code });

/** A new account that has been let into a home. */
export async function letIn(server, home, grant) {
  const person = await server.signUp();
  await person.post('/invitations/accept', await invite(home, grant));
  return person;
}

/** A client that bears a new API token of `person`. */
export async function tokenOf(person, access) {
  const { id, token } = await person.post('/me/tokens', { name: 'Hall display', access });
  return Object.assign(createClient(person.url, token), { id });
}

export const membership = (system, person) => `/systems/${system.id}/members/${person.user.id}`;
