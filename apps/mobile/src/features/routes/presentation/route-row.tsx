import type { Route } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, ThemedText, fill, Hint, Row, RowsCard, Tag, TapRow } from '@/components/ui';
import { usePlatform } from '@/features/connections/application/connections';
import { useFigures } from '@/features/preferences/application/preferences';
import { strings } from '@/localization/strings';
import { routeFacts } from './route-facts';

export function RouteRow({ route }: { route: Route }): ReactNode {
  const figures = useFigures();
  const platform = usePlatform(route.platform)?.name ?? route.platform;
  return (
    <RowsCard>
      <TapRow onPress={() => router.push(`/plan/${route.id}`)}>
        <Column gap="hair" style={fill}>
          <Row spread wrap gap="xs">
            <ThemedText kind="strong" numberOfLines={2}>
              {route.name}
            </ThemedText>
            <Tag>{platform ?? strings.home.fileBadge}</Tag>
          </Row>
          <Hint>{routeFacts(route, figures)}</Hint>
        </Column>
      </TapRow>
    </RowsCard>
  );
}
