import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Grid } from '@cwg/grib';
import { encodeMessage, type FieldSpec } from '@cwg/grib/testing';

/** A constant, a value for each place and hour, or the values of each hour's nodes. */
type Values =
  | number
  | ((lat: number, lon: number, hour: number) => number)
  | { at(hour: number): readonly number[] };

/** A made-up GFS run, in the files' units. Fields that are left out are not written. */
export interface RunSpec {
  issuedAt: number;
  grid: Grid;
  hours: readonly number[];
  temperature?: Values;
  windU?: Values;
  windV?: Values;
  gust?: Values;
  humidity?: Values;
  cloud?: Values;
  ozone?: Values;
  terrain?: Values;
  /** The amount in the 6-hour bucket that the hour lies in, up to that hour. */
  rainBucket?: Values;
  /** The amount since the start of the run. */
  rainTotal?: Values;
  format?: Partial<FieldSpec>;
}

export const FIELD_IDS = {
  temperature: { code: [0, 0], level: [103, 2] },
  windU: { code: [2, 2], level: [103, 10] },
  windV: { code: [2, 3], level: [103, 10] },
  gust: { code: [2, 22], level: [1, 0] },
  humidity: { code: [1, 1], level: [103, 2] },
  cloud: { code: [6, 1], level: [10, 0] },
  ozone: { code: [14, 0], level: [200, 0] },
  terrain: { code: [3, 5], level: [1, 0] },
  rainBucket: { code: [1, 8], level: [1, 0] },
  rainTotal: { code: [1, 8], level: [1, 0] },
} as const;

export const bucketStart = (hour: number): number => 6 * Math.floor((hour - 1) / 6);

export function hoursFrom(first: number, last: number, step = 1): number[] {
  return Array.from({ length: (last - first) / step + 1 }, (_, index) => first + index * step);
}

export function valuesOn(grid: Grid, values: Values, hour: number): readonly number[] {
  if (typeof values === 'object') return values.at(hour);
  return Array.from({ length: grid.columns * grid.rows }, (_, node) => {
    const lat = grid.firstLat + Math.floor(node / grid.columns) * grid.latStep;
    const lon = grid.firstLon + (node % grid.columns) * grid.lonStep;
    return typeof values === 'number' ? values : values(lat, lon, hour);
  });
}

export function encodeStep(run: RunSpec, hour: number): Buffer {
  const names = Object.keys(FIELD_IDS) as (keyof typeof FIELD_IDS)[];
  const messages = names.flatMap((name) => {
    const values = run[name];
    const isRain = name === 'rainBucket' || name === 'rainTotal';
    if (values === undefined || (isRain && hour === 0)) return [];
    const rainStart = name === 'rainBucket' ? bucketStart(hour) : 0;
    return encodeMessage({
      referenceTime: run.issuedAt,
      grid: run.grid,
      ...FIELD_IDS[name],
      start: isRain ? rainStart : hour,
      window: isRain ? { length: hour - rainStart, statistic: 1 } : undefined,
      values: valuesOn(run.grid, values, hour),
      ...run.format,
    });
  });
  return Buffer.concat(messages);
}

/** One file a step, named as NOAA names them. Returns the paths. */
export function writeRun(dir: string, run: RunSpec): string[] {
  mkdirSync(dir, { recursive: true });
  return run.hours.map((hour) => {
    const path = join(dir, `gfs.pgrb2.0p25.f${String(hour).padStart(3, '0')}`);
    writeFileSync(path, encodeStep(run, hour));
    return path;
  });
}
