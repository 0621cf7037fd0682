import { MINUTE_MS, type Cause } from '@cwg/contracts';
import { asks, limitOf, nextWarmer, THRESHOLDS, type Threshold } from '../../garments/thresholds';
import type { Part } from '../../garments/traits';
import { coldest, lowest } from '../../readings/extremes';
import { isAtWork, pedalling, type LegReadings } from '../../readings/leg-readings';
import { feelOf, type Reading } from '../../readings/reading';
import { round } from '../../round';
import { FOUNDATIONS, swings } from '../1-core-list/core-list';
import { descentKm, whenOn, type Day, type When } from '../day';
import { needFor, type Need, type Role } from './need';

/** The last minutes of a ride ask for nothing new, and neither end has a stop. */
export const QUIET_ENDS_MIN = 15;
const LONG_DESCENT_KM = 5;
/** A short drop, or a cold restart, is over before the legs or the head notice. */
const CHILLED_AT_ONCE: readonly Part[] = ['trunk', 'base', 'arms', 'hands'];

/** On a steady leg the rider dresses once, at the door. */
export function isSteady(leg: LegReadings): boolean {
  return !swings(leg.samples) && !swings(pedalling(leg));
}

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
  const asking = day.stretches
    .flatMap(({ first, last }, index) => (when[index] ? [first, last] : []))
    .filter((reading) => isAtWork(reading) && asks(threshold, reading));
  return { ...need, when, cause: asking.length > 0 ? causeOf(threshold, asking, role) : cause };
}

/** A need for each threshold that is the warmest of its part at any of the readings. */
function layersFor(
  readings: readonly Reading[],
  role: Role,
  leg: number,
  whenFor: (isAsking: (reading: Reading) => boolean) => When,
): Need[] {
  if (readings.length === 0) return [];
  const chill = {
    effectiveC: coldest(readings).effectiveC,
    withoutEffortC: lowest(readings, (one) => one.withoutEffortC).withoutEffortC,
  };
  return THRESHOLDS.filter((threshold) => asks(threshold, chill)).flatMap((threshold) => {
    const warmer = nextWarmer(threshold);
    const isAsking = (reading: Reading): boolean =>
      asks(threshold, reading) && !(warmer && asks(warmer, reading));
    const asking = readings.filter(isAsking);
    if (asking.length === 0) return [];
    const cause = causeOf(threshold, asking, role);
    return needFor(threshold.garment, { role, leg, when: whenFor(isAsking), cause });
  });
}

/** Those of the descents that are long enough to chill this part of the body. */
export function whereItChills(day: Day, part: Part, descents: When): When {
  if (CHILLED_AT_ONCE.includes(part)) return descents;
  return descents.map((holds, index) => holds && descentKm(day, index) >= LONG_DESCENT_KM);
}

/**
 * What the layers answer to at each reading off the descents. Setting off cold, that is how it
 * will feel once warm, since the first minutes are met from a pocket.
 */
function onceWarm(leg: LegReadings): Map<Reading, Reading> {
  const { effortBonusC } = leg.samples[0]!.motion;
  const felt = new Map(pedalling(leg).map((reading) => [reading, reading]));
  for (const reading of leg.readings) {
    if (reading.motion.ground !== 'setting-off') continue;
    const effectiveC = round(reading.effectiveC + effortBonusC, 1);
    felt.set(reading, { ...reading, effectiveC, motion: { ...reading.motion, effortBonusC } });
  }
  return felt;
}

/** What the cold asks for on one leg: while pedalling, on setting off cold, and on descents. */
export function warmthNeeds(day: Day, leg: number): Need[] {
  const legReadings = day.legs[leg]!;
  const { readings, departures } = legReadings;
  const allTheWay = whenOn(day, leg, () => true);
  const wherever =
    (counts: (reading: Reading) => boolean) =>
    (isAsking: (reading: Reading) => boolean): When =>
      whenOn(
        day,
        leg,
        ({ first, last }) => (isAsking(first) && counts(first)) || (isAsking(last) && counts(last)),
      );
  const fromPocket = (role: Role, ground: string): Need[] => {
    const counts = ({ motion }: Reading): boolean => motion.ground === ground;
    return layersFor(readings.filter(counts), role, leg, wherever(counts));
  };

  const warmedUp = pedalling(legReadings);
  const lastCall = legReadings.leg.finishAt - QUIET_ENDS_MIN * MINUTE_MS;
  const felt = onceWarm(legReadings);
  // Setting off always counts, or a stop near home would undress the rider for the rest.
  const inTime = wherever(
    (reading) =>
      reading.time <= lastCall ||
      reading === warmedUp[0] ||
      departures.some(({ time }) => time === reading.time),
  );
  const steady = isSteady(legReadings);
  const layers = layersFor([...felt.values()], 'layer', leg, (isAsking) =>
    steady ? allTheWay : inTime((reading) => felt.has(reading) && isAsking(felt.get(reading)!)),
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
