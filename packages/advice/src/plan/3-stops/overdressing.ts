import type { Garment } from '@cwg/contracts';
import { ownedWays } from '../../garments/substitutes';
import { limitOf } from '../../garments/thresholds';
import { changesByTheRoad, isFoundation, PARTS, TRAITS } from '../../garments/traits';
import { isLikely } from '../../readings/rain';
import { changesAtStops, type Need } from '../2-needs/need';
import { either, whenAny, type Day, type DayStretch, type When } from '../day';

/** The same needless layer is minded more above this, and less below it. */
const SWEATS_FROM_C = 12;
const COOKED_FROM_C = 14;
/** Enough that any stop is cheaper than a few minutes of it. */
const COOKED_PER_MIN = 25;
/** Wet, a rider minds a spare layer less than undressing. */
const IN_RAIN = 0.25;

/** A garment that can come off, and what wearing it too long costs. */
interface Rung {
  when: When;
  /** The cost of wearing it needlessly up to each stretch, in degree-minutes. */
  costUpTo: Float64Array;
}

/** For each part of the body that can change, its garments from the lightest. */
export type Ladders = Rung[][];

function costOn({ first, last, minutes }: DayStretch, garment: Garment, limitC: number): number {
  const { bother = 0, shell } = TRAITS[garment];
  const effectiveC = (first.effectiveC + last.effectiveC) / 2;
  const tooWarmC = Math.max(1, effectiveC - limitC) * Math.max(0.5, effectiveC / SWEATS_FROM_C);
  if (isLikely(first)) return minutes * bother * tooWarmC * IN_RAIN;
  const isCooked =
    shell === 'jacket' && Math.max(first.effectiveC, last.effectiveC) >= COOKED_FROM_C;
  return minutes * (bother * tooWarmC + (isCooked ? COOKED_PER_MIN : 0));
}

function ladderOf(day: Day, needs: readonly Need[], owned: ReadonlySet<Garment>): Rung[] {
  const worn = new Map<Garment, { when: When; limitC: number }>();
  for (const { garment: wanted, asked, when } of [...needs].sort((a, b) => a.warmth - b.warmth)) {
    const garment = ownedWays(wanted, owned)[0]?.garments.find((one) => !isFoundation(one));
    if (!garment) continue;
    if (!changesByTheRoad(garment)) return [];
    const known = worn.get(garment);
    const limitC = Math.min(limitOf(asked), limitOf('arm-warmers'));
    worn.set(garment, {
      when: either(when, known?.when),
      limitC: Math.max(limitC, known?.limitC ?? limitC),
    });
  }
  if (![...worn.keys()].some((garment) => TRAITS[garment].bother)) return [];

  const rungs = [...worn];
  return rungs.map(([garment, { when, limitC }], rung) => {
    const needed = whenAny(rungs.slice(rung).map(([, other]) => other))!;
    const costUpTo = new Float64Array(when.length + 1);
    day.stretches.forEach((stretch, index) => {
      costUpTo[index + 1] =
        costUpTo[index]! + (needed[index] ? 0 : costOn(stretch, garment, limitC));
    });
    return { when, costUpTo };
  });
}

export function laddersOf(
  day: Day,
  leg: number,
  needs: readonly Need[],
  owned: ReadonlySet<Garment>,
): Ladders {
  const layers = needs.filter(
    (need) => need.leg === leg && changesAtStops(need) && need.warmth > 0,
  );
  const varies = ({ when }: Need): boolean =>
    day.stretches.some((stretch, index) => stretch.leg === leg && !when[index]);
  return PARTS.map((part) => layers.filter((need) => need.part === part))
    .filter((ofPart) => ofPart.some(varies))
    .map((ofPart) => ladderOf(day, ofPart, owned))
    .filter((ladder) => ladder.length > 0);
}

/**
 * The cost of riding from the start of stretch `from` to each later place, up to `end`, in the
 * lightest outfit that is warm enough all the way there.
 */
export function overdressingFrom(ladders: Ladders, from: number, end: number): number[] {
  const costs = new Array<number>(end + 1).fill(0);
  for (const ladder of ladders) {
    let top = -1;
    for (let to = from + 1; to <= end; to++) {
      for (let rung = top + 1; rung < ladder.length; rung++) {
        if (ladder[rung]!.when[to - 1]) top = rung;
      }
      if (top >= 0) costs[to]! += ladder[top]!.costUpTo[to]! - ladder[top]!.costUpTo[from]!;
    }
  }
  return costs;
}
