import type { Garment } from '@cwg/contracts';
import { ownedWays, type Substitute } from '../../garments/substitutes';
import { isShell, TRAITS } from '../../garments/traits';
import { isFromPocket, type Need } from '../2-needs/need';

const MOST_SHELLS = 2;

function isColdEnough({ belowC }: Substitute, { cause }: Need): boolean {
  if (belowC === undefined || !('feel' in cause)) return true;
  return cause.feel.feelsLikeC + cause.feel.comfortOffsetC < belowC;
}

/** What is coming along already: for other parts of the body, and in all. */
interface Packed {
  before: ReadonlySet<Garment>;
  taken: ReadonlySet<Garment>;
}

/** The nearest way to meet a need with what the rider owns. */
export function pickFor(
  need: Need,
  owned: ReadonlySet<Garment>,
  { before, taken }: Packed,
): Substitute | undefined {
  const shellsTaken = [...taken].filter(isShell).length;
  const isNew = (garment: Garment): boolean => !taken.has(garment);
  const ways = ownedWays(need.garment, owned).filter((way) => {
    const added = way.garments.filter(isNew);
    return (
      shellsTaken + added.filter(isShell).length <= MOST_SHELLS &&
      !(way.added && before.has(way.garments.at(-1)!)) &&
      !(isFromPocket(need) && !way.garments.every((garment) => TRAITS[garment].pocket)) &&
      isColdEnough(way, need)
    );
  });
  // Any shell that comes along anyway turns a shower.
  const alreadyTaken = ways.find(({ garments }) => !garments.some(isNew));
  return (need.part === 'drizzle' && alreadyTaken) || ways[0];
}
