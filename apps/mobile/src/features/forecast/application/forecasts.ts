import { START_GRACE_MS, type Forecast, type ForecastRequest } from '@cwg/contracts';
import { randomUUID } from 'expo-crypto';
import { refreshMe } from '@/features/session/application/session';
import { asFailure } from '@/infrastructure/failure';
import { PagedList, usePagedView, type PagedView } from '@/infrastructure/paged-list';
import { loadForecasts, saveForecasts } from '../data/forecast-cache';
import {
  fetchForecast,
  fetchForecasts,
  fetchNextRide,
  requestForecast,
} from '../data/forecasts-api';

export const forecastList = new PagedList<Forecast>({
  fetchPage: async (cursor) => {
    const { forecasts, nextCursor } = await fetchForecasts(cursor);
    return { items: forecasts, nextCursor };
  },
  fetchOne: fetchForecast,
  load: loadForecasts,
  save: saveForecasts,
});

export function useForecasts(): PagedView<Forecast> {
  return usePagedView(forecastList);
}

export function useLastForecast(routeId: string): Forecast | undefined {
  return forecastList.useState(({ items }) => items?.find((one) => one.routeId === routeId));
}

/** The latest forecast for the ride that starts soonest. */
export function useNextRide(now: number): Forecast | undefined {
  return forecastList.useState(
    ({ items }) =>
      items
        ?.filter(({ startAt }) => Date.parse(startAt) >= now - START_GRACE_MS)
        .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))[0],
  );
}

export async function refreshNextRide(): Promise<void> {
  // Home's list of routes reports a failure; the saved next ride stays on screen.
  const next = await fetchNextRide().catch(() => null);
  if (next) forecastList.put([next]);
}

/** The last request that got no forecast back. Sending it again must not spend a second unit. */
let unanswered: { request: string; key: string } | null = null;

export async function runForecast(request: ForecastRequest): Promise<Forecast | 'quota-spent'> {
  const text = JSON.stringify(request);
  if (unanswered?.request !== text) unanswered = { request: text, key: randomUUID() };
  try {
    const forecast = await requestForecast(request, unanswered.key);
    unanswered = null;
    forecastList.put([forecast]);
    // The cached count must be right even if the network goes before Home is next shown.
    setTimeout(refreshMe);
    return forecast;
  } catch (error) {
    if (asFailure(error).code !== 'quota_exceeded') throw error;
    await refreshMe();
    return 'quota-spent';
  }
}
