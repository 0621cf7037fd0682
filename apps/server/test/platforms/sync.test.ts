import { expect, test } from 'vitest';
import { LIMITS } from '../../src/http/rate-limits';
import { connect } from './browser';
import {
  ATHLETE,
  CALLS,
  connectionsOf,
  HOUR,
  namesOf,
  platformWorld,
  ride,
  route,
  routes,
  routesOf,
  settled,
  sync,
} from './harness';

const LATER = '2026-10-01T07:00:00Z';
const withSecrets = () => ({
  routes: [route(1), route(2, { visibility: 'private' })],
  rides: [ride(1), ride(2, { visibility: 'private', distanceM: 20_000 })],
});

test('acceptance check 11, private sync: a private route is not imported without the scope', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava', withSecrets(), { private: '' });
  expect(await sync(rider)).toMatchObject({ lastSyncAt: world.now(), problem: null });
  expect(await namesOf(rider)).toEqual(['Route 1']);
  expect(await world.rows('activities')).toHaveLength(1);

  // Nor when the platform would hand it over all the same.
  world.liveTokens('strava')[0].scopes.push('read_all', 'activity:read_all');
  await sync(rider);
  expect(await namesOf(rider)).toEqual(['Route 1']);
  expect(await world.rows('activities')).toHaveLength(1);
});

test('with the scope, a private route comes in for its owner only, and goes with the scope', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava', withSecrets());
  const [secret] = await routesOf(rider);
  expect(secret).toMatchObject({ visibility: 'private', externalId: '3300000000000000002' });
  const stranger = await world.signIn();
  expect((await stranger.get(`/routes/${secret.id}`)).status).toBe(404);
  expect((await stranger.get('/connections')).body).toMatchObject({
    connections: [],
    averageSpeedKmh: null,
  });

  await connect(rider, 'strava', { athlete: ATHLETE, private: '' });
  await settled(rider);
  expect(await namesOf(rider)).toEqual(['Route 1']);
});

test('geometry is fetched only for a route that changed, which keeps its id', async () => {
  const world = await platformWorld();
  const rider = await world.connected('ridewithgps');
  const before = await routesOf(rider);
  const [first, second] = world.athlete('ridewithgps').routes;
  Object.assign(first, { name: 'Renamed', visibility: 'private' });
  Object.assign(second, { updatedAt: LATER, points: second.points.slice(0, 10) });
  await sync(rider);

  const now = await routesOf(rider);
  expect(world.count(CALLS.geometry)).toBe(4);
  expect(now.map(({ id }) => id)).toEqual(before.map(({ id }) => id));
  expect(now[2]).toMatchObject({ name: 'Renamed', visibility: 'private' });
  expect(now[1].distanceKm).toBeLessThan(before[1].distanceKm / 2);
});

test('a forecast follows a route that a sync has changed, even at the same distance', async () => {
  const world = await platformWorld();
  const rider = await world.connected('ridewithgps', { routes: routes(1) });
  const [{ id: routeId }] = await routesOf(rider);
  const plan = { routeId, startAt: world.now(), effort: 'easy', direction: 'forward' };
  const before = (await rider.post('/forecasts', plan)).body;
  const [remote] = world.athlete('ridewithgps').routes;
  Object.assign(remote, { updatedAt: LATER, points: remote.points.toReversed() });
  await sync(rider);

  const after = (await rider.post('/forecasts', plan)).body;
  expect(after.distanceKm).toBe(before.distanceKm);
  expect(after.outline).not.toEqual(before.outline);
});

test('a route gone from the platform is soft-deleted with no geometry, and can return', async () => {
  const world = await platformWorld();
  const rider = await world.connected('komoot', { routes: routes(1) });
  const [{ id }] = await routesOf(rider);
  world.athlete('komoot').routes = [];
  await sync(rider);
  expect((await rider.get(`/routes/${id}`)).status).toBe(404);
  expect(await world.rows('routes')).toMatchObject([{ id, name: '', deleted_at: world.now() }]);
  expect([...(await world.rows('route_tracks')), ...(await world.rows('route_layouts'))]).toEqual(
    [],
  );

  world.athlete('komoot').routes = routes(1);
  await sync(rider);
  expect((await rider.get(`/routes/${id}`)).body.name).toBe('Route 1');
});

test('a synced route that the rider deletes stays away, though edited or reconnected', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava', { routes: routes(1) });
  const [{ id }] = await routesOf(rider);
  world.athlete('strava').routes[0].updatedAt = LATER;
  const fetching = world.hold(CALLS.geometry);
  const syncing = sync(rider);
  await fetching.reached;
  expect((await rider.delete(`/routes/${id}`)).status).toBe(204);
  fetching.release();
  await syncing;
  expect(await routesOf(rider)).toEqual([]);

  await rider.delete('/connections/strava?routes=keep');
  await connect(rider, 'strava', { athlete: ATHLETE });
  expect((await settled(rider)).problem).toBeNull();
  expect(await routesOf(rider)).toEqual([]);
  expect(await world.rows('route_tracks')).toEqual([]);
});

test('routes that are locked or no ride are left out, counted, and do not stop the sync', async () => {
  const world = await platformWorld();
  world.answer(/1200000001\/coordinates/, 403);
  const rider = await world.connected('komoot', {
    routes: [route(1), route(2, { points: [[47, 8, 0]] }), route(3)],
  });
  const finished = {
    lastSyncAt: world.now(),
    problem: expect.stringContaining('2 routes were left out'),
    unfinished: null,
  };
  expect(await settled(rider)).toMatchObject(finished);
  expect(await sync(rider)).toMatchObject(finished);
  expect(await namesOf(rider)).toEqual(['Route 3']);
  expect(world.count(/1200000002\/coordinates/)).toBe(1);
});

test('an unreadable item lets the rest in, but nothing be deleted', async () => {
  const world = await platformWorld();
  const rider = await world.connected('komoot', { routes: routes(1) });
  world.athlete('komoot').routes = [route(2, { sport: 'none' }), route(3), route(3)];
  expect((await sync(rider)).problem).toContain('Not everything');
  expect(await namesOf(rider)).toEqual(['Route 1', 'Route 3']);
});

test('one failing platform does not stop another', async () => {
  const world = await platformWorld();
  const rider = await world.connected('komoot', { routes: [] });
  await connect(rider, 'strava', { athlete: ATHLETE });
  await settled(rider);
  world.answer(/\/komoot\//, 503);
  world.athlete('strava').routes = routes(1);
  await sync(rider);
  expect((await connectionsOf(rider)).map(({ problem }) => problem)).toEqual([
    expect.stringContaining('Komoot'),
    null,
  ]);
  expect(await namesOf(rider)).toEqual(['Route 1']);
});

test('a sync is due 6 hours after the last', async () => {
  const world = await platformWorld();
  const rider = await world.connected('intervals');
  const first = world.now();
  world.advance(6 * HOUR - 1);
  expect((await sync(rider, { ifDue: true })).lastSyncAt).toBe(first);
  world.advance(1);
  expect((await sync(rider, { ifDue: true })).lastSyncAt).toBe(world.now());
});

test('asking for a sync when none is due counts toward no limit, and a due one does', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  const reads = world.count(CALLS.stravaRead);
  const ask = async (ifDue) => (await rider.post('/sync', { ifDue })).status;
  for (let call = 0; call <= LIMITS.sync.points; call++) expect(await ask(true)).toBe(200);
  expect(world.count(CALLS.stravaRead)).toBe(reads);

  world.answer(CALLS.routeList, 429);
  for (let call = 0; call < LIMITS.sync.points; call++) expect(await ask(false)).toBe(200);
  expect([await ask(false), await ask(true)]).toEqual([429, 200]);
  world.advance(HOUR);
  expect(await ask(true)).toBe(429);
});

test('a first sync of 500 routes answers before it ends, and shows its progress', async () => {
  const world = await platformWorld();
  world.athlete('strava').routes = routes(500);
  const rider = await world.signIn();
  const halfway = world.hold(/0000251\/export_gpx/);
  const { body } = await connect(rider, 'strava', { athlete: ATHLETE });
  expect(body.connections[0].progress).not.toBeNull();
  await halfway.reached;
  expect((await rider.post('/sync')).body.connections[0].progress).toEqual({
    done: 250,
    total: 500,
  });
  halfway.release();
  expect(await settled(rider)).toMatchObject({ lastSyncAt: world.now(), problem: null });
  expect(await routesOf(rider)).toHaveLength(500);
});

test.each([
  [{ distanceM: 3000 }, 3],
  [{ distanceM: 2990 }, null],
  [{ distanceM: 70_000 }, 70],
  [{ distanceM: 70_010 }, null],
  [{ movingS: 0 }, null],
])('a ride of %o gives an average speed of %s', async (changes, speed) => {
  const world = await platformWorld();
  const rider = await world.connected('komoot', { routes: [], rides: [ride(1, changes)] });
  expect((await rider.get('/connections')).body.averageSpeedKmh).toBe(speed);
});

test("Strava's 401 for a missing scope does not expire the connection", async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  world.liveTokens('strava')[0].scopes = ['read'];
  expect(await sync(rider)).toMatchObject({
    status: 'connected',
    refused: true,
    problem: expect.stringContaining('refused access'),
  });
});

test("Strava's daily limit pauses the sync until midnight UTC", async () => {
  const world = await platformWorld();
  const headers = {
    'X-ReadRateLimit-Limit': '100,1000',
    'X-ReadRateLimit-Usage': '5,1001',
    Date: world.now(),
  };
  world.answer(CALLS.routeList, () => Response.json({}, { status: 429, headers }));
  await world.connected('strava');
  expect(await world.rows('connections')).toMatchObject([
    { resume_at: '2027-01-07T00:00:00.000Z' },
  ]);
});

test('an intervals.icu route has no heights when its latest ride has no file', async () => {
  const world = await platformWorld();
  const rider = await world.connected('intervals', { routes: routes(1), rides: [] });
  expect(await routesOf(rider)).toMatchObject([
    { hasElevation: false, distanceKm: expect.closeTo(3, 1) },
  ]);
});

test("the times of a Komoot tour's points leave a train ride out of its length", async () => {
  const world = await platformWorld();
  // 10 km at 20 km/h, then 30 km in one step of 18 seconds, then 10 km more.
  const items = Array.from({ length: 202 }, (_, at) => {
    const km = at / 10 + (at > 100 ? 29.9 : 0);
    return { lat: 47 + km / 111.2, lng: 8, alt: 400, t: at * 18_000 };
  });
  world.answer(CALLS.geometry, () => Response.json({ items }));
  const rider = await world.connected('komoot', { routes: routes(1) });
  expect(await routesOf(rider)).toMatchObject([{ distanceKm: expect.closeTo(20, 0) }]);
});
