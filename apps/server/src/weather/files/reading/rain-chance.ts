import type { Corner } from './patch';

/** The least rate that counts as rain, less a hair for the rounding of a difference. */
const WET_MM_H = 0.2 - 1e-4;
const NEAR = { leadHours: 48, radiusKm: 50 };
const FAR = { leadHours: 168, radiusKm: 100 };

/** The further ahead, the less a model knows where a shower will fall. */
export function neighbourhoodKm(leadHours: number): number {
  const share = (leadHours - NEAR.leadHours) / (FAR.leadHours - NEAR.leadHours);
  return NEAR.radiusKm + (FAR.radiusKm - NEAR.radiusKm) * Math.min(Math.max(share, 0), 1);
}

export const WIDEST_NEIGHBOURHOOD_KM = FAR.radiusKm;

/**
 * An estimate, in percent: the share of wet values among the nodes round a corner in the given
 * hours (the neighbourhood method of Theis, Hense and Damrath, 2005).
 */
export function rainChance(
  { neighbours, distancesKm }: Corner,
  hourlyRates: readonly Float64Array[],
  radiusKm: number,
): number {
  let wet = 0;
  let known = 0;
  for (const rates of hourlyRates) {
    for (let at = 0; at < neighbours.length; at++) {
      if (distancesKm[at]! > radiusKm) continue;
      const rate = rates[neighbours[at]!]!;
      if (!Number.isNaN(rate)) known++;
      if (rate >= WET_MM_H) wet++;
    }
  }
  return (100 * wet) / known;
}
