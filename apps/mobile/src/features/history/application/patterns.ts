import type { Forecast, Pattern } from '@cwg/contracts';
import { cachedPattern, fetchPattern } from '../data/patterns-api';

/** The latest forecast of each route, in order. */
export function latestPerRoute(forecasts: readonly Forecast[]): Forecast[] {
  const seen = new Set<string>();
  return forecasts.filter(({ routeId }) => !seen.has(routeId) && seen.add(routeId));
}

/** The server's answer, or the last one that it gave. */
export async function loadPattern(routeId: string): Promise<Pattern> {
  try {
    return await fetchPattern(routeId);
  } catch (error) {
    return (await cachedPattern(routeId)) ?? Promise.reject(error);
  }
}
