import type { Patch } from './patch';

/** The least rate that counts as rain, less a hair for the rounding of a difference. */
const WET_MM_H = 0.2 - 1e-4;
const NEAR = { leadHours: 48, radiusKm: 50 };
const FAR = { leadHours: 168, radiusKm: 100 };

/** The further ahead, the less a model knows where a shower will fall. */
export function neighbourhoodKm(leadHours: number): number {
  const share = (leadHours - NEAR.leadHours) / (FAR.leadHours - NEAR.leadHours);
  return NEAR.radiusKm + (FAR.radiusKm - NEAR.radiusKm) * Math.min(Math.max(share, 0), 1);
}

/**
 * An estimate, in percent, at node (x, y) of a tile: the share of wet values among the nodes
 * round it in the given hours (the neighbourhood method of Theis, Hense and Damrath, 2005).
 */
export function rainChance(
  patch: Patch,
  hourlyRates: readonly Float32Array[],
  radiusKm: number,
  x: number,
  y: number,
): number {
  const rows = Math.min(Math.floor(radiusKm / patch.rowKm), patch.marginY);
  const columnKm = patch.columnKm(y);
  let [wet, known] = [0, 0];
  for (let dy = -rows; dy <= rows; dy++) {
    const reachKm = Math.sqrt(Math.max(radiusKm ** 2 - (dy * patch.rowKm) ** 2, 0));
    const columns = Math.min(Math.floor(reachKm / columnKm), patch.marginX);
    const centre = patch.indexOf(x, y + dy);
    for (const rates of hourlyRates) {
      for (let at = centre - columns; at <= centre + columns; at++) {
        if (!Number.isNaN(rates[at])) known++;
        if (rates[at]! >= WET_MM_H) wet++;
      }
    }
  }
  return (100 * wet) / known;
}
