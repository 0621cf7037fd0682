import {
  feedbackResponseSchema,
  forecastIndexSchema,
  forecastPageSchema,
  forecastSchema,
  nextRideSchema,
  type Feedback,
  type Forecast,
  type ForecastIndex,
  type ForecastRequest,
  type NextRide,
  type Preferences,
} from '@cwg/contracts';
import { fetchAs, send } from '@/infrastructure/http';

const addressOf = (id: string): string => `/forecasts/${encodeURIComponent(id)}`;

export function requestForecast(data: ForecastRequest, idempotencyKey: string): Promise<Forecast> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return fetchAs(forecastSchema, { method: 'post', url: '/forecasts', headers, data });
}

export async function fetchForecastIndex(): Promise<ForecastIndex['forecasts']> {
  return (await fetchAs(forecastIndexSchema, { url: '/forecasts/index' })).forecasts;
}

/** The newest that are older than the one whose id is `cursor`. */
export async function fetchForecasts(limit: number, cursor?: string): Promise<Forecast[]> {
  const params = { limit, cursor };
  return (await fetchAs(forecastPageSchema, { url: '/forecasts', params })).forecasts;
}

export function fetchForecast(id: string): Promise<Forecast> {
  return fetchAs(forecastSchema, { url: addressOf(id) });
}

export function requestForecastDeletion(id: string): Promise<unknown> {
  return send({ method: 'delete', url: addressOf(id) });
}

export function fetchPlannedRides(): Promise<NextRide> {
  return fetchAs(nextRideSchema, { url: '/forecasts/next' });
}

export async function requestFeedback(id: string, felt: Feedback): Promise<Preferences> {
  const call =
    felt === 'skipped'
      ? { url: `${addressOf(id)}/skipped` }
      : { url: `${addressOf(id)}/feedback`, data: { felt } };
  return (await fetchAs(feedbackResponseSchema, { method: 'put', ...call })).preferences;
}
