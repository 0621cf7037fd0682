import { isWet, round } from '@cwg/advice';
import { GARMENTS, type Garment, type Pattern } from '@cwg/contracts';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { asId } from '../http/input';
import type { FreshForecast } from './make-forecast';

const RECENT_FORECASTS = 10;
const TOP_ITEMS = 4;

interface Digest {
  startTempC: number;
  rain: boolean;
  items: Garment[];
}

export function digestOf({ start, samples, recommendation }: FreshForecast): Digest {
  return {
    startTempC: start.tempC,
    rain: isWet(start) || samples.some(isWet),
    items: recommendation.items.map(({ item }) => item),
  };
}

function patternFrom(routeId: string, routeName: string, digests: readonly Digest[]): Pattern {
  const times = (item: Garment): number => digests.filter((d) => d.items.includes(item)).length;
  const totalC = digests.reduce((sum, { startTempC }) => sum + startTempC, 0);
  return {
    routeId,
    routeName,
    forecastCount: digests.length,
    averageStartTempC: round(totalC / digests.length, 1),
    rainyCount: digests.filter(({ rain }) => rain).length,
    topItems: GARMENTS.filter(times)
      .sort((a, b) => times(b) - times(a))
      .slice(0, TOP_ITEMS),
  };
}

/** One for each route that has forecasts, or only for `routeId`; the most recently forecast first. */
export async function listPatterns(
  db: Database,
  userId: string,
  routeId?: string,
): Promise<Pattern[]> {
  let ranked = db
    .selectFrom('forecasts')
    .select(['id', 'route_id', 'route_name', 'digest'])
    .select(sql<number>`row_number() over (partition by route_id order by id desc)`.as('recency'))
    .where('user_id', '=', userId);
  if (routeId !== undefined) ranked = ranked.where('route_id', '=', asId(routeId));
  const rows = await db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('recency', '<=', RECENT_FORECASTS)
    .orderBy('id', 'desc')
    .execute();

  const routes = new Map<string, { name: string; digests: Digest[] }>();
  for (const { route_id, route_name, digest } of rows) {
    if (!routes.has(route_id)) routes.set(route_id, { name: route_name, digests: [] });
    routes.get(route_id)!.digests.push(JSON.parse(digest) as Digest);
  }
  return [...routes].map(([id, { name, digests }]) => patternFrom(id, name, digests));
}

export async function patternOf(db: Database, userId: string, routeId: string): Promise<Pattern> {
  const [pattern] = await listPatterns(db, userId, routeId);
  if (!pattern) throw new ApiError('not_found', 'That route has no forecasts yet.');
  return pattern;
}
