import { dropDeletedPages } from '../database/open-database';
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
  await revokeSoon(services);
  await dropDeletedPages(services.db);
}
