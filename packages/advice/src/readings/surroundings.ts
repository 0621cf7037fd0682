import { HOUR_MS, MINUTE_MS } from '@cwg/contracts';
import type { Place } from '../geometry/layout';
import type { PointForecast } from '../hourly-weather';
import type { Leg } from '../ride';
import { round } from '../round';
import { reaches, weatherAt } from './interpolate';
import { coolingAt } from './reading';

export const HOURS_BEFORE = 12;
export const HOURS_AFTER = 1;
const HOURS_AGO = [2.5, 1.5, 0.5];
const MINUTES_AFTER = [10, 20, 30];

export interface Moment {
  time: number;
  tempC: number;
  precipProbPct: number;
  precipMmH: number;
}

/** Setting off, from the start or from a planned stop. */
export interface Departure {
  time: number;
  /** There, the middle of each of the 3 hours before it; at a stop, of those spent waiting. */
  lastHours: Moment[];
}

/** The weather while the rider is off the bike, as far as the source has it. */
export interface Surroundings {
  /** Each whole hour of the 12 before the start, and of each planned stop, in order. */
  waiting: Moment[];
  departures: Departure[];
  /** At the finish, through the half hour after it. */
  after: Moment[];
}

export function surroundingsOf(leg: Leg, forecasts: readonly PointForecast[]): Surroundings {
  const momentsAt = (place: Place, times: number[]): Moment[] => {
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

  const waiting: Moment[] = [];
  const departures: Departure[] = [];
  leg.clock.forEach(({ from, fromTime, pauseMin }, index) => {
    if (index > 0 && pauseMin === 0) return;
    const since = fromTime - (index === 0 ? HOURS_BEFORE * HOUR_MS : pauseMin * MINUTE_MS);
    const isWaiting = (time: number): boolean => since <= time && time < fromTime;
    const hours = forecasts[from.station]!.hours.map(({ time }) => time);
    const middles = HOURS_AGO.map((ago) => fromTime - ago * HOUR_MS);
    waiting.push(...momentsAt(from, hours.filter(isWaiting)));
    departures.push({ time: fromTime, lastHours: momentsAt(from, middles.filter(isWaiting)) });
  });
  const late = MINUTES_AFTER.map((minutes) => leg.finishAt + minutes * MINUTE_MS);
  return { waiting, departures, after: momentsAt(leg.layout.waypoints.at(-1)!, late) };
}
