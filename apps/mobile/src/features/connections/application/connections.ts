import { connectionsSchema, type Connections, type PlatformList } from '@cwg/contracts';
import { recordShelf } from '@/infrastructure/cache';
import { asFailure, Failure } from '@/infrastructure/failure';
import { riderStore } from '@/infrastructure/rider-store';
import { ServerCopy } from '@/infrastructure/server-copy';
import { strings } from '@/localization/strings';
import { fetchConnections, requestDisconnection, requestSync } from '../data/connections-api';

export type Platform = PlatformList['platforms'][number];

/** A sync stays owed until the server takes it, so that any retry repeats it. One is owed at launch. */
const owedSync = riderStore<{ request: { ifDue: boolean } | null }>({ request: { ifDue: true } });

async function loadConnections(): Promise<Connections> {
  const { request } = owedSync.getState();
  if (!request) return fetchConnections();
  try {
    const overview = await requestSync(request);
    if (owedSync.getState().request === request) owedSync.setState({ request: null });
    return overview;
  } catch (error) {
    const { code, message } = asFailure(error);
    const mattered = connections.value?.connections.length;
    throw new Failure(code, mattered ? strings.connections.syncFailed(message) : message);
  }
}

export const connections: ServerCopy<Connections> = new ServerCopy({
  name: 'connections',
  shelf: recordShelf('connections', connectionsSchema),
  load: loadConnections,
});

export function isSyncing(overview: Connections | null): boolean {
  return overview?.connections.some(({ progress }) => progress) ?? false;
}

export function usePlatform(id: string | null | undefined): Platform | undefined {
  return connections.use((overview) => overview?.platforms.find(({ platform }) => platform === id));
}

export function sync({ ifDue }: { ifDue: boolean }): Promise<void> {
  owedSync.setState(({ request }) => ({ request: ifDue && request ? request : { ifDue } }));
  return connections.refresh();
}

export async function disconnect(platform: string, routes: 'keep' | 'delete'): Promise<void> {
  const overview = await requestDisconnection(platform, routes);
  connections.change(() => overview);
}
