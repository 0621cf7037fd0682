import type { RideLayout } from '@cwg/advice';
import type { Course, Direction } from '@cwg/contracts';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/schema';
import { ownRoute, routeNotFound } from './own-routes';
import { rebuildRoute } from './rebuild';
import { GEOMETRY_VERSION } from './route-geometry';

export interface NamedRoute {
  name: string;
  timeZone: string;
}

/**
 * Riders plan the same routes again and again. A sync can change a route's points, which its
 * fingerprint shows, or only their times, and then a transfer changes its distance.
 */
const layouts = new LRUCache<string, RideLayout>({ max: 200 });

async function readLayout(
  db: Database,
  routeId: string,
  direction: Direction,
): Promise<RideLayout> {
  const { layout } = await db
    .selectFrom('route_layouts')
    .select('layout')
    .where('route_id', '=', routeId)
    .where('direction', '=', direction)
    .executeTakeFirstOrThrow(routeNotFound);
  return JSON.parse(layout) as RideLayout;
}

export async function storedLayout(
  db: Database,
  userId: string,
  routeId: string,
  direction: Direction,
): Promise<NamedRoute & { layout: RideLayout }> {
  const { name, fingerprint, distance_km, version, time_zone } = await ownRoute(db, userId, routeId)
    .leftJoin('route_surveys', 'route_id', 'id')
    .select(['name', 'fingerprint', 'distance_km', 'version', 'time_zone'])
    .executeTakeFirstOrThrow(routeNotFound);
  if (version === GEOMETRY_VERSION) {
    const key = `${routeId} ${direction} ${fingerprint} ${distance_km}`;
    const layout = layouts.get(key) ?? (await readLayout(db, routeId, direction));
    layouts.set(key, layout);
    return { name, timeZone: time_zone!, layout };
  }
  const rebuilt = await rebuildRoute(db, routeId);
  if (!rebuilt) return storedLayout(db, userId, routeId, direction);
  return { name, timeZone: rebuilt.timeZone, layout: rebuilt.layouts[direction] };
}

export async function storedCourse(
  db: Database,
  userId: string,
  routeId: string,
): Promise<NamedRoute & { course: Course }> {
  const { name, course, version, time_zone } = await ownRoute(db, userId, routeId)
    .innerJoin('route_tracks', 'route_tracks.route_id', 'id')
    .leftJoin('route_surveys', 'route_surveys.route_id', 'id')
    .select(['name', 'course', 'version', 'time_zone'])
    .executeTakeFirstOrThrow(routeNotFound);
  if (version === GEOMETRY_VERSION)
    return { name, timeZone: time_zone!, course: JSON.parse(course) };
  const rebuilt = await rebuildRoute(db, routeId);
  if (!rebuilt) return storedCourse(db, userId, routeId);
  return { name, timeZone: rebuilt.timeZone, course: rebuilt.course };
}
