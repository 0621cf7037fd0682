import {
  instantOf,
  type Device,
  type Preferences,
  type SignInResponse,
  type User,
} from '@cwg/contracts';
import type { MiddlewareHandler } from 'hono';
import moment from 'moment-timezone';
import { planOf } from '../billing/plan';
import { ApiError } from '../http/api-error';
import { nextMonday, type DeviceWeek } from '../quota/quota';
import type { Services } from '../services';
import { hashToken, newToken } from './tokens';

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

export async function riderFor({ db, now }: Services, tokenHash: string): Promise<Rider> {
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
      'week_ends_at as weekEndsAt',
      'forecasts_used as forecastsUsed',
      'trial_used as deviceTrialUsed',
    ])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!row) throw signedOut();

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

export function signedIn(services: Services): MiddlewareHandler<SignedIn> {
  return async (c, next) => {
    const token = /^Bearer (\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1] ?? '';
    c.set('rider', await riderFor(services, hashToken(token)));
    await next();
  };
}

export async function openSession(
  services: Services,
  userId: string,
  { deviceId, timeZone }: Device,
): Promise<SignInResponse> {
  const { db, now } = services;
  const week_ends_at = nextMonday(now(), timeZone);
  await db
    .insertInto('devices')
    .values({ id: deviceId, week_ends_at, forecasts_used: 0, trial_used: 0 })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      token_hash: hashToken(token),
      user_id: userId,
      device_id: deviceId,
      time_zone: timeZone,
      created_at: instantOf(now()),
    })
    .execute();
  return { token, user: (await riderFor(services, hashToken(token))).user };
}
