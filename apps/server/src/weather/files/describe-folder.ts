import { relative } from 'node:path';
import type { Grid } from '@cwg/grib';
import { listFiles } from './decoding/list-files';
import { FileFailure, indexFile, readField, type FileField } from './decoding/weather-file';
import type { Slice } from './runs/fields';
import { wrapsRound } from './runs/grid-geometry';
import { ALL_QUANTITIES, ESSENTIALS, QUANTITIES, type Quantity } from './runs/quantities';
import { createFallTest } from './runs/rain-windows';
import { buildRun, formatUtc, groupByRun, isUsable, timeOf, type Run } from './runs/runs';

/**
 * What the folder covers, what is skipped and why: the text of the `weather` subcommand. It decodes
 * every field as the server does, and writes nothing.
 */
export async function describeWeatherFolder(dir: string): Promise<string> {
  const { files, unreadable: skipped } = await listFiles(dir, Infinity);
  const partial = new Map<string, string>();
  const sound: Slice<FileField>[] = [];
  for (const file of files) {
    try {
      const { slices, refusal } = await indexFile(file);
      for (const field of slices.flatMap(({ fields }) => fields)) await readField(field);
      sound.push(...slices);
      if (refusal) partial.set(file.path, refusal);
    } catch (error) {
      if (!(error instanceof FileFailure)) throw error;
      skipped.set(file.path, error.message);
    }
  }

  const falls = createFallTest<FileField>(async (field) => (await readField(field)).values);
  const runs: string[] = [];
  let hasForecast = false;
  for (const [origin, slices] of groupByRun(sound)) {
    const run = await buildRun(origin, slices, falls);
    hasForecast ||= isUsable(run);
    runs.push(
      describeRun(
        run,
        slices.flatMap(({ fields }) => fields),
      ),
    );
  }
  const linesOf = (reasons: Map<string, string>): string[] =>
    Array.from(reasons, ([path, reason]) => `${relative(dir, path) || dir}: ${reason}`).sort();
  const blocks = [
    `Weather folder ${dir}`,
    hasForecast ? '' : 'No forecast is possible: no run has temperature, wind and rain.',
    ...runs,
    block('Read only in part', linesOf(partial)),
    block('Skipped', linesOf(skipped)),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

function describeRun(run: Run, fields: readonly FileField[]): string {
  const present = new Set(fields.map(({ quantity }) => quantity));
  const lacking = ESSENTIALS.filter((quantity) => !present.has(quantity));
  const lines = [
    `Area    ${describeArea(run.grid)}`,
    `Fields  ${labels(ALL_QUANTITIES.filter((quantity) => present.has(quantity)))}`,
    ...(lacking.length > 0
      ? [`Gives no forecast: it lacks ${labels(lacking)}`]
      : [...describeHours(run), ...describeShortcomings(present)]),
  ];
  const { size } = new Set(fields.map(({ file }) => file));
  return block(`Run ${formatUtc(run.issuedAt)} (${size} ${size === 1 ? 'file' : 'files'})`, lines);
}

function describeHours(run: Run): string[] {
  const stretches = run.stretches.filter(([from, to]) => from < to);
  if (stretches.length === 0) return ['Gives no forecast: it has no two neighbouring steps'];
  return stretches.map(
    ([from, to]) =>
      `Hours   ${from} to ${to}: ${formatUtc(timeOf(run, from))} to ${formatUtc(timeOf(run, to))}`,
  );
}

function describeShortcomings(present: ReadonlySet<Quantity>): string[] {
  const lacks = (quantity: Quantity): boolean => !present.has(quantity);
  return [
    lacks('gust') && 'No gusts: they are shown as unknown',
    lacks('humidity') && 'No humidity: it is shown as unknown',
    lacks('cloud') && lacks('meanCloud') && 'No cloud: UV is estimated for a clear sky',
    lacks('terrain') && 'No terrain: the height correction needs another run that has it',
  ].filter((line) => line !== false);
}

function describeArea(grid: Grid): string {
  const round = (degrees: number): number => Number(degrees.toFixed(4));
  const lat = (degrees: number): string => `${round(Math.abs(degrees))}°${degrees < 0 ? 'S' : 'N'}`;
  const lon = (east: number): string =>
    east % 360 > 180 ? `${round(360 - (east % 360))}°W` : `${round(east % 360)}°E`;
  const lats = [grid.firstLat, grid.firstLat + (grid.rows - 1) * grid.latStep];
  const lons = wrapsRound(grid)
    ? 'all longitudes'
    : `${lon(grid.firstLon)} to ${lon(grid.firstLon + (grid.columns - 1) * grid.lonStep)}`;
  const nodes = `${grid.columns} x ${grid.rows} nodes, ${round(grid.lonStep)}° apart`;
  return `${lat(Math.min(...lats))} to ${lat(Math.max(...lats))}, ${lons} (${nodes})`;
}

const labels = (quantities: readonly Quantity[]): string =>
  quantities.map((quantity) => QUANTITIES[quantity].label).join(', ');

const block = (title: string, lines: readonly string[]): string =>
  lines.length === 0 ? '' : [title, ...lines].join('\n  ');
