import { CLEANING_VERSION, LAYOUT_VERSION, type Track } from '@cwg/advice';
import { ApiError } from '../http/api-error';
import { measure, type Measured, type MeasureJob } from './measure';
import { measureOnThread } from './measure-thread';
import { countPoints, type StoredPoints } from './stored-points';
import { timeZoneAt } from './time-zone';
import { nextTurn } from './turns';

/** Both parts only ever rise, so a later server has the higher number. */
export const GEOMETRY_VERSION = 1000 * CLEANING_VERSION + LAYOUT_VERSION;

/** Fewer points take some milliseconds, and need not wait for the thread or for what is on it. */
export const THREAD_FROM_POINTS = 25_000;

export interface RouteGeometry extends Measured {
  timeZone: string;
}

async function measured(job: MeasureJob, points: number): Promise<RouteGeometry> {
  await nextTurn();
  const result = points < THREAD_FROM_POINTS ? measure(job) : await measureOnThread(job);
  if ('refusal' in result) throw new ApiError('invalid', result.refusal);
  await nextTurn();
  return { ...result, timeZone: timeZoneAt(result.course.pieces[0]![0]!) };
}

/** Cleans, checks and lays out a track, which cannot be used again. `asked` picks one of its lines. */
export function measureRoute(track: Track, asked?: number): Promise<RouteGeometry> {
  return measured({ track, asked }, track.size);
}

export function measureStoredRoute(stored: StoredPoints): Promise<RouteGeometry> {
  return measured(stored, countPoints(stored.points));
}
