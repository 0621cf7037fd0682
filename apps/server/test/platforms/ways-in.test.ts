import { waysInSchema } from '@cwg/contracts';
import { expect, test } from 'vitest';
import { clientFor } from '../support/client';
import { connect } from './browser';
import { ATHLETE, connectionsOf, platformWorld, routesOf, settled, sync } from './harness';

const WAYS = '/account/ways-in';
const waysOf = async (rider) => waysInSchema.parse((await rider.get(WAYS)).body);
const opens = async (world, ...athlete) => (await world.signInWith(...athlete)).user.id;

test('a platform still opens its account after a disconnect, whatever else does', async () => {
  const world = await platformWorld();
  const rider = await world.signInWith('strava');
  await connect(rider, 'komoot', { athlete: '9' });
  await settled(rider);
  await rider.delete('/connections/strava?routes=keep');
  expect(world.liveTokens('strava')).toEqual([]);
  await rider.post('/auth/signout');

  const again = await world.signInWith('strava');
  expect(again.user.id).toBe(rider.user.id);
  await settled(again);
  expect(await connectionsOf(again)).toMatchObject(Array(2).fill({ status: 'connected' }));
  expect(await routesOf(again)).toHaveLength(6);
});

test('the list holds the password and every athlete, connected or not', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  await connect(rider, 'komoot', { athlete: '9' });
  await rider.delete('/connections/strava?routes=delete');
  expect(await waysOf(rider)).toEqual({
    email: rider.login.email,
    platforms: [
      { platform: 'komoot', name: 'Komoot', athleteId: '9', connected: true, removable: true },
      { platform: 'strava', name: 'Strava', athleteId: '7', connected: false, removable: true },
    ],
  });
});

test('removing a way in disconnects it, keeps its routes and can be repeated', async () => {
  const world = await platformWorld();
  const rider = await world.connected('strava');
  const stranger = await world.signIn();
  await stranger.delete(`${WAYS}/strava/${ATHLETE}`);
  expect((await waysOf(rider)).platforms).toHaveLength(1);

  for (let tries = 0; tries < 2; tries++) {
    const answer = await rider.delete(`${WAYS}/strava/${ATHLETE}`);
    expect(answer).toMatchObject({ status: 200, body: { platforms: [] } });
  }
  expect([await connectionsOf(rider), world.liveTokens('strava')]).toEqual([[], []]);
  expect(await routesOf(rider)).toHaveLength(3);
  expect(await opens(world, 'strava')).not.toBe(rider.user.id);
});

test('the last way in stays, also when two are removed at once', async () => {
  const world = await platformWorld();
  const rider = await world.signInWith('strava');
  await connect(rider, 'komoot', { athlete: ATHLETE });
  const answers = await Promise.all(
    ['strava', 'komoot'].map((platform) => rider.delete(`${WAYS}/${platform}/${ATHLETE}`)),
  );
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
  const { email, platforms } = await waysOf(rider);
  expect([email, platforms]).toMatchObject([null, [{ connected: true, removable: false }]]);
  expect(await opens(world, platforms[0].platform)).toBe(rider.user.id);
});

test('a platform that is no longer set up does not count as another way in', async () => {
  const world = await platformWorld();
  const rider = await world.signInWith('strava');
  await connect(rider, 'komoot', { athlete: ATHLETE });
  const { url } = await world.addServer({ KOMOOT_CLIENT_ID: '', KOMOOT_CLIENT_SECRET: '' });
  const remove = (platform) => clientFor(url, rider.token).delete(`${WAYS}/${platform}/${ATHLETE}`);
  expect([(await remove('strava')).status, (await remove('komoot')).status]).toEqual([409, 200]);
});

test('an athlete who opens one account is connected to another only once removed there', async () => {
  const world = await platformWorld();
  const first = await world.connected('strava');
  await first.delete('/connections/strava?routes=keep');
  const second = await world.signIn();
  const { status, body } = await connect(second, 'strava', { athlete: ATHLETE });
  expect(status).toBe(409);
  expect(body.error.message).toContain('remove Strava as a way to sign in');
  expect([(await waysOf(second)).platforms, world.liveTokens('strava')]).toEqual([[], []]);

  await first.delete(`${WAYS}/strava/${ATHLETE}`);
  expect((await connect(second, 'strava', { athlete: ATHLETE })).status).toBe(200);
  expect(await opens(world, 'strava')).toBe(second.user.id);
});

test('a former athlete still signs in, and does not displace the connected one', async () => {
  const world = await platformWorld();
  const rider = await world.signInWith('strava');
  expect((await connect(rider, 'strava', { athlete: '8' })).status).toBe(200);
  expect(await opens(world, 'strava', '8')).toBe(rider.user.id);
  expect(await opens(world, 'strava')).toBe(rider.user.id);

  await world.addServer();
  expect(world.liveTokens('strava')).toEqual([]);
  expect(await sync(rider)).toMatchObject({ externalAthleteId: '8', problem: null });
  expect((await rider.delete(`${WAYS}/strava/${ATHLETE}`)).body.platforms).toMatchObject([
    { athleteId: '8', connected: true },
  ]);
});
