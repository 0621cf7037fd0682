import pg from 'pg';
import { pino } from 'pino';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createUser } from '../../src/accounts/users';
import { openDatabase } from '../../src/database/open-database';
import { isOutage } from '../../src/database/outage';
import { readSettings } from '../../src/settings';
import { missingFrom, RIDERS, startLoad } from '../support/load';
import { postgresCluster } from '../support/postgres-cluster';
import { POSTGRES_URL, queryOnce } from '../support/scratch-store';
import { serverProcesses } from '../support/server-processes';

async function serverOnOwnCluster() {
  const postgres = await postgresCluster();
  onTestFinished(postgres.remove);
  const server = await (await serverProcesses({ DATABASE_URL: postgres.url }))();
  return { postgres, server };
}

const outcomeOf = ({ status, body }) => [status, body.error?.code];
const UNAVAILABLE = [503, 'unavailable'];

describe.runIf(POSTGRES_URL)('when PostgreSQL', () => {
  test('restarts under load, some calls fail and nothing acknowledged is lost', async () => {
    const { postgres, server } = await serverOnOwnCluster();
    const load = await startLoad(server);
    for (const mode of ['fast', 'immediate', 'fast']) {
      await load.makes(30);
      await postgres.control('restart', mode);
    }
    await load.makes(30);
    await load.stop();
    expect(new Set(load.refusals)).toEqual(new Set([503]));
    expect(await missingFrom(server.url, load.made)).toEqual([]);
  });

  test('is down, /health and calls answer 503 and sign no one out', async () => {
    const { postgres, server } = await serverOnOwnCluster();
    const rider = await server.signIn();
    await postgres.control('stop');
    const health = await server.get('/health');
    expect([...outcomeOf(health), health.body.weather]).toEqual([
      ...UNAVAILABLE,
      { standIn: true },
    ]);
    expect(outcomeOf(await rider.get('/me'))).toEqual(UNAVAILABLE);
    expect(outcomeOf(await rider.delete(`/account?userId=${rider.user.id}`))).toEqual(UNAVAILABLE);

    await postgres.control('start');
    expect([(await server.get('/health')).status, (await rider.get('/me')).status]).toEqual([
      200, 200,
    ]);
  });

  test('is frozen, calls time out, and work again when it thaws', async () => {
    const { postgres, server } = await serverOnOwnCluster();
    const load = await startLoad(server);
    await load.makes(30);
    await postgres.freeze();
    expect(outcomeOf(await server.get('/health'))).toEqual(UNAVAILABLE);
    expect(load.refusals).toEqual([]);
    await expect
      .poll(() => load.refusals.length, { timeout: 30_000 })
      .toBeGreaterThanOrEqual(RIDERS);
    postgres.thaw();
    await load.makes(60);
    await load.stop();
    expect(new Set(load.refusals)).toEqual(new Set([503]));
    const stored = await queryOnce(postgres.url, 'select id from forecasts');
    expect(stored).toEqual(expect.arrayContaining(load.made.map(({ id }) => ({ id }))));
  });

  test('answers a `begin` too late, no later write is left inside that transaction', async () => {
    const postgres = await postgresCluster();
    const settings = readSettings({ DATABASE_URL: postgres.url }, false);
    const db = await openDatabase(settings, pino({ enabled: false }));
    onTestFinished(() => postgres.remove().finally(() => db.destroy()));
    await db.selectFrom('users').select('id').execute();
    await postgres.freeze();
    await expect(db.transaction().execute(async () => {})).rejects.toSatisfy(isOutage);
    postgres.thaw();
    const id = await createUser(db, { login: null }, 0);
    expect(await queryOnce(postgres.url, 'select id from users')).toEqual([{ id }]);
  });

  test('is frozen, SIGTERM still ends the server within 10 seconds', async () => {
    const { postgres, server } = await serverOnOwnCluster();
    const load = await startLoad(server);
    await load.makes(30);
    await load.stop();
    await postgres.freeze();
    // One connection now waits for an answer, and the others are idle.
    await server.get('/health');
    const kill = setTimeout(() => server.stop('SIGKILL'), 10_000);
    expect(await server.stop().finally(() => clearTimeout(kill))).toBe(0);
  });

  test('holds a lock for long, the query behind it is cancelled, but a migration waits', async () => {
    const start = await serverProcesses();
    const server = await start();
    const rider = await server.signIn();
    const { DATABASE_URL } = server.settings;
    const holder = new pg.Client(DATABASE_URL);
    await holder.connect();
    onTestFinished(() => holder.end());
    await holder.query('begin; select from users for update; lock table kysely_migration');
    const waiting = () =>
      queryOnce(
        DATABASE_URL,
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );

    const second = start();
    await expect.poll(waiting, { timeout: 30_000 }).toHaveLength(1);
    expect(outcomeOf(await rider.post('/trial'))).toEqual(UNAVAILABLE);
    expect(await waiting()).toHaveLength(1);
    await holder.query('commit');
    expect((await (await second).get('/health')).status).toBe(200);
    expect((await rider.post('/trial')).status).toBe(200);
  });
});
