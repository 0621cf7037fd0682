import { patchedPreferences, type Preferences, type PreferencesPatch } from '@cwg/contracts';
import type { Database } from '../database/schema';
import { lockUser } from './users';

/** Reads, changes and writes a rider's preferences under a lock. Needs a transaction. */
export async function changePreferences(
  trx: Database,
  userId: string,
  patchFor: (stored: Preferences) => PreferencesPatch | Promise<PreferencesPatch>,
): Promise<Preferences> {
  const stored = JSON.parse((await lockUser(trx, userId)).preferences) as Preferences;
  const preferences = patchedPreferences(stored, await patchFor(stored));
  await trx
    .updateTable('users')
    .where('id', '=', userId)
    .set({ preferences: JSON.stringify(preferences) })
    .execute();
  return preferences;
}
