import type { PasswordChange } from '@cwg/contracts';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { hashPassword, isRightPassword, limitsOnKnownDevice, replacePassword } from './passwords';
import { signedOut, type Rider } from './sessions';
import { lockUser } from './users';

export async function changePassword(
  services: Services,
  rider: Rider,
  change: PasswordChange,
): Promise<void> {
  const { db, limits } = services;
  const { user, deviceId, tokenHash } = rider;
  const { password_hash: checkedHash } = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select('password_hash')
    .where('token_hash', '=', tokenHash)
    .executeTakeFirstOrThrow(signedOut);
  if (!checkedHash) {
    throw new ApiError('conflict', 'This account signs in with a platform, and has no password.');
  }

  const isRight = (password: string): Promise<boolean> =>
    isRightPassword(limits, limitsOnKnownDevice(user.id, deviceId), checkedHash, password);
  // On a retry after a lost reply, the new password is the right one already.
  const isRetry = !(await isRight(change.currentPassword));
  if (isRetry && !(await isRight(change.newPassword))) {
    throw new ApiError('wrong_password', 'That is not your current password.');
  }

  const passwordHash = isRetry ? checkedHash : await hashPassword(change.newPassword);
  const replaced = await db.transaction().execute(async (trx) => {
    if ((await lockUser(trx, user.id)).password_hash !== checkedHash) return false;
    await replacePassword(trx, user.id, passwordHash, tokenHash);
    return true;
  });
  // Another change came first, and may have ended this session.
  if (!replaced) await changePassword(services, rider, change);
}
