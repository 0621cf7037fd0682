import { compassDegrees, RADIANS, type WeatherHour } from '@cwg/advice';
import type { Patch } from './patch';
import { uvHeightFactor } from './uv-index';

const KELVIN_AT_0_C = 273.15;
const KMH_PER_MS = 3.6;

/** One hour at the corners of a patch, in the files' units. NaN stands for what is unknown. */
export interface Frame {
  time: number;
  patch: Patch;
  temperature: Float64Array;
  windU: Float64Array;
  windV: Float64Array;
  gust: Float64Array;
  humidity: Float64Array;
  rain: Float64Array;
  rainChance: Float64Array;
  seaLevelUv: Float64Array;
}

/** Whether temperature, wind and rain are known at one of the ride's places. */
export const covers = ({ patch, temperature, windU, windV, rain }: Frame, place: number): boolean =>
  !Number.isNaN(
    patch.sample(temperature, place) +
      patch.sample(windU, place) +
      patch.sample(windV, place) +
      patch.sample(rain, place),
  );

export function weatherAt(frame: Frame, place: number, elevationM?: number): WeatherHour {
  const { patch } = frame;
  const east = patch.sample(frame.windU, place);
  const north = patch.sample(frame.windV, place);
  const gust = patch.sample(frame.gust, place);
  const humidity = patch.sample(frame.humidity, place);
  return {
    time: frame.time,
    tempC: patch.sample(frame.temperature, place) - KELVIN_AT_0_C,
    windKmh: Math.sqrt(east * east + north * north) * KMH_PER_MS,
    windFromDeg: compassDegrees(Math.atan2(-east, -north) / RADIANS),
    gustKmh: Number.isNaN(gust) ? undefined : Math.max(gust, 0) * KMH_PER_MS,
    precipProbPct: patch.sample(frame.rainChance, place),
    precipMmH: Math.max(patch.sample(frame.rain, place), 0),
    humidityPct: Number.isNaN(humidity) ? null : Math.min(Math.max(humidity, 0), 100),
    uvIndex: patch.sample(frame.seaLevelUv, place) * uvHeightFactor(elevationM),
  };
}
