import {
  accountDeletionQuerySchema,
  deviceSchema,
  passwordChangeSchema,
  passwordResetRequestSchema,
  preferencesPatchSchema,
  signInRequestSchema,
  type Me,
} from '@cwg/contracts';
import { Hono } from 'hono';
import { ApiError } from '../http/api-error';
import { checked, jsonBody } from '../http/input';
import { quotaOf } from '../quota/quota';
import type { Services } from '../services';
import { changePassword } from './change-password';
import { deleteAccount, isDeleted } from './delete-account';
import { resetPassword } from './password-reset';
import { signInWithPassword } from './password-sign-in';
import { changePreferences } from './preferences';
import { checkTimeZone, riderOfCall, signedIn, type SignedIn } from './sessions';

const sessionPatchSchema = deviceSchema.pick({ timeZone: true });

export function accountsApi(services: Services): Hono<SignedIn> {
  const { db, limits, now, settings } = services;
  const rider = signedIn(services);

  return new Hono<SignedIn>()
    .post('/auth/signin', async (c) => {
      const request = await jsonBody(c, signInRequestSchema);
      checkTimeZone(request.timeZone);
      return c.json(await signInWithPassword(services, request, limits.addressOf(c)));
    })
    .post('/auth/reset', async (c) => {
      const request = await jsonBody(c, passwordResetRequestSchema);
      checkTimeZone(request.timeZone);
      return c.json(await resetPassword(services, request, limits.addressOf(c)));
    })
    .put('/auth/password', rider, async (c) => {
      await changePassword(services, c.var.rider, await jsonBody(c, passwordChangeSchema));
      return c.body(null, 204);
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
    .delete('/account', async (c) => {
      const { userId } = checked(accountDeletionQuerySchema, c.req.query());
      try {
        const { id } = (await riderOfCall(services, c)).user;
        if (userId && userId !== id) throw new ApiError('not_found', 'That is not your account.');
        await deleteAccount(services, id);
      } catch (error) {
        if (!userId || !(await isDeleted(db, userId))) throw error;
      }
      return c.body(null, 204);
    });
}
