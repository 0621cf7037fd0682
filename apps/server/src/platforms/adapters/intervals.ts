import type { Track } from '@cwg/advice';
import { DAY_MS, instantOf } from '@cwg/contracts';
import { z } from 'zod';
import { isFault } from '../platform-error';
import type { AthleteApi, ListedRide, ListedRoute, PlatformAdapter } from './adapter';
import { amount, id, latitude, longitude, name, time, toTrack } from './shapes';

const OUTDOOR_RIDES = [
  'Ride',
  'GravelRide',
  'MountainBikeRide',
  'EBikeRide',
  'EMountainBikeRide',
  'Cyclocross',
  'Handcycle',
  'Velomobile',
];
/** A recording stands in for its route only if their lengths agree to within this share. */
const SAME_LENGTH = 0.1;
const RIDE_FIELDS = 'id,type,trainer,route_id,start_date,distance,moving_time';

const sport = z
  .string()
  .nullish()
  .transform((type) => OUTDOOR_RIDES.includes(type ?? ''));

async function* onePage(api: AthleteApi, path: string): AsyncIterable<unknown[]> {
  yield await api.json(path, z.array(z.unknown()));
}

const path = z
  .object({ latlngs: z.array(z.tuple([latitude, longitude]).nullable()) })
  .transform(({ latlngs }) => toTrack(latlngs.flatMap((at) => (at ? [[...at, NaN]] : []))));

/** Routes have no heights here, but the latest ride on one usually does. */
async function fetchTrack(
  api: AthleteApi,
  routeId: string,
  rideId?: string | null,
): Promise<Track> {
  const flat = await api.json(`/athlete/0/routes/${routeId}?includePath=true`, path);
  if (!rideId) return flat;
  try {
    const ridden = await api.gpx(`/activity/${rideId}/gpx-file?power=false&hr=false`);
    const apart = Math.abs(ridden.distanceKm - flat.distanceKm);
    return apart <= SAME_LENGTH * flat.distanceKm ? ridden : flat;
  } catch (error) {
    // Rides that came from Strava have no file.
    if (isFault(error, 'forbidden', 'missing', 'failed')) return flat;
    throw error;
  }
}

// Nothing here says who may see it, so everything counts as private.
const route = z
  .object({ route_id: id, name, distance: amount, most_recent_id: id.nullish() })
  .transform((item): ListedRoute => ({
    externalId: item.route_id,
    name: item.name,
    visibility: 'private',
    version: `${item.distance} ${item.most_recent_id}`,
    fetchTrack: (api) => fetchTrack(api, item.route_id, item.most_recent_id),
  }));

const ride = z
  .object({ id, route_id: id.nullish(), start_date: time, moving_time: amount, distance: amount })
  .transform((item): ListedRide => ({
    externalId: item.id,
    routeExternalId: item.route_id,
    visibility: 'private',
    startedAt: item.start_date,
    movingS: item.moving_time ?? 0,
    distanceM: item.distance ?? 0,
  }));

const access = (scopes: string[]): 'all' | 'none' =>
  scopes.includes('ACTIVITY:READ') || scopes.includes('ACTIVITY:WRITE') ? 'all' : 'none';

export const intervals: PlatformAdapter = {
  id: 'intervals',
  name: 'intervals.icu',
  defaults: { authUrl: 'https://intervals.icu', apiUrl: 'https://intervals.icu/api/v1' },
  authorize: { path: '/oauth/authorize', params: { scope: 'ACTIVITY:READ' } },
  tokenRequest: (client, grant) => ({
    method: 'POST',
    url: `${client.authUrl}/api/oauth/token`,
    form: { ...grant, client_id: client.clientId, client_secret: client.clientSecret },
  }),
  athleteId: z.object({ athlete: z.object({ id }) }).transform((reply) => reply.athlete.id),
  revokeRequest: (client, tokens) => ({
    method: 'DELETE',
    url: `${client.apiUrl}/disconnect-app`,
    bearer: tokens.access,
  }),
  routes: {
    pages: (api) => onePage(api, '/athlete/0/routes'),
    wanted: z
      .object({ most_recent_type: sport, replaced_by_route_id: z.unknown() })
      .transform((item) => item.most_recent_type && !item.replaced_by_route_id),
    item: route,
    access,
  },
  rides: {
    pages(api, { since }) {
      // A day earlier, since the date is the athlete's own.
      const oldest = since === null ? '2000-01-01' : instantOf(since - DAY_MS).slice(0, 10);
      return onePage(api, `/athlete/0/activities?oldest=${oldest}&fields=${RIDE_FIELDS}`);
    },
    // Rides that came from Strava are stubs with no type.
    wanted: z
      .object({ type: sport, trainer: z.unknown() })
      .transform((item) => item.type && !item.trainer),
    item: ride,
    access,
  },
};
