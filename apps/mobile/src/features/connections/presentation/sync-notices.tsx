import { needsReconnect, type Connection } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { strings } from '@/localization/strings';
import { connections, sync, usePlatform } from '../application/connections';
import { problemLine, progressLine } from './sync-line';

const words = strings.connections;

function SyncNotice({ connection }: { connection: Connection }): ReactNode {
  const name = usePlatform(connection.platform)?.name ?? connection.platform;
  if (connection.progress)
    return <Notice>{`${name} · ${progressLine(connection.progress)}`}</Notice>;
  const problem = problemLine(connection, name);
  if (!problem) return null;
  if (needsReconnect(connection)) {
    const reconnect = { label: words.reconnect(name), onPress: () => router.push('/connections') };
    return (
      <Notice warn action={reconnect}>
        {problem}
      </Notice>
    );
  }
  if (connection.unfinished === 'failed') {
    const retry = { label: strings.common.retry, onPress: () => sync({ ifDue: false }) };
    return (
      <Notice warn action={retry}>
        {problem}
      </Notice>
    );
  }
  // What a finished sync left out is told under Connections only.
  return connection.unfinished === 'paused' && <Notice>{problem}</Notice>;
}

export function SyncNotices(): ReactNode {
  return connections
    .use((overview) => overview?.connections)
    ?.map((connection) => <SyncNotice key={connection.id} connection={connection} />);
}
