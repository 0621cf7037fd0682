import type { Track } from './track';

const STEP_KM = 0.02;
const HALF_WINDOW_STEPS = 3;
/** A rise or dip smaller than this is sensor noise. */
const NOISE_M = 4;

export interface HeightProfile {
  at(km: number): number;
  gainM: number;
}

/** Heights at even steps along points `first` to `last`, bridging those that have none. */
function resample(track: Track, first: number, last: number, steps: number): Float64Array | null {
  const known: number[] = [];
  for (let index = first; index <= last; index++) {
    if (!Number.isNaN(track.eleM[index])) known.push(index);
  }
  if (known.length === 0) return null;

  const startKm = track.km[first]!;
  const stepKm = (track.km[last]! - startKm) / steps;
  const heights = new Float64Array(steps + 1);
  let next = 0;
  for (let step = 0; step <= steps; step++) {
    const km = startKm + step * stepKm;
    while (next < known.length - 1 && track.km[known[next]!]! < km) next++;
    const after = known[next]!;
    const before = known[Math.max(0, next - 1)]!;
    const span = track.km[after]! - track.km[before]!;
    const share = span > 0 ? Math.min(1, (km - track.km[before]!) / span) : 1;
    heights[step] = track.eleM[before]! + share * (track.eleM[after]! - track.eleM[before]!);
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
export function heightProfile(track: Track, first: number, last: number): HeightProfile | null {
  const startKm = track.km[first]!;
  const lengthKm = track.km[last]! - startKm;
  const steps = Math.ceil(lengthKm / STEP_KM);
  const raw = resample(track, first, last, steps);
  if (!raw) return null;
  const heights = smooth(raw);
  return {
    gainM: gainOf(heights),
    at: (km) => heights[Math.round(((km - startKm) / lengthKm) * steps)]!,
  };
}
