import { spliced, type Piece, type Span } from './piece';

/** Slopes are taken between points this far apart, along the road or in height. */
const SAMPLE_KM = 0.025;
const SAMPLE_M = 10;
/** A flank is a stretch that rises or falls at over this slope all the way. */
const FLANK_M_PER_KM = 120;
/**
 * A wall is a flank that somewhere beats a slope by this much: the steepest streets' by more than
 * noise does, or one that no road keeps up for long.
 */
const NOISE_M = 10;
const WALLS = [
  { mPerKm: 370, byM: NOISE_M },
  { mPerKm: 300, byM: 40 },
];
const LOWEST_WALL_M = 30;
/** Tunnels and bridges are no steeper and no longer than this. */
const CROSSING_M_PER_KM = 100;
const CROSSING_KM = 15;
const CROSSING_WALLS = 40;
/** Between a hill's two sides lies at most this much level ground for each metre of its height. */
const PLATEAU_KM_PER_M = 0.02;
const TOUCHING_KM = 0.15;
/** A wall with no way back is a lift or a reset altimeter from this height. */
const LOWEST_STEP_M = 60;
const MAX_STEPS = 100;
/** An altimeter settles within this distance. */
const SETTLING_KM = 0.3;

interface Flank {
  span: Span;
  /** Negative for a fall. */
  riseM: number;
  isWall: boolean;
}

function flanksOf({ eleM, km, size }: Piece): Flank[] {
  const flanks: Flank[] = [];
  let from = eleM.findIndex((height) => !Number.isNaN(height));
  const surplusM = WALLS.map(() => 0);
  let open: Flank | undefined;
  for (let to = from + 1; from >= 0 && to < size; to++) {
    const [riseM, runKm] = [eleM[to]! - eleM[from]!, km[to]! - km[from]!];
    if (Number.isNaN(riseM) || (runKm < SAMPLE_KM && Math.abs(riseM) < SAMPLE_M)) continue;
    const steep = Math.abs(riseM) > FLANK_M_PER_KM * runKm;
    if (open && (!steep || riseM * open.riseM < 0)) open = undefined;
    if (steep) {
      if (!open) surplusM.fill(0);
      open ??= { span: [from, to], riseM: 0, isWall: false };
      open.span[1] = to;
      open.riseM += riseM;
      for (const [at, { mPerKm, byM }] of WALLS.entries()) {
        surplusM[at] = Math.max(0, surplusM[at]! + Math.abs(riseM) - mPerKm * runKm);
        open.isWall ||= surplusM[at] >= byM;
      }
      if (Math.abs(open.riseM) >= LOWEST_WALL_M && flanks.at(-1) !== open) flanks.push(open);
    }
    from = to;
  }
  return flanks;
}

/** The walls, and the gentler far side of any that has no wall for its other side. */
function wallsOf(piece: Piece): Flank[] {
  const flanks = flanksOf(piece);
  const faces = (at: number, side: number): boolean => {
    const [a, b] = [flanks[Math.min(at, at + side)], flanks[Math.max(at, at + side)]];
    if (!a || !b) return false;
    return a.riseM * b.riseM < 0 && piece.km[b.span[0]]! - piece.km[a.span[1]]! <= TOUCHING_KM;
  };
  const facesWall = (at: number, side: number): boolean =>
    faces(at, side) && flanks[at + side]!.isWall;
  return flanks.filter(
    ({ isWall }, at) =>
      isWall || [-1, 1].some((side) => facesWall(at, side) && !facesWall(at + side, side)),
  );
}

/** The wall at which the ground comes back to the road that it left at `walls[first]`. */
function farSide({ eleM, km }: Piece, walls: readonly Flank[], first: number): number | undefined {
  const foot = walls[first]!.span[0];
  let best: { at: number; offM: number } | undefined;
  let peakM = Math.abs(walls[first]!.riseM);
  for (let at = first + 1; at < Math.min(walls.length, first + CROSSING_WALLS); at++) {
    const [start, end] = walls[at]!.span;
    const plateauKm = km[start]! - km[walls[at - 1]!.span[1]]!;
    const lengthKm = km[end]! - km[foot]!;
    if (plateauKm > PLATEAU_KM_PER_M * peakM || lengthKm > CROSSING_KM) break;
    const offM = Math.abs(eleM[end]! - eleM[foot]!);
    peakM = Math.max(peakM, offM);
    const comesBack = walls[at]!.riseM * walls[first]!.riseM < 0;
    if (!comesBack || offM > NOISE_M + CROSSING_M_PER_KM * lengthKm) continue;
    if (offM <= peakM / 10) return at;
    // Short of that, a valley between two summits: go on only while the ground stays wild.
    if (offM < (best?.offM ?? Infinity)) best = { at, offM };
    const next = walls[at + 1];
    if (!next || km[next.span[0]]! - km[end]! > 2 * TOUCHING_KM) break;
  }
  return best?.at;
}

/**
 * Takes out slopes that no road has. Map heights follow the ground over a tunnel and under a
 * bridge: those are left for the survey to bridge. A wall that never comes back is a break in the
 * heights, so the piece is cut there and neither side's level is changed.
 */
export function withoutWalls(piece: Piece): Piece[] {
  const walls = wallsOf(piece);
  const { km, size } = piece;
  const unknown: Span[] = [];
  const cuts: Span[] = [];
  for (let at = 0; at < walls.length; at++) {
    const { span, riseM, isWall } = walls[at]!;
    const far = farSide(piece, walls, at);
    if (far !== undefined) {
      unknown.push([span[0] + 1, walls[far]!.span[1] - 1]);
      at = far;
    } else if (isWall && Math.abs(riseM) >= LOWEST_STEP_M) {
      if (km[span[0]]! < SETTLING_KM && km[span[1]]! < km[size - 1]!)
        unknown.push([0, span[1] - 1]);
      else if (km[size - 1]! - km[span[1]]! < SETTLING_KM) unknown.push([span[0] + 1, size - 1]);
      else if (cuts.length < MAX_STEPS) cuts.push(span);
    }
  }
  if (unknown.length + cuts.length === 0) return [piece];

  const mended = { ...piece, eleM: piece.eleM.slice() };
  for (const [first, last] of unknown) mended.eleM.fill(NaN, first, last + 1);
  if (cuts.length === 0) return [mended];
  return [...cuts, null].map((cut, index) => {
    const first = cuts[index - 1]?.[1] ?? 0;
    const part = spliced([[mended, [first, cut?.[1] ?? size - 1]]]);
    if (cut) part.eleM.fill(NaN, cut[0] + 1 - first);
    return part;
  });
}
