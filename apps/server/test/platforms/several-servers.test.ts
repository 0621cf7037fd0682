import { expect, onTestFinished, test, vi } from 'vitest';
import { LEASE_MS } from '../../src/platforms/sync/lease';
import { UPKEEP_MS } from '../../src/platforms/upkeep';
import { connect } from './browser';
import {
  ATHLETE,
  CALLS,
  connectionsOf,
  HOUR,
  platformWorld,
  route,
  routes,
  routesOf,
  settled,
  sync,
  until,
} from './harness';

test.each(['strava', 'komoot'])(
  'two servers refresh a %s token once, and run one sync',
  async (platform) => {
    const world = await platformWorld();
    const rider = await world.connected(platform);
    const elsewhere = rider.on(await world.addServer());
    const rideLists = world.count(CALLS.rideList);
    world.athlete(platform).routes.push(route(4));
    world.advance(7 * HOUR);

    const refreshing = world.hold(CALLS.token);
    const answers = await Promise.all(
      [rider, elsewhere, rider, elsewhere].map((client) => client.post('/sync')),
    );
    for (const { body } of answers)
      expect(body.connections[0].progress).toEqual({ done: 0, total: null });
    refreshing.release();

    expect(await settled(elsewhere)).toMatchObject({ status: 'connected', problem: null });
    expect(world.count(CALLS.token)).toBe(2);
    expect(world.count(CALLS.rideList)).toBe(2 * rideLists);
    expect(await routesOf(rider)).toHaveLength(4);
  },
);

test('a server takes over a sync whose lease has run out, and the old holder stops', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava', { routes: [] });
  const elsewhere = rider.on(await world.addServer());
  world.athlete('strava').routes = routes(3);
  const stalled = world.hold(/0002\/export_gpx/);
  const syncing = rider.post('/sync');
  await stalled.reached;

  world.advance(LEASE_MS - 1);
  expect((await elsewhere.post('/sync')).body.connections[0].progress).toEqual({
    done: 1,
    total: 3,
  });
  world.advance(1);
  expect((await connectionsOf(elsewhere))[0].progress).toBeNull();
  world.athlete('strava').routes[1].name = 'Renamed since';
  expect(await sync(elsewhere, { ifDue: true })).toMatchObject({ lastSyncAt: world.now() });

  stalled.release();
  await syncing;
  expect((await routesOf(rider)).map(({ name }) => name)).toEqual([
    'Route 3',
    'Renamed since',
    'Route 1',
  ]);
  expect(world.count(CALLS.geometry)).toBe(4);
});

test('a shutdown stops a sync, and the next server to start resumes it unasked', async () => {
  const world = await platformWorld();
  const rider = await world.connected('ridewithgps', { routes: [] });
  world.athlete('ridewithgps').routes = routes(3);
  const stalled = world.hold(/48000002\.json/);
  await rider.post('/sync');
  await stalled.reached;
  await world.server.close();

  const later = rider.on(await world.addServer());
  expect((await settled(later)).problem).toBeNull();
  expect(await routesOf(later)).toHaveLength(3);
  expect(world.count(CALLS.geometry)).toBe(4);
});

test('a shutdown waits for a refresh, so that the new tokens are not lost', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  world.advance(7 * HOUR);
  const refreshing = world.hold(CALLS.token);
  await rider.post('/sync');
  const closing = world.server.close();
  setTimeout(refreshing.release, 300);
  await closing;
  const later = rider.on(await world.addServer());
  expect(await settled(later)).toMatchObject({ status: 'connected', lastSyncAt: world.now() });
});

test('a running server resumes a rate-limited sync unasked', async () => {
  const timers = vi.spyOn(globalThis, 'setInterval');
  onTestFinished(() => timers.mockRestore());
  const world = await platformWorld();
  const lift = world.answer(CALLS.geometry, 429);
  const rider = await world.connected('intervals');
  lift();
  world.advance(HOUR);
  for (const [tick, everyMs] of timers.mock.calls) if (everyMs === UPKEEP_MS) tick();
  await until(async () => (await routesOf(rider)).length).toBe(3);
});

test('a server with another key marks the connection expired', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  const rekeyed = rider.on(await world.addServer({ SECRET_KEY: 'ab'.repeat(32) }));
  expect((await sync(rekeyed)).status).toBe('expired');
});

test('after a restart the demo asks to reconnect, and makes no duplicates', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  await world.server.close();
  const inDemo = rider.on(await world.addServer({}, true));
  expect((await sync(inDemo)).status).toBe('expired');
  await connect(inDemo, 'strava', { athlete: ATHLETE });
  expect((await settled(inDemo)).status).toBe('connected');
  expect(await routesOf(inDemo)).toHaveLength(3);
  // The settings named this test's stand-in, but the demo used its own.
  expect(world.count(CALLS.token)).toBe(1);
});
