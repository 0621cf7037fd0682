import { expect, test } from 'vitest';
import { rebuildRoute } from '../../src/routes/rebuild';
import { GEOMETRY_VERSION } from '../../src/routes/route-geometry';
import { storedCourse, storedLayout } from '../../src/routes/stored-geometry';
import { gpxFile, northbound, trackPoints } from '../support/gpx';
import { importRoute, riderWithRoute } from '../support/rides';
import { testServer } from '../support/test-server';
import { ROUTE_FILES } from './recorded-routes';
import { RELEASED, upgradedServer } from './released';

const idOf = (route) => RELEASED.routes[route].id;
const surveys = (server) => server.db.selectFrom('route_surveys').selectAll().execute();
const figuresOf = ({
  distanceKm,
  elevationGainM,
  hasElevation,
  hillFactor,
  timeZone,
  notices,
}) => ({
  ...{ distanceKm, elevationGainM, hasElevation, hillFactor, timeZone, notices },
});

async function adviceFor(server, rider, routeId, ride) {
  const request = { routeId, startAt: server.now(), effort: 'moderate', ...ride };
  const { status, body } = await rider.post('/forecasts', request);
  expect(status).toBe(201);
  return [body.segments, body.samples, body.outline, body.recommendation];
}

test.each(['hilly', 'flat', 'strayFix', 'zeroHeights', 'twoPieces'])(
  'the old route %s gets the advice and figures of a new import',
  async (name) => {
    const server = await upgradedServer();
    server.setWeather({ tempC: 14, elevationM: 1500, windKmh: 15 });
    const [old, fresh] = [
      server.as('everything'),
      await server.signIn({ timeZone: 'Europe/Zurich' }),
    ];
    const imported = await importRoute(fresh, ROUTE_FILES[name].gpx);
    const { ownedItems } = (await fresh.get('/me')).body.preferences;
    await old.patch('/preferences', { ownedItems });
    for (const ride of [{ direction: 'reverse' }, { direction: 'forward', joinKm: 3 }]) {
      expect(await adviceFor(server, old, idOf(name), ride)).toEqual(
        await adviceFor(server, fresh, imported.id, ride),
      );
    }

    const { points, pieceStarts, ...route } = (await old.get(`/routes/${idOf(name)}`)).body;
    const { id, name: label, createdAt } = RELEASED.routes[name].answer;
    expect(route).toMatchObject({ id, name: label, createdAt, ...figuresOf(imported) });
    expect((await fresh.get(`/routes/${imported.id}`)).body).toMatchObject({ points, pieceStarts });
  },
);

test('the server starts without reading a route, and a list rebuilds only its own', async () => {
  const server = await upgradedServer();
  expect(await surveys(server)).toEqual([]);
  const { routes } = (await server.as('everything').get('/routes')).body;
  expect(routes.find(({ id }) => id === idOf('strayFix'))).toMatchObject({
    distanceKm: 20,
    timeZone: 'Europe/Zurich',
    notices: [{ kind: 'stray-points' }],
  });
  expect(await surveys(server)).toHaveLength(routes.length);
});

test('a file that 0.1.0 imported is known again', async () => {
  const rider = (await upgradedServer()).as('everything');
  const route = await importRoute(rider, ROUTE_FILES.hilly.gpx);
  expect(route).toMatchObject({ id: idOf('hilly'), alreadyImported: true });
});

test('an old route that cleaning would leave nothing of stays as it was', async () => {
  const nearZero = Buffer.from(new Int32Array([0, 0, 0, 5000, 5000, 0]).buffer).toString('base64');
  const change = ({ route_tracks }) => {
    route_tracks.find(({ route_id }) => route_id === idOf('flat')).points = nearZero;
  };
  const rider = (await upgradedServer({ change })).as('everything');
  expect((await rider.get(`/routes/${idOf('flat')}`)).body.distanceKm).toBe(0.079);
});

async function spoiledRoute(version, gpx = undefined) {
  const server = await testServer();
  const rider = await riderWithRoute(server, {}, gpx);
  const read = async ({ user, route } = rider) => [
    await storedLayout(server.db, user.id, route.id, 'reverse'),
    await storedCourse(server.db, user.id, route.id),
  ];
  // From a twin, since a layout that has been read stays in memory.
  const twin = await riderWithRoute(server, {}, gpx);
  const sound = await read(twin);
  await twin.delete(`/routes/${twin.route.id}`);
  await server.db.updateTable('route_layouts').set({ layout: '"other"' }).execute();
  await server.db.updateTable('route_tracks').set({ course: '"other"' }).execute();
  await server.db.updateTable('route_surveys').set({ version }).execute();
  return { server, rider, read, sound };
}

test('this version’s geometry is read as stored, with the route’s zone', async () => {
  const { read } = await spoiledRoute(GEOMETRY_VERSION);
  const named = { name: 'Test route', timeZone: 'Europe/Zurich' };
  expect(await read()).toEqual([
    { ...named, layout: 'other' },
    { ...named, course: 'other' },
  ]);
});

test('an older version’s is replaced, and keeps its notice of the file’s other tracks', async () => {
  const tracks = [30, 60].map((km) => `<trk><trkseg>${trackPoints(northbound(km))}</trkseg></trk>`);
  const { server, rider, read, sound } = await spoiledRoute(
    GEOMETRY_VERSION - 1,
    gpxFile(tracks.join('')),
  );
  expect(await Promise.all([read(), read()])).toEqual([sound, sound]);
  expect(await surveys(server)).toMatchObject([{ version: GEOMETRY_VERSION }]);
  expect((await rider.get('/routes')).body.routes[0].notices).toEqual(rider.route.notices);
  expect(rider.route.notices).toHaveLength(1);
});

test('a newer server’s is neither used nor replaced', async () => {
  const { server, read, sound } = await spoiledRoute(GEOMETRY_VERSION + 1);
  expect(await read()).toEqual(sound);
  expect(await surveys(server)).toMatchObject([{ version: GEOMETRY_VERSION + 1 }]);
});

test('a rebuild does not write over points that an old server stored meanwhile', async () => {
  const server = await upgradedServer();
  const id = idOf('flat');
  const rider = server.as('everything');
  const other = RELEASED.tables.route_tracks.find(({ route_id }) => route_id === idOf('hilly'));
  const replaceFirst = {
    execute: async (write) => {
      await server.db.deleteFrom('route_tracks').where('route_id', '=', id).execute();
      const row = { ...other, route_id: id, points: Buffer.from(other.points, 'base64') };
      await server.db.insertInto('route_tracks').values(row).execute();
      return server.db.transaction().execute(write);
    },
  };
  const racing = {
    selectFrom: (table) => server.db.selectFrom(table),
    transaction: () => replaceFirst,
  };
  await rebuildRoute(racing, id);
  expect((await rider.get(`/routes/${id}?points=false`)).body.distanceKm).toBe(60);
});
