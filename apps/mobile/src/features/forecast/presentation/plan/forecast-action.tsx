import type { ForecastRequest } from '@cwg/contracts';
import type { ReactNode } from 'react';
import { Action, Hint, Notice } from '@/components/ui';
import { strings } from '@/localization/strings';
import { useLastForecast } from '../../application/forecasts';
import { ForecastRow } from '../forecast-row';
import { useForecasting } from '../use-forecasting';

const words = strings.plan;

function LastForecast({ routeId, offline }: { routeId: string; offline: boolean }): ReactNode {
  const last = useLastForecast(routeId);
  if (!last) return offline && <Hint>{words.noneSaved}</Hint>;
  return (
    <>
      {!offline && <Hint>{words.lastForecast}</Hint>}
      <ForecastRow forecast={last} />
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
  const { run, busy, failure } = useForecasting('push');
  const offline = failure?.code === 'offline';
  return (
    <>
      {failure && <Notice warn>{offline ? words.offline : failure.message}</Notice>}
      {failure?.retryable && <LastForecast routeId={routeId} offline={offline} />}
      <Action label={words.submit} busy={busy} disabled={!request} onPress={() => run(request!)} />
    </>
  );
}
