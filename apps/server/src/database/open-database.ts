import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, PostgresDialect, sql, SqliteAdapter, SqliteDialect } from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import type { Logger } from 'pino';
import { SettingsError, type Settings } from '../settings';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './schema';

function onPostgres(url: string, log: Logger): Database {
  const pool = new pg.Pool({ connectionString: url, connectionTimeoutMillis: 10_000 });
  pool.on('error', ({ message }) => log.warn({ reason: message }, 'database connection lost'));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

function onSqlite(dataDir: string, fileMustExist: boolean): Database {
  if (!fileMustExist) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const database = new Sqlite(join(dataDir, 'cycling-weather-gear.sqlite'), { fileMustExist });
  database.pragma('journal_mode = WAL');
  // What has been acknowledged is on the disk, and so survives a power cut too.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('secure_delete = ON');
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

function isSqlite(db: Database): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

async function migrate(db: Database): Promise<void> {
  const run = async (runner: Database): Promise<void> => {
    const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
    const { error } = await new Migrator({ db: runner, provider }).migrateToLatest();
    if (error) throw error;
  };
  if (!isSqlite(db)) return run(db);
  // Kysely wraps migrations in a transaction only on PostgreSQL; a half-run one must not stay.
  await sql`begin immediate`.execute(db);
  await run(db);
  await sql`commit`.execute(db);
}

export async function openDatabase(
  settings: Settings,
  log: Logger,
  { mustExist = false } = {},
): Promise<Database> {
  const { DATABASE_URL, DATA_DIR } = settings;
  let db: Database | undefined;
  try {
    db = DATABASE_URL ? onPostgres(DATABASE_URL, log) : onSqlite(DATA_DIR, mustExist);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SettingsError(`The database at ${setting} did not open: ${String(error)}`);
  }
}

/** SQLite zeroes deleted rows, but their old pages stay in its write-ahead log until this. */
export async function dropDeletedPages(db: Database): Promise<void> {
  if (isSqlite(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
