import type { Units } from '@cwg/contracts';
import { createUser } from '../accounts/users';
import type { Services } from '../services';
import { linkAthlete } from './link-athlete';
import type { AthleteAccess } from './oauth';
import { AthleteTaken, userOpenedBy } from './ways-in';

/** Links an athlete to the account that they open. An unknown athlete creates the account. */
export async function admitAthlete(
  services: Services,
  access: AthleteAccess,
  units: Units | undefined,
  address: string,
): Promise<void> {
  const { db, limits, now } = services;
  const known = await userOpenedBy(db, access);
  if (!known) await limits.count('signUp', address);

  try {
    await db.transaction().execute(async (trx) => {
      const userId = known ?? (await createUser(trx, { login: null, units }, now()))!;
      await linkAthlete(services, trx, userId, access, 'sign-in');
    });
  } catch (error) {
    // The same athlete has just signed in on another device.
    if (error instanceof AthleteTaken) return admitAthlete(services, access, units, address);
    throw error;
  }
}
