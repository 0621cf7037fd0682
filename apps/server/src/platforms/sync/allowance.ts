import { DAY_MS, instantOf, MINUTE_MS } from '@cwg/contracts';
import { sql } from 'kysely';
import type { Database } from '../../database/schema';
import type { Usage } from '../adapters/adapter';
import { PlatformError } from '../platform-error';

// Where a platform limits all our riders together, every server counts against one row.

const WINDOW_MS = { quarter: 15 * MINUTE_MS, day: DAY_MS };
const WINDOWS = ['quarter', 'day'] as const;
type Window = (typeof WINDOWS)[number];

/** A connection's reads in a day that count as its fair share: several ordinary syncs. */
export const DAILY_SHARE = 30;
/**
 * The percentage of each window that a read leaves untouched. Heavy use stops early, so that it
 * stalls no one else. The last of it covers calls in flight.
 */
const SPARED_PCT = { withinShare: 5, beyondShare: 30 };

export function endOf(window: Window, time: number): number {
  return time - (time % WINDOW_MS[window]) + WINDOW_MS[window];
}

/** Counts a connection's `nth` read of the day before it is sent, or refuses it. */
export async function spendRead(
  db: Database,
  platform: string,
  nth: number,
  now: number,
): Promise<void> {
  const sparedPct = SPARED_PCT[nth <= DAILY_SHARE ? 'withinShare' : 'beyondShare'];
  await db.transaction().execute(async (trx) => {
    const row = await trx
      .updateTable('allowances')
      .set((eb) => ({ quarter_left: eb('quarter_left', '-', 1), day_left: eb('day_left', '-', 1) }))
      .where('platform', '=', platform)
      .returningAll()
      .executeTakeFirst();
    const spent = WINDOWS.findLast(
      (window) =>
        row &&
        row[`${window}_ends_at`] > instantOf(now) &&
        100 * row[`${window}_left`] < sparedPct * row[`${window}_limit`],
    );
    if (!spent) return;
    const resumeAt = Date.parse(row![`${spent}_ends_at`]);
    throw new PlatformError('rate_limited', `${spent}'s allowance spent`, resumeAt);
  });
}

/** Takes in what a reply says has been used. Replies can overtake each other. */
export async function recordUsage(db: Database, platform: string, usage: Usage): Promise<void> {
  const { quarter, day, at } = usage;
  const stricter = WINDOWS.flatMap((window) => {
    const [ends, left] = [`${window}_ends_at`, `${window}_left`];
    const isStricter = sql`(${sql.ref(`excluded.${ends}`)}, -${sql.ref(`excluded.${left}`)})
      > (${sql.ref(`allowances.${ends}`)}, -${sql.ref(`allowances.${left}`)})`;
    return [ends, left, `${window}_limit`].map((column) => [
      column,
      sql`case when ${isStricter} then ${sql.ref(`excluded.${column}`)}
        else ${sql.ref(`allowances.${column}`)} end`,
    ]);
  });
  await db
    .insertInto('allowances')
    .values({
      platform,
      quarter_ends_at: instantOf(endOf('quarter', at)),
      quarter_limit: quarter.limit,
      quarter_left: quarter.left,
      day_ends_at: instantOf(endOf('day', at)),
      day_limit: day.limit,
      day_left: day.left,
    })
    .onConflict((conflict) => conflict.column('platform').doUpdateSet(Object.fromEntries(stricter)))
    .execute();
}
