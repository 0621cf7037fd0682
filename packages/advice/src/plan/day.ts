import { MINUTE_MS } from '@cwg/contracts';
import {
  LONG_PAUSE_MIN,
  pedalling,
  type LegReadings,
  type Stretch,
} from '../readings/leg-readings';
import { swings } from './1-core-list/core-list';

export interface DayStretch extends Stretch {
  /** 0 on the ride out, 1 on the ride home. */
  leg: number;
  /** Rises at each long stop and at the ride home, where anything may change. */
  stage: number;
  /** The rider sets off from a standstill that they planned themselves. */
  setsOff: boolean;
}

/** Both legs as one row of stretches, which is what the plan dresses. */
export interface Day {
  legs: readonly LegReadings[];
  /** For each leg. On a steady one the rider dresses once, at the door. */
  steady: readonly boolean[];
  stretches: readonly DayStretch[];
}

/** For each stretch of the day, whether something holds on it. */
export type When = readonly boolean[];

export function dayOf(legs: readonly LegReadings[]): Day {
  const stretches: DayStretch[] = [];
  let stage = -1;
  legs.forEach((readings, leg) =>
    readings.stretches.forEach(({ first, last, minutes, pauseMin, isDescent }, index) => {
      if (index === 0 || pauseMin >= LONG_PAUSE_MIN) stage++;
      const setsOff = index === 0 || pauseMin > 0;
      stretches.push({ first, last, minutes, pauseMin, isDescent, leg, stage, setsOff });
    }),
  );
  const steady = legs.map((leg) => !swings(leg.samples) && !swings(pedalling(leg)));
  return { legs, steady, stretches };
}

export function whenOn(day: Day, leg: number, test: (stretch: DayStretch) => boolean): When {
  return day.stretches.map((stretch) => stretch.leg === leg && test(stretch));
}

export function ever(when: When): boolean {
  return when.includes(true);
}

export function either(one: When, other: When | undefined): When {
  return other ? one.map((holds, index) => holds || other[index]!) : one;
}

/** Undefined when there are none. */
export function whenAny(some: readonly { when: When }[]): When | undefined {
  return some.reduce<When | undefined>((all, { when }) => either(when, all), undefined);
}

export function unless(one: When, other: When | undefined): When {
  return other ? one.map((holds, index) => holds && !other[index]) : one;
}

/** Holds all through each run of stretches in which it holds at all. `starts` marks the runs. */
export function spread(when: When, starts: When): When {
  const result = when.map(() => false);
  for (let from = 0, to = 1; from < when.length; from = to++) {
    let holds = when[from]!;
    for (; to < when.length && !starts[to]; to++) holds ||= when[to]!;
    if (holds) result.fill(true, from, to);
  }
  return result;
}

/** Marks each stretch on which a value differs from the one before. */
export function startsOf({ stretches }: Day, valueOf: (stretch: DayStretch) => unknown): When {
  return stretches.map(
    (stretch, index) => index === 0 || valueOf(stretch) !== valueOf(stretches[index - 1]!),
  );
}

/** Whether the rider is on the way down as this stretch begins. */
function midDescent({ stretches }: Day, index: number): boolean {
  const { isDescent, setsOff } = stretches[index]!;
  return isDescent && !setsOff && stretches[index - 1]!.isDescent;
}

/** Runs for `spread` that are each a whole descent, or a single stretch of anything else. */
export function descentStarts(day: Day): When {
  return day.stretches.map((_, index) => !midDescent(day, index));
}

/** The length of the whole descent that a stretch is part of. */
export function descentKm(day: Day, index: number): number {
  let [top, bottom] = [index, index];
  while (midDescent(day, top)) top--;
  while (bottom + 1 < day.stretches.length && midDescent(day, bottom + 1)) bottom++;
  return day.stretches[bottom]!.last.km - day.stretches[top]!.first.km;
}

export interface Gaps {
  /** In minutes: at the start of a leg, between two spells, and at its end. */
  lead: number;
  between: number;
  tail: number;
}

/** Holds through the gaps that are too short to be worth taking something off for. */
export function bridge(when: When, { stretches }: Day, gaps: Gaps): When {
  const result = [...when];
  for (let from = 0, to = 1; from < when.length; from = to++) {
    if (when[from]) continue;
    const { leg, first } = stretches[from]!;
    while (stretches[to]?.leg === leg && !when[to]) to++;
    const [before, after] = [stretches[from - 1]?.leg === leg, stretches[to]?.leg === leg];
    const longest = before ? (after ? gaps.between : gaps.tail) : after ? gaps.lead : 0;
    const minutes = (stretches[to - 1]!.last.time - first.time) / MINUTE_MS;
    if (minutes < longest) result.fill(true, from, to);
  }
  return result;
}
