import { z } from 'zod';
import { beginSession } from '@/features/session/application/session';
import { Failure } from '@/infrastructure/failure';
import { secretStorage } from '@/infrastructure/secret-storage';
import { strings } from '@/localization/strings';
import { RETURN_TO } from '../data/authorization-page';
import {
  fetchPlatforms,
  redeemForConnection,
  redeemForToken,
  requestAuthorization,
  type Purpose,
} from '../data/connections-api';
import { connections, type Platform } from './connections';

export { openAuthorizationPage } from '../data/authorization-page';

/** Stored, since the app may be closed or reloaded while the rider is on the platform's page. */
const PENDING_KEY = 'cwg.authorization';
const pendingSchema = z.object({ verifier: z.string(), purpose: z.enum(['connect', 'sign-in']) });

export async function signInPlatforms(): Promise<Platform[]> {
  return (await fetchPlatforms()).platforms.filter(({ configured }) => configured);
}

/** Gives the address of the platform's page. */
export async function beginAuthorization(platform: string, purpose: Purpose): Promise<string> {
  const { url, verifier } = await requestAuthorization(platform, purpose, RETURN_TO);
  await secretStorage.setItem(PENDING_KEY, JSON.stringify({ verifier, purpose }));
  return url;
}

/** Redeems the return link's one-time code, which works only in the app that began the flow. */
export async function finishAuthorization(code?: string, error?: string): Promise<Purpose> {
  const { denied, failed } = strings.connections;
  if (error === 'denied') throw new Failure('denied', denied);
  const pending = pendingSchema.safeParse(
    JSON.parse((await secretStorage.getItem(PENDING_KEY)) ?? '{}'),
  );
  if (!code || !pending.success) throw new Failure('invalid', failed);

  const { verifier, purpose } = pending.data;
  if (purpose === 'connect') {
    const overview = await redeemForConnection({ code, verifier });
    connections.change(() => overview);
  } else {
    await beginSession(await redeemForToken({ code, verifier }));
  }
  await secretStorage.removeItem(PENDING_KEY);
  return purpose;
}
