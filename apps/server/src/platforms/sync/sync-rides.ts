import { DAY_MS, instantOf } from '@cwg/contracts';
import type { Database, Tables } from '../../database/schema';
import type { Services } from '../../services';
import type { AthleteApi, ListedRide, Listing, Span } from '../adapters/adapter';
import type { ConnectionRow } from '../connections';
import { isFault, type PlatformError } from '../platform-error';
import type { Lease } from './lease';
import { readListing } from './listing';
import { storedRoutes } from './synced-routes';

const ROWS_PER_INSERT = 500;
/** Outside these, a recording was left running or taken for a drive, and would skew the average. */
const DURATION_MIN = { least: 1, most: 7 * 24 * 60 };
const SPEED_KMH = { least: 3, most: 70 };
/** How often the whole history is read, to find old rides that were deleted or hidden. */
const HISTORY_EVERY_MS = 7 * DAY_MS;
/** Rides are uploaded late, mended and deleted mostly within days, so each sync rereads these. */
const OVERLAP_MS = 14 * DAY_MS;

type Row = Tables['activities'];

function within(value: number, { least, most }: { least: number; most: number }): boolean {
  return value >= least && value <= most;
}

function spanToRead({ history_read_at, history_pages }: ConnectionRow, now: number): Span {
  const readAt = history_read_at === null ? -Infinity : Date.parse(history_read_at);
  if (now - readAt < HISTORY_EVERY_MS) return { since: readAt - OVERLAP_MS, skipPages: 0 };
  return { since: null, skipPages: history_pages };
}

async function storeRides(trx: Database, rows: Row[]): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
    await trx
      .insertInto('activities')
      .values(rows.slice(start, start + ROWS_PER_INSERT))
      .onConflict((conflict) =>
        conflict.columns(['connection_id', 'external_id']).doUpdateSet((eb) => ({
          route_id: eb.ref('excluded.route_id'),
          started_at: eb.ref('excluded.started_at'),
          duration_min: eb.ref('excluded.duration_min'),
          avg_speed_kmh: eb.ref('excluded.avg_speed_kmh'),
          in_doubt: 0,
        })),
      )
      .execute();
  }
}

/** Mirrors the rider's outdoor rides, and gives the error that cut the listing short, if any. */
export async function syncRides(
  { db, now }: Services,
  listing: Listing<ListedRide>,
  api: AthleteApi,
  lease: Lease,
): Promise<PlatformError | null> {
  const { connection } = lease;
  const span = spanToRead(connection, now());
  const { items, soundPages, error } = await readListing(listing, api, connection.scope, span);
  const routes = await storedRoutes(db, connection);
  const rows = [...items.values()]
    .map((ride): Row => ({
      connection_id: connection.id,
      external_id: ride.externalId,
      route_id: routes.get(ride.routeExternalId ?? '')?.id ?? null,
      started_at: instantOf(ride.startedAt),
      duration_min: Math.round(ride.movingS / 60),
      avg_speed_kmh: (3.6 * ride.distanceM) / ride.movingS,
      in_doubt: 0,
    }))
    .filter(
      (row) => within(row.duration_min, DURATION_MIN) && within(row.avg_speed_kmh, SPEED_KMH),
    );

  // A long history can take several windows of a rate limit. So rides are put in doubt when the
  // reading begins, and those still in doubt go when it ends.
  await lease.write(async (trx) => {
    const since = span.since === null ? '' : instantOf(span.since);
    const ours = { connection_id: connection.id };
    if (span.skipPages === 0) {
      await trx
        .updateTable('activities')
        .set((eb) => ({ in_doubt: eb.case().when('started_at', '>', since).then(1).else(0).end() }))
        .where((eb) => eb.and(ours))
        .execute();
    }
    await storeRides(trx, rows);
    if (!error) {
      await trx
        .deleteFrom('activities')
        .where((eb) => eb.and({ ...ours, in_doubt: 1 }))
        .execute();
    }
    if (span.since !== null) return;
    const history_pages = isFault(error, 'rate_limited') ? span.skipPages + soundPages : 0;
    await lease.renew({ history_pages, ...(!error && { history_read_at: instantOf(now()) }) }, trx);
  });
  return error;
}
