import { wordAdvice, type Figures } from '@cwg/advice';
import {
  slotSchema,
  type Caution,
  type Change,
  type Recommendation,
  type RecommendedItem,
} from '@cwg/contracts';
import { strings } from '@/localization/strings';
import { stopsView, type StopView } from './stops-view';

const words = strings.wear;

type Packing = keyof typeof words.packingGroups;

export interface ItemView extends RecommendedItem {
  /** Its first change, such as "off at 10:20". */
  timing: string | null;
  packing: Packing;
}

export interface ItemGroup {
  title: string;
  items: ItemView[];
}

export interface WearView {
  /** Those that advise against riding, those to heed, and quiet lines. */
  cautions: Record<'grave' | 'plain' | 'quiet', string[]>;
  bySlot: ItemGroup[];
  byPacking: ItemGroup[];
  stops: StopView[];
}

function timingOf({ cause }: RecommendedItem, first: Change, figures: Figures): string | null {
  if (first.rideHome) return first.action === 'on' ? words.homeOnly : null;
  if (first.ifRain) {
    // A jacket that is only carried through sure rain is for getting cold, not for getting wet.
    return cause && 'precipMmH' in cause && cause.kind !== 'rain' ? words.ifRain : words.inCase;
  }
  if (first.forDescent && first.action === 'on' && !first.staysOn) {
    return words.forDescents;
  }
  return words.change[first.action](figures.time(first.at));
}

function packingOf({ coveredBy }: RecommendedItem, first: Change | undefined): Packing {
  if (coveredBy) return 'covered';
  if (!first) return 'always';
  if (first.action === 'off') return 'later';
  return first.rideHome ? 'home' : 'pocket';
}

function toneOf({ kind, againstRiding }: Caution): keyof WearView['cautions'] {
  return againstRiding ? 'grave' : kind === 'no-heights' ? 'quiet' : 'plain';
}

/** Words the stored causes afresh, in today's units and clock. The card says the everyday version. */
export function wearView(stored: Recommendation, figures: Figures): WearView {
  const forRows = stored.items.map((item) => ({
    ...item,
    remarks: item.remarks?.filter(({ kind }) => kind !== 'everyday'),
  }));
  const { items, changes, cautions } = wordAdvice({ ...stored, items: forRows }, figures);

  const views = items.map((item): ItemView => {
    const first = changes.find((change) => change.item === item.item);
    const timing = first ? timingOf(item, first, figures) : null;
    return { ...item, timing, packing: packingOf(item, first) };
  });
  const grouped = <Key extends string>(
    keys: readonly Key[],
    titles: Record<Key, string>,
    keyOf: (item: ItemView) => Key,
  ): ItemGroup[] =>
    keys
      .map((key) => ({
        title: titles[key],
        items: views
          .filter((item) => keyOf(item) === key)
          .sort((a, b) => Number(!!a.coveredBy) - Number(!!b.coveredBy)),
      }))
      .filter((group) => group.items.length > 0);
  const messages = (tone: keyof WearView['cautions']): string[] =>
    cautions.filter((caution) => toneOf(caution) === tone).map(({ message }) => message);

  return {
    cautions: { grave: messages('grave'), plain: messages('plain'), quiet: messages('quiet') },
    bySlot: grouped(slotSchema.options, words.slots, ({ slot }) => slot),
    byPacking: grouped(
      ['pocket', 'home', 'later', 'always', 'covered'],
      words.packingGroups,
      ({ packing }) => packing,
    ),
    stops: stopsView(changes, figures),
  };
}
