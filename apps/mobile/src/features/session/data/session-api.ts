import { meSchema, signInResponseSchema, type Credentials, type Me } from '@cwg/contracts';
import { describeDevice, deviceTimeZone } from '@/infrastructure/device';
import { ignoring } from '@/infrastructure/failure';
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

export async function revokeToken(token: string): Promise<void> {
  await send({ method: 'post', url: '/auth/signout' }, { token }).catch(ignoring('unauthorized'));
}

/** Also succeeds when the account is gone already, and its token with it. */
export async function requestDeletion(userId: string, token: string): Promise<void> {
  await send({ method: 'delete', url: '/account', params: { userId } }, { token });
}
