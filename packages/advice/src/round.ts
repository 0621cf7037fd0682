const SCALES = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7];

/** Rounds to at most 7 decimals, and never gives −0. */
export function round(value: number, decimals = 0): number {
  const scale = SCALES[decimals]!;
  return Math.round(value * scale) / scale + 0;
}
