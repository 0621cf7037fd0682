import type { Database, Tables } from '../../database/schema';
import type { RouteGeometry } from '../../routes/route-geometry';
import { tidyName } from '../../routes/route-name';
import { saveRoute, softDeleteRoute } from '../../routes/route-store';
import type { ListedRoute } from '../adapters/adapter';
import type { ConnectionRow } from '../connections';

/** What a route's detail turned out to hold. */
export type Fetched = RouteGeometry | 'other sport' | 'unusable';

export interface StoredRoute extends Pick<
  Tables['routes'],
  'id' | 'name' | 'visibility' | 'deleted_at'
> {
  dismissed: number;
}

/** The rider's routes from this athlete by external id, with any kept at an earlier disconnect. */
export async function storedRoutes(
  db: Database,
  { user_id, platform, athlete_id }: ConnectionRow,
): Promise<Map<string, StoredRoute>> {
  const rows = await db
    .selectFrom('routes')
    .select(['id', 'external_id', 'name', 'visibility', 'deleted_at', 'dismissed'])
    .where((eb) => eb.and({ user_id, platform, athlete_id }))
    .execute();
  return new Map(rows.map((row) => [row.external_id!, row]));
}

/**
 * Some routes kept under 0.1.0 name no athlete. They are this one's if listed, or if they came in
 * between two that are: an account has one athlete at a time, and ids sort by time.
 */
export async function adoptRoutes(
  trx: Database,
  { id: connection_id, user_id, platform, athlete_id }: ConnectionRow,
  listed: Map<string, ListedRoute>,
): Promise<void> {
  const unmarked = await trx
    .selectFrom('routes')
    .select(['id', 'external_id'])
    .where((eb) => eb.and({ user_id, platform, athlete_id: null }))
    .orderBy('id')
    .execute();
  const theirs = unmarked.filter(({ external_id }) => listed.has(external_id!));
  if (theirs.length === 0) return;
  await trx
    .updateTable('routes')
    .set({ athlete_id, connection_id })
    .where((eb) => eb.and({ user_id, platform, athlete_id: null }))
    .where((eb) => eb.between('id', theirs[0]!.id, theirs.at(-1)!.id))
    .execute();
}

export async function storedVersions(
  db: Database,
  { id }: ConnectionRow,
): Promise<Map<string, Tables['route_versions']>> {
  const rows = await db
    .selectFrom('route_versions')
    .selectAll()
    .where('connection_id', '=', id)
    .execute();
  return new Map(rows.map((row) => [row.external_id, row]));
}

export function labelsDiffer(stored: StoredRoute, { name, visibility }: ListedRoute): boolean {
  return !stored.deleted_at && (stored.name !== tidyName(name) || stored.visibility !== visibility);
}

export async function relabelRoute(trx: Database, id: string, route: ListedRoute): Promise<void> {
  await trx
    .updateTable('routes')
    .set({ name: tidyName(route.name), visibility: route.visibility })
    .where('id', '=', id)
    .where('deleted_at', 'is', null)
    .execute();
}

export async function storeFetched(
  trx: Database,
  { id: connection_id, user_id, platform, athlete_id }: ConnectionRow,
  { externalId: external_id, name, visibility, version }: ListedRoute,
  fetched: Fetched,
  now: number,
): Promise<void> {
  const seen = { version, unusable: Number(fetched === 'unusable') };
  await trx
    .insertInto('route_versions')
    .values({ ...seen, connection_id, external_id })
    .onConflict((conflict) => conflict.columns(['connection_id', 'external_id']).doUpdateSet(seen))
    .execute();

  const identity = { user_id, platform, athlete_id, external_id };
  // Read afresh and locked, since the rider may have deleted it while the sync ran.
  const stored = await trx
    .updateTable('routes')
    .set({ connection_id })
    .where((eb) => eb.and(identity))
    .returning(['id', 'dismissed'])
    .executeTakeFirst();
  if (stored?.dismissed) return;
  if (typeof fetched !== 'string') {
    const origin = { ...identity, connection_id, name, visibility };
    await saveRoute(trx, { ...origin, source: 'platform' }, fetched, now, stored?.id);
  } else if (stored) await softDeleteRoute(trx, stored.id, now, 'platform');
}

/** Without its version, a route that comes back is fetched again, under the id that it had. */
export async function forgetRoute(
  trx: Database,
  connection: ConnectionRow,
  externalId: string,
  stored: StoredRoute | undefined,
  now: number,
): Promise<void> {
  await trx
    .deleteFrom('route_versions')
    .where('connection_id', '=', connection.id)
    .where('external_id', '=', externalId)
    .execute();
  if (stored && !stored.deleted_at) await softDeleteRoute(trx, stored.id, now, 'platform');
}
