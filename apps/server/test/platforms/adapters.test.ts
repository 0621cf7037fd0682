import { needsReconnect } from '@cwg/contracts';
import { describe, expect, test } from 'vitest';
import { ADAPTERS } from '../../src/platforms/adapters';
import { authorize, connect } from './browser';
import {
  ATHLETE,
  CALLS,
  HOUR,
  MINUTE,
  namesOf,
  platformWorld,
  ride,
  route,
  routes,
  routesOf,
  settled,
  sync,
} from './harness';

/** Lets the first calls through, and gives `reply` to the rest. */
const after = (count, reply) => () => (count-- > 0 ? undefined : reply);

describe.each(ADAPTERS.map(({ id }) => id))('the %s adapter', (platform) => {
  const isPaged = platform !== 'intervals';

  test('brings routes with their geometry, and rides with their speed', async () => {
    const world = await platformWorld();
    const loop = route(1, { name: 'Côte <b>& co' });
    const rides = [ride(1, { routeSerial: 1 }), ride(2, { distanceM: 48_000, movingS: 7200 })];
    const rider = await world.connected(platform, { routes: [loop], rides });

    const { connections, averageSpeedKmh } = (await rider.get('/connections')).body;
    expect(connections).toMatchObject([
      { platform, status: 'connected', lastSyncAt: world.now(), problem: null },
    ]);
    expect(averageSpeedKmh).toBe(26);
    const [{ id }] = await routesOf(rider);
    const { body } = await rider.get(`/routes/${id}`);
    expect(body).toMatchObject({
      name: loop.name,
      source: 'platform',
      platform,
      connectionId: connections[0].id,
    });
    expect(body.points).toEqual(loop.points.map(([lat, lon, eleM]) => ({ lat, lon, eleM })));
    expect(await world.rows('activities')).toContainEqual(
      expect.objectContaining({
        started_at: '2027-01-05T06:30:00.000Z',
        duration_min: 60,
        route_id: platform === 'intervals' ? id : null,
      }),
    );
  });

  test('leaves out other sports and indoor or virtual rides, and does not fetch them twice', async () => {
    const world = await platformWorld();
    const rider = await world.connected(platform, {
      routes: [route(1), route(2, { sport: 'running' })],
      rides: [
        ride(1),
        ride(2, { sport: 'running', distanceM: 9000 }),
        ride(3, { sport: 'indoor', distanceM: 40_000 }),
        ride(4, { sport: 'virtual', distanceM: 45_000 }),
      ],
    });
    const fetched = world.count(CALLS.geometry);
    expect((await sync(rider)).problem).toBeNull();
    expect(await namesOf(rider)).toEqual(['Route 1']);
    expect((await rider.get('/connections')).body.averageSpeedKmh).toBe(30);
    expect(world.count(CALLS.geometry)).toBe(fetched);
  });

  test('reads who may see a route', async () => {
    const world = await platformWorld();
    const levels = ['public', 'followers', 'private'];
    const rider = await world.connected(platform, {
      routes: levels.map((visibility, index) => route(index + 1, { visibility })),
    });
    const expected = {
      strava: ['public', 'public', 'private'],
      intervals: Array(3).fill('private'),
    };
    const imported = (await routesOf(rider)).reverse().map(({ visibility }) => visibility);
    expect(imported).toEqual(expected[platform] ?? levels);
  });

  test('takes an empty list as a complete one', async () => {
    const world = await platformWorld();
    const rider = await world.connected(platform, { rides: [ride(1)] });
    Object.assign(world.athlete(platform), { routes: [], rides: [] });
    expect(await sync(rider)).toMatchObject({ status: 'connected', problem: null });
    expect(await routesOf(rider)).toEqual([]);
    expect((await rider.get('/connections')).body.averageSpeedKmh).toBeNull();
  });

  test('reads on past pages that are shorter than it asked for', async () => {
    const world = await platformWorld();
    world.states[platform].maxPageSize = 2;
    const rider = await world.connected(platform, {
      routes: routes(5),
      rides: [1, 2, 3].map((serial) => ride(serial)),
    });
    expect(await routesOf(rider)).toHaveLength(5);
    expect(await world.rows('activities')).toHaveLength(3);
  });

  test.each([
    ['an error', 500],
    ['a reply that is no list', () => Response.json({})],
    ['a page of HTML', () => new Response('<h1>Back soon</h1>')],
  ])('deletes nothing after %s in mid-listing', async (_what, reply) => {
    const world = await platformWorld();
    world.states[platform].maxPageSize = 2;
    const rider = await world.connected(platform, {
      routes: routes(5),
      rides: [ride(1), ride(2), ride(3)],
    });
    const { lastSyncAt } = await settled(rider);
    world.athlete(platform).routes.shift();
    world.advance(MINUTE);

    const lifts = [CALLS.routeList, CALLS.rideList].map((list) =>
      world.answer(list, after(isPaged ? 1 : 0, typeof reply === 'function' ? reply() : reply)),
    );
    expect(await sync(rider)).toMatchObject({
      status: 'connected',
      lastSyncAt,
      problem: expect.stringContaining('Not everything'),
      unfinished: 'failed',
    });
    expect(await routesOf(rider)).toHaveLength(5);
    expect(await world.rows('activities')).toHaveLength(3);

    for (const lift of lifts) lift();
    expect(await sync(rider, { ifDue: true })).toMatchObject({
      lastSyncAt: world.now(),
      problem: null,
    });
    expect(await routesOf(rider)).toHaveLength(4);
  });

  test('carries on past a route that fails, and fetches it next time', async () => {
    const world = await platformWorld();
    const lift = world.answer(CALLS.geometry, () => (lift(), 500));
    const rider = await world.connected(platform);
    expect(await namesOf(rider)).toEqual(['Route 2', 'Route 3']);
    expect((await settled(rider)).lastSyncAt).toBeNull();
    await sync(rider);
    expect(await routesOf(rider)).toHaveLength(3);
    expect(world.count(CALLS.geometry)).toBe(4);
  });

  test('marks the connection expired on a 401 that lasts, and keeps the rider signed in', async () => {
    const world = await platformWorld();
    const rider = await world.connected(platform);
    world.states[platform].revoke(world.liveTokens(platform)[0].access);
    expect(await sync(rider)).toMatchObject({
      status: 'expired',
      problem: expect.stringContaining('Reconnect'),
    });
    expect(await routesOf(rider)).toHaveLength(3);
  });

  test.each(['routeList', 'rideList'])('asks to reconnect after a 403 on the %s', async (list) => {
    const world = await platformWorld();
    const rider = await world.connected(platform, { rides: [ride(1)] });
    expect(needsReconnect(await settled(rider))).toBe(false);
    const lift = world.answer(CALLS[list], 403);
    const refused = await sync(rider);
    expect(refused).toMatchObject({
      unfinished: 'failed',
      problem: expect.stringContaining('Reconnect'),
    });
    expect(needsReconnect(refused)).toBe(true);
    expect([(await routesOf(rider)).length, (await world.rows('activities')).length]).toEqual([
      3, 1,
    ]);

    lift();
    expect(await sync(rider, { ifDue: true })).toEqual(refused);
    if (list === 'routeList') await connect(rider, platform, { athlete: ATHLETE });
    else await sync(rider);
    expect(await settled(rider)).toMatchObject({ refused: false, problem: null, unfinished: null });
  });

  test('keeps what was done at a 429, waits, and then fetches only the rest', async () => {
    const world = await platformWorld();
    const lift = world.answer(CALLS.geometry, after(2, 429));
    const rider = await world.connected(platform, { routes: routes(5) });
    lift();
    expect(await routesOf(rider)).toHaveLength(2);

    const pause = (['komoot', 'intervals'].includes(platform) ? 10 : 15) * MINUTE;
    world.advance(pause - 1);
    expect(await sync(rider)).toMatchObject({
      status: 'connected',
      lastSyncAt: null,
      problem: expect.stringContaining('slow down'),
      unfinished: 'paused',
    });
    expect(world.count(CALLS.geometry)).toBe(3);

    world.advance(1);
    expect((await sync(rider)).problem).toBeNull();
    expect(await routesOf(rider)).toHaveLength(5);
    expect(world.count(CALLS.geometry)).toBe(6);
  });

  test('revokes on disconnect', async () => {
    const world = await platformWorld();
    const rider = await world.connected(platform);
    expect(world.liveTokens(platform)).toHaveLength(1);
    expect((await rider.delete(`/connections/${platform}?routes=keep`)).body.connections).toEqual(
      [],
    );
    expect(world.liveTokens(platform)).toEqual([]);
    expect(await world.rows('revocations')).toEqual([]);
  });

  test('leads a refusal back to where the rider began', async () => {
    const { server } = await platformWorld();
    const deny = async (returnTo) =>
      (await authorize(server, `/auth/platforms/${platform}/start`, { deny: true, returnTo })).link;
    expect(await deny('app')).toBe('cyclingweathergear://authorized?error=denied');
    expect(await deny('web')).toBe('https://rides.example/app/authorized?error=denied');
  });
});

describe.each(['strava', 'komoot'])('the %s adapter, whose tokens expire,', (platform) => {
  test('refreshes after a 401, and ahead of expiry, keeping each new pair', async () => {
    const world = await platformWorld();
    const rider = await world.connected(platform);
    const lift = world.answer(CALLS.routeList, () => (lift(), 401));
    for (const tokenCalls of [2, 3, 4]) {
      expect(await sync(rider)).toMatchObject({ status: 'connected', problem: null });
      expect(world.count(CALLS.token)).toBe(tokenCalls);
      world.advance(7 * HOUR);
    }
  });

  test('does not expire a connection when a refresh merely fails', async () => {
    const world = await platformWorld();
    const rider = await world.connected(platform);
    world.advance(7 * HOUR);
    const lift = world.answer(CALLS.token, 503);
    expect(await sync(rider)).toMatchObject({ status: 'connected', problem: expect.any(String) });
    lift();

    await world.server.close();
    const wrong = await world.addServer({ [`${platform.toUpperCase()}_CLIENT_SECRET`]: 'wrong' });
    expect(await sync(rider.on(wrong))).toMatchObject({
      status: 'connected',
      problem: expect.any(String),
    });
  });
});
