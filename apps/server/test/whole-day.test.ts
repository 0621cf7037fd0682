import { forecastSchema } from '@cwg/contracts';
import { describe, expect, test } from 'vitest';
import { importRoute, itemsOf, riderWithRoute } from './support/rides';
import { northboundGpx } from './support/gpx';
import { testServer } from './support/test-server';

const at = (day, time) => `2027-01-${day}T${time}:00.000Z`;

describe('stops and the ride home', () => {
  test('are one forecast and one unit, with a list for both ways', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    server.setWeather({
      tempC: 20,
      overrides: [{ from: at('06', '16:00'), precipProbPct: 90, precipMmH: 2 }],
    });
    const stops = [{ km: 20, minutes: 30 }];
    const forecast = forecastSchema.parse(
      (await rider.forecast({ stops, returnAt: at('06', '17:30') })).body,
    );
    expect(forecast).toMatchObject({ stops, durationMin: 101, finishAt: at('06', '10:11') });
    expect(forecast.rideHome).toMatchObject({
      startAt: at('06', '17:30'),
      finishAt: at('06', '19:11'),
    });
    expect(forecast.rideHome.segments[0].bearingDeg).toBe(180);
    const forHome = forecast.recommendation.items.filter(({ rideHome }) => rideHome);
    expect(forHome.map(({ item }) => item)).toEqual(['rain-jacket', 'lights']);
    expect(await rider.remaining()).toBe(19);
  });

  test('a joined route is ridden home to where it was joined', async () => {
    const rider = await riderWithRoute(await testServer());
    const { body } = await rider.forecast({ joinKm: 30, returnAt: at('06', '12:00') });
    expect(body.rideHome.segments.at(-1).endKm).toBe(12);
  });

  test.each([
    [
      { stops: [{ km: 42, minutes: 10 }] },
      'A stop must come before the finish, which is at km 42.',
    ],
    [{ stops: [{ km: 0, minutes: 10 }] }, 'A stop must be some way past the start.'],
    [{ stops: [{ km: 5, minutes: 1441 }] }, expect.stringContaining('1 minute to 24 hours')],
    [{ stops: Array(11).fill({ km: 5, minutes: 5 }) }, 'A ride has at most 10 stops.'],
    [{ returnAt: at('06', '09:40') }, 'The ride home starts before you arrive, at about 09:41.'],
    [{ returnAt: at('13', '08:01') }, 'Forecast available up to 7 days ahead'],
    [{ durationMin: 30 }, 'Nobody rides 42 km that fast. Allow at least 31 minutes.'],
  ])('%j is refused, and spends nothing', async (plan, message) => {
    const rider = await riderWithRoute(await testServer());
    const { status, body } = await rider.forecast(plan);
    expect([status, body.error.message, await rider.remaining()]).toEqual([422, message, 20]);
  });

  test('just inside each limit is accepted', async () => {
    const rider = await riderWithRoute(await testServer());
    for (const plan of [
      { stops: Array(10).fill({ km: 41.9, minutes: 1440 }) },
      { returnAt: at('06', '09:41') },
      { returnAt: at('13', '08:00') },
      { durationMin: 31 },
    ]) {
      expect((await rider.forecast(plan)).status).toBe(201);
    }
  });
});

test('a better start is offered in words', async () => {
  const server = await testServer();
  const rider = await riderWithRoute(server);
  server.setWeather({ overrides: [{ to: at('06', '10:00'), precipProbPct: 100, precipMmH: 2 }] });
  expect((await rider.forecast()).body.betterStart).toMatchObject({
    startAt: at('06', '10:00'),
    message: 'Leave at 10:00 and you stay dry',
  });
  const later = (await rider.forecast({ startAt: at('06', '10:00') })).body;
  expect([later.betterStart, itemsOf(later).includes('rain-jacket')]).toEqual([undefined, false]);
});

describe('the next ride', () => {
  async function planner() {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    const plan = async (startAt, more = {}) => (await rider.forecast({ startAt, ...more })).body.id;
    const next = async () => {
      const { forecast, laterIds, unrated } = (await rider.get('/forecasts/next')).body;
      return { upcoming: forecast ? [forecast.id, ...laterIds] : [], unrated: unrated?.id };
    };
    return { server, rider, plan, next };
  }

  test('is the latest forecast of a route for its day, and not the earliest time tried', async () => {
    const { server, plan, next } = await planner();
    const [, , meant, later] = [
      await plan(at('07', '08:00')),
      await plan(at('07', '15:00')),
      await plan(at('07', '10:00')),
      await plan(at('08', '09:00')),
    ];
    expect((await next()).upcoming).toEqual([meant, later]);
    server.setNow(at('07', '10:16'));
    expect((await next()).upcoming).toEqual([later]);
  });

  test('lasts until the ride home', async () => {
    const { server, plan, next } = await planner();
    const id = await plan(at('06', '09:00'), { returnAt: at('06', '17:00') });
    server.setNow(at('06', '16:00'));
    expect(await next()).toEqual({ upcoming: [id] });
  });

  test('is never on a deleted route', async () => {
    const { rider, plan, next } = await planner();
    const other = await importRoute(rider, northboundGpx(20));
    const real = await plan(at('08', '09:00'));
    await plan(at('07', '09:00'), { routeId: other.id });
    await rider.delete(`/routes/${other.id}`);
    expect((await next()).upcoming).toEqual([real]);
  });

  test('can be called off, and stays in History', async () => {
    const { rider, plan, next } = await planner();
    await plan(at('07', '08:00'));
    const id = await plan(at('07', '09:00'));
    expect((await rider.call('PUT', `/forecasts/${id}/skipped`)).status).toBe(200);
    expect((await next()).upcoming).toEqual([]);
    expect((await rider.get('/forecasts/index')).body.forecasts[0]).toEqual({
      id,
      feedback: 'skipped',
    });
  });

  test('is the forecast before, once the latest is deleted, and no quota comes back', async () => {
    const { server, rider, plan, next } = await planner();
    const [first, second] = [await plan(at('07', '08:00')), await plan(at('07', '09:00'))];
    expect((await (await server.signIn()).delete(`/forecasts/${second}`)).status).toBe(404);
    expect((await rider.delete(`/forecasts/${second}`)).status).toBe(204);
    expect((await rider.get(`/forecasts/${second}`)).status).toBe(404);
    expect([(await next()).upcoming, await rider.remaining()]).toEqual([[first], 18]);
  });

  test('is asked about once it is over, once, and for three days', async () => {
    const { server, rider, plan, next } = await planner();
    const [first, second] = [await plan(at('06', '09:00')), await plan(at('07', '09:00'))];
    const unratedAt = async (time) => (server.setNow(time), (await next()).unrated);
    expect(await unratedAt(at('06', '10:40'))).toBeUndefined();
    expect(await unratedAt(at('06', '10:41'))).toBe(first);
    expect(await unratedAt(at('10', '10:42'))).toBeUndefined();
    expect(await unratedAt(at('10', '10:41'))).toBe(second);
    await rider.call('PUT', `/forecasts/${second}/feedback`, { felt: 'right' });
    expect(await unratedAt(at('08', '09:00'))).toBeUndefined();
  });
});

describe('feedback', () => {
  async function ridden(comfortOffsetC = 0) {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    await rider.patch('/preferences', { comfortOffsetC });
    const { id, finishAt } = (await rider.forecast()).body;
    server.setNow(finishAt);
    const say = (felt, as = rider) => as.call('PUT', `/forecasts/${id}/feedback`, { felt });
    const offsets = async (...answers) => {
      const results = [];
      for (const felt of answers) results.push((await say(felt)).body.preferences.comfortOffsetC);
      return results;
    };
    return { server, rider, id, say, offsets };
  }

  test('moves the offset one step, counts once, and can be changed', async () => {
    const { rider, id, offsets } = await ridden();
    expect(await offsets('cold', 'cold', 'warm', 'right', 'cold')).toEqual([-1, -1, 1, 0, -1]);
    expect((await rider.get(`/forecasts/${id}`)).body.feedback).toBe('cold');
    expect(itemsOf((await rider.forecast()).body)).toContain('arm-warmers');
  });

  test('stays within −3 to 3, and undoes only what it did', async () => {
    expect(await (await ridden(-3)).offsets('cold', 'right', 'warm')).toEqual([-3, -3, -2]);
    expect(await (await ridden(3)).offsets('warm', 'cold')).toEqual([3, 2]);
  });

  test('sent many times at once counts once', async () => {
    const { rider, say } = await ridden();
    await Promise.all(Array.from({ length: 8 }, () => say('cold')));
    expect((await rider.get('/me')).body.preferences.comfortOffsetC).toBe(-1);
  });

  test('is refused before the finish, from another rider, and in other words', async () => {
    const { server, say } = await ridden();
    expect((await say('cold', await server.signIn())).status).toBe(404);
    expect((await say('chilly')).status).toBe(422);
    server.setNow(at('06', '09:40'));
    expect((await say('cold')).status).toBe(409);
  });
});

test('two devices’ wardrobe ticks both hold', async () => {
  const server = await testServer();
  const phone = await server.signIn();
  const tablet = await server.signIn({ email: phone.login.email });
  await phone.patch('/preferences', { ownedItems: ['jersey', 'cap'] });
  await Promise.all([
    phone.patch('/preferences', { addItems: ['vest'] }),
    tablet.patch('/preferences', { removeItems: ['cap'] }),
  ]);
  expect((await phone.get('/me')).body.preferences.ownedItems).toEqual(['jersey', 'vest']);
});
