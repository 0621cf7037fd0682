import { expect, test } from 'vitest';
import {
  CALLS,
  HOUR,
  MINUTE,
  platformWorld,
  ride,
  routes,
  routesOf,
  settled,
  sync,
} from './harness';

async function limitedWorld(readLimits = [100, 1000]) {
  const world = await platformWorld();
  world.states.strava.readLimits = readLimits;
  return { ...world, reads: () => world.count(CALLS.stravaRead) };
}

/** An empty list, from a Strava that reports this much use. */
const reporting = (world, usage, headers = {}) =>
  world.answer(CALLS.stravaRead, () =>
    Response.json([], {
      headers: {
        Date: new Date(world.now()).toUTCString(),
        'X-ReadRateLimit-Limit': '100,1000',
        'X-ReadRateLimit-Usage': usage,
        ...headers,
      },
    }),
  );

test("one rider's endless pulls do not stall another", async () => {
  const world = await limitedWorld();
  const rides = Array.from({ length: 900 }, (_, at) =>
    ride(at, { startedAt: new Date(Date.parse(world.now()) - at * 40 * HOUR).toISOString() }),
  );
  const restless = await world.connected('strava', { rides });
  for (let pull = 0; pull < 13; pull++) expect((await sync(restless)).problem).toBeNull();
  for (let pull = 0; pull < 20; pull++) await sync(restless);
  expect(world.reads()).toBe(70);

  const other = await world.connected('strava', {}, { athlete: '8' });
  expect(await settled(other)).toMatchObject({ lastSyncAt: world.now(), problem: null });
});

test('a large import pauses short of the limit, and carries on at the quarter hour', async () => {
  const world = await limitedWorld();
  world.advance(10 * MINUTE);
  const rider = await world.connected('strava', { routes: routes(100) });
  expect([world.reads(), (await routesOf(rider)).length]).toEqual([70, 68]);
  world.advance(5 * MINUTE - 1);
  expect((await sync(rider)).unfinished).toBe('paused');

  world.advance(1);
  await world.addServer();
  expect((await settled(rider)).problem).toBeNull();
  expect([world.count(CALLS.geometry), (await routesOf(rider)).length]).toEqual([100, 100]);
});

test('a connection has a share of 30 reads a day, which the heavy use of others leaves it', async () => {
  const world = await limitedWorld([1000, 200]);
  await world.connected('strava', { routes: routes(150) }, { athlete: '8' });
  expect(world.reads()).toBe(140);
  const rider = await world.connected('strava', { routes: routes(40) });
  expect(world.reads()).toBe(170);
  world.advance(16 * HOUR - 1);
  await sync(rider);
  expect(world.reads()).toBe(170);

  world.advance(1);
  reporting(world, '0,900');
  expect((await sync(rider)).problem).toBeNull();
});

test('servers count against one allowance, and never pass it', async () => {
  const world = await limitedWorld([40, 1000]);
  const elsewhere = await world.addServer();
  const riders = [];
  for (const athlete of ['1', '2', '3', '4']) {
    riders.push(await world.connected('strava', { routes: [] }, { athlete }));
    world.athlete('strava', athlete).routes = routes(20);
  }
  await Promise.all(riders.map((rider, at) => sync(at % 2 ? rider : rider.on(elsewhere))));
  expect(world.reads()).toBe(38);
});

test.each([
  ['94,94', {}, null],
  ['95,95', {}, '2027-01-06T08:15:00.000Z'],
  ['1,949', {}, null],
  ['95,950', {}, '2027-01-07T00:00:00.000Z'],
  [
    '1,1',
    { 'X-RateLimit-Limit': '200,2000', 'X-RateLimit-Usage': '190,190' },
    '2027-01-06T08:15:00.000Z',
  ],
  ['100,1000', { Date: 'Tue, 05 Jan 2027 23:59:59 GMT' }, null],
  ['lots', {}, null],
])('a reported use of %s with %o pauses until %s', async (usage, headers, resume_at) => {
  const world = await limitedWorld();
  reporting(world, usage, headers);
  await world.connected('strava');
  expect(await world.rows('connections')).toMatchObject([{ resume_at }]);
  expect(world.reads()).toBe(resume_at ? 1 : 2);
});

test('a reply that was overtaken does not give reads back', async () => {
  const world = await limitedWorld();
  const [slow, quick] = [
    await world.connected('strava', { routes: [] }),
    await world.connected('strava', { routes: [] }, { athlete: '8' }),
  ];
  const listing = world.hold(CALLS.routeList);
  const syncing = sync(slow);
  await listing.reached;
  const lift = reporting(world, '99,99');
  await sync(quick);
  lift();
  listing.release();
  expect((await syncing).unfinished).toBe('paused');
});
