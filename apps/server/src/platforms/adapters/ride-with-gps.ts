import type { Visibility } from '@cwg/contracts';
import { z } from 'zod';
import type { AthleteApi, ListedRide, ListedRoute, PlatformAdapter } from './adapter';
import {
  amount,
  followLinks,
  height,
  id,
  latitude,
  longitude,
  name,
  pagesSince,
  time,
  toTrack,
} from './shapes';

const isOutdoorCycling = (sport: string): boolean =>
  /^(cycling|e_biking):(?!indoor$|virtual$)/.test(sport);

const visibility = z.unknown().transform((level): Visibility => {
  if (level === 'friends_only') return 'followers';
  return level === 'public' ? level : 'private';
});

function pages(api: AthleteApi, kind: 'routes' | 'trips'): AsyncIterable<unknown[]> {
  const pagination = z.object({ next_page_url: z.string().nullish() });
  const page = z
    .object({ meta: z.object({ pagination }) })
    .and(z.object({ [kind]: z.array(z.unknown()) }))
    .transform((reply) => ({ items: reply[kind]!, next: reply.meta.pagination.next_page_url }));
  return followLinks(api, `/${kind}.json?page=1&page_size=200`, page);
}

const point = z.object({ x: longitude.nullish(), y: latitude.nullish(), e: height });
const detail = z
  .object({
    route: z.object({
      activity_types: z.array(z.string()).nullish(),
      track_points: z.array(point),
    }),
  })
  .transform(({ route: { activity_types: sports, track_points: points } }) => {
    if (sports?.length && !sports.some(isOutdoorCycling)) return null;
    return toTrack(
      points.flatMap(({ x, y, e }) =>
        typeof x === 'number' && typeof y === 'number' ? [[y, x, e]] : [],
      ),
    );
  });

const route = z
  .object({ id, name, visibility, updated_at: z.string() })
  .transform((item): ListedRoute => ({
    externalId: item.id,
    name: item.name,
    visibility: item.visibility,
    version: item.updated_at,
    fetchTrack: (api) => api.json(`/routes/${item.id}.json`, detail),
  }));

const isOutdoorRide = z
  .object({
    activity_type: z.string().nullish(),
    departed_at: z.unknown(),
    stationary: z.unknown(),
    is_stationary: z.unknown(),
  })
  .transform(
    (item) =>
      isOutdoorCycling(item.activity_type ?? '') &&
      Boolean(item.departed_at) &&
      !(item.stationary || item.is_stationary),
  );

const ride = z
  .object({ id, visibility, departed_at: time, moving_time: amount, distance: amount })
  .transform((item): ListedRide => ({
    externalId: item.id,
    visibility: item.visibility,
    startedAt: item.departed_at,
    movingS: item.moving_time ?? 0,
    distanceM: item.distance ?? 0,
  }));

export const rideWithGps: PlatformAdapter = {
  id: 'ridewithgps',
  name: 'Ride with GPS',
  defaults: { authUrl: 'https://ridewithgps.com', apiUrl: 'https://ridewithgps.com/api/v1' },
  authorize: { path: '/oauth/authorize', params: {} },
  tokenRequest: (client, grant) => ({
    method: 'POST',
    url: `${client.authUrl}/oauth/token.json`,
    json: { ...grant, client_id: client.clientId, client_secret: client.clientSecret },
  }),
  athleteId: z.object({ user_id: id }).transform((reply) => reply.user_id),
  revokeRequest: (client, tokens) => ({
    method: 'POST',
    url: `${client.authUrl}/oauth/revoke.json`,
    json: { token: tokens.access, client_id: client.clientId, client_secret: client.clientSecret },
  }),
  routes: {
    pages: (api) => pages(api, 'routes'),
    wanted: z.object({ archived: z.unknown() }).transform((item) => !item.archived),
    item: route,
  },
  rides: {
    // A trip is changed no earlier than it starts, so none that started since is further on.
    pages: (api, { since }) => pagesSince(pages(api, 'trips'), 'updated_at', since),
    wanted: isOutdoorRide,
    item: ride,
  },
};
