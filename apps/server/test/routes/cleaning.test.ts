import { importedRouteSchema } from '@cwg/contracts';
import lookUpZone from '@photostructure/tz-lookup';
import moment from 'moment-timezone';
import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { THREAD_FROM_POINTS } from '../../src/routes/route-geometry';
import { usableZone } from '../../src/routes/time-zone';
import {
  gpxFile,
  gpxOf,
  KM_PER_DEGREE,
  northbound,
  timedPoints,
  trackPoints,
} from '../support/gpx';
import { importRoute, riderWithRoute, SHARED_GPX } from '../support/rides';
import { testServer } from '../support/test-server';

const SHARED_FAULTS = `${SHARED_GPX}../gpx-faults/`;
const newRider = async () => (await testServer()).signIn();
const kindsOf = ({ notices }) => notices.map(({ kind }) => kind);
const recordingOf = (points, seconds = undefined) =>
  gpxFile(`<trk><trkseg>${timedPoints(points, seconds)}</trkseg></trk>`);

describe.skipIf(!existsSync(SHARED_FAULTS))('faulty recordings', () => {
  test.each([
    ['heights-all-zero', 20, 'no-heights'],
    ['heights-zero-dropouts', 20, 'height-dropouts'],
    ['heights-zero-at-start', 20, 'height-dropouts'],
    ['tunnel', 20, 'false-slopes'],
    ['bridge', 10, 'false-slopes'],
    ['gps-spike', 20, 'stray-points'],
    ['stale-first-fix', 20, 'stray-points'],
    ['null-island', 20, 'no-fix'],
    ['null-island-first', 20, 'no-fix'],
    ['pause-marker', 20, 'no-fix'],
    ['transfer-in-one-segment', 30, 'transfer'],
    ['duplicate-track', 20, 'repeats'],
    ['cumulative-segments', 20, 'repeats'],
    ['variants', 30, 'other-tracks'],
    ['stages-out-of-order', 30, 'stage-order'],
    ['garmin-route-extension', 30, undefined],
    ['route-in-other-zone', 50, undefined],
  ])('%s is %d level km', async (file, distanceKm, kind) => {
    const gpx = readFileSync(`${SHARED_FAULTS}${file}.gpx`);
    const { route, forecast } = await riderWithRoute(await testServer(), {}, gpx);
    expect(route).toMatchObject({ distanceKm, elevationGainM: 0 });
    expect(kindsOf(route)).toEqual(kind ? [kind] : []);
    expect((await forecast()).body.segments.at(-1).endKm).toBeCloseTo(distanceKm, 2);
  });
});

describe('an import', () => {
  test('with only zeros for heights is forecast in the air of the weather’s own ground', async () => {
    const server = await testServer();
    server.setWeather({ tempC: 8, elevationM: 1500 });
    const rider = await riderWithRoute(server, {}, gpxOf(northbound(20, 40, () => 0)));
    expect(rider.route.hasElevation).toBe(false);
    expect((await rider.forecast()).body.start.tempC).toBe(8);
  });

  test('reads times, and keeps its notices and its points as recorded', async () => {
    const rider = await newRider();
    // Too near to be told by its shape alone.
    const points = northbound(20, 80).toSpliced(40, 0, [47.09, 8.04, 400]);
    const route = await importRoute(rider, recordingOf(points));
    expect([route.distanceKm, kindsOf(route)]).toEqual([20, ['stray-points']]);
    expect((await rider.get('/routes')).body.routes).toEqual([route]);
    expect((await rider.get(`/routes/${route.id}`)).body.points).toHaveLength(82);
    const { pieces } = (await rider.get(`/routes/${route.id}/course`)).body;
    expect(new Set(pieces.flat().map(({ lon }) => lon))).toEqual(new Set([8]));
  });

  test('takes a time that it cannot read as none, and 180° 180° as no position', async () => {
    const gpx = recordingOf(northbound(20, 80).toSpliced(9, 0, [180, 179.9999999, 0]));
    const route = await importRoute(await newRider(), gpx.replace(/<time>[^<]*/, '<time>soon'));
    expect([route.distanceKm, kindsOf(route)]).toEqual([20, ['no-fix']]);
  });

  test('is cleaned alike on the thread that long recordings go to', async () => {
    const rider = await newRider();
    const points = northbound(100, THREAD_FROM_POINTS, (km) => (400 + 5 * km).toFixed(2));
    const route = await importRoute(rider, recordingOf(points.toSpliced(9000, 0, [0, 0, 0]), 1));
    expect(route).toMatchObject({
      distanceKm: 100,
      elevationGainM: 500,
      notices: [{ kind: 'no-fix' }],
    });
    const sent = (await rider.get(`/routes/${route.id}`)).body.points.toSpliced(9000, 1);
    expect(sent.map(Object.values).join()).toBe(points.map((point) => point.map(Number)).join());
    const tooLong = await rider.post('/routes', gpxOf(northbound(1001, THREAD_FROM_POINTS)));
    expect([tooLong.status, tooLong.body.error.message]).toEqual([
      422,
      expect.stringContaining('1,000 km'),
    ]);
  });

  test('follows the road in a Garmin route’s extensions', async () => {
    const [start, ...road] = northbound(10, 10);
    const shaping = trackPoints(
      road.map(([lat, lon]) => [lat, lon]),
      'gpxx:rpt',
    );
    const via = `<rtept lat="${start[0]}" lon="8"><ele>400</ele><extensions><gpxx:RoutePointExtension><gpxx:Subclass>0</gpxx:Subclass>${shaping}</gpxx:RoutePointExtension></extensions></rtept>`;
    const rider = await newRider();
    const route = await importRoute(
      rider,
      gpxFile(`<rte>${via}${trackPoints([start], 'rtept')}</rte>`),
    );
    expect([route.distanceKm, route.notices]).toEqual([20, []]);
    expect((await rider.get(`/routes/${route.id}`)).body.points[0].eleM).toBe(400);
  });

  test('of waypoints only is told that it has no track', async () => {
    const { status, body } = await (
      await newRider()
    ).post('/routes', gpxFile(trackPoints(northbound(5, 5), 'wpt')));
    expect([status, body.error.message]).toEqual([422, expect.stringContaining('no track')]);
  });
});

describe('a file of several rides from one start', () => {
  const southbound = (km) => northbound(km).map(([lat, ...rest]) => [94 - lat, ...rest]);
  const trk = (name, points) =>
    `<trk><name>${name}</name><trkseg>${trackPoints(points)}</trkseg></trk>`;
  const gpx = gpxFile(
    trk('Short', northbound(30)) + trk('Long', southbound(80)) + trk('', southbound(50)),
  );

  test('gives the first and lists them all, in that answer only', async () => {
    const rider = await newRider();
    const { choice, ...route } = importedRouteSchema.parse(await importRoute(rider, gpx));
    expect([route.name, route.distanceKm, kindsOf(route)]).toEqual(['Short', 30, ['other-tracks']]);
    expect(choice).toEqual({
      chosen: 1,
      options: [
        { track: 1, name: 'Short', distanceKm: 30 },
        { track: 2, name: 'Long', distanceKm: 80 },
        { track: 3, name: '', distanceKm: 50 },
      ],
    });
    expect((await rider.get('/routes')).body.routes).toEqual([route]);
  });

  test('gives another by its number, under its own name or the file’s', async () => {
    const rider = await newRider();
    const pick = async (track) =>
      (await rider.post(`/routes?fileName=Fondo.gpx&track=${track}`, gpx)).body;
    const long = await pick(2);
    expect(long).toMatchObject({ name: 'Long', distanceKm: 80, choice: { chosen: 2 } });
    const { points } = (await rider.get(`/routes/${long.id}`)).body;
    expect(points.at(-1).lat).toBeCloseTo(47 - 80 / KM_PER_DEGREE);
    expect(points).toHaveLength(101);
    expect((await pick(3)).name).toBe('Fondo (3)');
    expect((await pick(4)).error.message).toContain('no track 4');
    for (const track of [0, 1.5, 'x'])
      expect((await pick(track)).error.message).toContain('from 1');
  });
});

describe('a route’s time zone', () => {
  test('is that of its start, whatever the device’s', async () => {
    const rider = await (await testServer()).signIn({ timeZone: 'America/New_York' });
    const zoneOf = async (...points) => (await importRoute(rider, gpxOf(points))).timeZone;
    expect(await zoneOf([34, -118], [34.2, -118])).toBe('America/Los_Angeles');
    expect(await zoneOf([38.7, -9.1], [40.4, -3.7])).toBe('Europe/Lisbon');
  });

  test('is known to moment and Intl everywhere', () => {
    const zones = new Map();
    for (let lat = -90; lat <= 90; lat += 0.5) {
      for (let lon = -180; lon <= 180; lon += 0.5) zones.set(lookUpZone(lat, lon), lon);
    }
    expect(zones.size).toBeGreaterThan(300);
    for (const [zone, lon] of zones) {
      const timeZone = usableZone(zone, lon);
      expect(moment.tz.zone(timeZone), zone).not.toBeNull();
      expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow();
    }
  });

  test('that is too new gives way to one on the same clock, or to the longitude’s', () => {
    const twin = usableZone('Europe/Kyiv', 30, (zone) => zone !== 'Europe/Kyiv');
    const offsets = (zone) =>
      [1, 7].map((month) => moment.tz(`2028-0${month}-15`, zone).utcOffset());
    expect([twin === 'Europe/Kyiv', offsets(twin)]).toEqual([false, [120, 180]]);
    expect([usableZone('New/East', 30), usableZone('New/West', -75)]).toEqual([
      'Etc/GMT-2',
      'Etc/GMT+5',
    ]);
  });
});
