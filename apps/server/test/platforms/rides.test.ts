import { describe, expect, test } from 'vitest';
import { ADAPTERS } from '../../src/platforms/adapters';
import { connect } from './browser';
import { ATHLETE, CALLS, DAY, MINUTE, platformWorld, ride, settled, sync } from './harness';

const ago = (world, ms) => new Date(Date.parse(world.now()) - ms).toISOString();
const history = (world, count, changes = {}) =>
  Array.from({ length: count }, (_, at) =>
    ride(at + 1, { startedAt: ago(world, (30 + at) * DAY), ...changes }),
  );
const stored = async (world) => (await world.rows('activities')).length;

describe.each(ADAPTERS.map(({ id }) => id))('rides from %s', (platform) => {
  test('a later sync reads only the last weeks, and the whole history after 7 days', async () => {
    const world = await platformWorld();
    world.states[platform].maxPageSize = 4;
    const rider = await world.connected(platform, { routes: [], rides: history(world, 40) });
    const { rides } = world.athlete(platform);
    world.advance(7 * DAY - 1);
    rides.splice(0, 2);
    rides.push(
      ride(100, { startedAt: world.now() }),
      ride(101, { startedAt: ago(world, 400 * DAY) }),
    );
    const before = world.count(CALLS.rideList);
    expect((await sync(rider)).problem).toBeNull();
    expect(world.count(CALLS.rideList) - before).toBeLessThanOrEqual(2);
    expect(await stored(world)).toBe(41);

    rides.splice(0, 5);
    world.advance(1);
    await sync(rider);
    expect(await stored(world)).toBe(35);
  });

  test('a ride of the last 14 days is added late, mended or deleted at the next sync', async () => {
    const world = await platformWorld();
    world.states[platform].maxPageSize = 1;
    const [inside, outside] = [ago(world, 14 * DAY - MINUTE), ago(world, 14 * DAY + MINUTE)];
    const rides = [ride(1), ride(2, { startedAt: inside }), ride(3, { startedAt: outside })];
    const rider = await world.connected(platform, { routes: [], rides });
    world.athlete(platform).rides = [
      ride(1, { movingS: 7200 }),
      ride(4, { startedAt: inside, movingS: 1800 }),
    ];
    await sync(rider);
    const minutes = (await world.rows('activities')).map((row) => row.duration_min);
    expect(minutes.sort((a, b) => a - b)).toEqual([30, 60, 120]);
  });
});

test('old private rides leave as soon as the scope does, and a like scope rereads nothing', async () => {
  const world = await platformWorld();
  const rides = history(world, 2, { visibility: 'private' });
  const rider = await world.connected('strava', { routes: [], rides });
  await world.signInWith('strava');
  await settled(rider);
  expect([await stored(world), world.count(/activities\?.*after=/)]).toEqual([2, 1]);

  await connect(rider, 'strava', { athlete: ATHLETE, private: '' });
  await settled(rider);
  expect(await stored(world)).toBe(0);
});

test('a history too long for one window of the allowance is read over several', async () => {
  const world = await platformWorld();
  Object.assign(world.states.strava, { maxPageSize: 1, readLimits: [20, 1000] });
  const rider = await world.connected('strava', { routes: [], rides: history(world, 30) });
  const finish = async () => {
    for (let window = 0; window < 2; window++) {
      expect((await settled(rider)).unfinished).toBe('paused');
      world.advance(15 * MINUTE);
      if (!(await sync(rider)).unfinished) break;
    }
    expect((await settled(rider)).problem).toBeNull();
  };
  await finish();
  expect([await stored(world), world.count(CALLS.rideList)]).toEqual([30, 31]);

  world.athlete('strava').rides.splice(5, 1);
  world.advance(7 * DAY);
  await sync(rider);
  expect(await stored(world)).toBe(30);
  await finish();
  expect(await stored(world)).toBe(29);
});
