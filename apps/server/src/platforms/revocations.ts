import { HOUR_MS, instantOf } from '@cwg/contracts';
import { randomUUID } from 'node:crypto';
import type { Database, Tables } from '../database/schema';
import type { Services } from '../services';
import type { Tokens } from './adapters/adapter';
import { waitBriefly } from './background';
import { revokeTokens, type Athlete } from './oauth';
import { isFault, PlatformError } from './platform-error';

const RETRY_MS = { least: 60_000, most: 6 * HOUR_MS };
/** Inside the 30 days by which nothing of a deleted account may be left. */
const GIVE_UP_MS = 28 * 24 * HOUR_MS;
const AT_ONCE = 50;

function markOf({ platforms }: Services, { platform, athleteId }: Athlete): string {
  return platforms.vault.mark(`${platform} ${athleteId}`);
}

export async function queueRevocation(
  services: Services,
  trx: Database,
  athlete: Athlete,
  sealedTokens: string,
): Promise<void> {
  const time = instantOf(services.now());
  await trx
    .insertInto('revocations')
    .values({
      id: randomUUID(),
      platform: athlete.platform,
      athlete_mark: markOf(services, athlete),
      tokens: sealedTokens,
      created_at: time,
      retry_at: time,
    })
    .execute();
}

/** Some platforms revoke all of an athlete's tokens at once, which would end a new connection. */
export async function cancelRevocations(
  services: Services,
  trx: Database,
  athlete: Athlete,
): Promise<void> {
  await trx
    .deleteFrom('revocations')
    .where('athlete_mark', '=', markOf(services, athlete))
    .execute();
}

/** Gives back tokens that no connection took, unless that could end the athlete's live one. */
export async function discardTokens(
  services: Services,
  athlete: Athlete,
  tokens: Tokens,
): Promise<void> {
  const live = await services.db
    .selectFrom('connections')
    .select('id')
    .where('platform', '=', athlete.platform)
    .where('athlete_id', '=', athlete.athleteId)
    .where('tokens', 'is not', null)
    .executeTakeFirst();
  if (live) return;
  await queueRevocation(services, services.db, athlete, services.platforms.vault.seal(tokens));
  await revokeSoon(services);
}

/** Whether the tokens are now known to be dead. */
async function revoke(services: Services, row: Tables['revocations']): Promise<boolean> {
  const { log, now, platforms } = services;
  const platform = platforms.configured.get(row.platform);
  const tokens = platforms.vault.open<Tokens>(row.tokens);
  if (!platform || !tokens) return false;
  try {
    await revokeTokens(platform, tokens, now, platforms.background.stop);
    return true;
  } catch (error) {
    if (!(error instanceof PlatformError)) throw error;
    log.warn({ platform: row.platform, reason: error.message }, 'revocation refused');
    return isFault(error, 'unauthorized');
  }
}

async function attempt(services: Services, row: Tables['revocations']): Promise<void> {
  const { db, log, now } = services;
  const age = now() - Date.parse(row.created_at);
  // Booking the next try first is what keeps other servers off this one.
  const { numUpdatedRows } = await db
    .updateTable('revocations')
    .set({ retry_at: instantOf(now() + Math.min(Math.max(age, RETRY_MS.least), RETRY_MS.most)) })
    .where('id', '=', row.id)
    .where('retry_at', '=', row.retry_at)
    .executeTakeFirst();
  if (numUpdatedRows === 0n) return;
  if (!(await revoke(services, row))) {
    if (age < GIVE_UP_MS) return;
    log.warn({ platform: row.platform }, 'revocation given up');
  }
  await db.deleteFrom('revocations').where('id', '=', row.id).execute();
}

/** Tries the revocations that are due, newest first, and waits only briefly for the platforms. */
export async function revokeSoon(services: Services): Promise<void> {
  const due = await services.db
    .selectFrom('revocations')
    .selectAll()
    .where('retry_at', '<=', instantOf(services.now()))
    .orderBy('retry_at', 'desc')
    .limit(AT_ONCE)
    .execute();
  const { background } = services.platforms;
  await waitBriefly(due.map((row) => background.run(() => attempt(services, row))));
}
