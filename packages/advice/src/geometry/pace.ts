import type { Course } from '@cwg/contracts';

const FLAT_KMH = 25;
export const DESCENT_KMH = 50;
const DRAG = 0.5 * 1.2 * 0.39;
const WEIGHT_N = 85 * 9.81;
const ROLLING = 0.005;
/** Riders push harder uphill: half as much power again from a slope of 5 %. */
const CLIMB_PUSH = 0.5;
const FULL_PUSH_SLOPE = 0.05;
const STEEPEST_PERMILLE = 250;
/** Momentum carries a rider over anything shorter, and so over what is left of height noise. */
const SLOPE_OVER_KM = 0.25;

function powerAt(kmh: number, slope: number): number {
  const speed = kmh / 3.6;
  return DRAG * speed ** 3 + WEIGHT_N * speed * (ROLLING + slope);
}

function speedOn(slope: number): number {
  const push = 1 + CLIMB_PUSH * Math.min(1, Math.max(0, slope / FULL_PUSH_SLOPE));
  const power = powerAt(FLAT_KMH, 0) * push;
  let slow = 0;
  let fast = DESCENT_KMH;
  while (fast - slow > 1e-6) {
    const middle = (slow + fast) / 2;
    if (powerAt(middle, slope) > power) fast = middle;
    else slow = middle;
  }
  return slow;
}

const SLOWNESS_BY_PERMILLE = Array.from(
  { length: 2 * STEEPEST_PERMILLE + 1 },
  (_, index) => FLAT_KMH / speedOn((index - STEEPEST_PERMILLE) / 1000),
);

/** The distance on the flat that takes as long as the course. */
export function flatEquivalentKm(course: Course): number {
  let total = 0;
  for (const road of course.pieces) {
    let from = road[0]!;
    for (const to of road) {
      const km = to.km - from.km;
      if (km === 0 || (km < SLOPE_OVER_KM && to !== road.at(-1))) continue;
      const permille = from.eleM === null || to.eleM === null ? 0 : (to.eleM - from.eleM) / km;
      const bounded = Math.max(-STEEPEST_PERMILLE, Math.min(STEEPEST_PERMILLE, permille));
      total += km * SLOWNESS_BY_PERMILLE[Math.round(bounded) + STEEPEST_PERMILLE]!;
      from = to;
    }
  }
  return total;
}
