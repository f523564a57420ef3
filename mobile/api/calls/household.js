export const householdCalls = ({ get, post, remove }) => ({
  invite: (id, invitation) => post(`/systems/${id}/invitations`, invitation),
  listInvitations: (id) => get(`/systems/${id}/invitations`),
  withdrawInvitation: (id, invitationId) => remove(`/systems/${id}/invitations/${invitationId}`),
  acceptInvitation: (code) => post('/invitations/accept', { code }),
  listMembers: (id) => get(`/systems/${id}/members`),
  removeMember: (id, userId) => remove(`/systems/${id}/members/${userId}`),
  transferSystem: (id, userId) => post(`/systems/${id}/transfer`, { userId }),

  listTokens: () => get('/me/tokens'),
  createToken: (token) => post('/me/tokens', token),
  deleteToken: (tokenId) => remove(`/me/tokens/${tokenId}`),
});
