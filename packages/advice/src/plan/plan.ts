import type { Garment } from '@cwg/contracts';
import type { LegReadings } from '../readings/leg-readings';
import { coreList } from './1-core-list/core-list';
import { needsOf } from './2-needs/needs';
import { chooseStops } from './3-stops/stops';
import {
  changesAt,
  changesOf,
  isNotWorthAStop,
  needsBag,
  type PlannedChange,
} from './4-wardrobe/changes';
import { dress, type Dressing, type Outfit } from './4-wardrobe/dress';
import { listItems, type PlannedItem } from './4-wardrobe/items';
import { withRemarks } from './4-wardrobe/remarks';
import { dayOf, type Day, type When } from './day';

export interface Plan {
  items: PlannedItem[];
  changes: PlannedChange[];
  /** What the ride asks for, and the rider has nothing fit for. */
  missing: Garment[];
  takeBag: boolean;
}

/** How often the stops are chosen afresh, before an idle one is simply ridden past. */
const MOST_ATTEMPTS = 3;

/** A descent or a substitute can leave a stop with only small things to change. */
function idleStop(day: Day, outfit: Outfit, stops: When): number {
  return stops.findIndex(
    (isStop, place) =>
      isStop && !day.stretches[place]!.setsOff && isNotWorthAStop(changesAt(day, outfit, place)),
  );
}

function stopAndDress(dressing: Dressing): Outfit {
  const { day, needs, owned } = dressing;
  const ruledOut: number[] = [];
  let stops = chooseStops(day, needs, owned, ruledOut);
  for (;;) {
    const outfit = dress(dressing, stops);
    const idle = idleStop(day, outfit, stops);
    if (idle < 0) return outfit;
    ruledOut.push(idle);
    stops =
      ruledOut.length < MOST_ATTEMPTS
        ? chooseStops(day, needs, owned, ruledOut)
        : stops.map((isStop, place) => isStop && place !== idle);
  }
}

/** What to wear and carry, and where to change: core list, needs, stops, wardrobe. */
export function planFor(legs: readonly LegReadings[], ownedItems: readonly Garment[]): Plan {
  const day = dayOf(legs);
  const owned = new Set(ownedItems);

  const core = coreList(legs[0]!.samples);
  const needs = needsOf(day, core, owned);
  const outfit = stopAndDress({ day, core, needs, owned });

  const changes = changesOf(day, outfit);
  const listing = { day, core, needs, owned, outfit, changes };
  const { items, missing } = listItems(listing);
  return { items: withRemarks(items, listing), changes, missing, takeBag: needsBag(day, outfit) };
}
