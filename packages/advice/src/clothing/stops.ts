import type { Garment } from '@cwg/contracts';
import { isAwkward } from './thresholds';
import type { Levels, Timeline } from './timeline';

// Every rule here only keeps things on for longer, so none can leave a rider cold.
const SHARED_STOP_MIN = 15;
const SHORTEST_BREAK_MIN = 30;
const SHORTEST_AWKWARD_BREAK_MIN = 120;
export const WORTH_CARRYING_MIN = 45;

/** Stays at `level` through each mid-ride break, from one mark to another, that is `pointless`. */
export function fillBreaks(
  levels: Levels,
  level: number,
  pointless: (from: number, to: number) => boolean,
): void {
  let lastOn = -1;
  levels.forEach((worn, index) => {
    if (worn < level) return;
    const isBreak = lastOn >= 0 && lastOn + 1 < index;
    if (isBreak && pointless(lastOn + 1, index)) levels.fill(level, lastOn + 1, index);
    lastOn = index;
  });
}

/** Keeps a garment on (at `level`) through any mid-ride break too short to be worth it. */
export function bridgeBreaks(
  timeline: Timeline,
  levels: Levels,
  garment: Garment,
  level = 1,
): void {
  const shortestMin = isAwkward(garment) ? SHORTEST_AWKWARD_BREAK_MIN : SHORTEST_BREAK_MIN;
  fillBreaks(levels, level, (from, to) => timeline.minutesBetween(from, to) < shortestMin);
}

function chooseStops(timeline: Timeline, tracks: readonly Levels[]): number[] {
  const indexes = [...timeline.marks.keys()].slice(1);
  const near = (a: number, b: number): boolean =>
    Math.abs(timeline.minutesBetween(a, b)) <= SHARED_STOP_MIN;
  const stops = [0];

  // Putting something on can only move earlier, so those stops are placed first.
  for (const index of indexes) {
    const adds = tracks.some((levels) => levels[index]! > levels[index - 1]!);
    if (adds && !near(stops.at(-1)!, index)) stops.push(index);
  }

  const sheds = indexes.filter((index) =>
    tracks.some((levels) => levels[index]! < levels[index - 1]!),
  );
  for (const shed of sheds) {
    if (stops.some((stop) => stop >= shed && near(shed, stop))) continue;
    const earliest = sheds.findLast((other) => near(shed, other))!;
    const stop = indexes.find(
      (index) =>
        index >= earliest && (stops.includes(index) || !stops.some((other) => near(other, index))),
    );
    if (stop !== undefined && !stops.includes(stop) && !near(stop, timeline.marks.length)) {
      stops.push(stop);
    }
  }
  return stops.sort((a, b) => a - b);
}

/** Gathers every track's changes into stops that are over 15 minutes apart. */
export function shareStops(timeline: Timeline, tracks: readonly Levels[]): void {
  const stops = chooseStops(timeline, tracks);
  for (const levels of tracks) {
    stops.forEach((stop, index) => {
      const next = stops[index + 1];
      levels.fill(Math.max(...levels.slice(stop, next)), stop, next);
    });
  }
}
