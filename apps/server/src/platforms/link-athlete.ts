import { randomUUID } from 'node:crypto';
import { lockUser } from '../accounts/users';
import type { Database } from '../database/schema';
import type { Services } from '../services';
import { IDLE, isLive, removeConnections } from './connections';
import type { AthleteAccess } from './oauth';
import { cancelRevocations, queueRevocation } from './revocations';
import { addWayIn } from './ways-in';

/**
 * Makes an athlete a way into a user's account, and connects them or renews their connection.
 * Only connecting displaces another athlete of that platform. Needs a transaction.
 */
export async function linkAthlete(
  services: Services,
  trx: Database,
  userId: string,
  access: AthleteAccess,
  purpose: 'connect' | 'sign-in',
): Promise<void> {
  const { platform, athleteId, scope } = access;
  const tokens = services.platforms.vault.seal(access.tokens);
  await lockUser(trx, userId);
  await addWayIn(trx, userId, access);

  const former = await trx
    .selectFrom('connections')
    .select(['athlete_id', 'status', 'scope'])
    .where('user_id', '=', userId)
    .where('platform', '=', platform)
    .executeTakeFirst();
  if (former && former.athlete_id !== athleteId) {
    if (purpose === 'sign-in' && isLive(former.status)) {
      return queueRevocation(services, trx, access, tokens);
    }
    await removeConnections(services, trx, userId, { platform, athleteId: former.athlete_id });
  }

  // Another scope shows other rides, however old.
  const history = former?.scope !== scope && { history_read_at: null, history_pages: 0 };
  const renewal = { ...IDLE, ...history, status: 'connected', tokens, scope } as const;
  const origin = { user_id: userId, platform, athlete_id: athleteId };
  const { id } = await trx
    .insertInto('connections')
    .values({ ...renewal, ...origin, id: randomUUID() })
    .onConflict((conflict) => conflict.columns(['platform', 'athlete_id']).doUpdateSet(renewal))
    .returning('id')
    .executeTakeFirstOrThrow();
  await trx
    .updateTable('routes')
    .set({ connection_id: id })
    .where((eb) => eb.and(origin))
    .execute();
  await cancelRevocations(services, trx, access);
}
