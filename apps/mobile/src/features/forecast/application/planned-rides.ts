import { nextRideSchema, type Forecast, type NextRide } from '@cwg/contracts';
import { recordShelf } from '@/infrastructure/cache';
import { ServerCopy } from '@/infrastructure/server-copy';
import { fetchForecast, fetchPlannedRides } from '../data/forecasts-api';
import { forecastList } from './forecasts';
import { stillToRide } from './same-ride';

/** Holds its forecasts whole, since they may be older than any in the saved list. */
export const plannedRides = new ServerCopy<NextRide>({
  name: 'planned-rides',
  shelf: recordShelf('planned-rides', nextRideSchema),
  load: fetchPlannedRides,
});

export async function loadForecast(id: string): Promise<Forecast> {
  const { forecast, unrated } = plannedRides.value ?? {};
  return [forecast, unrated].find((held) => held?.id === id) ?? fetchForecast(id);
}

export function unplan(isOff: (forecast: Forecast) => boolean): void {
  const kept = (forecast: Forecast | null): Forecast | null =>
    forecast && !isOff(forecast) ? forecast : null;
  plannedRides.change(
    (rides) => rides && { ...rides, forecast: kept(rides.forecast), unrated: kept(rides.unrated) },
  );
}

/** The server says which forecasts are plans. Offline, the next of them moves up as time passes. */
export function useNextRide(now: number): Forecast | undefined {
  const planned = plannedRides.use();
  return forecastList.use((forecasts) => {
    const later = forecasts?.filter(({ id }) => planned?.laterIds.includes(id) ?? true) ?? [];
    return [planned?.forecast ?? [], later]
      .flat()
      .filter((forecast) => !forecast.feedback && stillToRide(forecast, now))
      .sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt))[0];
  });
}
