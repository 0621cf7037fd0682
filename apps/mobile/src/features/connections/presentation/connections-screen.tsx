import type { ReactNode } from 'react';
import { Action, LoadingOrFailure, ThemedText, Page, LoadFailure, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useWhenShown } from '@/navigation/use-when-shown';
import { isSyncing, refreshConnections, sync, useConnections } from '../application/connections';
import { PlatformCard } from './platform-card';

const words = strings.connections;

export function ConnectionsScreen(): ReactNode {
  const { overview, failure } = useConnections();
  const syncNow = useTask(() => sync({ ifDue: false }));
  useWhenShown(refreshConnections);
  if (!overview)
    return (
      <Page>
        <LoadingOrFailure failure={failure} onRetry={refreshConnections} />
      </Page>
    );

  const live = overview.connections.filter(({ status }) => status !== 'revoked');
  const busy = syncNow.busy || (isSyncing(overview) && !failure);
  const canSync = live.some(({ status }) => status === 'connected');
  return (
    <Page footer={canSync && <Action label={words.syncNow} busy={busy} onPress={syncNow.run} />}>
      <ThemedText tone="quiet">{words.detail}</ThemedText>
      <LoadFailure failure={failure} showingSaved onRetry={refreshConnections} />
      {overview.platforms.map((entry) => (
        <PlatformCard
          key={entry.platform}
          entry={entry}
          connection={live.find(({ platform }) => platform === entry.platform)}
        />
      ))}
    </Page>
  );
}
