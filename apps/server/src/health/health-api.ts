import { ERROR_STATUS, HOUR_MS, instantOf } from '@cwg/contracts';
import { Hono } from 'hono';
import { setTimeout as delay } from 'node:timers/promises';
import type { Database } from '../database/schema';
import type { Services } from '../services';
import type { WeatherSource } from '../weather/weather-source';

const PROBE_MS = 2000;

type WeatherHealth =
  | { issuedAt: string; until: string; ageHours: number; reachHours: number }
  | { standIn: true }
  | null;

function weatherHealth(weather: WeatherSource | null, now: number): WeatherHealth {
  if (weather && !weather.reach) return { standIn: true };
  const reach = weather?.reach?.();
  if (!reach) return null;
  const hours = (ms: number): number => Math.round((10 * ms) / HOUR_MS) / 10;
  return {
    issuedAt: instantOf(reach.issuedAt),
    until: instantOf(reach.until),
    ageHours: hours(now - reach.issuedAt),
    reachHours: hours(reach.until - now),
  };
}

/** Calls share one query, so that phones which poll through an outage hold one connection. */
function databaseProbe(db: Database): () => Promise<boolean> {
  let asking: Promise<boolean> | undefined;
  const ask = (): Promise<boolean> =>
    db
      .selectFrom('users')
      .select('id')
      .limit(1)
      .execute()
      .then(
        () => true,
        () => false,
      )
      .finally(() => (asking = undefined));
  return () => Promise.race([(asking ??= ask()), delay(PROBE_MS, false, { ref: false })]);
}

export function healthApi({ db, now, weather: source }: Services): Hono {
  const databaseAnswers = databaseProbe(db);

  return new Hono().get('/health', async (c) => {
    const weather = weatherHealth(source, now());
    if (await databaseAnswers()) return c.json({ status: 'ok', weather });
    const error = { code: 'unavailable', message: 'The database does not answer.' };
    return c.json({ error, weather }, ERROR_STATUS.unavailable);
  });
}
