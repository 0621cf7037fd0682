import type { Field } from './fields';
import { stepsBetween, type Step } from './steps';

/** A quantity at one hour, as a weighted sum of fields. */
export interface Blend<F> {
  terms: { field: F; weight: number }[];
  isDoubtful: boolean;
}

/** By hour of the run. Hours in a hole are absent. */
export type Series<F> = ReadonlyMap<number, Blend<F>>;

/** A field that, times `toTotal`, is the total between two hours of the run. */
export interface Window<F> {
  field: F;
  start: number;
  end: number;
  toTotal: number;
}

/** Of two fields for the same hour, the later one in the list wins. */
export function instantSeries<F extends Field>(fields: readonly F[]): Series<F> {
  const byHour = new Map(fields.map((field) => [field.endHour, field]));
  const series = new Map<number, Blend<F>>();
  for (const [hour, field] of byHour) {
    series.set(hour, { terms: [{ field, weight: 1 }], isDoubtful: false });
  }
  for (const { start, end, isDoubtful } of stepsBetween(byHour.keys())) {
    for (let hour = start + 1; hour < end; hour++) {
      const share = (hour - start) / (end - start);
      const terms = [
        { field: byHour.get(start)!, weight: 1 - share },
        { field: byHour.get(end)!, weight: share },
      ];
      series.set(hour, { terms, isDoubtful });
    }
  }
  return series;
}

/**
 * The rate at half past each hour. A step's mean rate holds for its middle, and the hours of a
 * longer step lean towards the step beside them.
 */
export function rateSeries<F>(windows: readonly Window<F>[]): Series<F> {
  const steps = meanRates(windows);
  const middleOf = ({ start, end }: Step): number => (start + end) / 2;
  const series = new Map<number, Blend<F>>();
  for (const [index, step] of steps.entries()) {
    for (let hour = step.start; hour < step.end; hour++) {
      const offset = hour + 0.5 - middleOf(step);
      const beside = steps[index + Math.sign(offset)];
      let { terms } = step;
      if (beside && (beside.end === step.start || beside.start === step.end)) {
        const share = offset / (middleOf(beside) - middleOf(step));
        terms = [...scaled(terms, 1 - share), ...scaled(beside.terms, share)];
      }
      series.set(hour, { terms, isDoubtful: step.isDoubtful });
    }
  }
  return series;
}

const scaled = <F>(terms: Blend<F>['terms'], factor: number): Blend<F>['terms'] =>
  terms.map(({ field, weight }) => ({ field, weight: weight * factor }));

/**
 * A step's total is a window of its own or the difference of two windows that share a start.
 * Windows overlap, so they are never added.
 */
function meanRates<F>(windows: readonly Window<F>[]): (Step & Blend<F>)[] {
  const byEnd = new Map<number, Map<number, Window<F>>>();
  for (const window of windows) {
    byEnd.set(window.end, (byEnd.get(window.end) ?? new Map()).set(window.start, window));
  }

  return stepsBetween(windows.flatMap(({ start, end }) => [start, end])).flatMap((step) => {
    const { start, end } = step;
    // The shortest window has the smallest numbers, and so the least rounding.
    const [whole] = [...(byEnd.get(end)?.values() ?? [])]
      .filter((window) => window.start === start || byEnd.get(start)?.has(window.start))
      .sort((a, b) => b.start - a.start);
    if (!whole) return [];
    const before = byEnd.get(start)?.get(whole.start);
    const terms = [{ field: whole.field, weight: whole.toTotal / (end - start) }];
    if (before) terms.push({ field: before.field, weight: -before.toTotal / (end - start) });
    return { ...step, terms };
  });
}

/** A run's last step has no hour after it, so it holds the rate of the hour before. */
export const rateAt = <F>(series: Series<F>, hour: number): Blend<F> | undefined =>
  series.get(hour) ?? series.get(hour - 1);
