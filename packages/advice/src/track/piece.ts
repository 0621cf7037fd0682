import { haversineKm, type LatLon } from '../geometry/sphere';
import { checkPieceCount } from './refusal';
import { PER_DEGREE, PER_METRE, PER_SECOND, UNKNOWN, type Track } from './track';

/** An unbroken stretch of at least one point, in columns. No step of the cleaning changes one. */
export interface Piece {
  size: number;
  lat: Float64Array;
  lon: Float64Array;
  /** NaN where the point has none, as is `seconds`. */
  eleM: Float64Array;
  seconds: Float64Array;
  /** Distance from the piece's first point. */
  km: Float64Array;
}

/** The indexes of a first and a last point. */
export type Span = [first: number, last: number];

const COLUMNS = ['lat', 'lon', 'eleM', 'seconds'] as const;

function filledPiece(size: number, fill: (piece: Piece) => void): Piece {
  const all = new Float64Array(5 * size);
  const column = (index: number): Float64Array => all.subarray(index * size, (index + 1) * size);
  const [lat, lon, eleM, seconds, km] = [column(0), column(1), column(2), column(3), column(4)];
  const piece = { size, lat, lon, eleM, seconds, km };
  fill(piece);
  for (let index = 1; index < size; index++) {
    km[index] = km[index - 1]! + kmBetween(piece, index - 1, index);
  }
  return piece;
}

export function piecesOf(track: Track): Piece[] {
  return track.pieceStarts.map((_, piece) => {
    const [start, end] = track.boundsOf(piece);
    return filledPiece(end - start, ({ lat, lon, eleM, seconds }) => {
      for (let index = start; index < end; index++) {
        const height = track.field(index, 2);
        const time = track.field(index, 3);
        lat[index - start] = track.field(index, 0) / PER_DEGREE;
        lon[index - start] = track.field(index, 1) / PER_DEGREE;
        eleM[index - start] = height === UNKNOWN ? NaN : height / PER_METRE;
        seconds[index - start] = time === UNKNOWN ? NaN : time / PER_SECOND;
      }
    });
  });
}

/** Stretches of pieces, one after another with no gap. */
export function spliced(parts: readonly [Piece, Span][]): Piece {
  const size = parts.reduce((sum, [, [first, last]]) => sum + last - first + 1, 0);
  return filledPiece(size, (piece) => {
    let at = 0;
    for (const [from, [first, last]] of parts) {
      for (const name of COLUMNS) piece[name].set(from[name].subarray(first, last + 1), at);
      at += last - first + 1;
    }
  });
}

/** The piece less some rising spans, closed up. None when nothing is left. */
export function without(piece: Piece, dropped: readonly Span[]): Piece[] {
  if (dropped.length === 0) return [piece];
  const kept = [...dropped, [piece.size]]
    .map(([first], index): Span => [index > 0 ? dropped[index - 1]![1] + 1 : 0, first! - 1])
    .filter(([first, last]) => first <= last);
  return kept.length > 0 ? [spliced(kept.map((span) => [piece, span]))] : [];
}

/** The pieces with a gap in place of the road from each rising span's first point to its last. */
export function withGaps(pieces: readonly Piece[], gapsIn: (piece: Piece) => Span[]): Piece[] {
  const parts: Piece[] = [];
  for (const piece of pieces) {
    const gaps = gapsIn(piece);
    if (gaps.length === 0) {
      parts.push(piece);
      continue;
    }
    let first = 0;
    for (const [last, next] of [...gaps, [piece.size - 1, piece.size] satisfies Span]) {
      if (last > first) checkPieceCount(parts.push(spliced([[piece, [first, last]]])));
      first = next;
    }
  }
  return parts;
}

export function kmBetween({ lat, lon }: Piece, from: number, to: number): number {
  return haversineKm(lat[from]!, lon[from]!, lat[to]!, lon[to]!);
}

/** The length of the step from this point to the next. */
export function stepKm({ km }: Piece, from: number): number {
  return km[from + 1]! - km[from]!;
}

/** NaN where either point has no time. A reversed recording's times run backwards. */
export function hoursBetween({ seconds }: Piece, from: number, to: number): number {
  return Math.abs(seconds[to]! - seconds[from]!) / 3600;
}

export function placeAt({ lat, lon }: Piece, index: number): LatLon {
  return { lat: lat.at(index)!, lon: lon.at(index)! };
}

export function lengthKm(pieces: readonly Piece[]): number {
  return pieces.reduce((sum, { km, size }) => sum + km[size - 1]!, 0);
}

export function pointCount(pieces: readonly Piece[]): number {
  return pieces.reduce((sum, { size }) => sum + size, 0);
}
