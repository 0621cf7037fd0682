import { MINUTE_MS, type Effort, type Preferences } from '@cwg/contracts';
import type { RideLayout } from './geometry/layout';

export const SPEED_FIELD = {
  easy: 'speedEasyKmh',
  moderate: 'speedModerateKmh',
  hard: 'speedHardKmh',
} as const satisfies Record<Effort, keyof Preferences>;

const NOTABLE_HILL_FACTOR = 1.15;

export interface Ride {
  layout: RideLayout;
  /** Epoch milliseconds. */
  startAt: number;
  durationMin: number;
  effort: Effort;
  preferences: Preferences;
}

export function timeAt(ride: Ride, { timeShare }: { timeShare: number }): number {
  return ride.startAt + Math.round(timeShare * ride.durationMin * MINUTE_MS);
}

export function defaultDurationMin(km: number, effort: Effort, preferences: Preferences): number {
  return Math.max(1, Math.round((km / preferences[SPEED_FIELD[effort]]) * 60));
}

/** A longer duration to offer when climbing adds over 15 %. */
export function hillyDurationMin(flatMin: number, hillFactor: number): number | null {
  return hillFactor > NOTABLE_HILL_FACTOR ? Math.ceil((flatMin * hillFactor) / 5) * 5 : null;
}
