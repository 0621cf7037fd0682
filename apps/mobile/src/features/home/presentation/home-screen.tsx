import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Action, Card, ThemedText, ListPage, Notice, Overline, Row, useNow } from '@/components/ui';
import { connections, isSyncing } from '@/features/connections/application/connections';
import { PlatformCredits } from '@/features/connections/presentation/platform-credit';
import { SyncNotices } from '@/features/connections/presentation/sync-notices';
import { YourRides } from '@/features/forecast/presentation/your-rides';
import { routeList } from '@/features/routes/application/routes';
import { RouteRow } from '@/features/routes/presentation/route-row';
import { SampleRouteAction } from '@/features/routes/presentation/sample-route-action';
import { me } from '@/features/session/application/me';
import { strings } from '@/localization/strings';
import { ON_HOME, pullToRefresh, quotaLine } from '../application/home';

const words = strings.home;
const toImport = (): void => router.push('/import');
const toConnections = (): void => router.push('/connections');

function NoRoutes(): ReactNode {
  const overview = connections.use();
  const connected = Boolean(overview?.connections.length);
  const heading = isSyncing(overview) ? words.syncing : connected ? words.noneSynced : words.empty;
  return (
    <Card>
      <ThemedText kind="heading">{heading}</ThemedText>
      <ThemedText tone="quiet">{connected ? words.noneSyncedDetail : words.emptyDetail}</ThemedText>
      <Action label={words.import} onPress={toImport} />
      <Action
        look="outline"
        label={connected ? strings.connections.title : words.connect}
        onPress={toConnections}
      />
      <SampleRouteAction onAdded={({ id }) => router.push(`/plan/${id}`)} />
    </Card>
  );
}

function QuotaBanner(): ReactNode {
  const now = useNow();
  const line = me.use((rider) => rider && quotaLine(rider, now));
  return line && <Notice>{line}</Notice>;
}

export function HomeScreen(): ReactNode {
  const routes = routeList.use();

  return (
    <ListPage
      title={words.title}
      shows={ON_HOME}
      items={routes ?? []}
      renderItem={(route) => <RouteRow route={route} />}
      onPull={pullToRefresh}
      end={<PlatformCredits of={routes?.map(({ platform }) => platform) ?? []} />}
    >
      <QuotaBanner />
      <SyncNotices />
      <YourRides />
      {routes?.length === 0 && <NoRoutes />}
      {routes && routes.length > 0 && (
        <>
          <Row wrap>
            <Action grow look="outline" label={words.importShort} onPress={toImport} />
            <Action grow look="outline" label={strings.connections.title} onPress={toConnections} />
          </Row>
          <Overline>{words.routes}</Overline>
        </>
      )}
    </ListPage>
  );
}
