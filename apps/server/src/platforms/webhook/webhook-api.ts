import { Hono } from 'hono';
import { z } from 'zod';
import { hashToken } from '../../accounts/tokens';
import { jsonBody } from '../../http/input';
import type { Services } from '../../services';
import type { Webhook } from '../adapters/adapter';
import { checkReports, reportRevocation } from './revoked-access';
import { webhookKey } from './subscription';

const PATH = '/connections/:platform/events/:key';

/** What a platform calls: its check of a new subscription, and then its events. */
export function webhookApi(services: Services): Hono {
  const { background, configured } = services.platforms;

  const webhookAt = ({ platform, key }: Record<'platform' | 'key', string>): Webhook | undefined =>
    // Hashed, so that the time taken tells nothing of the key.
    hashToken(key) === hashToken(webhookKey(services, platform))
      ? configured.get(platform)?.adapter.webhook
      : undefined;

  return new Hono()
    .get(PATH, (c) => {
      const echo = webhookAt(c.req.param())?.echo(c.req.query(), c.req.param('key'));
      return echo ? c.json(echo) : c.notFound();
    })
    .post(PATH, async (c) => {
      const webhook = webhookAt(c.req.param());
      if (!webhook) return c.notFound();
      const { data: athleteId } = webhook.revokedAthlete.safeParse(await jsonBody(c, z.unknown()));
      const platform = c.req.param('platform');
      // Stored before the answer, which is due within 2 seconds, and confirmed after it.
      if (athleteId && (await reportRevocation(services, { platform, athleteId }))) {
        void background.run(() => checkReports(services));
      }
      return c.json({});
    });
}
