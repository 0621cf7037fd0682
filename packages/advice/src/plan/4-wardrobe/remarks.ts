import { HOUR_MS, instantOf, type Garment, type Remark } from '@cwg/contracts';
import { asks, limitOf, SUN, THRESHOLDS } from '../../garments/thresholds';
import { isShell, TRAITS } from '../../garments/traits';
import { lowest } from '../../readings/extremes';
import { minutesWhere } from '../../readings/leg-readings';
import { isLikely } from '../../readings/rain';
import type { Reading } from '../../readings/reading';
import { round } from '../../round';
import { ERRAND_MIN } from '../2-needs/in-case';
import { startsInPocket } from './changes';
import type { Listing, PlannedItem } from './items';

const NEAR_THE_LINE_C = 1;
const CLEARLY_WARM = { byC: 3, forMin: 30 } as const;
const SUNSCREEN_LASTS_MS = 2 * HOUR_MS;
/** By the lowest real-feel with the rider's offset. Colder than the last, it takes proper kit. */
const EVERYDAY = [
  { fromC: 16, clothes: [] },
  { fromC: 12, clothes: ['light-jacket'] },
  { fromC: 2, clothes: ['coat', 'trousers', 'gloves'] },
  { fromC: -10, clothes: ['coat', 'trousers', 'gloves', 'hat'] },
] as const;

const SHELLS_BY_WORTH: readonly Garment[] = ['packable-vest', 'vest', 'rain-jacket', 'jacket'];

type Rule = (item: PlannedItem, listing: Listing) => Remark | false | undefined;

/** Of two shells, the note goes on the one that could stay at home. */
const oneShell: Rule = ({ item }, { outfit }) => {
  const other = [...outfit.wearing.keys()].find((one) => one !== item && isShell(one));
  if (!isShell(item) || !other) return false;
  const worth = (shell: Garment): number => SHELLS_BY_WORTH.indexOf(shell);
  const together = outfit.jobs.some(({ garments }) => garments.filter(isShell).length > 1);
  return worth(item) < worth(other) && !together && { kind: 'one-shell', other };
};

const nearTheLine: Rule = ({ item, cause }, { core, owned, outfit }) => {
  const other = item === 'tights' ? 'shorts' : item === 'shorts' && 'tights';
  if (!other || !core.has(item) || !owned.has(other) || !('feel' in cause)) return false;
  const offC = Math.abs(round(core.get(item)!.reading.effectiveC - limitOf('tights'), 1));
  const isSettled = outfit.wearing.has(other) || outfit.wearing.has('leg-warmers');
  const isLater = item === 'tights' && cause.feel.effectiveC < limitOf('tights') - NEAR_THE_LINE_C;
  return offC <= NEAR_THE_LINE_C && !isSettled && !isLater && { kind: 'near-the-line', other };
};

/** For what stays on through a warm spell, because taking it off is not worth a stop. */
const warmSpell: Rule = ({ item, cause }, { day, changes, outfit }) => {
  const leg = day.legs[0]!;
  const staysOn = !changes.some((change) => change.item === item && !change.rideHome);
  const { pocket } = TRAITS[item];
  if (cause.kind !== 'cold' || !pocket || !staysOn || !outfit.wearing.get(item)!.worn[0])
    return false;
  if (day.steady[0] || leg.readings.some(isLikely)) return false;

  // A shell is unzipped, so only its own threshold counts. The rest must leave the skin bare.
  const thresholds = THRESHOLDS.filter(({ garment }) =>
    isShell(item) ? garment === cause.garment : TRAITS[garment].part === TRAITS[cause.garment].part,
  );
  const isNeeded = ({ effectiveC, withoutEffortC }: Reading, marginC = 0): boolean => {
    const chill = { effectiveC: effectiveC - marginC, withoutEffortC: withoutEffortC - marginC };
    return thresholds.some((threshold) => asks(threshold, chill));
  };
  const isWarm = (reading: Reading): boolean => !isNeeded(reading, CLEARLY_WARM.byC);
  const { readings, stretches } = leg;
  const needed = readings.filter((reading) => isNeeded(reading));
  if (needed.length === 0 || minutesWhere(stretches, isWarm) < CLEARLY_WARM.forMin) return false;
  const later = readings.find((reading) => reading.time > needed.at(-1)!.time && isWarm(reading));
  if (later) return { kind: 'warm-from', at: instantOf(later.time) };
  return isWarm(readings[0]!) && { kind: 'warm-until', at: instantOf(needed[0]!.time) };
};

/** Without this, a stop at a summit would not match the reason, which names another place. */
const alsoDescending: Rule = ({ item, cause }, { outfit, changes }) => {
  if (cause.kind === 'descent') return false;
  if (!changes.some((change) => change.item === item && change.forDescent)) return false;
  const feels = outfit.jobs.flatMap(({ need, garments }) =>
    need.cause.kind === 'descent' && garments.includes(item) ? need.cause.feel.feelsLikeC : [],
  );
  return feels.length > 0 && { kind: 'also-descending', feelsLikeC: Math.min(...feels) };
};

/** Sunscreen put on at the door would have worn off before the sun comes. */
const lateSun: Rule = ({ item }, { day }) => {
  if (item !== 'sunscreen') return false;
  const sunny = day.stretches.find(
    ({ first, last }) => Math.max(first.uvIndex, last.uvIndex) >= SUN.moderateUv,
  );
  const isLate = sunny && sunny.first.time - day.legs[0]!.leg.startAt > SUNSCREEN_LASTS_MS;
  return isLate && { kind: 'sun-from', at: instantOf(sunny.first.time) };
};

function everyday({ day }: Listing): Remark | undefined {
  if (day.legs.some(({ leg }) => leg.ridingMin >= ERRAND_MIN)) return undefined;
  const readings = day.legs.flatMap((leg) => [...leg.readings, ...leg.samples]);
  const { withoutEffortC } = lowest(readings, (reading) => reading.withoutEffortC);
  const dry = EVERYDAY.find(({ fromC }) => withoutEffortC >= fromC)?.clothes;
  if (!dry) return undefined;
  const clothes = readings.some(isLikely) ? ['raincoat' as const, ...dry.slice(1)] : [...dry];
  return { kind: 'everyday', clothes };
}

/** Adds what a riding partner would say about the list as a whole. */
export function withRemarks(items: readonly PlannedItem[], listing: Listing): PlannedItem[] {
  const lead = items.find(
    ({ item, coveredBy }) => !coveredBy && !startsInPocket(item, listing.changes),
  );
  return items.map((item) => {
    if (item.coveredBy) return item;
    const remarks = [
      ...[oneShell, nearTheLine, warmSpell, alsoDescending, lateSun].map((rule) =>
        rule(item, listing),
      ),
      item === lead && everyday(listing),
    ].filter((remark) => !!remark);
    return { ...item, remarks: [...item.remarks, ...remarks] };
  });
}
