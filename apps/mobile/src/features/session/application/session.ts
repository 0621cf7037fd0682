import { meSchema, type Credentials, type Me } from '@cwg/contracts';
import { create } from 'zustand';
import { readCached, writeCached } from '@/infrastructure/cache';
import type { Failure } from '@/infrastructure/failure';
import { authorizeCalls } from '@/infrastructure/http';
import { forgetRider, recordFailure, riderStore } from '@/infrastructure/rider-store';
import { secretStorage } from '@/infrastructure/secret-storage';
import { fetchMe, requestDeletion, requestToken, revokeToken } from '../data/session-api';

const TOKEN_KEY = 'cwg.token';

export const useSession = create<{ status: 'starting' | 'signed-out' | 'signed-in' }>(() => ({
  status: 'starting',
}));

export const useMe = riderStore<{ me: Me | null; failure: Failure | null }>({
  me: null,
  failure: null,
});

/** Counts changes to `me`, so that a slow refresh cannot undo a newer one. */
let revision = 0;

export function changeMe(change: Partial<Me>): void {
  const { me } = useMe.getState();
  if (me) keepMe({ ...me, ...change });
}

function keepMe(me: Me): void {
  revision++;
  useMe.setState({ me, failure: null });
  void writeCached('me', me);
}

export async function refreshMe(): Promise<void> {
  const askedAt = revision;
  try {
    const me = await fetchMe();
    if (askedAt === revision) keepMe(me);
    else await refreshMe();
  } catch (error) {
    recordFailure(useMe, error);
  }
}

async function endSession(): Promise<void> {
  authorizeCalls(null);
  useSession.setState({ status: 'signed-out' });
  await Promise.all([forgetRider(), secretStorage.removeItem(TOKEN_KEY).catch(() => undefined)]);
}

function enter(token: string): void {
  authorizeCalls({ token, onRevoked: () => void endSession() });
  useSession.setState({ status: 'signed-in' });
}

/** Needs no network: only the server's own refusal of the token signs a rider out. */
export async function restoreSession(): Promise<void> {
  const token = await secretStorage.getItem(TOKEN_KEY).catch(() => null);
  if (!token) return useSession.setState({ status: 'signed-out' });
  useMe.setState({ me: (await readCached('me', meSchema)) ?? null });
  enter(token);
}

export async function beginSession(token: string): Promise<void> {
  await forgetRider();
  // With storage full the rider stays signed in only until the app closes.
  await secretStorage.setItem(TOKEN_KEY, token).catch(() => undefined);
  enter(token);
}

export async function signIn(credentials: Credentials): Promise<void> {
  await beginSession(await requestToken(credentials));
}

/** Offline, the token cannot be revoked, but it still leaves this device. */
export async function signOut(): Promise<void> {
  await revokeToken().catch(() => undefined);
  await endSession();
}

export async function deleteAccount(): Promise<void> {
  await requestDeletion();
  await endSession();
}
