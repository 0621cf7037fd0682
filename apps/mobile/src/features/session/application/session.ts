import type { Credentials, PasswordReset } from '@cwg/contracts';
import { create } from 'zustand';
import { deviceId } from '@/infrastructure/device';
import { asFailure, ignoring } from '@/infrastructure/failure';
import { authorizeCalls } from '@/infrastructure/http';
import { forgetRider } from '@/infrastructure/rider-store';
import { secretStorage } from '@/infrastructure/secret-storage';
import { requestDeletion, requestReset, requestToken, revokeToken } from '../data/session-api';
import { me } from './me';
import { revokeLater } from './revocations';

export { requestPasswordChange as changePassword } from '../data/session-api';

const TOKEN_KEY = 'cwg.token';

interface Session {
  status: 'starting' | 'signed-out' | 'signed-in';
  token?: string;
  /** Why the last session ended, unless the rider signed out. */
  ending?: 'revoked' | 'deleted';
  /** The account whose deletion was asked for, and not answered. */
  deleting?: string;
}

export const useSession = create<Session>(() => ({ status: 'starting' }));

/** Leaves alone a session that has begun since `token` was in use. */
async function endSession(token: string, ending?: Session['ending']): Promise<void> {
  if ((useSession.getState().token ?? token) !== token) return;
  authorizeCalls({ token: null });
  useSession.setState({ status: 'signed-out', ending }, true);
  await Promise.all([forgetRider(), secretStorage.removeItem(TOKEN_KEY).catch(() => undefined)]);
}

async function endRevokedSession(token: string): Promise<void> {
  const { deleting } = useSession.getState();
  // With a dead token the call deletes nothing, and succeeds only if the account is gone.
  const deleted =
    deleting &&
    (await requestDeletion(deleting, token).then(
      () => true,
      () => false,
    ));
  await endSession(token, deleted ? 'deleted' : 'revoked');
}

function enter(token: string): void {
  authorizeCalls({ token, onRevoked: () => void endRevokedSession(token) });
  useSession.setState({ status: 'signed-in', token }, true);
}

/** Needs no network: only the server's own refusal of the token signs a rider out. */
export async function restoreSession(): Promise<void> {
  const token = await secretStorage.getItem(TOKEN_KEY).catch(() => null);
  // Puts the id back wherever it is missing, before a reinstall can lose its only copy.
  if (token) await deviceId();
  if (token) enter(token);
  else useSession.setState({ status: 'signed-out' }, true);
}

export async function beginSession(token: string): Promise<void> {
  const replaced = useSession.getState().token;
  if (replaced) await revokeLater(replaced);
  authorizeCalls({ token: null });
  await forgetRider();
  // With storage full the rider stays signed in only until the app closes.
  await secretStorage.setItem(TOKEN_KEY, token).catch(() => undefined);
  enter(token);
}

/** False when the address has no account. None is made, since it may be mistyped. */
export async function signIn(credentials: Credentials): Promise<boolean> {
  const token = await requestToken(credentials, false).catch(ignoring('not_found'));
  if (token) await beginSession(token);
  return Boolean(token);
}

export async function createAccount(credentials: Credentials): Promise<void> {
  await beginSession(await requestToken(credentials, true));
}

export async function resetPassword(reset: PasswordReset): Promise<void> {
  await beginSession(await requestReset(reset));
}

/** `anyway` is asked when the server cannot be told, since there is then no signing back in. */
export async function signOut(anyway: () => Promise<unknown>): Promise<void> {
  const token = useSession.getState().token!;
  const revoked = await revokeToken(token).then(
    () => true,
    () => false,
  );
  if (!revoked) {
    if (!(await anyway())) return;
    await revokeLater(token);
  }
  await endSession(token);
}

export async function deleteAccount(): Promise<void> {
  const token = useSession.getState().token!;
  const { user } = me.value ?? (await me.reread());
  useSession.setState({ deleting: user.id });
  try {
    await requestDeletion(user.id, token);
  } catch (error) {
    if (asFailure(error).code === 'unauthorized') await endSession(token, 'revoked');
    throw error;
  }
  await endSession(token, 'deleted');
}
