import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, SqliteDialect } from 'kysely';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { MIGRATIONS } from '../../src/database/migrations';
import { clientFor } from '../support/client';
import { scratchStore } from '../support/scratch-store';
import { testServer } from '../support/test-server';

/** What record.ts wrote: `now`, `secretKey`, `riders`, `routes`, `forecasts` and `tables`. */
export const RELEASED = JSON.parse(
  String(brotliDecompressSync(readFileSync(new URL('0.1.0.json.br', import.meta.url)))),
);

function dialectFor({ DATA_DIR, DATABASE_URL }) {
  return DATABASE_URL
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: DATABASE_URL }) })
    : new SqliteDialect({ database: new Sqlite(join(DATA_DIR, 'cycling-weather-gear.sqlite')) });
}

/**
 * The settings of a data folder and database as 0.1.0 left them, removed when the test ends.
 * `change` may edit a copy of the tables first.
 */
export async function releasedStore(change = (_tables) => {}) {
  const { settings, remove } = await scratchStore();
  onTestFinished(remove);
  mkdirSync(settings.DATA_DIR, { recursive: true });
  writeFileSync(join(settings.DATA_DIR, 'secret.key'), RELEASED.secretKey);

  const tables = structuredClone(RELEASED.tables);
  change(tables);
  const db = new Kysely({ dialect: dialectFor(settings) });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateTo('0002-platforms');
  if (error) throw error;
  await db.transaction().execute(async (trx) => {
    for (const [table, rows] of Object.entries(tables)) {
      for (const row of rows) {
        const values = row.points ? { ...row, points: Buffer.from(row.points, 'base64') } : row;
        await trx.insertInto(table).values(values).execute();
      }
    }
  });
  await db.destroy();
  return settings;
}

/** Today's server, started on 0.1.0's data at the time when it was recorded. */
export async function upgradedServer({ change = undefined, settings = {}, demo = false } = {}) {
  const store = await releasedStore(change);
  const server = await testServer({ settings: { ...store, ...settings }, demo, now: RELEASED.now });
  /** A recorded rider, on the token that 0.1.0 gave them. */
  const as = (rider) => clientFor(server.url, RELEASED.riders[rider].token);
  return { ...server, as };
}
