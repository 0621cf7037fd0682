import { MINUTE_MS } from '@cwg/contracts';
import { TRAITS } from '../../garments/traits';
import { highest, lowest } from '../../readings/extremes';
import { changesAtStops, type Need } from '../2-needs/need';
import { narrowedTo, QUIET_ENDS_MIN, whereItChills } from '../2-needs/warmth';
import {
  bridge,
  descentStarts,
  either,
  ever,
  spread,
  unless,
  whenAny,
  type Day,
  type When,
} from '../day';

const DESCENT_GAPS = { lead: 5, between: QUIET_ENDS_MIN, tail: QUIET_ENDS_MIN };

/** Each layer is worn from stop to stop, except where a warmer one has its part of the body. */
function layersInForce(day: Day, needs: readonly Need[], stops: When): Need[] {
  const held = needs
    .filter(changesAtStops)
    .map((need) => ({ ...need, when: spread(need.when, stops) }));
  const outranks = (other: Need, need: Need): boolean =>
    other.part === need.part &&
    need.warmth > 0 &&
    (other.warmth > need.warmth ||
      (other.warmth === need.warmth && other.role === 'layer' && need.role === 'restart'));
  return held.map((need) => {
    const warmer = whenAny(held.filter((other) => outranks(other, need)));
    return warmer ? narrowedTo(day, need, unless(need.when, warmer)) : need;
  });
}

/** What the descents lack, as one kit that goes on for each of them: one garment a part. */
function descentsInForce(day: Day, needs: readonly Need[], layers: readonly Need[]): Need[] {
  const descents = needs.filter(({ role }) => role === 'descent');
  if (descents.length === 0) return [];
  const starts = descentStarts(day);
  const rainJacket = needs.filter(({ part, role }) => part === 'rain' && role === 'shower');
  const lackedOn = (when: When, need: Need): When => {
    const enough = layers.filter(({ part, warmth }) => part === need.part && warmth >= need.warmth);
    if (TRAITS[need.garment].shell === 'vest') enough.push(...rainJacket);
    return spread(unless(when, whenAny(enough)), starts);
  };
  const lacking = descents
    .map((need) => ({ ...need, when: lackedOn(need.when, need) }))
    .filter(({ when }) => ever(when));

  return lacking.map((need) => {
    const ofLeg = lacking.filter(({ leg }) => leg === need.leg);
    const ofPart = ofLeg.filter(({ part }) => part === need.part);
    const { garment } = highest(ofPart, ({ warmth }) => warmth);
    const lightest = lowest(ofPart, ({ warmth }) => warmth);
    // A jacket is too much to put on for the sake of a simple instruction.
    const others =
      TRAITS[garment].shell === 'jacket'
        ? undefined
        : lackedOn(whereItChills(day, need.part, whenAny(ofLeg)!), lightest);
    return { ...need, garment, when: bridge(either(whenAny(ofPart)!, others), day, DESCENT_GAPS) };
  });
}

/** A rain shell that would change within a few minutes of a stop is on from, or up to, that stop. */
function drawnToStops({ stretches }: Day, when: When, stops: When): When {
  const result = [...when];
  const isNear = (from: number, to: number): boolean =>
    stretches[from - 1]?.leg === stretches[to]?.leg &&
    stretches[to - 1]!.last.time - stretches[from]!.first.time <= QUIET_ENDS_MIN * MINUTE_MS;
  stops.forEach((isStop, stop) => {
    if (!isStop || stop === 0) return;
    const [off, on] = [when.lastIndexOf(true, stop - 1) + 1, when.indexOf(true, stop)];
    if (off > 0 && isNear(off, stop)) result.fill(true, off, stop);
    if (on > stop && isNear(stop, on)) result.fill(true, stop, on);
  });
  return result;
}

/** The needs that something has to be worn or carried for, given where the rider stops. */
export function needsInForce(day: Day, needs: readonly Need[], stops: When): Need[] {
  const layers = layersInForce(day, needs, stops).filter(({ when }) => ever(when));
  const shells = needs
    .filter(({ role }) => role === 'shower' || role === 'spare')
    .map((need) =>
      need.role === 'shower' ? { ...need, when: drawnToStops(day, need.when, stops) } : need,
    );
  return [...layers, ...descentsInForce(day, needs, layers), ...shells];
}
