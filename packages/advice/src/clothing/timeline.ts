import { MINUTE_MS } from '../hourly-weather';
import type { DescentReading, Milestone, Reading, Readings } from '../readings/readings';

/** One value for each stretch of a timeline: the rung of a ladder that is worn, or 0. */
export type Levels = number[];

/** The places where a rider could stop to change. Stretch `i` runs from mark `i` to the next. */
export class Timeline {
  readonly marks: Milestone[] = [];
  private readonly finish: Milestone;
  private readonly spans: [first: number, last: number][];

  constructor(private readonly readings: Readings) {
    const { along, descents } = readings;
    this.finish = along.at(-1)!;
    // Descents are timed by the climbing and readings by the flat ETA. Where the two clocks
    // disagree on the order, the descent is the place to stop.
    const edges = descents.flatMap((descent) => [descent, descent.bottom]);
    const agrees = ({ km, time }: Milestone): boolean =>
      edges.every((edge) => (km - edge.km) * (time - edge.time) > 0);
    const candidates = [...along.filter(agrees), ...edges].sort((a, b) => a.km - b.km);

    this.marks.push(along[0]!);
    const precedes = (a: Milestone, b: Milestone): boolean => a.km < b.km && a.time < b.time;
    for (const mark of candidates) {
      if (precedes(this.marks.at(-1)!, mark) && precedes(mark, this.finish)) this.marks.push(mark);
    }

    // A reading stands for the segment that leads up to it, by distance and by time alike.
    const places = along.map((reading) => this.stretchesAt(reading));
    this.spans = places.map((place, index) => [
      Math.min(...places[Math.max(0, index - 1)]!),
      Math.max(...place),
    ]);
  }

  private stretchesAt({ km, time }: Milestone): [byKm: number, byTime: number] {
    return [
      this.marks.findLastIndex((mark) => mark.km <= km),
      this.marks.findLastIndex((mark) => mark.time <= time),
    ];
  }

  steady(level: number): Levels {
    return this.marks.map(() => level);
  }

  /** The level that each stretch needs so that no reading goes short. */
  cover(levelAt: (reading: Reading) => number): Levels {
    const levels = this.steady(0);
    this.readings.along.forEach((reading, index) => {
      const level = levelAt(reading);
      const [first, last] = this.spans[index]!;
      for (let stretch = first; stretch <= last; stretch++) {
        levels[stretch] = Math.max(levels[stretch]!, level);
      }
    });
    // Nobody strips off at the top of a descent, or stops halfway down it.
    for (const descent of this.readings.descents) {
      const stretches = this.stretchesOf(descent);
      const [first, end] = [stretches[0]!, stretches.at(-1)! + 1];
      levels.fill(Math.max(...levels.slice(Math.max(0, first - 1), end)), first, end);
    }
    return levels;
  }

  stretchesOf(descent: DescentReading): number[] {
    const first = Math.min(...this.stretchesAt(descent));
    return this.marks.flatMap(({ km }, index) =>
      index === first || (index > first && km < descent.bottom.km) ? [index] : [],
    );
  }

  /** Minutes from one mark to another. The index after the last mark is the finish. */
  minutesBetween(from: number, to: number): number {
    return ((this.marks[to] ?? this.finish).time - this.marks[from]!.time) / MINUTE_MS;
  }

  minutesWhere(levels: Levels, test: (level: number) => boolean): number {
    return levels.reduce(
      (sum, level, index) => (test(level) ? sum + this.minutesBetween(index, index + 1) : sum),
      0,
    );
  }
}
