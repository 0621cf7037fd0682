import {
  GARMENT_SLOTS,
  GARMENTS,
  instantOf,
  type Change,
  type Garment,
  type RecommendedItem,
  type Remark,
} from '@cwg/contracts';
import { lowest } from '../readings/readings';
import { bridgeBreaks } from './stops';
import { EASIER_WAYS } from './substitutes';
import { INSULATED_BELOW_C, isAwkward, staysOn } from './thresholds';
import type { Timeline } from './timeline';
import type { Outfit, Use } from './wardrobe';

export type KitItem = Omit<RecommendedItem, 'reason' | 'note'>;

export interface Kit {
  items: KitItem[];
  changes: Change[];
}

interface Context {
  timeline: Timeline;
  owned: ReadonlySet<Garment>;
  lowestEffectiveC: number;
}

function changesFor(item: Garment, uses: readonly Use[], timeline: Timeline): Change[] {
  if (staysOn(item)) return [];
  const certain = uses.filter(({ need }) => !need.ifRain);
  const ifRain = certain.length === 0;
  const counted = ifRain ? uses : certain;
  const worn = timeline.marks.map((_, at) => Number(counted.some(({ need }) => need.worn[at])));
  bridgeBreaks(timeline, worn, item);

  const changes: Change[] = [];
  timeline.marks.forEach(({ time, km }, index) => {
    const before = worn[index - 1] ?? (ifRain ? 0 : worn[0]);
    if (worn[index] === before) return;
    const action = worn[index] ? 'on' : 'off';
    changes.push({ at: instantOf(time), km, action, item, ...(ifRain && { ifRain }) });
  });
  return changes;
}

/** Which job explains the garment: core before extra, certain before possible, own before lent. */
function rank({ need, substitute }: Use): number {
  return (need.basis === 'core' ? 0 : 4) + (need.ifRain ? 2 : 0) + (substitute ? 1 : 0);
}

function itemFor(item: Garment, uses: readonly Use[], keptOn: boolean, context: Context): KitItem {
  const main = lowest(uses, rank);
  const packOnly = !staysOn(item) && uses.every(({ need }) => need.packOnly);
  const standIns = uses.filter(
    (use) => use.substitute && (use === main || use.need.basis === 'core'),
  );

  const remarks: Remark[] = standIns.map(({ need, substitute }) => ({
    kind: 'substitute',
    of: need.garment,
    with: substitute!.garments.filter((garment) => garment !== item),
    fit: substitute!.fit,
  }));
  if (main.need.remark && !main.substitute) remarks.push(main.need.remark);
  // Without this, a stop at a summit would not match the reason, which names another place.
  const descent = uses.find(({ need }) => need.cause.kind === 'descent')?.need.cause;
  if (descent?.kind === 'descent' && main.need.cause.kind !== 'descent' && !keptOn) {
    remarks.push({ kind: 'also-descending', feelsLikeC: descent.feel.feelsLikeC });
  }
  const whyKeptOn = [main, ...uses].find(({ need }) => need.remarkIfKeptOn)?.need.remarkIfKeptOn;
  if (packOnly && keptOn && whyKeptOn) remarks.push(whyKeptOn);
  if (packOnly && isAwkward(item)) {
    const owned = EASIER_WAYS[item]?.find((way) => way.every((one) => context.owned.has(one)));
    remarks.push({ kind: 'easier-way', instead: [...(owned ?? [])] });
  }
  const insulates = item === 'jacket' || item === 'full-gloves';
  if (insulates && context.lowestEffectiveC < INSULATED_BELOW_C)
    remarks.push({ kind: 'insulated' });

  return {
    slot: GARMENT_SLOTS[item],
    item,
    packOnly,
    basis: main.need.basis,
    ...(standIns[0] && { replaces: standIns[0].need.garment }),
    cause: main.need.cause,
    remarks,
  };
}

/** Lists each garment once, with the changes that all its jobs add up to. */
export function listKit({ uses }: Outfit, context: Context): Kit {
  const kit: Kit = { items: [], changes: [] };
  for (const garment of GARMENTS) {
    const jobs = uses.get(garment);
    if (!jobs) continue;
    const changes = changesFor(garment, jobs, context.timeline);
    kit.items.push(itemFor(garment, jobs, changes.length === 0, context));
    kit.changes.push(...changes);
  }
  const offFirst = ({ action }: Change): number => Number(action === 'on');
  kit.changes.sort((a, b) => a.km - b.km || offFirst(a) - offFirst(b));
  return kit;
}

/** An item whose first change is "on" starts in a pocket; any other is worn from the start. */
export function startsInPocket(item: Garment, changes: readonly Change[]): boolean {
  return changes.find((change) => change.item === item)?.action === 'on';
}
