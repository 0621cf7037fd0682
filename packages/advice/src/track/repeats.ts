import { arePlannedLaps } from './laps';
import { isTimed, joins, piecesIn, segmentsOf, type Line } from './line';
import { pointCount, withGaps, type Piece, type Span } from './piece';
import { PER_DEGREE, PER_SECOND } from './track';

function timesOnlyAdvance(pieces: readonly Piece[]): boolean {
  let latest = -Infinity;
  for (const { seconds } of pieces) {
    for (let index = 0; index < seconds.length; index++) {
      if (seconds[index]! < latest) return false;
      if (seconds[index]! > latest) latest = seconds[index]!;
    }
  }
  return true;
}

/** A set of fixes that says whether it has met one before. A `Set` of a million takes seconds. */
function fixMemory(capacity: number): (piece: Piece, index: number) => boolean {
  const slots = 2 ** Math.ceil(Math.log2(2 * capacity));
  const fixes = new Int32Array(3 * slots);
  const used = new Uint8Array(slots);
  return ({ lat, lon, seconds }, index) => {
    if (Number.isNaN(seconds[index])) return false;
    const north = Math.round(lat[index]! * PER_DEGREE);
    const east = Math.round(lon[index]! * PER_DEGREE);
    const time = Math.round(seconds[index]! * PER_SECOND);
    let slot = 0;
    for (const field of [north, east, time]) {
      slot = Math.imul(slot ^ field, 0x9e3779b1);
      slot ^= slot >>> 15;
    }
    for (slot &= slots - 1; used[slot]; slot = (slot + 1) % slots) {
      const at = 3 * slot;
      if (fixes[at] === north && fixes[at + 1] === east && fixes[at + 2] === time) return true;
    }
    used[slot] = 1;
    fixes[3 * slot] = north;
    fixes[3 * slot + 1] = east;
    fixes[3 * slot + 2] = time;
    return false;
  };
}

/** Leaves out every stretch with the same points at the same times as an earlier one. */
export function withoutRepeatedFixes(lines: readonly Line[]): Line[] {
  if (timesOnlyAdvance(piecesIn(lines))) return [...lines];
  const isKnown = fixMemory(pointCount(piecesIn(lines)));
  const repeatsIn = (piece: Piece): Span[] => {
    const found: Span[] = [];
    for (let first = 0; first < piece.size; first++) {
      let end = first;
      while (end < piece.size && isKnown(piece, end)) end++;
      // The step back to where the repeat starts was not ridden either.
      const advances = end > first && piece.seconds[end - 1] !== piece.seconds[first];
      if (advances) found.push([Math.max(0, first - 1), end - 1]);
      first = end;
    }
    return found;
  };
  return lines
    .map((line) => ({ ...line, pieces: withGaps(line.pieces, repeatsIn) }))
    .filter(({ pieces }) => pieces.length > 0);
}

/** Orders pieces as words are ordered, by the first point where they differ. Zero if none does. */
function firstDifference(a: Piece, b: Piece): number {
  for (let index = 0; index < Math.min(a.size, b.size); index++) {
    const difference = a.lat[index]! - b.lat[index]! || a.lon[index]! - b.lon[index]!;
    if (difference !== 0) return difference;
  }
  return 0;
}

function comparePieces(a: Piece, b: Piece): number {
  return firstDifference(a, b) || a.size - b.size;
}

function compareLines(a: Line, b: Line): number {
  if (a.pieces.length !== b.pieces.length) return a.pieces.length - b.pieces.length;
  return a.pieces.reduce((order, piece, at) => order || comparePieces(piece, b.pieces[at]!), 0);
}

/** Leaves out untimed segments that another one starts with, unless the ride runs through them. */
function withoutRestartedSegments(line: Line): Line {
  const segments = segmentsOf(line);
  const ridden = (at: number): boolean =>
    (at > 0 && joins(segments[at - 1]!, segments[at]!)) ||
    (at + 1 < segments.length && joins(segments[at]!, segments[at + 1]!));
  const sorted = [...segments.keys()].sort(
    (a, b) => comparePieces(line.pieces[a]!, line.pieces[b]!) || b - a,
  );
  const restarted = new Set(
    sorted.slice(0, -1).filter((at, rank) => {
      const begins = firstDifference(line.pieces[at]!, line.pieces[sorted[rank + 1]!]!) === 0;
      return begins && !isTimed(segments[at]!) && !ridden(at);
    }),
  );
  return { ...line, pieces: line.pieces.filter((_, at) => !restarted.has(at)) };
}

/** Leaves out whole tracks and segments that copy another, where no times show both ridden. */
export function withoutCopies<Copied extends Line>(lines: readonly Copied[]): Copied[] {
  const copies = new Set<Line>();
  if (!arePlannedLaps(lines)) {
    const sorted = [...lines.keys()].sort((a, b) => compareLines(lines[a]!, lines[b]!));
    sorted.slice(1).forEach((at, rank) => {
      const [line, twin, before] = [lines[at]!, lines[sorted[rank]!]!, lines[at - 1]];
      if (compareLines(line, twin) !== 0 || (isTimed(line) && isTimed(twin))) return;
      const reachedAgain = before && compareLines(before, line) !== 0 && joins(before, line);
      if (!reachedAgain) copies.add(line);
    });
  }
  return lines
    .filter((line) => !copies.has(line))
    .map((line) => ({ ...line, ...withoutRestartedSegments(line) }));
}
