import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { describeWeatherFolder } from '../../src/weather/files/describe-folder';
import { at, GRID, run, tempFolder } from './folder-harness';
import { encodeStep, writeRun } from './generated-run';

test('it tells what each run covers, and what is skipped and why', async () => {
  const dir = tempFolder();
  const paths = writeRun(join(dir, '00'), run({ grid: { ...GRID, firstLon: 358 }, cloud: 50 }));
  writeFileSync(paths[4], encodeStep(run({ grid: { ...GRID, firstLon: 358 }, windU: 900 }), 4));
  writeRun(join(dir, '18'), run({ issuedAt: at(-6), hours: [0], humidity: 50 }));
  writeFileSync(join(dir, 'notes.txt'), 'fetched by cron');

  expect(await describeWeatherFolder(dir)).toBe(`Weather folder ${dir}

Run 2026-06-21 00:00 UTC (12 files)
  Area    45°N to 50°N, 2°W to 3°E (21 x 21 nodes, 0.25° apart)
  Fields  temperature, wind u, wind v, rain, cloud
  Hours   0 to 2: 2026-06-21 00:00 UTC to 2026-06-21 02:00 UTC
  Hours   5 to 12: 2026-06-21 05:00 UTC to 2026-06-21 12:00 UTC
  No gusts: they are shown as unknown
  No humidity: it is shown as unknown
  No terrain: the height correction needs another run that has it

Run 2026-06-20 18:00 UTC (1 file)
  Area    45°N to 50°N, 5°E to 10°E (21 x 21 nodes, 0.25° apart)
  Fields  temperature, wind u, wind v, humidity
  Gives no forecast: it lacks rain

Skipped
  00/gfs.pgrb2.0p25.f004: it holds impossible values of wind u
  notes.txt: not a GRIB file
`);
});

test('it says so when the folder is not there', async () => {
  const dir = join(tempFolder(), 'absent');
  const text = await describeWeatherFolder(dir);
  expect(text).toContain('No forecast is possible');
  expect(text).toContain(`${dir}: cannot be read (ENOENT)`);
});
