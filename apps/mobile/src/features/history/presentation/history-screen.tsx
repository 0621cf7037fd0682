import type { Forecast, Pattern } from '@cwg/contracts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Card, Choice, Column, ThemedText, ListPage, MoreAction, Overline } from '@/components/ui';
import {
  forecastList,
  loadOlderForecasts,
  useHasOlderForecasts,
} from '@/features/forecast/application/forecasts';
import { ForecastRow } from '@/features/forecast/presentation/forecast-row';
import { useFigures } from '@/features/preferences/application/preferences';
import { dayLabel } from '@/localization/dates';
import { strings } from '@/localization/strings';
import { space } from '@/theme/theme';
import { patternList, patternRows } from '../application/patterns';
import { PatternCard } from './pattern-card';

const words = strings.history;

export function HistoryScreen(): ReactNode {
  const [view, setView] = useState<keyof typeof words.tabs>('forecasts');
  const loaded = forecastList.use();
  const forecasts = loaded ?? [];
  const patterns = patternList.use() ?? [];
  const figures = useFigures();
  const hasOlder = useHasOlderForecasts();

  const renderForecast = (forecast: Forecast, index: number): ReactElement => {
    const day = dayLabel(forecast.createdAt, figures);
    const opensDay = index === 0 || day !== dayLabel(forecasts[index - 1]!.createdAt, figures);
    return (
      <Column style={opensDay && { paddingTop: space.s }}>
        {opensDay && <Overline>{words.made(day)}</Overline>}
        <ForecastRow forecast={forecast} />
      </Column>
    );
  };
  const onPatterns = view === 'patterns' && forecasts.length > 0;

  return (
    <ListPage<Forecast | (Pattern & { id: string })>
      title={words.title}
      shows={[onPatterns ? patternList : forecastList]}
      items={onPatterns ? patternRows(patterns, forecasts) : forecasts}
      renderItem={(item, index) =>
        'topItems' in item ? <PatternCard pattern={item} /> : renderForecast(item, index)
      }
      end={!onPatterns && hasOlder && <MoreAction load={loadOlderForecasts} />}
    >
      {forecasts.length > 0 && (
        <Choice tabs label={words.views} options={words.tabs} value={view} onChange={setView} />
      )}
      {loaded?.length === 0 && (
        <Card>
          <ThemedText kind="heading">{words.empty}</ThemedText>
          <ThemedText tone="quiet">{words.emptyDetail}</ThemedText>
        </Card>
      )}
    </ListPage>
  );
}
