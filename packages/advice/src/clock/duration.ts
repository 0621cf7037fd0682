import type { Effort, Preferences } from '@cwg/contracts';

export const SPEED_FIELD = {
  easy: 'speedEasyKmh',
  moderate: 'speedModerateKmh',
  hard: 'speedHardKmh',
} as const satisfies Record<Effort, keyof Preferences>;

const NOTABLE_HILL_FACTOR = 1.15;
/** Above what a ride that is all descent averages. */
const FASTEST_AVERAGE_KMH = 80;

export function defaultDurationMin(km: number, effort: Effort, preferences: Preferences): number {
  return Math.max(1, Math.round((km / preferences[SPEED_FIELD[effort]]) * 60));
}

/** The time that the ride really takes, when climbing adds over 15 %. */
export function hillyDurationMin(flatMin: number, hillFactor: number): number | null {
  return hillFactor > NOTABLE_HILL_FACTOR ? Math.round(flatMin * hillFactor) : null;
}

/** A duration that the rider chose is believed. The flat default gives way to the hills. */
export function ridingMinutes(durationMin: number, flatMin: number, hillFactor: number): number {
  return (durationMin === flatMin && hillyDurationMin(flatMin, hillFactor)) || durationMin;
}

export function shortestDurationMin(km: number): number {
  return Math.max(1, Math.floor((km / FASTEST_AVERAGE_KMH) * 60));
}
