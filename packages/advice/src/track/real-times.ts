import { hoursBetween, lengthKm, stepKm, type Piece } from './piece';

const RIDING_KMH = { min: 3, max: 60 };
/** This much riding is enough, or this share of a short recording. */
const ENOUGH_RIDING = { hours: 10 / 60, km: 1, share: 0.25 };
/** A step lurches when it is this many times as long as the one before, or as short. */
const LURCH_FACTOR = 2.5;
/** Below this, a receiver's wandering is most of a step. */
const LURCH_FROM_KM = 0.005;
const MAX_LURCH_SHARE = 0.1;
/** A few stray fixes make this many, however short the recording. */
const FEW_LURCHES = 12;

function showsRiding(piece: Piece): boolean {
  let [movingHours, ridingHours, ridingKm] = [0, 0, 0];
  for (let at = 0; at < piece.size - 1; at++) {
    const hours = hoursBetween(piece, at, at + 1);
    const kmh = stepKm(piece, at) / hours;
    if (!(kmh >= RIDING_KMH.min)) continue;
    movingHours += hours;
    if (kmh > RIDING_KMH.max) continue;
    ridingHours += hours;
    ridingKm += stepKm(piece, at);
  }
  const { hours, km, share } = ENOUGH_RIDING;
  return (
    ridingHours > Math.min(hours, share * movingHours) &&
    ridingKm > Math.min(km, share * lengthKm([piece]))
  );
}

/** Whether the points are equally far apart in time, to the second, and wildly unequal on the road. */
function ticksEvenly(piece: Piece): boolean {
  const tick = piece.seconds[1]! - piece.seconds[0]!;
  let lurches = 0;
  for (let at = 1; at < piece.size - 1; at++) {
    if (Math.abs(piece.seconds[at + 1]! - piece.seconds[at]! - tick) > 1) return false;
    const longer = Math.max(stepKm(piece, at - 1), stepKm(piece, at));
    const shorter = Math.min(stepKm(piece, at - 1), stepKm(piece, at));
    // Some devices repeat each fix once or twice.
    if (shorter > 0 && longer > Math.max(LURCH_FROM_KM, LURCH_FACTOR * shorter)) lurches++;
  }
  return lurches > Math.max(FEW_LURCHES, MAX_LURCH_SHARE * piece.size);
}

/**
 * Whether the times say how fast the road was covered. Planners make times up: the same for every
 * point, or evenly apart however long the step.
 */
export function hasRealTimes(piece: Piece): boolean {
  return showsRiding(piece) && !ticksEvenly(piece);
}
