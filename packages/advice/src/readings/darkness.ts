import { HOUR_MS, MINUTE_MS } from '@cwg/contracts';
import { getPosition, getTimes } from 'suncalc';
import type { LatLon } from '../geometry/sphere';
import type { Reading } from './readings';

/** The sun's apparent height at the library's own sunset, which also serves in polar night. */
const SUNSET_DEG = getPosition(getTimes(new Date(0), 0, 0).sunset!, 0, 0).altitude;

export interface DarkSpell {
  from: number;
  /** Null when it is still dark at the finish. */
  until: number | null;
}

function isDark(time: number, { lat, lon }: LatLon): boolean {
  return getPosition(new Date(time), lat, lon).altitude < SUNSET_DEG;
}

function turningTime(before: number, after: number, place: LatLon, toDark: boolean): number {
  while (after - before > MINUTE_MS / 4) {
    const middle = Math.round((before + after) / 2);
    if (isDark(middle, place) === toDark) after = middle;
    else before = middle;
  }
  return after;
}

/** The first part of the ride between sunset and sunrise, if there is one. */
export function firstDarkSpell(along: readonly Reading[]): DarkSpell | null {
  const start = along[0]!;
  let time = start.time;
  let from = isDark(time, start.place) ? time : null;
  for (const { time: readingTime, place } of along) {
    // Hourly steps, so that a slow ride cannot pass a whole night between two readings.
    while (time < readingTime) {
      const next = Math.min(readingTime, time + HOUR_MS);
      const dark = isDark(next, place);
      if (from === null && dark) from = turningTime(time, next, place, true);
      if (from !== null && !dark) return { from, until: turningTime(time, next, place, false) };
      time = next;
    }
  }
  return from === null ? null : { from, until: null };
}
