import {
  DAY_MS,
  HOUR_MS,
  instantOf,
  type Device,
  type Preferences,
  type SignInResponse,
  type User,
} from '@cwg/contracts';
import type { Context, MiddlewareHandler } from 'hono';
import moment from 'moment-timezone';
import { planOf } from '../billing/plan';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { nextMonday, type DeviceWeek } from '../quota/quota';
import type { Services } from '../services';
import { rememberDevice } from './known-devices';
import { hashToken, newToken } from './tokens';

const UNUSED_LIFE_MS = 180 * DAY_MS;
/** A session's use is written down no more often than this, so that reads stay reads. */
const USE_NOTED_EVERY_MS = HOUR_MS;

/** The signed-in user on the device that the token is bound to. */
export interface Rider extends DeviceWeek {
  tokenHash: string;
  user: User;
  preferences: Preferences;
}

export interface SignedIn {
  Variables: { rider: Rider };
}

export function checkTimeZone(timeZone: string): void {
  if (!moment.tz.zone(timeZone)) {
    throw new ApiError('invalid', 'The time zone must be an IANA name, such as Europe/Paris.');
  }
}

export function signedOut(): ApiError {
  return new ApiError('unauthorized', 'You are signed out. Sign in again.');
}

/** Never rejects: on a full disk, the call that it rides on must still be answered. */
async function noteUse({ db, log, now }: Services, tokenHash: string): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ last_used_at: instantOf(now()) })
    .where('token_hash', '=', tokenHash)
    .execute()
    .catch(({ message }: Error) => log.warn({ reason: message }, 'session not renewed'));
}

export async function riderFor(services: Services, tokenHash: string): Promise<Rider> {
  const { db, now } = services;
  const row = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .innerJoin('devices', 'devices.id', 'sessions.device_id')
    .leftJoin('subscriptions', 'subscriptions.user_id', 'users.id')
    .select([
      'users.id',
      'email',
      'preferences',
      'users.created_at as createdAt',
      'trial_started_at as trialStartedAt',
      'period_end as proExpiresAt',
      'device_id as deviceId',
      'time_zone as timeZone',
      'last_used_at as lastUsedAt',
      'week_ends_at as weekEndsAt',
      'forecasts_used as forecastsUsed',
      'trial_used as deviceTrialUsed',
    ])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) throw signedOut();
  const unusedMs = now() - Date.parse(row.lastUsedAt);
  if (unusedMs >= UNUSED_LIFE_MS) throw signedOut();
  if (unusedMs >= USE_NOTED_EVERY_MS) await noteUse(services, tokenHash);

  const { id, email, createdAt, deviceId, timeZone, weekEndsAt, forecastsUsed } = row;
  return {
    tokenHash,
    user: { id, email, createdAt, ...planOf(row, now()) },
    preferences: JSON.parse(row.preferences) as Preferences,
    deviceId,
    timeZone,
    weekEndsAt,
    forecastsUsed,
  };
}

export function riderOfCall(services: Services, c: Context): Promise<Rider> {
  const token = /^Bearer (\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1] ?? '';
  return riderFor(services, hashToken(token));
}

export function signedIn(services: Services): MiddlewareHandler<SignedIn> {
  return async (c, next) => {
    c.set('rider', await riderOfCall(services, c));
    await next();
  };
}

/** `admit` runs first in the same transaction, and may refuse by throwing. */
export async function openSession(
  services: Services,
  userId: string,
  { deviceId, timeZone }: Device,
  admit?: (trx: Database) => Promise<void>,
): Promise<SignInResponse> {
  const now = services.now();
  const token = newToken();
  await services.db.transaction().execute(async (trx) => {
    await admit?.(trx);
    const week_ends_at = nextMonday(now, timeZone);
    await trx
      .insertInto('devices')
      .values({ id: deviceId, week_ends_at, forecasts_used: 0, trial_used: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await trx
      .insertInto('sessions')
      .values({
        token_hash: hashToken(token),
        user_id: userId,
        device_id: deviceId,
        time_zone: timeZone,
        created_at: instantOf(now),
        last_used_at: instantOf(now),
      })
      .execute();
    await rememberDevice(trx, userId, deviceId, now);
  });
  return { token, user: (await riderFor(services, hashToken(token))).user };
}

export async function dropEndedSessions({ db, now }: Services): Promise<void> {
  await db
    .deleteFrom('sessions')
    .where('last_used_at', '<=', instantOf(now() - UNUSED_LIFE_MS))
    .execute();
}
