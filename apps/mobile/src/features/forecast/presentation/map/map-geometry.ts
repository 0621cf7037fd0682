import { decodeOutline, RADIANS, turn } from '@cwg/advice';
import { linePath, type Point } from '../plotting';

const MARGIN = 26;
const LEAST_HEIGHT = 160;
const TALLEST_SHARE = 1.15;
/** How far from the line a tap still counts. */
const REACH = 48;
/** Segments this close to each other under a tap are the same road, ridden twice. */
const SAME_ROAD = 8;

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

function distanceToEdge(tap: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((tap.x - from.x) * dx + (tap.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return Math.hypot(tap.x - from.x - share * dx, tap.y - from.y - share * dy);
}

/** The segment nearest to a tap. Where segments overlap, tapping again moves on to the next. */
export function segmentAt({ segments }: MapShape, tap: Point, selected: number): number {
  const distances = segments.map((pieces) =>
    Math.min(
      ...pieces.flatMap((piece) =>
        piece.slice(1).map((to, index) => distanceToEdge(tap, piece[index]!, to)),
      ),
    ),
  );
  const nearest = Math.min(...distances);
  if (nearest > REACH) return selected;
  const under = [...distances.keys()].filter((index) => distances[index]! <= nearest + SAME_ROAD);
  if (!under.includes(selected)) return distances.indexOf(nearest);
  return under[(under.indexOf(selected) + 1) % under.length]!;
}
