import type { Course } from '@cwg/contracts';
import { round } from '../round';
import { firstPoint, lastPoint } from './course';
import { compassDegrees, offsetKm, RADIANS } from './sphere';

/**
 * From a stretch's start to its end or, where it loops or turns round, to its farthest point.
 * Only road counts: the jump across a gap does not.
 */
export function bearingOf(stretch: Course): number {
  let end = { x: 0, y: 0 };
  let farthest = end;
  for (const piece of stretch.pieces) {
    for (let index = 1; index < piece.length; index++) {
      const step = offsetKm(piece[index - 1]!, piece[index]!);
      end = { x: end.x + step.x, y: end.y + step.y };
      if (end.x ** 2 + end.y ** 2 > farthest.x ** 2 + farthest.y ** 2) farthest = end;
    }
  }
  const lengthKm = lastPoint(stretch).km - firstPoint(stretch).km;
  const { x, y } = Math.hypot(end.x, end.y) < lengthKm / 2 ? farthest : end;
  return round(compassDegrees(Math.atan2(x, y) / RADIANS), 1) % 360;
}
