import { nearestOnCourse } from '@cwg/advice';
import type { Course } from '@cwg/contracts';
import { fetchCourse } from '@/features/routes/data/routes-api';
import { currentPosition } from '../../data/position';

export { locationAllowed } from '../../data/position';

/** Further than this from the route, even allowing for the position's error, the rider is not on it. */
const FAR_KM = 5;

export interface Joining {
  course: Course;
  km: number;
  awayKm: number;
  /** How far off the position may be: up to 20 km with iOS's reduced accuracy. */
  accuracyKm: number;
  far: boolean;
}

/** Worked out on the phone, so that the rider's position never leaves it. */
export async function findJoining(routeId: string): Promise<Joining> {
  const { accuracyKm, ...position } = await currentPosition();
  const course = await fetchCourse(routeId);
  const nearest = nearestOnCourse(course, position);
  return { course, ...nearest, accuracyKm, far: nearest.awayKm - accuracyKm > FAR_KM };
}
