import type { Forecast } from '@cwg/contracts';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  LoadingOrFailure,
  Card,
  Choice,
  Column,
  ThemedText,
  ListPage,
  MoreAction,
  Overline,
  LoadFailure,
} from '@/components/ui';
import { forecastList, useForecasts } from '@/features/forecast/application/forecasts';
import { ForecastRow } from '@/features/forecast/presentation/forecast-row';
import { dayLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { useWhenShown } from '@/navigation/use-when-shown';
import { space } from '@/theme/theme';
import { latestPerRoute } from '../application/patterns';
import { PatternCard } from './pattern-card';

const words = strings.history;
const refresh = (): Promise<void> => forecastList.refresh();

export function HistoryScreen(): ReactNode {
  const { items, failure, hasMore } = useForecasts();
  const [view, setView] = useState<keyof typeof words.tabs>('forecasts');
  useWhenShown(refresh);

  const forecasts = items ?? [];
  const renderForecast = (forecast: Forecast, index: number): ReactElement => {
    const day = dayLabel(forecast.createdAt);
    const opensDay = index === 0 || day !== dayLabel(forecasts[index - 1]!.createdAt);
    return (
      <Column style={opensDay && { paddingTop: space.s }}>
        {opensDay && <Overline>{words.made(day)}</Overline>}
        <ForecastRow forecast={forecast} />
      </Column>
    );
  };

  return (
    <ListPage
      title={words.title}
      items={view === 'forecasts' ? forecasts : latestPerRoute(forecasts)}
      renderItem={
        view === 'forecasts' ? renderForecast : (latest) => <PatternCard latest={latest} />
      }
      onRefresh={refresh}
      end={hasMore && <MoreAction load={() => forecastList.showMore()} />}
    >
      {items ? (
        <LoadFailure failure={failure} showingSaved onRetry={refresh} />
      ) : (
        <LoadingOrFailure failure={failure} onRetry={refresh} />
      )}
      {forecasts.length > 0 && (
        <Choice tabs label={words.views} options={words.tabs} value={view} onChange={setView} />
      )}
      {items?.length === 0 && (
        <Card>
          <ThemedText kind="heading">{words.empty}</ThemedText>
          <ThemedText tone="quiet">{words.emptyDetail}</ThemedText>
        </Card>
      )}
    </ListPage>
  );
}
