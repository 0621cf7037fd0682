import { HOUR_MS } from '@cwg/contracts';
import { compassDegrees, turn } from '../geometry/sphere';
import type { PointForecast, WeatherHour } from '../hourly-weather';

/** The hourly forecast does not reach a time that the ride needs. */
export class WeatherGap extends Error {}

export function reaches({ hours }: PointForecast, time: number): boolean {
  return hours.length > 0 && hours[0]!.time <= time && time <= hours[hours.length - 1]!.time;
}

function mix(from: number, to: number, share: number): number {
  return from + share * (to - from);
}

export function weatherAt(forecast: PointForecast, time: number): WeatherHour {
  if (!reaches(forecast, time)) {
    throw new WeatherGap('The weather data does not cover the whole ride.');
  }
  const { hours, rainIsAtHalfPast } = forecast;
  const position = (time - hours[0]!.time) / HOUR_MS;
  const before = hours[Math.floor(position)]!;
  const after = hours[Math.ceil(position)]!;
  const share = position - Math.floor(position);

  const rainPosition = rainIsAtHalfPast ? Math.max(0, position - 0.5) : position;
  const rainBefore = hours[Math.floor(rainPosition)]!;
  const rainAfter = hours[Math.ceil(rainPosition)]!;
  const rainShare = rainPosition - Math.floor(rainPosition);
  return {
    time,
    tempC: mix(before.tempC, after.tempC, share),
    windKmh: mix(before.windKmh, after.windKmh, share),
    windFromDeg: compassDegrees(
      before.windFromDeg + share * turn(before.windFromDeg, after.windFromDeg),
    ),
    // Where only one of the two hours has gusts, the other's are at least its wind.
    gustKmh:
      before.gustKmh === undefined && after.gustKmh === undefined
        ? undefined
        : mix(before.gustKmh ?? before.windKmh, after.gustKmh ?? after.windKmh, share),
    precipProbPct: mix(rainBefore.precipProbPct, rainAfter.precipProbPct, rainShare),
    precipMmH: mix(rainBefore.precipMmH, rainAfter.precipMmH, rainShare),
    humidityPct:
      before.humidityPct === null || after.humidityPct === null
        ? null
        : mix(before.humidityPct, after.humidityPct, share),
    uvIndex: mix(before.uvIndex, after.uvIndex, share),
  };
}
