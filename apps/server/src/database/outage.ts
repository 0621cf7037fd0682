import Sqlite from 'better-sqlite3';

/** PostgreSQL could not be reached, did not answer in time or is full. */
export class PostgresOutage extends Error {
  constructor(cause: NodeJS.ErrnoException) {
    // A connection that failed at each of a host's addresses has a code and no message.
    super(cause.message || cause.code);
  }
}

/** Whether a query failed through no fault of its own, and may work later. */
export function isOutage(error: Error): boolean {
  return (
    error instanceof PostgresOutage ||
    (error instanceof Sqlite.SqliteError && /^SQLITE_(FULL|IOERR|BUSY)/.test(error.code))
  );
}
