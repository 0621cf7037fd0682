import { distanceKm, offsetKm } from '../geometry/sphere';
import {
  hoursBetween,
  kmBetween,
  lengthKm,
  placeAt,
  stepKm,
  without,
  type Piece,
  type Span,
} from './piece';
import { hasRealTimes } from './real-times';

/** A smaller error changes no advice, and is within what a receiver does among buildings. */
const MIN_LEAP_KM = 0.1;
const JITTER_KM = 0.05;
const BICYCLE_TOP_KMH = 120;
const TRAIN_TOP_KMH = 350;
const WALKING_KMH = 3;
/** A run is short with this few points, or with up to LONG_RUN_POINTS in RUN_HOURS. */
const FEW_POINTS = 10;
const LONG_RUN_POINTS = 300;
const RUN_HOURS = 5 / 60;
/** Points that stay this near to each other went nowhere. */
const STANDING_KM = 0.2;

/** Fewer points have no usual step. */
const USUAL_FROM_POINTS = 20;
/** With no times, a leap is this long and this many usual steps, in either pair. */
const UNTIMED_LEAPS = [
  { km: 1, steps: 50 },
  { km: 5, steps: 20 },
];
/** With no times, a shorter step at an end may be a plan's long straight. Old fixes come first. */
const UNTIMED_END_KM = { start: 50, finish: 150 };

function outruns(km: number, hours: number, kmh = BICYCLE_TOP_KMH): boolean {
  return km > JITTER_KM + kmh * hours;
}

function isLeap(piece: Piece, from: number, to: number, kmh?: number): boolean {
  const km = kmBetween(piece, from, to);
  return km >= MIN_LEAP_KM && outruns(km, hoursBetween(piece, from, to), kmh);
}

function usualStepKm(piece: Piece): number {
  const stride = Math.ceil(piece.size / 500);
  const steps: number[] = [];
  for (let at = 0; at < piece.size - 1; at += stride) {
    if (stepKm(piece, at) > 0) steps.push(stepKm(piece, at));
  }
  return steps.sort((a, b) => a - b)[steps.length >> 1] ?? 0;
}

interface Evidence {
  piece: Piece;
  timed: boolean;
  usualKm: number;
}

/** Whether the times show that the points between these two were somewhere else for a moment. */
function strayedByTimes(piece: Piece, left: number, back: number): boolean {
  const [outKm, homeKm] = [stepKm(piece, left), stepKm(piece, back - 1)];
  const few = back - left - 1 <= FEW_POINTS;
  if (!few && hoursBetween(piece, left + 1, back - 1) > RUN_HOURS) return false;
  const leaps = Number(isLeap(piece, left, left + 1)) + Number(isLeap(piece, back - 1, back));
  if (leaps === 0 && !outruns(outKm + homeKm, hoursBetween(piece, left, back))) return false;
  if (isLeap(piece, left, back)) return false;

  const [shorter, longer] = [Math.min(outKm, homeKm), Math.max(outKm, homeKm)];
  const rejoins = kmBetween(piece, left, back) < shorter;
  if (leaps === 2 && rejoins) return true;
  // A receiver that only catches up leaps too, but no second leap undoes the first.
  const out = offsetKm(placeAt(piece, left), placeAt(piece, left + 1));
  const home = offsetKm(placeAt(piece, back - 1), placeAt(piece, back));
  return (
    Math.hypot(out.x + home.x, out.y + home.y) < longer / 2 || (rejoins && longer < 2 * shorter)
  );
}

/** Whether a few points lie far out, between two that follow each other as if they were not there. */
function strayedByShape({ piece, usualKm }: Evidence, left: number, back: number): boolean {
  if (back - left - 1 > FEW_POINTS || piece.size < USUAL_FROM_POINTS) return false;
  const leapKm = Math.min(stepKm(piece, left), stepKm(piece, back - 1));
  if (!UNTIMED_LEAPS.some(({ km, steps }) => leapKm >= Math.max(km, steps * usualKm))) return false;
  const directKm = kmBetween(piece, left, back);
  // A planned spur comes back through the very point that it left.
  if (directKm === 0) return leapKm >= UNTIMED_END_KM.start;
  const onwardKm = Math.max(4 * usualKm * (back - left), leapKm / 50);
  return directKm <= Math.min(leapKm / 2, onwardKm);
}

function excursions(evidence: Evidence): Span[] {
  const { piece, timed } = evidence;
  const found: Span[] = [];
  for (let left = 0; left < piece.size - 2; left++) {
    if (stepKm(piece, left) < MIN_LEAP_KM) continue;
    // Most steps of a sparse ride are long, and lead to nothing that a look ahead would find.
    const suspect = stepKm(piece, left) > 2 * evidence.usualKm || isLeap(piece, left, left + 1);
    const reach = suspect ? (timed ? LONG_RUN_POINTS : FEW_POINTS) : 0;
    const furthest = Math.min(piece.size - 1, left + 1 + reach);
    for (let back = left + 2, tries = 0; back <= furthest && tries <= FEW_POINTS; back++) {
      if (stepKm(piece, back - 1) < MIN_LEAP_KM) continue;
      tries++;
      const byTimes = timed && !Number.isNaN(hoursBetween(piece, left, back));
      if (byTimes ? strayedByTimes(piece, left, back) : strayedByShape(evidence, left, back)) {
        found.push([left + 1, back - 1]);
        left = back - 1;
        break;
      }
    }
  }
  return found;
}

/** How many points at one end are from before the receiver found itself, or after it was lost. */
function strayEnd({ piece, timed, usualKm }: Evidence, end: 'start' | 'finish'): number {
  const nth = (count: number): number => (end === 'start' ? count : piece.size - 1 - count);
  let [strays, standing] = [0, true];
  for (let count = 1; count < piece.size - 1; count++) {
    const [outer, inner] = [nth(count - 1), nth(count)];
    standing &&= kmBetween(piece, nth(strays), outer) < STANDING_KM;
    const few = count <= FEW_POINTS && 2 * count < piece.size;
    if (!standing && !few) break;

    const [km, hours] = [kmBetween(piece, outer, inner), hoursBetween(piece, outer, inner)];
    const farOut = km >= Math.max(1, 20 * usualKm);
    const strayed =
      timed && !Number.isNaN(hours)
        ? isLeap(piece, outer, inner, standing ? BICYCLE_TOP_KMH : TRAIN_TOP_KMH) ||
          // A remembered fix comes with its old time.
          (standing && farOut && km < WALKING_KMH * hours)
        : standing && farOut && km >= UNTIMED_END_KM[end];
    const restKm = Math.abs(piece.km[nth(piece.size - 1)]! - piece.km[inner]!);
    if (strayed && restKm > STANDING_KM) [strays, standing] = [count, true];
  }
  return strays;
}

/** Drops short runs of points that no bicycle could have reached. */
export function withoutStrays(recorded: Piece): Piece[] {
  const known = { timed: hasRealTimes(recorded), usualKm: usualStepKm(recorded) };
  let piece = without(recorded, excursions({ ...known, piece: recorded }))[0]!;
  const first = strayEnd({ ...known, piece }, 'start');
  if (first > 0) piece = without(piece, [[0, first - 1]])[0]!;
  const last = strayEnd({ ...known, piece }, 'finish');
  return without(piece, last > 0 ? [[piece.size - last, piece.size - 1]] : []);
}

const FAR_FROM_RIDE_KM = 2;

/** Finds the pieces that go nowhere and lie far from the riding before and after them. */
export function strayPieces(pieces: readonly Piece[]): Set<Piece> {
  const isRidden = (piece: Piece): boolean => lengthKm([piece]) >= STANDING_KM;
  const strays = new Set(lengthKm(pieces.filter(isRidden)) >= 1 ? pieces : []);
  for (const [order, end] of [[pieces, -1] as const, [pieces.toReversed(), 0] as const]) {
    let ride: Piece | undefined;
    for (const piece of order) {
      const near = ride && distanceKm(placeAt(ride, end), placeAt(piece, 0)) < FAR_FROM_RIDE_KM;
      if (!near && !isRidden(piece)) continue;
      strays.delete(piece);
      ride = piece;
    }
  }
  return strays;
}
