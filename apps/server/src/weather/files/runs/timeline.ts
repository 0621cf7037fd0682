import type { Field } from './fields';
import { ESSENTIALS, type Quantity } from './quantities';
import { rainWindows, type FallTest } from './rain-windows';
import { instantSeries, rateSeries, type Series } from './series';

/** First and last hour, counted from the start of the run. */
export type HourRange = [first: number, last: number];

/** How to make each hour of a run from its fields. */
export interface Timeline<F extends Field = Field> extends Record<
  Exclude<Quantity, 'terrain'>,
  Series<F>
> {
  /** The same at every hour, so one step that has it is enough. */
  terrain: F | undefined;
  /** Where the last rain window ends. */
  lastHour: number;
}

export async function buildTimeline<F extends Field>(
  fields: readonly F[],
  falls: FallTest<F>,
): Promise<Timeline<F>> {
  const of = (quantity: Quantity): F[] => fields.filter((field) => field.quantity === quantity);
  const rain = rateSeries(await rainWindows(of('rain'), falls));
  return {
    temperature: instantSeries(of('temperature')),
    windU: instantSeries(of('windU')),
    windV: instantSeries(of('windV')),
    gust: instantSeries(of('gust')),
    rain,
    humidity: instantSeries(of('humidity')),
    cloud: instantSeries(of('cloud')),
    meanCloud: rateSeries(
      of('meanCloud').map((field) => {
        const { startHour: start, endHour: end } = field;
        return { field, start, end, toTotal: end - start };
      }),
    ),
    ozone: instantSeries(of('ozone')),
    terrain: of('terrain').at(-1),
    lastHour: Math.max(...rain.keys()) + 1,
  };
}

/**
 * How well a run covers some hours, best first. `ending` reaches the run's last step, after which
 * the rain is unknown: more files may be on their way.
 */
export const COVERAGES = ['full', 'doubtful', 'ending'] as const;
export type RunCoverage = (typeof COVERAGES)[number];

/** Null unless every essential quantity is known from the first hour to the last. */
export function coverageOf(timeline: Timeline, first: number, last: number): RunCoverage | null {
  const isEnding = last === timeline.lastHour;
  let isDoubtful = false;
  for (const quantity of ESSENTIALS) {
    const lastOwn = quantity === 'rain' && isEnding ? last - 1 : last;
    for (let hour = first; hour <= lastOwn; hour++) {
      const blend = timeline[quantity].get(hour);
      if (!blend) return null;
      isDoubtful ||= blend.isDoubtful;
    }
  }
  return isEnding ? 'ending' : isDoubtful ? 'doubtful' : 'full';
}

export function coveredStretches(timeline: Timeline): HourRange[] {
  const stretches: HourRange[] = [];
  for (let hour = 0; hour <= timeline.lastHour; hour++) {
    if (!coverageOf(timeline, hour, hour)) continue;
    const open = stretches.at(-1);
    if (open?.[1] === hour - 1) open[1] = hour;
    else stretches.push([hour, hour]);
  }
  return stretches;
}
