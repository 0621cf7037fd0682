export const MAX_PIECES = 5000;

/** Why a track makes no route, fit to show to a rider. */
export class TrackRefusal extends Error {}

export function checkPieceCount(count: number): void {
  if (count > MAX_PIECES) throw new TrackRefusal('This route is in over 5,000 separate pieces.');
}
