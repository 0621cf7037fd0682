import {
  forecastIndexSchema,
  forecastPageSchema,
  forecastSchema,
  nextRideSchema,
  type Forecast,
  type ForecastIndex,
  type ForecastRequest,
} from '@cwg/contracts';
import { fetchAs } from '@/infrastructure/http';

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
  return fetchAs(forecastSchema, { url: `/forecasts/${encodeURIComponent(id)}` });
}

export async function fetchNextRide(): Promise<Forecast | null> {
  return (await fetchAs(nextRideSchema, { url: '/forecasts/next' })).forecast;
}
