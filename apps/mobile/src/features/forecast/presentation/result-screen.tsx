import type { Forecast } from '@cwg/contracts';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BelowTheFold, Hint, ItemPage, Page, Row, Tag, useSpoken } from '@/components/ui';
import { RouteCredit } from '@/features/connections/presentation/platform-credit';
import { useFigures } from '@/features/preferences/application/preferences';
import { momentLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { forecastList } from '../application/forecasts';
import { loadForecast } from '../application/planned-rides';
import { StandingNotice } from './replan/standing-notice';
import { ResultActions } from './result-actions';
import { ResultTabs } from './result-tabs';
import { rideLine } from './ride-points';
import { outfitAtStart } from './wear/headline';
import { FeedbackOn } from './your-rides/feedback';

const words = strings.result;

function Result({ forecast }: { forecast: Forecast }): ReactNode {
  const figures = useFigures(forecast);
  // The stack knows the name already, unless a link led here.
  const [title] = useState({ title: forecast.routeName });
  useSpoken(outfitAtStart(forecast.recommendation).title);
  const { source, issuedAt } = forecast.weather;

  return (
    <Page shows={[forecastList]}>
      <Row spread wrap gap="xs">
        <Hint>{rideLine(forecast, figures)}</Hint>
        {source !== 'files' && <Tag warm>{words.sources[source]}</Tag>}
      </Row>
      <StandingNotice forecast={forecast} />
      <ResultTabs forecast={forecast} figures={figures} />
      <Hint>{issuedAt ? words.modelRun(momentLabel(issuedAt, figures)) : words.madeUp}</Hint>
      <BelowTheFold>
        <FeedbackOn forecast={forecast} />
        <ResultActions forecast={forecast} />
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
