import { ESSENTIALS, type Quantity } from './quantities';
import { rainWindows } from './rain-windows';
import { instantSeries, rateSeries, type Series } from './series';
import type { WeatherField } from './weather-file';

/** How to make each hour of a run from its fields. */
export interface Timeline extends Record<Exclude<Quantity, 'terrain'>, Series> {
  /** The same at every hour, so one step that has it is enough. */
  terrain: WeatherField | undefined;
}

export async function buildTimeline(fields: readonly WeatherField[]): Promise<Timeline> {
  const of = (quantity: Quantity): WeatherField[] =>
    fields.filter((field) => field.quantity === quantity);
  return {
    temperature: instantSeries(of('temperature')),
    windU: instantSeries(of('windU')),
    windV: instantSeries(of('windV')),
    gust: instantSeries(of('gust')),
    rain: rateSeries(await rainWindows(of('rain'))),
    humidity: instantSeries(of('humidity')),
    cloud: instantSeries(of('cloud')),
    meanCloud: rateSeries(
      of('meanCloud').map((field) => {
        const { startHour: start, endHour: end } = field.grib;
        return { field, start, end, toTotal: end - start };
      }),
    ),
    ozone: instantSeries(of('ozone')),
    terrain: of('terrain').at(-1),
  };
}

/**
 * How well a run covers some hours, best first. `ending` reaches the run's last step, after which
 * the rain is unknown: more files may be on their way.
 */
export const COVERAGES = ['full', 'doubtful', 'ending'] as const;
export type Coverage = (typeof COVERAGES)[number];

/** Null unless every essential quantity is known from the first hour to the last. */
export function coverageOf(timeline: Timeline, first: number, last: number): Coverage | null {
  const { rain } = timeline;
  const isEnding = !rain.has(last) && last === Math.max(...rain.keys()) + 1;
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
