import { Kysely, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { PostgresOutage } from './outage';
import type { Database, Tables } from './schema';

/** The waits for a connection and for its answer end, together, inside the app's 15 seconds. */
const WAIT_MS = 7000;

// The database gives up first where it can, so that no abandoned query runs on or holds locks.
// These are not start-up parameters, which connection poolers refuse.
const SESSION_LIMITS = `set statement_timeout = ${WAIT_MS - 1000};
  set idle_in_transaction_session_timeout = '60s'`;

/** A lost connection, no resources, a shutdown or timeout, an I/O error, or a read-only standby. */
const OUTAGE_CODES = /^(08|53|57|58|25006|25P03)/;

async function checkOut(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect().catch((error: Error) => {
    throw new PostgresOutage(error);
  });
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query(text, values).catch((error: Error) => {
      if (error instanceof pg.DatabaseError && !OUTAGE_CODES.test(error.code ?? '')) throw error;
      // Back in the pool, a `begin` that was answered late would swallow other calls' writes.
      void client.end();
      throw new PostgresOutage(error);
    });
  // The cast leaves out cursors, which nothing uses.
  return { query, release: client.release } as unknown as PostgresPoolClient;
}

/** Only migrations may take as long as they need. */
export function openPostgres(url: string, log: Logger, { timed }: { timed: boolean }): Database {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: WAIT_MS,
    query_timeout: timed ? WAIT_MS : undefined,
    async onConnect(client) {
      // The pool listens to a client only while it is idle, and an unheard error ends the process.
      client.on('error', ({ message }) =>
        log.warn({ reason: message }, 'database connection lost'),
      );
      if (timed) await client.query(SESSION_LIMITS);
    },
  });
  // The pool repeats an idle client's error, which is logged above.
  pool.on('error', () => {});
  const guarded = { connect: () => checkOut(pool), end: () => pool.end() };
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool: guarded }) });
}
