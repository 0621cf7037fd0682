import type { WeatherHour } from '@cwg/advice';
import { instantOf } from '@cwg/contracts';
import type { RideExtent, RideWeather } from '../../weather-source';
import { wholeHours } from '../../whole-hours';
import { locate } from '../runs/grid-geometry';
import { isSameModel, leadHour, type Run } from '../runs/runs';
import { coverageOf, COVERAGES, type RunCoverage } from '../runs/timeline';
import type { StoredField } from '../store/layout';
import { StoreFailure } from '../store/read-stored';
import { covers, weatherAt, type Frame } from './frame';
import { RunReader } from './run-reader';

/** The weather of the newest run that covers the whole ride, or null. */
export function findRideWeather(
  runs: readonly Run<StoredField>[],
  ride: RideExtent,
): Promise<RideWeather | null> {
  const readers = runs.flatMap((run) => {
    const places = ride.places.map(({ lat, lon }) => locate(run.grid, lat, lon));
    return places.every((place) => place !== null) ? new RunReader(run, places) : [];
  });
  return firstAnswer(covering(readers, ride.from, ride.to, COVERAGES), async (chosen) => {
    const others = readers.filter(
      (other) => other !== chosen && isSameModel(other.run, chosen.run),
    );
    const kin = [chosen, ...others];
    const [frames, elevations] = await Promise.all([
      Promise.all(wholeHours(ride.from, ride.to).map((time) => chosen.frameAt(time))),
      firstAnswer(kin, (reader) => reader.elevations()),
    ]);
    const isKnown = frames.every((frame) => ride.places.every((_, place) => covers(frame, place)));
    return isKnown ? viewOf(ride, kin, frames, elevations ?? []) : null;
  });
}

/** The runs that cover some hours: the better coverage first, and then in the given order. */
function* covering(
  readers: readonly RunReader[],
  from: number,
  to: number,
  accepted: readonly RunCoverage[],
): Generator<RunReader> {
  for (const coverage of accepted) {
    for (const reader of readers) {
      const { run } = reader;
      const found = coverageOf(run.timeline, leadHour(run, from), leadHour(run, to));
      if (found === coverage) yield reader;
    }
  }
}

/** A run whose stored files have gone gives way to the next. */
async function firstAnswer<T>(
  readers: Iterable<RunReader>,
  ask: (reader: RunReader) => Promise<T | null>,
): Promise<T | null> {
  for (const reader of readers) {
    try {
      const answer = await ask(reader);
      if (answer) return answer;
    } catch (error) {
      if (!(error instanceof StoreFailure)) throw error;
    }
  }
  return null;
}

/**
 * Holds the ride's own hours, so that nothing which happens to the folder can change them. Other
 * hours are read when they are first asked for, from the chosen run or else from its kin.
 */
function viewOf(
  ride: RideExtent,
  kin: readonly RunReader[],
  ownFrames: readonly Frame[],
  elevations: readonly (number | undefined)[],
): RideWeather {
  const frames = new Map<number, Frame | null>(ownFrames.map((frame) => [frame.time, frame]));
  const reads = new Map<number, Promise<unknown>>();
  function read(time: number): Promise<unknown> {
    const readers = covering(kin, time, time, ['full', 'doubtful']);
    const frame = firstAnswer(readers, (reader) => reader.frameAt(time));
    const done = frame.then((found) => frames.set(time, found));
    reads.set(time, done);
    return done;
  }

  return {
    origin: { source: 'files', issuedAt: instantOf(kin[0]!.run.issuedAt) },
    async getHourlyPointForecast(lat, lon, from, to) {
      const place = ride.places.findIndex((at) => at.lat === lat && at.lon === lon);
      if (place < 0) throw new RangeError("That place is not one of the ride's.");
      const times = wholeHours(from, to);
      const unread = times.filter((time) => !frames.has(time));
      await Promise.all(unread.map((time) => reads.get(time) ?? read(time)));

      // Of stretches with gaps between them, the one that touches the ride is kept.
      const hours: WeatherHour[] = [];
      for (const time of times) {
        const frame = frames.get(time);
        if (frame && covers(frame, place)) hours.push(weatherAt(frame, place, elevations[place]));
        else if (time < ride.from) hours.length = 0;
        else break;
      }
      return { hours, elevationM: elevations[place], rainIsAtHalfPast: true };
    },
  };
}
