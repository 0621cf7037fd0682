import { RAIN, showersInWords, wetness, type Figures } from '@cwg/advice';
import { instantOf, type ForecastLeg } from '@cwg/contracts';
import { strings } from '@/localization/strings';
import { scale } from '../plotting';
import { outlookOf, ridePoints } from '../ride-points';

const words = strings.weather;
/** The start is a moment, so its bar is given this much of the first segment. */
const START_SHARE = 0.25;

export interface RainBar {
  fromKm: number;
  toKm: number;
  precipMmH: number;
  likely: boolean;
}

/** The same showers as the Wear tab tells of. */
export function rainSummary(leg: ForecastLeg, figures: Figures): string {
  const { showers, precipProbPct } = outlookOf(leg);
  const sentences = [false, true].flatMap((light) => {
    const alike = showers.filter((shower) => shower.light === light);
    return alike.length > 0 ? `${showersInWords(alike, figures)}.` : [];
  });
  if (sentences.length > 0) return sentences.join(' ');
  if (precipProbPct >= RAIN.possiblePct) return words.possible(precipProbPct);
  return precipProbPct > 0 ? words.noRain(precipProbPct) : words.dry;
}

/** Each bar spans its own segment, as its colour does on the map. Dry segments have none. */
export function rainBars({ start, segments, samples }: ForecastLeg): RainBar[] {
  const startKm = segments[0]!.endKm * START_SHARE;
  const isOwnBar = wetness(start) !== wetness(samples[0]!);
  const spans = segments.map(({ startKm: fromKm, endKm: toKm, index }) => ({
    fromKm: index === 0 && isOwnBar ? startKm : fromKm,
    toKm,
    rain: samples[index]!,
  }));
  return [...(isOwnBar ? [{ fromKm: 0, toKm: startKm, rain: start }] : []), ...spans]
    .filter(({ rain }) => wetness(rain) !== 'dry' && rain.precipMmH > 0)
    .map(({ rain, ...span }) => ({
      ...span,
      precipMmH: rain.precipMmH,
      likely: wetness(rain) !== 'possible',
    }));
}

/** The ETA at a distance, between those of the segments' ends. */
export function etaAt(leg: ForecastLeg, km: number): string {
  const points = ridePoints(leg);
  const next = Math.max(
    1,
    points.findIndex((point) => point.km >= km),
  );
  const [from, to] = [points[next - 1]!, points[next]!];
  return instantOf(scale([from.km, to.km], [Date.parse(from.at), Date.parse(to.at)])(km));
}
