import type { Course, CoursePoint, Direction } from '@cwg/contracts';
import { round } from '../round';
import { turn } from './sphere';

export function firstPoint({ pieces }: Course): CoursePoint {
  return pieces[0]![0]!;
}

export function lastPoint({ pieces }: Course): CoursePoint {
  return pieces.at(-1)!.at(-1)!;
}

function pointBetween(from: CoursePoint, to: CoursePoint, km: number): CoursePoint {
  const share = Math.max(0, (km - from.km) / (to.km - from.km));
  return {
    km,
    lat: round(from.lat + share * (to.lat - from.lat), 6),
    lon: round(turn(0, from.lon + share * turn(from.lon, to.lon)), 6),
    eleM:
      from.eleM === null || to.eleM === null
        ? null
        : round(from.eleM + share * (to.eleM - from.eleM), 1),
  };
}

/** Cuts a course at rising distances, giving one more part than there are cuts. */
export function cutCourse(course: Course, cutsKm: readonly number[]): Course[] {
  const parts: Course[] = [{ pieces: [] }];
  const keep = (road: CoursePoint[]): void => {
    if (road.at(-1)!.km > road[0]!.km) parts.at(-1)!.pieces.push(road);
  };
  for (const piece of course.pieces) {
    let road = [piece[0]!];
    for (const point of piece.slice(1)) {
      for (let cut = cutsKm[parts.length - 1]; cut !== undefined && cut < point.km;) {
        const edge = pointBetween(road.at(-1)!, point, cut);
        keep([...road, edge]);
        road = [edge];
        parts.push({ pieces: [] });
        cut = cutsKm[parts.length - 1];
      }
      road.push(point);
    }
    keep(road);
  }
  while (parts.length <= cutsKm.length) parts.push({ pieces: [] });
  return parts;
}

export function shiftCourse({ pieces }: Course, byKm: number): Course {
  return {
    pieces: pieces.map((piece) => piece.map((point) => ({ ...point, km: point.km + byKm }))),
  };
}

export function facing(course: Course, direction: Direction): Course {
  if (direction === 'forward') return course;
  const totalKm = lastPoint(course).km;
  return {
    pieces: course.pieces
      .map((piece) => piece.map((point) => ({ ...point, km: totalKm - point.km })).reverse())
      .reverse(),
  };
}
