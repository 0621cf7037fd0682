import { instantOf, type Conditions, type Feel } from '@cwg/contracts';
import type { Waypoint } from '../geometry/layout';
import { DESCENT_KMH } from '../geometry/pace';
import { RADIANS } from '../geometry/sphere';
import type { PointForecast } from '../hourly-weather';
import { SPEED_FIELD, timeAt, type Ride } from '../ride';
import { round } from '../round';
import { weatherAt } from './interpolate';
import { airSpeedKmh, EFFORT_BONUS_C, realFeelC } from './real-feel';

const LAPSE_C_PER_M = 6.5 / 1000;
const CLEAR_HEADWIND_KMH = 15;

/** A point of the ride by both of a rider's measures. */
export interface Milestone {
  km: number;
  /** Epoch milliseconds. */
  time: number;
}

export interface Reading extends Milestone, Conditions {
  place: Waypoint;
  airSpeedKmh: number;
  effortBonusC: number;
  comfortOffsetC: number;
}

export interface DescentReading extends Reading {
  bottom: Milestone;
}

export interface Readings {
  /** The start, then the end of each segment. */
  along: Reading[];
  descents: DescentReading[];
}

export function crosswindKmh(
  wind: Pick<Conditions, 'windKmh' | 'windFromDeg'>,
  bearingDeg: number,
): number {
  return round(Math.abs(wind.windKmh * Math.sin((wind.windFromDeg - bearingDeg) * RADIANS)), 1);
}

/** Each value is rounded before the next is worked out from it, so a rider can check the sum. */
export function takeReadings(ride: Ride, forecasts: readonly PointForecast[]): Readings {
  const { comfortOffsetC } = ride.preferences;

  const read = (place: Waypoint, ridingKmh: number, effortBonusC: number): Reading => {
    const time = timeAt(ride, place);
    const { hours, elevationM } = forecasts[place.station]!;
    const weather = weatherAt(hours, time);
    const aboveM = elevationM === undefined || place.eleM === null ? 0 : place.eleM - elevationM;
    const tempC = round(weather.tempC - LAPSE_C_PER_M * aboveM, 1);
    const windKmh = round(weather.windKmh, 1);
    const windFromDeg = round(weather.windFromDeg) % 360;
    const headwindKmh = round(windKmh * Math.cos((windFromDeg - place.bearingDeg) * RADIANS), 1);
    const airKmh = round(airSpeedKmh(ridingKmh, headwindKmh), 1);
    const feelsLikeC = round(realFeelC(tempC, airKmh), 1);
    return {
      km: place.km,
      time,
      place,
      tempC,
      feelsLikeC,
      windKmh,
      windFromDeg,
      precipProbPct: round(weather.precipProbPct),
      precipMmH: round(weather.precipMmH, 2),
      humidityPct: weather.humidityPct === null ? null : round(weather.humidityPct),
      uvIndex: round(weather.uvIndex),
      headwindKmh,
      airSpeedKmh: airKmh,
      effortBonusC,
      comfortOffsetC,
      effectiveC: round(feelsLikeC + effortBonusC + comfortOffsetC, 1),
    };
  };

  const ridingKmh = ride.preferences[SPEED_FIELD[ride.effort]];
  return {
    along: ride.layout.waypoints.map((end) => read(end, ridingKmh, EFFORT_BONUS_C[ride.effort])),
    descents: ride.layout.descents.map((top) => ({
      ...read(top, DESCENT_KMH, 0),
      bottom: { km: top.bottom.km, time: timeAt(ride, top.bottom) },
    })),
  };
}

export function conditionsOf(reading: Reading): Conditions {
  return {
    tempC: reading.tempC,
    feelsLikeC: reading.feelsLikeC,
    windKmh: reading.windKmh,
    windFromDeg: reading.windFromDeg,
    precipProbPct: reading.precipProbPct,
    precipMmH: reading.precipMmH,
    humidityPct: reading.humidityPct,
    uvIndex: reading.uvIndex,
    headwindKmh: reading.headwindKmh,
    effectiveC: reading.effectiveC,
  };
}

export function feelOf(reading: Reading): Feel {
  const { terrain } = reading.place;
  return {
    at: instantOf(reading.time),
    km: reading.km,
    ground: terrain === 'plain' && reading.headwindKmh >= CLEAR_HEADWIND_KMH ? 'headwind' : terrain,
    tempC: reading.tempC,
    airSpeedKmh: reading.airSpeedKmh,
    feelsLikeC: reading.feelsLikeC,
    effortBonusC: reading.effortBonusC,
    comfortOffsetC: reading.comfortOffsetC,
    effectiveC: reading.effectiveC,
  };
}

/** The first of the readings with the lowest value. */
export function lowest<T>(readings: readonly T[], valueOf: (reading: T) => number): T {
  return readings.reduce((best, reading) => (valueOf(reading) < valueOf(best) ? reading : best));
}

export function coldest<T extends Reading>(readings: readonly T[]): T {
  return lowest(readings, ({ effectiveC }) => effectiveC);
}
