import { hoursBetween, stepKm, withGaps, type Piece, type Span } from './piece';
import { hasRealTimes } from './real-times';

/** The most that a bicycle averages in a straight line over at least this distance. */
const JUMP_LIMITS = [
  { km: 20, kmh: 50 },
  { km: 5, kmh: 60 },
  { km: 1, kmh: 100 },
];
/** A recorded stretch this long was not ridden if it was faster than this. */
const DRIVE_KM = 5;
const DRIVE_KMH = { level: 70, unknownSlope: 90 };
const DOWNHILL_KMH = 100;
const DOWNHILL_M_PER_KM = 20;
/** A drive runs from its first step at this speed to its last, through any shorter slow part. */
const FAST_KMH = 55;
const STATION_KM = 2;
/** Without its drives a motor trip still averages this, and has as many drives or much else fast. */
const MOTOR = { averageKmh: 35, drives: 3, fastShare: 0.15 };
const MOVING_KMH = 3;

function fallMPerKm({ eleM, km, seconds }: Piece, from: number, to: number): number {
  const forwards = seconds[to]! >= seconds[from]! ? 1 : -1;
  return (forwards * (eleM[from]! - eleM[to]!)) / (km[to]! - km[from]!);
}

function jumps(piece: Piece): Span[] {
  const found: Span[] = [];
  // In a tunnel a receiver repeats its last fix, so a step's time runs from when it got there.
  let arrived = 0;
  for (let at = 0; at < piece.size - 1; at++) {
    const km = stepKm(piece, at);
    if (km >= JUMP_LIMITS.at(-1)!.km) {
      const downhill = fallMPerKm(piece, at, at + 1) >= DOWNHILL_M_PER_KM;
      const limit = downhill ? DOWNHILL_KMH : JUMP_LIMITS.find((jump) => km >= jump.km)!.kmh;
      if (km > limit * hoursBetween(piece, arrived, at + 1)) found.push([at, at + 1]);
    }
    if (km > 0) arrived = at + 1;
  }
  return found;
}

function isDriven(piece: Piece, first: number, last: number): boolean {
  const kmh = (piece.km[last]! - piece.km[first]!) / hoursBetween(piece, first, last);
  if (!(kmh > DRIVE_KMH.level)) return false;
  const fall = fallMPerKm(piece, first, last);
  if (Number.isNaN(fall)) return kmh > DRIVE_KMH.unknownSlope;
  return fall < DOWNHILL_M_PER_KM || kmh > DOWNHILL_KMH;
}

function drives(piece: Piece, [start, end]: Span): Span[] {
  const { km } = piece;
  const found: Span[] = [];
  let judged = 0;
  for (let first = start, last = start; last <= end; last++) {
    while (km[last]! - km[first + 1]! >= DRIVE_KM) first++;
    if (km[last]! - km[first]! < DRIVE_KM || !isDriven(piece, first, last)) continue;
    for (let at = Math.max(first, judged); at < last; at++) {
      if (!(stepKm(piece, at) > FAST_KMH * hoursBetween(piece, at, at + 1))) continue;
      const drive = found.at(-1);
      if (drive && km[at]! - km[drive[1]]! < STATION_KM) drive[1] = at + 1;
      else found.push([at, at + 1]);
    }
    judged = last;
  }
  return found.filter(([first, last]) => km[last]! - km[first]! >= DRIVE_KM / 2);
}

/** A route can be traced by car or motorbike all the way. Then none of it is a transfer. */
function isMotorTrip(piece: Piece, gaps: readonly Span[]): boolean {
  let [km, hours, fastKm, gap] = [0, 0, 0, 0];
  for (let at = 0; at < piece.size - 1; at++) {
    while (at === gaps[gap]?.[0]) at = gaps[gap++]![1];
    const kmh = stepKm(piece, at) / hoursBetween(piece, at, at + 1);
    if (!(kmh >= MOVING_KMH)) continue;
    km += stepKm(piece, at);
    hours += hoursBetween(piece, at, at + 1);
    if (kmh > FAST_KMH) fastKm += stepKm(piece, at);
  }
  return (
    km > MOTOR.averageKmh * hours && (gaps.length >= MOTOR.drives || fastKm > MOTOR.fastShare * km)
  );
}

function transfersIn(piece: Piece): Span[] {
  if (!hasRealTimes(piece)) return [];
  // Drives are sought between the jumps, since one would make the riding beside it look driven.
  const gaps: Span[] = [];
  let start = 0;
  for (const jump of jumps(piece)) {
    gaps.push(...drives(piece, [start, jump[0]]), jump);
    start = jump[1];
  }
  const all = gaps.concat(drives(piece, [start, piece.size - 1]));
  return all.length > 0 && isMotorTrip(piece, all) ? [] : all;
}

/** Leaves a gap where the times show a train, a car or a ferry, recorded or not. */
export function withoutTransfers(pieces: readonly Piece[]): Piece[] {
  return withGaps(pieces, transfersIn);
}
