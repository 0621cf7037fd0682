import { betterStartInWords } from '@cwg/advice';
import type { ReactNode } from 'react';
import { fill, Icon, RowsCard, TapRow, ThemedText, useNow } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useColors } from '@/theme/theme';
import { useStanding } from '../../application/standing';
import type { TabProps } from '../tab-props';
import { planAgain } from './plan-again';

export function BetterStartRow({ forecast, figures }: TabProps): ReactNode {
  const { betterStart } = useStanding(forecast, useNow());
  const { action, quiet } = useColors();
  if (!betterStart) return null;
  const { startAt, avoids, message } = betterStart;
  return (
    <RowsCard>
      <TapRow
        accessibilityHint={strings.result.planThatTime}
        onPress={() => planAgain(forecast, startAt)}
      >
        <Icon name="history" size={20} color={action} />
        <ThemedText kind="smallStrong" style={fill}>
          {avoids ? betterStartInWords(startAt, avoids, !!forecast.rideHome, figures) : message}
        </ThemedText>
        <Icon name="forward" size={18} color={quiet} />
      </TapRow>
    </RowsCard>
  );
}
