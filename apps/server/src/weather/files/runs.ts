import { HOUR_MS } from '@cwg/contracts';
import type { Grid, GribField } from '@cwg/grib';
import type { FileVersion } from './list-files';
import { ESSENTIALS, type Quantity } from './quantities';
import type { WeatherField } from './weather-file';

/** First and last hour, counted from the start of the run. */
export type HourRange = readonly [first: number, last: number];

/** One producer's model run on one grid. Fields of different runs are never combined. */
export interface Run {
  key: string;
  centre: number;
  issuedAt: number;
  grid: Grid;
  files: FileVersion[];
  /** The outer bounds of each quantity. There may be holes between them. */
  hours: Partial<Record<Quantity, HourRange>>;
}

export function runKeyOf({ centre, referenceTime, grid }: GribField): string {
  return [centre, referenceTime, ...Object.values(grid)].join();
}

/** Joins the parts of each run. Newest first and, at the same time, the finer grid first. */
export function mergeRuns(parts: Iterable<Run>): Run[] {
  const runs = new Map<string, Run>();
  for (const part of parts) {
    const run = runs.get(part.key) ?? { ...part, files: [], hours: {} };
    runs.set(part.key, run);
    for (const file of part.files) if (run.files.at(-1) !== file) run.files.push(file);
    for (const [quantity, range] of Object.entries(part.hours) as [Quantity, HourRange][]) {
      const [first, last] = run.hours[quantity] ?? range;
      run.hours[quantity] = [Math.min(first, range[0]), Math.max(last, range[1])];
    }
  }
  return [...runs.values()].sort(
    (a, b) =>
      b.issuedAt - a.issuedAt || a.grid.lonStep - b.grid.lonStep || (a.key < b.key ? -1 : 1),
  );
}

export function runsOf(fields: readonly WeatherField[]): Run[] {
  return mergeRuns(
    fields.map(({ file, quantity, grib }) => ({
      key: runKeyOf(grib),
      centre: grib.centre,
      issuedAt: grib.referenceTime,
      grid: grib.grid,
      files: [file],
      hours: { [quantity]: [grib.startHour, grib.endHour] },
    })),
  );
}

/** Such runs share their terrain, so their temperatures hold for the same heights. */
export const isSameModel = (a: Run, b: Run): boolean =>
  a.centre === b.centre && Math.abs(a.grid.lonStep / b.grid.lonStep - 1) < 0.001;

export const leadHour = (run: Run, time: number): number => (time - run.issuedAt) / HOUR_MS;
export const timeOf = (run: Run, hour: number): number => run.issuedAt + hour * HOUR_MS;

/** The hours between which the run has every essential quantity, or null if there are none. */
export function forecastHours({ hours }: Run): HourRange | null {
  let [first, last] = [-Infinity, Infinity];
  for (const quantity of ESSENTIALS) {
    const range = hours[quantity];
    if (!range) return null;
    [first, last] = [Math.max(first, range[0]), Math.min(last, range[1])];
  }
  return first <= last ? [first, last] : null;
}

export const formatUtc = (time: number): string =>
  `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
