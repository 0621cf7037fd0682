import { expect, test } from 'vitest';
import { gpxOf, KM_PER_DEGREE } from './support/gpx';
import { itemsOf, riderWithRoute } from './support/rides';
import { testServer } from './support/test-server';

// The server's side of each check. The screens' side is in the app's tests and the browser's, and
// check 11 is with the platforms' tests.

test('acceptance 1, empty start: a new account has no routes', async () => {
  const rider = await (await testServer()).signIn();
  expect((await rider.get('/routes')).body.routes).toEqual([]);
});

test('acceptance 2, GPX import: a 42 km file gives a 42 km route', async () => {
  const rider = await riderWithRoute(await testServer());
  expect((await rider.get('/routes')).body.routes).toEqual([rider.route]);
  expect(rider.route).toMatchObject({ name: 'Test route', source: 'gpx', distanceKm: 42 });
});

test('acceptance 3, invalid GPX: one point is refused and nothing is saved', async () => {
  const rider = await (await testServer()).signIn();
  expect(await rider.post('/routes', gpxOf([[47, 8]]))).toMatchObject({
    status: 422,
    body: { error: { message: 'Route needs at least 2 points' } },
  });
  expect((await rider.get('/routes')).body.routes).toEqual([]);
});

test('acceptance 4, quota count: a forecast leaves 19 and lists items', async () => {
  const rider = await riderWithRoute(await testServer());
  expect(await rider.remaining()).toBe(20);
  expect(itemsOf((await rider.forecast()).body)).toEqual(['jersey', 'shorts']);
  expect(await rider.remaining()).toBe(19);
});

test('acceptance 5, quota exhausted: 402, and the weather is not asked', async () => {
  const server = await testServer();
  const rider = await riderWithRoute(server);
  for (let run = 0; run < 20; run++) expect((await rider.forecast()).status).toBe(201);
  // Asking this stand-in would answer 503 and leave a line in the log.
  server.setWeather({ error: true });
  expect(await rider.forecast()).toMatchObject({
    status: 402,
    body: { error: { code: 'quota_exceeded' } },
  });
  expect(server.logs).toEqual([]);
});

test('acceptance 6, failed fetch: an error, and the quota is unchanged', async () => {
  const server = await testServer();
  const rider = await riderWithRoute(server);
  server.setWeather({ error: true });
  expect(await rider.forecast()).toMatchObject({
    status: 503,
    body: { error: { code: 'weather_unavailable' } },
  });
  expect(server.logs).toHaveLength(1);
  expect(await rider.remaining()).toBe(20);
  expect((await rider.get('/forecasts')).body.forecasts).toEqual([]);
});

test('acceptance 7, cold ride: 2 °C into 20 km/h at an easy effort', async () => {
  const server = await testServer();
  const rider = await riderWithRoute(server);
  server.setWeather({ tempC: 2, windKmh: 20 });
  expect(itemsOf((await rider.forecast({ effort: 'easy' })).body)).toEqual(
    expect.arrayContaining(['tights', 'jacket', 'full-gloves', 'cap', 'base-layer']),
  );
});

test('acceptance 8, rain: one wet segment gives rain gear, with its local time', async () => {
  const server = await testServer();
  const rider = await riderWithRoute(server, { timeZone: 'Europe/Zurich' });
  const near = { lat: 47 + 20 / KM_PER_DEGREE, lon: 8, km: 2 };
  server.setWeather({ overrides: [{ near, precipProbPct: 60, precipMmH: 1.2 }] });
  const { samples, segments, recommendation } = (await rider.forecast({ durationMin: 126 })).body;
  expect(samples.filter(({ precipMmH }) => precipMmH > 0)).toMatchObject([{ segmentIndex: 3 }]);
  expect(segments[3].etaAt).toBe('2027-01-06T09:00:00.000Z');
  expect(recommendation.items.find(({ item }) => item === 'rain-jacket').reason).toContain('10:00');
});

test('acceptance 9, trial: 14 days, then free with no charge', async () => {
  const server = await testServer({ settings: { BILLING: 'local' } });
  const rider = await riderWithRoute(server);
  expect(rider.user).toMatchObject({ plan: 'free', trialEligible: true });
  expect((await rider.post('/trial')).body.user).toMatchObject({
    plan: 'trial',
    trialEndsAt: '2027-01-20T08:00:00.000Z',
  });
  await rider.forecast();
  expect(await rider.remaining()).toBe(20);

  server.setNow('2027-01-20T07:59:59Z');
  expect((await rider.get('/me')).body.user.plan).toBe('trial');
  server.setNow('2027-01-20T08:00:00Z');
  expect((await rider.get('/me')).body.user).toMatchObject({ plan: 'free', trialEligible: false });
  expect(await server.db.selectFrom('subscriptions').selectAll().execute()).toEqual([]);
});

test('acceptance 12, restore: a new install finds the subscription', async () => {
  const server = await testServer({ settings: { BILLING: 'local' } });
  const before = await server.signIn();
  await before.post('/billing/purchase');
  const after = await server.signIn({ email: before.login.email });
  expect(after.user.plan).toBe('pro');
  expect((await after.get('/billing/entitlement')).body.entitlement).toEqual({
    source: 'subscription',
    status: 'active',
    periodEnd: '2028-01-06T08:00:00.000Z',
  });
});
