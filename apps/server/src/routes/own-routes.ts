import type { SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { asId } from '../http/input';

export type RouteQuery = SelectQueryBuilder<Tables, 'routes', object>;

export function routeNotFound(): ApiError {
  return new ApiError('not_found', 'That route is no longer here.');
}

export function routesOf(db: Database, userId: string): RouteQuery {
  return db.selectFrom('routes').where('user_id', '=', userId).where('deleted_at', 'is', null);
}

/** The one way to look a route up, so that no call forgets whose it is. */
export function ownRoute(db: Database, userId: string, id: string): RouteQuery {
  return routesOf(db, userId).where('id', '=', asId(id));
}
