import type { Field } from './fields';
import type { Window } from './series';

/** How far a running total can seem to fall after a service has rounded it. */
const ROUNDING_MM = 0.06;

/** Whether the later field is below the earlier one at any node, by more than rounding. */
export type FallTest<F> = (earlier: F, later: F) => Promise<boolean>;

/** Remembers its answers, since a run is put together again whenever a file arrives. */
export function createFallTest<F extends Field>(
  read: (field: F) => Promise<Float32Array>,
): FallTest<F> {
  const answers = new WeakMap<F, WeakMap<F, boolean>>();
  return async (earlier, later) => {
    const known = answers.get(later)?.get(earlier);
    if (known !== undefined) return known;
    const tolerance = ROUNDING_MM + Math.max(earlier.precision, later.precision) / 2;
    const [before, after] = [await read(earlier), await read(later)];
    const falls = before.some((total, node) => total - after[node]! > tolerance);
    answers.set(later, new WeakMap([[earlier, falls]]));
    return falls;
  };
}

/**
 * Download services relabel rain as 0-1, 1-2, … without a statistic, whether the values are those
 * amounts or totals since the start of the run. Only the values can tell: totals never fall.
 */
export async function rainWindows<F extends Field>(
  fields: readonly F[],
  falls: FallTest<F>,
): Promise<Window<F>[]> {
  const unstated = fields.filter((field) => field.isUnstated).sort((a, b) => a.endHour - b.endHour);
  let areTotals = true;
  for (let index = 1; index < unstated.length && areTotals; index++) {
    areTotals = !(await falls(unstated[index - 1]!, unstated[index]!));
  }
  return fields.map((field) => ({
    field,
    start: areTotals && field.isUnstated ? 0 : field.startHour,
    end: field.endHour,
    toTotal: 1,
  }));
}
