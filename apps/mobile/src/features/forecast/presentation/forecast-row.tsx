import { isStale, type Forecast } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Column,
  ThemedText,
  fill,
  Hint,
  Icon,
  Row,
  RowsCard,
  Tag,
  TapRow,
  useNow,
} from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { rideLine } from './ride-points';
import { outfitAtStart } from './wear/headline';

interface ForecastRowProps {
  forecast: Forecast;
  /** A further row of the same card. */
  children?: ReactNode;
}

export function ForecastRow({ forecast, children }: ForecastRowProps): ReactNode {
  const figures = useFigures(forecast);
  const { quiet } = useColors();
  const stale = isStale(forecast.fetchedAt, useNow());
  const { source } = forecast.weather;
  return (
    <RowsCard>
      <TapRow onPress={() => router.push(`/forecast/${forecast.id}`)}>
        <Column gap="xs" style={fill}>
          <ThemedText kind="strong">{outfitAtStart(forecast.recommendation).title}</ThemedText>
          <Column gap="hair">
            <ThemedText kind="small" numberOfLines={2}>
              {forecast.routeName}
            </ThemedText>
            <Hint>{rideLine(forecast, figures)}</Hint>
          </Column>
          {(stale || source !== 'files') && (
            <Row wrap gap="xs">
              {stale && <Tag warm>{strings.result.stale}</Tag>}
              {source !== 'files' && <Tag>{strings.result.sources[source]}</Tag>}
            </Row>
          )}
        </Column>
        <Icon name="forward" size={18} color={quiet} />
      </TapRow>
      {children}
    </RowsCard>
  );
}
