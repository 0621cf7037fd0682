import type { Route, RoutePage } from '@cwg/contracts';
import type { Selectable } from 'kysely';
import type { Database, Tables } from '../database/schema';
import { pageOf, type PageQuery } from '../http/input';
import { ownRoute, routeNotFound, routesOf, type RouteQuery } from './own-routes';
import { isOutdated, rebuildRoute } from './rebuild';

interface Row extends Selectable<Tables['routes']> {
  version: number | null;
  time_zone: string | null;
  notices: string | null;
  last_forecast_at: string | null;
}

function toRoute(row: Row): Route {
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
    timeZone: row.time_zone ?? undefined,
    notices: JSON.parse(row.notices ?? '[]'),
    lastForecastAt: row.last_forecast_at,
  };
}

/** The routes that a query finds, with any that an older server measured rebuilt first. */
async function currentRoutes(db: Database, routes: RouteQuery): Promise<Route[]> {
  const query = routes
    .leftJoin('route_surveys', 'route_id', 'id')
    .selectAll('routes')
    .select(['version', 'time_zone', 'notices'])
    .select(({ selectFrom }) =>
      selectFrom('forecasts')
        .select('fetched_at')
        .whereRef('forecasts.user_id', '=', 'routes.user_id')
        .whereRef('forecasts.route_id', '=', 'routes.id')
        .orderBy('forecasts.id', 'desc')
        .limit(1)
        .as('last_forecast_at'),
    );
  const rows = await query.execute();
  const outdated = rows.filter(isOutdated);
  for (const { id } of outdated) await rebuildRoute(db, id);
  return (outdated.length > 0 ? await query.execute() : rows).map(toRoute);
}

export async function findRoute(db: Database, userId: string, id: string): Promise<Route> {
  const [route] = await currentRoutes(db, ownRoute(db, userId, id));
  if (!route) throw routeNotFound();
  return route;
}

export async function listRoutes(
  db: Database,
  userId: string,
  { limit, cursor }: PageQuery,
): Promise<RoutePage> {
  let query = routesOf(db, userId).orderBy('id', 'desc');
  if (cursor) query = query.where('id', '<', cursor);
  if (limit) query = query.limit(limit + 1);
  const { rows, nextCursor } = pageOf(await currentRoutes(db, query), limit);
  return { routes: rows, nextCursor };
}
