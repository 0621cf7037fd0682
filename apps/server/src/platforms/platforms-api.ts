import {
  authorizationRequestSchema,
  disconnectQuerySchema,
  platformSignInRequestSchema,
  redeemRequestSchema,
  syncRequestSchema,
} from '@cwg/contracts';
import { Hono, type Context } from 'hono';
import { checkTimeZone, openSession, signedIn, type SignedIn } from '../accounts/sessions';
import { checked, jsonBody } from '../http/input';
import type { Services } from '../services';
import { beginAuthorization, redeemAuthorization, returnLink, type Visit } from './authorization';
import { disconnect, linkAthlete } from './connections';
import type { AthleteAccess } from './oauth';
import { connectionsOf } from './overview';
import { userForAthlete } from './platform-sign-in';
import { listPlatforms, platformName } from './platforms';
import { discardTokens } from './revocations';
import { syncRider } from './sync/start-syncs';

export function platformsApi(services: Services): Hono<SignedIn> {
  const { db, limits, platforms } = services;
  const rider = signedIn(services);

  const begin = async (c: Context, platform: string, userId: string | null): Promise<Response> => {
    const { returnTo } = await jsonBody(c, authorizationRequestSchema);
    await limits.count('authorize', userId ?? limits.addressOf(c));
    return c.json(await beginAuthorization(services, { platform, returnTo }, userId));
  };
  const orDiscard = <Result>(access: AthleteAccess, link: Promise<Result>): Promise<Result> =>
    link.catch(async (error: unknown) => {
      await discardTokens(services, access, access.tokens);
      throw error;
    });

  return new Hono<SignedIn>()
    .get('/platforms', (c) => c.json(listPlatforms(platforms)))
    .get('/connections', rider, async (c) =>
      c.json(await connectionsOf(services, c.var.rider.user.id)),
    )
    .post('/connections/:platform/start', rider, (c) =>
      begin(c, c.req.param('platform'), c.var.rider.user.id),
    )
    .post('/auth/platforms/:platform/start', (c) => begin(c, c.req.param('platform'), null))
    .get('/connections/:platform/callback/:returnTo{(?:app|web)}', async (c) =>
      c.redirect(await returnLink(services, c.req.param() as Visit, c.req.query())),
    )
    .post('/connections/redeem', rider, async (c) => {
      const userId = c.var.rider.user.id;
      const request = await jsonBody(c, redeemRequestSchema);
      const access = await redeemAuthorization(services, request, userId);
      await orDiscard(
        access,
        db.transaction().execute((trx) => linkAthlete(services, trx, userId, access)),
      );
      await syncRider(services, userId, { platform: access.platform });
      return c.json(await connectionsOf(services, userId));
    })
    .post('/auth/platforms/redeem', async (c) => {
      const request = await jsonBody(c, platformSignInRequestSchema);
      checkTimeZone(request.timeZone);
      const address = limits.addressOf(c);
      await limits.count('signIn', address);
      const access = await redeemAuthorization(services, request, null);
      const userId = await orDiscard(
        access,
        userForAthlete(services, access, request.units, address),
      );
      await syncRider(services, userId, { platform: access.platform });
      return c.json(await openSession(services, userId, request));
    })
    .post('/sync', rider, async (c) => {
      const userId = c.var.rider.user.id;
      const { ifDue } = await jsonBody(c, syncRequestSchema);
      await limits.count('sync', userId);
      await syncRider(services, userId, { ifDue });
      return c.json(await connectionsOf(services, userId));
    })
    .delete('/connections/:platform', rider, async (c) => {
      const userId = c.var.rider.user.id;
      const platform = c.req.param('platform');
      // Refuses an unknown platform. One that is no longer set up can still be disconnected.
      platformName(platform);
      const { routes } = checked(disconnectQuerySchema, c.req.query());
      await disconnect(services, userId, platform, routes);
      return c.json(await connectionsOf(services, userId));
    });
}
