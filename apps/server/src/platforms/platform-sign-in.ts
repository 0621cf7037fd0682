import type { Units } from '@cwg/contracts';
import { createUser } from '../accounts/users';
import type { Services } from '../services';
import { AthleteTaken, linkAthlete } from './connections';
import type { AthleteAccess } from './oauth';

/** The id of the user that this athlete opens. An unknown athlete creates the user. */
export async function userForAthlete(
  services: Services,
  access: AthleteAccess,
  units: Units | undefined,
  address: string,
): Promise<string> {
  const { db, limits, now } = services;
  const known = await db
    .selectFrom('connections')
    .select('user_id')
    .where('platform', '=', access.platform)
    .where('athlete_id', '=', access.athleteId)
    .executeTakeFirst();
  if (!known) await limits.count('signUp', address);

  try {
    return await db.transaction().execute(async (trx) => {
      const userId = known?.user_id ?? (await createUser(trx, { login: null, units }, now()))!;
      await linkAthlete(services, trx, userId, access);
      return userId;
    });
  } catch (error) {
    // The same athlete has just signed in on another device.
    if (error instanceof AthleteTaken) return userForAthlete(services, access, units, address);
    throw error;
  }
}
