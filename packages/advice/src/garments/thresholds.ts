import type { Garment } from '@cwg/contracts';
import type { Reading } from '../readings/reading';
import { TRAITS } from './traits';

/** A garment is asked for below either of its temperatures. */
export interface Threshold {
  garment: Garment;
  effectiveC?: number;
  withoutEffortC?: number;
  /** Its effective temperature is the specification's. */
  core?: true;
}

/** For each part of the body, the warmest comes first. */
export const THRESHOLDS: readonly Threshold[] = [
  { garment: 'jacket', effectiveC: 5, core: true },
  { garment: 'vest', effectiveC: 12, core: true },
  { garment: 'long-sleeve-jersey', effectiveC: 10, core: true },
  { garment: 'arm-warmers', effectiveC: 16, core: true },
  { garment: 'tights', effectiveC: 10, core: true },
  { garment: 'knee-warmers', effectiveC: 13, core: true },
  { garment: 'base-layer', effectiveC: 12, core: true },
  { garment: 'full-gloves', effectiveC: 8, withoutEffortC: 5, core: true },
  { garment: 'light-gloves', withoutEffortC: 13 },
  { garment: 'cap', effectiveC: 3, core: true },
  { garment: 'headband', withoutEffortC: 7 },
  { garment: 'neck-warmer', effectiveC: 0 },
  { garment: 'face-cover', withoutEffortC: -10 },
  { garment: 'overshoes', effectiveC: 5 },
  { garment: 'warm-socks', withoutEffortC: 10 },
];

export const WEIGHTS = { winterEffectiveC: 0, deepWinterWithoutEffortC: -12 } as const;
/** Layers come and go only when the effective temperature moves by more than this. */
export const SWING_C = 6;
export const SUN = { strongUv: 6, moderateUv: 3, longExposureMin: 180 } as const;

export type Chill = Pick<Reading, 'effectiveC' | 'withoutEffortC'>;

export function asks(threshold: Threshold, chill: Chill): boolean {
  return (
    chill.effectiveC < (threshold.effectiveC ?? -Infinity) ||
    chill.withoutEffortC < (threshold.withoutEffortC ?? -Infinity)
  );
}

/** The threshold that takes over from this one as it gets colder. */
export function nextWarmer(threshold: Threshold): Threshold | undefined {
  const before = THRESHOLDS[THRESHOLDS.indexOf(threshold) - 1];
  return before && TRAITS[before.garment].part === TRAITS[threshold.garment].part
    ? before
    : undefined;
}

/** The effective temperature from which a garment is no longer asked for. */
export function limitOf(garment: Garment): number {
  const threshold = THRESHOLDS.find((one) => one.garment === garment);
  return threshold?.effectiveC ?? threshold?.withoutEffortC ?? Infinity;
}
