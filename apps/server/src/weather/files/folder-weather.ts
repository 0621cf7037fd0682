import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { WeatherUnavailable, type WeatherSource } from '../weather-source';
import type { Fault } from './decoding/catalogue';
import { DecoderThread } from './decoding/decoder-thread';
import { findRideWeather } from './reading/ride-weather';
import { whyUnavailable } from './reading/why-unavailable';
import { isUsable, spanOf } from './runs/runs';

export const FOLDER_DEFAULTS = {
  /** The folder is polled because change events do not cross network and container mounts. */
  rescanMs: 5000,
  /** How long to wait for files that are being decoded: well inside the app's timeout. */
  patienceMs: 8000,
  /** About five weeks of GFS at one file a step. */
  maxFiles: 20_000,
  /** Room for three global runs: one arriving, one serving, and one for the hours before that. */
  maxBytes: 10e9,
  maxFields: 50_000,
};

export type FolderWeatherOptions = Partial<typeof FOLDER_DEFAULTS>;

const FAULT_MESSAGES: Record<Fault['outcome'], string> = {
  skipped: 'Weather file skipped',
  partial: 'Weather read only in part',
  unstored: 'New weather cannot be stored under DATA_DIR',
};

/**
 * Weather from the GRIB2 files in a folder, which a thread decodes into a store under `dataDir`.
 * Resolves once that is done or, where it takes long, once one run is ready from end to end.
 */
export async function openFolderWeather(
  dir: string,
  dataDir: string,
  log: Pick<Logger, 'info' | 'warn' | 'error'>,
  options: FolderWeatherOptions = {},
): Promise<WeatherSource> {
  const { rescanMs, patienceMs, ...limits } = { ...FOLDER_DEFAULTS, ...options };
  const patience = (): Promise<false> => setTimeout(patienceMs, false, { ref: false });
  const onFault = ({ outcome, ...fault }: Fault): void => log.warn(fault, FAULT_MESSAGES[outcome]);
  let onWholeRun!: () => void;
  const wholeRun = new Promise<void>((resolve) => (onWholeRun = resolve));
  const decoder = new DecoderThread({ dir, dataDir, ...limits }, { onFault, onWholeRun });
  const logFailure = (err: unknown): void =>
    log.error({ err }, 'The weather folder could not be scanned');

  log.info({ dir }, 'Reading the weather folder; a new global run takes about a minute');
  await Promise.race([decoder.scan().catch(logFailure), Promise.all([patience(), wholeRun])]);
  if (!decoder.runs.some(isUsable)) {
    log.warn({ dir }, 'The weather folder has no run with temperature, wind and rain yet');
  }
  const rescan = (): Promise<true> =>
    decoder
      .scan()
      .catch(logFailure)
      .then(() => true);
  const timer = setInterval(rescan, rescanMs).unref();

  return {
    async forRide(ride) {
      const weather = await findRideWeather(decoder.runs, ride);
      if (weather) return weather;
      // Its files may have just arrived, or the store may have been deleted.
      const isUpToDate = await Promise.race([rescan(), patience()]);
      const fresh = await findRideWeather(decoder.runs, ride);
      if (fresh) return fresh;
      throw isUpToDate
        ? whyUnavailable(decoder.runs, ride)
        : new WeatherUnavailable('A new forecast is being prepared. Try again in a minute.');
    },
    reach() {
      const usable = decoder.runs.filter(isUsable);
      return usable[0] ? { issuedAt: usable[0].issuedAt, until: spanOf(usable).until } : null;
    },
    close() {
      clearInterval(timer);
      return decoder.close();
    },
  };
}
