import { Migrator, sql } from 'kysely';
import type { Logger } from 'pino';
import { SettingsError, type Settings } from '../settings';
import { MIGRATIONS } from './migrations';
import { openPostgres } from './postgres';
import type { Database } from './schema';
import { openSqlite, SqliteStore } from './sqlite';

async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}

async function migratedPostgres(url: string, log: Logger): Promise<Database> {
  const untimed = openPostgres(url, log, { timed: false });
  await migrate(untimed).finally(() => untimed.destroy());
  return openPostgres(url, log, { timed: true });
}

async function migratedSqlite(dataDir: string, mustExist: boolean): Promise<Database> {
  const db = openSqlite(dataDir, mustExist);
  try {
    // Kysely wraps migrations in a transaction only on PostgreSQL; a half-run one must not stay.
    await sql`begin immediate`.execute(db);
    await migrate(db);
    await sql`commit`.execute(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export function openDatabase(
  { DATABASE_URL, DATA_DIR }: Settings,
  log: Logger,
  { mustExist = false } = {},
): Promise<Database> {
  const opening = DATABASE_URL
    ? migratedPostgres(DATABASE_URL, log)
    : migratedSqlite(DATA_DIR, mustExist);
  return opening.catch((error: unknown) => {
    const setting = DATABASE_URL ? 'DATABASE_URL' : 'DATA_DIR';
    throw new SettingsError(`The database at ${setting} did not open: ${String(error)}`);
  });
}

/** Removes the last traces of deleted rows from SQLite's files, now or as soon as it can. */
export async function dropDeletedPages(db: Database): Promise<void> {
  if (db instanceof SqliteStore) await db.scrub();
}
