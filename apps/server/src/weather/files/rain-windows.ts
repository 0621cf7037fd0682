import { valueStep } from '@cwg/grib';
import type { Window } from './series';
import { readValues, type WeatherField } from './weather-file';

/** How far a running total can seem to fall after a service has rounded it. */
const ROUNDING_MM = 0.06;

/**
 * Download services relabel rain as 0-1, 1-2, … without a statistic, whether the values are those
 * amounts or totals since the start of the run. Only the values can tell: totals never fall.
 */
export async function rainWindows(fields: readonly WeatherField[]): Promise<Window[]> {
  const isUnstated = (field: WeatherField): boolean => field.grib.statistic === 'unstated';
  const areTotals = await neverFall(fields.filter(isUnstated));
  return fields.map((field) => ({
    field,
    start: areTotals && isUnstated(field) ? 0 : field.grib.startHour,
    end: field.grib.endHour,
    toTotal: 1,
  }));
}

async function neverFall(fields: readonly WeatherField[]): Promise<boolean> {
  let earlier: { values: Float32Array; step: number } | undefined;
  for (const field of fields.toSorted((a, b) => a.grib.endHour - b.grib.endHour)) {
    const { packing } = field.grib;
    // A constant field is exact, whatever scale it states.
    const step = packing.bits === 0 ? 0 : valueStep(packing);
    const values = await readValues(field);
    if (earlier && falls(earlier.values, values, ROUNDING_MM + Math.max(earlier.step, step) / 2)) {
      return false;
    }
    earlier = { values, step };
  }
  return true;
}

function falls(earlier: Float32Array, later: Float32Array, tolerance: number): boolean {
  for (let node = 0; node < later.length; node++) {
    if (earlier[node]! - later[node]! > tolerance) return true;
  }
  return false;
}
