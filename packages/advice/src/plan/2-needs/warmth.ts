import { MINUTE_MS, type Cause } from '@cwg/contracts';
import { asks, limitOf, nextWarmer, THRESHOLDS, type Threshold } from '../../garments/thresholds';
import type { Part } from '../../garments/traits';
import { coldest, lowest } from '../../readings/extremes';
import { isAtWork, pedalling, type LegReadings } from '../../readings/leg-readings';
import { feelOf, type Reading } from '../../readings/reading';
import { round } from '../../round';
import { FOUNDATIONS } from '../1-core-list/core-list';
import { descentKm, whenOn, type Day, type When } from '../day';
import { needFor, type Need, type Role } from './need';

/** The last minutes of a ride ask for nothing new, and neither end has a stop. */
export const QUIET_ENDS_MIN = 15;
const LONG_DESCENT_KM = 5;
/** A short drop, or a cold restart, is over before the legs or the head notice. */
const CHILLED_AT_ONCE: readonly Part[] = ['trunk', 'base', 'arms', 'hands'];

function causeOf(threshold: Threshold, readings: readonly Reading[], role: Role): Cause {
  const { garment, effectiveC = -Infinity, withoutEffortC } = threshold;
  const kind = role === 'descent' ? 'descent' : 'cold';
  const reading = coldest(readings);
  if (reading.effectiveC < effectiveC) {
    return { kind, garment, feel: feelOf(reading), belowC: effectiveC };
  }
  const feel = feelOf(lowest(readings, (one) => one.withoutEffortC));
  return { kind, garment, feel, belowC: withoutEffortC!, withoutEffort: true };
}

/** The need for a part of its time only, with a reason from that part. */
export function narrowedTo(day: Day, need: Need, when: When): Need {
  const { cause, role } = need;
  if (cause.kind !== 'cold') return { ...need, when };
  const threshold = THRESHOLDS.find(({ garment }) => garment === cause.garment)!;
  const ends: Reading[] = [];
  day.stretches.forEach(({ first, last }, index) => when[index] && ends.push(first, last));
  const asking = ends.filter((reading) => isAtWork(reading) && asks(threshold, reading));
  return { ...need, when, cause: asking.length > 0 ? causeOf(threshold, asking, role) : cause };
}

/** A need for each threshold that is the warmest of its part at any of the readings. */
function layersFor(
  readings: readonly Reading[],
  role: Role,
  leg: number,
  whenFor: (isAsking: (reading: Reading) => boolean) => When,
): Need[] {
  const chill = {
    effectiveC: coldest(readings).effectiveC,
    withoutEffortC: lowest(readings, (one) => one.withoutEffortC).withoutEffortC,
  };
  const needs: Need[] = [];
  for (const threshold of THRESHOLDS.filter((one) => asks(one, chill))) {
    const warmer = nextWarmer(threshold);
    const isAsking = (reading: Reading): boolean =>
      asks(threshold, reading) && !(warmer && asks(warmer, reading));
    const asking = readings.filter(isAsking);
    if (asking.length === 0) continue;
    const cause = causeOf(threshold, asking, role);
    needs.push(needFor(threshold.garment, { role, leg, when: whenFor(isAsking), cause }));
  }
  return needs;
}

/** Those of the descents that are long enough to chill this part of the body. */
export function whereItChills(day: Day, part: Part, descents: When): When {
  if (CHILLED_AT_ONCE.includes(part)) return descents;
  return descents.map((holds, index) => holds && descentKm(day, index) >= LONG_DESCENT_KM);
}

/** Layers answer to how a cold restart will feel once warm. Its first minutes are met from a pocket. */
function onceWarm(reading: Reading, { samples }: LegReadings): Reading {
  if (reading.motion.ground !== 'setting-off') return reading;
  const { effortBonusC } = samples[0]!.motion;
  const effectiveC = round(reading.effectiveC + effortBonusC, 1);
  return { ...reading, effectiveC, motion: { ...reading.motion, effortBonusC } };
}

/** What the cold asks for on one leg: while pedalling, on setting off cold, and on descents. */
export function warmthNeeds(day: Day, leg: number): Need[] {
  const legReadings = day.legs[leg]!;
  const { readings, departures } = legReadings;
  const allTheWay = whenOn(day, leg, () => true);
  const endsWhere = (counts: (reading: Reading) => boolean): Reading[][] =>
    day.stretches.map((one) => (one.leg === leg ? [one.first, one.last].filter(counts) : []));
  const fromPocket = (role: Role, ground: string): Need[] => {
    const counts = ({ motion }: Reading): boolean => motion.ground === ground;
    const there = readings.filter(counts);
    if (there.length === 0) return [];
    const ends = endsWhere(counts);
    return layersFor(there, role, leg, (isAsking) => ends.map((both) => both.some(isAsking)));
  };

  const warmedUp = pedalling(legReadings);
  const lastCall = legReadings.leg.finishAt - QUIET_ENDS_MIN * MINUTE_MS;
  const warm = (reading: Reading): Reading => onceWarm(reading, legReadings);
  const restarts = readings.filter(({ motion }) => motion.ground === 'setting-off');
  // Setting off always counts, or a stop near home would undress the rider for the rest.
  const inTime = endsWhere(
    (reading) =>
      reading.motion.ground !== 'descent' &&
      (reading.time <= lastCall ||
        reading === warmedUp[0] ||
        departures.some(({ time }) => time === reading.time)),
  ).map((both) => both.map(warm));
  const layers = layersFor([...warmedUp, ...restarts.map(warm)], 'layer', leg, (isAsking) =>
    day.steady[leg] ? allTheWay : inTime.map((both) => both.some(isAsking)),
  );
  const foundations = FOUNDATIONS.map(([garment, warmer]) => {
    const fromC = limitOf(warmer);
    const mild = warmedUp.filter(({ effectiveC }) => effectiveC >= fromC);
    const feel = feelOf(coldest(mild.length > 0 ? mild : warmedUp));
    return needFor(garment, {
      role: 'layer',
      leg,
      when: allTheWay,
      cause: { kind: 'mild', feel, fromC },
    });
  });
  return [
    ...foundations,
    ...layers,
    ...fromPocket('restart', 'setting-off').filter(({ part }) => CHILLED_AT_ONCE.includes(part)),
    ...fromPocket('descent', 'descent').map((need) => ({
      ...need,
      when: whereItChills(day, need.part, need.when),
    })),
  ];
}
