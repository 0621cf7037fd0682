import { forecastSchema, type Forecast } from '@cwg/contracts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { listShelf } from '@/infrastructure/cache';
import { riderStore } from '@/infrastructure/rider-store';
import { ServerCopy } from '@/infrastructure/server-copy';
import { fetchForecastIndex, fetchForecasts } from '../data/forecasts-api';

const PAGE_SIZE = 20;
const MAX_SAVED = 100;
/** With the routes, this stays inside Android's 6 MB and a browser's 5 MB. */
const MAX_SAVED_CHARS = 3_600_000;

/** How many of the newest forecasts the app holds, and how many the server has. */
const useExtent = riderStore({ wanted: MAX_SAVED, total: 0 });

/** The server's index says which forecasts exist and how they changed. Only missing ones are fetched. */
async function loadForecasts(show: (soFar: Forecast[]) => void): Promise<Forecast[]> {
  const index = await fetchForecastIndex();
  useExtent.setState({ total: index.length });
  const held = new Map(forecastList.value?.map((forecast) => [forecast.id, forecast]));
  const listed = (): Forecast[] =>
    index.flatMap((entry) => {
      const forecast = held.get(entry.id);
      return forecast ? replaceEqualDeep(forecast, { ...forecast, ...entry }) : [];
    });

  const wanted = index.slice(0, useExtent.getState().wanted);
  for (const [at, { id }] of wanted.entries()) {
    if (held.has(id)) continue;
    const missing = wanted.slice(at, at + PAGE_SIZE).filter((entry) => !held.has(entry.id));
    for (const forecast of await fetchForecasts(missing.length, wanted[at - 1]?.id)) {
      held.set(forecast.id, forecast);
    }
    show(listed());
  }
  return listed();
}

const shelf = listShelf<Forecast>('forecast:', forecastSchema, ({ id }) => id, MAX_SAVED_CHARS);

/** Newest first. */
export const forecastList: ServerCopy<Forecast[]> = new ServerCopy({
  name: 'forecasts',
  shelf: { ...shelf, write: (forecasts) => shelf.write(forecasts.slice(0, MAX_SAVED)) },
  load: loadForecasts,
});

export function useHasOlderForecasts(): boolean {
  const held = forecastList.use((forecasts) => forecasts?.length ?? Infinity);
  return useExtent(({ total }) => total) > held;
}

export async function loadOlderForecasts(): Promise<void> {
  useExtent.setState({ wanted: Math.max(MAX_SAVED, forecastList.value?.length ?? 0) + PAGE_SIZE });
  await forecastList.reread();
}

export function useLastForecast(routeId: string): Forecast | undefined {
  return forecastList.use((forecasts) => forecasts?.find((one) => one.routeId === routeId));
}
