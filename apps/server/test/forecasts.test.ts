import { forecastSchema } from '@cwg/contracts';
import { describe, expect, test } from 'vitest';
import { northboundGpx } from './support/gpx';
import { importRoute, itemsOf, riderWithRoute } from './support/rides';
import { testServer } from './support/test-server';

describe('planning', () => {
  test('a forecast fits its contract, and its duration comes from the rider’s speed', async () => {
    const rider = await riderWithRoute(await testServer());
    await rider.patch('/preferences', { speedHardKmh: 35 });
    const forecast = forecastSchema.parse((await rider.forecast({ effort: 'hard' })).body);
    expect(forecast).toMatchObject({
      durationMin: 72,
      stale: false,
      weather: { source: 'fixture' },
    });
    expect(forecast.segments.at(-1)).toMatchObject({
      endKm: 42,
      etaAt: '2027-01-06T09:12:00.000Z',
    });
  });

  test.each([
    ['2027-01-06T07:45:00Z', undefined],
    ['2027-01-06T07:44:59Z', 'That start time has passed. Pick a time from now on.'],
    ['2027-01-13T09:00:00+01:00', undefined],
    ['2027-01-13T08:00:01Z', 'Forecast available up to 7 days ahead'],
    ['2027-01-07T09:00:00', expect.stringContaining('with its offset')],
    ['2027-01-07T09:00:00+99:99', expect.stringContaining('with its offset')],
  ])('a start at %s', async (startAt, message) => {
    const rider = await riderWithRoute(await testServer());
    const { status, body } = await rider.forecast({ startAt });
    expect([status, body.error?.message]).toEqual([message ? 422 : 201, message]);
  });

  test('the rider’s offset, units and wardrobe shape the advice', async () => {
    const rider = await riderWithRoute(await testServer());
    const ownedItems = ['long-sleeve-jersey', 'shorts'];
    await rider.patch('/preferences', { comfortOffsetC: -3, units: 'imperial', ownedItems });
    expect((await rider.forecast()).body.recommendation.items[0]).toMatchObject({
      item: 'long-sleeve-jersey',
      replaces: 'jersey',
      reason: expect.stringContaining('55 °F'),
    });
  });

  test('joining a route rides what is left of it', async () => {
    const rider = await riderWithRoute(await testServer());
    expect((await rider.forecast({ joinKm: 30 })).body).toMatchObject({
      distanceKm: 12,
      durationMin: 29,
    });
    expect((await rider.forecast({ joinKm: 30, direction: 'reverse' })).body.distanceKm).toBe(30);
    expect((await rider.forecast({ joinKm: 42 })).status).toBe(422);
  });
});

describe('weather', () => {
  test('a fixture’s overrides hold for whole hours, and the later one wins', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    const [from, to] = ['2027-01-06T09:00:00Z', '2027-01-06T10:00:00Z'];
    server.setWeather({
      elevationM: 1400,
      overrides: [
        { from, tempC: 0 },
        { from, to, tempC: 5 },
      ],
    });
    const { start, samples } = (await rider.forecast({ durationMin: 126 })).body;
    // The route lies 1,000 m below the fixture, and reaches these segments on the hour.
    expect([start, samples[3], samples[7]].map(({ tempC }) => tempC)).toEqual([21.5, 11.5, 6.5]);
  });

  test('a server with none says so at start and answers 503', async () => {
    const server = await testServer({ settings: { WEATHER_FIXTURE: '' } });
    const rider = await riderWithRoute(server);
    expect(server.logs.join()).toContain('No weather');
    expect((await rider.forecast()).status).toBe(503);
    expect((await rider.post('/routes/sample')).status).toBe(404);
  });

  test('the demo’s is disclosed, repeatable, and has a daily cycle, wind and showers', async () => {
    const rider = await riderWithRoute(
      await testServer({ settings: { WEATHER_FIXTURE: '' }, demo: true }),
    );
    const routeId = (await rider.post('/routes/sample')).body.id;
    const week = async () => (await rider.forecast({ routeId, durationMin: 4000 })).body;
    const forecast = await week();
    expect(forecast.weather).toEqual({ source: 'sample' });
    expect((await week()).samples).toEqual(forecast.samples);
    expect(forecast.samples.every(({ windKmh }) => windKmh > 0)).toBe(true);
    expect(forecast.samples.some(({ precipProbPct }) => precipProbPct >= 20)).toBe(true);
    const at = async (time) =>
      (await rider.forecast({ startAt: `2027-01-07T${time}:00Z` })).body.start;
    expect((await at('14:00')).tempC).toBeGreaterThan((await at('03:00')).tempC + 4);
  });
});

describe('history', () => {
  test('is newest first and paged', async () => {
    const rider = await riderWithRoute(await testServer());
    await rider.post('/trial');
    const ids = [];
    for (let run = 0; run < 23; run++) ids.unshift((await rider.forecast()).body.id);
    const first = (await rider.get('/forecasts')).body;
    const second = (await rider.get(`/forecasts?cursor=${first.nextCursor}`)).body;
    expect([first.forecasts.length, second.nextCursor]).toEqual([20, null]);
    expect([...first.forecasts, ...second.forecasts].map(({ id }) => id)).toEqual(ids);
  });

  test('reopens as stored, free of charge, after its route is gone, and is stale after 3 hours', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    const { body } = await rider.forecast();
    expect((await rider.delete(`/routes/${rider.route.id}`)).status).toBe(204);
    expect((await rider.get('/routes')).body.routes).toEqual([]);
    server.setWeather({ tempC: -5 });
    server.setNow('2027-01-06T11:00:00Z');
    expect((await rider.get(`/forecasts/${body.id}`)).body).toEqual(body);
    server.setNow('2027-01-06T11:00:01Z');
    expect((await rider.get(`/forecasts/${body.id}`)).body).toEqual({ ...body, stale: true });
    expect(await rider.remaining()).toBe(19);
  });

  test('patterns cover a route’s last 10 forecasts', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    for (const tempC of [-20, 20, 20, 20, 20, 20, 20, 20, 12, 12, 12]) {
      server.setWeather({ tempC, ...(tempC === 12 && { precipProbPct: 80, precipMmH: 1 }) });
      await rider.forecast();
    }
    expect(
      itemsOf(
        (
          await rider.forecast({
            routeId: (await importRoute(rider, northboundGpx(42, 'Another'))).id,
          })
        ).body,
      ),
    ).toContain('rain-jacket');
    expect((await rider.get(`/forecasts/patterns/${rider.route.id}`)).body).toEqual({
      routeId: rider.route.id,
      routeName: 'Test route',
      forecastCount: 10,
      averageStartTempC: 17.6,
      rainyCount: 3,
      topItems: ['jersey', 'shorts', 'base-layer', 'overshoes'],
    });
  });
});
