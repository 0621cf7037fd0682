import { dropDeletedPages } from '../database/open-database';
import type { Database } from '../database/schema';
import { removeConnections } from '../platforms/connections';
import { revokeSoon } from '../platforms/revocations';
import type { Services } from '../services';
import { lockUser } from './users';

export async function deleteAccount(services: Services, userId: string): Promise<void> {
  await services.db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    await removeConnections(services, trx, userId);
    // Every table that holds something of a user's cascades from this row.
    await trx.deleteFrom('users').where('id', '=', userId).execute();
  });
  await revokeSoon(services).finally(() => dropDeletedPages(services.db));
}

export async function isDeleted(db: Database, userId: string): Promise<boolean> {
  return !(await db.selectFrom('users').select('id').where('id', '=', userId).executeTakeFirst());
}
