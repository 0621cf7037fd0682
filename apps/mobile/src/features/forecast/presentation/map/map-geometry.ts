import { decodeOutline, lowest, RADIANS, turn } from '@cwg/advice';
import { linePath, type Point } from '../plotting';

const MARGIN = 26;
const LEAST_HEIGHT = 160;
const TALLEST_SHARE = 1.15;
/** How far from the line a tap still counts. */
const REACH = 48;
/** Segments this close to each other under a tap are the same road, ridden twice. */
const SAME_ROAD = 3;
const START_REACH = 12;

/** What is selected when it is the start, and no segment. */
export const THE_START = -1;

export interface MapShape {
  height: number;
  /** For each segment, its unbroken pieces. */
  segments: Point[][][];
}

/** Mercator, which keeps shapes and directions, fitted to the width with north up. */
export function projectOutline(outline: readonly string[][], width: number): MapShape {
  const places = decodeOutline(outline);
  const firstLon = places[0]![0]![0]!.lon;
  const flat = places.map((pieces) =>
    pieces.map((piece) =>
      piece.map(({ lat, lon }) => ({
        x: turn(firstLon, lon) * RADIANS,
        y: -Math.asinh(Math.tan(lat * RADIANS)),
      })),
    ),
  );
  const extent = (axis: keyof Point): { middle: number; span: number } => {
    const values = flat.flat(2).map((point) => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return { middle: (low + high) / 2, span: high - low || Number.EPSILON };
  };
  const [across, down] = [extent('x'), extent('y')];
  const zoom = Math.min(
    (width - 2 * MARGIN) / across.span,
    (width * TALLEST_SHARE - 2 * MARGIN) / down.span,
  );
  const height = Math.max(LEAST_HEIGHT, Math.round(down.span * zoom + 2 * MARGIN));
  const place = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - across.middle) * zoom,
    y: height / 2 + (y - down.middle) * zoom,
  });
  return { height, segments: flat.map((pieces) => pieces.map((piece) => piece.map(place))) };
}

/** The line moved to the right of travel, so that both ways of an out-and-back show. */
export function keepRight(piece: readonly Point[], by: number): Point[] {
  return piece.map(({ x, y }, index) => {
    const [from, to] = [piece[index - 1] ?? piece[index]!, piece[index + 1] ?? piece[index]!];
    const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
    return { x: x - (by * (to.y - from.y)) / length, y: y + (by * (to.x - from.x)) / length };
  });
}

/** Beside the middle of a segment, on the right of its bearing. */
export function besideSegment(pieces: readonly Point[][], bearingDeg: number, by: number): Point {
  const points = pieces.reduce((longest, piece) =>
    piece.length > longest.length ? piece : longest,
  );
  const middle = (points.length - 1) / 2;
  const [a, b] = [points[Math.floor(middle)]!, points[Math.ceil(middle)]!];
  return {
    x: (a.x + b.x) / 2 + by * Math.cos(bearingDeg * RADIANS),
    y: (a.y + b.y) / 2 + by * Math.sin(bearingDeg * RADIANS),
  };
}

/** An arrow that points where the wind blows to. Its path is tail, tip, then the two barbs. */
export function windArrow({ x, y }: Point, windFromDeg: number, length: number): string {
  const at = (distance: number, degrees: number, from: Point = { x, y }): Point => ({
    x: from.x + distance * Math.sin(degrees * RADIANS),
    y: from.y - distance * Math.cos(degrees * RADIANS),
  });
  const tip = at(-length / 2, windFromDeg);
  const barb = (side: number): Point => at(length * 0.4, windFromDeg + side * 32, tip);
  return linePath([at(length / 2, windFromDeg), tip]) + linePath([barb(-1), tip, barb(1)]);
}

function apart(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

function nearestOnEdge(tap: Point, from: Point, to: Point): Point {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((tap.x - from.x) * dx + (tap.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  if (along <= 0) return from;
  return along >= 1 ? to : { x: from.x + along * dx, y: from.y + along * dy };
}

/** The segment nearest to a tap. Where a road is ridden twice, tapping again takes the next pass. */
export function segmentAt({ segments }: MapShape, tap: Point, selected: number): number {
  const fromTap = (point: Point): number => apart(point, tap);
  const closest = segments.map((pieces) =>
    lowest(
      pieces.flatMap((piece) => piece.slice(1).map((to, at) => nearestOnEdge(tap, piece[at]!, to))),
      fromTap,
    ),
  );
  const nearest = closest.indexOf(lowest(closest, fromTap));
  if (fromTap(closest[nearest]!) > REACH) return selected;
  const isAtStart = nearest === selected && fromTap(segments[0]![0]![0]!) <= START_REACH;
  if (isAtStart) return THE_START;

  // A neighbour that merely ends near the tap is not another pass of the same road.
  const passes = [...closest.keys()].filter((index) => {
    const [point, pieces] = [closest[index]!, segments[index]!];
    const endsHere = point === pieces[0]![0] || point === pieces.at(-1)!.at(-1);
    return index === nearest || (!endsHere && apart(point, closest[nearest]!) <= SAME_ROAD);
  });
  return passes.includes(selected)
    ? passes[(passes.indexOf(selected) + 1) % passes.length]!
    : nearest;
}
