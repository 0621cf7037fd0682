import type { Route } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ConfirmedAction } from '@/components/ui';
import { usePlatform } from '@/features/connections/application/connections';
import { strings } from '@/localization/strings';
import { deleteRoute } from '../application/routes';

const words = strings.deleteRoute;

interface DeleteRouteProps {
  route: Route;
  onForecastsDeleted(): void;
}

export function DeleteRoute({ route, onForecastsDeleted }: DeleteRouteProps): ReactNode {
  const platform = usePlatform(route.platform)?.name ?? route.platform;
  const hasForecasts = route.lastForecastAt !== null;
  const detail = [
    platform ? words.staysAway(platform) : words.importAgain,
    ...(hasForecasts ? [words.hasForecasts] : []),
  ].join(' ');
  const answers = hasForecasts
    ? ([
        { value: 'keep', label: words.routeOnly, destructive: true },
        { value: 'delete', label: words.withForecasts, destructive: true },
      ] as const)
    : ([{ value: 'keep', label: words.action, destructive: true }] as const);

  return (
    <ConfirmedAction<'keep' | 'delete'>
      look="danger"
      label={words.action}
      question={{ title: words.question, detail, answers }}
      work={async (forecasts) => {
        await deleteRoute(route.id, forecasts);
        if (forecasts === 'delete') onForecastsDeleted();
      }}
      done={words.done}
      next={() => router.dismissTo('/')}
    />
  );
}
