import type { ReactNode } from 'react';
import { Hint, Notice } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useLastForecast } from '../../application/forecasts';
import { ForecastRow } from '../forecast-row';

interface PlanOutcomeProps {
  routeId: string;
  failure: { code: string; message: string };
}

/** Why the Forecast button gave no forecast. The button itself is the retry. */
export function PlanOutcome({ routeId, failure }: PlanOutcomeProps): ReactNode {
  const last = useLastForecast(routeId);
  if (failure.code !== 'offline') return <Notice warn>{failure.message}</Notice>;
  return (
    <>
      <Notice warn>{strings.plan.offline}</Notice>
      {last ? <ForecastRow forecast={last} /> : <Hint>{strings.plan.noneSaved}</Hint>}
    </>
  );
}
