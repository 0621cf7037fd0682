import { relative } from 'node:path';
import type { Grid } from '@cwg/grib';
import { Catalogue } from './catalogue';
import { wrapsRound } from './grid-geometry';
import { ALL_QUANTITIES, ESSENTIALS, QUANTITIES, type Quantity } from './quantities';
import { forecastHours, formatUtc, timeOf, type Run } from './runs';
import { buildTimeline, coverageOf } from './timeline';
import { FileFailure, readValues } from './weather-file';

/** What the folder covers, what is skipped and why: the text of the `weather` subcommand. */
export async function describeWeatherFolder(dir: string): Promise<string> {
  const catalogue = new Catalogue(dir);
  await catalogue.scan();
  const runs = await describeRuns(catalogue);
  const problems = (isSkipped: boolean): string[] =>
    [...catalogue.problems]
      .filter(([, problem]) => problem.isSkipped === isSkipped)
      .map(([path, { reason }]) => `${relative(dir, path) || dir}: ${reason}`)
      .sort();
  const blocks = [
    `Weather folder ${dir}`,
    catalogue.runs.some(forecastHours)
      ? ''
      : 'No forecast is possible: no run has temperature, wind and rain.',
    ...runs,
    block('Read only in part', problems(false)),
    block('Skipped', problems(true)),
  ];
  return `${blocks.filter(Boolean).join('\n\n')}\n`;
}

/** Decodes every field, to find now the damage that the server would meet only on a ride. */
async function describeRuns(catalogue: Catalogue): Promise<string[]> {
  const texts = new Map<Run, string>();
  const checked = new Set<string>();
  const nextRun = (): Run | undefined => catalogue.runs.find((run) => !texts.has(run));
  for (let run = nextRun(); run; run = nextRun()) {
    try {
      for (const file of run.files) {
        const mark = `${run.key} ${file.stamp}`;
        if (checked.has(mark)) continue;
        for (const field of await catalogue.fieldsOf({ ...run, files: [file] })) {
          await readValues(field);
        }
        checked.add(mark);
      }
      texts.set(run, await describeRun(run, catalogue));
    } catch (error) {
      if (!(error instanceof FileFailure)) throw error;
      await catalogue.drop(error);
    }
  }
  return catalogue.runs.map((run) => texts.get(run)!);
}

async function describeRun(run: Run, catalogue: Catalogue): Promise<string> {
  const present = ALL_QUANTITIES.filter((quantity) => run.hours[quantity]);
  const lacking = ESSENTIALS.filter((quantity) => !run.hours[quantity]);
  const lines = [
    `Area    ${describeArea(run.grid)}`,
    `Fields  ${labels(present)}`,
    ...(lacking.length > 0
      ? [`Gives no forecast: it lacks ${labels(lacking)}`]
      : [...(await describeHours(run, catalogue)), ...describeShortcomings(run)]),
  ];
  const files = run.files.length === 1 ? '1 file' : `${run.files.length} files`;
  return block(`Run ${formatUtc(run.issuedAt)} (${files})`, lines);
}

async function describeHours(run: Run, catalogue: Catalogue): Promise<string[]> {
  const timeline = await buildTimeline(await catalogue.fieldsOf(run));
  const [first, last] = forecastHours(run) ?? [0, 0];
  const stretches: [number, number][] = [];
  for (let hour = first; hour < last; hour++) {
    if (!coverageOf(timeline, hour, hour + 1)) continue;
    const open = stretches.at(-1);
    if (open?.[1] === hour) open[1] = hour + 1;
    else stretches.push([hour, hour + 1]);
  }
  if (stretches.length === 0) return ['Gives no forecast: it has no two neighbouring steps'];
  return stretches.map(
    ([from, to]) =>
      `Hours   ${from} to ${to}: ${formatUtc(timeOf(run, from))} to ${formatUtc(timeOf(run, to))}`,
  );
}

function describeShortcomings({ hours }: Run): string[] {
  return [
    !hours.gust && 'No gusts: wind cautions go by the mean wind',
    !hours.humidity && 'No humidity: it is shown as unknown',
    !hours.cloud && !hours.meanCloud && 'No cloud: UV is estimated for a clear sky',
    !hours.terrain && 'No terrain: the height correction needs another run that has it',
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
