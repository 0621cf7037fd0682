import { facing, layOutRide, round, surveyTrack, type RideLayout, type Track } from '@cwg/advice';
import type { Course, Direction } from '@cwg/contracts';
import { ApiError } from '../http/api-error';
import { packPoints } from './stored-points';

const MAX_KM = 1000;
const MIN_KM = 0.01;
const MAX_PIECES = 5000;

export interface RouteGeometry {
  distanceKm: number;
  gainM: number | null;
  layouts: Record<Direction, RideLayout>;
  course: Course;
  pieceStarts: number[];
  points: Buffer;
}

function problemWith({ size, distanceKm, pieceStarts }: Track): string | null {
  if (size < 2) return 'Route needs at least 2 points';
  if (pieceStarts.length > MAX_PIECES) return 'This route is in over 5,000 separate pieces.';
  if (distanceKm >= MAX_KM) return 'Routes must be under 1,000 km. Split this one into stages.';
  return distanceKm < MIN_KM ? 'This route has no length: its points are all in one place.' : null;
}

/** Checks a track and does all its geometry, so that no forecast pays per point. */
export function measureRoute(track: Track): RouteGeometry {
  const problem = problemWith(track);
  if (problem) throw new ApiError('invalid', problem);
  const { course, gainM } = surveyTrack(track);
  return {
    distanceKm: round(track.distanceKm, 3),
    gainM: gainM === null ? null : round(gainM),
    layouts: { forward: layOutRide(course), reverse: layOutRide(facing(course, 'reverse')) },
    course,
    pieceStarts: track.pieceStarts,
    points: packPoints(track),
  };
}
