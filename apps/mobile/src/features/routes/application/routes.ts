import { routeSchema, type Route } from '@cwg/contracts';
import { recordShelf } from '@/infrastructure/cache';
import { ignoring } from '@/infrastructure/failure';
import { ServerCopy } from '@/infrastructure/server-copy';
import { fetchRoutes, requestRouteDeletion } from '../data/routes-api';

export { fetchRoute as loadRoute } from '../data/routes-api';

/** About 1 MB, well inside what Android allows one record. */
const MAX_SAVED = 2000;

const shelf = recordShelf('routes', routeSchema.array());

/** All of the rider's routes, newest first. */
export const routeList = new ServerCopy<Route[]>({
  name: 'routes',
  shelf: { ...shelf, write: (routes) => shelf.write(routes.slice(0, MAX_SAVED)) },
  load: fetchRoutes,
});

export function markForecast(id: string, lastForecastAt: string): void {
  routeList.change(
    (routes) =>
      routes && routes.map((route) => (route.id === id ? { ...route, lastForecastAt } : route)),
  );
}

export async function deleteRoute(id: string, forecasts: 'keep' | 'delete'): Promise<void> {
  await requestRouteDeletion(id, forecasts).catch(ignoring('not_found'));
  routeList.change((routes) => routes && routes.filter((route) => route.id !== id));
}
