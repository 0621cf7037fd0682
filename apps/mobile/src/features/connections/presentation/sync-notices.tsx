import type { Connection } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useConnections, usePlatformName } from '../application/connections';
import { progressLine } from './sync-line';

function SyncNotice({ connection }: { connection: Connection }): ReactNode {
  const name = usePlatformName(connection.platform) ?? '';
  if (connection.progress)
    return <Notice>{`${name} · ${progressLine(connection.progress)}`}</Notice>;
  if (connection.status !== 'expired') return null;
  const { reconnect, expired } = strings.connections;
  return (
    <Notice warn action={{ label: reconnect(name), onPress: () => router.push('/connections') }}>
      {expired(name)}
    </Notice>
  );
}

export function SyncNotices(): ReactNode {
  const connections = useConnections(({ overview }) => overview?.connections);
  return connections?.map((connection) => (
    <SyncNotice key={connection.id} connection={connection} />
  ));
}
