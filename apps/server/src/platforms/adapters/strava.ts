import { DAY_MS } from '@cwg/contracts';
import { z } from 'zod';
import { PlatformError } from '../platform-error';
import type {
  AthleteApi,
  ListedRide,
  ListedRoute,
  PlatformAdapter,
  Refusal,
  Span,
  Usage,
} from './adapter';
import { amount, id, name, time } from './shapes';
import { stravaWebhook } from './strava-webhook';

/** Ride, gravel, mountain bike and e-mountain bike. */
const CYCLING_ROUTES = [1, 6, 7, 8];
const OUTDOOR_RIDES = [
  'Ride',
  'GravelRide',
  'MountainBikeRide',
  'EBikeRide',
  'EMountainBikeRide',
  'Handcycle',
  'Velomobile',
];

/** Ids of 19 digits do not survive JSON as numbers, so they also come as text. */
const identity = z.union([
  z.object({ id_str: id }).transform((item) => item.id_str),
  z.object({ id }).transform((item) => item.id),
]);
const identified = z.preprocess(
  (item) => ({ ...Object(item), id: identity.safeParse(item).data }),
  z.unknown(),
);
const visibility = z
  .unknown()
  .transform((hidden) => (hidden === false ? ('public' as const) : ('private' as const)));

/** A short page need not be the last, so only an empty one ends the list. */
async function* numberedPages(
  api: AthleteApi,
  path: string,
  { since, skipPages }: Span,
): AsyncIterable<unknown[]> {
  const after = since === null ? '' : `&after=${Math.floor(since / 1000)}`;
  for (let page = skipPages + 1; ; page++) {
    const items = await api.json(`${path}?page=${page}&per_page=200${after}`, z.array(identified));
    if (items.length === 0) return;
    yield items;
  }
}

const route = z
  .object({ id, name, private: visibility, updated_at: z.string() })
  .transform((item): ListedRoute => ({
    externalId: item.id,
    name: item.name,
    visibility: item.private,
    version: item.updated_at,
    fetchTrack: (api) => api.gpx(`/routes/${item.id}/export_gpx`),
  }));

const ride = z
  .object({ id, private: visibility, start_date: time, moving_time: amount, distance: amount })
  .transform((item): ListedRide => ({
    externalId: item.id,
    visibility: item.private,
    startedAt: item.start_date,
    movingS: item.moving_time ?? 0,
    distanceM: item.distance ?? 0,
  }));

const errorBody = z.object({
  errors: z.array(z.object({ resource: z.unknown(), code: z.unknown() })),
});

/** Reads and all calls have a limit each, so whichever has less left binds. */
function usage(headers: Headers, now: number): Usage | undefined {
  const pair = (name: string): number[] | undefined =>
    /^(\d{1,9}), ?(\d{1,9})$/
      .exec(headers.get(name) ?? '')
      ?.slice(1)
      .map(Number);
  const counters = ['X-ReadRateLimit', 'X-RateLimit'].flatMap((prefix) => {
    const [limits, used] = [pair(`${prefix}-Limit`), pair(`${prefix}-Usage`)];
    return limits && used ? [limits.map((limit, at) => ({ limit, left: limit - used[at]! }))] : [];
  });
  const [quarter, day] = [0, 1].map(
    (at) => counters.map((windows) => windows[at]!).sort((a, b) => a.left - b.left)[0],
  );
  // Were our clock a second ahead, the end of a spent day would pass for the start of the next.
  return quarter && day && { quarter, day, at: Date.parse(headers.get('date') ?? '') || now };
}

function diagnose({ status, headers, body }: Refusal, now: number): PlatformError | undefined {
  const [first] = errorBody.safeParse(body).data?.errors ?? [];
  if (first?.resource === 'Application' && status !== 429) {
    return new PlatformError('failed', 'our application was refused');
  }
  if (status === 401 && first?.code === 'missing') {
    return new PlatformError('forbidden', 'scope missing');
  }
  if (status === 400 && first?.code === 'invalid') {
    return new PlatformError('unauthorized', 'code or refresh token refused');
  }
  if (status === 429 && (usage(headers, now)?.day.left ?? 1) <= 0) {
    return new PlatformError('rate_limited', 'daily limit', now - (now % DAY_MS) + DAY_MS);
  }
  return undefined;
}

export const strava: PlatformAdapter = {
  id: 'strava',
  name: 'Strava',
  credit: 'Powered by Strava',
  defaults: { authUrl: 'https://www.strava.com', apiUrl: 'https://www.strava.com/api/v3' },
  authorize: {
    path: '/oauth/authorize',
    // Forced, so that reconnecting lets the rider tick other boxes.
    params: { scope: 'read,read_all,activity:read,activity:read_all', approval_prompt: 'force' },
  },
  tokenRequest: (client, grant) => ({
    method: 'POST',
    url: `${client.authUrl}/oauth/token`,
    form: { ...grant, client_id: client.clientId, client_secret: client.clientSecret },
  }),
  athleteId: z.object({ athlete: identity }).transform((reply) => reply.athlete),
  revokeRequest: (client, tokens) => ({
    method: 'POST',
    url: `${client.authUrl}/oauth/revoke`,
    basic: client,
    form: { token: tokens.refresh ?? tokens.access },
  }),
  routes: {
    pages: (api, span) => numberedPages(api, `/athletes/${api.athleteId}/routes`, span),
    wanted: z.object({ type: z.number() }).transform(({ type }) => CYCLING_ROUTES.includes(type)),
    item: route,
    access: (scopes) => (scopes.includes('read_all') ? 'all' : 'shared'),
  },
  rides: {
    pages: (api, span) => numberedPages(api, '/athlete/activities', span),
    wanted: z
      .object({ sport_type: z.string(), trainer: z.unknown() })
      .transform((item) => OUTDOOR_RIDES.includes(item.sport_type) && !item.trainer),
    item: ride,
    access(scopes) {
      if (scopes.includes('activity:read_all')) return 'all';
      return scopes.includes('activity:read') ? 'shared' : 'none';
    },
  },
  diagnose,
  usage,
  webhook: stravaWebhook,
};
