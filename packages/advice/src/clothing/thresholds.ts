import type { Garment } from '@cwg/contracts';

/** A garment for effective temperatures below `belowC`, until the next rung takes over. */
export interface Rung {
  garment: Garment;
  belowC: number;
}

/** One part of the body, from its lightest garment to its warmest. */
export type Ladder = readonly Rung[];

export const ARM_WARMERS: Rung = { garment: 'arm-warmers', belowC: 16 };
export const LONG_SLEEVES: Rung = { garment: 'long-sleeve-jersey', belowC: 10 };
export const TIGHTS: Rung = { garment: 'tights', belowC: 10 };
export const JACKET: Rung = { garment: 'jacket', belowC: 5 };

export const SHELL: Ladder = [{ garment: 'vest', belowC: 12 }, JACKET];
export const LEGS: Ladder = [{ garment: 'knee-warmers', belowC: 13 }, TIGHTS];
export const BASE: Ladder = [{ garment: 'base-layer', belowC: 12 }];
export const HANDS: Ladder = [{ garment: 'full-gloves', belowC: 8 }];
export const HEAD: Ladder = [{ garment: 'cap', belowC: 3 }];
export const FEET: Ladder = [{ garment: 'overshoes', belowC: 5 }];
export const NECK: Ladder = [{ garment: 'neck-warmer', belowC: 0 }];

export const INSULATED_BELOW_C = 0;
/** Layers come and go only when the effective temperature moves by more than this. */
export const PACKING_SWING_C = 6;

export const RAIN = {
  possiblePct: 20,
  likelyPct: 40,
  wetMmH: 0.5,
  downpourMmH: 2.5,
  chillingBelowC: 10,
} as const;

export const SUN = { strongUv: 6, moderateUv: 3, longExposureMin: 180 } as const;

/** How many rungs up a ladder an effective temperature asks for; 0 is none. */
export function levelFor(ladder: Ladder, effectiveC: number): number {
  return ladder.filter(({ belowC }) => effectiveC < belowC).length;
}

export function isJersey(garment: Garment): boolean {
  return garment === 'jersey' || garment === 'long-sleeve-jersey';
}

/** Nobody changes these by the road. Shorts go under tights from the start. */
export function staysOn(garment: Garment): boolean {
  return isJersey(garment) || garment === 'shorts';
}

export function isAwkward(garment: Garment): boolean {
  return garment === 'tights' || garment === 'base-layer';
}
