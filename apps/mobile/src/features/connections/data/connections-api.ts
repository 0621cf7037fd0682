import {
  authorizationSchema,
  connectionsSchema,
  platformListSchema,
  signInResponseSchema,
  waysInSchema,
  type Authorization,
  type Connections,
  type PlatformList,
  type RedeemRequest,
  type WaysIn,
} from '@cwg/contracts';
import { describeDevice } from '@/infrastructure/device';
import { fetchAs } from '@/infrastructure/http';

export type Purpose = 'connect' | 'sign-in';

export function fetchPlatforms(): Promise<PlatformList> {
  return fetchAs(platformListSchema, { url: '/platforms' });
}

export function fetchConnections(): Promise<Connections> {
  return fetchAs(connectionsSchema, { url: '/connections' });
}

export function requestAuthorization(
  platform: string,
  purpose: Purpose,
  returnTo: 'app' | 'web',
): Promise<Authorization> {
  const url = `${purpose === 'connect' ? '/connections' : '/auth/platforms'}/${platform}/start`;
  return fetchAs(authorizationSchema, { method: 'post', url, data: { returnTo } });
}

export function redeemForConnection(data: RedeemRequest): Promise<Connections> {
  return fetchAs(connectionsSchema, { method: 'post', url: '/connections/redeem', data });
}

export async function redeemForToken(request: RedeemRequest): Promise<string> {
  const data = { ...request, ...(await describeDevice()) };
  const url = '/auth/platforms/redeem';
  return (await fetchAs(signInResponseSchema, { method: 'post', url, data })).token;
}

export function requestSync(data: { ifDue: boolean }): Promise<Connections> {
  return fetchAs(connectionsSchema, { method: 'post', url: '/sync', data });
}

export function requestDisconnection(
  platform: string,
  routes: 'keep' | 'delete',
): Promise<Connections> {
  return fetchAs(connectionsSchema, {
    method: 'delete',
    url: `/connections/${platform}`,
    params: { routes },
  });
}

export function fetchWaysIn(): Promise<WaysIn> {
  return fetchAs(waysInSchema, { url: '/account/ways-in' });
}

export function requestWayInRemoval(platform: string, athleteId: string): Promise<WaysIn> {
  const url = `/account/ways-in/${platform}/${encodeURIComponent(athleteId)}`;
  return fetchAs(waysInSchema, { method: 'delete', url });
}
