import type { PlatformList } from '@cwg/contracts';
import { z } from 'zod';
import { beginSession } from '@/features/session/application/session';
import { Failure } from '@/infrastructure/failure';
import { secretStorage } from '@/infrastructure/secret-storage';
import { strings } from '@/localization/strings';
import { openAuthorizationPage, RETURN_TO } from '../data/authorization-page';
import {
  fetchPlatforms,
  redeemForConnection,
  redeemForToken,
  requestAuthorization,
  type Purpose,
} from '../data/connections-api';
import { keepConnections } from './connections';

/** Stored, since the app may be closed or reloaded while the rider is on the platform's page. */
const PENDING_KEY = 'cwg.authorization';
const pendingSchema = z.object({ verifier: z.string(), purpose: z.enum(['connect', 'sign-in']) });

export async function signInPlatforms(): Promise<PlatformList['platforms']> {
  return (await fetchPlatforms()).platforms.filter(({ configured }) => configured);
}

export async function authorize(platform: string, purpose: Purpose): Promise<void> {
  const { url, verifier } = await requestAuthorization(platform, purpose, RETURN_TO);
  await secretStorage.setItem(PENDING_KEY, JSON.stringify({ verifier, purpose }));
  await openAuthorizationPage(url);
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
  if (purpose === 'connect') keepConnections(await redeemForConnection({ code, verifier }));
  else await beginSession(await redeemForToken({ code, verifier }));
  await secretStorage.removeItem(PENDING_KEY);
  return purpose;
}
