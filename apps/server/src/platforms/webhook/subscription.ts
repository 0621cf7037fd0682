import { DAY_MS, MINUTE_MS } from '@cwg/contracts';
import type { Services } from '../../services';
import type { PlatformRequest, Webhook } from '../adapters/adapter';
import { PlatformError } from '../platform-error';
import { callPlatform, parseReply } from '../platform-http';
import type { Platform } from '../platform-settings';

const TIMEOUT_MS = 20_000;
const LOOK_AGAIN_MS = { subscribed: DAY_MS, failed: 15 * MINUTE_MS };

/** Ends the webhook's address, so that only the platform knows where to send events. */
export function webhookKey({ platforms }: Services, platform: string): string {
  return platforms.vault.mark(`webhook of ${platform}`);
}

async function subscribe(services: Services, platform: Platform, webhook: Webhook): Promise<void> {
  const { now, platforms } = services;
  const { adapter, client } = platform;
  const call = (request: PlatformRequest): Promise<Uint8Array[]> =>
    callPlatform(adapter, request, { timeoutMs: TIMEOUT_MS, now, stop: platforms.background.stop });
  const base = `${platforms.publicUrl()}/connections/${adapter.id}/events/`;
  const key = webhookKey(services, adapter.id);

  const [present] = parseReply(webhook.subscriptions, await call(webhook.listRequest(client)));
  if (present?.url === base + key) return;
  // An application has one subscription, and a trial server must not take it from the real one.
  if (present && !present.url.startsWith(base)) {
    throw new PlatformError('failed', 'the subscription belongs to another address');
  }
  if (present) await call(webhook.cancelRequest(client, present.id));
  await call(webhook.subscribeRequest(client, base + key, key));
}

/** Subscribes to each platform that has a webhook, from its first connection on. */
export async function keepSubscribed(services: Services): Promise<void> {
  const { db, log, now, platforms } = services;
  const { configured, subscribeAt } = platforms;
  for (const [id, platform] of configured) {
    const { webhook } = platform.adapter;
    if (!webhook) continue;
    const inUse = await db
      .selectFrom('connections')
      .select('id')
      .where('platform', '=', id)
      .where('tokens', 'is not', null)
      .limit(1)
      .executeTakeFirst();
    if (!inUse || now() < (subscribeAt.get(id) ?? 0)) continue;
    subscribeAt.set(id, now() + LOOK_AGAIN_MS.failed);
    try {
      await subscribe(services, platform, webhook);
      subscribeAt.set(id, now() + LOOK_AGAIN_MS.subscribed);
    } catch (error) {
      if (!(error instanceof PlatformError)) throw error;
      log.warn({ platform: id, reason: error.message }, 'webhook not subscribed');
    }
  }
}
