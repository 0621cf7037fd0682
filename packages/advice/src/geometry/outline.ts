import type { Course } from '@cwg/contracts';
import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import { offsetKm, type LatLon } from './sphere';

/** Detail smaller than this share of the route's extent is under a pixel on a phone. */
const DETAIL = 1 / 800;

/** Each segment's road, simplified for drawing, as one encoded polyline a piece. */
export function encodeOutline(segments: readonly Course[]): string[][] {
  const origin = segments[0]!.pieces[0]![0]!;
  let reachKm = 0;
  const flattened = segments.map(({ pieces }) =>
    pieces.map((piece) =>
      piece.map((place) => {
        const { x, y } = offsetKm(origin, place);
        reachKm = Math.max(reachKm, Math.abs(x), Math.abs(y));
        return { x, y, place };
      }),
    ),
  );
  return flattened.map((pieces) =>
    pieces.map((piece) => {
      const kept = simplify(piece, reachKm * DETAIL, true) as typeof piece;
      return polyline.encode(kept.map(({ place }) => [place.lat, place.lon]));
    }),
  );
}

export function decodeOutline(outline: readonly string[][]): LatLon[][][] {
  return outline.map((pieces) =>
    pieces.map((piece) => polyline.decode(piece).map(([lat, lon]) => ({ lat, lon }))),
  );
}
