import type { Garment } from '@cwg/contracts';
import type { ScheduledNeed } from './schedule';
import { SUBSTITUTES, type Substitute } from './substitutes';
import { isJersey } from './thresholds';

/** One job that a garment does on the ride. */
export interface Use {
  need: ScheduledNeed;
  substitute?: Substitute;
}

export interface Outfit {
  uses: Map<Garment, Use[]>;
  missing: Garment[];
}

function mustBeMet({ basis, cause }: ScheduledNeed): boolean {
  return basis === 'core' || cause.kind === 'descent' || cause.kind === 'dark';
}

function nearestSubstitute(
  need: ScheduledNeed,
  owned: ReadonlySet<Garment>,
  listed: ReadonlyMap<Garment, unknown>,
): Substitute | undefined {
  const added = ({ garments }: Substitute): Garment[] => garments.filter((g) => !listed.has(g));
  const possible = (SUBSTITUTES[need.garment] ?? []).filter(
    (substitute) =>
      substitute.garments.every((garment) => owned.has(garment)) &&
      !(substitute.added && listed.has(substitute.garments.at(-1)!)),
  );
  // A jersey stays on all day, so it is the last resort for something needed only in part.
  const removable = possible.filter((substitute) => !added(substitute).some(isJersey));
  const alreadyTaken = need.ifRain && possible.find((one) => added(one).length === 0);
  if (alreadyTaken) return alreadyTaken;
  if (!need.packOnly) return possible[0];
  return removable[0] ?? (need.basis === 'core' ? possible[0] : undefined);
}

/** Meets each need from what the rider owns. */
export function dress(needs: readonly ScheduledNeed[], owned: ReadonlySet<Garment>): Outfit {
  const uses = new Map<Garment, Use[]>();
  const missing = new Set<Garment>();
  const assign = (garment: Garment, use: Use): void => {
    uses.set(garment, [...(uses.get(garment) ?? []), use]);
  };

  for (const need of needs) if (owned.has(need.garment)) assign(need.garment, { need });
  for (const need of needs.filter(({ garment }) => !owned.has(garment))) {
    const substitute = nearestSubstitute(need, owned, uses);
    for (const garment of substitute?.garments ?? []) assign(garment, { need, substitute });
    if ((!substitute || substitute.poor) && mustBeMet(need)) missing.add(need.garment);
  }

  // Long sleeves that stand in for arm warmers are worn instead of the short jersey, not over it.
  const sleeves = uses.get('long-sleeve-jersey');
  if (sleeves?.every(({ need }) => need.garment === 'arm-warmers')) uses.delete('jersey');
  return { uses, missing: [...missing] };
}
