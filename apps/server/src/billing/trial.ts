import { instantOf } from '@cwg/contracts';
import type { Rider } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { trialEnd } from './plan';

/** Marks the account and the device together, or neither. */
export async function startTrial(db: Database, rider: Rider, now: number): Promise<void> {
  const refusal = (message: string): ApiError => new ApiError('conflict', message);
  if (rider.user.plan === 'pro') throw refusal('You already have Pro.');
  await db.transaction().execute(async (trx) => {
    const { trial_started_at: startedAt } = await lockUser(trx, rider.user.id);
    if (startedAt) {
      throw now < trialEnd(startedAt)
        ? refusal('Your free trial is already running.')
        : refusal('This account has already had its free trial.');
    }
    await trx
      .updateTable('devices')
      .set({ trial_used: 1 })
      .where('id', '=', rider.deviceId)
      .where('trial_used', '=', 0)
      .returning('id')
      .executeTakeFirstOrThrow(() => refusal('This device has already had its free trial.'));
    await trx
      .updateTable('users')
      .set({ trial_started_at: instantOf(now) })
      .where('id', '=', rider.user.id)
      .execute();
  });
}
