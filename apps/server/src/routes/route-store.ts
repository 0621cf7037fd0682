import { directionSchema, instantOf } from '@cwg/contracts';
import type { Selectable } from 'kysely';
import { v7 as orderedId } from 'uuid';
import type { Database, Tables } from '../database/schema';
import { ownRoute, routeNotFound } from './own-routes';
import { GEOMETRY_VERSION, type RouteGeometry } from './route-geometry';
import { tidyName } from './route-name';

type RouteRow = Selectable<Tables['routes']>;

export type RouteOrigin = Pick<
  RouteRow,
  'user_id' | 'name' | 'visibility' | 'source' | 'platform' | 'connection_id' | 'external_id'
> & { athlete_id?: string };

type Figures = Pick<
  RouteRow,
  'distance_km' | 'elevation_gain_m' | 'hill_factor_forward' | 'hill_factor_reverse'
>;

function figuresOf({ distanceKm, gainM, layouts }: RouteGeometry): Figures {
  return {
    distance_km: distanceKm,
    elevation_gain_m: gainM,
    hill_factor_forward: layouts.forward.hillFactor,
    hill_factor_reverse: layouts.reverse.hillFactor,
  };
}

async function dropGeometry(trx: Database, id: string): Promise<void> {
  await trx.deleteFrom('route_layouts').where('route_id', '=', id).execute();
  await trx.deleteFrom('route_tracks').where('route_id', '=', id).execute();
}

async function insertGeometry(trx: Database, id: string, geometry: RouteGeometry): Promise<void> {
  const { points } = geometry;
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
      points: Buffer.from(points.buffer, points.byteOffset, points.byteLength),
    })
    .execute();
  await trx
    .insertInto('route_surveys')
    .values({
      route_id: id,
      version: GEOMETRY_VERSION,
      time_zone: geometry.timeZone,
      notices: JSON.stringify(geometry.notices),
      fingerprint: geometry.fingerprint,
    })
    .execute();
}

/** Call it inside a transaction, as the two below. */
export async function replaceGeometry(
  trx: Database,
  id: string,
  geometry: RouteGeometry,
): Promise<void> {
  await trx.updateTable('routes').set(figuresOf(geometry)).where('id', '=', id).execute();
  await dropGeometry(trx, id);
  await insertGeometry(trx, id, geometry);
}

/** Adds a route, or replaces the one with this id. Gives the id. */
export async function saveRoute(
  trx: Database,
  origin: RouteOrigin,
  geometry: RouteGeometry,
  now: number,
  id: string = orderedId(),
): Promise<string> {
  const values = {
    ...origin,
    ...figuresOf(geometry),
    name: tidyName(origin.name),
    deleted_at: null,
  };
  await trx
    .insertInto('routes')
    .values({ ...values, id, created_at: instantOf(now) })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(values))
    .execute();
  await dropGeometry(trx, id);
  await insertGeometry(trx, id, geometry);
  return id;
}

/** Leaves a nameless row with no geometry, by which a sync knows the route. */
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
  forecasts: 'keep' | 'delete',
  now: number,
): Promise<void> {
  const { source } = await ownRoute(db, userId, id)
    .select('source')
    .executeTakeFirstOrThrow(routeNotFound);
  await db.transaction().execute(async (trx) => {
    if (source === 'gpx') await trx.deleteFrom('routes').where('id', '=', id).execute();
    else await softDeleteRoute(trx, id, now, 'rider');
    if (forecasts === 'keep') return;
    await trx
      .deleteFrom('forecasts')
      .where('user_id', '=', userId)
      .where('route_id', '=', id)
      .execute();
  });
}
