import {
  advise,
  defaultDurationMin,
  Figures,
  joinedCourse,
  layOutRide,
  originHazards,
  WeatherGap,
  weatherRequests,
  wordAdvice,
  type Advice,
  type Ride,
  type RideLayout,
} from '@cwg/advice';
import { instantOf, type Forecast, type ForecastRequest, type WeatherOrigin } from '@cwg/contracts';
import moment from 'moment-timezone';
import { v7 as orderedId } from 'uuid';
import type { Rider } from '../accounts/sessions';
import type { Database } from '../database/schema';
import { ApiError } from '../http/api-error';
import { storedCourse, storedLayout } from '../routes/stored-geometry';
import type { Services } from '../services';
import { WeatherUnavailable, type WeatherSource } from '../weather/weather-source';

export type FreshForecast = Omit<Forecast, 'stale'>;

export interface PlannedRoute {
  name: string;
  layout: RideLayout;
}

export async function plannedRoute(
  db: Database,
  userId: string,
  { routeId, direction, joinKm }: ForecastRequest,
): Promise<PlannedRoute> {
  if (joinKm === undefined) return storedLayout(db, userId, routeId, direction);
  const { name, course } = await storedCourse(db, userId, routeId);
  const ahead = joinedCourse(course, direction, joinKm);
  if (!ahead) throw new ApiError('invalid', 'That is the end of the route. Ride it the other way.');
  return { name, layout: layOutRide(ahead) };
}

async function adviseOn(
  ride: Ride,
  source: WeatherSource | null,
): Promise<[Advice, WeatherOrigin]> {
  try {
    if (!source) throw new WeatherUnavailable('This server has no weather data yet.');
    const requests = weatherRequests(ride);
    const weather = await source.forRide({
      places: requests,
      from: Math.min(...requests.map(({ from }) => from)),
      to: Math.max(...requests.map(({ to }) => to)),
    });
    const forecasts = await Promise.all(
      requests.map(async ({ lat, lon, from, to }) =>
        weather.getHourlyPointForecast(lat, lon, from, to),
      ),
    );
    return [advise(ride, forecasts), weather.origin];
  } catch (error) {
    if (!(error instanceof WeatherUnavailable || error instanceof WeatherGap)) throw error;
    throw new ApiError('weather_unavailable', error.message);
  }
}

export async function makeForecast(
  services: Services,
  { user, preferences, deviceId, timeZone }: Rider,
  { name, layout }: PlannedRoute,
  request: ForecastRequest,
): Promise<FreshForecast> {
  const { routeId, effort, direction } = request;
  const startAt = Date.parse(request.startAt);
  const durationMin =
    request.durationMin ?? defaultDurationMin(layout.distanceKm, effort, preferences);
  const ride = { layout, startAt, durationMin, effort, preferences };
  const [advice, weather] = await adviseOn(ride, services.weather);

  const now = services.now();
  advice.hazards.push(...originHazards(weather, now));
  const zone = moment.tz.zone(timeZone)!;
  const figures = new Figures({
    units: preferences.units,
    clock24: preferences.units === 'metric',
    startAt: instantOf(startAt),
    utcOffsetMin: (time) => -zone.utcOffset(time),
  });
  return {
    id: orderedId(),
    userId: user.id,
    routeId,
    routeName: name,
    deviceId,
    startAt: instantOf(startAt),
    durationMin,
    distanceKm: layout.distanceKm,
    effort,
    direction,
    createdAt: instantOf(now),
    fetchedAt: instantOf(now),
    weather,
    start: advice.start,
    segments: advice.segments,
    samples: advice.samples,
    outline: layout.outline,
    recommendation: wordAdvice(advice, figures),
  };
}
