import { expect, test } from 'vitest';
import { importRoute } from '../support/rides';
import { connect } from './browser';
import {
  ATHLETE,
  CALLS,
  connectionsOf,
  HOUR,
  MINUTE,
  namesOf,
  platformWorld,
  ride,
  routesOf,
  settled,
  sync,
} from './harness';

const RIDER_TABLES = ['routes', 'route_tracks', 'route_versions', 'activities', 'connections'];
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

test('a rider who disconnects their only way to sign in can still sign in with it', async () => {
  const world = await platformWorld();
  const rider = await world.signInWith('strava');
  await rider.delete('/connections/strava?routes=delete');
  expect(world.liveTokens('strava')).toEqual([]);
  await sync(rider);
  expect(await connectionsOf(rider)).toEqual([]);

  expect((await connect(rider, 'strava', { athlete: '8' })).status).toBe(409);
  expect(world.states.strava.issuedTo('8')).toEqual([]);
  expect((await world.signInWith('strava')).user.id).toBe(rider.user.id);
  expect(await settled(rider)).toMatchObject({ status: 'connected' });
});

test('with another way to sign in, a disconnected athlete no longer opens the account', async () => {
  const world = await platformWorld();
  const byPassword = await world.connected('strava');
  const byKomoot = await world.signInWith('komoot');
  await connect(byKomoot, 'intervals', { athlete: ATHLETE });
  for (const [rider, platform] of [
    [byPassword, 'strava'],
    [byKomoot, 'intervals'],
  ]) {
    await rider.delete(`/connections/${platform}?routes=keep`);
    expect((await world.signInWith(platform)).user.id).not.toBe(rider.user.id);
  }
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
  expect(await rowsIn(world, [...RIDER_TABLES, 'users', 'sessions', 'authorizations'])).toEqual([]);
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
