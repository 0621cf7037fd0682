import type { RideLayout } from '@cwg/advice';
import type { Course, Direction } from '@cwg/contracts';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/schema';
import { ownRoute, routeNotFound } from './own-routes';
import { rebuildRoute } from './rebuild';
import { GEOMETRY_VERSION } from './route-geometry';

// One query, unless another version of the server measured the route.

export interface NamedRoute {
  name: string;
  timeZone: string;
}

/** Riders plan the same routes again and again. Keyed by the stored text, so never out of date. */
const parsedLayouts = new LRUCache<string, RideLayout>({
  max: 200,
  memoMethod: (text) => JSON.parse(text) as RideLayout,
});

export async function storedLayout(
  db: Database,
  userId: string,
  routeId: string,
  direction: Direction,
): Promise<NamedRoute & { layout: RideLayout }> {
  const { name, layout, version, time_zone } = await ownRoute(db, userId, routeId)
    .innerJoin('route_layouts', 'route_layouts.route_id', 'id')
    .leftJoin('route_surveys', 'route_surveys.route_id', 'id')
    .where('direction', '=', direction)
    .select(['name', 'layout', 'version', 'time_zone'])
    .executeTakeFirstOrThrow(routeNotFound);
  if (version === GEOMETRY_VERSION)
    return { name, timeZone: time_zone!, layout: parsedLayouts.memo(layout) };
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
