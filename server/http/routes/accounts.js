import {
  parse,
  passwordChangeSchema,
  passwordSchema,
  profileSchema,
  registerSchema,
  signInSchema,
} from '#core';
import { register } from '../../accounts/register.js';
import { userView } from '../../accounts/user-view.js';

const signedIn = ({ token, user }) => ({ token, user: userView(user) });

export const ACCOUNT_ROUTES = [
  {
    method: 'POST',
    url: '/auth/register',
    summary: 'Create an account and sign in',
    body: registerSchema,
    status: 201,
    answer: 'SignedIn',
    refusals: ['email_taken', 'sign_up_closed', 'wrong_code', 'too_many_requests'],
    handle: async (services, { body, address }) =>
      signedIn(await register(services, body, address)),
  },
  {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    body: signInSchema,
    answer: 'SignedIn',
    refusals: ['wrong_sign_in', 'too_many_requests'],
    handle: async ({ accounts }, { body, address }) =>
      signedIn(await accounts.signIn(body, address)),
  },
  {
    method: 'POST',
    url: '/auth/logout',
    summary: 'End this session',
    status: 204,
    handle: ({ accounts }, { session }) => accounts.signOut(session),
  },
  {
    method: 'POST',
    url: '/auth/password',
    summary:
      'Change the password, and end other sessions, API tokens, open invitations and the phone feed',
    body: passwordChangeSchema,
    status: 204,
    refusals: ['wrong_password', 'too_many_requests'],
    handle: ({ accounts }, { session, body, address }) =>
      accounts.changePassword(session, body, address),
  },
  {
    method: 'DELETE',
    url: '/account',
    summary: 'Delete the account and all its systems. A password, if one is sent, must be right',
    body: passwordSchema.optional(),
    readBody: (input) => (input?.password === undefined ? {} : parse(passwordSchema, input)),
    status: 204,
    refusals: ['wrong_password', 'too_many_requests'],
    handle: ({ accounts }, { session, body, address }) => accounts.remove(session, body, address),
  },
  {
    method: 'GET',
    url: '/me',
    summary: 'The signed-in user',
    answer: 'User',
    handle: (_services, { session }) => userView(session.user),
  },
  {
    method: 'PATCH',
    url: '/me',
    summary: 'Set the temperature unit or the push token',
    body: profileSchema,
    answer: 'User',
    handle: async ({ accounts }, { session, body }) => userView(await accounts.edit(session, body)),
  },
];
