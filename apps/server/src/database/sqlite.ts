import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteDatabase } from 'kysely';
import { LRUCache } from 'lru-cache';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Tables } from './schema';

const LOCK_WAIT_MS = 5000;
const SCRUB_RETRY_MS = 1000;

/** Preparing a write compiles its indexes and foreign keys too, which costs more than running it. */
function reusingWrites(file: Sqlite.Database): SqliteDatabase {
  const writes = new LRUCache<string, Sqlite.Statement>({ max: 200 });
  return {
    prepare(text) {
      const statement = writes.get(text) ?? file.prepare(text);
      if (!statement.reader) writes.set(text, statement);
      return statement;
    },
    close: () => file.close(),
    get inTransaction() {
      return file.inTransaction;
    },
  };
}

export class SqliteStore extends Kysely<Tables> {
  private scrubRetry: NodeJS.Timeout | undefined;

  constructor(private readonly file: Sqlite.Database) {
    super({ dialect: new SqliteDialect({ database: reusingWrites(file) }) });
  }

  /**
   * SQLite zeroes deleted rows, but their old pages stay in its files until the write-ahead log is
   * emptied. While a reader or a full disk prevents that, this returns and tries again by itself.
   */
  scrub(): Promise<void> {
    // Holding the connection keeps this out of another call's transaction.
    return this.connection().execute(async () => {
      clearTimeout(this.scrubRetry);
      if (this.emptyLog()) return;
      this.scrubRetry = setTimeout(() => void this.scrub(), SCRUB_RETRY_MS);
    });
  }

  private emptyLog(): boolean {
    // SQLite would wait for a reader on the thread that serves every call.
    this.file.pragma('busy_timeout = 0');
    try {
      const blocked = this.file.pragma('wal_checkpoint(truncate)', { simple: true });
      return blocked === 0;
    } catch {
      return false;
    } finally {
      this.file.pragma(`busy_timeout = ${LOCK_WAIT_MS}`);
    }
  }

  override destroy(): Promise<void> {
    clearTimeout(this.scrubRetry);
    return super.destroy();
  }
}

export function openSqlite(dataDir: string, fileMustExist: boolean): SqliteStore {
  if (!fileMustExist) mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const path = join(dataDir, 'cycling-weather-gear.sqlite');
  const file = new Sqlite(path, { fileMustExist, timeout: LOCK_WAIT_MS });
  file.pragma('journal_mode = WAL');
  // What has been acknowledged is on the disk, and so survives a power cut too.
  file.pragma('synchronous = FULL');
  // The log grows for as long as a backup reads. This gives the space back afterwards.
  file.pragma(`journal_size_limit = ${64 * 2 ** 20}`);
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = ON');
  return new SqliteStore(file);
}
