import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';
import { describe, expect, test } from 'vitest';
import { readGpx } from '../src/routes/gpx/read-gpx';
import { gpxFile, gpxOf, northbound, northboundGpx, trackPoints } from './support/gpx';
import { hasSharedGpx, importRoute, SHARED_GPX } from './support/rides';
import { testServer } from './support/test-server';

const newRider = async () => (await testServer()).signIn();

describe.skipIf(!hasSharedGpx)('real files', () => {
  const files = hasSharedGpx ? JSON.parse(readFileSync(`${SHARED_GPX}expected.json`, 'utf8')) : [];
  const upload = (rider, file) =>
    rider.post(`/routes?fileName=${file}`, readFileSync(SHARED_GPX + file));

  test.each(files)('$file $outcome', async ({ file, outcome, name, distanceKm, points }) => {
    const server = await testServer();
    const rider = await server.signIn();
    const { status, body: route } = await upload(rider, file);
    expect(status).toBe(outcome === 'imports' ? 201 : 422);
    expect((await rider.get('/routes')).body.routes).toHaveLength(status === 201 ? 1 : 0);
    if (status !== 201) return;

    expect(route.name).toBe(name);
    // This hike's altimeter leaps 67 m and back within 100 m.
    const faults = file.startsWith('gpsbabel') ? ['false-slopes'] : [];
    expect(route.notices.map(({ kind }) => kind)).toEqual(faults);
    expect(Math.abs(route.distanceKm / distanceKm - 1)).toBeLessThan(0.005);
    expect((await rider.get(`/routes/${route.id}`)).body.points).toHaveLength(points);
    for (const direction of ['forward', 'reverse']) {
      const request = { routeId: route.id, startAt: server.now(), effort: 'easy', direction };
      const { body } = await rider.post('/forecasts', request);
      expect(body.segments.at(-1).endKm).toBeCloseTo(route.distanceKm, 2);
      expect(body.recommendation.items.length).toBeGreaterThan(1);
    }
  });

  test('a pass keeps its gain within 5 %, and a flat recording shows little', async () => {
    const rider = await newRider();
    const gainOf = async (file) => (await upload(rider, `${file}.gpx`)).body.elevationGainM;
    expect(await gainOf('alpine-col-de-parquetout-strava')).toBeGreaterThan(741 * 0.95);
    expect(await gainOf('alpine-etape-du-tour-2025')).toBeGreaterThan(4550.7 * 0.95);
    expect(await gainOf('garmin-connect-out-and-back')).toBeLessThan(30);
  });
});

describe('a file as riders save it gives the same route', () => {
  const name = 'Côte & Tür';
  const clean = gpxOf(
    northbound(12, 200, (km) => 400 + 20 * km),
    'Côte &amp; Tür',
  );
  const declaring = (encoding) => clean.replace('UTF-8', encoding);
  const utf16 = Buffer.from(`\ufeff${declaring('UTF-16')}`, 'utf16le');

  test.each(
    Object.entries({
      'a byte order mark': `\ufeff${clean}`,
      'UTF-16, little-endian': utf16,
      'UTF-16, big-endian': Buffer.from(utf16).swap16(),
      'Latin-1': Buffer.from(declaring('ISO-8859-1'), 'latin1'),
      'a blank first line': `\r\n\r\n${clean}`,
      'Windows line ends': clean.replaceAll('\n', '\r\n'),
      'no declaration or namespace': clean.replace(/<\?.*\?>/, '').replace(/ xmlns="[^"]*"/, ''),
      'a prefix on every tag': clean.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns', 'xmlns:g'),
      'single quotes and padding': clean.replaceAll('"', "'").replaceAll('<ele>', '<ele> \n'),
      'spaces round equals signs': clean.replaceAll('lat=', 'lat = '),
      'a CDATA name': clean.replace('Côte &amp; Tür', `<![CDATA[${name}]]>`),
      'character references': clean.replace('ô', '&#244;').replace('ü', '&#xFC;'),
      'a route and no track': clean.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte'),
      'a route beside its track': clean.replace(
        '<trk>',
        `<rte><name>No</name>${trackPoints(northbound(9), 'rtept')}</rte><trk>`,
      ),
      'names and heights in extensions': clean.replaceAll(
        '</ele>',
        '</ele><name>P</name><extensions><x:ele>9</x:ele></extensions>',
      ),
      'the name in a GPX 1.0 header': clean.replace(/<trk>(<name>.*?<\/name>)/, '$1<trk>'),
      'padding after the end': `${clean}\n\0\0\0`,
    }),
  )('%s', async (_, file) => {
    expect(await importRoute(await newRider(), file)).toMatchObject({
      name,
      distanceKm: 12,
      elevationGainM: 240,
    });
  });

  test('wherever the upload is cut into chunks', async () => {
    const file = clean
      .replace('<trk>', '<!-- <trk> --><trk note="a > b">')
      .replace('Tür', 'Tür &#127821;');
    const bytes = Buffer.from(file.replace('<gpx', `${' '.repeat(1100)}<gpx`));
    const { track, name: read } = await readGpx(
      Readable.from([...bytes].map((byte) => Buffer.of(byte))),
    );
    expect([read, track.size]).toEqual([`${name} 🍍`, 201]);
  });
});

describe('a route', () => {
  test('keeps zero and negative heights, and takes empty ones as unknown', async () => {
    const rider = await newRider();
    const heights = [0, -12.5, '', 'nan', 'NaN', undefined, -32768];
    const { id } = await importRoute(rider, gpxOf(heights.map((ele, n) => [47 + n / 100, 8, ele])));
    const { points } = (await rider.get(`/routes/${id}`)).body;
    expect(points.map(({ eleM }) => eleM)).toEqual([0, -12.5, null, null, null, null, null]);
    expect(points[1]).toEqual({ lat: 47.01, lon: 8, eleM: -12.5 });
  });

  test('counts no distance for a gap between segments', async () => {
    const segment = (lon) =>
      `<trkseg>${trackPoints([
        [47, lon],
        [47.01, lon],
      ])}</trkseg>`;
    const route = await importRoute(
      await newRider(),
      gpxFile(`<trk>${segment(8)}${segment(9)}</trk>`),
    );
    expect(route).toMatchObject({ distanceKm: 2.224, hasElevation: false });
  });

  test('with no name takes the file’s', async () => {
    const server = await testServer();
    const nameFor = async (query) =>
      (await (await server.signIn()).post(`/routes${query}`, northboundGpx(5, ' '))).body.name;
    expect(await nameFor('?fileName=Sunday%20loop.v2.GPX')).toBe('Sunday loop.v2');
    expect(await nameFor('')).toBe('Unnamed route');
  });

  test('must be under 1,000 km', async () => {
    const rider = await newRider();
    expect((await rider.post('/routes', northboundGpx(999.99))).status).toBe(201);
    expect((await rider.post('/routes', northboundGpx(1000.01))).body.error.message).toContain(
      '1,000 km',
    );
  });

  test('is listed newest first, a page at a time when asked', async () => {
    const rider = await newRider();
    for (const name of ['a', 'b', 'c']) await importRoute(rider, northboundGpx(5, name));
    const page = async (query) => (await rider.get(`/routes${query}`)).body;
    const first = await page('?limit=2');
    const rest = await page(`?limit=2&cursor=${first.nextCursor}`);
    expect(
      [first, rest, await page('')].map(({ routes }) => routes.map(({ name }) => name).join('')),
    ).toEqual(['cb', 'a', 'cba']);
    expect(rest.nextCursor).toBeNull();
  });
});

describe('a refusal names the cause and saves nothing', () => {
  const clean = northboundGpx(12);
  test.each([
    ['cut off', clean.slice(0, 2000)],
    ['cut off', clean.slice(0, -6)],
    ['empty', ''],
    ['FIT file', Buffer.from('\x0e\x20\xa5\x52\xc3\xa9\x01\x00.FIT\x00\x00', 'latin1')],
    [
      'TCX file',
      '<?xml version="1.0"?><TrainingCenterDatabase><Courses/></TrainingCenterDatabase>',
    ],
    ['KML file', '<?xml version="1.0"?><kml xmlns="http://www.opengis.net/kml/2.2"></kml>'],
    ['web page', '<!DOCTYPE html><html><body>Sign in</body></html>'],
    ['ZIP', 'PK\x03\x04 and more'],
    ['not a GPX file', 'lat,lon\n47,8'],
    ['damaged', clean.replace('</trkpt>', '</wpt>')],
    ['decimal point', clean.replace('47.0000000', '47,0')],
    ['not a valid height', clean.replace('>400<', '>400 m<')],
    [
      '"91" is not a valid latitude',
      gpxOf([
        [47, 8],
        [91, 8],
      ]),
    ],
    [
      'longitude is missing',
      gpxOf([
        [47, 8],
        [47.1, ''],
      ]),
    ],
    [
      'no length',
      gpxOf([
        [47, 8],
        [47, 8],
      ]),
    ],
  ])('%s', async (cause, file) => {
    const rider = await newRider();
    const { status, body } = await rider.post('/routes', file);
    expect([status, body.error.message]).toEqual([422, expect.stringContaining(cause)]);
    expect((await rider.get('/routes')).body.routes).toEqual([]);
  });
});
