import { MINUTE_MS, type Forecast, type ForecastRequest } from '@cwg/contracts';
import { randomUUID } from 'expo-crypto';
import { preferencesSaved } from '@/features/preferences/application/preferences';
import { markForecast } from '@/features/routes/application/routes';
import { me } from '@/features/session/application/me';
import { asFailure } from '@/infrastructure/failure';
import { withItem } from '@/infrastructure/lists';
import { riderStore } from '@/infrastructure/rider-store';
import { refreshAll } from '@/infrastructure/server-copy';
import { requestForecast } from '../data/forecasts-api';
import { forecastList } from './forecasts';
import { plannedRides } from './planned-rides';

/** After this, the same ride is a new question, which gets new weather. */
const RETRY_WITHIN_MS = 10 * MINUTE_MS;
/** Other calls wait this long, so that the advice is drawn first. */
const ADVICE_DRAWN_MS = 300;

/** The last question that got no forecast back. A retry of it must not spend a second unit. */
const unanswered = riderStore({ question: '', key: '', askedAt: 0 });

function idempotencyKey(request: ForecastRequest): string {
  const question = JSON.stringify([request, me.value?.preferences]);
  const last = unanswered.getState();
  if (question !== last.question || Date.now() - last.askedAt > RETRY_WITHIN_MS) {
    unanswered.setState({ question, key: randomUUID(), askedAt: Date.now() });
  }
  return unanswered.getState().key;
}

export async function runForecast(request: ForecastRequest): Promise<Forecast | 'quota-spent'> {
  await preferencesSaved();
  try {
    const forecast = await requestForecast(request, idempotencyKey(request));
    unanswered.setState({ question: '' });
    forecastList.change((forecasts) => withItem(forecasts, forecast));
    markForecast(forecast.routeId, forecast.fetchedAt);
    // Home must be right even if the network goes before it is next shown.
    setTimeout(() => refreshAll([me, plannedRides]), ADVICE_DRAWN_MS);
    return forecast;
  } catch (error) {
    if (asFailure(error).code !== 'quota_exceeded') throw error;
    return 'quota-spent';
  }
}
