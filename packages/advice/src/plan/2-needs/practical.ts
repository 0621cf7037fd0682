import type { Garment } from '@cwg/contracts';
import { limitOf } from '../../garments/thresholds';
import { isShell, TRAITS } from '../../garments/traits';
import { coldest, warmest } from '../../readings/extremes';
import { pedalling } from '../../readings/leg-readings';
import type { Reading } from '../../readings/reading';
import type { CoreList } from '../1-core-list/core-list';
import { ever, unless, whenAny, type Day, type When } from '../day';
import { isFromPocket, type Need } from './need';

const WARMERS_DOWN_TO_C = 0;
const NO_BASE_LAYER = { lowestC: 5, reachingC: 20 } as const;
/** A lighter garment is worth a pocket only if the warmer one would be clearly too much. */
const TOO_MUCH_BY_C = 3;

export type Swaps = Partial<Record<Garment, Garment>>;

/** What comes out of a pocket in place of what cannot be changed by the road. */
const FROM_A_POCKET: Swaps = { tights: 'leg-warmers', 'long-sleeve-jersey': 'arm-warmers' };

function workingReadings({ legs }: Day, leg: number): Reading[] {
  return [...pedalling(legs[leg]!), ...(leg === 0 ? legs[0]!.samples : [])];
}

/** Which awkward garments give way to ones that can come off, on a day that needs them in part. */
export function practicalSwaps(day: Day, core: CoreList, owned: ReadonlySet<Garment>): Swaps {
  const readings = workingReadings(day, 0).concat(day.legs[1] ? workingReadings(day, 1) : []);
  const lowC = coldest(readings).effectiveC;
  const varies = day.legs.length > 1 || !day.steady[0];
  const highC = varies ? warmest(readings).effectiveC : -Infinity;
  const warmersDo = (foundation: Garment, warmers: Garment, fromC: number): Garment | undefined =>
    owned.has(foundation) &&
    owned.has(warmers) &&
    lowC >= WARMERS_DOWN_TO_C &&
    (core.has(foundation) || highC >= fromC)
      ? warmers
      : undefined;
  const shellDoes =
    lowC >= NO_BASE_LAYER.lowestC && highC >= NO_BASE_LAYER.reachingC && [...owned].some(isShell);
  return {
    tights: warmersDo('shorts', 'leg-warmers', limitOf('tights')),
    'long-sleeve-jersey': warmersDo('jersey', 'arm-warmers', limitOf('arm-warmers')),
    'base-layer': shellDoes ? 'vest' : undefined,
  };
}

/** The rain jacket does the base layer's job only if each leg with a cold soaking also gets warm. */
function staysSoaked(day: Day, needs: readonly Need[]): boolean {
  return needs.some(
    ({ garment, cause, leg }) =>
      garment === 'base-layer' &&
      cause.kind === 'wet-cold' &&
      warmest(workingReadings(day, leg)).effectiveC < NO_BASE_LAYER.reachingC,
  );
}

function swapped(need: Need, swaps: Swaps, soaked: boolean): Need | null {
  const swap = (isFromPocket(need) && FROM_A_POCKET[need.garment]) || swaps[need.garment];
  if (!swap) return isFromPocket(need) && !TRAITS[need.garment].pocket ? null : need;
  if (need.cause.kind === 'wet-cold') return soaked ? need : null;
  return { ...need, garment: swap, part: TRAITS[swap].part };
}

/** Nobody carries a jacket all day for the ten minutes after a café. */
function withLightRestarts(needs: readonly Need[]): readonly Need[] {
  if (needs.some(({ garment, role }) => garment === 'jacket' && role !== 'restart')) return needs;
  return needs.map((need) =>
    need.garment === 'jacket' ? { ...need, garment: 'vest', warmth: TRAITS.vest.warmth } : need,
  );
}

/** Where the warmer of two garments comes along anyway, it may as well do the lighter one's job. */
function doubleDuties(day: Day, needs: Need[], core: CoreList, owned: ReadonlySet<Garment>): Swaps {
  const layersOf = (garment: Garment): When | undefined =>
    whenAny(needs.filter((need) => need.role === 'layer' && need.garment === garment));
  const duties: Swaps = {};
  for (const [lighter, warmer] of [
    ['vest', 'jacket'],
    ['light-gloves', 'full-gloves'],
  ] as const) {
    const [lighterOn, warmerOn] = [layersOf(lighter), layersOf(warmer)];
    if (!lighterOn || !warmerOn || core.has(lighter) || !owned.has(warmer)) continue;
    const tooMuch = unless(lighterOn, warmerOn).map(
      (holds, index) =>
        holds && day.stretches[index]!.last.effectiveC >= limitOf(warmer) + TOO_MUCH_BY_C,
    );
    if (!ever(tooMuch)) duties[lighter] = warmer;
  }
  if (owned.has('cap') && needs.some(({ garment }) => garment === 'cap')) duties.headband = 'cap';
  const takesLegWarmers = needs.some(
    ({ garment }) => garment === 'leg-warmers' || (garment === 'tights' && !owned.has(garment)),
  );
  if (takesLegWarmers && owned.has('leg-warmers')) duties['knee-warmers'] = 'leg-warmers';
  return duties;
}

/** The needs as a rider would meet them: with what can come off, and with few things to carry. */
export function madePractical(
  day: Day,
  needs: readonly Need[],
  swaps: Swaps,
  core: CoreList,
  owned: ReadonlySet<Garment>,
): Need[] {
  const soaked = staysSoaked(day, needs);
  const removable = withLightRestarts(needs)
    .map((need) => swapped(need, swaps, soaked))
    .filter((need) => need !== null);
  const duties = doubleDuties(day, removable, core, owned);
  return removable.map((need) => {
    const garment = duties[need.garment];
    return garment ? { ...need, garment } : need;
  });
}
