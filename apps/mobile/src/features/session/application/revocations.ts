import { useQuery } from '@tanstack/react-query';
import { secretStorage } from '@/infrastructure/secret-storage';
import { revokeToken } from '../data/session-api';

/** Tokens that were signed out of with no connection, with a space between them. */
const WAITING_KEY = 'cwg.unrevoked';

async function waiting(): Promise<string[]> {
  return (await secretStorage.getItem(WAITING_KEY))?.split(' ') ?? [];
}

async function changeWaiting(change: (tokens: string[]) => string[]): Promise<void> {
  const tokens = change(await waiting());
  if (tokens.length > 0) await secretStorage.setItem(WAITING_KEY, tokens.join(' '));
  else await secretStorage.removeItem(WAITING_KEY);
}

export async function revokeLater(token: string): Promise<void> {
  // Full storage must not keep a rider signed in.
  await changeWaiting((tokens) => [...tokens, token]).catch(() => undefined);
}

async function revokeWaiting(): Promise<true> {
  for (const token of await waiting()) {
    await revokeToken(token);
    await changeWaiting((tokens) => tokens.filter((one) => one !== token));
  }
  return true;
}

/** Tries at launch, when the app returns and when the server is back, whoever is signed in. */
export function useRevocations(): void {
  useQuery({ queryKey: ['revocations'], queryFn: revokeWaiting, notifyOnChangeProps: [] });
}
