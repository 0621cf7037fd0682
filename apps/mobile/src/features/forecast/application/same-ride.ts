import {
  MINUTE_MS,
  START_GRACE_MS,
  type Forecast,
  type ForecastLeg,
  type ForecastRequest,
} from '@cwg/contracts';

export function isToCome({ startAt }: Pick<ForecastLeg, 'startAt'>, now: number): boolean {
  return Date.parse(startAt) >= now - START_GRACE_MS;
}

/** What to ask for a new forecast of the same day: all of it, or the ride home once the rider is out. */
export function stillToRide(forecast: Forecast, now: number): ForecastRequest | null {
  const { routeId, startAt, effort, direction, joinKm, stops, rideHome } = forecast;
  const durationMin = forecast.durationIsDefault ? undefined : forecast.durationMin;
  if (isToCome(forecast, now)) {
    const returnAt = rideHome?.startAt;
    return { routeId, startAt, effort, direction, durationMin, joinKm, stops, returnAt };
  }
  if (!rideHome || !isToCome(rideHome, now)) return null;
  const homeMs = Date.parse(rideHome.segments.at(-1)!.etaAt) - Date.parse(rideHome.startAt);
  return {
    routeId,
    startAt: rideHome.startAt,
    effort,
    direction: direction === 'forward' ? 'reverse' : 'forward',
    // A ride cannot be asked to end midway, so after a joined start this is the whole route back.
    durationMin: durationMin && joinKm === undefined ? Math.round(homeMs / MINUTE_MS) : undefined,
  };
}

export function isRideHomeOf(day: Forecast, forecast: Forecast): boolean {
  return (
    forecast.routeId === day.routeId &&
    forecast.startAt === day.rideHome?.startAt &&
    forecast.direction !== day.direction &&
    !forecast.rideHome
  );
}

function planOf({ routeId, effort, direction, joinKm, stops, rideHome }: Forecast): string {
  return JSON.stringify([routeId, effort, direction, joinKm, stops, rideHome?.startAt]);
}

/** Whether one forecast is a later look at the ride of another. Ids rise with time. */
export function isUpdateOf(earlier: Forecast, later: Forecast): boolean {
  if (later.id <= earlier.id) return false;
  if (later.startAt !== earlier.startAt) return isRideHomeOf(earlier, later);
  const bothDefault = !!earlier.durationIsDefault && !!later.durationIsDefault;
  const samePace = bothDefault || earlier.durationMin === later.durationMin;
  return samePace && planOf(earlier) === planOf(later);
}
