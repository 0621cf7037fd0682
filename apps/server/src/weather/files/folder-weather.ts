import type { Logger } from 'pino';
import type { WeatherSource } from '../weather-source';
import { Catalogue, type Problem } from './catalogue';
import { findRideWeather } from './ride-weather';
import { RunCache } from './run-cache';
import { forecastHours } from './runs';
import { FileFailure } from './weather-file';
import { whyUnavailable } from './why-unavailable';

export interface FolderWeatherOptions {
  rescanMs?: number;
  maxFiles?: number;
}

/** The folder is polled because change events do not cross network and container mounts. */
const RESCAN_MS = 5000;
/** Each attempt drops a failed file, so only a folder that is damaged throughout runs out. */
const MAX_ATTEMPTS = 50;

/** Weather from the GRIB2 files in a folder. Resolves once the folder has been scanned. */
export async function openFolderWeather(
  dir: string,
  dataDir: string,
  log: Pick<Logger, 'warn' | 'error'>,
  { rescanMs = RESCAN_MS, maxFiles }: FolderWeatherOptions = {},
): Promise<WeatherSource> {
  const logProblem = (path: string, { reason, isSkipped }: Problem): void =>
    log.warn({ path, reason }, isSkipped ? 'Weather file skipped' : 'Weather read only in part');
  const catalogue = new Catalogue(dir, logProblem, maxFiles);
  const cache = new RunCache(catalogue);

  await catalogue.scan();
  if (!catalogue.runs.some(forecastHours)) {
    log.warn({ dir }, 'The weather folder has no run with temperature, wind and rain yet');
  }

  let isScanning = false;
  const timer = setInterval(() => {
    if (isScanning) return;
    isScanning = true;
    catalogue
      .scan()
      .catch((err: unknown) => log.error({ err }, 'The weather folder could not be scanned'))
      .finally(() => (isScanning = false));
  }, rescanMs).unref();

  return {
    async forRide(ride) {
      for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
        try {
          const weather = await findRideWeather(catalogue.runs, cache, ride);
          if (weather) return weather;
          break;
        } catch (error) {
          if (!(error instanceof FileFailure)) throw error;
          // A file that was replaced or deleted is no fault, and the scan settles that first.
          await catalogue.scan();
          await catalogue.drop(error);
        }
      }
      throw whyUnavailable(catalogue.runs, ride);
    },
    async close() {
      clearInterval(timer);
      await Promise.all([catalogue.close(), cache.idle()]);
    },
  };
}
