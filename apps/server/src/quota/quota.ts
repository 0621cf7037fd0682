import { HOUR_MS, instantOf, type Quota } from '@cwg/contracts';
import { sql } from 'kysely';
import moment from 'moment-timezone';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';

const WEEKLY_FORECASTS = 20;
/** More than any two time zones differ by. */
const ZONE_MARGIN_MS = 48 * HOUR_MS;

export interface DeviceWeek {
  deviceId: string;
  timeZone: string;
  weekEndsAt: string;
  forecastsUsed: number;
}

export function nextMonday(time: number, timeZone: string): string {
  return moment.tz(time, timeZone).add(1, 'week').startOf('isoWeek').toISOString();
}

/**
 * A week's end is fixed when it begins. The next ends a whole week later, give or take a change of
 * zone, so flying west never meets the same Monday twice.
 */
export function quotaOf(device: DeviceWeek, now: number): Quota {
  const limit = WEEKLY_FORECASTS;
  const endedAt = Date.parse(device.weekEndsAt);
  if (now < endedAt) {
    return { limit, remaining: limit - device.forecastsUsed, resetsAt: device.weekEndsAt };
  }
  const resetsAt = nextMonday(Math.max(now, endedAt + ZONE_MARGIN_MS), device.timeZone);
  return { limit, remaining: limit, resetsAt };
}

export function quotaExceeded(): ApiError {
  return new ApiError(
    'quota_exceeded',
    `You have used this week's ${WEEKLY_FORECASTS} forecasts. They refill on Monday, or go Pro for unlimited ones.`,
  );
}

/** One statement, so that concurrent calls and processes cannot overspend. */
export async function spendForecast(db: Database, device: DeviceWeek, now: number): Promise<void> {
  const weekIsOver = sql<boolean>`week_ends_at <= ${instantOf(now)}`;
  const { numUpdatedRows } = await db
    .updateTable('devices')
    .set({
      forecasts_used: sql`case when ${weekIsOver} then 1 else forecasts_used + 1 end`,
      week_ends_at: sql`case when ${weekIsOver} then ${quotaOf(device, now).resetsAt} else week_ends_at end`,
    })
    .where('id', '=', device.deviceId)
    .where(sql<boolean>`(${weekIsOver} or forecasts_used < ${WEEKLY_FORECASTS})`)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) throw quotaExceeded();
}
