import { instantOf } from '@cwg/contracts';
import type { Tables } from '../../database/schema';
import type { Services } from '../../services';
import type { AthleteApi, ListedRide, Listing } from '../adapters/adapter';
import type { PlatformError } from '../platform-error';
import type { Lease } from './lease';
import { readListing } from './listing';
import { storedRoutes } from './synced-routes';

const ROWS_PER_INSERT = 500;
/** Outside these, a recording was left running or taken for a drive, and would skew the average. */
const DURATION_MIN = { least: 1, most: 7 * 24 * 60 };
const SPEED_KMH = { least: 3, most: 70 };

function within(value: number, { least, most }: { least: number; most: number }): boolean {
  return value >= least && value <= most;
}

/** Mirrors the rider's outdoor rides, and gives the error that cut the listing short, if any. */
export async function syncRides(
  { db }: Services,
  listing: Listing<ListedRide>,
  api: AthleteApi,
  lease: Lease,
): Promise<PlatformError | null> {
  const { connection } = lease;
  const { items, error } = await readListing(listing, api, connection.scope);
  const routes = await storedRoutes(db, connection);
  const rows = [...items.values()]
    .map((ride): Tables['activities'] => ({
      connection_id: connection.id,
      external_id: ride.externalId,
      route_id: routes.get(ride.routeExternalId ?? '')?.id ?? null,
      started_at: instantOf(ride.startedAt),
      duration_min: Math.round(ride.movingS / 60),
      avg_speed_kmh: (3.6 * ride.distanceM) / ride.movingS,
    }))
    .filter(
      (row) => within(row.duration_min, DURATION_MIN) && within(row.avg_speed_kmh, SPEED_KMH),
    );

  await lease.write(async (trx) => {
    if (!error)
      await trx.deleteFrom('activities').where('connection_id', '=', connection.id).execute();
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await trx
        .insertInto('activities')
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
  });
  return error;
}
