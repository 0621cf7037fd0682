import type { Course, Direction } from '@cwg/contracts';
import { round } from '../round';
import { cutCourse, facing, firstPoint, lastPoint, shiftCourse } from './course';
import { distanceKm, offsetKm, type LatLon } from './sphere';

/** Ends this close make a loop, unless the gap is a large share of a short route. */
const LOOP_GAP_KM = 0.5;
const LOOP_GAP_SHARE = 0.1;
/** Passes of the same road lie this close, as on an out-and-back. */
const SAME_ROAD_KM = 0.05;
const SHORTEST_RIDE_KM = 0.1;

export function isLoop(course: Course): boolean {
  const end = lastPoint(course);
  return distanceKm(firstPoint(course), end) <= Math.min(LOOP_GAP_KM, LOOP_GAP_SHARE * end.km);
}

/** The nearest place on the course. Where the road is ridden twice, the first pass wins. */
export function nearestOnCourse(course: Course, place: LatLon): { km: number; awayKm: number } {
  const candidates = course.pieces.flatMap((piece) =>
    piece.slice(1).map((to, index) => {
      const from = piece[index]!;
      const road = offsetKm(from, to);
      const rider = offsetKm(from, place);
      const along = (rider.x * road.x + rider.y * road.y) / (road.x ** 2 + road.y ** 2 || 1);
      const share = Math.min(1, Math.max(0, along));
      return {
        km: round(from.km + share * (to.km - from.km), 3),
        awayKm: Math.hypot(rider.x - share * road.x, rider.y - share * road.y),
      };
    }),
  );
  const closestKm = candidates.reduce((least, { awayKm }) => Math.min(least, awayKm), Infinity);
  let index = candidates.findIndex(({ awayKm }) => awayKm <= closestKm + SAME_ROAD_KM);
  while ((candidates[index + 1]?.awayKm ?? Infinity) < candidates[index]!.awayKm) index++;
  return candidates[index]!;
}

/**
 * The road as it will be ridden, from km 0. Joined at `joinKm`, a loop is ridden all the way round
 * and any other route to its end. Null when that leaves nothing to ride.
 */
export function joinedCourse(course: Course, direction: Direction, joinKm: number): Course | null {
  const totalKm = lastPoint(course).km;
  if (joinKm > totalKm + SHORTEST_RIDE_KM) return null;
  const forward = direction === 'forward';
  const cutKm = Math.min(totalKm, Math.max(0, forward ? joinKm : totalKm - joinKm));
  const [behind, ahead] = cutCourse(facing(course, direction), [cutKm]);
  const { pieces } = shiftCourse(ahead!, -cutKm);
  if (!isLoop(course)) return totalKm - cutKm < SHORTEST_RIDE_KM ? null : { pieces };

  const closing = shiftCourse(behind!, totalKm - cutKm).pieces;
  // Where the ends meet, the loop's own start is road like any other, and a descent stays whole.
  if (distanceKm(firstPoint(course), lastPoint(course)) <= SAME_ROAD_KM) {
    pieces.push([...(pieces.pop() ?? []), ...(closing.shift() ?? [])]);
  }
  return { pieces: [...pieces, ...closing] };
}
