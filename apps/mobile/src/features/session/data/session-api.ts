import { meSchema, signInResponseSchema, type Credentials, type Me } from '@cwg/contracts';
import { describeDevice, deviceTimeZone } from '@/infrastructure/device';
import { fetchAs, send } from '@/infrastructure/http';

export async function requestToken(credentials: Credentials): Promise<string> {
  const data = { ...credentials, ...(await describeDevice()) };
  return (await fetchAs(signInResponseSchema, { method: 'post', url: '/auth/signin', data })).token;
}

export async function fetchMe(): Promise<Me> {
  const me = await fetchAs(meSchema, { url: '/me' });
  const timeZone = deviceTimeZone();
  if (me.timeZone !== timeZone) {
    // The rider has travelled. If this fails, the next refresh tries again.
    send({ method: 'patch', url: '/auth/session', data: { timeZone } }).catch(() => undefined);
  }
  return me;
}

export function revokeToken(): Promise<unknown> {
  return send({ method: 'post', url: '/auth/signout' });
}

export function requestDeletion(): Promise<unknown> {
  return send({ method: 'delete', url: '/account' });
}
