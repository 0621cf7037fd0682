import type { Piece } from './piece';

const STEP_KM = 0.02;
const HALF_WINDOW_STEPS = 3;
/** A rise or dip smaller than this is sensor noise. */
const NOISE_M = 4;

export interface HeightProfile {
  at(km: number): number;
  gainM: number;
}

/** Heights at even steps along a piece, bridging points that have none. */
function resample({ eleM, km, size }: Piece, steps: number): Float64Array | null {
  let after = eleM.findIndex((height) => !Number.isNaN(height));
  if (after < 0) return null;

  let [before, scanned] = [after, after];
  const heights = new Float64Array(steps + 1);
  for (let step = 0; step <= steps; step++) {
    const atKm = (step * km[size - 1]!) / steps;
    while (km[after]! < atKm && ++scanned < size) {
      if (Number.isNaN(eleM[scanned])) continue;
      before = after;
      after = scanned;
    }
    const span = km[after]! - km[before]!;
    const share = span > 0 ? Math.min(1, (atKm - km[before]!) / span) : 1;
    heights[step] = eleM[before]! + share * (eleM[after]! - eleM[before]!);
  }
  return heights;
}

/** A moving average whose window narrows at the ends, so that a climb keeps its foot and top. */
function smooth(heights: Float64Array): Float64Array {
  return heights.map((_, centre) => {
    const reach = Math.min(HALF_WINDOW_STEPS, centre, heights.length - 1 - centre);
    let sum = 0;
    for (let index = centre - reach; index <= centre + reach; index++) sum += heights[index]!;
    return sum / (2 * reach + 1);
  });
}

function gainOf(heights: Float64Array): number {
  let gain = 0;
  let low = heights[0]!;
  let high = low;
  const bank = (): void => {
    if (high - low >= NOISE_M) gain += high - low;
  };
  for (const height of heights) {
    if (height > high) high = height;
    else if (height < low || high - height >= NOISE_M) {
      bank();
      low = high = height;
    }
  }
  bank();
  return gain;
}

/** Filters one piece's heights over distance, so that the recording rate makes no difference. */
export function heightProfile(piece: Piece): HeightProfile | null {
  const lengthKm = piece.km[piece.size - 1]!;
  const steps = Math.ceil(lengthKm / STEP_KM);
  const raw = resample(piece, steps);
  if (!raw) return null;
  const heights = smooth(raw);
  return { gainM: gainOf(heights), at: (km) => heights[Math.round((km / lengthKm) * steps)]! };
}
