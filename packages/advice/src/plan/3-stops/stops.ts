import { MINUTE_MS, type Garment } from '@cwg/contracts';
import type { Need } from '../2-needs/need';
import { QUIET_ENDS_MIN } from '../2-needs/warmth';
import { type Day, type When } from '../day';
import { laddersOf, overdressingFrom } from './overdressing';

const MINUTES_PER_STOP = 120;
/** What a stop must save, in degree-minutes of being overdressed. */
const STOP_PRICE = 150;
/** At a summit, at the foot of a descent or where a rain shell changes, the rider is stopping anyway. */
const HANDY_STOP_PRICE = 60;
const QUIET_MS = QUIET_ENDS_MIN * MINUTE_MS;

/** The cheapest way found to a place, with a given number of stops. */
interface Way {
  cost: number;
  place: number;
  before?: Way;
}

function priceAt({ stretches }: Day, place: number, needs: readonly Need[]): number {
  const [before, after] = [stretches[place - 1]!, stretches[place]!];
  // Nothing comes off for a descent, and what goes on at its top is no stop.
  if (after.isDescent) return Infinity;
  const isHandy =
    before.isDescent ||
    (before.last.motion.ground === 'climb' && after.last.motion.ground !== 'climb') ||
    needs.some(({ role, when }) => role === 'shower' && when[place] !== when[place - 1]);
  return isHandy ? HANDY_STOP_PRICE : STOP_PRICE;
}

/** The places, as indexes of the stretches that start there, at which this leg stops to change. */
function stopsOnLeg(
  day: Day,
  leg: number,
  needs: readonly Need[],
  owned: ReadonlySet<Garment>,
  ruledOut: readonly number[],
): number[] {
  const ladders = laddersOf(day, leg, needs, owned);
  const { stretches } = day;
  const start = stretches.findIndex((stretch) => stretch.leg === leg);
  const end = start + day.legs[leg]!.stretches.length;
  // Stops cannot save more than riding without any would cost.
  const mostStops = Math.min(
    Math.ceil(day.legs[leg]!.leg.ridingMin / MINUTES_PER_STOP),
    Math.floor(overdressingFrom(ladders, start, end)[end]! / HANDY_STOP_PRICE),
  );
  if (mostStops === 0) return [];
  const isFree = (place: number): boolean => place === end || stretches[place]!.setsOff;
  const prices = Array.from({ length: end + 1 }, (_, place) =>
    place <= start || isFree(place) ? 0 : priceAt(day, place, needs),
  );

  for (const place of ruledOut) prices[place] = Infinity;

  // ways[place][stops], filled in ride order.
  const ways = prices.map((): (Way | undefined)[] => []);
  ways[start] = [{ cost: 0, place: start }];
  for (let from = start; from < end; from++) {
    if (ways[from]!.length === 0) continue;
    const costs = overdressingFrom(ladders, from, end);
    for (let to = from + 1; to <= end; to++) {
      const free = isFree(to);
      const isTooSoon = stretches[to - 1]!.last.time - stretches[from]!.first.time <= QUIET_MS;
      if (prices[to] !== Infinity && (!isTooSoon || (free && isFree(from)))) {
        extend(ways[from]!, ways[to]!, to, costs[to]! + prices[to]!, free ? 0 : 1, mostStops);
      }
      if (free) break;
    }
  }

  const places: number[] = [];
  const finishes = ways[end]!.filter((way) => way !== undefined);
  let way: Way | undefined = finishes.reduce((best, one) => (one.cost < best.cost ? one : best));
  for (; way; way = way.before) if (!isFree(way.place)) places.push(way.place);
  return places;
}

function extend(
  from: readonly (Way | undefined)[],
  to: (Way | undefined)[],
  place: number,
  addedCost: number,
  addedStops: number,
  mostStops: number,
): void {
  for (let stops = 0; stops < from.length && stops + addedStops <= mostStops; stops++) {
    const before = from[stops];
    if (!before) continue;
    const cost = before.cost + addedCost;
    if (cost < (to[stops + addedStops]?.cost ?? Infinity)) {
      to[stops + addedStops] = { cost, place, before };
    }
  }
}

/**
 * Marks the stretches at whose start layers may change. Between two such places the rider wears
 * what is warm enough all the way, and the stops minimise time overdressed plus a price for each.
 */
export function chooseStops(
  day: Day,
  needs: readonly Need[],
  owned: ReadonlySet<Garment>,
  ruledOut: readonly number[],
): When {
  const stops = day.legs.flatMap((_, leg) => stopsOnLeg(day, leg, needs, owned, ruledOut));
  return day.stretches.map(({ setsOff }, place) => setsOff || stops.includes(place));
}
