import { routeSchema } from '@cwg/contracts';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { gpxFile, gpxOf, northbound, northboundGpx, timedPoints } from '../support/gpx';
import { importRoute, riderWithRoute } from '../support/rides';
import { testServer } from '../support/test-server';
import { RELEASED } from '../upgrade/released';

const routesOf = async (rider) => (await rider.get('/routes')).body.routes;

describe('the same file again', () => {
  test('is the same route, and only that answer says so', async () => {
    const rider = await (await testServer()).signIn();
    const first = (await rider.post('/routes?fileName=a.gpx', northboundGpx(9, ''))).body;
    const again = await rider.post('/routes?fileName=a%20(1).gpx', northboundGpx(9, ''));
    expect(first).not.toHaveProperty('alreadyImported');
    expect([again.status, again.body]).toEqual([201, { ...first, alreadyImported: true }]);
    expect(await routesOf(rider)).toEqual([first]);
  });

  test('is one route when retries overlap, on two servers too', async () => {
    const server = await testServer();
    const other = await testServer({ settings: server.environment });
    const rider = await server.signIn();
    const riders = [rider, await other.signIn(rider.login)];
    // Two SQLite connections in one process would wait for each other for ever.
    const through = server.environment.DATABASE_URL ? riders : [rider];
    const answers = await Promise.all(
      Array.from({ length: 8 }, (_, n) => importRoute(through[n % through.length])),
    );
    expect(new Set(answers.map(({ id }) => id)).size).toBe(1);
    expect(answers.filter(({ alreadyImported }) => !alreadyImported)).toHaveLength(1);
  });

  test('is a new route under another name, for another rider, or after a deletion', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    const ids = [
      rider.route.id,
      (await importRoute(rider, northboundGpx(42, 'Renamed'))).id,
      (await importRoute(rider, northboundGpx(43))).id,
      (await riderWithRoute(server)).route.id,
    ];
    await rider.delete(`/routes/${rider.route.id}`);
    expect(new Set([...ids, (await importRoute(rider)).id]).size).toBe(5);
  });

  test('with its times mends a route that was stored without them', async () => {
    const rider = await (await testServer()).signIn();
    const points = northbound(90, 360).toSpliced(61, 239);
    const { id, distanceKm } = await importRoute(rider, gpxOf(points, ''));
    const again = await importRoute(rider, gpxFile(`<trk>${timedPoints(points)}</trk>`));
    expect([distanceKm, again.distanceKm, again.id]).toEqual([90, 30, id]);
  });

  test('holds for the demo’s sample too', async () => {
    const rider = await (await testServer({ demo: true })).signIn();
    const { id } = (await rider.post('/routes/sample')).body;
    expect((await rider.post('/routes/sample')).body).toMatchObject({ id, alreadyImported: true });
  });
});

describe('the list', () => {
  test('says when each route was last forecast', async () => {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    await importRoute(rider, northboundGpx(5));
    await rider.forecast();
    server.setNow('2027-01-06T11:00:00.000Z');
    await rider.forecast();
    expect((await routesOf(rider)).map(({ lastForecastAt }) => lastForecastAt)).toEqual([
      null,
      server.now(),
    ]);
  });

  test('answers 304 until it changes', async () => {
    const rider = await riderWithRoute(await testServer());
    const headers = { 'if-none-match': (await rider.get('/routes')).headers.get('etag') };
    const status = async () => (await rider.call('GET', '/routes', undefined, headers)).status;
    expect(await status()).toBe(304);
    await rider.forecast();
    expect(await status()).toBe(200);
  });

  test('as 0.1.0 saved it on a device still parses, as does a notice of a new kind', () => {
    const { answer } = RELEASED.routes.hilly;
    const notices = [{ kind: 'yet-to-come', message: 'Something was mended.' }];
    expect(routeSchema.parse(answer)).toEqual(answer);
    expect(routeSchema.parse({ ...answer, notices }).notices).toEqual(notices);
  });
});

describe('deleting a route', () => {
  async function riderWithTwo() {
    const server = await testServer();
    const rider = await riderWithRoute(server);
    const other = await importRoute(rider, northboundGpx(5));
    await rider.forecast();
    await rider.forecast({ routeId: other.id });
    const left = async () => [
      (await routesOf(rider)).length,
      (await rider.get('/forecasts')).body.forecasts.map(({ routeId }) => routeId),
    ];
    const remove = async (query) =>
      (await rider.delete(`/routes/${rider.route.id}${query}`)).status;
    return { server, ids: [other.id, rider.route.id], left, remove };
  }

  test('keeps its forecasts unless asked', async () => {
    const { ids, left, remove } = await riderWithTwo();
    expect([await remove('?forecasts=yes'), await remove('')]).toEqual([422, 204]);
    expect(await left()).toEqual([1, ids]);
  });

  test('deletes its forecasts and no others when asked', async () => {
    const { ids, left, remove } = await riderWithTwo();
    expect(await remove('?forecasts=delete')).toBe(204);
    expect(await left()).toEqual([1, [ids[0]]]);
  });

  test('deletes nothing when its forecasts cannot go', async () => {
    const { server, ids, left, remove } = await riderWithTwo();
    await sql`alter table forecasts rename to hidden`.execute(server.db);
    expect(await remove('?forecasts=delete')).toBe(500);
    await sql`alter table hidden rename to forecasts`.execute(server.db);
    expect(await left()).toEqual([2, ids]);
  });
});
