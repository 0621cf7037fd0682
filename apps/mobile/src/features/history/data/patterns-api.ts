import { patternSchema, type Pattern } from '@cwg/contracts';
import { readCached, writeCached } from '@/infrastructure/cache';
import { fetchAs } from '@/infrastructure/http';

export function cachedPattern(routeId: string): Promise<Pattern | undefined> {
  return readCached(`pattern:${routeId}`, patternSchema);
}

export async function fetchPattern(routeId: string): Promise<Pattern> {
  const pattern = await fetchAs(patternSchema, { url: `/forecasts/patterns/${routeId}` });
  void writeCached(`pattern:${routeId}`, pattern);
  return pattern;
}
