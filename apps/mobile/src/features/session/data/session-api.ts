import {
  meSchema,
  signInResponseSchema,
  type Credentials,
  type Me,
  type PasswordChange,
  type PasswordReset,
} from '@cwg/contracts';
import { describeDevice, deviceTimeZone } from '@/infrastructure/device';
import { ignoring } from '@/infrastructure/failure';
import { fetchAs, send } from '@/infrastructure/http';

async function openSession(url: string, proof: object): Promise<string> {
  const data = { ...proof, ...(await describeDevice()) };
  return (await fetchAs(signInResponseSchema, { method: 'post', url, data })).token;
}

export function requestToken(credentials: Credentials, create: boolean): Promise<string> {
  return openSession('/auth/signin', { ...credentials, create });
}

export function requestReset(reset: PasswordReset): Promise<string> {
  return openSession('/auth/reset', reset);
}

export async function requestPasswordChange(data: PasswordChange): Promise<void> {
  await send({ method: 'put', url: '/auth/password', data });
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
