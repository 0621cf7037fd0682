import { compassDegrees, turn } from '../geometry/sphere';
import type { WeatherHour } from '../hourly-weather';

/** The hourly forecast does not reach a time that the ride needs. */
export class WeatherGap extends Error {}

export function weatherAt(hours: readonly WeatherHour[], time: number): WeatherHour {
  const next = hours.findIndex((hour) => hour.time >= time);
  const after = hours[next];
  if (after?.time === time) return after;
  const before = hours[next - 1];
  if (!before || !after) throw new WeatherGap('The weather data does not cover the whole ride.');

  const share = (time - before.time) / (after.time - before.time);
  const mix = (from: number, to: number): number => from + share * (to - from);
  return {
    time,
    tempC: mix(before.tempC, after.tempC),
    windKmh: mix(before.windKmh, after.windKmh),
    windFromDeg: compassDegrees(
      before.windFromDeg + share * turn(before.windFromDeg, after.windFromDeg),
    ),
    precipProbPct: mix(before.precipProbPct, after.precipProbPct),
    precipMmH: mix(before.precipMmH, after.precipMmH),
    humidityPct:
      before.humidityPct === null || after.humidityPct === null
        ? null
        : mix(before.humidityPct, after.humidityPct),
    uvIndex: mix(before.uvIndex, after.uvIndex),
  };
}
