import {
  HOUR_MS,
  instantOf,
  type Caution,
  type Garment,
  type Hazard,
  type WeatherOrigin,
} from '@cwg/contracts';
import type { LegReadings } from '../readings/leg-readings';

const OLD_RUN_HOURS = 24;
const WORTH_MENTIONING_MIN = 5;

/** The most dangerous first. */
const ORDER: readonly Hazard['kind'][] = [
  'wind',
  'snow',
  'ice',
  'frostbite',
  'wet-cold',
  'heavy-rain',
  'heat',
  'crosswind',
  'longer-than-planned',
  'no-heights',
  'missing-item',
  'old-forecast',
];

/** A caution, before it is put into words. */
export interface PlannedCaution extends Omit<Caution, 'message'> {
  cause: Hazard;
}

export function advisesAgainstRiding(hazard: Hazard): boolean {
  if (hazard.kind === 'wind') return hazard.severe;
  return hazard.kind === 'ice' && hazard.wet && !!hazard.frost;
}

export function cautionOf(cause: Hazard, leg = 0): PlannedCaution {
  const againstRiding = advisesAgainstRiding(cause) || undefined;
  return { kind: cause.kind, againstRiding, rideHome: leg > 0 || undefined, cause };
}

function longerThanPlanned({ leg }: LegReadings): Hazard[] {
  if (leg.ridingMin - leg.durationMin < WORTH_MENTIONING_MIN) return [];
  const [finishAt, plannedAt] = [instantOf(leg.finishAt), instantOf(leg.etas.at(-1)!)];
  return [{ kind: 'longer-than-planned', finishAt, plannedAt }];
}

function noHeights({ leg, weatherHasHeights }: LegReadings): Hazard[] {
  if (leg.layout.highestM === null) return [{ kind: 'no-heights', of: 'route' }];
  return weatherHasHeights ? [] : [{ kind: 'no-heights', of: 'weather' }];
}

/** `weatherHazards` has those of each leg. */
export function cautionsFor(
  legs: readonly LegReadings[],
  weatherHazards: readonly Hazard[][],
  missing: Garment[],
): PlannedCaution[] {
  const onLegs = legs.flatMap((leg, index) =>
    [...weatherHazards[index]!, ...longerThanPlanned(leg)].map((one) => cautionOf(one, index)),
  );
  const others = noHeights(legs[0]!);
  if (missing.length > 0) others.push({ kind: 'missing-item', items: missing });
  return [...onLegs, ...others.map((cause) => cautionOf(cause))].sort(
    (a, b) => ORDER.indexOf(a.cause.kind) - ORDER.indexOf(b.cause.kind),
  );
}

/** These come last, as the least dangerous. */
export function originCautions({ issuedAt }: WeatherOrigin, now: number): PlannedCaution[] {
  const ageHours = issuedAt === undefined ? 0 : (now - Date.parse(issuedAt)) / HOUR_MS;
  if (ageHours <= OLD_RUN_HOURS) return [];
  return [cautionOf({ kind: 'old-forecast', ageHours: Math.floor(ageHours) })];
}
