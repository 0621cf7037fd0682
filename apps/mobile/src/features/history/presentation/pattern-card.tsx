import type { Forecast } from '@cwg/contracts';
import { useCallback, type ReactNode } from 'react';
import { LoadingOrFailure, Card, ThemedText, Fact, Hint, useLoaded } from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { capitalised, garmentList } from '@/localization/garments';
import { strings } from '@/localization/strings';
import { loadPattern } from '../application/patterns';

const words = strings.history;

export function PatternCard({ latest: { routeId, routeName } }: { latest: Forecast }): ReactNode {
  const figures = useFigures();
  const {
    value: pattern,
    failure,
    reload,
  } = useLoaded(useCallback(() => loadPattern(routeId), [routeId]));
  return (
    <Card gap="s">
      <ThemedText kind="strong" role="heading" aria-level={2}>
        {routeName}
      </ThemedText>
      {pattern ? (
        <>
          <Hint>{words.over(pattern.forecastCount)}</Hint>
          <Fact
            name={words.averageStart}
            value={figures.of('temperature', pattern.averageStartTempC)}
          />
          <Fact
            name={words.rainFrequency}
            value={words.rainy(pattern.rainyCount, pattern.forecastCount)}
          />
          <Fact name={words.topItems} value={capitalised(garmentList(pattern.topItems))} />
        </>
      ) : (
        <LoadingOrFailure failure={failure} onRetry={reload} />
      )}
    </Card>
  );
}
