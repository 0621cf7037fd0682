import { isStale, type Forecast } from '@cwg/contracts';
import { router, Stack } from 'expo-router';
import { Activity, memo, useState, type ReactNode } from 'react';
import {
  BelowTheFold,
  Choice,
  Column,
  Hint,
  ItemPage,
  Notice,
  Page,
  Row,
  Tag,
  useNow,
} from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { momentLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { forecastList } from '../application/forecasts';
import { MapTab } from './map/map-tab';
import { rideLine } from './ride-points';
import { WearTab } from './wear/wear-tab';
import { WeatherTab } from './weather/weather-tab';

const words = strings.result;
const TABS = { wear: memo(WearTab), weather: memo(WeatherTab), map: memo(MapTab) };

function Result({ forecast }: { forecast: Forecast }): ReactNode {
  const [tab, setTab] = useState<keyof typeof TABS>('wear');
  const figures = useFigures(forecast.startAt);
  const stale = isStale(forecast.fetchedAt, useNow());
  // The stack knows the name already, unless a link led here.
  const [title] = useState({ title: forecast.routeName });
  const { source, issuedAt } = forecast.weather;
  const planAgain = {
    label: words.planAgain,
    onPress: () => router.navigate(`/plan/${forecast.routeId}`),
  };

  return (
    <Page>
      <Row spread wrap gap="xs">
        <Hint>{rideLine(forecast, figures)}</Hint>
        {source !== 'files' && <Tag warm>{words.sources[source]}</Tag>}
      </Row>
      {stale && <Notice action={planAgain}>{words.staleNotice}</Notice>}
      <Choice tabs label={words.views} options={words.tabs} value={tab} onChange={setTab} />
      {/* Hidden tabs are prepared in idle time and keep their state. */}
      {Object.entries(TABS).map(([name, Tab]) => (
        <Activity key={name} mode={name === tab ? 'visible' : 'hidden'}>
          <Column gap="l">
            <Tab forecast={forecast} figures={figures} />
          </Column>
        </Activity>
      ))}
      <Hint>{issuedAt ? words.modelRun(momentLabel(issuedAt, figures)) : words.madeUp}</Hint>
      <BelowTheFold>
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
      render={(forecast) => <Result forecast={forecast} />}
    />
  );
}
