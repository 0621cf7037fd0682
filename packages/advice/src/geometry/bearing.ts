import type { Course } from '@cwg/contracts';
import { round } from '../round';
import { cutCourse, firstPoint, lastPoint } from './course';
import { compassDegrees, distanceKm, offsetKm, RADIANS, turn } from './sphere';

const CHORDS = 5;
const SHORTEST_CHORD_KM = 0.15;
const TURNING_BACK_DEG = 120;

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

/** A stretch's own bearing and, where the road turns back within it, that of each fifth. */
export function bearingsOf(stretch: Course): number[] {
  const overall = bearingOf(stretch);
  const startKm = firstPoint(stretch).km;
  const chordKm = (lastPoint(stretch).km - startKm) / CHORDS;
  if (chordKm < SHORTEST_CHORD_KM) return [overall];
  const cuts = Array.from({ length: CHORDS - 1 }, (_, index) => startKm + (index + 1) * chordKm);
  const chords = cutCourse(stretch, cuts)
    // Hairpins, and the turn itself, head no way for long enough to matter.
    .filter((chord) => distanceKm(firstPoint(chord), lastPoint(chord)) >= chordKm / 2)
    .map((chord) => round(bearingOf(chord)));
  const turnsBack = chords.some((chord) => Math.abs(turn(overall, chord)) > TURNING_BACK_DEG);
  return turnsBack ? [...new Set([overall, ...chords])] : [overall];
}
