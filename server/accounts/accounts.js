import { hash, verify } from '@node-rs/argon2';
import { Refusal } from '#core';
import { accountChanged } from '../live/live.js';
import { newToken } from '../secrets.js';
import { removeSystemsOf } from '../storage/removal.js';
import { deleteSession } from '../storage/sessions.js';
import { systemsOfOwner } from '../storage/systems.js';
import * as users from '../storage/users.js';
import { beginSession, lockAccount, signedOut } from './sessions.js';
import { setPassword } from './set-password.js';

const wrongSignIn = () => new Refusal('wrong_sign_in', 'Wrong email or password');

const wrongPassword = () => new Refusal('wrong_password', 'That is not your current password');

export function createAccounts({ db, now, attempt, announce }) {
  // Checked in place of an unknown email's, so that the answer takes as long either way.
  const decoyHash = hash(newToken());

  /** `check()` counts as a guess at the password of `email` if it comes to nothing. */
  const guess = (email, address, check) =>
    attempt(
      [
        { kind: 'passwordsPerAddress', address },
        { kind: 'passwords', subject: email, address },
      ],
      check,
      (result) => !result,
    );

  return {
    async signIn(form, address) {
      const user = await users.userByEmail(db, form.email);
      const check = async () => verify(user?.passwordHash ?? (await decoyHash), form.password);
      if (!(await guess(form.email, address, check))) throw wrongSignIn();
      return db.transaction(async (tx) => {
        // The password may have been changed while it was being checked.
        const current = await users.lockUser(tx, user.id);
        if (current?.passwordHash !== user.passwordHash) throw wrongSignIn();
        return { token: await beginSession(tx, user.id, now()), user };
      });
    },

    async signOut({ user, tokenHash }) {
      await deleteSession(db, tokenHash);
      await announce(accountChanged(user.id));
    },

    async changePassword({ user, tokenHash }, { password, newPassword }, address) {
      const passwordHash = await guess(user.email, address, async () => {
        // Both are slow on purpose, so they run side by side.
        const both = [verify(user.passwordHash, password), hash(newPassword)];
        const [right, newHash] = await Promise.all(both);
        return right && newHash;
      });
      if (!passwordHash) throw wrongPassword();
      await db.transaction(async (tx) => {
        await lockAccount(tx, user);
        await setPassword(tx, user, passwordHash, now(), tokenHash);
      });
      await announce(accountChanged(user.id));
    },

    async edit({ user }, changes) {
      const edited = await users.editUser(db, user.id, changes);
      if (!edited) throw signedOut();
      await announce(accountChanged(user.id));
      return edited;
    },

    /** A `password` is checked if it is given. */
    async remove({ user }, { password }, address) {
      const check = () => verify(user.passwordHash, password);
      if (password !== undefined && !(await guess(user.email, address, check)))
        throw wrongPassword();
      const removed = await db.transaction(async (tx) => {
        await lockAccount(tx, user);
        const systems = await systemsOfOwner(tx, user.id);
        await removeSystemsOf(tx, user.id);
        await users.deleteUser(tx, user.id);
        return systems;
      });
      await announce(accountChanged(user.id));
      // For their members and guests.
      for (const { id } of removed)
        await announce({ type: 'removed', ownerId: user.id, systemId: id });
    },
  };
}
