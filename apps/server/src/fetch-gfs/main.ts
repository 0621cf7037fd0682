import { parseArgs } from 'node:util';
import { fetchNewestRun } from './fetch-run';
import { readFetchSettings } from './settings';

const USAGE = `Fetches the newest complete GFS run into WEATHER_DIR, and deletes old runs.

Settings, as environment variables:
  WEATHER_DIR    The folder to fill
  GFS_AREA       south,north,west,east in degrees (the whole globe)
  GFS_URL        The address of a step, with {date}, {cycle} and {hour} (NOAA's GRIB filter)
  GFS_PAUSE_MS   The wait before each request (1000)`;

try {
  const { values } = parseArgs({ options: { help: { type: 'boolean', short: 'h' } } });
  console.log(
    values.help ? USAGE : await fetchNewestRun(readFetchSettings(process.env), Date.now()),
  );
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
