import { capitalised, inWords, startsInPocket, type Figures } from '@cwg/advice';
import { instantOf, type Forecast, type ForecastLeg, type RecommendedItem } from '@cwg/contracts';
import { itemName } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { outlookOf } from '../ride-points';

const words = strings.whatChanged;
/** Less than this is the ordinary drift between two model runs. */
const NOTABLE_C = 1.5;
const DAYS_IN_WEEK = 7;

function legsOf(forecast: Forecast): ForecastLeg[] {
  return forecast.rideHome ? [forecast, forecast.rideHome] : [forecast];
}

function meanFeelC(legs: readonly ForecastLeg[]): number {
  const feels = legs.flatMap(({ start, samples }) => [start, ...samples]);
  return feels.reduce((sum, { feelsLikeC }) => sum + feelsLikeC, 0) / feels.length;
}

/** Each leg counts 1 for light rain and 2 for rain. */
function wetnessOf(legs: readonly ForecastLeg[]): number {
  return legs
    .map((leg) => Math.max(0, ...outlookOf(leg).showers.map(({ light }) => (light ? 1 : 2))))
    .reduce((sum, wetness) => sum + wetness);
}

function weatherShifts(before: readonly ForecastLeg[], after: readonly ForecastLeg[]): string[] {
  const warmerC = meanFeelC(after) - meanFeelC(before);
  const wetter = wetnessOf(after) - wetnessOf(before);
  return [
    ...(Math.abs(warmerC) >= NOTABLE_C ? [warmerC > 0 ? words.warmer : words.colder] : []),
    ...(wetter !== 0 ? [wetter > 0 ? words.wetter : words.drier] : []),
  ];
}

type Taken = RecommendedItem & { pocketed: boolean };

function takenOn({ recommendation: { items, changes } }: Forecast): Taken[] {
  return items
    .filter(({ coveredBy }) => !coveredBy)
    .map((item) => ({ ...item, pocketed: startsInPocket(item.item, changes) }));
}

function clothesChanges(earlier: Forecast, later: Forecast): string[] {
  const [before, after] = [takenOn(earlier), takenOn(later)];
  const wasAs = (now: Taken): Taken | undefined =>
    before.find(({ item, weight }) => item === now.item && weight === now.weight);
  const isIn = (list: Taken[], { item }: Taken): boolean => list.some((one) => one.item === item);
  const groups = [
    [words.add, after.filter((item) => !isIn(before, item))],
    [words.switchTo, after.filter((item) => isIn(before, item) && !wasAs(item) && item.weight)],
    [words.lighter, after.filter((item) => isIn(before, item) && !wasAs(item) && !item.weight)],
    [words.startIn, after.filter((item) => !item.pocketed && wasAs(item)?.pocketed)],
    [words.pocket, after.filter((item) => item.pocketed && wasAs(item)?.pocketed === false)],
    [words.leave, before.filter((item) => !isIn(after, item))],
  ] as const;
  return groups.flatMap(([say, items]) =>
    items.length > 0 ? say(inWords(items.map(itemName))) : [],
  );
}

/** The rider is already out, so all that matters is what they did not bring. */
function missingForRideHome(earlier: Forecast, later: Forecast): string[] {
  const brought = new Set(earlier.recommendation.items.map(({ item }) => item));
  const missing = takenOn(later).filter(({ item }) => !brought.has(item));
  return missing.length > 0 ? [words.addIfYouCan(inWords(missing.map(itemName)))] : [];
}

/** When the earlier forecast was made, after "than" and after "since". */
function whenMade({ createdAt }: Forecast, now: number, figures: Figures): [string, string] {
  const daysAgo = figures.daysBetween(createdAt, instantOf(now));
  if (daysAgo <= 0) return [words.at(figures.clockTime(createdAt)), figures.clockTime(createdAt)];
  if (daysAgo === 1) return [words.yesterday, words.yesterday];
  const day = figures.day(createdAt, daysAgo < DAYS_IN_WEEK ? 'dddd' : 'D MMMM');
  return [words.on(day), day];
}

/** Such as "Colder than on Thursday: add full gloves." The figures are on the phone's clock. */
export function whatChanged(
  earlier: Forecast,
  later: Forecast,
  now: number,
  figures: Figures,
): string {
  const homeOnly = earlier.startAt !== later.startAt;
  const shifts = weatherShifts(legsOf(earlier).slice(homeOnly ? 1 : 0), legsOf(later));
  const clothes = (homeOnly ? missingForRideHome : clothesChanges)(earlier, later).join('; ');
  const known = new Set(earlier.recommendation.cautions.map(({ kind }) => kind));
  const newCaution = later.recommendation.cautions.some(({ kind }) => !known.has(kind));
  const [than, since] = whenMade(earlier, now, figures);
  const otherPreferences =
    (earlier.preferencesKey ?? later.preferencesKey) !== later.preferencesKey;

  const sentence = (): string => {
    if (shifts.length > 0) {
      return words.weather(capitalised(inWords(shifts)), than, clothes || words.sameClothes);
    }
    if (clothes) return otherPreferences ? words.preferences(clothes) : words.since(since, clothes);
    return newCaution ? words.since(since, words.sameClothes) : words.nothing(since);
  };
  return newCaution ? `${sentence()} ${words.newCaution}` : sentence();
}
