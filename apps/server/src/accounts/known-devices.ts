import { instantOf } from '@cwg/contracts';
import type { Database } from '../database/schema';

/** Each has its own allowance of wrong passwords, so a past intruder must not hold many. */
const MOST_KNOWN = 10;

export async function rememberDevice(
  trx: Database,
  userId: string,
  deviceId: string,
  now: number,
): Promise<void> {
  const signIn = { signed_in_at: instantOf(now) };
  await trx
    .insertInto('known_devices')
    .values({ user_id: userId, device_id: deviceId, ...signIn })
    .onConflict((conflict) => conflict.columns(['user_id', 'device_id']).doUpdateSet(signIn))
    .execute();
  const latest = trx
    .selectFrom('known_devices')
    .select('device_id')
    .where('user_id', '=', userId)
    .orderBy('signed_in_at', 'desc')
    .limit(MOST_KNOWN);
  await trx
    .deleteFrom('known_devices')
    .where('user_id', '=', userId)
    .where('device_id', 'not in', latest)
    .execute();
}

/** A device's id is random and never shown to others, so it tells the owner from a stranger. */
export async function isKnownDevice(
  db: Database,
  userId: string,
  deviceId: string,
): Promise<boolean> {
  const known = await db
    .selectFrom('known_devices')
    .select('device_id')
    .where('user_id', '=', userId)
    .where('device_id', '=', deviceId)
    .executeTakeFirst();
  return known !== undefined;
}
