import {
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
  statSync,
  truncateSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';
import { describe, expect, test } from 'vitest';
import {
  eventually,
  GRID,
  ISSUED,
  OLDER,
  olderRun,
  openFolder,
  run,
  serveFolder,
  tempFolder,
  twoRuns,
} from './folder-harness';
import { encodeStep, hoursFrom, writeRun } from './generated-run';

const storeOf = (dataDir) => join(dataDir, 'decoded-weather');
const copies = (dataDir) =>
  readdirSync(storeOf(dataDir), { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
/** Differs for a file that was written again. */
const identities = (dataDir) =>
  copies(dataDir).map((path) => `${path} ${statSync(path).ino} ${statSync(path).mtimeMs}`);
const issues = (runs) => runs.map(({ issuedAt }) => issuedAt);
const minutesAgo = (path, minutes) => {
  const time = new Date(Date.now() - minutes * 60_000);
  utimesSync(path, time, time);
};

/** Two bytes a node for three fields at hour 0, and for rain as well after it. */
const [NEWER_FIELDS, OLDER_FIELDS] = [3 + 12 * 4, 3 + 24 * 4];
const FIELD_BYTES = 21 * 21 * 2;

describe('each file is decoded once', () => {
  test('a restart reuses the store', async () => {
    const { dir } = twoRuns();
    const { dataDir } = await openFolder(dir);
    const before = identities(dataDir);
    const { forecast } = await openFolder(dir, { dataDir });
    expect((await forecast(1, 2)).each('tempC')).toEqual([10, 10]);
    expect([before.length, identities(dataDir)]).toEqual([13 + 25, before]);
  });

  test('a new or replaced file leaves the rest of its run alone', async () => {
    const { dir, paths } = twoRuns();
    const { dataDir, scan, forecast } = await openFolder(dir);
    const before = identities(dataDir);
    writeRun(dirname(paths[0]), run({ hours: [13] }));
    writeFileSync(paths[11], encodeStep(run({ temperature: 293.15 }), 11));
    await scan();
    expect((await forecast(10, 12)).each('tempC')).toEqual([10, 20, 10]);
    const after = identities(dataDir);
    expect(after).toHaveLength(before.length + 1);
    expect(before.filter((copy) => !after.includes(copy))).toHaveLength(1);
  });

  test('a ride reads the store and not the files', async () => {
    const { dir } = twoRuns();
    const { forecast } = await openFolder(dir);
    rmSync(dir, { recursive: true });
    expect((await forecast(1, 2)).each('tempC')).toEqual([10, 10]);
  });

  test('a crowd of rides over more files than are held open all get their weather', async () => {
    const dir = tempFolder();
    const grid = { ...GRID, columns: 2, rows: 2, firstLat: 47, firstLon: 8 };
    const temperature = (_, __, hour) => 273.15 + hour / 100;
    writeRun(dir, run({ grid, hours: hoursFrom(0, 600), temperature }));
    const { forecast } = await openFolder(dir);
    for (const { each } of await Promise.all([forecast(0, 599), forecast(0, 599)])) {
      expect(each('tempC')).toEqual(hoursFrom(0, 599).map((hour) => hour / 100));
    }
  });

  test('run totals beside the buckets are not stored', async () => {
    const sizes = [];
    for (const rainTotal of [undefined, 0]) {
      const { dataDir } = await openFolder(twoRuns({ rainTotal }).dir);
      sizes.push(copies(dataDir).reduce((sum, path) => sum + statSync(path).size, 0));
    }
    expect(sizes[1]).toBe(sizes[0]);
  });
});

describe('the store follows the folder', () => {
  test('a run that was swapped for a newer one serves until that is whole, and then goes', async () => {
    const dir = tempFolder();
    writeRun(join(dir, 'old'), olderRun());
    const { dataDir, published, scan } = await openFolder(dir);
    published.length = 0;
    rmSync(join(dir, 'old'), { recursive: true });
    writeRun(join(dir, 'new'), run());
    await scan();
    expect(published.map(issues)).toEqual([[OLDER], [ISSUED]]);
    expect(copies(dataDir)).toHaveLength(13);
  });

  test('the newest run is decoded first', async () => {
    const { published } = await openFolder(twoRuns().dir);
    expect(published.map(issues)).toEqual([[], [ISSUED], [ISSUED, OLDER]]);
  });

  test('a damaged file leaves nothing behind', async () => {
    const dir = tempFolder();
    writeRun(dir, run({ hours: [1], windV: 900 }));
    expect(copies((await openFolder(dir)).dataDir)).toEqual([]);
  });

  test('DATA_DIR may be the weather folder', async () => {
    const { dir } = twoRuns();
    const { scan, faults } = await openFolder(dir, { dataDir: dir });
    await scan();
    expect([faults, copies(dir).length]).toEqual([[], 38]);
  });

  test("what ended processes left is deleted, and a running one's work is not", async () => {
    const { dataDir, scan } = await openFolder(twoRuns().dir);
    const own = dirname(copies(dataDir)[0]);
    const left = [
      [join(own, 'a.part'), 9],
      [join(own, 'b.part'), 11],
      [join(storeOf(dataDir), 'in-use'), 59],
      [join(storeOf(dataDir), 'former'), 61],
    ];
    for (const [path, minutes] of left) {
      if (path.endsWith('.part')) writeFileSync(path, '');
      else mkdirSync(path);
      minutesAgo(path, minutes);
    }
    for (const path of [...copies(dataDir).filter((copy) => !copy.endsWith('.part')), own]) {
      minutesAgo(path, 600);
    }
    await scan();
    expect(left.map(([path]) => existsSync(path))).toEqual([true, false, true, false]);
    expect(copies(dataDir)).toHaveLength(38 + 1);
  });
});

describe('bounds', () => {
  test.each([
    ['maxBytes', FIELD_BYTES],
    ['maxFields', 1],
  ])('past %s the oldest run is left out', async (limit, perField) => {
    const { dir } = twoRuns();
    const all = (NEWER_FIELDS + OLDER_FIELDS) * perField;
    expect((await openFolder(dir, { [limit]: all })).faults).toEqual([]);
    expect((await openFolder(dir, { [limit]: all - 1 })).faults).toMatchObject([
      { path: dir, reason: 'only the newest 37 files are read; delete old runs' },
    ]);
    const { dataDir, published } = await openFolder(dir, { [limit]: NEWER_FIELDS * perField });
    expect([issues(published.at(-1)), copies(dataDir).length]).toEqual([[ISSUED], 13]);
  });

  test('a deleted run makes room first where both would not fit', async () => {
    const dir = tempFolder();
    writeRun(join(dir, 'old'), olderRun());
    const { published, scan } = await openFolder(dir, { maxBytes: OLDER_FIELDS * FIELD_BYTES });
    published.length = 0;
    rmSync(join(dir, 'old'), { recursive: true });
    writeRun(join(dir, 'new'), run());
    await scan();
    expect([published[0], issues(published.at(-1))]).toEqual([[], [ISSUED]]);
  });
});

describe('a store in trouble', () => {
  test('deleted under a running server, it is made again for the next ride', async () => {
    const { dataDir, forecast, logged } = await serveFolder(twoRuns().dir);
    rmSync(dataDir, { recursive: true });
    const rides = await Promise.all([forecast(1, 2), forecast(5, 7)]);
    expect([issues(rides), logged]).toEqual([[ISSUED, ISSUED], []]);
  });

  test('deleted during a ride, it costs that ride only the hours around it', async () => {
    const { dataDir, ride } = await openFolder(twoRuns().dir);
    const ask = await ride(5, 6);
    rmSync(dataDir, { recursive: true });
    expect((await ask(0, 10)).hourNumbers).toEqual([5, 6]);
  });

  test.each([0, 500, 2000])(
    'copies cut to %i bytes are never used, and are mended',
    async (size) => {
      const { dataDir, forecast, scan } = await openFolder(twoRuns().dir);
      for (const path of copies(dataDir)) truncateSync(path, size);
      await expect(forecast(1, 2, { lat: 50, lon: 10 })).rejects.toThrow('Try again later');
      await scan();
      expect((await forecast(1, 2)).each('tempC')).toEqual([10, 10]);
    },
  );

  test('one that cannot be written is logged once, and used when it can be', async () => {
    const dataDir = tempFolder();
    writeFileSync(storeOf(dataDir), 'in the way');
    const { forecast, logged } = await serveFolder(twoRuns().dir, { dataDir });
    await expect(forecast(1, 2)).rejects.toThrow('no usable');
    rmSync(storeOf(dataDir));
    expect((await forecast(1, 2)).issuedAt).toBe(ISSUED);
    expect(logged.filter(({ path }) => path)).toMatchObject([
      { msg: 'New weather cannot be stored under DATA_DIR', reason: 'ENOTDIR' },
    ]);
  });
});

describe('waiting for the decoder', () => {
  test('a first start waits for a whole run, however long that takes', async () => {
    const { forecast } = await serveFolder(twoRuns().dir, { patienceMs: 0 });
    expect((await forecast(0, 11)).issuedAt).toBe(ISSUED);
  });

  test('a restart serves the stored run while a long new one is decoded', async () => {
    const dir = tempFolder();
    writeRun(join(dir, 'old'), olderRun());
    const { dataDir } = await openFolder(dir);
    writeRun(join(dir, 'new'), run({ hours: hoursFrom(0, 400) }));
    const { source, forecast } = await serveFolder(dir, { dataDir, patienceMs: 0 });
    expect(source.reach().issuedAt).toBe(OLDER);
    await expect(forecast(100, 101)).rejects.toThrow('being prepared');
    await eventually(async () => expect((await forecast(100, 101)).issuedAt).toBe(ISSUED));
  });
});

describe('two servers on one DATA_DIR', () => {
  test('share the copies of one folder', async () => {
    const [{ dir }, dataDir] = [twoRuns(), tempFolder()];
    const servers = await Promise.all([1, 2].map(() => openFolder(dir, { dataDir })));
    rmSync(join(dir, 'gfs.20260620'), { recursive: true });
    await Promise.all(servers.map(({ scan }) => scan()));
    for (const { forecast, faults } of servers) {
      expect([(await forecast(0, 11)).issuedAt, faults]).toEqual([ISSUED, []]);
    }
    expect(copies(dataDir)).toHaveLength(13);
  });

  test("with different folders leave each other's copies alone", async () => {
    const first = await openFolder(twoRuns().dir);
    await openFolder(twoRuns({ temperature: 293.15 }).dir, { dataDir: first.dataDir });
    expect((await first.forecast(1, 1)).each('tempC')).toEqual([10]);
  });
});
