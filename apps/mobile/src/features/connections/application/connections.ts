import { connectionsSchema, type Connections } from '@cwg/contracts';
import { routeList } from '@/features/routes/application/routes';
import { readCached, writeCached } from '@/infrastructure/cache';
import type { Failure } from '@/infrastructure/failure';
import { recordFailure, riderStore } from '@/infrastructure/rider-store';
import { fetchConnections, requestDisconnection, requestSync } from '../data/connections-api';

export const useConnections = riderStore<{ overview: Connections | null; failure: Failure | null }>(
  {
    overview: null,
    failure: null,
  },
);

export function isSyncing(overview: Connections | null): boolean {
  return overview?.connections.some(({ progress }) => progress) ?? false;
}

export function usePlatformName(platform: string | null): string | null {
  const name = useConnections(
    ({ overview }) => overview?.platforms.find((p) => p.platform === platform)?.name,
  );
  return name ?? platform;
}

export function keepConnections(overview: Connections): void {
  const before = useConnections.getState().overview?.connections ?? [];
  useConnections.setState({ overview, failure: null });
  void writeCached('connections', overview);
  if (JSON.stringify(before) !== JSON.stringify(overview.connections)) {
    // A finished sync may have removed routes on any page.
    void routeList.refresh({ startOver: !isSyncing(overview) });
  }
}

async function follow(call: Promise<Connections>): Promise<void> {
  try {
    keepConnections(await call);
  } catch (error) {
    recordFailure(useConnections, error);
  }
}

export async function loadConnections(): Promise<void> {
  const cached = await readCached('connections', connectionsSchema);
  useConnections.setState(({ overview }) => ({ overview: overview ?? cached ?? null }));
}

export function refreshConnections(): Promise<void> {
  return follow(fetchConnections());
}

export function sync(request: { ifDue: boolean }): Promise<void> {
  return follow(requestSync(request));
}

export async function disconnect(platform: string, routes: 'keep' | 'delete'): Promise<void> {
  keepConnections(await requestDisconnection(platform, routes));
}
