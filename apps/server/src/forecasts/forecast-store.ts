import { isStale, type Forecast, type ForecastIndex, type ForecastPage } from '@cwg/contracts';
import { sql } from 'kysely';
import type { Rider } from '../accounts/sessions';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { asId, pageOf, type PageQuery } from '../http/input';
import { spendForecast } from '../quota/quota';
import { digestOf } from './digest';
import { planRide, replanRide } from './planned-rides';

const DEFAULT_PAGE = 20;

export interface Attempt {
  idempotencyKey: string | undefined;
  /** The request as JSON. */
  request: string;
}

export function forecastNotFound(): ApiError {
  return new ApiError('not_found', 'That forecast is not here.');
}

function forecastsOf(db: Database, userId: string) {
  return db
    .selectFrom('forecasts')
    .leftJoin('ride_feedback', (join) =>
      join.onRef('forecast_id', '=', 'id').onRef('ride_feedback.user_id', '=', 'forecasts.user_id'),
    )
    .select(['id', 'feedback'])
    .where('forecasts.user_id', '=', userId);
}

function opened(
  { body, feedback }: { body: string } & Pick<Forecast, 'feedback'>,
  now: number,
): Forecast {
  const forecast = JSON.parse(body) as Forecast;
  return { ...forecast, stale: isStale(forecast.fetchedAt, now), feedback: feedback ?? undefined };
}

/** The answer that an earlier call with the same Idempotency-Key got, if there was one. */
export async function earlierAnswer(
  db: Database,
  userId: string,
  { idempotencyKey, request }: Attempt,
  now: number,
): Promise<Forecast | undefined> {
  if (idempotencyKey === undefined) return undefined;
  const earlier = await forecastsOf(db, userId)
    .select(['request', 'body'])
    .where('idempotency_key', '=', idempotencyKey)
    .executeTakeFirst();
  if (earlier && earlier.request !== request) {
    throw new ApiError('invalid', 'That Idempotency-Key was already used for another ride.');
  }
  return earlier && opened(earlier, now);
}

/**
 * Stores the forecast and spends its quota in one transaction, so a crash leaves both or neither.
 * Gives the answer as the JSON that was stored, which is too large to write out or encode twice.
 */
export function saveForecast(
  db: Database,
  rider: Rider,
  forecast: Forecast,
  attempt: Attempt,
  now: number,
): Promise<Buffer<ArrayBuffer> | string> {
  const { id, userId, routeId, startAt, fetchedAt } = forecast;
  const { idempotencyKey = null, request } = attempt;
  const digest = digestOf(forecast);
  const body = Buffer.from(JSON.stringify(forecast));
  return db.transaction().execute(async (trx) => {
    // Plain SQL, here and for the plan: building these two takes longer than running them.
    const { numAffectedRows } = await sql`
      insert into forecasts
        (id, user_id, route_id, idempotency_key, request, start_at, fetched_at, digest, body)
      values (${id}, ${userId}, ${routeId}, ${idempotencyKey}, ${request}, ${startAt}, ${fetchedAt},
        ${JSON.stringify(digest)}, cast(${body} as text))
      on conflict do nothing`.execute(trx);
    if (!numAffectedRows) return JSON.stringify(await earlierAnswer(trx, userId, attempt, now));
    if (rider.user.plan === 'free') await spendForecast(trx, rider, now);
    await planRide(trx, { id, user_id: userId, route_id: routeId }, digest);
    return body;
  });
}

export async function findForecast(
  db: Database,
  userId: string,
  id: string,
  now: number,
): Promise<Forecast | undefined> {
  const stored = await forecastsOf(db, userId)
    .select('body')
    .where('id', '=', asId(id))
    .executeTakeFirst();
  return stored && opened(stored, now);
}

export async function listForecasts(
  db: Database,
  userId: string,
  { limit = DEFAULT_PAGE, cursor }: PageQuery,
  now: number,
): Promise<ForecastPage> {
  let query = forecastsOf(db, userId)
    .select('body')
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('id', '<', cursor);
  const { rows, nextCursor } = pageOf(await query.execute(), limit);
  return { forecasts: rows.map((row) => opened(row, now)), nextCursor };
}

/** Lets a device follow deletions and changes without fetching the forecasts again. */
export async function forecastIndex(db: Database, userId: string): Promise<ForecastIndex> {
  return { forecasts: await forecastsOf(db, userId).orderBy('id', 'desc').execute() };
}

/** No quota comes back. */
export function deleteForecast(db: Database, userId: string, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const deleted = await trx
      .deleteFrom('forecasts')
      .where('user_id', '=', userId)
      .where('id', '=', asId(id))
      .returning(['user_id', 'route_id', 'digest'])
      .executeTakeFirstOrThrow(forecastNotFound);
    await replanRide(trx, deleted);
  });
}
