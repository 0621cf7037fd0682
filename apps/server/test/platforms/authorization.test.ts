import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { LIMITS } from '../../src/http/rate-limits';
import { approve, authorize, connect } from './browser';
import {
  ATHLETE,
  CALLS,
  connectionsOf,
  DAY,
  MINUTE,
  platformWorld,
  routesOf,
  settled,
  sync,
} from './harness';

const START = '/connections/strava/start';
const EXPIRED = 'cyclingweathergear://authorized?error=expired';
const device = () => ({ deviceId: randomUUID(), timeZone: 'UTC' });
const linkFrom = async (client, callback) => (await client.get(callback)).headers.get('location');

test('a state works once, for 10 minutes, and on its own platform', async () => {
  const world = await platformWorld();
  const rider = await world.signIn();
  const callback = async () => approve((await rider.post(START)).body.url);
  const [first, second] = [await callback(), await callback()];
  world.advance(10 * MINUTE - 1);
  expect(await linkFrom(rider, first.replace('strava', 'komoot'))).toBe(EXPIRED);
  expect(await linkFrom(rider, first)).toMatch(/^cyclingweathergear:\/\/authorized\?code=[\w-]+$/);
  expect(await linkFrom(rider, first)).toBe(EXPIRED);
  world.advance(1);
  expect(await linkFrom(rider, second)).toBe(EXPIRED);
});

test('a callback that makes no sense leads only to a fixed link', async () => {
  const { server } = await platformWorld();
  const callback = '/connections/strava/callback';
  expect(await linkFrom(server, `${callback}/app?code=x&state=%00`)).toBe(EXPIRED);
  expect(await linkFrom(server, `${callback}/web?error=<b>`)).toBe(
    'https://rides.example/app/authorized?error=failed',
  );
  for (const other of ['apple', 'cobweb'])
    expect((await server.get(`${callback}/${other}`)).status).toBe(404);
});

test('a code works for 2 minutes', async () => {
  const world = await platformWorld();
  const rider = await world.signIn();
  const [first, second] = [await authorize(rider, START), await authorize(rider, START)];
  const redeem = async (approval) => (await rider.post('/connections/redeem', approval)).status;
  world.advance(2 * MINUTE - 1);
  expect(await redeem(first)).toBe(200);
  world.advance(1);
  expect(await redeem(second)).toBe(422);

  world.advance(DAY);
  await world.addServer();
  expect(await world.rows('authorizations')).toEqual([]);
});

test('a forwarded link connects no one and signs no one in', async () => {
  const world = await platformWorld();
  const [sender, receiver] = [await world.signIn(), await world.signIn()];
  const { verifier } = (await receiver.post(START)).body;
  const signInStart = '/auth/platforms/strava/start';
  const attempts = [
    receiver.post('/connections/redeem', { ...(await authorize(sender, START)), verifier }),
    receiver.post('/connections/redeem', await authorize(sender, START)),
    receiver.post('/connections/redeem', await authorize(sender, signInStart)),
    sender.post('/auth/platforms/redeem', { ...(await authorize(sender, START)), ...device() }),
    sender.post('/auth/platforms/redeem', {
      ...(await authorize(sender, signInStart)),
      ...device(),
      verifier,
    }),
  ];
  expect((await Promise.all(attempts)).map(({ status }) => status)).toEqual(Array(5).fill(422));
  expect(world.count(CALLS.token)).toBe(0);
});

test("a platform's refusal of the code is never our 401", async () => {
  const world = await platformWorld();
  const rider = await world.signIn();
  world.answer(CALLS.token, 401);
  expect(await connect(rider, 'komoot')).toMatchObject({
    status: 503,
    body: { error: { message: 'Komoot did not finish connecting. Try again in a moment.' } },
  });
});

test('platform sign-in makes one account per platform and athlete, and syncs it', async () => {
  const world = await platformWorld();
  const [phone, tablet] = await Promise.all([
    world.signInWith('strava'),
    world.signInWith('strava'),
  ]);
  expect(phone.user).toMatchObject({ id: tablet.user.id, email: null, plan: 'free' });
  await settled(phone);
  expect(await routesOf(phone)).toHaveLength(3);
  await world.signInWith('komoot');
  await world.signInWith('strava', '8');
  expect(await world.rows('users')).toHaveLength(3);
});

test('platform sign-in opens the account that connected the athlete', async () => {
  const world = await platformWorld();
  const rider = await world.connected('intervals');
  expect((await world.signInWith('intervals')).user).toEqual(rider.user);
});

test("an athlete tied to another account is refused, and that account's connection lives on", async () => {
  const world = await platformWorld();
  const owner = await world.connected('strava');
  const rider = await world.signIn();
  await connect(rider, 'strava', { athlete: '8' });
  const { status, body } = await connect(rider, 'strava', { athlete: ATHLETE });
  expect(status).toBe(409);
  expect(body.error.message).toContain('belongs to another account');
  expect(await sync(owner)).toMatchObject({ status: 'connected', problem: null });
  expect(await sync(rider)).toMatchObject({ externalAthleteId: '8', problem: null });
});

test('reconnecting an expired connection mends it', async () => {
  const world = await platformWorld();
  const rider = await world.connected('komoot');
  world.states.komoot.revoke(world.liveTokens('komoot')[0].access);
  const { id, status } = await sync(rider);
  expect(status).toBe('expired');
  await connect(rider, 'komoot', { athlete: ATHLETE });
  expect(await settled(rider)).toMatchObject({ id, status: 'connected', problem: null });
  expect(await routesOf(rider)).toHaveLength(3);
});

test('connecting another athlete revokes the former one and keeps their routes', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  world.athlete('strava', '8').routes = [];
  await connect(rider, 'strava', { athlete: '8' });
  expect(await settled(rider)).toMatchObject({ externalAthleteId: '8' });
  expect(await routesOf(rider)).toHaveLength(3);
  await world.addServer();
  expect(world.liveTokens('strava')).toEqual([]);
});

test('calls need a token, a known platform and a choice about the routes', async () => {
  const world = await platformWorld();
  const { server } = world;
  const anonymous = [
    server.get('/connections'),
    server.post(START),
    server.post('/connections/redeem'),
    server.post('/sync'),
    server.get('/account/ways-in'),
    server.delete('/account/ways-in/strava/7'),
    server.delete('/connections/strava?routes=keep'),
  ];
  expect((await Promise.all(anonymous)).map(({ status }) => status)).toEqual(Array(7).fill(401));

  const rider = await world.connected('strava');
  expect((await rider.post('/connections/garmin/start')).status).toBe(404);
  expect((await rider.delete('/connections/garmin?routes=keep')).status).toBe(404);
  expect((await rider.post(START, { returnTo: 'https://elsewhere.example' })).status).toBe(422);
  expect((await rider.delete('/connections/strava')).status).toBe(422);
  expect(await connectionsOf(rider)).toHaveLength(1);
});

test.each([
  ['/auth/platforms/strava/start', LIMITS.authorize.points],
  ['/sync', LIMITS.sync.points],
])('%s is limited to %i calls an hour', async (path, limit) => {
  const rider = await (await platformWorld()).signIn();
  for (let call = 0; call < limit; call++) expect((await rider.post(path)).status).toBe(200);
  expect((await rider.post(path)).status).toBe(429);
});
