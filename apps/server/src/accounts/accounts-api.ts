import { deviceSchema, preferencesPatchSchema, signInRequestSchema, type Me } from '@cwg/contracts';
import { Hono } from 'hono';
import { jsonBody } from '../http/input';
import { quotaOf } from '../quota/quota';
import type { Services } from '../services';
import { deleteAccount } from './delete-account';
import { userForPassword } from './password-sign-in';
import { changePreferences } from './preferences';
import { checkTimeZone, openSession, signedIn, type SignedIn } from './sessions';

const sessionPatchSchema = deviceSchema.pick({ timeZone: true });

export function accountsApi(services: Services): Hono<SignedIn> {
  const { db, limits, now, settings } = services;
  const rider = signedIn(services);

  return new Hono<SignedIn>()
    .post('/auth/signin', async (c) => {
      const request = await jsonBody(c, signInRequestSchema);
      checkTimeZone(request.timeZone);
      const address = limits.addressOf(c);
      await limits.count('signIn', address);
      const userId = await userForPassword(services, request, address);
      return c.json(await openSession(services, userId, request));
    })
    .post('/auth/signout', rider, async (c) => {
      await db.deleteFrom('sessions').where('token_hash', '=', c.var.rider.tokenHash).execute();
      return c.body(null, 204);
    })
    .patch('/auth/session', rider, async (c) => {
      const { timeZone } = await jsonBody(c, sessionPatchSchema);
      checkTimeZone(timeZone);
      await db
        .updateTable('sessions')
        .set({ time_zone: timeZone })
        .where('token_hash', '=', c.var.rider.tokenHash)
        .execute();
      return c.body(null, 204);
    })
    .get('/me', rider, (c) => {
      const { user, preferences, timeZone } = c.var.rider;
      const quota = quotaOf(c.var.rider, now());
      return c.json({ user, preferences, quota, timeZone, demo: settings.demo } satisfies Me);
    })
    .patch('/preferences', rider, async (c) => {
      const patch = await jsonBody(c, preferencesPatchSchema);
      const { id } = c.var.rider.user;
      return c.json(
        await db.transaction().execute((trx) => changePreferences(trx, id, () => patch)),
      );
    })
    .delete('/account', rider, async (c) => {
      await deleteAccount(services, c.var.rider.user.id);
      return c.body(null, 204);
    });
}
