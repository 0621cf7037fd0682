import { HOUR_MS, instantOf, type Effort, type Hazard } from '@cwg/contracts';
import { highest, lowest } from '../readings/extremes';
import { heatIndexC } from '../readings/heat-index';
import { minutesWhere, type RoadReadings } from '../readings/leg-readings';
import { isLikely, isSnow, isSoaking, likelyMmH, RAIN } from '../readings/rain';
import { crosswindKmh, type Reading } from '../readings/reading';
import type { Moment, Surroundings } from '../readings/surroundings';
import { round } from '../round';

export const WIND = {
  strongKmh: 40,
  strongGustKmh: 60,
  severeKmh: 60,
  severeGustKmh: 80,
  acrossKmh: 30,
} as const;
const ICE = { upToC: 3, afterFrostUpToC: 5, frostUpToC: 0, frostHours: 6, rainHours: 12 } as const;
const FROSTBITE_UP_TO_C = -27;
const WET_COLD = { belowC: 12, forMin: 60 } as const;
const HEAT_FROM_C: Record<Effort, number> = { easy: 32, moderate: 32, hard: 30 };
/** In cooler air, no humidity lifts the heat index to a caution. */
const HEAT_INDEX_FROM_C = 26;

type Exposure = RoadReadings & Pick<Surroundings, 'waiting'>;
type Rule = (leg: Exposure, effort: Effort) => Hazard | undefined;

const wind: Rule = ({ readings }) => {
  const force = (limitKmh: number, gustLimitKmh: number) => (reading: Reading) =>
    Math.max(reading.windKmh / limitKmh, (reading.gustKmh ?? 0) / gustLimitKmh);
  const strength = force(WIND.strongKmh, WIND.strongGustKmh);
  const severity = force(WIND.severeKmh, WIND.severeGustKmh);
  const severe = readings.some((reading) => severity(reading) >= 1);
  const worst = highest(readings, severe ? severity : strength);
  if (strength(worst) < 1) return undefined;
  const { time, windKmh, gustKmh } = worst;
  return { kind: 'wind', at: instantOf(time), windKmh, gustKmh, severe };
};

const snow: Rule = ({ readings }) => {
  const first = readings.find((reading) => isLikely(reading) && isSnow(reading));
  return first && { kind: 'snow', at: instantOf(first.time) };
};

const ice: Rule = ({ readings, waiting }) => {
  let [frostAt, rainAt] = [-Infinity, -Infinity];
  const remember = (moment: Moment): void => {
    if (moment.tempC <= ICE.frostUpToC) frostAt = moment.time;
    if (likelyMmH(moment) > 0) rainAt = moment.time;
  };
  let waited = 0;
  let [first, last, wet, frost] = [-1, -1, false, false];
  readings.forEach((reading, index) => {
    while ((waiting[waited]?.time ?? Infinity) < reading.time) remember(waiting[waited++]!);
    remember(reading);
    const afterFrost = reading.time - frostAt <= ICE.frostHours * HOUR_MS;
    if (reading.tempC > (afterFrost ? ICE.afterFrostUpToC : ICE.upToC)) return;
    if (first < 0) first = index;
    last = index;
    frost ||= afterFrost;
    wet ||= reading.time - rainAt <= ICE.rainHours * HOUR_MS;
  });
  if (first < 0) return undefined;
  const thaw = readings[last + 1];
  const [from, until] = [instantOf(readings[first]!.time), thaw ? instantOf(thaw.time) : null];
  return { kind: 'ice', from, until, wet, frost: frost || undefined };
};

const frostbite: Rule = ({ readings }) => {
  const { time, feelsLikeC } = lowest(readings, (reading) => reading.feelsLikeC);
  return feelsLikeC <= FROSTBITE_UP_TO_C
    ? { kind: 'frostbite', at: instantOf(time), feelsLikeC }
    : undefined;
};

const wetCold: Rule = ({ readings, stretches }) => {
  const chills = (reading: Reading): boolean =>
    likelyMmH(reading) > 0 && reading.tempC < WET_COLD.belowC;
  const minutes = minutesWhere(stretches, chills);
  if (minutes < WET_COLD.forMin || !isSoaking(stretches)) return undefined;
  const { tempC } = lowest(readings.filter(chills), (reading) => reading.tempC);
  return { kind: 'wet-cold', minutes: round(minutes), tempC };
};

const heavyRain: Rule = ({ readings }) => {
  const heaviest = highest(readings, likelyMmH);
  if (likelyMmH(heaviest) < RAIN.heavyMmH) return undefined;
  const { time, precipMmH } = heaviest;
  return {
    kind: 'heavy-rain',
    at: instantOf(time),
    precipMmH,
    snow: isSnow(heaviest) || undefined,
  };
};

const heat: Rule = ({ readings }, effort) => {
  const feltC = ({ tempC, humidityPct }: Reading): number =>
    humidityPct === null || tempC < HEAT_INDEX_FROM_C
      ? tempC
      : Math.max(tempC, round(heatIndexC(tempC, humidityPct), 1));
  const hottest = highest(readings, feltC);
  if (feltC(hottest) < HEAT_FROM_C[effort]) return undefined;
  const { time, tempC } = hottest;
  return { kind: 'heat', at: instantOf(time), tempC, heatIndexC: feltC(hottest) };
};

const crosswind: Rule = ({ readings }) => {
  const across = (reading: Reading): number =>
    reading.windKmh < WIND.acrossKmh
      ? 0
      : Math.max(...reading.motion.bearings.map((bearing) => crosswindKmh(reading, bearing)));
  const worst = highest(readings, across);
  const windKmh = across(worst);
  if (windKmh < WIND.acrossKmh) return undefined;
  return { kind: 'crosswind', at: instantOf(worst.time), km: worst.km, windKmh };
};

/** The most dangerous first. */
const RULES = {
  wind,
  snow,
  ice,
  frostbite,
  'wet-cold': wetCold,
  'heavy-rain': heavyRain,
  heat,
  crosswind,
};

export type WeatherHazard = keyof typeof RULES;

export function hasHazard(kind: WeatherHazard, leg: Exposure, effort: Effort): boolean {
  return RULES[kind](leg, effort) !== undefined;
}

/** The weather's dangers on one leg. A warning of wind says all that one of crosswind would. */
export function weatherHazards(leg: Exposure, effort: Effort): Hazard[] {
  const hazards = Object.values(RULES)
    .map((rule) => rule(leg, effort))
    .filter((one) => one !== undefined);
  return hazards[0]?.kind === 'wind' ? hazards.filter(({ kind }) => kind !== 'crosswind') : hazards;
}
