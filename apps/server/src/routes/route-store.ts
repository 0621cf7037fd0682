import { directionSchema, instantOf, type Route, type RoutePage } from '@cwg/contracts';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import { v7 as orderedId } from 'uuid';
import type { Database, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { asId, pageOf, type PageQuery } from '../http/input';
import type { RouteGeometry } from './route-geometry';

const MAX_NAME_CHARS = 200;

type RouteRow = Selectable<Tables['routes']>;

export type RouteOrigin = Pick<
  RouteRow,
  'user_id' | 'name' | 'visibility' | 'source' | 'platform' | 'connection_id' | 'external_id'
> & { athlete_id?: string };

export function routeNotFound(): ApiError {
  return new ApiError('not_found', 'That route is no longer here.');
}

/** One line of text that both databases can store. */
export function tidyName(name: string): string {
  const line = name.slice(0, MAX_NAME_CHARS).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  return line.trim() || 'Unnamed route';
}

export function toRoute(row: RouteRow): Route {
  return {
    id: row.id,
    userId: row.user_id,
    source: row.source,
    platform: row.platform,
    connectionId: row.connection_id,
    externalId: row.external_id,
    name: row.name,
    distanceKm: row.distance_km,
    elevationGainM: row.elevation_gain_m ?? 0,
    hasElevation: row.elevation_gain_m !== null,
    hillFactor: { forward: row.hill_factor_forward, reverse: row.hill_factor_reverse },
    visibility: row.visibility,
    createdAt: row.created_at,
  };
}

/** Adds a route, or replaces the one with this id. Call it inside a transaction. */
export async function saveRoute(
  trx: Database,
  origin: RouteOrigin,
  geometry: RouteGeometry,
  now: number,
  id: string = orderedId(),
): Promise<Route> {
  const values = {
    ...origin,
    name: tidyName(origin.name),
    distance_km: geometry.distanceKm,
    elevation_gain_m: geometry.gainM,
    hill_factor_forward: geometry.layouts.forward.hillFactor,
    hill_factor_reverse: geometry.layouts.reverse.hillFactor,
    deleted_at: null,
  };
  const row = await trx
    .insertInto('routes')
    .values({ ...values, id, created_at: instantOf(now) })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();

  await dropGeometry(trx, id);
  const layouts = directionSchema.options.map((direction) => ({
    route_id: id,
    direction,
    layout: JSON.stringify(geometry.layouts[direction]),
  }));
  await trx.insertInto('route_layouts').values(layouts).execute();
  await trx
    .insertInto('route_tracks')
    .values({
      route_id: id,
      course: JSON.stringify(geometry.course),
      piece_starts: JSON.stringify(geometry.pieceStarts),
      points: geometry.points,
    })
    .execute();
  return toRoute(row);
}

async function dropGeometry(trx: Database, id: string): Promise<void> {
  await trx.deleteFrom('route_layouts').where('route_id', '=', id).execute();
  await trx.deleteFrom('route_tracks').where('route_id', '=', id).execute();
}

type RouteQuery = SelectQueryBuilder<Tables, 'routes', object>;

function routesOf(db: Database, userId: string): RouteQuery {
  return db.selectFrom('routes').where('user_id', '=', userId).where('deleted_at', 'is', null);
}

/** The one way to look a route up, so that no call forgets whose it is. */
export function ownRoute(db: Database, userId: string, id: string): RouteQuery {
  return routesOf(db, userId).where('id', '=', asId(id));
}

export async function listRoutes(
  db: Database,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<RoutePage> {
  let query = routesOf(db, userId).selectAll().orderBy('id', 'desc');
  if (cursor) query = query.where('id', '<', cursor);
  if (limit) query = query.limit(limit + 1);
  const { rows, nextCursor } = pageOf(await query.execute(), limit);
  return { routes: rows.map(toRoute), nextCursor };
}

/** Leaves a nameless row with no geometry, by which a sync knows the route. Needs a transaction. */
export async function softDeleteRoute(
  trx: Database,
  id: string,
  now: number,
  by: 'rider' | 'platform',
): Promise<void> {
  await trx
    .updateTable('routes')
    .set({ name: '', deleted_at: instantOf(now), ...(by === 'rider' && { dismissed: 1 }) })
    .where('id', '=', id)
    .execute();
  await dropGeometry(trx, id);
}

export async function deleteRoute(
  db: Database,
  userId: string,
  id: string,
  now: number,
): Promise<void> {
  const { source } = await ownRoute(db, userId, id)
    .select('source')
    .executeTakeFirstOrThrow(routeNotFound);
  if (source === 'gpx') await db.deleteFrom('routes').where('id', '=', id).execute();
  else await db.transaction().execute((trx) => softDeleteRoute(trx, id, now, 'rider'));
}
