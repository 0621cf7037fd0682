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
import { beginAuthorization, returnLink, type Visit } from './authorization';
import { disconnect } from './connections';
import { linkAthlete } from './link-athlete';
import { connectionsOf } from './overview';
import { admitAthlete } from './platform-sign-in';
import { listPlatforms, platformName } from './platforms';
import { noLongerValid, redeemAuthorization } from './redemption';
import { syncableConnections, syncBriefly } from './sync/start-syncs';
import { removeWayIn, userOpenedBy, waysInOf } from './ways-in';
import { keepSubscribed } from './webhook/subscription';
import { webhookApi } from './webhook/webhook-api';

export function platformsApi(services: Services): Hono<SignedIn> {
  const { db, limits, platforms } = services;
  const rider = signedIn(services);

  const begin = async (c: Context, platform: string, userId: string | null): Promise<Response> => {
    const { returnTo } = await jsonBody(c, authorizationRequestSchema);
    await limits.count('authorize', userId ?? limits.addressOf(c));
    return c.json(await beginAuthorization(services, { platform, returnTo }, userId));
  };
  // A new link is due at once, and a repeated call finds nothing left to do.
  const afterLinking = async (userId: string): Promise<void> => {
    void platforms.background.run(() => keepSubscribed(services));
    await syncBriefly(services, await syncableConnections(services, userId, true), true);
  };

  return new Hono<SignedIn>()
    .route('/', webhookApi(services))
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
      await redeemAuthorization(services, request, { userId }, (access) =>
        db.transaction().execute((trx) => linkAthlete(services, trx, userId, access, 'connect')),
      );
      await afterLinking(userId);
      return c.json(await connectionsOf(services, userId));
    })
    .post('/auth/platforms/redeem', async (c) => {
      const request = await jsonBody(c, platformSignInRequestSchema);
      const { deviceId, timeZone, units } = request;
      checkTimeZone(timeZone);
      const address = limits.addressOf(c);
      const athlete = await redeemAuthorization(services, request, { deviceId }, (access) =>
        admitAthlete(services, access, units, address),
      );
      const userId = await userOpenedBy(db, athlete);
      if (!userId) throw noLongerValid();
      await afterLinking(userId);
      return c.json(await openSession(services, userId, request));
    })
    .post('/sync', rider, async (c) => {
      const userId = c.var.rider.user.id;
      const { ifDue } = await jsonBody(c, syncRequestSchema);
      const connections = await syncableConnections(services, userId, ifDue);
      if (!ifDue || connections.length > 0) await limits.count('sync', userId);
      await syncBriefly(services, connections, ifDue);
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
    })
    .get('/account/ways-in', rider, async (c) =>
      c.json(await waysInOf(services, db, c.var.rider.user.id)),
    )
    .delete('/account/ways-in/:platform/:athleteId', rider, async (c) => {
      const userId = c.var.rider.user.id;
      await removeWayIn(services, userId, c.req.param());
      return c.json(await waysInOf(services, db, userId));
    });
}
