import { instantOf, MINUTE_MS } from '@cwg/contracts';
import { dropDeletedPages } from '../../database/open-database';
import type { Database } from '../../database/schema';
import type { Services } from '../../services';
import { deleteRoutesOf, endConnection, routesFrom, type ConnectionRow } from '../connections';
import type { Athlete } from '../oauth';
import type { Platform } from '../platform-settings';
import { LeasedApi, RefreshFailed } from '../sync/athlete-api';
import { Lease, LeaseLost, mayCheck } from '../sync/lease';

/** However many events name a connection, the platform is asked about it no more often. */
export const CHECK_EVERY_MS = 15 * MINUTE_MS;
const AT_ONCE = 20;

/** Notes an event, which is unsigned and so proves nothing. False if it concerns no connection. */
export async function reportRevocation({ db }: Services, athlete: Athlete): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('connections')
    .set((eb) => ({ revocation_reports: eb('revocation_reports', '+', 1) }))
    .where('platform', '=', athlete.platform)
    .where('athlete_id', '=', athlete.athleteId)
    .where('tokens', 'is not', null)
    .executeTakeFirst();
  return numUpdatedRows > 0n;
}

async function erase(trx: Database, connection: ConnectionRow, name: string): Promise<void> {
  // A forecast holds its route's name and line, and every figure in it is worked out from them.
  await trx
    .deleteFrom('forecasts')
    .where('user_id', '=', connection.user_id)
    .where('route_id', 'in', trx.selectFrom('routes').select('id').where(routesFrom(connection)))
    .execute();
  await deleteRoutesOf(trx, connection);
  await endConnection(trx, connection, {
    status: 'revoked',
    problem: `Access was revoked on ${name}, so its routes, its rides and the forecasts on those routes were deleted. Reconnect to get the routes back.`,
  });
}

async function check(services: Services, platform: Platform, lease: Lease): Promise<void> {
  const { connection } = lease;
  try {
    await new LeasedApi(services, platform, lease).proveAccess();
    // An event that came in meanwhile still counts.
    await lease.write((trx) =>
      trx
        .updateTable('connections')
        .set((eb) => ({
          revocation_reports: eb('revocation_reports', '-', connection.revocation_reports),
        }))
        .where('id', '=', connection.id)
        .execute(),
    );
  } catch (error) {
    if (!(error instanceof RefreshFailed)) throw error;
    if (error.cause.fault === 'unauthorized') {
      await lease.write((trx) => erase(trx, connection, platform.adapter.name));
      await dropDeletedPages(services.db);
    } else {
      const about = { platform: connection.platform, reason: error.cause.message };
      services.log.warn(about, 'revocation unconfirmed');
    }
  }
}

/** Asks the platform about each reported connection, and erases those whose access is gone. */
export async function checkReports(services: Services): Promise<void> {
  const { db, now, platforms } = services;
  for (const [id, platform] of platforms.configured) {
    if (!platform.adapter.webhook) continue;
    const reported = await db
      .selectFrom('connections')
      .select('id')
      .where('platform', '=', id)
      .where(mayCheck(now()))
      .limit(AT_ONCE)
      .execute();
    for (const connection of reported) {
      const lease = await Lease.toCheck(services, connection.id, instantOf(now() + CHECK_EVERY_MS));
      if (!lease) continue;
      void platforms.background.run(async () => {
        try {
          await check(services, platform, lease);
        } catch (error) {
          if (!(error instanceof LeaseLost)) throw error;
        } finally {
          await lease.release({});
        }
      });
    }
  }
}
