import type { Garment } from '@cwg/contracts';
import { TRAITS } from '../../garments/traits';
import type { CoreItem, CoreList } from '../1-core-list/core-list';
import { ever, whenOn, type Day } from '../day';
import { inCaseNeeds } from './in-case';
import { needFor, type Need } from './need';
import { madePractical, practicalSwaps, type Swaps } from './practical';
import { rainShellNeeds } from './rain-shells';
import { sunAndDarkNeeds } from './sun-and-dark';
import { isSteady, warmthNeeds } from './warmth';
import { wetColdNeeds } from './wet-cold';

const RULES = [warmthNeeds, rainShellNeeds, wetColdNeeds, inCaseNeeds, sunAndDarkNeeds];

/** Whether the ride clock has a use for a core item, or for what is practical in its place. */
function isInUse(
  day: Day,
  { garment, cause }: CoreItem,
  own: readonly Need[],
  swaps: Swaps,
): boolean {
  if (cause.kind !== 'cold')
    return own.some((need) => need.cause.kind === cause.kind || need.cause.kind === 'drizzle');
  const comesOut = (TRAITS[garment].pocket || !!swaps[garment]) && !isSteady(day.legs[0]!);
  return own.some(
    ({ role, when, cause: { kind } }) =>
      ever(when) && ((role === 'layer' && kind === 'cold') || (role === 'descent' && comesOut)),
  );
}

/** A core item that the plan has no use for is wanted where its own reading put it. */
function coreNeed(day: Day, item: CoreItem, needs: readonly Need[], swaps: Swaps): Need[] {
  const { garment, reading } = item;
  const own = needs.filter(({ asked, leg }) => asked === garment && leg === 0);
  if (isInUse(day, item, own, swaps)) return [];

  // In the last minutes the plan has a reading for it, though that asks for nothing new.
  const { cause } = own.find((need) => need.cause.kind === 'cold' && need.role === 'layer') ?? item;
  const there = day.stretches.find(({ last }) => last.km >= reading.km);
  const allTheWay = cause.kind === 'cold' && isSteady(day.legs[0]!);
  const when = whenOn(day, 0, (stretch) => allTheWay || stretch === there);
  const role = cause.kind === 'rain-chance' ? 'spare' : 'layer';
  return [needFor(garment, { role, leg: 0, when, cause })];
}

/** A vest or jacket that comes along anyway turns the drizzle, and goes on at a stop like any layer. */
function drizzleOnLayers(needs: readonly Need[]): Need[] {
  if (!needs.some(({ part }) => part === 'trunk')) return [...needs];
  return needs.flatMap((need) =>
    need.part === 'drizzle' && need.role === 'shower'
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
  const asked = day.legs.flatMap((_, leg) => RULES.flatMap((rule) => rule(day, leg)));
  const listed = [...core.values()].flatMap((item) => coreNeed(day, item, asked, swaps));
  const wanted = [...asked.filter(({ when }) => ever(when)), ...listed];
  return madePractical(day, drizzleOnLayers(wanted), swaps, core, owned);
}
