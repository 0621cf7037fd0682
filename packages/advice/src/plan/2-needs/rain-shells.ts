import { instantOf, type Cause, type Garment } from '@cwg/contracts';
import { highest } from '../../readings/extremes';
import type { LegReadings } from '../../readings/leg-readings';
import { rainReadings, showersOf } from '../../readings/outlook';
import { isLikely, isSnow, isSoaking, isWet, likelyMmH, RAIN, wetness } from '../../readings/rain';
import type { Reading } from '../../readings/reading';
import type { Moment } from '../../readings/surroundings';
import { rainAt } from '../1-core-list/core-list';
import { bridge, descentStarts, spread, whenOn, type Day } from '../day';
import { needFor, type Need } from './need';
import { QUIET_ENDS_MIN } from './warmth';

export const SHELLS_IN_RAIN = { soakedBelowC: 18, wetterInsideFromC: 22 } as const;

const GAPS = { lead: QUIET_ENDS_MIN, between: RAIN.breakMin, tail: QUIET_ENDS_MIN };

type RainCause = Extract<Cause, { precipMmH: number }>;

/** A shell that the rain asks for, from a moment on. With no `wornAt` it is only carried. */
interface Shell {
  garment: Garment;
  kind: RainCause['kind'];
  from: Moment;
  wornAt?(reading: Reading): boolean;
}

function rainJacket(leg: LegReadings): Shell | undefined {
  const { readings, after } = leg;
  const garment = 'rain-jacket';
  const soaking = isSoaking(leg.stretches);
  const wornAt = (reading: Reading): boolean =>
    isWet(reading) ||
    (soaking && likelyMmH(reading) > 0 && reading.tempC < SHELLS_IN_RAIN.soakedBelowC);

  const wet = rainReadings(leg).find(isWet);
  if (wet) return { garment, kind: 'rain', from: wet, wornAt };
  const soaked = readings.find(wornAt);
  if (soaked) return { garment, kind: 'drizzle', from: soaked, wornAt };
  const downpour = readings.find(
    (reading) => wetness(reading) === 'possible' && reading.precipMmH >= RAIN.downpourMmH,
  );
  if (downpour) return { garment, kind: 'downpour-chance', from: downpour };
  const late = after.find(isWet);
  return late && { garment, kind: 'rain-after', from: late };
}

function packableVest({ readings }: LegReadings): Shell | undefined {
  const garment = 'packable-vest';
  const likely = readings.find(isLikely);
  if (likely) return { garment, kind: 'drizzle', from: likely, wornAt: isLikely };
  const from = highest(readings, ({ precipProbPct }) => precipProbPct);
  return wetness(from) === 'possible' ? { garment, kind: 'rain-chance', from } : undefined;
}

export function needsRainJacket(leg: LegReadings): boolean {
  return rainJacket(leg) !== undefined;
}

function causeOf({ kind, from, wornAt }: Shell, leg: LegReadings): RainCause {
  const showers = wornAt && showersOf(leg).filter(({ light }) => light === (kind === 'drizzle'));
  const sample = kind === 'rain' && leg.samples.find(isWet);
  const etaAt = sample ? instantOf(sample.time) : undefined;
  return {
    kind,
    ...rainAt(from),
    snow: isSnow(from) || undefined,
    showers,
    etaAt: etaAt === showers?.[0]?.from ? undefined : etaAt,
  };
}

function isCool({ tempC }: Moment): boolean {
  return tempC < SHELLS_IN_RAIN.wetterInsideFromC;
}

function shellNeed(day: Day, leg: number, shell: Shell): Need {
  const { garment, from, wornAt } = shell;
  const legReadings = day.legs[leg]!;
  const cause = causeOf(shell, legReadings);
  const isWorn = (reading: Reading): boolean => isCool(reading) && !!wornAt?.(reading);
  const raining = whenOn(day, leg, ({ first, last }) => isWorn(first) || isWorn(last));
  // It does not come off at a summit, nor on the way down.
  const held = day.stretches.map(
    ({ isDescent, setsOff }, index) =>
      raining[index]! || (isDescent && !setsOff && raining[index - 1]!),
  );
  const when = bridge(spread(held, descentStarts(day)), day, GAPS);
  const goesOn = day.stretches[when.indexOf(true)];

  const waits = !goesOn || goesOn.first.time > from.time;
  const isTooWarm = waits && wornAt && garment === 'rain-jacket' && !isCool(from);
  const isEarly = goesOn?.first === legReadings.readings[0] && !isWorn(goesOn!.first);
  const kind = isTooWarm ? 'wetter-inside' : isEarly && 'rain-first';
  const remark = kind ? ({ kind } as const) : undefined;
  if (goesOn) return needFor(garment, { role: 'shower', leg, when, cause, remark });

  const wantedAt = Math.min(from.time, legReadings.leg.finishAt);
  const later = whenOn(day, leg, ({ last }) => last.time >= wantedAt);
  return needFor(garment, { role: 'spare', leg, when: later, cause, remark });
}

/** The shells that the rain asks for on one leg. */
export function rainShellNeeds(day: Day, leg: number): Need[] {
  const jacket = rainJacket(day.legs[leg]!);
  const vest = jacket?.wornAt ? undefined : packableVest(day.legs[leg]!);
  return [jacket, vest].flatMap((shell) => (shell ? shellNeed(day, leg, shell) : []));
}
