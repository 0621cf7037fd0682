import type { Layering, Need } from './need';
import { bridgeBreaks, shareStops, WORTH_CARRYING_MIN } from './stops';
import type { Levels, Timeline } from './timeline';

export interface ScheduledNeed extends Need {
  /** 1 on the stretches where it is worn. */
  worn: Levels;
}

/** Drops changes that are not worth a stop or a place in a pocket. */
function settle(timeline: Timeline, layering: Layering, core: ReadonlySet<string>): void {
  const { needs, levels, underneath } = layering;
  needs.forEach(({ garment }, index) => bridgeBreaks(timeline, levels, garment, index + 1));

  const top = needs.length;
  const keepWarmerOn = (test: (level: number) => boolean): void => {
    if (timeline.minutesWhere(levels, test) >= WORTH_CARRYING_MIN) return;
    levels.forEach((level, index) => {
      if (test(level)) levels[index] = top;
    });
  };
  if (top > 1 && !core.has(needs[0]!.garment)) keepWarmerOn((level) => level === 1);
  if (underneath) keepWarmerOn((level) => level < top);
}

/** Says on which stretches each need is worn, and leaves out those that never are. */
export function schedule(timeline: Timeline, layers: readonly Layering[]): ScheduledNeed[] {
  const core = new Set(
    layers.flatMap(({ needs }) => needs.flatMap((n) => (n.basis === 'core' ? [n.garment] : []))),
  );
  for (const layering of layers) settle(timeline, layering, core);
  shareStops(
    timeline,
    layers.map(({ levels }) => levels),
  );
  // Sharing stops shortens breaks, so some are no longer worth having.
  for (const layering of layers) settle(timeline, layering, core);

  return layers.flatMap(({ needs, levels, underneath }) => {
    const scheduled = needs.map((need, index) => ({
      ...need,
      worn: levels.map((level) => Number(level === index + 1)),
    }));
    if (underneath) {
      scheduled.push({ ...underneath, worn: levels.map((level) => Number(level < needs.length)) });
    }
    return scheduled.filter(({ worn }) => worn.includes(1));
  });
}
