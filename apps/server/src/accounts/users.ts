import { DEFAULT_PREFERENCES, type Preferences, type Units } from '@cwg/contracts';
import { randomUUID } from 'node:crypto';
import { dropDeletedPages } from '../database/open-database';
import { instant, type Database } from '../database/schema';

interface NewUser {
  login: { email: string; passwordHash: string } | null;
  units: Units | undefined;
}

/** The new user's id, or undefined when the e-mail address was taken in the meantime. */
export async function createUser(
  db: Database,
  { login, units = DEFAULT_PREFERENCES.units }: NewUser,
  now: number,
): Promise<string | undefined> {
  const created = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email: login?.email,
      password_hash: login?.passwordHash,
      preferences: JSON.stringify({ ...DEFAULT_PREFERENCES, units }),
      created_at: instant(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

export function changePreferences(
  db: Database,
  userId: string,
  patch: Partial<Preferences>,
): Promise<Preferences> {
  return db.transaction().execute(async (trx) => {
    const user = trx.updateTable('users').where('id', '=', userId);
    // Reading by a write locks the row on both databases, so concurrent patches all count.
    const stored = await user
      .set((row) => ({ preferences: row.ref('preferences') }))
      .returning('preferences')
      .executeTakeFirstOrThrow();
    const preferences = { ...(JSON.parse(stored.preferences) as Preferences), ...patch };
    await user.set({ preferences: JSON.stringify(preferences) }).execute();
    return preferences;
  });
}

/** Every table that holds something of a user's cascades from this row. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
  await dropDeletedPages(db);
}
