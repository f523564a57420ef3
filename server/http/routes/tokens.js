import { newTokenSchema } from '#core';
import { createToken, listTokens, revokeToken } from '../../accounts/api-tokens.js';

export const TOKEN_ROUTES = [
  {
    method: 'GET',
    url: '/me/tokens',
    summary: 'The account’s API tokens, without their secrets',
    answer: ['Token'],
    handle: (services, { session }) => listTokens(services, session.user),
  },
  {
    method: 'POST',
    url: '/me/tokens',
    summary: 'Make an API token. Only this answer has its `token`',
    body: newTokenSchema,
    status: 201,
    answer: 'Token',
    refusals: ['token_limit'],
    handle: (services, { session, body }) => createToken(services, session.user, body),
  },
  {
    method: 'DELETE',
    url: '/me/tokens/:tokenId',
    summary: 'Revoke an API token',
    status: 204,
    handle: (services, { session, params }) => revokeToken(services, session.user, params.tokenId),
  },
];
