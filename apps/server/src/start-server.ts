import { HOUR_MS } from '@cwg/contracts';
import type { Logger } from 'pino';
import { dropExpiredResetCodes } from './accounts/password-reset';
import { dropEndedSessions } from './accounts/sessions';
import { createApi } from './create-api';
import { dropDeletedPages, openDatabase } from './database/open-database';
import { listen, type Listener } from './http/listen';
import { RateLimits } from './http/rate-limits';
import { openPlatforms } from './platforms/platforms';
import { startStandIn } from './platforms/stand-in/stand-in';
import { startUpkeep } from './platforms/upkeep';
import type { Services } from './services';
import { readSettings, type Environment, type Settings } from './settings';
import { openFolderWeather } from './weather/files/folder-weather';
import { fixtureWeather } from './weather/fixture-weather';
import { sampleWeather } from './weather/sample-weather';
import type { WeatherSource } from './weather/weather-source';

export interface ServerOptions {
  environment: Environment;
  demo: boolean;
  log: Logger;
  now(): number;
  /** The folder of the app's web build, where there is one. */
  webRoot?: string;
}

async function chooseWeather(settings: Settings, log: Logger): Promise<WeatherSource | null> {
  if (settings.WEATHER_DIR) return openFolderWeather(settings.WEATHER_DIR, settings.DATA_DIR, log);
  if (settings.WEATHER_FIXTURE) return fixtureWeather(settings.WEATHER_FIXTURE, log);
  if (settings.demo) return sampleWeather;
  log.warn('No weather: set WEATHER_DIR to a folder of GRIB2 files. Forecasts will answer 503.');
  return null;
}

/** The composition root. */
export async function startServer(options: ServerOptions): Promise<Listener> {
  const { log, now } = options;
  const settings = readSettings(options.environment, options.demo);
  const cleanUps: (() => Promise<unknown> | undefined)[] = [];
  const close = async (): Promise<void> => {
    while (cleanUps.length > 0) await cleanUps.pop()!();
  };

  try {
    const db = await openDatabase(settings, log);
    cleanUps.push(() => db.destroy());
    // The last run may have stopped before it could.
    await dropDeletedPages(db);
    const weather = await chooseWeather(settings, log);
    cleanUps.push(() => weather?.close?.());
    const publicUrl = (): string => settings.PUBLIC_URL ?? listener.url;
    const standIn = settings.demo ? await startStandIn({ now }) : null;
    cleanUps.push(() => standIn?.close());
    // The demo reads none of the operator's platform settings, so it cannot reach a real platform.
    const environment = standIn
      ? { ...standIn.settings, PUBLIC_URL: `http://${settings.HOST}` }
      : options.environment;
    const platforms = openPlatforms(settings, { environment, log }, publicUrl);
    cleanUps.push(platforms.close);

    const limits = new RateLimits(settings);
    const services: Services = { settings, db, now, log, limits, weather, platforms };
    const listener: Listener = await listen(
      createApi(services, options.webRoot),
      settings.HOST,
      settings.PORT,
    );
    cleanUps.push(listener.close);
    await startUpkeep(services);
    for (const chore of [dropEndedSessions, dropExpiredResetCodes]) {
      await platforms.background.repeat(HOUR_MS, () => chore(services));
    }
    return { url: listener.url, close };
  } catch (error) {
    await close();
    throw error;
  }
}
