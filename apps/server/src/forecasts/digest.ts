import { isWet } from '@cwg/advice';
import { finishOf, instantOf, MINUTE_MS, type Forecast } from '@cwg/contracts';
import moment from 'moment-timezone';

/** The little of a forecast that is read without opening it. */
export interface Digest {
  routeName: string;
  startTempC: number;
  rain: boolean;
  /** What left the house. */
  items: string[];
  plan: { day: string; startAt: string; lastStartAt: string; endsAt: string };
}

function dayIn(timeZone: string, instant: string): string {
  const time = Date.parse(instant);
  const local = time - moment.tz.zone(timeZone)!.utcOffset(time) * MINUTE_MS;
  return instantOf(local).slice(0, 'YYYY-MM-DD'.length);
}

export function digestOf(forecast: Forecast): Digest {
  const { routeName, startAt, start, samples, outlook, recommendation } = forecast;
  const last = forecast.rideHome ?? forecast;
  return {
    routeName,
    startTempC: start.tempC,
    rain: isWet(start) || samples.some(isWet) || !!outlook?.showers.some(({ light }) => !light),
    items: recommendation.items.filter(({ coveredBy }) => !coveredBy).map(({ item }) => item),
    plan: {
      day: dayIn(forecast.timeZone ?? 'UTC', startAt),
      startAt,
      lastStartAt: last.startAt,
      endsAt: finishOf(last),
    },
  };
}
