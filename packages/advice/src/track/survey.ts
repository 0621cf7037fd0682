import type { Course, CoursePoint } from '@cwg/contracts';
import { round } from '../round';
import { heightProfile } from './heights';
import { lengthKm, piecesOf, type Piece } from './piece';
import type { Track } from './track';

const TARGET_POINTS = 2000;
const MIN_SPACING_KM = 0.01;

export interface Survey {
  course: Course;
  /** Null when the track has no heights. */
  gainM: number | null;
}

/** Thins a ride's points and filters its heights. Everything after it works on the course. */
export function surveyPieces(pieces: readonly Piece[]): Survey {
  const spacingKm = Math.max(MIN_SPACING_KM, lengthKm(pieces) / TARGET_POINTS);
  const course: Course = { pieces: [] };
  let gainM: number | null = null;
  let endKm = 0;

  for (const piece of pieces) {
    const startKm = endKm;
    endKm += lengthKm([piece]);
    if (round(endKm, 4) === round(startKm, 4)) continue;
    const heights = heightProfile(piece);
    if (heights) gainM = (gainM ?? 0) + heights.gainM;

    const road: CoursePoint[] = [];
    let keptKm = -Infinity;
    for (let index = 0; index < piece.size; index++) {
      const km = piece.km[index]!;
      // The corner before a long straight is kept, however close it is to the last point.
      const keep =
        index === piece.size - 1 ||
        km - keptKm >= spacingKm ||
        piece.km[index + 1]! - km >= spacingKm;
      if (!keep) continue;
      keptKm = km;
      road.push({
        km: round(startKm + km, 4),
        lat: round(piece.lat[index]!, 6),
        lon: round(piece.lon[index]!, 6),
        eleM: heights && round(heights.at(km), 1),
      });
    }
    course.pieces.push(road);
  }
  return { course, gainM };
}

/** The survey of a track that is believed as it stands. */
export function surveyTrack(track: Track): Survey {
  return surveyPieces(piecesOf(track));
}
