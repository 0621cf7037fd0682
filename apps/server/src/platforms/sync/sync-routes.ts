import { ApiError } from '../../http/api-error';
import { measureRoute } from '../../routes/route-geometry';
import type { Services } from '../../services';
import type { AthleteApi, ListedRoute, Listing } from '../adapters/adapter';
import { isFault, type PlatformError } from '../platform-error';
import type { Lease } from './lease';
import { readListing } from './listing';
import {
  adoptRoutes,
  forgetRoute,
  labelsDiffer,
  relabelRoute,
  storedRoutes,
  storedVersions,
  storeFetched,
  type Fetched,
} from './synced-routes';

/** After this many calls in a row with no reply, the platform is down rather than a route bad. */
const MAX_SILENT_CALLS = 3;

export interface RoutesOutcome {
  /** Routes that the platform withholds, or whose geometry is not a ride that we can forecast. */
  leftOut: number;
  /** The first failure that another try may get past. */
  error: PlatformError | null;
}

async function fetchRoute(api: AthleteApi, route: ListedRoute): Promise<Fetched> {
  const track = await route.fetchTrack(api);
  try {
    return track ? await measureRoute(track) : 'other sport';
  } catch (error) {
    if (error instanceof ApiError) return 'unusable';
    throw error;
  }
}

export async function syncRoutes(
  { db, now }: Services,
  listing: Listing<ListedRoute>,
  api: AthleteApi,
  lease: Lease,
): Promise<RoutesOutcome> {
  const { connection } = lease;
  const { items, error } = await readListing(listing, api, connection.scope);
  const outcome: RoutesOutcome = { leftOut: 0, error };
  if (isFault(error, 'rate_limited')) throw error;
  await lease.write((trx) => adoptRoutes(trx, connection, items));
  const stored = await storedRoutes(db, connection);
  const versions = await storedVersions(db, connection);

  const present = [...stored].filter(([, route]) => !route.deleted_at).map(([key]) => key);
  for (const externalId of new Set(error ? [] : [...present, ...versions.keys()])) {
    if (items.has(externalId)) continue;
    const gone = stored.get(externalId);
    await lease.write((trx) => forgetRoute(trx, connection, externalId, gone, now()));
  }

  const changed: ListedRoute[] = [];
  for (const route of items.values()) {
    const ours = stored.get(route.externalId);
    const seen = versions.get(route.externalId);
    if (ours?.dismissed) continue;
    if (ours && labelsDiffer(ours, route)) {
      await lease.write((trx) => relabelRoute(trx, ours.id, route));
    }
    if (seen?.version === route.version) outcome.leftOut += seen.unusable;
    else changed.push(route);
  }

  let done = items.size - changed.length;
  let silentCalls = 0;
  await lease.renew({ progress_done: done, progress_total: items.size });
  for (const route of changed) {
    try {
      const fetched = await fetchRoute(api, route);
      await lease.write((trx) => storeFetched(trx, connection, route, fetched, now()));
      if (fetched === 'unusable') outcome.leftOut++;
      silentCalls = 0;
    } catch (error) {
      if (!isFault(error, 'forbidden', 'missing', 'failed', 'unreachable')) throw error;
      silentCalls = error.fault === 'unreachable' ? silentCalls + 1 : 0;
      if (silentCalls === MAX_SILENT_CALLS) throw error;
      if (error.fault === 'forbidden' || error.fault === 'missing') outcome.leftOut++;
      else outcome.error ??= error;
    }
    await lease.renew({ progress_done: ++done });
  }
  return outcome;
}
