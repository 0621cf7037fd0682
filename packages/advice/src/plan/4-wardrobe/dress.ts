import type { Garment } from '@cwg/contracts';
import type { Substitute } from '../../garments/substitutes';
import { PARTS, TRAITS } from '../../garments/traits';
import type { CoreList } from '../1-core-list/core-list';
import { changesAtStops, type Need } from '../2-needs/need';
import { bridge, either, ever, unless, whenAny, type Day, type When } from '../day';
import { needsInForce } from './in-force';
import { pickFor } from './picking';
import { changedOnce, keptOn } from './wearing';

/** A garment with two jobs stays on from one to the next if that is this soon. */
const BETWEEN_JOBS = { lead: 0, between: 20, tail: 0 };

/** A need, and the owned garments that meet it. */
export interface Job {
  need: Need;
  way: Substitute;
  /** Those of the way's garments that do leave the house for it. */
  garments: readonly Garment[];
}

/** When a garment is on: in all, and for the two reasons that are not descents. */
export interface Wearing {
  worn: When;
  asLayer: When | undefined;
  forRain: When | undefined;
}

export interface Outfit {
  jobs: Job[];
  unmet: Need[];
  /** Everything that leaves the house. A spare is never worn. */
  wearing: Map<Garment, Wearing>;
}

export interface Dressing {
  day: Day;
  core: CoreList;
  needs: readonly Need[];
  owned: ReadonlySet<Garment>;
}

interface Use {
  garment: Garment;
  need: Need;
  when: When;
}

/** When each garment of one part of the body is on for each of its needs. */
function usesOf(day: Day, jobs: readonly Job[]): Use[] {
  const uses: Use[] = [];
  for (const { need, way } of jobs) {
    for (const garment of way.garments)
      uses.push({ garment, need, when: keptOn(day, garment, need.when) });
  }
  return uses
    .map((use) => {
      const others = uses.filter(({ garment }) => TRAITS[garment].insteadOf?.includes(use.garment));
      return others.reduce((left, { when }) => ({ ...left, when: unless(left.when, when) }), use);
    })
    .filter(({ when }) => ever(when));
}

function wearingOf(day: Day, garment: Garment, uses: readonly Use[], stops: When): Wearing {
  const whenFor = (counts: (need: Need) => boolean): When | undefined =>
    whenAny(uses.filter(({ need }) => counts(need)));
  const layers = whenFor(changesAtStops);
  const asLayer =
    layers && TRAITS[garment].changes === 'once' ? changedOnce(day, layers, stops) : layers;
  const forRain = whenFor(({ role }) => role === 'shower');
  const reasons = [asLayer, forRain, whenFor(({ role }) => role === 'descent')].filter(
    (when) => !!when,
  );
  const worn =
    reasons.length > 1
      ? bridge(reasons.reduce(either), day, BETWEEN_JOBS)
      : (reasons[0] ?? day.stretches.map(() => false));
  return { worn, asLayer, forRain };
}

/** Meets each need from what the rider owns, one part of the body after another. */
export function dress({ day, core, needs, owned }: Dressing, stops: When): Outfit {
  // Only two shells come along, so the needs that matter most choose first.
  const priority = (need: Need): number =>
    (core.has(need.garment) ? 8 : 0) + (need.role === 'layer' ? 4 : 0) + need.warmth;
  const inForce = needsInForce(day, needs, stops).sort((a, b) => priority(b) - priority(a));

  const jobs: Job[] = [];
  const unmet: Need[] = [];
  const uses: Use[] = [];
  for (const part of PARTS) {
    const ofPart = inForce.filter((need) => need.part === part);
    if (ofPart.length === 0) continue;
    const before = new Set(uses.map(({ garment }) => garment));
    const taken = new Set(before);
    const picked: Job[] = [];
    for (const need of ofPart) {
      const way = pickFor(need, owned, { before, taken });
      for (const garment of way?.garments ?? []) taken.add(garment);
      if (way) picked.push({ need, way, garments: way.garments });
      else unmet.push(need);
    }
    const own = usesOf(day, picked);
    uses.push(...own);
    for (const job of picked) {
      const garments = own.filter(({ need }) => need === job.need).map(({ garment }) => garment);
      if (garments.length > 0) jobs.push({ ...job, garments });
    }
  }

  const wearing = new Map<Garment, Wearing>();
  for (const { garment } of uses) {
    if (wearing.has(garment)) continue;
    const own = uses.filter((use) => use.garment === garment);
    wearing.set(garment, wearingOf(day, garment, own, stops));
  }
  return { jobs, unmet, wearing };
}
