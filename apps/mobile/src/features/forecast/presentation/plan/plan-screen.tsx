import type { Direction, Route } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { Choice, Column, Hint, ItemPage, Page, Section, ThemedText, useNow } from '@/components/ui';
import { PlatformCredits } from '@/features/connections/presentation/platform-credit';
import { useFigures, usePreferences } from '@/features/preferences/application/preferences';
import { loadRoute, routeList } from '@/features/routes/application/routes';
import { DeleteRoute } from '@/features/routes/presentation/delete-route';
import { routeFacts } from '@/features/routes/presentation/route-facts';
import { RouteNotices } from '@/features/routes/presentation/route-notices';
import { me } from '@/features/session/application/me';
import { strings } from '@/localization/strings';
import { forgetForecasts } from '../../application/deletion';
import type { PlanOrigin } from '../../application/planning/opening-form';
import { fromOtherEnd } from '../../application/planning/plan-form';
import { planRide } from '../../application/planning/ride-plan';
import { usePlanForm } from '../../application/planning/use-plan-form';
import { DurationSection } from './duration-section';
import { ForecastAction } from './forecast-action';
import { StartFromHere } from './start-from-here';
import { StartSection } from './start-section';
import { StopsAndRideHome } from './stops-and-ride-home';

const words = strings.plan;

function Plan({ route, origin }: { route: Route; origin: PlanOrigin }): ReactNode {
  const now = useNow();
  const preferences = usePreferences();
  const figures = useFigures(route);
  const [form, change] = usePlanForm(route, origin, now);
  const plan = planRide(form, { route, preferences, figures, now });
  const section = { route, form, plan, figures, change };
  const turn = (direction: Direction): void => {
    if (direction === form.direction) return;
    change({ direction, stops: fromOtherEnd(form.stops, route.distanceKm, figures) });
  };

  return (
    <Page
      shows={[routeList, me]}
      footer={<ForecastAction routeId={route.id} request={plan.request} />}
    >
      <Column gap="hair">
        <ThemedText kind="heading">{route.name}</ThemedText>
        <Hint>{routeFacts(route, figures)}</Hint>
        <PlatformCredits of={[route.platform]} />
      </Column>
      <RouteNotices route={route} />
      <StartSection {...section} now={now} />
      <StopsAndRideHome {...section} />
      <Section title={words.effort}>
        <Choice
          label={words.effort}
          options={strings.efforts}
          value={form.effort}
          onChange={(effort) => change({ effort })}
        />
      </Section>
      <DurationSection {...section} />
      <Section title={words.direction}>
        <Choice
          label={words.direction}
          options={words.directions}
          value={form.direction}
          onChange={turn}
        />
        <StartFromHere
          routeId={route.id}
          joining={form.joining}
          distanceKm={plan.distanceKm}
          figures={figures}
          onChange={(joining) => change({ joining })}
        />
      </Section>
      <DeleteRoute
        route={route}
        onForecastsDeleted={() => forgetForecasts(({ routeId }) => routeId === route.id)}
      />
    </Page>
  );
}

export function PlanScreen({ routeId, ...origin }: PlanOrigin & { routeId: string }): ReactNode {
  return (
    <ItemPage
      key={[routeId, origin.from, origin.at].join()}
      list={routeList}
      id={routeId}
      load={loadRoute}
      render={(route) => <Plan route={route} origin={origin} />}
    />
  );
}
