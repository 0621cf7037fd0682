import type { ForecastRequest } from '@cwg/contracts';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Action, Hint, Notice, useTask } from '@/components/ui';
import { strings } from '@/localization/strings';
import { runForecast, useLastForecast } from '../../application/forecasts';
import { ForecastRow } from '../forecast-row';

const words = strings.plan;

function Offline({ routeId }: { routeId: string }): ReactNode {
  const last = useLastForecast(routeId);
  return (
    <>
      <Notice warn>{words.offline}</Notice>
      {last ? <ForecastRow forecast={last} /> : <Hint>{words.noneSaved}</Hint>}
    </>
  );
}

interface ForecastActionProps {
  routeId: string;
  /** Null while the form has a problem. */
  request: ForecastRequest | null;
}

/** The Forecast button, which is also the retry, and why it last gave no forecast. */
export function ForecastAction({ routeId, request }: ForecastActionProps): ReactNode {
  const { run, busy, failure } = useTask(async () => {
    const forecast = await runForecast(request!);
    router.push(forecast === 'quota-spent' ? '/paywall' : `/forecast/${forecast.id}`);
  });
  return (
    <>
      {failure?.code === 'offline' ? (
        <Offline routeId={routeId} />
      ) : (
        failure && <Notice warn>{failure.message}</Notice>
      )}
      <Action label={words.submit} busy={busy} disabled={!request} onPress={run} />
    </>
  );
}
