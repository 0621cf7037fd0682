import {
  appendFileSync,
  mkdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { basename, join } from 'node:path';
import { describe, expect, test, vi } from 'vitest';
import { WeatherUnavailable } from '../../src/weather/weather-source';
import {
  at,
  eventually,
  GRID,
  HOME,
  ISSUED,
  OLDER,
  olderRun,
  openFolder,
  openRun,
  run,
  serveFolder,
  steadyRain,
  tempFolder,
  twoRuns,
  without,
} from './folder-harness';
import { encodeStep, hoursFrom, writeRun } from './generated-run';

const skipped = (logged) =>
  logged.filter(({ path }) => path).map(({ path, reason }) => [basename(path), reason]);

describe('choosing a run', () => {
  test('the newest wins where it covers the whole ride', async () => {
    const { forecast } = await openFolder(twoRuns({ grid: { ...GRID, rows: 10 } }).dir);
    expect((await forecast(0, 11)).issuedAt).toBe(ISSUED);
    expect((await forecast(10, 13)).each('tempC')).toEqual([5, 5, 5, 5]);
    expect((await forecast(-1, 2)).issuedAt).toBe(OLDER);
    expect((await forecast(1, 2, HOME, { lat: 48, lon: 8 })).issuedAt).toBe(OLDER);
  });

  test('buckets of two runs are never subtracted from each other', async () => {
    const { dir } = twoRuns(
      { hours: hoursFrom(0, 3), rainBucket: steadyRain(1) },
      { rainBucket: steadyRain(5) },
    );
    const { forecast } = await openFolder(dir);
    expect((await forecast(1, 2)).each('precipMmH')).toEqual([1, 1]);
    expect((await forecast(2, 4)).each('precipMmH')).toEqual([5, 5, 5]);
  });

  test.each([
    ['one step', without(4)],
    ['what looks like a 3-hour step', without(4, 5)],
    ['the steps before its last file', [0, 1, 2, 3, 6]],
    ['all but two files', [0, 6]],
  ])('a run that still lacks %s loses to a complete one', async (_, hours) => {
    const { forecast } = await openFolder(twoRuns({ hours }).dir);
    expect((await forecast(3, 5)).issuedAt).toBe(OLDER);
  });

  test("a ride that ends in an arriving run's last step gets the older run's rain", async () => {
    const fromHour20 = (lead) => (_, __, hour) => 3 * Math.max(hour - lead - 20, 0);
    const { dir } = twoRuns(
      { hours: hoursFrom(0, 20), rainBucket: undefined, rainTotal: fromHour20(0) },
      { hours: hoursFrom(0, 30), rainBucket: undefined, rainTotal: fromHour20(6) },
    );
    const { forecast } = await openFolder(dir);
    expect((await forecast(18, 19)).issuedAt).toBe(ISSUED);
    expect((await forecast(18, 20)).each('precipMmH')).toEqual([0, 0, 3]);
  });

  test('a run with a hole serves the rides on either side, and none across it', async () => {
    const { forecast } = await openRun({ hours: without(4, 5) });
    expect((await forecast(0, 2)).hours).toHaveLength(3);
    await expect(forecast(0, 3)).rejects.toThrow('gap');
    expect((await forecast(6, 12)).hours).toHaveLength(7);
    await expect(forecast(3, 6)).rejects.toThrow('gap');
  });

  test('a hole in the rain alone is a hole', async () => {
    const { dir, paths } = twoRuns();
    writeFileSync(paths[6], encodeStep(run({ rainBucket: undefined }), 6));
    const { forecast } = await openFolder(dir);
    expect((await forecast(4, 7)).issuedAt).toBe(OLDER);
  });

  test('a lone long step is used where no other run covers the ride', async () => {
    const { forecast } = await openRun({ hours: [0, 1, 2, 3, 6], rainBucket: steadyRain(1) });
    expect((await forecast(3, 5)).each('precipMmH')).toEqual([1, 1, 1]);
  });

  test('of the same run on two grids, the finer one wins where it reaches', async () => {
    const wide = { ...GRID, firstLat: 40, firstLon: 0, latStep: 1, lonStep: 1 };
    const { forecast } = await openFolder(twoRuns({}, { issuedAt: ISSUED, grid: wide }).dir);
    expect((await forecast(1, 1)).each('tempC')).toEqual([10]);
    expect((await forecast(1, 1, HOME, { lat: 55, lon: 8 })).each('tempC')).toEqual([5]);
  });

  test('two producers with the same time and grid do not complete each other', async () => {
    const other = { issuedAt: ISSUED, temperature: undefined, format: { centre: 98 } };
    const { forecast } = await openFolder(twoRuns({ rainBucket: undefined }, other).dir);
    await expect(forecast(1, 2)).rejects.toThrow('no usable');
  });

  test('every run of a long pile can still be used', async () => {
    const dir = tempFolder();
    const starts = hoursFrom(0, 240, 6);
    for (const start of starts) {
      writeRun(join(dir, `${start}`), run({ issuedAt: at(start), hours: [0, 1] }));
    }
    const { forecast } = await openFolder(dir);
    for (const start of [...starts, 0]) {
      expect((await forecast(start, start + 1)).issuedAt).toBe(at(start));
    }
  });
});

describe('refusals', () => {
  test.each([
    [11, 13, 'past the end of the forecast (2026-06-21 12:00 UTC)'],
    [-1, 1, 'before the forecast begins (2026-06-21 00:00 UTC)'],
  ])('hours %i to %i are %s', async (first, last, message) => {
    const failure = await (await openRun()).forecast(first, last).catch((error) => error);
    expect(failure).toBeInstanceOf(WeatherUnavailable);
    expect(failure.message).toContain(message);
  });

  test.each(['temperature', 'windU', 'windV', 'rainBucket'])(
    'without %s there is no forecast',
    async (name) => {
      const { forecast } = await openRun({ [name]: undefined });
      await expect(forecast(1, 2)).rejects.toThrow('no usable weather forecast');
    },
  );
});

describe('a changing folder', () => {
  test('a folder that appears, a new run and a deleted run need no restart', async () => {
    const dir = join(tempFolder(), 'later');
    const { forecast, logged } = await serveFolder(dir, { rescanMs: 10 });
    expect(skipped(logged)).toEqual([['later', 'cannot be read (ENOENT)']]);
    expect(logged.at(-1).msg).toContain('no run with temperature, wind and rain');
    const issued = (time) =>
      eventually(async () => expect((await forecast(1, 2)).issuedAt).toBe(time));

    writeRun(join(dir, 'old'), olderRun());
    await issued(OLDER);
    writeRun(join(dir, 'new'), run());
    await issued(ISSUED);
    rmSync(join(dir, 'new'), { recursive: true });
    await issued(OLDER);
  });

  test('a replaced file takes the place of what was cached, but not in a ride under way', async () => {
    const { dir, paths } = twoRuns();
    const { source, forecast } = await serveFolder(dir, { rescanMs: 10 });
    const underWay = await source.forRide({ places: [HOME], from: at(1), to: at(1) });
    writeFileSync(paths[1], encodeStep(run({ temperature: 293.15 }), 1));
    await eventually(async () => expect((await forecast(1, 1)).each('tempC')).toEqual([20]));
    const { hours } = await underWay.getHourlyPointForecast(47, 8, at(1), at(1));
    expect(hours[0].tempC).toBeCloseTo(10);
  });

  test('a ride that no run covers does not wait for the next scan', async () => {
    const dir = tempFolder();
    const { forecast } = await serveFolder(dir);
    await expect(forecast(1, 2)).rejects.toThrow('no usable');
    writeRun(dir, run());
    expect((await forecast(1, 2)).issuedAt).toBe(ISSUED);
  });

  test('it tells how fresh its newest usable run is, and how far any run reaches', async () => {
    const dir = tempFolder();
    const { source } = await serveFolder(dir, { rescanMs: 10 });
    expect(source.reach()).toBeNull();
    writeRun(join(dir, 'no rain'), run({ issuedAt: at(6), rainBucket: undefined }));
    writeRun(join(dir, 'old'), olderRun());
    writeRun(join(dir, 'new'), run());
    await eventually(() => expect(source.reach()).toEqual({ issuedAt: ISSUED, until: at(18) }));
  });

  test('a file that is being copied is logged once, and used when it is whole', async () => {
    const { dir, paths } = twoRuns();
    const bytes = readFileSync(paths[2]);
    truncateSync(paths[2], 100);
    const { forecast, logged } = await serveFolder(dir, { rescanMs: 10 });
    expect((await forecast(1, 3)).issuedAt).toBe(OLDER);

    appendFileSync(paths[2], bytes.subarray(100, 300));
    writeFileSync(join(dir, 'scanned'), 'since');
    await eventually(() => expect(logged).toHaveLength(2));
    appendFileSync(paths[2], bytes.subarray(300));
    await eventually(async () => expect((await forecast(1, 3)).issuedAt).toBe(ISSUED));
    expect(skipped(logged)).toEqual([
      ['gfs.pgrb2.0p25.f002', expect.stringContaining('half-copied')],
      ['scanned', 'not a GRIB file'],
    ]);
  });

  test('closing leaves no timer', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    const { source } = await serveFolder(tempFolder());
    const before = vi.getTimerCount();
    await source.close();
    const after = vi.getTimerCount();
    vi.useRealTimers();
    expect([before, after]).toEqual([1, 0]);
  });
});

describe('files that are of no use', () => {
  test('strangers are named, and companions are not', async () => {
    const { dir, paths } = twoRuns();
    writeFileSync(`${paths[1]}.idx`, '1:0:d=2026062100:TMP:2 m above ground:1 hour fcst:');
    writeFileSync(join(dir, '.f013.Xa3b'), 'GRIB');
    writeFileSync(join(dir, 'empty'), '');
    writeFileSync(join(dir, 'error.html'), '<h1>Over rate limit</h1>');
    mkdirSync(join(dir, 'links'));
    symlinkSync(dir, join(dir, 'links/loop'));
    const { forecast, faults } = await openFolder(dir);
    expect((await forecast(0, 11)).issuedAt).toBe(ISSUED);
    expect(skipped(faults).sort()).toEqual([
      ['empty', 'the file is empty'],
      ['error.html', 'not a GRIB file'],
    ]);
  });

  test('usable fields are read beside unsupported ones', async () => {
    const { dir, paths } = twoRuns();
    appendFileSync(paths[2], encodeStep(run({ format: { claim: { packing: 40 } } }), 2));
    const { forecast, faults } = await openFolder(dir);
    expect((await forecast(1, 3)).issuedAt).toBe(ISSUED);
    expect(skipped(faults)).toEqual([
      ['gfs.pgrb2.0p25.f002', 'JPEG 2000 packing (template 5.40) is not supported'],
    ]);
  });

  test('damage that shows only in the values drops the whole file', async () => {
    const { dir, paths } = twoRuns();
    writeFileSync(paths[2], encodeStep(run({ temperature: 2831.5 }), 2));
    const { forecast, faults } = await openFolder(dir);
    const rides = await Promise.all([forecast(1, 3), forecast(2, 4), forecast(7, 9)]);
    expect(rides.map(({ issuedAt }) => issuedAt)).toEqual([OLDER, OLDER, ISSUED]);
    expect(skipped(faults)).toEqual([
      ['gfs.pgrb2.0p25.f002', 'it holds impossible values of temperature'],
    ]);
  });

  test('past the limit on files, the oldest are left out and the log says so', async () => {
    const dir = tempFolder();
    for (const path of writeRun(join(dir, 'old'), olderRun())) utimesSync(path, 1, 1);
    writeRun(join(dir, 'new'), run());
    expect((await openFolder(dir, { maxFiles: 38 })).faults).toEqual([]);

    const { forecast, faults } = await openFolder(dir, { maxFiles: 13 });
    expect((await forecast(0, 12)).issuedAt).toBe(ISSUED);
    await expect(forecast(12, 13)).rejects.toThrow('past the end');
    expect(faults.map(({ reason }) => reason)).toEqual([expect.stringContaining('newest 13')]);
  });
});
