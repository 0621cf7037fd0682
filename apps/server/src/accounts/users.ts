import { DEFAULT_PREFERENCES, instantOf, type Units } from '@cwg/contracts';
import { randomUUID } from 'node:crypto';
import type { Database, Tables } from '../database/schema';
import { signedOut } from './sessions';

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
      created_at: instantOf(now),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return created?.id;
}

/**
 * Opens a transaction on a user's row. Reading by a write locks it on both databases, so
 * concurrent changes to one account take turns.
 */
export function lockUser(
  trx: Database,
  userId: string,
): Promise<Pick<Tables['users'], 'email' | 'password_hash' | 'preferences' | 'trial_started_at'>> {
  return trx
    .updateTable('users')
    .where('id', '=', userId)
    .set((row) => ({ preferences: row.ref('preferences') }))
    .returning(['email', 'password_hash', 'preferences', 'trial_started_at'])
    .executeTakeFirstOrThrow(signedOut);
}
