import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { openDatabase } from '../../src/database/open-database';
import { readSettings } from '../../src/settings';
import { startServer } from '../../src/start-server';
import { clientFor, signIn } from './client';
import { scratchStore } from './scratch-store';
import { weatherFixture } from './weather-fixture';

/** A Wednesday. */
export const NOW = '2027-01-06T08:00:00.000Z';

/**
 * A real server on a real database and a loopback port, stopped when the test ends. Its weather
 * is a fixture unless `settings` names other weather, or sets WEATHER_FIXTURE to ''.
 */
export async function testServer({ settings = {}, demo = false, now = NOW } = {}) {
  const store = await scratchStore();
  const { WEATHER_FIXTURE, setWeather } = weatherFixture(store.dir);

  const environment = {
    ...store.settings,
    ...(!('WEATHER_DIR' in settings) && { WEATHER_FIXTURE }),
    ...settings,
  };
  let time = Date.parse(now);
  const logs: string[] = [];
  const log = pino({}, { write: (line) => logs.push(line) });
  const server = await startServer({ environment, demo, log, now: () => time });
  const db = await openDatabase(readSettings(environment, demo), log);
  onTestFinished(async () => {
    await db.destroy();
    await server.close();
    await store.remove();
  });

  return {
    ...clientFor(server.url),
    environment,
    logs,
    /** A second connection, for looking at what is stored. */
    db,
    setWeather,
    now: () => new Date(time).toISOString(),
    setNow: (instant) => void (time = Date.parse(instant)),
    signIn: (login = {}) => signIn(server.url, login),
  };
}
