import { randomUUID } from 'node:crypto';
import { lockUser } from '../accounts/users';
import { dropDeletedPages } from '../database/open-database';
import type { Database, Tables } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import type { AthleteAccess } from './oauth';
import { platformName } from './platforms';
import { cancelRevocations, queueRevocation, revokeSoon } from './revocations';

export type ConnectionRow = Tables['connections'];

export class AthleteTaken extends ApiError {
  constructor(platform: string) {
    const name = platformName(platform);
    super(
      'conflict',
      `That ${name} account belongs to another account here. Sign in with ${name} to open that one, and disconnect or delete it first.`,
    );
  }
}

/** Removes one of a locked user's connections, or all, and queues the tokens to be revoked. */
export async function removeConnections(
  services: Services,
  trx: Database,
  userId: string,
  platform?: string,
): Promise<ConnectionRow[]> {
  const query = trx.deleteFrom('connections').where('user_id', '=', userId).returningAll();
  const removed = await (platform ? query.where('platform', '=', platform) : query).execute();
  for (const { id, platform, athlete_id: athleteId, tokens } of removed) {
    if (tokens) await queueRevocation(services, trx, { platform, athleteId }, tokens);
    await trx
      .updateTable('routes')
      .set({ connection_id: null })
      .where('user_id', '=', userId)
      .where('connection_id', '=', id)
      .execute();
  }
  return removed;
}

/** Locks the user, and tells whether this platform is all that they could sign in with. */
async function isOnlyWayIn(trx: Database, userId: string, platform: string): Promise<boolean> {
  const { email } = await lockUser(trx, userId);
  const other = await trx
    .selectFrom('connections')
    .select('id')
    .where('user_id', '=', userId)
    .where('platform', '!=', platform)
    .executeTakeFirst();
  return !email && !other;
}

/** Connects an athlete to a user, or renews their connection. Needs a transaction. */
export async function linkAthlete(
  services: Services,
  trx: Database,
  userId: string,
  access: AthleteAccess,
): Promise<void> {
  const { platform, athleteId } = access;
  const onlyWayIn = await isOnlyWayIn(trx, userId, platform);
  const formerAthlete = await trx
    .selectFrom('connections')
    .select('id')
    .where('user_id', '=', userId)
    .where('platform', '=', platform)
    .where('athlete_id', '!=', athleteId)
    .executeTakeFirst();
  if (formerAthlete && onlyWayIn) {
    const message = `You sign in here with a different ${platformName(platform)} account. Connect that one.`;
    throw new ApiError('conflict', message);
  }
  if (formerAthlete) await removeConnections(services, trx, userId, platform);

  // Clearing the lease stops a sync that still runs under the former tokens and scope.
  const renewal = {
    status: 'connected',
    tokens: services.platforms.vault.seal(access.tokens),
    scope: access.scope,
    problem: null,
    due_at: null,
    resume_at: null,
    lease_id: null,
    lease_until: null,
  } as const;
  await trx
    .insertInto('connections')
    .values({ ...renewal, id: randomUUID(), user_id: userId, platform, athlete_id: athleteId })
    .onConflict((conflict) =>
      conflict
        .columns(['platform', 'athlete_id'])
        .doUpdateSet(renewal)
        .where('connections.user_id', '=', userId),
    )
    .returning('id')
    .executeTakeFirstOrThrow(() => new AthleteTaken(platform));
  await cancelRevocations(services, trx, access);
}

export async function disconnect(
  services: Services,
  userId: string,
  platform: string,
  routes: 'keep' | 'delete',
): Promise<void> {
  await services.db.transaction().execute(async (trx) => {
    const onlyWayIn = await isOnlyWayIn(trx, userId, platform);
    const [removed] = await removeConnections(services, trx, userId, platform);
    if (removed && onlyWayIn) {
      const signIn = { user_id: userId, platform, athlete_id: removed.athlete_id };
      await trx
        .insertInto('connections')
        .values({ ...signIn, id: randomUUID(), status: 'revoked', scope: '' })
        .execute();
    }
    if (routes === 'keep') return;
    await trx
      .deleteFrom('routes')
      .where('user_id', '=', userId)
      .where('platform', '=', platform)
      .execute();
  });
  await revokeSoon(services);
  await dropDeletedPages(services.db);
}
