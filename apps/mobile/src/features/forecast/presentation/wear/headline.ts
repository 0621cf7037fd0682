import {
  capitalised,
  inWords,
  RAIN,
  remarkInWords,
  showerName,
  startsInPocket,
  type Figures,
} from '@cwg/advice';
import type { ForecastLeg, Garment, Recommendation, RecommendedItem } from '@cwg/contracts';
import { itemName } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { outlookOf, temperatureRange } from '../ride-points';

const words = strings.wear;
const MOST_TOLD = 3;

/** What a riding partner says first. Each line gives its first garment that is worn. */
const TELLING: readonly (readonly Garment[])[] = [
  ['jacket', 'vest', 'rain-jacket', 'packable-vest', 'jersey'],
  ['rain-jacket'],
  ['tights', 'leg-warmers', 'knee-warmers', 'shorts'],
  ['full-gloves', 'long-sleeve-jersey', 'arm-warmers'],
];

export interface Outfit {
  title: string;
  worn: string[];
  /** Worn, but not in the title. */
  others: string[];
  pocketed: string[];
  forRideHome: string[];
}

export function outfitAtStart({ items, changes }: Recommendation): Outfit {
  const taken = items.filter(({ coveredBy }) => !coveredBy);
  const carried = taken.filter(({ item }) => startsInPocket(item, changes));
  const worn = taken.filter((item) => !carried.includes(item));
  const firstWorn = (line: readonly Garment[]): RecommendedItem[] =>
    line.flatMap((garment) => worn.filter(({ item }) => item === garment)).slice(0, 1);
  const told = [...new Set(TELLING.flatMap(firstWorn))].slice(0, MOST_TOLD);
  // A weight is said once: "Winter jacket, tights and full gloves".
  const names = told.map((item, index) =>
    item.item === 'long-sleeve-jersey'
      ? words.longSleeves
      : itemName(index === 0 ? item : { item: item.item }),
  );
  const isForHome = ({ item }: RecommendedItem): boolean =>
    !!changes.find((change) => change.item === item)?.rideHome;
  const idsOf = (some: RecommendedItem[]): string[] => some.map(({ item }) => item);
  return {
    title: capitalised(inWords(names)) || words.nothingOwned,
    worn: idsOf(worn),
    others: idsOf(worn.filter((item) => !told.includes(item))),
    pocketed: idsOf(carried.filter((item) => !isForHome(item))),
    forRideHome: idsOf(carried.filter(isForHome)),
  };
}

/** For a short ride, what will do without any cycling kit. */
export function everydayLine({ items }: Recommendation, figures: Figures): string | undefined {
  const remark = items
    .flatMap(({ remarks = [] }) => remarks)
    .find(({ kind }) => kind === 'everyday');
  return remark && remarkInWords('jersey', remark, figures);
}

function rainLine(leg: ForecastLeg, figures: Figures): string {
  const { showers, precipProbPct } = outlookOf(leg);
  const shower = showers.find(({ light }) => !light) ?? showers[0];
  if (!shower)
    return precipProbPct >= RAIN.possiblePct ? words.rainChance(precipProbPct) : words.dry;
  const name = showerName(shower).toLowerCase();
  return shower.from === leg.startAt
    ? words.rainAtStart(name)
    : words.rainFrom(name, figures.time(shower.from));
}

/** Such as "Feels like 4 to 14 °C · rain from 10:40". */
export function weatherLine(leg: ForecastLeg, figures: Figures): string {
  const { feels, descentC = Infinity } = outlookOf(leg);
  const values = feels.map(([, feelsLikeC]) => feelsLikeC);
  const colder = descentC <= Math.min(...values) - 1;
  return [
    words.feels(temperatureRange(values, figures)),
    ...(colder ? [words.onDescents(figures.of('temperature', descentC))] : []),
    rainLine(leg, figures),
  ].join(' · ');
}
