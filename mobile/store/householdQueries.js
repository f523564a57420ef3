import { records } from './records';

async function othersIn(client, systemIds) {
  const people = (await Promise.all(systemIds.map((id) => client.listMembers(id)))).flat();
  return [...new Set(people.filter(({ role }) => role !== 'owner').map(({ email }) => email))];
}

const household = records.enhanceEndpoints({ addTagTypes: ['people', 'tokens'] }).injectEndpoints({
  endpoints: (build) => ({
    people: build.query({
      query: (systemId) => (client) => client.listMembers(systemId),
      providesTags: ['people'],
    }),
    invitations: build.query({
      query: (systemId) => (client) => client.listInvitations(systemId),
      providesTags: ['people'],
    }),
    /** The emails of everyone who has been let into some systems. */
    sharedWith: build.query({ query: (systemIds) => (client) => othersIn(client, systemIds) }),
    tokens: build.query({ query: () => (client) => client.listTokens(), providesTags: ['tokens'] }),
  }),
});

export const { usePeopleQuery, useInvitationsQuery, useSharedWithQuery, useTokensQuery } =
  household;

export const refetch = (tag) => household.util.invalidateTags([tag]);
