import type { Course, CoursePoint } from '@cwg/contracts';
import { round } from '../round';
import { heightProfile } from './heights';
import type { Track } from './track';

const TARGET_POINTS = 2000;
const MIN_SPACING_KM = 0.01;

export interface Survey {
  course: Course;
  /** Null when the track has no heights. */
  gainM: number | null;
}

/** The one pass over a track's points. Everything after it works on the thinned course. */
export function surveyTrack(track: Track): Survey {
  const spacingKm = Math.max(MIN_SPACING_KM, track.distanceKm / TARGET_POINTS);
  const pieces: CoursePoint[][] = [];
  let gainM: number | null = null;

  track.pieceStarts.forEach((first, pieceIndex) => {
    const last = (track.pieceStarts[pieceIndex + 1] ?? track.size) - 1;
    if (round(track.km[last]!, 4) === round(track.km[first]!, 4)) return;
    const heights = heightProfile(track, first, last);
    if (heights) gainM = (gainM ?? 0) + heights.gainM;

    const piece: CoursePoint[] = [];
    let keptKm = -Infinity;
    for (let index = first; index <= last; index++) {
      const km = track.km[index]!;
      // The corner before a long straight is kept, however close it is to the last point.
      const keep =
        index === last || km - keptKm >= spacingKm || track.km[index + 1]! - km >= spacingKm;
      if (!keep) continue;
      keptKm = km;
      piece.push({
        km: round(km, 4),
        lat: round(track.lat[index]!, 6),
        lon: round(track.lon[index]!, 6),
        eleM: heights && round(heights.at(km), 1),
      });
    }
    pieces.push(piece);
  });
  return { course: { pieces }, gainM };
}
