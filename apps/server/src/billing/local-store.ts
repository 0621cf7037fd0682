import { instantOf, type Price } from '@cwg/contracts';
import moment from 'moment-timezone';
import type { Database } from '../database/schema';

// The stand-in for an app store. It takes no money.
export const LOCAL_PRICE: Price = { amount: 19.99, currency: 'EUR', store: 'local' };

/** Grants a year. Buying again while it runs changes nothing, so a retry is safe. */
export async function buyLocally(db: Database, userId: string, now: number): Promise<void> {
  const year = {
    store: 'local',
    period_end: moment.utc(now).add(1, 'year').toISOString(),
  } as const;
  await db
    .insertInto('subscriptions')
    .values({ user_id: userId, ...year })
    .onConflict((conflict) =>
      conflict
        .column('user_id')
        .doUpdateSet(year)
        .where('subscriptions.period_end', '<=', instantOf(now)),
    )
    .execute();
}
