import {
  GARMENT_SLOTS,
  GARMENTS,
  type Cause,
  type Fit,
  type Garment,
  type RecommendedItem,
  type Remark,
  type Weight,
} from '@cwg/contracts';
import { THRESHOLDS, WEIGHTS } from '../../garments/thresholds';
import { changesByTheRoad, isFoundation, TRAITS } from '../../garments/traits';
import { highest, lowest } from '../../readings/extremes';
import type { Need, Role } from '../2-needs/need';
import { startsInPocket, type PlannedChange } from './changes';
import type { Dressing, Job, Outfit } from './dress';

/** An item of the list, before it is put into words. */
export interface PlannedItem extends Omit<RecommendedItem, 'reason' | 'note'> {
  item: Garment;
  replaces?: Garment;
  coveredBy?: Garment[];
  cause: Cause;
  remarks: Remark[];
}

export interface Listing extends Dressing {
  outfit: Outfit;
  changes: readonly PlannedChange[];
}

/** A listed garment that stays at home or is not owned, and the job that does its work. */
interface Cover {
  garment: Garment;
  job: Job | undefined;
}

const ROLE_ORDER: readonly Role[] = ['shower', 'layer', 'restart', 'descent', 'spare'];

/** Of several reasons for a garment, the one to give comes first. */
function rankOf(garment: Garment, need: Need, { core }: Dressing): number {
  const isCore = need.leg === 0 && core.has(need.asked);
  const isCoreCause = need.cause.kind === core.get(need.asked)?.cause.kind;
  if (isCore && need.asked === garment)
    return (isCoreCause ? 0 : 10) + ROLE_ORDER.indexOf(need.role);
  if (isFoundation(need.asked) && !isCore) return 1000;
  if (need.part === 'drizzle' && !('precipMmH' in need.cause)) return 500;
  const standing = isCore && need.role === 'layer' ? 20 : need.asked === garment ? 30 : 40;
  return 100 * need.leg + standing + ROLE_ORDER.indexOf(need.role) - need.warmth / 10;
}

function coverOf(garment: Garment, { needs, outfit }: Listing): Cover {
  const { part, warmth } = needs.find(({ asked }) => asked === garment)!;
  const warmthOf = ({ need, garments }: Job): number =>
    Math.max(need.warmth, ...garments.map((one) => TRAITS[one].warmth));
  const own = outfit.jobs.filter(({ need }) => need.asked === garment);
  const parts = part === 'trunk' ? [part, 'rain'] : [part];
  const others = outfit.jobs.filter(
    (job) => parts.includes(job.need.part) && warmthOf(job) >= warmth,
  );
  const ownRank = ({ need }: Job): number => 10 * need.leg + ROLE_ORDER.indexOf(need.role);
  return { garment, job: lowest(own, ownRank) ?? highest(others, warmthOf) };
}

function fitOf({ garment, job }: Cover): Fit {
  if (job!.need.garment === garment || job!.way.fit !== 'equal') return job!.way.fit;
  return TRAITS[job!.garments.at(-1)!].warmth > TRAITS[garment].warmth ? 'warmer' : 'equal';
}

function weightOf(garment: Garment, { day, core, outfit }: Listing): Weight | undefined {
  const { weights, pocket } = TRAITS[garment];
  if (!weights) return undefined;
  const { worn } = outfit.wearing.get(garment)!;
  const readings = core.has(garment) ? [core.get(garment)!.reading] : [];
  day.stretches.forEach(({ first, last, isDescent }, index) => {
    if (worn[index] && (pocket || !isDescent)) readings.push(first, last);
  });
  if (readings.some((one) => one.withoutEffortC < WEIGHTS.deepWinterWithoutEffortC)) {
    return 'deep-winter';
  }
  return readings.some((one) => one.effectiveC < WEIGHTS.winterEffectiveC) ? 'winter' : undefined;
}

/** A jersey or shorts that only goes with warmers says so, and not that it is warm enough. */
function causeOf(garment: Garment, main: Job, { core, outfit }: Listing): Cause {
  const { cause, part } = main.need;
  if (!isFoundation(garment) || core.has(garment) || part !== TRAITS[garment].part) return cause;
  const companions = outfit.jobs
    .filter(({ need }) => need.part === part && need.leg === main.need.leg)
    .flatMap(({ garments }) => garments.filter(changesByTheRoad));
  return companions.length > 0 ? { kind: 'worn-with', garments: [companions[0]!] } : cause;
}

function takenItem(item: Garment, covers: readonly Cover[], listing: Listing): PlannedItem {
  const { core, owned, outfit, changes } = listing;
  const jobs = outfit.jobs.filter(({ garments }) => garments.includes(item));
  const main = lowest(jobs, ({ need }) => rankOf(item, need, listing));

  const standIns = covers.filter(
    ({ garment, job }) => core.has(garment) && !owned.has(garment) && job?.garments.includes(item),
  );
  const isCore = core.has(item) || standIns.length > 0;
  if (standIns.length === 0 && !core.has(item) && !owned.has(main.need.garment)) {
    standIns.push({ garment: main.need.garment, job: main });
  }
  const remarks = standIns.map((cover): Remark => ({
    kind: 'substitute',
    of: cover.garment,
    with: cover.job!.garments.filter((garment) => garment !== item),
    fit: fitOf(cover),
  }));
  if (main.need.remark) remarks.push(main.need.remark);

  const listed = core.get(item) ?? (standIns[0] && core.get(standIns[0].garment));
  const comesOff = changes.some((change) => change.item === item && !change.rideHome);
  const packOnly =
    startsInPocket(item, changes) ||
    (listed
      ? listed.packOnly && (listed.garment === item || changesByTheRoad(item))
      : main.need.role === 'shower'
        ? main.need.remark?.kind === 'rain-first'
        : comesOff);
  return {
    slot: GARMENT_SLOTS[item],
    item,
    packOnly,
    basis: isCore ? 'core' : 'extra',
    replaces: standIns[0]?.garment,
    weight: weightOf(item, listing),
    rideHome: (!isCore && jobs.every(({ need }) => need.leg > 0)) || undefined,
    cause: causeOf(item, main, listing),
    remarks,
  };
}

function coveredItem({ garment: item, job }: Cover, listing: Listing): PlannedItem {
  const { core, needs, outfit } = listing;
  const own = needs.filter(({ asked }) => asked === item);
  const { part } = TRAITS[item];
  const underneath = TRAITS[item].insteadOf?.find(
    (garment) => isFoundation(garment) && outfit.wearing.has(garment) && job!.need.part === part,
  );
  return {
    slot: GARMENT_SLOTS[item],
    item,
    packOnly: core.get(item)?.packOnly ?? true,
    basis: core.has(item) ? 'core' : 'extra',
    coveredBy: [...new Set([...(underneath ? [underneath] : []), ...job!.garments])],
    cause: lowest(own, (need) => rankOf(item, need, listing)).cause,
    remarks: [],
  };
}

/** Whether a rider should be warned of going without. */
function isVital({ asked, role, cause }: Need): boolean {
  if (role === 'descent') return TRAITS[asked].shell !== undefined || asked === 'full-gloves';
  if (asked === 'lights' || cause.kind === 'rain') return true;
  const isListed = THRESHOLDS.some(({ garment, core }) => core && garment === asked);
  return role === 'layer' && cause.kind === 'cold' && !cause.withoutEffort && isListed;
}

/** Each garment once, and those that the rider should have and has nothing fit for. */
export function listItems(listing: Listing): { items: PlannedItem[]; missing: Garment[] } {
  const { core, needs, owned, outfit } = listing;
  // A chance of rain stays on the list beside another shell, so that the rider hears of it.
  const forRain = needs.filter(({ part, cause }) => part === 'drizzle' && 'precipMmH' in cause);
  const covers = [...new Set([...core.keys(), ...forRain.map(({ asked }) => asked)])]
    .filter((garment) => !outfit.wearing.has(garment))
    .map((garment) => coverOf(garment, listing));

  const items = GARMENTS.map((garment) => {
    if (outfit.wearing.has(garment)) return takenItem(garment, covers, listing);
    const cover = covers.find((one) => one.garment === garment);
    return cover?.job && owned.has(garment) ? coveredItem(cover, listing) : null;
  }).filter((item) => item !== null);
  const short = [
    ...outfit.unmet,
    ...outfit.jobs.filter(({ way }) => way.poor).map(({ need }) => need),
  ];
  // A descent asks for nothing that a layer should give, so it goes short when that layer does.
  const descents = needs.filter(
    ({ role, garment }) => role === 'descent' && short.some((need) => need.garment === garment),
  );
  const lacking = [
    ...covers.filter(({ garment, job }) => core.has(garment) && (!job || job.way.poor)),
    ...[...short, ...descents].filter(isVital).map(({ asked }) => ({ garment: asked })),
  ].map(({ garment }) => garment);
  return { items, missing: GARMENTS.filter((one) => lacking.includes(one) && !owned.has(one)) };
}
