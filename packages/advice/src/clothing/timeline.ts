import { MINUTE_MS } from '@cwg/contracts';
import type { DescentReading, Milestone, Reading, Readings } from '../readings/readings';

/** One value for each stretch of a timeline: the rung of a ladder that is worn, or 0. */
export type Levels = number[];

/** Stretches from `first` up to, and not including, `end`. */
export interface Span {
  first: number;
  end: number;
}

export function raise(levels: Levels, { first, end }: Span, level: number): void {
  for (let index = first; index < end; index++) levels[index] = Math.max(levels[index]!, level);
}

/** The places where a rider could stop to change. Stretch `i` runs from mark `i` to the next. */
export class Timeline {
  readonly marks: Milestone[] = [];
  private readonly finish: Milestone;
  private readonly spans: Span[];
  /** The stretches that each descent takes up. */
  readonly descents = new Map<DescentReading, Span>();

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

    // A reading stands for the segment that leads up to it.
    this.spans = along.map((reading, index) => this.spanOf(along[index - 1] ?? reading, reading));
    for (const descent of descents) {
      const { first, end } = this.spanOf(descent, descent.bottom);
      const stopsAtBottom = end - 1 > first && this.marks[end - 1] === descent.bottom;
      this.descents.set(descent, { first, end: stopsAtBottom ? end - 1 : end });
    }
  }

  /** The last stretch that begins at or before a distance or a time. */
  private stretchAt(measure: keyof Milestone, value: number): number {
    let [low, high] = [0, this.marks.length - 1];
    while (low < high) {
      const middle = Math.ceil((low + high) / 2);
      if (this.marks[middle]![measure] <= value) low = middle;
      else high = middle - 1;
    }
    return low;
  }

  /** From the stretch in which `from` lies to that of `to`, by distance and by time alike. */
  private spanOf(from: Milestone, to: Milestone): Span {
    return {
      first: Math.min(this.stretchAt('km', from.km), this.stretchAt('time', from.time)),
      end: Math.max(this.stretchAt('km', to.km), this.stretchAt('time', to.time)) + 1,
    };
  }

  steady(level: number): Levels {
    return this.marks.map(() => level);
  }

  /** The level that each stretch needs so that no reading goes short. */
  cover(levelAt: (reading: Reading) => number): Levels {
    const levels = this.steady(0);
    this.readings.along.forEach((reading, index) =>
      raise(levels, this.spans[index]!, levelAt(reading)),
    );
    // Nobody strips off at the top of a descent, or stops halfway down it.
    for (const span of this.descents.values()) {
      raise(levels, span, Math.max(...levels.slice(Math.max(0, span.first - 1), span.end)));
    }
    return levels;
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
