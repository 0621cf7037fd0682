import { kmBetween, without, type Piece, type Span } from './piece';

const NEAR_ZERO_DEG = 0.001;
const POLE_DEG = 89.999;
/** No land lies this near to 0° N 0° E, so only a made-up route goes on from there. */
const LEADS_ON_KM = 500;

function isMarker({ lat, lon }: Piece, index: number): boolean {
  const north = Math.abs(lat[index]!);
  return north >= POLE_DEG || (north < NEAR_ZERO_DEG && Math.abs(lon[index]!) < NEAR_ZERO_DEG);
}

/** Drops the points at 0° N 0° E or at a pole that devices write for "no fix" and "paused". */
export function withoutMarkers(piece: Piece): Piece[] {
  const markers: Span[] = [];
  for (let first = 0; first < piece.size; first++) {
    if (!isMarker(piece, first)) continue;
    let last = first;
    while (last + 1 < piece.size && isMarker(piece, last + 1)) last++;
    const leadsOn =
      (first > 0 && kmBetween(piece, first - 1, first) < LEADS_ON_KM) ||
      (last + 1 < piece.size && kmBetween(piece, last, last + 1) < LEADS_ON_KM);
    if (!leadsOn) markers.push([first, last]);
    first = last;
  }
  return without(piece, markers);
}
