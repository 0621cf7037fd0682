import { instantOf, isStale, START_GRACE_MS, type ForecastIndex } from '@cwg/contracts';
import type { SelectQueryBuilder } from 'kysely';
import type { Rider } from '../accounts/sessions';
import type { Database, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import { asId, pageOf, type PageQuery } from '../http/input';
import { spendForecast } from '../quota/quota';
import type { FreshForecast } from './make-forecast';
import { digestOf } from './patterns';

// Forecasts are stored and answered as JSON text, so reading them back costs no parsing.

const DEFAULT_PAGE = 20;

type Stored = Pick<Tables['forecasts'], 'id' | 'fetched_at' | 'body'>;

export interface Attempt {
  idempotencyKey: string | undefined;
  /** The request as JSON. */
  request: string;
}

function forecastsOf(
  db: Database,
  userId: string,
): SelectQueryBuilder<Tables, 'forecasts', Stored> {
  return db
    .selectFrom('forecasts')
    .select(['id', 'fetched_at', 'body'])
    .where('user_id', '=', userId);
}

function asJson({ fetched_at, body }: Stored, now: number): string {
  return `{"stale":${isStale(fetched_at, now)},${body.slice(1)}`;
}

/** The answer that an earlier call with the same Idempotency-Key got, if there was one. */
export async function earlierAnswer(
  db: Database,
  userId: string,
  { idempotencyKey, request }: Attempt,
  now: number,
): Promise<string | undefined> {
  if (idempotencyKey === undefined) return undefined;
  const earlier = await forecastsOf(db, userId)
    .select('request')
    .where('idempotency_key', '=', idempotencyKey)
    .executeTakeFirst();
  if (earlier && earlier.request !== request) {
    throw new ApiError('invalid', 'That Idempotency-Key was already used for another ride.');
  }
  return earlier && asJson(earlier, now);
}

/** Stores the forecast and spends its quota in one transaction, so a crash leaves both or neither. */
export function saveForecast(
  db: Database,
  rider: Rider,
  forecast: FreshForecast,
  attempt: Attempt,
  now: number,
): Promise<string> {
  const row = {
    id: forecast.id,
    user_id: rider.user.id,
    route_id: forecast.routeId,
    route_name: forecast.routeName,
    idempotency_key: attempt.idempotencyKey,
    request: attempt.request,
    start_at: forecast.startAt,
    fetched_at: forecast.fetchedAt,
    digest: JSON.stringify(digestOf(forecast)),
    body: JSON.stringify(forecast),
  };
  return db.transaction().execute(async (trx) => {
    const { numInsertedOrUpdatedRows } = await trx
      .insertInto('forecasts')
      .values(row)
      .onConflict((conflict) => conflict.doNothing())
      .executeTakeFirst();
    if (!numInsertedOrUpdatedRows) return (await earlierAnswer(trx, row.user_id, attempt, now))!;
    if (rider.user.plan === 'free') await spendForecast(trx, rider, now);
    return asJson(row, now);
  });
}

export async function findForecast(
  db: Database,
  userId: string,
  id: string,
  now: number,
): Promise<string> {
  const stored = await forecastsOf(db, userId).where('id', '=', asId(id)).executeTakeFirst();
  if (!stored) throw new ApiError('not_found', 'That forecast is not here.');
  return asJson(stored, now);
}

export async function listForecasts(
  db: Database,
  userId: string,
  { limit = DEFAULT_PAGE, cursor }: PageQuery,
  now: number,
): Promise<string> {
  let query = forecastsOf(db, userId)
    .orderBy('id', 'desc')
    .limit(limit + 1);
  if (cursor) query = query.where('id', '<', cursor);
  const { rows, nextCursor } = pageOf(await query.execute(), limit);
  const forecasts = rows.map((row) => asJson(row, now));
  return `{"forecasts":[${forecasts.join()}],"nextCursor":${JSON.stringify(nextCursor)}}`;
}

/** Lets a device follow deletions and changes without fetching the forecasts again. */
export async function forecastIndex(db: Database, userId: string): Promise<ForecastIndex> {
  const rows = db.selectFrom('forecasts').select('id').where('user_id', '=', userId);
  return { forecasts: await rows.orderBy('id', 'desc').execute() };
}

/** The latest forecast for the ride that starts soonest. */
export async function nextRide(db: Database, userId: string, now: number): Promise<string> {
  const stored = await forecastsOf(db, userId)
    .where('start_at', '>=', instantOf(now - START_GRACE_MS))
    .orderBy('start_at')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return `{"forecast":${stored ? asJson(stored, now) : null}}`;
}
