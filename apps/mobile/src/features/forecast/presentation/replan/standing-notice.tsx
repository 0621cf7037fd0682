import type { Forecast } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FieldError, Notice, useNow } from '@/components/ui';
import { useFigures } from '@/features/preferences/application/preferences';
import { strings } from '@/localization/strings';
import { useEarlierForecast, useStanding } from '../../application/standing';
import { useForecasting } from '../use-forecasting';
import { planAgain } from './plan-again';
import { whatChanged } from './what-changed';

const words = strings.result;

/** Says that a forecast is out of date and offers the way on, or else what its update changed. */
export function StandingNotice({ forecast }: { forecast: Forecast }): ReactNode {
  const now = useNow();
  const figures = useFigures();
  const { outdatedBy, update, scope, newerId, hasRoute } = useStanding(forecast, now);
  const earlier = useEarlierForecast(forecast);
  const updating = useForecasting('replace');

  if (newerId && !updating.busy) {
    const open = { label: words.openNewer, onPress: () => router.replace(`/forecast/${newerId}`) };
    return <Notice action={open}>{outdatedBy ? words.outdated[outdatedBy] : words.newer}</Notice>;
  }
  if (!outdatedBy)
    return earlier && <Notice>{whatChanged(earlier, forecast, now, figures)}</Notice>;

  const again = hasRoute
    ? { label: words.planAgain, onPress: () => planAgain(forecast) }
    : undefined;
  return (
    <>
      <Notice
        action={
          update ? { label: words.update[scope], onPress: () => updating.run(update) } : again
        }
      >
        {words.outdated[outdatedBy]}
      </Notice>
      <FieldError>{updating.failure?.message}</FieldError>
    </>
  );
}
