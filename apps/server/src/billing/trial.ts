import { instantOf } from '@cwg/contracts';
import type { Rider } from '../accounts/sessions';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';

/** Marks the account and the device together, or neither. */
export async function startTrial(db: Database, rider: Rider, now: number): Promise<void> {
  if (rider.user.plan === 'pro') throw new ApiError('conflict', 'You already have Pro.');
  await db.transaction().execute(async (trx) => {
    const account = await trx
      .updateTable('users')
      .set({ trial_started_at: instantOf(now) })
      .where('id', '=', rider.user.id)
      .where('trial_started_at', 'is', null)
      .executeTakeFirst();
    const device = await trx
      .updateTable('devices')
      .set({ trial_used: 1 })
      .where('id', '=', rider.deviceId)
      .where('trial_used', '=', 0)
      .executeTakeFirst();
    if (account.numUpdatedRows === 0n || device.numUpdatedRows === 0n) {
      throw new ApiError('conflict', 'This account or device has already had its free trial.');
    }
  });
}
