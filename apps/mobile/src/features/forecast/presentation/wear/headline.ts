import { garmentName, inWords, isWet, RAIN, startsInPocket, type Figures } from '@cwg/advice';
import type { Forecast, Garment, Recommendation } from '@cwg/contracts';
import { capitalised } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { ridePoints, temperatureRange, type RidePoint } from '../ride-points';

const words = strings.wear;

/** What a riding partner says first: the outer layer, the legs, then the arms. */
const TELLING: readonly (readonly Garment[])[] = [
  ['rain-jacket', 'jacket', 'vest', 'packable-vest', 'jersey'],
  ['tights', 'leg-warmers', 'knee-warmers', 'shorts'],
  ['long-sleeve-jersey', 'arm-warmers'],
];

export interface Outfit {
  title: string;
  worn: Garment[];
  /** Worn, but not in the title. */
  others: Garment[];
  pocketed: Garment[];
}

export function outfitAtStart({ items, changes }: Recommendation): Outfit {
  const all = items.map(({ item }) => item);
  const pocketed = all.filter((item) => startsInPocket(item, changes));
  const worn = all.filter((item) => !pocketed.includes(item));
  const told = TELLING.flatMap((group) => group.find((garment) => worn.includes(garment)) ?? []);
  const names = told.map((item) =>
    item === 'long-sleeve-jersey' ? words.longSleeves : garmentName(item),
  );
  return {
    title: capitalised(inWords(names)) || words.nothingOwned,
    worn,
    others: worn.filter((item) => !told.includes(item)),
    pocketed,
  };
}

function rainOutlook(points: readonly RidePoint[], figures: Figures): string {
  const wet = points.find(isWet);
  if (wet) return wet.km === 0 ? words.rainAtStart : words.rainFrom(figures.time(wet.at));
  const chance = Math.max(...points.map(({ precipProbPct }) => precipProbPct));
  return chance >= RAIN.possiblePct ? words.rainChance(chance) : words.dry;
}

/** Such as "Feels like 4 to 14 °C · rain from 10:40". */
export function weatherLine(forecast: Forecast, figures: Figures): string {
  const points = ridePoints(forecast);
  const feels = points.map(({ feelsLikeC }) => feelsLikeC);
  const descending = Math.min(
    ...forecast.recommendation.items.flatMap(({ cause, remarks }) => [
      cause.kind === 'descent' ? cause.feel.feelsLikeC : Infinity,
      ...remarks.map((remark) =>
        remark.kind === 'also-descending' ? remark.feelsLikeC : Infinity,
      ),
    ]),
  );
  const colder = descending <= Math.min(...feels) - 1;
  return [
    words.feels(temperatureRange(feels, figures)),
    ...(colder ? [words.onDescents(figures.of('temperature', descending))] : []),
    rainOutlook(points, figures),
  ].join(' · ');
}
