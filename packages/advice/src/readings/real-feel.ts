import type { Effort } from '@cwg/contracts';

const MIN_AIR_SPEED_KMH = 5;

export const EFFORT_BONUS_C: Record<Effort, number> = { easy: 0, moderate: 3, hard: 6 };

export function airSpeedKmh(ridingKmh: number, headwindKmh: number): number {
  return Math.max(MIN_AIR_SPEED_KMH, ridingKmh + headwindKmh);
}

/** The two formulas do not meet at 10 °C. That step is part of the product's definition. */
export function realFeelC(tempC: number, airKmh: number): number {
  if (tempC > 10) return tempC - 0.1 * (airKmh - MIN_AIR_SPEED_KMH);
  // V^0.16, in half the time that `**` takes.
  const chill = Math.exp(0.16 * Math.log(airKmh));
  return 13.12 + 0.6215 * tempC - 11.37 * chill + 0.3965 * tempC * chill;
}
