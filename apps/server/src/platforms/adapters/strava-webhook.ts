import { z } from 'zod';
import type { Client, Webhook } from './adapter';
import { id } from './shapes';

const credentials = (client: Client): Record<string, string> => ({
  client_id: client.clientId,
  client_secret: client.clientSecret,
});

function signedUrl(client: Client, path: string): string {
  return `${client.apiUrl}${path}?${new URLSearchParams(credentials(client))}`;
}

export const stravaWebhook: Webhook = {
  listRequest: (client) => ({ method: 'GET', url: signedUrl(client, '/push_subscriptions') }),
  subscriptions: z.array(
    z
      .object({ id, callback_url: z.string() })
      .transform((it) => ({ id: it.id, url: it.callback_url })),
  ),
  subscribeRequest: (client, callback_url, verify_token) => ({
    method: 'POST',
    url: `${client.apiUrl}/push_subscriptions`,
    form: { ...credentials(client), callback_url, verify_token },
  }),
  cancelRequest: (client, subscription) => ({
    method: 'DELETE',
    url: signedUrl(client, `/push_subscriptions/${subscription}`),
  }),
  echo: (query, token) =>
    query['hub.mode'] === 'subscribe' && query['hub.verify_token'] === token
      ? { 'hub.challenge': query['hub.challenge'] }
      : undefined,
  revokedAthlete: z
    .object({
      object_type: z.literal('athlete'),
      owner_id: id,
      updates: z.object({ authorized: z.literal('false').or(z.literal(false)) }),
    })
    .transform((event) => event.owner_id),
};
