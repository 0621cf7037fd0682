import { HOUR_MS, MINUTE_MS } from '@cwg/contracts';
import type { PointForecast } from '../hourly-weather';
import type { Leg } from '../ride';
import { round } from '../round';
import { reaches, weatherAt } from './interpolate';
import { coolingAt } from './reading';

export const HOURS_BEFORE = 12;
export const HOURS_AFTER = 1;
const MINUTES_AFTER = [10, 20, 30];

export interface Moment {
  time: number;
  tempC: number;
  precipProbPct: number;
  precipMmH: number;
}

/** The weather either side of a leg, as far as the source has it. */
export interface Surroundings {
  /** At the start, each whole hour of the 12 before it. */
  before: Moment[];
  /** At the start, the middle of each of the 3 hours before it. */
  justBefore: Moment[];
  /** At the finish, through the half hour after it. */
  after: Moment[];
}

export function surroundingsOf(leg: Leg, forecasts: readonly PointForecast[]): Surroundings {
  const { layout, startAt, finishAt } = leg;
  const momentsAt = (end: 0 | -1, times: number[]): Moment[] => {
    const place = layout.waypoints.at(end)!;
    const forecast = forecasts[place.station]!;
    return times
      .filter((time) => reaches(forecast, time))
      .map((time) => {
        const { tempC, precipProbPct, precipMmH } = weatherAt(forecast, time);
        return {
          time,
          tempC: round(tempC - coolingAt(place, forecast), 1),
          precipProbPct: round(precipProbPct),
          precipMmH: round(precipMmH, 2),
        };
      });
  };
  const hours = forecasts[layout.waypoints[0]!.station]!.hours.map(({ time }) => time);
  const isBefore = (time: number): boolean =>
    time < startAt && time >= startAt - HOURS_BEFORE * HOUR_MS;
  return {
    before: momentsAt(0, hours.filter(isBefore)),
    justBefore: momentsAt(
      0,
      [2.5, 1.5, 0.5].map((ago) => startAt - ago * HOUR_MS),
    ),
    after: momentsAt(
      -1,
      MINUTES_AFTER.map((minutes) => finishAt + minutes * MINUTE_MS),
    ),
  };
}
