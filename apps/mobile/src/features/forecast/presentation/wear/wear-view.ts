import { startsInPocket, wordAdvice, type Figures } from '@cwg/advice';
import { slotSchema, type Change, type Forecast, type RecommendedItem } from '@cwg/contracts';
import { garmentList } from '@/localization/garments';
import { strings } from '@/localization/strings';

const words = strings.wear;

export interface ItemView extends RecommendedItem {
  /** Its first change, such as "off at 10:20". */
  timing: string | null;
  carried: keyof typeof words.packingGroups;
}

export interface ItemGroup {
  title: string;
  items: ItemView[];
}

export interface StopView {
  km: number;
  time: string;
  lines: string[];
}

export interface WearView {
  cautions: string[];
  bySlot: ItemGroup[];
  byPacking: ItemGroup[];
  stops: StopView[];
}

function stopsOf(changes: readonly Change[], figures: Figures): StopView[] {
  const certain = changes.filter(({ ifRain }) => !ifRain);
  return [...new Set(certain.map(({ at }) => at))].map((at) => {
    const here = certain.filter((change) => change.at === at);
    const lines = (['off', 'on'] as const).flatMap((action) => {
      const items = here.filter((change) => change.action === action).map(({ item }) => item);
      return items.length > 0 ? [words.stop[action](garmentList(items))] : [];
    });
    return { km: here[0]!.km, time: figures.time(at), lines };
  });
}

/** Words the stored causes afresh, in today's units and on this device's clock. */
export function wearView({ recommendation }: Forecast, figures: Figures): WearView {
  const hazards = recommendation.cautions.map(({ cause }) => cause);
  const { items, changes, cautions } = wordAdvice({ ...recommendation, hazards }, figures);

  const views = items.map((item): ItemView => {
    const first = changes.find((change) => change.item === item.item);
    const timing =
      first && (first.ifRain ? words.ifRain : words.change[first.action](figures.time(first.at)));
    const carried = startsInPocket(item.item, changes)
      ? 'pocket'
      : first || item.packOnly
        ? 'later'
        : 'always';
    return { ...item, timing: timing ?? null, carried };
  });
  const grouped = <Key extends string>(
    keys: readonly Key[],
    titles: Record<Key, string>,
    keyOf: (item: ItemView) => Key,
  ): ItemGroup[] =>
    keys
      .map((key) => ({ title: titles[key], items: views.filter((item) => keyOf(item) === key) }))
      .filter((group) => group.items.length > 0);

  return {
    cautions: cautions.map(({ message }) => message),
    bySlot: grouped(slotSchema.options, words.slots, ({ slot }) => slot),
    byPacking: grouped(
      ['pocket', 'later', 'always'],
      words.packingGroups,
      ({ carried }) => carried,
    ),
    stops: stopsOf(changes, figures),
  };
}
