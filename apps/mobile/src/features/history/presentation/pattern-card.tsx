import type { Pattern } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { Card, ThemedText, Fact, Hint } from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { capitalised, garmentList } from '@/localization/garments';
import { strings } from '@/localization/strings';

const words = strings.history;

export function PatternCard({ pattern }: { pattern: Pattern }): ReactNode {
  const { routeName, forecastCount, averageStartTempC, rainyCount, topItems } = pattern;
  const figures = useFigures();
  return (
    <Card gap="s">
      <ThemedText kind="strong" role="heading" aria-level={2}>
        {routeName}
      </ThemedText>
      <Hint>{words.over(forecastCount)}</Hint>
      <Fact name={words.averageStart} value={figures.of('temperature', averageStartTempC)} />
      <Fact name={words.rainFrequency} value={words.rainy(rainyCount, forecastCount)} />
      <Fact name={words.topItems} value={capitalised(garmentList(topItems))} />
    </Card>
  );
}
