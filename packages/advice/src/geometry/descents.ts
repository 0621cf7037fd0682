import type { Course, CoursePoint } from '@cwg/contracts';

const MIN_DROP_M = 200;
const MIN_SLOPE_M_PER_KM = 40;
/** Leaving a descent takes this much climbing; a smaller bump is part of it. */
const BUMP_M = 30;
/** The road counts as falling, at a descent's two ends, from this slope. */
const FALLING_M_PER_KM = 20;
/** Stored heights and distances are rounded; a drop right on a limit still counts. */
const SLACK_M = 0.05;
/** Only faulty heights give more, and each costs a reading. The deepest are kept. */
const MAX_DESCENTS = 100;

export interface Drop {
  topKm: number;
  bottomKm: number;
  dropM: number;
}

type Surveyed = CoursePoint & { eleM: number };

/** Stretches from a summit to the valley after it. */
function downhills(piece: readonly Surveyed[]): Surveyed[][] {
  const found: Surveyed[][] = [];
  let top = 0;
  let bottom = 0;
  piece.forEach(({ eleM }, index) => {
    if (eleM >= piece[top]!.eleM || eleM - piece[bottom]!.eleM > BUMP_M) {
      if (bottom > top) found.push(piece.slice(top, bottom + 1));
      top = bottom = index;
    } else if (eleM < piece[bottom]!.eleM) bottom = index;
  });
  return [...found, piece.slice(top, bottom + 1)];
}

/** How far a drop beats a given slope, in metres. */
function surplus(top: Surveyed, bottom: Surveyed, slope: number): number {
  return top.eleM - bottom.eleM - slope * (bottom.km - top.km);
}

/** The stretch that beats a slope by the most, which leaves out level road at both ends. */
function steepest(road: readonly Surveyed[], slope: number): [top: number, bottom: number] {
  let best: [number, number] = [0, 0];
  let top = 0;
  road.forEach((point, index) => {
    if (surplus(road[top]!, point, slope) < -SLACK_M) top = index;
    const bestSurplus = surplus(road[best[0]]!, road[best[1]]!, slope);
    if (surplus(road[top]!, point, slope) > bestSurplus) best = [top, index];
  });
  return best;
}

/** The deepest stretch that falls at 4 % or more overall, if it is deep enough. */
function deepestDrop(road: readonly Surveyed[]): [top: number, bottom: number] | null {
  let best: [number, number] | null = null;
  let bestDropM = MIN_DROP_M - SLACK_M;
  road.forEach((top, topIndex) => {
    for (let index = road.length - 1; index > topIndex; index--) {
      const dropM = top.eleM - road[index]!.eleM;
      if (dropM + BUMP_M <= bestDropM) break;
      if (dropM > bestDropM && surplus(top, road[index]!, MIN_SLOPE_M_PER_KM) >= -SLACK_M) {
        best = [topIndex, index];
        bestDropM = dropM;
      }
    }
  });
  return best;
}

function dropsIn(downhill: readonly Surveyed[]): Drop[] {
  const deepest = deepestDrop(downhill);
  if (!deepest) return [];
  const road = downhill.slice(deepest[0], deepest[1] + 1);
  const [top, bottom] = steepest(road, FALLING_M_PER_KM);
  return [
    ...dropsIn(downhill.slice(0, deepest[0] + top + 1)),
    {
      topKm: road[top]!.km,
      bottomKm: road[bottom]!.km,
      dropM: road[top]!.eleM - road[bottom]!.eleM,
    },
    ...dropsIn(downhill.slice(deepest[0] + bottom)),
  ];
}

/** Every drop of 200 m or more at 4 % or steeper, in ride order. */
export function longDescents(course: Course): Drop[] {
  return course.pieces
    .map((piece) => piece.filter((point): point is Surveyed => point.eleM !== null))
    .flatMap(downhills)
    .flatMap(dropsIn)
    .sort((a, b) => b.dropM - a.dropM)
    .slice(0, MAX_DESCENTS)
    .sort((a, b) => a.topKm - b.topKm);
}
