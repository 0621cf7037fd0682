import { Hono } from 'hono';
import { riderFor, signedIn, type SignedIn } from '../accounts/sessions';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import { buyLocally, LOCAL_PRICE } from './local-store';
import { entitlementOf } from './plan';
import { startTrial } from './trial';

export function billingApi(services: Services): Hono<SignedIn> {
  const { db, now, settings } = services;
  const needStore = (): void => {
    if (!settings.BILLING) throw new ApiError('unavailable', 'Pro is not on sale here yet.');
  };

  return new Hono<SignedIn>()
    .post('/trial', signedIn(services), async (c) => {
      await startTrial(db, c.var.rider, now());
      const { user } = await riderFor(services, c.var.rider.tokenHash);
      return c.json({ user });
    })
    .use('/billing/*', signedIn(services))
    .get('/billing/price', (c) => {
      needStore();
      return c.json(LOCAL_PRICE);
    })
    .post('/billing/purchase', async (c) => {
      needStore();
      await buyLocally(db, c.var.rider.user.id, now());
      const { user } = await riderFor(services, c.var.rider.tokenHash);
      return c.json({ entitlement: entitlementOf(user) });
    })
    .get('/billing/entitlement', (c) => c.json({ entitlement: entitlementOf(c.var.rider.user) }));
}
