import type { WeatherHour } from '@cwg/advice';
import { instantOf } from '@cwg/contracts';
import type { RideExtent, RideWeather } from '../weather-source';
import { wholeHours } from '../whole-hours';
import type { Frame } from './frame';
import { locate, type TilePosition } from './grid-geometry';
import type { RunCache } from './run-cache';
import { isSameModel, leadHour, type Run } from './runs';
import { coverageOf, COVERAGES, type Coverage } from './timeline';
import { FileFailure } from './weather-file';

interface Local {
  run: Run;
  positions: TilePosition[];
}
type Hour = (WeatherHour | null)[];

/** The weather of the newest run that covers the whole ride, or null. Throws a FileFailure. */
export async function findRideWeather(
  runs: readonly Run[],
  cache: RunCache,
  ride: RideExtent,
): Promise<RideWeather | null> {
  const locals = runs.flatMap((run) => {
    const positions = ride.places.map(({ lat, lon }) => locate(run.grid, lat, lon));
    return positions.every((position) => position !== null) ? { run, positions } : [];
  });

  async function covers({ run }: Local, from: number, to: number): Promise<Coverage | null> {
    const [first, last] = [leadHour(run, from), leadHour(run, to)];
    const bounds = run.hours.temperature;
    if (!bounds || first < bounds[0] || last > bounds[1]) return null;
    return coverageOf((await cache.open(run)).timeline, first, last);
  }
  async function framesAt({ run, positions }: Local, hour: number): Promise<Frame[]> {
    const tiles = new Set(positions.map(({ tile }) => tile));
    const frames = await cache.framesOf(await cache.open(run), tiles, [hour, hour]);
    return positions.map(({ tile }) => frames.get(tile)![0]!);
  }
  async function read(local: Local, time: number): Promise<Hour> {
    const frames = await framesAt(local, leadHour(local.run, time));
    return local.positions.map((at, place) =>
      frames[place]!.covers(at) ? frames[place]!.weatherAt(at) : null,
    );
  }
  async function readAround(kin: Local[], time: number): Promise<Hour> {
    try {
      for (const coverage of ['full', 'doubtful']) {
        for (const local of kin) {
          if ((await covers(local, time, time)) === coverage) return await read(local, time);
        }
      }
    } catch (error) {
      if (!(error instanceof FileFailure)) throw error;
    }
    return [];
  }

  for (const coverage of COVERAGES) {
    for (const chosen of locals) {
      if ((await covers(chosen, ride.from, ride.to)) !== coverage) continue;
      const hours = new Map<number, Hour | Promise<Hour>>();
      for (const time of wholeHours(ride.from, ride.to)) hours.set(time, await read(chosen, time));
      if ([...hours.values()].flat().includes(null)) continue;

      const kin = [chosen, ...locals.filter(({ run }) => isSameModel(run, chosen.run))];
      const withTerrain = kin.find(({ run }) => run.hours.terrain);
      const terrain = withTerrain && (await framesAt(withTerrain, 0));
      return {
        origin: { source: 'files', issuedAt: instantOf(chosen.run.issuedAt) },
        async getHourlyPointForecast(lat, lon, from, to) {
          const place = ride.places.findIndex((at) => at.lat === lat && at.lon === lon);
          if (place < 0) throw new RangeError("That place is not one of the ride's.");
          const found: WeatherHour[] = [];
          for (const time of wholeHours(from, to)) {
            if (!hours.has(time)) hours.set(time, readAround(kin, time));
            const hour = (await hours.get(time)!)[place];
            if (hour) found.push(hour);
            else if (time < ride.from) found.length = 0;
            else break;
          }
          return {
            hours: found,
            elevationM: terrain?.[place]!.elevationAt(withTerrain!.positions[place]!),
            rainIsAtHalfPast: true,
          };
        },
      };
    }
  }
  return null;
}
