import type { Expression, ExpressionBuilder, Selectable, SqlBool } from 'kysely';
import { lockUser } from '../accounts/users';
import { dropDeletedPages } from '../database/open-database';
import type { Database, Tables } from '../database/schema';
import type { Services } from '../services';
import type { Athlete } from './oauth';
import { queueRevocation, revokeSoon } from './revocations';

export type ConnectionRow = Selectable<Tables['connections']>;

/** Clearing the lease stops a sync that is under way. */
export const IDLE = {
  refused: 0,
  problem: null,
  due_at: null,
  resume_at: null,
  lease_id: null,
  lease_until: null,
  revocation_reports: 0,
};

/** Whether a connection in this state holds tokens. */
export function isLive(status: ConnectionRow['status'] | null): boolean {
  return status === 'connected' || status === 'expired';
}

/** The routes that came from a connection's athlete, or may have: 0.1.0 kept some unmarked. */
export function routesFrom({
  user_id,
  platform,
  athlete_id,
}: ConnectionRow): (eb: ExpressionBuilder<Tables, 'routes'>) => Expression<SqlBool> {
  return (eb) =>
    eb
      .and({ user_id, platform })
      .and(eb('athlete_id', '=', athlete_id).or('athlete_id', 'is', null));
}

/** Forgets a connection's tokens and rides. Its routes are left as kept ones. */
export async function endConnection(
  trx: Database,
  { id, user_id }: ConnectionRow,
  state: Pick<ConnectionRow, 'status' | 'problem'>,
): Promise<void> {
  const unsynced = { last_sync_at: null, history_read_at: null, history_pages: 0 };
  await trx
    .updateTable('connections')
    .set({ ...IDLE, ...unsynced, ...state, tokens: null })
    .where('id', '=', id)
    .execute();
  await trx.deleteFrom('activities').where('connection_id', '=', id).execute();
  await trx
    .updateTable('routes')
    .set({ connection_id: null })
    .where('user_id', '=', user_id)
    .where('connection_id', '=', id)
    .execute();
}

export async function deleteRoutesOf(trx: Database, connection: ConnectionRow): Promise<void> {
  await trx.deleteFrom('routes').where(routesFrom(connection)).execute();
  await trx.deleteFrom('route_versions').where('connection_id', '=', connection.id).execute();
}

/** Ends those of a locked user's connections that match, and queues their tokens to be revoked. */
async function handBack(
  services: Services,
  trx: Database,
  which: Pick<ConnectionRow, 'user_id'> & Partial<ConnectionRow>,
): Promise<ConnectionRow[]> {
  // Read by a write, so that no refresh can change the tokens afterwards.
  const rows = await trx
    .updateTable('connections')
    .set(IDLE)
    .where((eb) => eb.and(which))
    .returningAll()
    .execute();
  for (const row of rows) {
    const { platform, athlete_id: athleteId, tokens } = row;
    if (tokens) await queueRevocation(services, trx, { platform, athleteId }, tokens);
    await endConnection(trx, row, { status: 'disconnected', problem: null });
  }
  return rows;
}

/** Removes a locked user's connection to one athlete, or all their connections. */
export async function removeConnections(
  services: Services,
  trx: Database,
  userId: string,
  athlete?: Athlete,
): Promise<void> {
  const only = athlete && { platform: athlete.platform, athlete_id: athlete.athleteId };
  for (const { id } of await handBack(services, trx, { user_id: userId, ...only })) {
    await trx.deleteFrom('connections').where('id', '=', id).execute();
  }
}

export async function disconnect(
  services: Services,
  userId: string,
  platform: string,
  routes: 'keep' | 'delete',
): Promise<void> {
  await services.db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const [connection] = await handBack(services, trx, { user_id: userId, platform });
    if (connection && routes === 'delete') await deleteRoutesOf(trx, connection);
  });
  await revokeSoon(services);
  await dropDeletedPages(services.db);
}
