import { expect, test } from 'vitest';
import { importRoute } from '../support/rides';
import { connect } from './browser';
import {
  ATHLETE,
  CALLS,
  HOUR,
  MINUTE,
  namesOf,
  platformWorld,
  ride,
  route,
  routesOf,
  settled,
  sync,
} from './harness';

const RIDER_TABLES = ['routes', 'route_tracks', 'route_versions', 'activities'];
const rowsIn = async (world, tables) => (await Promise.all(tables.map(world.rows))).flat();

test('kept routes stay, and reconnecting takes them up again without duplicates', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava', { rides: [ride(1)] });
  const before = await routesOf(rider);
  const { body } = await rider.delete('/connections/strava?routes=keep');
  expect(body).toMatchObject({ connections: [], averageSpeedKmh: null });
  expect(await routesOf(rider)).toEqual(before.map((kept) => ({ ...kept, connectionId: null })));

  await connect(rider, 'strava', { athlete: ATHLETE });
  const { id: connectionId } = await settled(rider);
  expect(await routesOf(rider)).toEqual(before.map((kept) => ({ ...kept, connectionId })));
});

test("deleting the routes takes only that platform's, and only this rider's", async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  const other = await world.signInWith('strava', '8');
  await importRoute(rider);
  await connect(rider, 'intervals');
  await Promise.all([settled(rider), settled(other)]);
  await rider.delete('/connections/strava?routes=delete');
  expect(await namesOf(rider)).toEqual(['Endurance flats', 'Test route', 'Threshold climb']);
  expect(await routesOf(other)).toHaveLength(3);
});

test('kept routes that have gone or turned private leave at the next sync', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  await rider.delete('/connections/strava?routes=keep');
  world.athlete('strava').routes = [route(1, { visibility: 'private' }), route(3)];
  await connect(rider, 'strava', { athlete: ATHLETE, private: '' });
  await settled(rider);
  expect(await namesOf(rider)).toEqual(['Route 3']);
  expect(world.count(CALLS.geometry)).toBe(3);
});

test("two athletes' routes never mix, even under the same ids", async () => {
  const world = await platformWorld();
  const rider = await world.connected('komoot');
  const [dismissed, ...kept] = await routesOf(rider);
  await rider.delete(`/routes/${dismissed.id}`);
  await rider.delete('/connections/komoot?routes=keep');

  world.athlete('komoot', '8').routes = [2, 3].map((n) => route(n, { name: `Other ${n}` }));
  await connect(rider, 'komoot', { athlete: '8' });
  await settled(rider);
  expect(await namesOf(rider)).toEqual(['Other 2', 'Other 3', 'Route 1', 'Route 2']);
  for (let tries = 0; tries < 2; tries++) {
    expect((await rider.delete('/connections/komoot?routes=delete')).status).toBe(200);
    expect(await routesOf(rider)).toEqual(kept.map((it) => ({ ...it, connectionId: null })));
  }

  world.athlete('komoot').routes.shift();
  await connect(rider, 'komoot', { athlete: ATHLETE });
  await settled(rider);
  expect(await routesOf(rider)).toMatchObject([{ id: kept[0].id, name: 'Route 2' }]);
});

test('deleted routes come back on reconnecting, also those that the rider had dismissed', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  await rider.delete(`/routes/${(await routesOf(rider))[0].id}`);
  await rider.delete('/connections/strava?routes=delete');
  await connect(rider, 'strava', { athlete: ATHLETE });
  await settled(rider);
  expect(await routesOf(rider)).toHaveLength(3);
});

test.each(['/connections/strava?routes=delete', '/account'])(
  'a sync in flight brings nothing back after DELETE %s',
  async (path) => {
    const world = await platformWorld();
    world.answer(CALLS.revoke, 503);
    const fetching = world.hold(/0002\/export_gpx/);
    const rider = await world.signIn();
    const connecting = connect(rider, 'strava', { athlete: ATHLETE });
    await fetching.reached;
    expect((await rider.delete(path)).status).toBeLessThan(300);
    fetching.release();
    await connecting;
    await world.server.close();
    expect(await rowsIn(world, RIDER_TABLES)).toEqual([]);
    expect(world.count(CALLS.geometry)).toBe(2);
  },
);

test('tokens from a refresh that a disconnect overtook are revoked too', async () => {
  const world = await platformWorld();
  const rider = await world.connected('komoot');
  world.advance(HOUR);
  const refreshing = world.hold(CALLS.token);
  const syncing = rider.post('/sync');
  await refreshing.reached;
  // As if the old token had died just before its revocation arrived.
  const lift = world.answer(CALLS.revoke, () => (lift(), new Response()));
  await rider.delete('/connections/komoot?routes=keep');
  refreshing.release();
  await syncing;
  expect(world.count(CALLS.revoke)).toBe(2);
  expect(world.liveTokens('komoot')).toEqual([]);
});

test('deleting the account revokes, and retries with nothing stored that names the rider', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava', { rides: [ride(1)] });
  await connect(rider, 'intervals', { athlete: '987654321' });
  await rider.post('/connections/komoot/start');
  const lift = world.answer(/disconnect-app/, 503);
  expect((await rider.delete('/account')).status).toBe(204);
  expect(world.liveTokens('strava')).toEqual([]);
  expect(
    await rowsIn(world, [
      ...RIDER_TABLES,
      'connections',
      'ways_in',
      'users',
      'sessions',
      'authorizations',
    ]),
  ).toEqual([]);
  const waiting = await world.rows('revocations');
  expect(waiting).toHaveLength(1);
  expect(JSON.stringify(waiting)).not.toMatch(new RegExp(`987654321|${rider.user.id}`));

  lift();
  world.advance(MINUTE - 1);
  await world.addServer();
  expect(world.states.intervals.issuedTo('987654321')).toHaveLength(1);
  world.advance(1);
  await world.addServer();
  expect(world.states.intervals.issuedTo('987654321')).toEqual([]);
  expect(await world.rows('revocations')).toEqual([]);
});

test('a revocation that keeps failing is dropped after 28 days', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  world.answer(CALLS.revoke, 503);
  await rider.delete('/account');
  for (const [hours, left] of [
    [28 * 24 - 6, 1],
    [6, 0],
  ]) {
    world.advance(hours * HOUR);
    await world.addServer();
    expect(await world.rows('revocations')).toHaveLength(left);
  }
});

test('reconnecting calls off a revocation that would end the new connection', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  const lift = world.answer(CALLS.revoke, 503);
  await rider.delete('/connections/strava?routes=keep');
  lift();
  await connect(rider, 'strava', { athlete: ATHLETE });
  await settled(rider);
  world.advance(HOUR);
  await world.addServer();
  expect(await sync(rider)).toMatchObject({ status: 'connected', problem: null });
});
