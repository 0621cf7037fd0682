import { GARMENTS, instantOf, type Change, type Garment } from '@cwg/contracts';
import { TRAITS } from '../../garments/traits';
import { ever, type Day, type When } from '../day';
import type { Outfit, Wearing } from './dress';
import { isClothing } from './wearing';

const POCKETS_HOLD = 4;

export interface PlannedChange extends Change {
  item: Garment;
}

function landmarkAt({ stretches }: Day, place: number): Change['landmark'] {
  const { pauseMin, setsOff, isDescent } = stretches[place]!;
  if (pauseMin > 0) return 'pause';
  if (setsOff || isDescent === stretches[place - 1]!.isDescent) return undefined;
  return isDescent ? 'top' : 'bottom';
}

function changeAt(day: Day, place: number, item: Garment, action: Change['action']): PlannedChange {
  const { first, leg } = day.stretches[place]!;
  return {
    at: instantOf(first.time),
    km: first.km,
    action,
    item,
    landmark: landmarkAt(day, place),
    rideHome: leg > 0 || undefined,
  };
}

/** Whether the spell for which a garment goes on here has a use for it off the descents too. */
function staysOn({ stretches }: Day, { worn, asLayer, forRain }: Wearing, place: number): boolean {
  for (let at = place; worn[at] && stretches[at]!.leg === stretches[place]!.leg; at++) {
    if (!stretches[at]!.isDescent && (asLayer?.[at] || forRain?.[at])) return true;
  }
  return false;
}

/** What goes on and comes off at the start of a stretch. */
export function changesAt(day: Day, { wearing }: Outfit, place: number): PlannedChange[] {
  const changes: PlannedChange[] = [];
  wearing.forEach((own, item) => {
    const { worn, asLayer, forRain } = own;
    const isOn = worn[place]!;
    if (isOn === worn[place - 1]) return;
    const follows = (when: When | undefined): boolean =>
      when?.[place] === isOn && when[place - 1] !== isOn;
    const change = changeAt(day, place, item, isOn ? 'on' : 'off');
    const isNewLeg = day.stretches[place]!.leg !== day.stretches[place - 1]!.leg;
    changes.push(change);
    if (follows(asLayer) || isNewLeg) return;
    change[follows(forRain) ? 'forRain' : 'forDescent'] = true;
    if (change.forDescent && staysOn(day, own, place)) change.staysOn = true;
  });
  const order = ({ action, item }: PlannedChange): number =>
    (action === 'on' ? GARMENTS.length : 0) + GARMENTS.indexOf(item);
  return changes.sort((a, b) => order(a) - order(b));
}

/** In ride order. A spare has one change, where it would first be wanted. */
export function changesOf(day: Day, outfit: Outfit): PlannedChange[] {
  const spares = [...outfit.wearing]
    .filter(([, { worn }]) => !ever(worn))
    .map(([item]) => {
      const jobs = outfit.jobs.filter(({ garments }) => garments.includes(item));
      return { item, place: Math.min(...jobs.map(({ need }) => need.when.indexOf(true))) };
    });
  const changes: PlannedChange[] = [];
  for (let place = 0; place < day.stretches.length; place++) {
    if (place > 0) changes.push(...changesAt(day, outfit, place));
    for (const spare of spares) {
      if (spare.place !== place) continue;
      changes.push({ ...changeAt(day, place, spare.item, 'on'), ifRain: true });
    }
  }
  return changes;
}

/** Whether a place has changes, but none that a rider would pull over for. */
export function isNotWorthAStop(changes: readonly PlannedChange[]): boolean {
  return (
    changes.length > 0 &&
    changes.every(({ item, forDescent }) => !forDescent && !TRAITS[item].bother)
  );
}

export function needsBag({ stretches }: Day, { wearing }: Outfit): boolean {
  const clothes = [...wearing].filter(([garment]) => isClothing(garment));
  return stretches.some((_, index) => {
    let carried = 0;
    for (const [garment, { worn }] of clothes) {
      // Overshoes can be stuffed into a pocket, but a second set of clothes cannot.
      if (!worn[index])
        carried += TRAITS[garment].pocket || TRAITS[garment].changes === 'once' ? 1 : Infinity;
    }
    return carried > POCKETS_HOLD;
  });
}

/** An item whose first change is "on" starts in a pocket; any other is worn from the start. */
export function startsInPocket(item: string, changes: readonly Change[]): boolean {
  return changes.find((change) => change.item === item)?.action === 'on';
}
