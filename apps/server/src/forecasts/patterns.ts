import { round } from '@cwg/advice';
import { GARMENTS, type Garment, type Pattern } from '@cwg/contracts';
import { sql } from 'kysely';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { asId } from '../http/input';
import type { Digest } from './digest';

const RECENT_FORECASTS = 10;
const TOP_ITEMS = 4;

function patternFrom(routeId: string, digests: readonly Digest[]): Pattern {
  const times = (item: Garment): number => digests.filter((d) => d.items.includes(item)).length;
  const totalC = digests.reduce((sum, { startTempC }) => sum + startTempC, 0);
  return {
    routeId,
    routeName: digests[0]!.routeName,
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
    .select(['id', 'route_id', 'digest'])
    .select(sql<number>`row_number() over (partition by route_id order by id desc)`.as('recency'))
    .where('user_id', '=', userId);
  if (routeId !== undefined) ranked = ranked.where('route_id', '=', asId(routeId));
  const rows = await db
    .selectFrom(ranked.as('ranked'))
    .selectAll()
    .where('recency', '<=', RECENT_FORECASTS)
    .orderBy('id', 'desc')
    .execute();

  const routes = new Map<string, Digest[]>();
  for (const { route_id, digest } of rows) {
    routes.set(route_id, [...(routes.get(route_id) ?? []), JSON.parse(digest) as Digest]);
  }
  return [...routes].map(([id, digests]) => patternFrom(id, digests));
}

export async function patternOf(db: Database, userId: string, routeId: string): Promise<Pattern> {
  const [pattern] = await listPatterns(db, userId, routeId);
  if (!pattern) throw new ApiError('not_found', 'That route has no forecasts yet.');
  return pattern;
}
