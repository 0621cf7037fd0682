import { ESSENTIALS, type Quantity } from './quantities';
import { rainWindows } from './rain-windows';
import { instantSeries, rateAt, rateSeries, type Series } from './series';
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

/** Whether every essential quantity is known from the first hour to the last. */
export function coverageOf(
  timeline: Timeline,
  first: number,
  last: number,
): 'full' | 'doubtful' | 'none' {
  let isDoubtful = false;
  for (const quantity of ESSENTIALS) {
    const series = timeline[quantity];
    for (let hour = first; hour <= last; hour++) {
      const blend = quantity === 'rain' && hour === last ? rateAt(series, hour) : series.get(hour);
      if (!blend) return 'none';
      isDoubtful ||= blend.isDoubtful;
    }
  }
  return isDoubtful ? 'doubtful' : 'full';
}
