import type { ReactNode } from 'react';
import { Action, ThemedText, Page, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { connections, sync } from '../application/connections';
import { PlatformCard } from './platform-card';

const words = strings.connections;

export function ConnectionsScreen(): ReactNode {
  const overview = connections.use();
  const { busy, run } = useTask(() => sync({ ifDue: false }));
  const canSync = overview?.connections.some(({ status }) => status === 'connected');
  return (
    <Page
      shows={[connections]}
      footer={canSync && <Action label={words.syncNow} busy={busy} onPress={run} />}
    >
      <ThemedText tone="quiet">{words.detail}</ThemedText>
      {overview?.platforms.map((entry) => (
        <PlatformCard
          key={entry.platform}
          entry={entry}
          connection={overview.connections.find(({ platform }) => platform === entry.platform)}
        />
      ))}
    </Page>
  );
}
