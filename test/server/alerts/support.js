import { until } from '../../support/wait.js';

export const titlesOf = (messages) => messages.map(({ title }) => title);

export const alertsWhen = (client, match) =>
  until(async () => {
    const settings = await client.get('/me/alerts');
    return match(settings) && settings;
  });

/** A new account, let into the owner's system. */
export async function letIn(server, { owner, system }, grant = { role: 'member' }) {
  const person = await server.signUp();
  const { code } = await owner.post(`/systems/${system.id}/invitations`, grant);
  await person.post('/invitations/accept', { code });
  return person;
}
