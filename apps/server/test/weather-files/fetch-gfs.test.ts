import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';
import { fetchNewestRun } from '../../src/fetch-gfs/fetch-run';
import { readFetchSettings } from '../../src/fetch-gfs/settings';
import { describeWeatherFolder } from '../../src/weather/files/describe-folder';
import { runServer } from '../support/server-process';
import { at, tempFolder } from './folder-harness';
import { hoursFrom } from './generated-run';
import { noaaStandIn } from './noaa-stand-in';

const [NEWEST, BEFORE, EARLIER] = ['2026062100', '2026062018', '2026062012'];
const ALL_HOURS = [...hoursFrom(0, 120), ...hoursFrom(123, 192, 3)];

/** Every fetch goes to the stand-in. */
async function setUp(published, interfere = undefined, more = {}) {
  const dir = tempFolder();
  const { url, requests } = await noaaStandIn(published, interfere);
  const environment = { WEATHER_DIR: dir, GFS_PAUSE_MS: '0', ...more, GFS_URL: url };
  return {
    dir,
    requests,
    environment,
    fetchAt: (hour) => fetchNewestRun(readFetchSettings(environment), at(hour)),
    list: (name = '') => readdirSync(join(dir, name)).sort(),
  };
}

/** Files that count as a run's steps, without fetching them. */
function pretendRun(dir, name, hours = ALL_HOURS) {
  mkdirSync(join(dir, name));
  for (const hour of hours) writeFileSync(join(dir, name, `f${String(hour).padStart(3, '0')}`), '');
}

test('it fetches every field and hour of the newest complete run, once', async () => {
  const { dir, requests, fetchAt, list } = await setUp({ [NEWEST]: 189, [BEFORE]: 384 });
  expect(await fetchAt(4)).toBe(`Fetched run ${BEFORE}.`);
  expect([list(), requests.length]).toEqual([[BEFORE], 1 + 145]);
  const text = await describeWeatherFolder(dir);
  expect(text).toContain(
    'temperature, wind u, wind v, gusts, rain, humidity, cloud, ozone, terrain',
  );
  expect(text).toContain('Hours   0 to 192');
  expect(requests[1].query.has('subregion')).toBe(false);

  expect(await fetchAt(4)).toBe(`Run ${BEFORE} is still the newest.`);
  expect(requests).toHaveLength(1 + 145 + 1);
  await fetchAt(3.99);
  expect(requests).toHaveLength(1 + 145 + 1);
});

test('it asks for the area', async () => {
  const { requests, fetchAt } = await setUp({}, undefined, { GFS_AREA: '43,49.5,-4,17' });
  await expect(fetchAt(5)).rejects.toThrow('None of the last 3 runs is published');
  expect(requests.map(({ name }) => name)).toEqual([NEWEST, BEFORE, EARLIER]);
  expect(Object.fromEntries(requests[0].query)).toMatchObject({
    subregion: '',
    bottomlat: '43',
    toplat: '49.5',
    leftlon: '-4',
    rightlon: '17',
  });
});

describe.each([
  [
    'a throttling redirect',
    ({ response }) => response.writeHead(302, { location: '/busy' }).end('Over rate limit'),
    'status 302',
  ],
  [
    'a server error with GRIB in it',
    ({ response, step }) => response.writeHead(503).end(step()),
    'status 503',
  ],
  ['a step that is missing', ({ response }) => response.writeHead(404).end(), 'status 404'],
  ['a page of text', ({ response }) => response.end('<h1>Over rate limit</h1>'), 'not a GRIB file'],
  ['an empty answer', ({ response }) => response.end(), 'the file is empty'],
  ['half a message', ({ response, step }) => response.end(step().subarray(0, -20)), 'cut off'],
  ['a cut connection', ({ response }) => response.destroy(), 'fetch failed'],
  [
    'a step without rain',
    ({ response, step }) => response.end(step({ rainBucket: undefined })),
    'lacks the rain',
  ],
  [
    'a step of another run',
    ({ response, step }) => response.end(step({ issuedAt: at(-24) })),
    'of that run',
  ],
  ['impossible values', ({ response, step }) => response.end(step({ windU: 900 })), 'impossible'],
])('%s', (_, answer, reason) => {
  test('is tried five times and never saved, and the next fetch goes on from there', async () => {
    let failures = 5 + 4;
    const { dir, requests, fetchAt, list } = await setUp(
      { [NEWEST]: 384 },
      (request) => request.hour === 2 && failures-- > 0 && (answer(request), true),
    );
    pretendRun(dir, NEWEST, ALL_HOURS.slice(4, -1));
    pretendRun(dir, EARLIER, [0]);
    const before = list(NEWEST);
    await expect(fetchAt(5)).rejects.toThrow(reason);
    expect([list(), list(NEWEST)]).toEqual([
      [EARLIER, NEWEST],
      ['f000', 'f001', ...before],
    ]);

    requests.length = 0;
    await fetchAt(5);
    expect(requests.map(({ hour }) => hour)).toEqual([192, 2, 2, 2, 2, 2, 3]);
    expect(list(NEWEST)).toHaveLength(145);
  });
});

test('it keeps the complete run before the newest, and what is not its own', async () => {
  const { dir, fetchAt, list } = await setUp({});
  for (const name of [NEWEST, EARLIER, '2026062006', 'archive']) pretendRun(dir, name);
  for (const name of [BEFORE, `.${BEFORE}-77`, `.${NEWEST}-78`, '2026062106']) {
    pretendRun(dir, name, [0, 192]);
  }
  await fetchAt(5);
  expect(list()).toEqual([`.${NEWEST}-78`, EARLIER, NEWEST, '2026062106', 'archive']);
});

test.each([
  ['WEATHER_DIR', ''],
  ['GFS_URL', 'http://127.0.0.1/{date}/{cycle}'],
  ['GFS_URL', 'file:///{date}/{cycle}/{hour}'],
  ['GFS_AREA', 'alps'],
  ['GFS_AREA', '49,43,4,17'],
  ['GFS_AREA', '43,49,17,4'],
  ['GFS_PAUSE_MS', '-1'],
])('%s cannot be "%s"', (name, value) => {
  expect(() => readFetchSettings({ WEATHER_DIR: 'weather', [name]: value })).toThrow(
    `${name} must`,
  );
});

test('as a command it fails loudly', async () => {
  const { environment } = await setUp({});
  const main = fileURLToPath(new URL('../../src/fetch-gfs/main.ts', import.meta.url));
  const command = runServer(['--import', 'tsx', main], environment);
  expect(await command.exited).toBe(1);
  expect(command.output()).toContain('If NOAA has renamed its files, set GFS_URL.');
});
