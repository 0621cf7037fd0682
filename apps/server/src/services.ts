import type { Logger } from 'pino';
import type { Database } from './database/schema';
import type { RateLimits } from './http/rate-limits';
import type { Platforms } from './platforms/platforms';
import type { Settings } from './settings';
import type { WeatherSource } from './weather/weather-source';

/** What the composition root hands to every part of the API. */
export interface Services {
  settings: Settings;
  db: Database;
  /** Epoch milliseconds. */
  now(): number;
  log: Logger;
  limits: RateLimits;
  weather: WeatherSource | null;
  platforms: Platforms;
}
