import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

const MILD = {
  tempC: 15,
  windKmh: 0,
  windFromDeg: 0,
  precipProbPct: 0,
  precipMmH: 0,
  humidityPct: 70,
  uvIndex: 1,
};

/** A fixture file in `dir`, mild until `setWeather` says otherwise. */
export function weatherFixture(dir) {
  const WEATHER_FIXTURE = join(dir, 'weather.json');
  const setWeather = (values) =>
    writeFileSync(WEATHER_FIXTURE, JSON.stringify({ ...MILD, ...values }));
  setWeather({});
  return { WEATHER_FIXTURE, setWeather };
}
