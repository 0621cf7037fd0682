import { router } from 'expo-router';
import { useMemo, useState, type ReactNode } from 'react';
import {
  Action,
  Card,
  Field,
  Hint,
  ThemedText,
  ListPage,
  Notice,
  Overline,
  Row,
  useNow,
} from '@/components/ui';
import { connections, isSyncing } from '@/features/connections/application/connections';
import { PlatformCredits } from '@/features/connections/presentation/platform-credit';
import { SyncNotices } from '@/features/connections/presentation/sync-notices';
import { LastRideFeedback } from '@/features/forecast/presentation/your-rides/feedback';
import { NextRide } from '@/features/forecast/presentation/your-rides/next-ride';
import { routesMatching } from '@/features/routes/application/finding';
import { routeList } from '@/features/routes/application/routes';
import { RouteRow } from '@/features/routes/presentation/route-row';
import { SampleRouteAction } from '@/features/routes/presentation/sample-route-action';
import { me } from '@/features/session/application/me';
import { strings } from '@/localization/strings';
import { ON_HOME, pullToRefresh, quotaLine } from '../application/home';

const words = strings.home;
/** More than fit on a screen. */
const SEARCH_FROM = 8;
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

function RouteSearch({
  text,
  onChange,
}: {
  text: string;
  onChange(text: string): void;
}): ReactNode {
  const clear = (
    <Action look="text" icon="close" label={words.clearSearch} onPress={() => onChange('')} />
  );
  return (
    <Field
      label={words.search}
      inputMode="search"
      autoCapitalize="none"
      value={text}
      onChangeText={onChange}
      beside={text !== '' && clear}
    />
  );
}

export function HomeScreen(): ReactNode {
  const routes = routeList.use();
  const [search, setSearch] = useState('');
  const listed = useMemo(() => routesMatching(routes ?? [], search), [routes, search]);
  const count = routes?.length;
  // The matches need the room that the keyboard leaves.
  const searching = search !== '';

  return (
    <ListPage
      title={words.title}
      shows={ON_HOME}
      items={listed}
      renderItem={(route) => <RouteRow route={route} />}
      onPull={pullToRefresh}
      end={<PlatformCredits of={listed.map(({ platform }) => platform)} />}
    >
      {!searching && (
        <>
          <QuotaBanner />
          <SyncNotices />
          <NextRide />
          <LastRideFeedback />
          {count === 0 && <NoRoutes />}
          {!!count && (
            <Row wrap>
              <Action grow look="outline" label={words.importShort} onPress={toImport} />
              <Action
                grow
                look="outline"
                label={strings.connections.title}
                onPress={toConnections}
              />
            </Row>
          )}
        </>
      )}
      {!!count && <Overline>{words.routes}</Overline>}
      {(searching || listed.length >= SEARCH_FROM) && (
        <RouteSearch text={search} onChange={setSearch} />
      )}
      {searching && listed.length === 0 && <Hint>{words.noMatch}</Hint>}
    </ListPage>
  );
}
