import { distanceKm, type LatLon } from '../geometry/sphere';
import { lengthKm, placeAt, type Piece } from './piece';

/** A finish and the next start lie this near, unless that is much of either line. */
const SAME_PLACE_KM = 0.5;
const SAME_PLACE_SHARE = 0.1;
/** A longer break makes two outings. */
const BREAK_SECONDS = 3 * 3600;

/** A track of a file, or one segment of a file's only track. It has at least one piece. */
export interface Line {
  name: string;
  pieces: Piece[];
}

export function startOf({ pieces }: Line): LatLon {
  return placeAt(pieces[0]!, 0);
}

export function finishOf({ pieces }: Line): LatLon {
  return placeAt(pieces.at(-1)!, -1);
}

export function startSeconds({ pieces }: Line): number {
  return pieces[0]!.seconds[0]!;
}

export function finishSeconds({ pieces }: Line): number {
  return pieces.at(-1)!.seconds.at(-1)!;
}

/** Whether its times advance. Some planners give every point the same one. */
export function isTimed(line: Line): boolean {
  return finishSeconds(line) > startSeconds(line);
}

/** How near two places on these lines must be to count as one. */
export function nearKm(...lines: Line[]): number {
  return Math.min(SAME_PLACE_KM, ...lines.map(({ pieces }) => SAME_PLACE_SHARE * lengthKm(pieces)));
}

export function joins(line: Line, next: Line): boolean {
  return distanceKm(finishOf(line), startOf(next)) <= nearKm(line, next);
}

export function allJoin(lines: readonly Line[]): boolean {
  return lines.slice(1).every((next, index) => joins(lines[index]!, next));
}

/** Whether the times show these lines ridden one after another. */
export function areOneOuting(lines: readonly Line[]): boolean {
  return (
    lines.some(isTimed) &&
    lines.slice(1).every((next, index) => {
      const pause = startSeconds(next) - finishSeconds(lines[index]!);
      return pause >= 0 && pause <= BREAK_SECONDS;
    })
  );
}

export function segmentsOf({ pieces }: Line): Line[] {
  return pieces.map((piece) => ({ name: '', pieces: [piece] }));
}

export function piecesIn(lines: readonly Line[]): Piece[] {
  return lines.flatMap(({ pieces }) => pieces);
}
