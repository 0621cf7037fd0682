import { instantOf, MINUTE_MS, type Conditions, type Shower } from '@cwg/contracts';
import { highest } from './extremes';
import { totalOver, type Stretch } from './leg-readings';
import type { Moment } from './surroundings';

export const RAIN = {
  possiblePct: 20,
  likelyPct: 40,
  wetMmH: 0.5,
  downpourMmH: 2.5,
  heavyMmH: 7.6,
  soakingMm: 1,
  snowUpToC: 1,
  /** A shorter break does not part two showers. */
  breakMin: 30,
} as const;

type Rain = Pick<Conditions, 'precipProbPct' | 'precipMmH'>;

/** The one definition that the advice, the charts and the map share. Only `wet` is for rain gear. */
export function wetness({ precipProbPct, precipMmH }: Rain): 'dry' | 'possible' | 'likely' | 'wet' {
  if (precipProbPct < RAIN.possiblePct) return 'dry';
  if (precipProbPct < RAIN.likelyPct) return 'possible';
  return precipMmH < RAIN.wetMmH ? 'likely' : 'wet';
}

export function isWet(rain: Rain): boolean {
  return wetness(rain) === 'wet';
}

/** Likely, or wet. */
export function isLikely({ precipProbPct }: Rain): boolean {
  return precipProbPct >= RAIN.likelyPct;
}

/** The rate to count on: none, unless the rain is likely. */
export function likelyMmH(rain: Rain): number {
  return isLikely(rain) ? rain.precipMmH : 0;
}

export function isSnow({ tempC }: Pick<Conditions, 'tempC'>): boolean {
  return tempC <= RAIN.snowUpToC;
}

export function isSoaking(stretches: readonly Stretch[]): boolean {
  return totalOver(stretches, (reading) => likelyMmH(reading) / 60) >= RAIN.soakingMm;
}

export interface RainReading extends Moment {
  km: number;
}

/** Each run of readings that pass the test, as its first index and the one after its last. */
function runs(readings: readonly RainReading[], test: (rain: Rain) => boolean): [number, number][] {
  const found: [number, number][] = [];
  readings.forEach((reading, index) => {
    if (!test(reading)) return;
    const open = found.at(-1);
    if (open && reading.time - readings[open[1]]!.time < RAIN.breakMin * MINUTE_MS) {
      open[1] = index + 1;
    } else found.push([index, index + 1]);
  });
  return found;
}

/** Each wet spell, and each spell of likely rain that never gets as far as wet. */
export function showersIn(readings: readonly RainReading[]): Shower[] {
  const light = runs(readings, isLikely).filter((run) => !readings.slice(...run).some(isWet));
  return [...runs(readings, isWet), ...light]
    .sort(([a], [b]) => a - b)
    .map(([from, to]) => {
      const during = readings.slice(from, to);
      const heaviest = highest(during, likelyMmH);
      return {
        from: instantOf(during[0]!.time),
        until: readings[to] ? instantOf(readings[to].time) : null,
        km: during[0]!.km,
        light: !isWet(heaviest),
        snow: isSnow(during[0]!),
        precipProbPct: highest(during, (reading) => reading.precipProbPct).precipProbPct,
        heaviest: { at: instantOf(heaviest.time), precipMmH: heaviest.precipMmH },
      };
    });
}
