import {
  cleanTrack,
  facing,
  layOutRide,
  lengthKm,
  piecesOf,
  round,
  surveyPieces,
  Track,
  TrackRefusal,
  type CleanRide,
  type RideLayout,
} from '@cwg/advice';
import type { Course, Direction } from '@cwg/contracts';
import { fingerprintOf, packPoints, unpackPoints, type StoredPoints } from './stored-points';

const MAX_KM = 1000;
const MIN_KM = 0.01;

/** Plain data both ways, so that it can cross to a thread. */
export type MeasureJob = { track: Track; asked?: number } | StoredPoints;
export type MeasureResult = Measured | { refusal: string };

export interface Measured extends StoredPoints, Pick<CleanRide, 'notices' | 'name' | 'choice'> {
  distanceKm: number;
  gainM: number | null;
  layouts: Record<Direction, RideLayout>;
  course: Course;
  fingerprint: string;
}

function rideIn(track: Track, asked?: number): CleanRide {
  const ride = cleanTrack(track, asked);
  const km = lengthKm(ride.pieces);
  if (km >= MAX_KM) {
    throw new TrackRefusal('Routes must be under 1,000 km. Split this one into stages.');
  }
  if (km < MIN_KM) {
    throw new TrackRefusal('This route has no length: its points are all in one place.');
  }
  return ride;
}

/** A stored route keeps all its points, and stays as it was where cleaning would leave no ride. */
function storedRide(taken: Track): CleanRide {
  try {
    return { ...rideIn(taken), taken };
  } catch (error) {
    if (!(error instanceof TrackRefusal)) throw error;
    return { pieces: piecesOf(taken), notices: [], taken };
  }
}

function measureRide({ pieces, taken, ...said }: CleanRide): Measured {
  const { course, gainM } = surveyPieces(pieces);
  return {
    ...said,
    distanceKm: round(lengthKm(pieces), 3),
    gainM: gainM === null ? null : round(gainM),
    layouts: { forward: layOutRide(course), reverse: layOutRide(facing(course, 'reverse')) },
    course,
    pieceStarts: taken.pieceStarts,
    points: packPoints(taken),
    fingerprint: fingerprintOf(taken),
  };
}

/** All the work that grows with a route's point count, so that no forecast pays for it. */
export function measure(job: MeasureJob): MeasureResult {
  if ('points' in job) return measureRide(storedRide(unpackPoints(job)));
  try {
    // A track that has crossed to a thread has lost its methods.
    return measureRide(rideIn(Object.assign(new Track(), job.track), job.asked));
  } catch (error) {
    if (!(error instanceof TrackRefusal)) throw error;
    return { refusal: error.message };
  }
}
