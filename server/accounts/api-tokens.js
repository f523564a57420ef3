import { MAX_TOKENS, Refusal, found, isoUtc } from '#core';
import { digestOf, newApiToken, newId } from '../secrets.js';
import { deleteToken, insertToken, tokensOf } from '../storage/api-tokens.js';
import { accountChanged } from '../live/live.js';
import { lockAccount } from './sessions.js';

const tokenView = ({ id, name, access, createdAt, usedAt }) => ({
  id,
  name,
  access,
  createdAt: isoUtc(createdAt),
  usedAt: isoUtc(usedAt),
});

export const listTokens = async ({ db }, user) => (await tokensOf(db, user.id)).map(tokenView);

export async function createToken({ db, now }, user, form) {
  const token = newApiToken();
  const record = { id: newId(), ...form, createdAt: now() };
  await db.transaction(async (tx) => {
    await lockAccount(tx, user);
    if ((await tokensOf(tx, user.id)).length >= MAX_TOKENS) {
      throw new Refusal('token_limit', `Limit of ${MAX_TOKENS} API tokens reached`);
    }
    await insertToken(tx, record, user.id, digestOf(token));
  });
  return { ...tokenView(record), token };
}

export async function revokeToken({ db, announce }, user, id) {
  found(await deleteToken(db, user.id, id), 'Token');
  await announce(accountChanged(user.id));
}
