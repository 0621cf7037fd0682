import { instantOf } from '@cwg/contracts';
import type { Expression, ExpressionBuilder, SqlBool, Updateable } from 'kysely';
import { randomUUID } from 'node:crypto';
import type { Database, Tables } from '../../database/schema';
import type { Services } from '../../services';
import type { ConnectionRow } from '../connections';

/** Renewed before each call to a platform, and well over the longest that one may take. */
export const LEASE_MS = 45_000;

export type ConnectionPatch = Updateable<Tables['connections']>;
type Condition = (eb: ExpressionBuilder<Tables, 'connections'>) => Expression<SqlBool>;
type Wait = 'lease_until' | 'resume_at' | 'due_at' | 'next_check_at';

function over(waits: Wait[], now: number): Condition {
  return (eb) =>
    eb.and(waits.map((until) => eb(until, 'is', null).or(until, '<=', instantOf(now))));
}

/** Not while another sync runs, or a platform's rate limit lasts. */
export function maySync(now: number, ifDue: boolean): Condition {
  const free = over(['lease_until', 'resume_at', ...(ifDue ? (['due_at'] as const) : [])], now);
  return (eb) => eb('status', '=', 'connected').and(free(eb));
}

export function mayCheck(now: number): Condition {
  const free = over(['lease_until', 'next_check_at'], now);
  return (eb) => eb('revocation_reports', '>', eb.lit(0)).and(free(eb));
}

/** The connection was removed or renewed, or another server took its sync over. */
export class LeaseLost extends Error {}

/**
 * The right to sync one connection and to refresh its tokens. It is held in the database, so it
 * binds every server, and it runs out by itself when its holder dies.
 */
export class Lease {
  private constructor(
    private readonly services: Services,
    /** As it was when the lease began. */
    readonly connection: ConnectionRow,
  ) {}

  private static async take(
    services: Services,
    id: string,
    condition: Condition,
    patch: ConnectionPatch,
  ): Promise<Lease | null> {
    const connection = await services.db
      .updateTable('connections')
      .set({ ...patch, lease_id: randomUUID(), lease_until: instantOf(services.now() + LEASE_MS) })
      .where('id', '=', id)
      .where(condition)
      .returningAll()
      .executeTakeFirst();
    return connection ? new Lease(services, connection) : null;
  }

  static toSync(services: Services, id: string, ifDue: boolean): Promise<Lease | null> {
    const now = services.now();
    return Lease.take(services, id, maySync(now, ifDue), {
      // Until the sync says otherwise it is unfinished, and to be resumed if this server dies.
      due_at: null,
      resume_at: instantOf(now),
      refused: 0,
      problem: null,
      progress_done: 0,
      progress_total: null,
    });
  }

  /** To ask whether a reported revocation is true. Leaves the state of the last sync as it is. */
  static toCheck(services: Services, id: string, next_check_at: string): Promise<Lease | null> {
    return Lease.take(services, id, mayCheck(services.now()), {
      next_check_at,
      progress_done: null,
    });
  }

  private async update(db: Database, patch: ConnectionPatch): Promise<boolean> {
    const { numUpdatedRows } = await db
      .updateTable('connections')
      .set(patch)
      .where('id', '=', this.connection.id)
      .where('lease_id', '=', this.connection.lease_id)
      .executeTakeFirst();
    return numUpdatedRows > 0n;
  }

  async renew(patch: ConnectionPatch = {}, db = this.services.db): Promise<void> {
    const lease_until = instantOf(this.services.now() + LEASE_MS);
    if (!(await this.update(db, { ...patch, lease_until }))) throw new LeaseLost();
  }

  /** Renewing locks the connection's row, so nothing is written after a disconnect. */
  write(work: (trx: Database) => Promise<unknown>): Promise<void> {
    return this.services.db.transaction().execute(async (trx) => {
      await this.renew({}, trx);
      await work(trx);
    });
  }

  async release(patch: ConnectionPatch): Promise<void> {
    await this.update(this.services.db, { ...patch, lease_id: null, lease_until: null });
  }
}
