import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Action,
  LoadingOrFailure,
  Card,
  ThemedText,
  ListPage,
  MoreAction,
  Notice,
  Overline,
  Row,
  Section,
  LoadFailure,
  useNow,
} from '@/components/ui';
import { SyncNotices } from '@/features/connections/presentation/sync-notices';
import { useNextRide } from '@/features/forecast/application/forecasts';
import { ForecastRow } from '@/features/forecast/presentation/forecast-row';
import { routeList, useRoutes } from '@/features/routes/application/routes';
import { RouteRow } from '@/features/routes/presentation/route-row';
import { SampleRouteAction } from '@/features/routes/presentation/sample-route-action';
import { useMe } from '@/features/session/application/session';
import { strings } from '@/localization/strings';
import { useWhenShown } from '@/navigation/use-when-shown';
import { pullToRefresh, quotaLine, refreshHome } from '../application/home';

const words = strings.home;
const toImport = (): void => router.push('/import');
const toConnections = (): void => router.push('/connections');

function NoRoutes(): ReactNode {
  return (
    <Card>
      <ThemedText kind="heading">{words.empty}</ThemedText>
      <ThemedText tone="quiet">{words.emptyDetail}</ThemedText>
      <Action label={words.import} onPress={toImport} />
      <Action look="outline" label={words.connect} onPress={toConnections} />
      <SampleRouteAction onAdded={({ id }) => router.push(`/plan/${id}`)} />
    </Card>
  );
}

function Overview(): ReactNode {
  const now = useNow();
  const me = useMe((state) => state.me);
  const nextRide = useNextRide(now);
  return (
    <>
      {me && <Notice>{quotaLine(me, now)}</Notice>}
      <SyncNotices />
      {nextRide && (
        <Section title={words.nextRide}>
          <ForecastRow forecast={nextRide} />
        </Section>
      )}
    </>
  );
}

export function HomeScreen(): ReactNode {
  const { items, failure, hasMore } = useRoutes();
  useWhenShown(refreshHome);

  return (
    <ListPage
      title={words.title}
      items={items ?? []}
      renderItem={(route) => <RouteRow route={route} />}
      onRefresh={pullToRefresh}
      end={hasMore && <MoreAction load={() => routeList.showMore()} />}
    >
      {items && <LoadFailure failure={failure} showingSaved onRetry={refreshHome} />}
      <Overview />
      {!items && <LoadingOrFailure failure={failure} onRetry={refreshHome} />}
      {items?.length === 0 && <NoRoutes />}
      {items && items.length > 0 && (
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
