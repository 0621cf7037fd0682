import { HOUR_MS, MINUTE_MS } from '@cwg/contracts';
import { getPosition, getTimes } from 'suncalc';
import type { Leg } from '../ride';

/** The sun's apparent height at the library's own sunset, which also serves in polar night. */
const SUNSET_DEG = getPosition(getTimes(new Date(0), 0, 0).sunset!, 0, 0).altitude;
/** The sun sinks 15° an hour at most. The rest allows for riding east, and for refraction. */
const FASTEST_DEG_PER_MS = 20 / HOUR_MS;
const SHORTEST_STEP_MS = 10 * MINUTE_MS;

export interface DarkSpell {
  from: number;
  until: number;
}

/** The parts of a leg between sunset and sunrise. A planned stop is no part of it. */
export function darkSpells({ clock, layout, startAt, finishAt }: Leg): DarkSpell[] {
  const sunHeight = (time: number): number => {
    const { from } = clock.find(({ toTime }) => toTime >= time)!;
    const { lat, lon } = layout.stations[from.station]!;
    return getPosition(new Date(time), lat, lon).altitude - SUNSET_DEG;
  };
  const turningTime = (before: number, after: number, toDark: boolean): number => {
    while (after - before > MINUTE_MS / 2) {
      const middle = Math.round((before + after) / 2);
      if (sunHeight(middle) < 0 === toDark) after = middle;
      else before = middle;
    }
    return after;
  };

  let height = sunHeight(startAt);
  const spells: DarkSpell[] = height < 0 ? [{ from: startAt, until: finishAt }] : [];
  for (let time = startAt; time < finishAt;) {
    const step = Math.max(SHORTEST_STEP_MS, Math.abs(height) / FASTEST_DEG_PER_MS);
    const next = Math.min(finishAt, time + Math.round(step));
    const wasDark = height < 0;
    height = sunHeight(next);
    if (height < 0 && !wasDark)
      spells.push({ from: turningTime(time, next, true), until: finishAt });
    if (height >= 0 && wasDark) spells.at(-1)!.until = turningTime(time, next, false);
    time = next;
  }
  return spells.filter(({ from, until }) =>
    clock.some(({ fromTime, toTime }) => fromTime < until && from <= toTime),
  );
}

/** Only the riding counts, and not a stop in the middle of a spell. */
export function darkMinutes(spells: readonly DarkSpell[], { clock }: Leg): number {
  let totalMs = 0;
  for (const { from, until } of spells) {
    for (const { fromTime, toTime } of clock) {
      totalMs += Math.max(0, Math.min(until, toTime) - Math.max(from, fromTime));
    }
  }
  return totalMs / MINUTE_MS;
}
