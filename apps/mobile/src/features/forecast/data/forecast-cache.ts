import { forecastSchema, type Forecast } from '@cwg/contracts';
import { readCachedGroup, trimCached, writeCached } from '@/infrastructure/cache';

const GROUP = 'forecast:';
/** At up to 35 KB each, this stays inside Android's 6 MB and a browser's 5 MB. */
const MAX_CACHED = 100;

export async function loadForecasts(): Promise<Forecast[] | undefined> {
  const forecasts = await readCachedGroup(GROUP, forecastSchema);
  return forecasts.length > 0 ? forecasts : undefined;
}

/** A forecast never changes, so each is written once. */
export async function saveForecasts(_all: Forecast[], added: Forecast[]): Promise<void> {
  await Promise.all(added.map((forecast) => writeCached(GROUP + forecast.id, forecast)));
  await trimCached(GROUP, (oldestFirst) => oldestFirst.slice(-MAX_CACHED));
}
