import { distanceKm } from '../geometry/sphere';
import { arePlannedLaps } from './laps';
import { allJoin, areOneOuting, nearKm, piecesIn, startOf, startSeconds, type Line } from './line';
import { lengthKm } from './piece';
import { withoutRepeatedFixes } from './repeats';

/** A shorter line is a few steps at the start, and no ride of its own. */
const SHORTEST_OPTION_KM = 1;

/** Whether the longest line holds all the others, at the same times. */
function areOneRecording(lines: readonly Line[]): boolean {
  const longestKm = Math.max(...lines.map(({ pieces }) => lengthKm(pieces)));
  return lengthKm(piecesIn(withoutRepeatedFixes(lines))) < 1.001 * longestKm;
}

/** The lines to choose among, when they all leave from one start and are not one ride. Else none. */
export function optionsAmong<Option extends Line>(
  lines: readonly Option[],
  kind: 'tracks' | 'segments',
): Option[] {
  const rides = lines.filter(({ pieces }) => lengthKm(pieces) >= SHORTEST_OPTION_KM);
  const [first, ...others] = rides;
  if (!first || others.length === 0) return [];
  const reachKm = nearKm(first);
  const leavesWithFirst = (line: Line): boolean =>
    distanceKm(startOf(first), startOf(line)) <= Math.min(reachKm, nearKm(line));
  if (!others.every(leavesWithFirst)) return [];

  const areOneRide =
    areOneOuting(lines.toSorted((a, b) => startSeconds(a) - startSeconds(b))) ||
    (kind === 'segments' ? allJoin(lines) || allJoin(rides) : arePlannedLaps(rides)) ||
    areOneRecording(rides);
  return areOneRide ? [] : rides;
}
