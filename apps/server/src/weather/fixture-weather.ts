import { distanceKm, type LatLon, type PointForecast, type WeatherHour } from '@cwg/advice';
import { readFileSync } from 'node:fs';
import type { Logger } from 'pino';
import { z } from 'zod';
import { wholeHours } from './whole-hours';
import { WeatherUnavailable, type WeatherSource } from './weather-source';

const valuesSchema = z.object({
  tempC: z.number(),
  windKmh: z.number().min(0),
  windFromDeg: z.number(),
  gustKmh: z.number().min(0).optional(),
  precipProbPct: z.number().min(0).max(100),
  precipMmH: z.number().min(0),
  humidityPct: z.number().min(0).max(100).nullable(),
  uvIndex: z.number().min(0),
  elevationM: z.number().optional(),
});

const time = z.string().datetime({ offset: true }).transform(Date.parse);
const overrideSchema = valuesSchema.partial().extend({
  from: time.optional(),
  to: time.optional(),
  near: z.object({ lat: z.number(), lon: z.number(), km: z.number() }).optional(),
});

const fixtureSchema = valuesSchema.extend({
  overrides: z.array(overrideSchema).default([]),
  error: z.literal(false).optional(),
});
type Fixture = z.infer<typeof fixtureSchema>;

function readFixture(path: string, log: Logger): Fixture {
  try {
    return fixtureSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  } catch (error) {
    const fields = error instanceof z.ZodError ? error.issues.map((i) => i.path.join('.')) : [];
    log.warn({ fields }, 'WEATHER_FIXTURE is set to fail, or is not a valid fixture');
    throw new WeatherUnavailable('The weather could not be loaded. Try again in a moment.');
  }
}

function forecastAt(fixture: Fixture, place: LatLon, from: number, to: number): PointForecast {
  const here = fixture.overrides.filter(({ near }) => !near || distanceKm(near, place) <= near.km);
  const valuesAt = (hour: number): Fixture => {
    const applying = here.filter(
      (one) => (one.from ?? hour) <= hour && hour < (one.to ?? Infinity),
    );
    return applying.length > 0 ? Object.assign({}, fixture, ...applying) : fixture;
  };
  const hours = wholeHours(from, to).map((time): WeatherHour => {
    const { tempC, windKmh, windFromDeg, gustKmh, precipProbPct, precipMmH, humidityPct, uvIndex } =
      valuesAt(time);
    return {
      time,
      tempC,
      windKmh,
      windFromDeg,
      gustKmh,
      precipProbPct,
      precipMmH,
      humidityPct,
      uvIndex,
    };
  });
  return { hours, elevationM: valuesAt(to).elevationM };
}

/** The stand-in for tests: fixed values from a JSON file, read afresh for each forecast. */
export function fixtureWeather(path: string, log: Logger): WeatherSource {
  return {
    async forRide() {
      const fixture = readFixture(path, log);
      return {
        origin: { source: 'fixture' },
        getHourlyPointForecast: (lat, lon, from, to) => forecastAt(fixture, { lat, lon }, from, to),
      };
    },
  };
}
