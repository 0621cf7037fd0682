import type { Garment } from '@cwg/contracts';
import { TRAITS } from '../../garments/traits';
import { coldest } from '../../readings/extremes';
import type { CoreItem, CoreList } from '../1-core-list/core-list';
import { ever, whenOn, type Day } from '../day';
import { inCaseNeeds } from './in-case';
import { needFor, type Need } from './need';
import { madePractical, practicalSwaps, type Swaps } from './practical';
import { rainShellNeeds } from './rain-shells';
import { sunAndDarkNeeds } from './sun-and-dark';
import { warmthNeeds } from './warmth';
import { wetColdNeeds } from './wet-cold';

const RULES = [warmthNeeds, rainShellNeeds, wetColdNeeds, inCaseNeeds, sunAndDarkNeeds];

/** Whether a core item, or what is practical in its place, may wait in a pocket. */
function mayWait(day: Day, garment: Garment, swaps: Swaps): boolean {
  return (TRAITS[garment].pocket || !!swaps[garment]) && !day.steady[0];
}

/** Whether the ride clock has a use for a core item, or for what is practical in its place. */
function isInUse(
  day: Day,
  { garment, cause }: CoreItem,
  own: readonly Need[],
  swaps: Swaps,
): boolean {
  if (cause.kind !== 'cold')
    return own.some((need) => need.cause.kind === cause.kind || need.cause.kind === 'drizzle');
  const comesOut = mayWait(day, garment, swaps);
  return own.some(
    ({ role, when, cause: { kind } }) =>
      ever(when) && ((role === 'layer' && kind === 'cold') || (role === 'descent' && comesOut)),
  );
}

/**
 * A core item that the plan has no use for goes on for a descent, if that is the coldest part of the
 * ride: its own reading may be halfway up a climb. Otherwise it is wanted where that reading put it.
 */
function coreNeed(day: Day, item: CoreItem, needs: readonly Need[], swaps: Swaps): Need[] {
  const { garment, reading } = item;
  const own = needs.filter(({ asked, leg }) => asked === garment && leg === 0);
  if (isInUse(day, item, own, swaps)) return [];

  // In the last minutes the plan has a reading for it, though that asks for nothing new.
  const late = own.find((need) => need.cause.kind === 'cold' && need.role === 'layer');
  const { cause } = late ?? item;
  const chill = coldest(day.legs[0]!.readings);
  const isForDescent = !late && cause.kind === 'cold' && chill.motion.ground === 'descent';
  if (isForDescent && mayWait(day, garment, swaps)) {
    const when = whenOn(day, 0, ({ first, last }) => first === chill || last === chill);
    return [needFor(garment, { role: 'descent', leg: 0, when, cause })];
  }
  const there = day.stretches.find(({ last }) => last.km >= reading.km);
  const allTheWay = cause.kind === 'cold' && day.steady[0];
  const when = whenOn(day, 0, (stretch) => allTheWay || stretch === there);
  const role = cause.kind === 'rain-chance' ? 'spare' : 'layer';
  return [needFor(garment, { role, leg: 0, when, cause })];
}

/** A vest or jacket that comes along anyway turns the drizzle, and goes on at a stop like any layer. */
function drizzleOnLayers(needs: readonly Need[]): Need[] {
  const isDrizzle = ({ part, role }: Need): boolean => part === 'drizzle' && role === 'shower';
  if (!needs.some(isDrizzle) || !needs.some(({ part }) => part === 'trunk')) return [...needs];
  return needs.flatMap((need) =>
    isDrizzle(need)
      ? [
          { ...need, role: 'spare', remark: undefined },
          { ...need, role: 'layer', remark: undefined, garment: 'vest', part: 'trunk' },
        ]
      : [need],
  );
}

/** All that the day asks for, and on which stretches. */
export function needsOf(day: Day, core: CoreList, owned: ReadonlySet<Garment>): Need[] {
  const swaps = practicalSwaps(day, core, owned);
  const asked: Need[] = [];
  for (const leg of day.legs.keys()) for (const rule of RULES) asked.push(...rule(day, leg));
  const listed = [...core.values()].flatMap((item) => coreNeed(day, item, asked, swaps));
  const wanted = [...asked.filter(({ when }) => ever(when)), ...listed];
  return madePractical(day, drizzleOnLayers(wanted), swaps, core, owned);
}
