import { passwordChangeSchema, profileSchema, registerSchema, signInSchema } from '#core';
import { userView } from '../../accounts/accounts.js';

export const ACCOUNT_ROUTES = [
  {
    method: 'POST',
    url: '/auth/register',
    summary: 'Create an account and sign in',
    open: true,
    body: registerSchema,
    status: 201,
    answer: 'SignedIn',
    refusals: ['email_taken', 'too_many_requests'],
    handle: ({ accounts }, { body, address }) => accounts.register(body, address),
  },
  {
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    open: true,
    body: signInSchema,
    answer: 'SignedIn',
    refusals: ['wrong_sign_in', 'too_many_requests'],
    handle: ({ accounts }, { body, address }) => accounts.signIn(body, address),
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
    summary: 'Change the password, and end every other session',
    body: passwordChangeSchema,
    status: 204,
    refusals: ['wrong_password', 'too_many_requests'],
    handle: ({ accounts }, { session, body, address }) =>
      accounts.changePassword(session, body, address),
  },
  {
    method: 'DELETE',
    url: '/account',
    summary: 'Delete the account and all its systems',
    status: 204,
    handle: ({ accounts }, { session }) => accounts.remove(session),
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
    handle: ({ accounts }, { session, body }) => accounts.edit(session, body),
  },
];
