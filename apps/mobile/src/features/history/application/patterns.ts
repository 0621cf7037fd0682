import { patternSchema, type Forecast, type Pattern } from '@cwg/contracts';
import { listShelf } from '@/infrastructure/cache';
import { ServerCopy } from '@/infrastructure/server-copy';
import { fetchPatterns } from '../data/patterns-api';

/** One for each route that has forecasts. */
export const patternList = new ServerCopy<Pattern[]>({
  name: 'patterns',
  shelf: listShelf<Pattern>('pattern:', patternSchema, ({ routeId }) => routeId),
  load: fetchPatterns,
});

/** The most recently forecast first. A saved pattern has no order, and may have no name. */
export function patternRows(
  patterns: readonly Pattern[],
  forecasts: readonly Forecast[],
): (Pattern & { id: string })[] {
  return patterns
    .map((pattern) => {
      const latest = forecasts.find(({ routeId }) => routeId === pattern.routeId);
      const routeName = pattern.routeName || (latest?.routeName ?? '');
      return { ...pattern, routeName, id: pattern.routeId, latestId: latest?.id ?? '' };
    })
    .filter(({ routeName }) => routeName)
    .sort((a, b) => Number(a.latestId < b.latestId) - Number(a.latestId > b.latestId));
}
