import { isWet, round } from '@cwg/advice';
import { GARMENTS, type Garment, type Pattern } from '@cwg/contracts';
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

export async function patternOf(db: Database, userId: string, routeId: string): Promise<Pattern> {
  const rows = await db
    .selectFrom('forecasts')
    .select('digest')
    .where('user_id', '=', userId)
    .where('route_id', '=', asId(routeId))
    .orderBy('id', 'desc')
    .limit(RECENT_FORECASTS)
    .execute();
  if (rows.length === 0) throw new ApiError('not_found', 'That route has no forecasts yet.');

  const digests = rows.map(({ digest }) => JSON.parse(digest) as Digest);
  const times = (item: Garment): number => digests.filter((d) => d.items.includes(item)).length;
  const totalC = digests.reduce((sum, { startTempC }) => sum + startTempC, 0);
  return {
    routeId,
    forecastCount: digests.length,
    averageStartTempC: round(totalC / digests.length, 1),
    rainyCount: digests.filter(({ rain }) => rain).length,
    topItems: GARMENTS.filter(times)
      .sort((a, b) => times(b) - times(a))
      .slice(0, TOP_ITEMS),
  };
}
