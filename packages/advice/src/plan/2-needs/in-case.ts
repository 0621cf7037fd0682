import type { Cause } from '@cwg/contracts';
import { lowest } from '../../readings/extremes';
import { whenOn, type Day } from '../day';
import { needFor, type Need } from './need';

export const IN_CASE = { overMin: 90, feelsBelowC: 12, aboveM: 1500 } as const;
/** A ride shorter than this is an errand, for which everyday clothes will do. */
export const ERRAND_MIN = 20;

/** A vest for a puncture or a wait. Any other shell on the list does the job. */
export function inCaseNeeds(day: Day, leg: number): Need[] {
  const { readings, leg: ridden } = day.legs[leg]!;
  const { ridingMin, layout } = ridden;
  const { feelsLikeC, time } = lowest(readings, (reading) => reading.feelsLikeC);
  const spare = (cause: Cause): Need[] => {
    const when = whenOn(day, leg, ({ last }) => last.time >= time);
    return [needFor('packable-vest', { role: 'spare', leg, when, cause })];
  };
  if (ridingMin > IN_CASE.overMin && feelsLikeC < IN_CASE.feelsBelowC) {
    return spare({ kind: 'cold-wait', feelsLikeC, belowC: IN_CASE.feelsBelowC });
  }
  const heightM = layout.highestM ?? 0;
  const isHigh = ridingMin >= ERRAND_MIN && heightM > IN_CASE.aboveM;
  return isHigh ? spare({ kind: 'high-road', heightM }) : [];
}
