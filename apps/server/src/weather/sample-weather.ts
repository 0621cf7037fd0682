import { compassDegrees, RADIANS, type WeatherHour } from '@cwg/advice';
import { HOUR_MS } from '@cwg/contracts';
import type { RideWeather, WeatherSource } from './weather-source';
import { wholeHours } from './whole-hours';

const YEAR_HOURS = 365.25 * 24;
const WARMEST_HOUR_OF_YEAR = 200 * 24;

/** From 1 at the peak to −1 and back. Close to a cosine, of which a long ride would need thousands. */
function cycle(hours: number, sincePeak: number): number {
  const turns = sincePeak / hours;
  const away = 2 * Math.abs(turns - Math.round(turns));
  return 1 - 2 * away * away * (3 - 2 * away);
}

function sampleAt(lat: number, lon: number): (time: number) => WeatherHour {
  const [seasons, sunniness] = [Math.sin(lat * RADIANS), Math.cos(lat * RADIANS)];
  return (time) => {
    const hour = time / HOUR_MS;
    // Weather systems drift east, so neighbouring places get the same weather a little apart.
    const drift = hour - (2 * lon + lat);
    const sinceNoon = hour - (12 - lon / 15);

    const summer = cycle(YEAR_HOURS, hour - WARMEST_HOUR_OF_YEAR) * seasons;
    const afternoon = cycle(24, sinceNoon - 3);
    const shower = Math.max(0, 0.55 * cycle(53, drift) + 0.45 * cycle(11, drift));
    const sun = Math.max(0, cycle(24, sinceNoon)) * sunniness * (1 + 0.8 * summer);
    const windKmh = 13 + 7 * cycle(41, drift) + 4 * afternoon;
    return {
      time,
      tempC:
        29 - 0.33 * Math.abs(lat) + 10 * summer + 5 * afternoon + 3 * cycle(97, drift) - 2 * shower,
      windKmh,
      gustKmh: windKmh * (1.4 + 0.5 * shower),
      windFromDeg: compassDegrees(250 + 80 * cycle(71, drift)),
      precipProbPct: 90 * shower * Math.sqrt(shower),
      precipMmH: 7 * Math.max(0, shower - 0.5),
      humidityPct: 66 - 14 * afternoon + 20 * shower,
      uvIndex: 9 * sun * Math.sqrt(sun) * (1 - 0.7 * shower),
    };
  };
}

const SAMPLE: RideWeather = {
  origin: { source: 'sample' },
  getHourlyPointForecast: (lat, lon, from, to) => ({
    hours: wholeHours(from, to).map(sampleAt(lat, lon)),
    elevationM: 0,
  }),
};

/** Made-up weather for the demo, the same for the same place and hour. Never a fallback. */
export const sampleWeather: WeatherSource = { forRide: () => Promise.resolve(SAMPLE) };
