import { needsReconnect } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { importRoute } from '../support/rides';
import { connect } from './browser';
import {
  ATHLETE,
  CALLS,
  connectionsOf,
  DAY,
  MINUTE,
  namesOf,
  platformWorld,
  ride,
  route,
  routesOf,
  settled,
  sync,
  until,
} from './harness';

const SUBSCRIPTIONS = /push_subscriptions/;
const EVENT = {
  object_type: 'athlete',
  aspect_type: 'update',
  owner_id: Number(ATHLETE),
  updates: { authorized: 'false' },
};

async function subscribedWorld(data = {}) {
  const world = await platformWorld();
  const rider = await world.connected('strava', { rides: [ride(1)], ...data });
  await until(() => world.states.strava.subscription).not.toBeNull();
  const path = new URL(world.states.strava.subscription.callback_url).pathname;
  const status = async () =>
    (await connectionsOf(rider)).find((it) => it.platform === 'strava')?.status;
  /** A new server's start takes up every check that is due. */
  const checked = async () => {
    await world.addServer();
    await until(async () => (await world.rows('connections')).some((it) => it.lease_id)).toBe(
      false,
    );
  };
  return { ...world, rider, path, status, checked };
}

const forecast = (world, rider, { id: routeId }) =>
  rider.post('/forecasts', { routeId, startAt: world.now(), effort: 'easy', direction: 'forward' });

test('revoking on Strava deletes all that came from it, and nothing else', async () => {
  const world = await subscribedWorld({
    routes: [1, 2].map((serial) => route(serial, { name: `Secret lane ${serial}` })),
  });
  const { rider } = world;
  const synced = await routesOf(rider);
  const { body: spared } = await forecast(world, rider, await importRoute(rider));
  for (const each of synced) expect((await forecast(world, rider, each)).status).toBe(201);
  await rider.delete(`/routes/${synced[0].id}`);
  const other = await world.connected('strava', {}, { athlete: '8' });
  await forecast(world, other, (await routesOf(other))[0]);

  expect(await (await world.revokeOnStrava()).json()).toEqual({ delivered: true });
  await until(world.status).toBe('revoked');
  const [connection] = await connectionsOf(rider);
  expect(needsReconnect(connection)).toBe(true);
  expect(connection.problem).toContain('were deleted');
  expect(await namesOf(rider)).toEqual(['Test route']);
  expect((await rider.get('/forecasts')).body.forecasts).toEqual([spared]);
  expect((await other.get('/forecasts')).body.forecasts).toHaveLength(1);
  expect(await routesOf(other)).toHaveLength(3);

  const tables = await world.db.introspection.getTables();
  const everything = JSON.stringify(await Promise.all(tables.map(({ name }) => world.rows(name))));
  for (const trace of ['Secret lane', '15000000001', ...synced.map(({ id }) => id)]) {
    expect(everything).not.toContain(trace);
  }
});

test('the account outlives a revocation: signing in again brings the routes back', async () => {
  const world = await subscribedWorld();
  await world.revokeOnStrava();
  await until(world.status).toBe('revoked');
  expect((await world.signInWith('strava')).user.id).toBe(world.rider.user.id);
  expect(await settled(world.rider)).toMatchObject({ status: 'connected', problem: null });
  expect(await routesOf(world.rider)).toHaveLength(3);
  expect(await world.rows('activities')).toHaveLength(1);
});

test('a disconnect clears the notice of a revocation', async () => {
  const world = await subscribedWorld();
  await world.revokeOnStrava();
  await until(world.status).toBe('revoked');
  await world.rider.delete('/connections/strava?routes=keep');
  expect(await connectionsOf(world.rider)).toEqual([]);
});

test('a revocation is acted on when a sync met it first', async () => {
  const world = await subscribedWorld();
  world.states.strava.revokeAthlete(ATHLETE);
  expect((await sync(world.rider)).status).toBe('expired');
  await world.revokeOnStrava();
  await until(world.status).toBe('revoked');
});

test('untrue events delete nothing, spend no read, and are checked once in 15 minutes', async () => {
  const world = await subscribedWorld();
  const [before, reads] = [await connectionsOf(world.rider), world.count(CALLS.stravaRead)];
  const checks = () => world.count(CALLS.token) - 1;
  await world.server.post(world.path, EVENT);
  await until(checks).toBe(1);
  for (let sent = 0; sent < 20; sent++) {
    expect((await world.server.post(world.path, EVENT)).status).toBe(200);
  }
  for (const [wait, expected] of [
    [15 * MINUTE - 1, 1],
    [1, 2],
    [15 * MINUTE, 2],
  ]) {
    world.advance(wait);
    await world.checked();
    expect(checks()).toBe(expected);
  }
  expect([await connectionsOf(world.rider), world.count(CALLS.stravaRead)]).toEqual([
    before,
    reads,
  ]);
  expect((await sync(world.rider)).problem).toBeNull();
  expect(await routesOf(world.rider)).toHaveLength(3);
});

test('a true event is not lost behind an untrue one that is being checked', async () => {
  const world = await subscribedWorld();
  const checking = world.hold(CALLS.token);
  await world.server.post(world.path, EVENT);
  await checking.reached;
  await world.server.post(world.path, EVENT);
  expect((await connectionsOf(world.rider))[0].progress).toBeNull();
  checking.release();
  await world.checked();
  world.states.strava.revokeAthlete(ATHLETE);
  world.advance(15 * MINUTE);
  await world.checked();
  expect(await world.status()).toBe('revoked');
});

test('while Strava does not confirm, nothing is deleted and the question is kept', async () => {
  const world = await subscribedWorld();
  const lift = world.answer(CALLS.token, 503);
  await world.revokeOnStrava();
  await until(() => world.logs.join()).toContain('revocation unconfirmed');
  await world.checked();
  expect(await routesOf(world.rider)).toHaveLength(3);
  lift();
  world.advance(15 * MINUTE);
  await world.checked();
  expect(await world.status()).toBe('revoked');
});

test('the event that follows our own disconnect leaves kept routes, and a new connection', async () => {
  const world = await subscribedWorld();
  await world.rider.delete('/connections/strava?routes=keep');
  await world.server.post(world.path, EVENT);
  await world.checked();
  expect(await routesOf(world.rider)).toHaveLength(3);

  await connect(world.rider, 'strava', { athlete: ATHLETE });
  await world.server.post(world.path, EVENT);
  await world.checked();
  expect([await world.status(), (await routesOf(world.rider)).length]).toEqual(['connected', 3]);
});

test("another account's refused attempt to connect an athlete never looks like a revocation", async () => {
  const world = await subscribedWorld();
  const lift = world.answer(CALLS.routeList, 401);
  expect((await sync(world.rider)).status).toBe('expired');
  lift();
  expect((await connect(await world.signIn(), 'strava', { athlete: ATHLETE })).status).toBe(409);
  await world.server.post(world.path, EVENT);
  await world.checked();
  expect(await routesOf(world.rider)).toHaveLength(3);
});

test('other events, other athletes and other addresses cause no call', async () => {
  const world = await subscribedWorld();
  const { server, path } = world;
  const answers = await Promise.all([
    server.post(path, { ...EVENT, object_type: 'activity' }),
    server.post(path, { ...EVENT, updates: {} }),
    server.post(path, { ...EVENT, owner_id: 8 }),
    server.post(path, []),
    server.post(path, '{'),
    server.post(`${path}x`, EVENT),
    server.post(path.replace('strava', 'komoot'), EVENT),
  ]);
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 200, 200, 422, 404, 404]);
  await world.checked();
  expect(world.count(CALLS.token)).toBe(1);
});

test("Strava's check of a subscription is answered only with the right token", async () => {
  const { server, path } = await subscribedWorld();
  const ask = (token) =>
    server.get(`${path}?hub.mode=subscribe&hub.challenge=abc&hub.verify_token=${token}`);
  expect((await ask(path.split('/').at(-1))).body).toEqual({ 'hub.challenge': 'abc' });
  expect((await ask('guess')).status).toBe(404);
});

test('the server subscribes from the first connection on, and tries again after a failure', async () => {
  const world = await platformWorld();
  await world.connected('komoot');
  expect(world.count(SUBSCRIPTIONS)).toBe(0);
  const lift = world.answer(SUBSCRIPTIONS, 503);
  await world.connected('strava');
  await until(() => world.logs.join()).toContain('webhook not subscribed');
  lift();
  await world.signInWith('strava');
  expect(world.count(SUBSCRIPTIONS)).toBe(1);
  world.advance(15 * MINUTE);
  await world.signInWith('strava');
  await until(() => world.states.strava.subscription).not.toBeNull();
});

test("a subscription under a former key is replaced, and another server's is left", async () => {
  const world = await subscribedWorld();
  const { strava } = world.states;
  await world.addServer({ SECRET_KEY: 'ab'.repeat(32) });
  await until(() => strava.subscription?.callback_url.endsWith(world.path)).toBe(false);

  const foreign = { id: 1, callback_url: 'https://other.example/hook' };
  strava.subscription = foreign;
  world.advance(DAY);
  await world.signInWith('strava');
  await until(() => world.logs.join()).toContain('belongs to another address');
  expect(strava.subscription).toBe(foreign);
});

test('Strava alone asks for a credit', async () => {
  const { platforms } = (await (await platformWorld()).server.get('/platforms')).body;
  expect(platforms.map(({ credit }) => credit)).toEqual(['Powered by Strava', null, null, null]);
});
