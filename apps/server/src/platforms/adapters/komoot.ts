import type { Visibility } from '@cwg/contracts';
import { z } from 'zod';
import type { Listing, ListedRide, ListedRoute, PlatformAdapter, Reader } from './adapter';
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

const CYCLING =
  /^((e_)?(racebike|touringbicycle|mtb|mtb_easy|mtb_advanced)|citybike|downhillbike)$/;

const status = z.unknown().transform((level): Visibility => {
  if (level === 'friends') return 'followers';
  return level === 'public' ? level : 'private';
});

// An empty list has no `_embedded`, so `_links` is what tells it from a reply that is no list.
const page = z
  .object({
    _embedded: z.object({ tours: z.array(z.unknown()) }).optional(),
    _links: z.object({ next: z.object({ href: z.string() }).nullish() }),
  })
  .transform((reply) => ({ items: reply._embedded?.tours ?? [], next: reply._links.next?.href }));

function tours<Item>(type: 'tour_planned' | 'tour_recorded', item: Reader<Item>): Listing<Item> {
  return {
    pages: (api, { since }) => {
      const first = `/users/${api.athleteId}/tours/?type=${type}&limit=100`;
      return pagesSince(followLinks(api, first, page), 'date', since);
    },
    wanted: z
      .object({ type: z.string(), sport: z.string() })
      .transform((tour) => tour.type === type && CYCLING.test(tour.sport)),
    item,
  };
}

// `t` is in milliseconds from the start.
const coordinates = z
  .object({
    items: z.array(
      z.object({ lat: latitude, lng: longitude, alt: height, t: z.number().finite().catch(NaN) }),
    ),
  })
  .transform(({ items }) => toTrack(items.map(({ lat, lng, alt, t }) => [lat, lng, alt, t])));

const route = z
  .object({ id, name, status, changed_at: z.string() })
  .transform((tour): ListedRoute => ({
    externalId: tour.id,
    name: tour.name,
    visibility: tour.status,
    version: tour.changed_at,
    fetchTrack: (api) => api.json(`/tours/${tour.id}/coordinates`, coordinates),
  }));

const ride = z
  .object({ id, status, date: time, time_in_motion: amount, distance: amount })
  .transform((tour): ListedRide => ({
    externalId: tour.id,
    visibility: tour.status,
    startedAt: tour.date,
    movingS: tour.time_in_motion ?? 0,
    distanceM: tour.distance ?? 0,
  }));

export const komoot: PlatformAdapter = {
  id: 'komoot',
  name: 'Komoot',
  defaults: {
    authUrl: 'https://auth-api.main.komoot.net',
    apiUrl: 'https://external-api.komoot.de/v007',
  },
  authorize: { path: '/oauth/authorize', params: { scope: 'profile' } },
  tokenRequest: (client, grant) => ({
    method: 'POST',
    url: `${client.authUrl}/oauth/token`,
    basic: client,
    form: grant,
  }),
  athleteId: z.object({ username: id }).transform((reply) => reply.username),
  revokeRequest(client, tokens) {
    const query = new URLSearchParams({ refresh_token: tokens.refresh ?? tokens.access });
    const path = `/v1/clients/${encodeURIComponent(client.clientId)}/refresh_tokens/`;
    return { method: 'DELETE', url: `${client.authUrl}${path}?${query}`, basic: client };
  },
  accept: 'application/hal+json',
  routes: tours('tour_planned', route),
  rides: tours('tour_recorded', ride),
};
