import { HOUR_MS } from '@cwg/contracts';
import type { Field, RunOrigin, Slice } from './fields';
import type { FallTest } from './rain-windows';
import { buildTimeline, coveredStretches, type HourRange, type Timeline } from './timeline';

export interface Run<F extends Field = Field> extends RunOrigin {
  timeline: Timeline<F>;
  /** The hours that it can forecast, in order. Empty where it lacks an essential quantity. */
  stretches: HourRange[];
}

/** The slices of each run, in the given order. Newest run first and, of twins, the finer grid. */
export function groupByRun<S extends Slice<Field>>(slices: readonly S[]): [RunOrigin, S[]][] {
  const runs = new Map<string, [RunOrigin, S[]]>();
  for (const slice of slices) {
    const { origin } = slice;
    if (!runs.has(origin.key)) runs.set(origin.key, [origin, []]);
    runs.get(origin.key)![1].push(slice);
  }
  return [...runs.values()].sort(
    ([a], [b]) =>
      b.issuedAt - a.issuedAt || a.grid.lonStep - b.grid.lonStep || (a.key < b.key ? -1 : 1),
  );
}

export async function buildRun<F extends Field>(
  origin: RunOrigin,
  slices: readonly Slice<F>[],
  falls: FallTest<F>,
): Promise<Run<F>> {
  const timeline = await buildTimeline(
    slices.flatMap(({ fields }) => fields),
    falls,
  );
  return { ...origin, timeline, stretches: coveredStretches(timeline) };
}

export const isUsable = (run: Run): boolean => run.stretches.length > 0;

/** Such runs share their terrain, so their temperatures hold for the same heights. */
export const isSameModel = (a: RunOrigin, b: RunOrigin): boolean =>
  a.centre === b.centre && Math.abs(a.grid.lonStep / b.grid.lonStep - 1) < 0.001;

export const leadHour = (run: RunOrigin, time: number): number => (time - run.issuedAt) / HOUR_MS;
export const timeOf = (run: RunOrigin, hour: number): number => run.issuedAt + hour * HOUR_MS;

/** The first and the last time that any of some usable runs can forecast. */
export const spanOf = (runs: readonly Run[]): { from: number; until: number } => ({
  from: Math.min(...runs.map((run) => timeOf(run, run.stretches[0]![0]))),
  until: Math.max(...runs.map((run) => timeOf(run, run.stretches.at(-1)![1]))),
});

export const formatUtc = (time: number): string =>
  `${new Date(time).toISOString().slice(0, 16).replace('T', ' ')} UTC`;
