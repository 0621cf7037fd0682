import type { Reading } from './reading';

/** The first of the readings with the lowest value. */
export function lowest<T>(readings: readonly T[], valueOf: (reading: T) => number): T {
  let best = readings[0] as T;
  let least = Infinity;
  for (const reading of readings) {
    const value = valueOf(reading);
    if (value >= least) continue;
    best = reading;
    least = value;
  }
  return best;
}

export function highest<T>(readings: readonly T[], valueOf: (reading: T) => number): T {
  return lowest(readings, (reading) => -valueOf(reading));
}

export function coldest(readings: readonly Reading[]): Reading {
  return lowest(readings, ({ effectiveC }) => effectiveC);
}

export function warmest(readings: readonly Reading[]): Reading {
  return highest(readings, ({ effectiveC }) => effectiveC);
}
