import { preferencesKey } from '@cwg/advice';
import { isStale, type Forecast, type ForecastRequest } from '@cwg/contracts';
import { usePreferences } from '@/features/preferences/application/preferences';
import { routeList } from '@/features/routes/application/routes';
import { me } from '@/features/session/application/me';
import { forecastList } from './forecasts';
import { isToCome, isUpdateOf, stillToRide } from './same-ride';

const SAME_LENGTH_KM = 0.5;

/** Whether a forecast can still be trusted, and what the rider can do if not. */
export interface Standing {
  outdatedBy: 'age' | 'preferences' | null;
  /** What Update asks for. Null once the ride has begun, or its route is gone. */
  update: ForecastRequest | null;
  /** Once the rider is out, only the ride home is left to update. */
  scope: 'day' | 'home';
  newerId: string | undefined;
  hasRoute: boolean;
  /** A better start that the rider can still take. */
  betterStart: Forecast['betterStart'];
}

export function useStanding(forecast: Forecast, now: number): Standing {
  const preferences = usePreferences();
  const knowsPreferences = me.use((rider) => rider !== null);
  const routeKm = routeList.use(
    (routes) => routes?.find(({ id }) => id === forecast.routeId)?.distanceKm,
  );
  const newerId = forecastList.use((all) => all?.find((other) => isUpdateOf(forecast, other))?.id);

  const { effort, joinKm, distanceKm, betterStart } = forecast;
  const hasRoute = routeKm !== undefined;
  // A forecast made by 0.1.0 does not say where the rider joined, so it cannot be asked for again.
  const repeatable =
    hasRoute && (joinKm !== undefined || Math.abs(routeKm - distanceKm) < SAME_LENGTH_KM);
  const update = repeatable ? stillToRide(forecast, now) : null;
  const key = preferencesKey({ effort, preferences });
  const otherPreferences = knowsPreferences && (forecast.preferencesKey ?? key) !== key;
  const canMove = hasRoute && !newerId && betterStart && isToCome(betterStart, now);
  return {
    outdatedBy: isStale(forecast.fetchedAt, now)
      ? 'age'
      : update && otherPreferences
        ? 'preferences'
        : null,
    update,
    scope: isToCome(forecast, now) ? 'day' : 'home',
    newerId,
    hasRoute,
    betterStart: canMove ? betterStart : undefined,
  };
}

/** The forecast that this one is an update of. */
export function useEarlierForecast(forecast: Forecast): Forecast | undefined {
  return forecastList.use((all) => all?.find((other) => isUpdateOf(other, forecast)));
}
