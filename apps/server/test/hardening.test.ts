import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../src/http/rate-limits';
import { MAX_DEPTH } from '../src/routes/gpx/gpx-content';
import { newLogin } from './support/client';
import { gpxOf, northbound, northboundGpx } from './support/gpx';
import { importRoute, riderWithRoute } from './support/rides';
import { testServer } from './support/test-server';

test('every call refuses another rider’s ids, and no token at all', async () => {
  const server = await testServer();
  const [owner, other] = [await riderWithRoute(server), await riderWithRoute(server)];
  const forecast = (await owner.forecast()).body;
  const route = `/routes/${owner.route.id}`;
  const calls = [
    ['GET', route],
    ['GET', `${route}?points=false`],
    ['GET', `${route}/course`],
    ['GET', `/forecasts/${forecast.id}`],
    ['GET', `/forecasts/patterns/${owner.route.id}`],
    ...[undefined, 1].map((joinKm) => ['POST', '/forecasts', { ...forecast, joinKm }]),
    ['DELETE', route],
  ];
  for (const call of calls) {
    const statuses = [];
    for (const who of [server, other, owner]) statuses.push((await who.call(...call)).status);
    expect([call[1], ...statuses]).toEqual([
      call[1],
      401,
      404,
      expect.toSatisfy((status) => status < 300),
    ]);
  }
  expect((await other.get('/forecasts')).body.forecasts).toEqual([]);
  expect((await other.get('/forecasts/next')).body.forecast).toBeNull();
  expect((await other.get('/routes')).body.routes).toEqual([other.route]);
  expect((await other.get('/routes/%00')).status).toBe(404);
});

test('100 riders at once all get their advice', async () => {
  const server = await testServer();
  const journey = async () => {
    const rider = await riderWithRoute(server);
    const answers = [
      await rider.forecast(),
      await rider.get('/forecasts'),
      await rider.delete('/account'),
    ];
    return answers.map(({ status }) => status).join();
  };
  expect(new Set(await Promise.all(Array.from({ length: 100 }, journey)))).toEqual(
    new Set(['201,200,204']),
  );
});

test('deleting an account while its calls are under way gives no 500', async () => {
  const server = await testServer();
  const rider = await riderWithRoute(server);
  const long = gpxOf(northbound(100, 50_000));
  const answers = await Promise.all([
    rider.post('/routes', long),
    ...Array.from({ length: 10 }, (_, n) =>
      n === 3 ? rider.delete('/account') : rider.forecast(),
    ),
  ]);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await server.db.selectFrom('routes').selectAll().execute()).toEqual([]);
});

test('seeded damage to a GPX file gives a route that can be ridden, or a refusal', async () => {
  const server = await testServer({ demo: true });
  const rider = await riderWithRoute(server);
  await rider.post('/trial');
  const clean = gpxOf(northbound(12, 20, (km) => 900 - 50 * km));
  const scraps = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(
      '<',
      '"',
      '-',
      '9',
      'e9',
      '&#0;',
      '&#xD800;',
      '<!--',
      '<![CDATA[',
      '</trkseg><trkseg>',
    ),
  );
  const cuts = fc.array(fc.tuple(fc.nat(clean.length), fc.nat(3), scraps), {
    minLength: 1,
    maxLength: 3,
  });
  const outcomes = new Set();
  await fc.assert(
    fc.asyncProperty(cuts, async (damage) => {
      const file = damage.reduce(
        (text, [at, gone, scrap]) => text.slice(0, at) + scrap + text.slice(at + gone),
        clean,
      );
      const { status, body } = await rider.post('/routes', file);
      outcomes.add(status);
      if (status === 201) expect((await rider.forecast({ routeId: body.id })).status).toBe(201);
    }),
    { seed: 6, numRuns: 300 },
  );
  expect(outcomes).toEqual(new Set([201, 422]));
});

test('nesting is taken up to its limit', async () => {
  const rider = await (await testServer()).signIn();
  const nested = (depth) =>
    northboundGpx(5).replace('<trk>', `${'<x>'.repeat(depth - 1)}${'</x>'.repeat(depth - 1)}<trk>`);
  expect((await rider.post('/routes', nested(MAX_DEPTH))).status).toBe(201);
  expect((await rider.post('/routes', nested(MAX_DEPTH + 1))).body.error.message).toContain(
    'nested',
  );
});

test('a name full of markup and SQL stays text', async () => {
  const server = await testServer();
  const name = `<img src=x onerror=alert(1)>'); drop table routes; --"}$&`;
  const rider = await riderWithRoute(server, {}, northboundGpx(5, `<![CDATA[${name}]]>`));
  const { body, headers } = await rider.forecast();
  expect([rider.route.name, body.routeName]).toEqual([name, name]);
  expect(headers.get('content-type')).toBe('application/json');
  expect((await importRoute(rider, northboundGpx(5, 'a\0b\r\nc'))).name).toBe('a b c');
});

test('bad and oversized JSON get the one error shape', async () => {
  const server = await testServer();
  const failure = (code) => ({ error: { code, message: expect.any(String) } });
  expect((await server.post('/auth/signin', '{"email"')).body).toEqual(failure('invalid'));
  expect((await server.post('/auth/signin', '['.repeat(60_000))).body).toEqual(failure('invalid'));
  expect((await server.post('/auth/signin', ' '.repeat(70_000))).body).toEqual(
    failure('too_large'),
  );
  expect((await server.get('/nowhere')).body).toEqual(failure('not_found'));
});

describe('rate limits', () => {
  const callsUntilRefused = async (most, call) => {
    for (let calls = 0; calls < most; calls++) if ((await call()).status === 429) return calls;
    return most;
  };

  test('stop sign-ups past their figure', async () => {
    const server = await testServer();
    const signUps = await Promise.all(
      Array.from({ length: 301 }, () => server.post('/auth/signin', newLogin())),
    );
    expect(signUps.filter(({ status }) => status === 200)).toHaveLength(LIMITS.signUp.points);
  });

  test.each([
    ['/routes', LIMITS.import.points],
    ['/forecasts', LIMITS.forecast.points],
  ])('stop POST %s after %d calls', async (path, allowed) => {
    const rider = await (await testServer()).signIn();
    expect(await callsUntilRefused(2000, () => rider.post(path, ''))).toBe(allowed);
  });

  test('are lifted in the demo', async () => {
    const rider = await (await testServer({ demo: true })).signIn();
    expect(await callsUntilRefused(610, () => rider.post('/routes', ''))).toBe(610);
  });
});

test('answers carry security headers, and only listed origins may read them', async () => {
  const origin = 'http://localhost:8081';
  const open = await testServer({ settings: { CORS_ORIGINS: origin } });
  const allowed = async (server, from) =>
    (await server.call('GET', '/health', undefined, { origin: from })).headers.get(
      'access-control-allow-origin',
    );
  expect(await allowed(open, origin)).toBe(origin);
  expect(await allowed(open, 'http://localhost:9')).toBeNull();
  expect(await allowed(await testServer(), origin)).toBeNull();
  expect(Object.fromEntries((await open.get('/me')).headers)).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
  });
});

test('a fault is logged without the token, password, route or ids', async () => {
  const server = await testServer();
  const rider = await server.signIn();
  await server.db.schema.alterTable('route_tracks').renameTo('gone').execute();
  expect((await rider.post('/routes', northboundGpx(5))).body.error.code).toBe('internal');
  expect(server.logs).toEqual([expect.stringContaining('route_tracks')]);
  for (const secret of [rider.token, rider.login.password, '47.00'])
    expect(server.logs[0]).not.toContain(secret);

  await rider.get(`/routes/${rider.user.id}/course`);
  expect(JSON.parse(server.logs[1]).path).toBe('/routes/:id/course');
});
