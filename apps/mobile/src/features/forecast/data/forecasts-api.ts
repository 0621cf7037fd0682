import {
  forecastPageSchema,
  forecastSchema,
  nextRideSchema,
  type Forecast,
  type ForecastPage,
  type ForecastRequest,
} from '@cwg/contracts';
import { fetchAs } from '@/infrastructure/http';

export function requestForecast(data: ForecastRequest, idempotencyKey: string): Promise<Forecast> {
  const headers = { 'Idempotency-Key': idempotencyKey };
  return fetchAs(forecastSchema, { method: 'post', url: '/forecasts', headers, data });
}

export function fetchForecasts(cursor?: string): Promise<ForecastPage> {
  return fetchAs(forecastPageSchema, { url: '/forecasts', params: { cursor } });
}

export function fetchForecast(id: string): Promise<Forecast> {
  return fetchAs(forecastSchema, { url: `/forecasts/${encodeURIComponent(id)}` });
}

export async function fetchNextRide(): Promise<Forecast | null> {
  return (await fetchAs(nextRideSchema, { url: '/forecasts/next' })).forecast;
}
