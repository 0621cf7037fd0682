import { nearestOnCourse } from '@cwg/advice';
import type { Course } from '@cwg/contracts';
import { fetchCourse } from '@/features/routes/data/routes-api';
import { currentPosition } from '../data/position';

/** Beyond what a coarse position can be off by. */
const FAR_KM = 5;

export interface Joining {
  course: Course;
  km: number;
  awayKm: number;
  far: boolean;
}

/** Worked out on the phone, so that the rider's position never leaves it. */
export async function findJoining(routeId: string): Promise<Joining> {
  const position = await currentPosition();
  const course = await fetchCourse(routeId);
  const nearest = nearestOnCourse(course, position);
  return { course, ...nearest, far: nearest.awayKm > FAR_KM };
}
