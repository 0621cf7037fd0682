import type { WaysIn } from '@cwg/contracts';
import { signedOut } from '../accounts/sessions';
import { lockUser } from '../accounts/users';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { isLive, removeConnections } from './connections';
import type { Athlete } from './oauth';
import { platformName } from './platforms';
import { revokeSoon } from './revocations';

export class AthleteTaken extends ApiError {
  constructor(platform: string) {
    const name = platformName(platform);
    super(
      'conflict',
      `That ${name} account belongs to another account here. Sign in with ${name} to open that one. Then, under Account, remove ${name} as a way to sign in, or delete the account.`,
    );
  }
}

export async function userOpenedBy(
  db: Database,
  { platform, athleteId }: Athlete,
): Promise<string | undefined> {
  const way = await db
    .selectFrom('ways_in')
    .select('user_id')
    .where('platform', '=', platform)
    .where('athlete_id', '=', athleteId)
    .executeTakeFirst();
  return way?.user_id;
}

/** An athlete opens one account, and is never taken from it by another. */
export async function addWayIn(trx: Database, userId: string, athlete: Athlete): Promise<void> {
  await trx
    .insertInto('ways_in')
    .values({ platform: athlete.platform, athlete_id: athlete.athleteId, user_id: userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  if ((await userOpenedBy(trx, athlete)) !== userId) throw new AthleteTaken(athlete.platform);
}

export async function waysInOf(
  { platforms }: Services,
  db: Database,
  userId: string,
): Promise<WaysIn> {
  const { email } = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signedOut);
  const ways = await db
    .selectFrom('ways_in as way')
    .leftJoin('connections', (join) =>
      join
        .onRef('connections.platform', '=', 'way.platform')
        .onRef('connections.athlete_id', '=', 'way.athlete_id'),
    )
    .select(['way.platform', 'way.athlete_id', 'status'])
    .where('way.user_id', '=', userId)
    .orderBy('way.platform')
    .orderBy('way.athlete_id')
    .execute();
  // A platform that is no longer set up lets no one in.
  const working = ways.filter(({ platform }) => platforms.configured.has(platform));
  return {
    email,
    platforms: ways.map((way) => ({
      platform: way.platform,
      name: platformName(way.platform),
      athleteId: way.athlete_id,
      connected: isLive(way.status),
      removable: email !== null || working.some((other) => other !== way),
    })),
  };
}

/** Also disconnects the athlete, whose routes stay. */
export async function removeWayIn(
  services: Services,
  userId: string,
  athlete: Athlete,
): Promise<void> {
  const { platform, athleteId } = athlete;
  await services.db.transaction().execute(async (trx) => {
    await lockUser(trx, userId);
    const { platforms } = await waysInOf(services, trx, userId);
    const way = platforms.find((it) => it.platform === platform && it.athleteId === athleteId);
    if (!way) return;
    if (!way.removable) {
      const message = `${way.name} is your only way to sign in. Connect another platform first.`;
      throw new ApiError('conflict', message);
    }
    await removeConnections(services, trx, userId, athlete);
    await trx
      .deleteFrom('ways_in')
      .where('platform', '=', platform)
      .where('athlete_id', '=', athleteId)
      .execute();
  });
  await revokeSoon(services);
}
