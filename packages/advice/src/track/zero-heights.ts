import { distanceKm } from '../geometry/sphere';
import { placeAt, type Piece } from './piece';

/** No road gets from sea level to this height at over this slope, in either pair. */
const CLIFFS = [
  { heightM: 15, mPerKm: 300 },
  { heightM: 250, mPerKm: 150 },
];

function isCliff(heightM: number, km: number): boolean {
  const rise = Math.abs(heightM);
  return CLIFFS.some((cliff) => rise >= cliff.heightM && rise > cliff.mPerKm * km);
}

function isZeroOrNone(height: number): boolean {
  return !height;
}

export function hasOnlyZeros(pieces: readonly Piece[]): boolean {
  return (
    pieces.every(({ eleM }) => eleM.every(isZeroOrNone)) &&
    pieces.some(({ eleM }) => eleM.includes(0))
  );
}

export function withNoHeights(piece: Piece): Piece {
  return { ...piece, eleM: new Float64Array(piece.size).fill(NaN) };
}

function withoutDropoutsIn(piece: Piece): Piece {
  const { eleM, km, size } = piece;
  let mended: Float64Array | undefined;
  for (let first = eleM.indexOf(0); first >= 0;) {
    let [before, after, last] = [first - 1, first, first];
    while (before >= 0 && Number.isNaN(eleM[before])) before--;
    for (; after < size && isZeroOrNone(eleM[after]!); after++) if (eleM[after] === 0) last = after;
    const dropsOut =
      (before >= 0 && isCliff(eleM[before]!, km[first]! - km[before]!)) ||
      (after < size && isCliff(eleM[after]!, km[after]! - km[last]!));
    if (dropsOut) (mended ??= eleM.slice()).fill(NaN, first, after);
    first = eleM.indexOf(0, after);
  }
  return mended ? { ...piece, eleM: mended } : piece;
}

/** Takes zeros that the road falls into, or rises out of, as having no height. The survey bridges them. */
export function withoutDropouts(recorded: readonly Piece[]): Piece[] {
  const pieces = recorded.map(withoutDropoutsIn);
  const blank = pieces.map((piece) => hasOnlyZeros([piece]));
  // A piece of nothing but zeros is judged by its neighbours, and passes the verdict on.
  for (const step of [1, -1]) {
    const [near, far] = step > 0 ? [-1, 0] : [0, -1];
    let inDropout = false;
    for (let at = step > 0 ? 1 : pieces.length - 2; pieces[at]; at += step) {
      const [piece, neighbour] = [pieces[at]!, pieces[at - step]!];
      const km = distanceKm(placeAt(neighbour, near), placeAt(piece, far));
      inDropout = blank[at]! && (inDropout || isCliff(neighbour.eleM.at(near)!, km));
      if (inDropout) pieces[at] = withNoHeights(piece);
    }
  }
  return pieces;
}
