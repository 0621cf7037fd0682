import type { RideLayout } from '@cwg/advice';
import type { Course, Direction } from '@cwg/contracts';
import type { Database } from '../database/schema';
import { ownRoute, routeNotFound } from './route-store';

export async function storedLayout(
  db: Database,
  userId: string,
  routeId: string,
  direction: Direction,
): Promise<{ name: string; layout: RideLayout }> {
  const { layout, ...route } = await ownRoute(db, userId, routeId)
    .innerJoin('route_layouts', 'route_id', 'id')
    .where('direction', '=', direction)
    .select(['name', 'layout'])
    .executeTakeFirstOrThrow(routeNotFound);
  return { ...route, layout: JSON.parse(layout) as RideLayout };
}

export async function storedCourse(
  db: Database,
  userId: string,
  routeId: string,
): Promise<{ name: string; course: Course }> {
  const { course, ...route } = await ownRoute(db, userId, routeId)
    .innerJoin('route_tracks', 'route_id', 'id')
    .select(['name', 'course'])
    .executeTakeFirstOrThrow(routeNotFound);
  return { ...route, course: JSON.parse(course) as Course };
}
