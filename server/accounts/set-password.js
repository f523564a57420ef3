import { endAlertSecrets } from '../alerts/new-password.js';
import { deleteTokensOf } from '../storage/api-tokens.js';
import { forgiveAttempts } from '../storage/attempts.js';
import { deleteInvitationsFrom } from '../storage/invitations.js';
import { replacePassword } from '../storage/users.js';

/** Whatever someone who knew the old password may have left behind. Each takes `(tx, userId, now)`. */
const ENDINGS = [deleteTokensOf, deleteInvitationsFrom, endAlertSecrets];

/**
 * The one way to a new password, changed or reset. It ends every session but `keptTokenHash`. The
 * caller then announces a change of the account, which closes their sockets.
 */
export async function setPassword(tx, { id, email }, passwordHash, now, keptTokenHash) {
  await replacePassword(tx, id, passwordHash, keptTokenHash);
  await forgiveAttempts(tx, 'passwords', email);
  for (const end of ENDINGS) await end(tx, id, now);
}
