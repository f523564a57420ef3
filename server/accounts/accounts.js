import { hash, verify } from '@node-rs/argon2';
import { Refusal, isoUtc } from '#core';
import { newId, newToken } from '../secrets.js';
import { removeSystemsOf } from '../storage/removal.js';
import * as users from '../storage/users.js';
import { beginSession, signedOut } from './sessions.js';

export const userView = ({ id, email, tempUnit, pushToken, createdAt }) => ({
  id,
  email,
  tempUnit,
  pushToken,
  createdAt: isoUtc(createdAt),
});

const wrongSignIn = () => new Refusal('wrong_sign_in', 'Wrong email or password');

export function createAccounts({ db, now, attempt, announce }) {
  // Checked in place of an unknown email's, so that the answer takes as long either way.
  const decoyHash = hash(newToken());

  /** `check()` counts as a guess at the password of `email` if it comes to nothing. */
  const guess = (email, address, check) =>
    attempt([{ kind: 'passwords', subject: email, address }], check, (result) => !result);

  const announceChange = (user) => announce({ type: 'account', ownerId: user.id });

  async function create({ email, password }) {
    const passwordHash = await hash(password);
    const createdAt = now();
    const user = { id: newId(), email, passwordHash, tempUnit: 'C', pushToken: null, createdAt };
    return db.transaction(async (tx) => {
      if (!(await users.insertUser(tx, user))) return null;
      return { token: await beginSession(tx, user.id, createdAt), user: userView(user) };
    });
  }

  return {
    async register(form, address) {
      const signedIn = await attempt([{ kind: 'accounts', address }], () => create(form), Boolean);
      if (signedIn) return signedIn;
      throw new Refusal('email_taken', 'There is already an account with this email. Sign in');
    },

    async signIn(form, address) {
      const user = await users.userByEmail(db, form.email);
      const check = async () => verify(user?.passwordHash ?? (await decoyHash), form.password);
      if (!(await guess(form.email, address, check))) throw wrongSignIn();
      return db.transaction(async (tx) => {
        // The password may have been changed while it was being checked.
        const current = await users.lockUser(tx, user.id);
        if (current?.passwordHash !== user.passwordHash) throw wrongSignIn();
        return { token: await beginSession(tx, user.id, now()), user: userView(user) };
      });
    },

    async signOut({ user, tokenHash }) {
      await users.deleteSession(db, tokenHash);
      await announceChange(user);
    },

    async changePassword({ user, tokenHash }, { password, newPassword }, address) {
      const passwordHash = await guess(user.email, address, async () => {
        // Both are slow on purpose, so they run side by side.
        const both = [verify(user.passwordHash, password), hash(newPassword)];
        const [right, newHash] = await Promise.all(both);
        return right && newHash;
      });
      if (!passwordHash) throw new Refusal('wrong_password', 'That is not your current password');
      await db.transaction((tx) => users.replacePassword(tx, user.id, passwordHash, tokenHash));
      await announceChange(user);
    },

    async edit({ user }, changes) {
      const edited = await users.editUser(db, user.id, changes);
      if (!edited) throw signedOut();
      await announceChange(user);
      return userView(edited);
    },

    async remove({ user }) {
      await db.transaction(async (tx) => {
        await users.lockUser(tx, user.id);
        await removeSystemsOf(tx, user.id);
        await users.deleteUser(tx, user.id);
      });
      await announceChange(user);
    },
  };
}
