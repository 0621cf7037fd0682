import {
  advise,
  BETTER_START_REACH_MS,
  betterStart,
  betterStartInWords,
  hoursRidden,
  originCautions,
  preferencesKey,
  WeatherGap,
  weatherRequests,
  wordAdvice,
  type Advice,
  type Leg,
  type OtherStart,
  type PointForecast,
  type Ride,
} from '@cwg/advice';
import { instantOf, type Forecast, type ForecastRequest, type WeatherOrigin } from '@cwg/contracts';
import { v7 as orderedId } from 'uuid';
import type { Rider } from '../accounts/sessions';
import { ApiError } from '../http/api-error';
import type { Services } from '../services';
import {
  WeatherUnavailable,
  type RideWeather,
  type WeatherSource,
} from '../weather/weather-source';
import type { RequestedRide } from './requested-ride';

interface Advised {
  advice: Advice;
  better: OtherStart | undefined;
  origin: WeatherOrigin;
}

function along(weather: RideWeather, leg: Leg, leewayMs?: number): Promise<PointForecast[]> {
  return Promise.all(
    weatherRequests(leg, leewayMs).map(({ lat, lon, from, to }) =>
      weather.getHourlyPointForecast(lat, lon, from, to),
    ),
  );
}

async function adviseOn(ride: Ride, source: WeatherSource | null, now: number): Promise<Advised> {
  try {
    if (!source) throw new WeatherUnavailable('This server has no weather data yet.');
    const [out, home] = ride.legs;
    const places = [...out.layout.stations, ...(home?.layout.stations ?? [])];
    const weather = await source.forRide({ places, ...hoursRidden(ride.legs) });
    const advice = advise(ride, await Promise.all(ride.legs.map((leg) => along(weather, leg))));
    const { drawbacks } = advice;
    const better =
      drawbacks.avoidable.length > 0
        ? betterStart(ride, drawbacks, await along(weather, out, BETTER_START_REACH_MS), now)
        : undefined;
    return { advice, better, origin: weather.origin };
  } catch (error) {
    if (!(error instanceof WeatherUnavailable || error instanceof WeatherGap)) throw error;
    throw new ApiError('weather_unavailable', error.message);
  }
}

export async function makeForecast(
  services: Services,
  { user, deviceId }: Rider,
  { route, ride, figures }: RequestedRide,
  { routeId, effort, direction, joinKm, stops }: ForecastRequest,
): Promise<Forecast> {
  const { advice, better, origin } = await adviseOn(ride, services.weather, services.now());
  const now = services.now();
  const cautions = [...advice.cautions, ...originCautions(origin, now)];
  const [{ durationMin, durationIsDefault, layout }] = ride.legs;
  const [out, rideHome] = advice.legs;
  const betterAt = better && instantOf(better.startAt);
  return {
    id: orderedId(),
    userId: user.id,
    routeId,
    routeName: route.name,
    timeZone: route.timeZone,
    deviceId,
    durationMin,
    durationIsDefault,
    distanceKm: layout.distanceKm,
    effort,
    direction,
    joinKm,
    stops: stops?.length ? stops : undefined,
    preferencesKey: preferencesKey(ride),
    createdAt: instantOf(now),
    fetchedAt: instantOf(now),
    stale: false,
    weather: origin,
    ...out!,
    rideHome,
    betterStart: better && {
      startAt: betterAt!,
      avoids: better.avoids,
      message: betterStartInWords(betterAt!, better.avoids, !!rideHome, figures),
    },
    recommendation: wordAdvice({ ...advice, cautions }, figures),
  };
}
