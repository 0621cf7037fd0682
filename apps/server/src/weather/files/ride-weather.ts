import { HOUR_MS, instantOf } from '@cwg/contracts';
import type { RideExtent, RideWeather } from '../weather-source';
import { locate, type TilePosition } from './grid-geometry';
import type { OpenRun, RideFrames, RunCache } from './run-cache';
import { forecastHours, leadHour, type HourRange, type Run } from './runs';
import { coverageOf } from './timeline';

interface Candidate {
  opened: OpenRun;
  hours: HourRange;
  positions: TilePosition[];
}

/** The weather of the newest run that covers the whole ride, or null. Throws a FileFailure. */
export async function findRideWeather(
  runs: readonly Run[],
  cache: RunCache,
  ride: RideExtent,
): Promise<RideWeather | null> {
  const doubtful: Candidate[] = [];
  for (const run of runs) {
    const hours: HourRange = [leadHour(run, ride.from), leadHour(run, ride.to)];
    const bounds = forecastHours(run);
    if (!bounds || hours[0] < bounds[0] || hours[1] > bounds[1]) continue;
    const positions = ride.places.map(({ lat, lon }) => locate(run.grid, lat, lon));
    if (!positions.every((position) => position !== null)) continue;

    const candidate = { opened: await cache.open(run), hours, positions };
    const coverage = coverageOf(candidate.opened.timeline, ...hours);
    if (coverage === 'doubtful') doubtful.push(candidate);
    const weather = coverage === 'full' && (await load(candidate, cache, ride));
    if (weather) return weather;
  }
  for (const candidate of doubtful) {
    const weather = await load(candidate, cache, ride);
    if (weather) return weather;
  }
  return null;
}

/** Null where the run's values are missing at a place of the ride. */
async function load(
  { opened, hours, positions }: Candidate,
  cache: RunCache,
  ride: RideExtent,
): Promise<RideWeather | null> {
  const frames = await cache.framesOf(opened, new Set(positions.map(({ tile }) => tile)), hours);
  const isKnown = (position: TilePosition): boolean =>
    frames.get(position.tile)!.every((frame) => frame.covers(position));
  return positions.every(isKnown) ? viewOf(opened.run, frames, ride) : null;
}

/** Holds its frames, so that nothing which happens to the folder can change its answers. */
function viewOf(run: Run, frames: RideFrames, ride: RideExtent): RideWeather {
  return {
    origin: { source: 'files', issuedAt: instantOf(run.issuedAt) },
    getHourlyPointForecast(lat, lon, from, to) {
      const position = locate(run.grid, lat, lon);
      const tileFrames = position && frames.get(position.tile);
      const first = Math.ceil((from - ride.from) / HOUR_MS);
      const last = Math.floor((to - ride.from) / HOUR_MS);
      if (!tileFrames || first < 0 || last >= tileFrames.length) {
        throw new RangeError("A point forecast was asked for outside the ride's extent.");
      }
      return {
        hours: tileFrames.slice(first, last + 1).map((frame) => frame.weatherAt(position)),
        elevationM: tileFrames[0]!.elevationAt(position),
      };
    },
  };
}
