import { distanceKm, type LatLon } from '../geometry/sphere';
import { allJoin, isTimed, nearKm, type Line } from './line';
import { lengthKm, placeAt } from './piece';

/** Two tracks round one circuit are far more often a track and its copy. */
const FEWEST_LAPS = 3;
const COMPARED_SHARES = [0.25, 0.5, 0.75];

/** A place on the line, at about this share of its length. */
function placeAlong({ pieces }: Line, share: number): LatLon {
  let km = share * lengthKm(pieces);
  for (const piece of pieces) {
    const index = piece.km.findIndex((reached) => reached >= km);
    if (index >= 0) return placeAt(piece, index);
    km -= lengthKm([piece]);
  }
  return placeAt(pieces.at(-1)!, -1);
}

/** Whether tracks with no times go round one circuit, one after another. */
export function arePlannedLaps(lines: readonly Line[]): boolean {
  if (lines.length < FEWEST_LAPS || lines.some(isTimed) || !allJoin(lines)) return false;
  const reachKm = nearKm(lines[0]!);
  return COMPARED_SHARES.every((share) => {
    const place = placeAlong(lines[0]!, share);
    return lines.every((line) => distanceKm(place, placeAlong(line, share)) <= reachKm);
  });
}
