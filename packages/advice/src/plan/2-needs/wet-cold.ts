import { instantOf, MINUTE_MS, type Garment } from '@cwg/contracts';
import { lowest } from '../../readings/extremes';
import { isSoaking, isWet, likelyMmH } from '../../readings/rain';
import type { Reading } from '../../readings/reading';
import { round } from '../../round';
import { whenOn, type Day } from '../day';
import { needFor, type Need } from './need';

export const WET_COLD = {
  soakedBelowC: 15,
  wetBelowC: 10,
  /** Gloves and shoes stay wet for this long after the rain. */
  lingersMin: 30,
  roadMm: 1,
  roadBelowC: 12,
} as const;

function rainChill(day: Day, leg: number): Need[] {
  const { readings, stretches } = day.legs[leg]!;
  const soaking = isSoaking(stretches);
  const belowC = soaking ? WET_COLD.soakedBelowC : WET_COLD.wetBelowC;
  const chilling = readings.filter(
    (reading) => (soaking ? likelyMmH(reading) > 0 : isWet(reading)) && reading.tempC < belowC,
  );
  if (chilling.length === 0) return [];

  const isDamp = (first: Reading, last: Reading): boolean =>
    chilling.some(
      ({ time }) => time <= last.time && first.time < time + WET_COLD.lingersMin * MINUTE_MS,
    );
  const when = whenOn(day, leg, ({ first, last }) => isDamp(first, last));
  const { tempC } = lowest(chilling, (reading) => reading.tempC);
  const cause = { kind: 'wet-cold', at: instantOf(chilling[0]!.time), tempC, belowC } as const;
  const garments: Garment[] = ['full-gloves', 'overshoes'];
  if (soaking) garments.push('base-layer');
  return garments.map((garment) => needFor(garment, { role: 'layer', leg, when, cause }));
}

function wetRoad(day: Day, leg: number): Need[] {
  const { readings, departures } = day.legs[leg]!;
  const belowC = WET_COLD.roadBelowC;
  return departures.flatMap(({ time, lastHours }) => {
    const fallenMm = lastHours.reduce((sum, hour) => sum + likelyMmH(hour), 0);
    const { tempC } = readings.find((reading) => reading.time === time)!;
    if (round(fallenMm, 2) < WET_COLD.roadMm || tempC >= belowC) return [];
    const when = whenOn(day, leg, ({ first }) => first.time >= time && first.tempC < belowC);
    const cause = { kind: 'wet-road', tempC, belowC } as const;
    return needFor('overshoes', { role: 'layer', leg, when, cause });
  });
}

/** What water asks for besides a shell, since wet hands and feet chill in mild air. */
export function wetColdNeeds(day: Day, leg: number): Need[] {
  return [...rainChill(day, leg), ...wetRoad(day, leg)];
}
