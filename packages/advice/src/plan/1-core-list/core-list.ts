import { instantOf, type Cause, type Garment } from '@cwg/contracts';
import { limitOf, nextWarmer, SUN, SWING_C, THRESHOLDS } from '../../garments/thresholds';
import { TRAITS } from '../../garments/traits';
import { coldest, highest, warmest } from '../../readings/extremes';
import { isWet, wetness } from '../../readings/rain';
import { feelOf, type Reading } from '../../readings/reading';
import { round } from '../../round';

/** What the specification calls for. Nothing later drops it, though something else may cover it. */
export interface CoreItem {
  garment: Garment;
  packOnly: boolean;
  /** The reading that decided it. */
  reading: Reading;
  cause: Cause;
}

export type CoreList = ReadonlyMap<Garment, CoreItem>;

/** Each is worn until it is cold enough for the other. */
export const FOUNDATIONS = [
  ['jersey', 'long-sleeve-jersey'],
  ['shorts', 'tights'],
] as const;

export function swings(readings: readonly Reading[]): boolean {
  return round(warmest(readings).effectiveC - coldest(readings).effectiveC, 1) > SWING_C;
}

export function rainAt(reading: Pick<Reading, 'time' | 'precipProbPct' | 'precipMmH'>): {
  at: string;
  precipProbPct: number;
  precipMmH: number;
} {
  const { time, precipProbPct, precipMmH } = reading;
  return { at: instantOf(time), precipProbPct, precipMmH };
}

function clothing(samples: readonly Reading[]): CoreItem[] {
  const reading = coldest(samples);
  const feel = feelOf(reading);
  const warmestC = swings(samples) ? warmest(samples).effectiveC : -Infinity;
  const isBelow = (limit = -Infinity): boolean => feel.effectiveC < limit;

  const layers = THRESHOLDS.filter(
    (one) => one.core && isBelow(one.effectiveC) && !isBelow(nextWarmer(one)?.effectiveC),
  ).map(({ garment }): CoreItem => {
    const belowC = limitOf(garment);
    const packOnly = warmestC >= belowC && TRAITS[garment].changes !== 'home';
    return { garment, packOnly, reading, cause: { kind: 'cold', garment, feel, belowC } };
  });
  const foundations = FOUNDATIONS.filter(([, warmer]) => !isBelow(limitOf(warmer))).map(
    ([garment, warmer]): CoreItem => {
      const cause = { kind: 'mild', feel, fromC: limitOf(warmer) } as const;
      return { garment, packOnly: false, reading, cause };
    },
  );
  return [...foundations, ...layers];
}

function rainCover(samples: readonly Reading[]): CoreItem[] {
  const wet = samples.find(isWet);
  if (wet) {
    const cause = { kind: 'rain', ...rainAt(wet) } as const;
    return [{ garment: 'rain-jacket', packOnly: wet !== samples[0], reading: wet, cause }];
  }
  const reading = highest(samples, ({ precipProbPct }) => precipProbPct);
  if (wetness(reading) !== 'possible') return [];
  const cause = { kind: 'rain-chance', ...rainAt(reading) } as const;
  return [{ garment: 'packable-vest', packOnly: true, reading, cause }];
}

/** Sunscreen and sunglasses, where the sun is strong at any of these readings. */
export function sunCover(readings: readonly Reading[]): CoreItem[] {
  const reading = highest(readings, ({ uvIndex }) => uvIndex);
  const { time, uvIndex } = reading;
  if (uvIndex < SUN.strongUv) return [];
  const cause = { kind: 'strong-sun', at: instantOf(time), uvIndex } as const;
  return (['sunscreen', 'sunglasses'] as const).map((garment) => {
    return { garment, packOnly: false, reading, cause };
  });
}

/** From the specification's readings of the ride out. */
export function coreList(samples: readonly Reading[]): CoreList {
  const items = [...clothing(samples), ...rainCover(samples), ...sunCover(samples)];
  return new Map(items.map((item) => [item.garment, item]));
}
