import { instantOf, type Conditions, type Feel } from '@cwg/contracts';
import type { Place } from '../geometry/layout';
import { compassDegrees, RADIANS } from '../geometry/sphere';
import type { PointForecast } from '../hourly-weather';
import { round } from '../round';
import { weatherAt } from './interpolate';
import { airSpeedKmh, realFeelC } from './real-feel';

const LAPSE_C_PER_M = 6.5 / 1000;
const CLEAR_HEADWIND_KMH = 15;

/** How the rider is moving through the air. */
export interface Motion {
  ground: Feel['ground'];
  ridingKmh: number;
  /** The one most into the wind counts. */
  bearings: readonly number[];
  effortBonusC: number;
  comfortOffsetC: number;
}

export interface Reading extends Conditions {
  km: number;
  time: number;
  motion: Motion;
  airSpeedKmh: number;
  /** Real-feel plus the rider's offset: effort warms the trunk, not fingers, toes or ears. */
  withoutEffortC: number;
}

export function coolingAt({ eleM }: Place, { elevationM }: PointForecast): number {
  return elevationM === undefined || eleM === null ? 0 : LAPSE_C_PER_M * (eleM - elevationM);
}

/** Each value is rounded before the next is worked out from it, so a rider can check the sum. */
export function takeReading(
  forecasts: readonly PointForecast[],
  place: Place,
  time: number,
  motion: Motion,
): Reading {
  const forecast = forecasts[place.station]!;
  const weather = weatherAt(forecast, time);
  const tempC = round(weather.tempC - coolingAt(place, forecast), 1);
  const windKmh = round(weather.windKmh, 1);
  const windFromDeg = compassDegrees(round(weather.windFromDeg));
  const facing = motion.bearings.reduce(
    (most, bearing) => Math.max(most, Math.cos((windFromDeg - bearing) * RADIANS)),
    -1,
  );
  const headwindKmh = round(windKmh * facing, 1);
  const airKmh = round(airSpeedKmh(motion.ridingKmh, headwindKmh), 1);
  const feelsLikeC = round(realFeelC(tempC, airKmh), 1);
  return {
    km: place.km,
    time,
    motion,
    tempC,
    feelsLikeC,
    windKmh,
    windFromDeg,
    gustKmh: weather.gustKmh === undefined ? undefined : round(weather.gustKmh, 1),
    precipProbPct: round(weather.precipProbPct),
    precipMmH: round(weather.precipMmH, 2),
    humidityPct: weather.humidityPct === null ? null : round(weather.humidityPct),
    uvIndex: round(weather.uvIndex),
    headwindKmh,
    airSpeedKmh: airKmh,
    effectiveC: round(feelsLikeC + motion.effortBonusC + motion.comfortOffsetC, 1),
    withoutEffortC: round(feelsLikeC + motion.comfortOffsetC, 1),
  };
}

export function crosswindKmh(
  wind: Pick<Conditions, 'windKmh' | 'windFromDeg'>,
  bearingDeg: number,
): number {
  return round(Math.abs(wind.windKmh * Math.sin((wind.windFromDeg - bearingDeg) * RADIANS)), 1);
}

export function conditionsOf(reading: Reading): Conditions {
  return {
    tempC: reading.tempC,
    feelsLikeC: reading.feelsLikeC,
    windKmh: reading.windKmh,
    windFromDeg: reading.windFromDeg,
    gustKmh: reading.gustKmh,
    precipProbPct: reading.precipProbPct,
    precipMmH: reading.precipMmH,
    humidityPct: reading.humidityPct,
    uvIndex: reading.uvIndex,
    headwindKmh: reading.headwindKmh,
    effectiveC: reading.effectiveC,
  };
}

export function feelOf(reading: Reading): Feel {
  const { ground, effortBonusC, comfortOffsetC } = reading.motion;
  return {
    at: instantOf(reading.time),
    km: reading.km,
    ground: ground === 'plain' && reading.headwindKmh >= CLEAR_HEADWIND_KMH ? 'headwind' : ground,
    tempC: reading.tempC,
    airSpeedKmh: reading.airSpeedKmh,
    feelsLikeC: reading.feelsLikeC,
    effortBonusC,
    comfortOffsetC,
    effectiveC: reading.effectiveC,
  };
}
