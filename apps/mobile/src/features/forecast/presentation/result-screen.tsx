import { isStale, type Forecast } from '@cwg/contracts';
import { router, Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import {
  BelowTheFold,
  Hint,
  ItemPage,
  Notice,
  Page,
  Row,
  Tag,
  useNow,
  useSpoken,
} from '@/components/ui';
import { RouteCredit } from '@/features/connections/presentation/platform-credit';
import { useFigures } from '@/features/preferences/application/preferences';
import { momentLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { forecastList, loadForecast } from '../application/forecasts';
import { ResultTabs } from './result-tabs';
import { rideLine } from './ride-points';
import { outfitAtStart } from './wear/headline';

const words = strings.result;

function Result({ forecast }: { forecast: Forecast }): ReactNode {
  const figures = useFigures(forecast.startAt);
  const stale = isStale(forecast.fetchedAt, useNow());
  // The stack knows the name already, unless a link led here.
  const [title] = useState({ title: forecast.routeName });
  useSpoken(outfitAtStart(forecast.recommendation).title);
  const { source, issuedAt } = forecast.weather;
  const planAgain = {
    label: words.planAgain,
    onPress: () => router.navigate(`/plan/${forecast.routeId}`),
  };

  return (
    <Page shows={[forecastList]}>
      <Row spread wrap gap="xs">
        <Hint>{rideLine(forecast, figures)}</Hint>
        {source !== 'files' && <Tag warm>{words.sources[source]}</Tag>}
      </Row>
      {stale && <Notice action={planAgain}>{words.staleNotice}</Notice>}
      <ResultTabs forecast={forecast} figures={figures} />
      <Hint>{issuedAt ? words.modelRun(momentLabel(issuedAt, figures)) : words.madeUp}</Hint>
      <BelowTheFold>
        <RouteCredit routeId={forecast.routeId} />
        <Stack.Screen options={title} />
      </BelowTheFold>
    </Page>
  );
}

export function ResultScreen({ id }: { id: string }): ReactNode {
  return (
    <ItemPage
      key={id}
      list={forecastList}
      id={id}
      load={loadForecast}
      render={(forecast) => <Result forecast={forecast} />}
    />
  );
}
