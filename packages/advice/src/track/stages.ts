import { distanceKm } from '../geometry/sphere';
import {
  allJoin,
  areOneOuting,
  finishOf,
  isTimed,
  joins,
  piecesIn,
  startOf,
  startSeconds,
  type Line,
} from './line';
import { lengthKm, placeAt, spliced, type Piece } from './piece';

/** Finding an order compares every stage with every other. */
const MAX_STAGES = 100;
/** Planned stages share a point. A recording's ends are never this close. */
const SAME_POINT_KM = 0.001;
/** A round trip can miss this share of its length, at a ferry say, and still be in order. */
const MISSING_SHARE = 0.25;

function gapKm(line: Line, next: Line): number {
  return distanceKm(finishOf(line), startOf(next));
}

function gapsKm(lines: readonly Line[]): number[] {
  return lines.slice(1).map((next, index) => gapKm(lines[index]!, next));
}

/** From the stage that none leads to, each time to the nearest start. A day's loop goes first. */
function chained(lines: readonly Line[]): Line[] {
  const leadsOn = (line: Line): number => Number(!joins(line, line));
  const unreached = lines.filter(
    (line) => !lines.some((other) => other !== line && leadsOn(other) && joins(other, line)),
  );
  const chain = [unreached.find((line) => !leadsOn(line)) ?? unreached[0] ?? lines[0]!];
  const rest = new Set(lines);
  while (rest.delete(chain.at(-1)!)) {
    const last = chain.at(-1)!;
    const [next] = [...rest]
      .filter((line) => joins(last, line))
      .sort((a, b) => leadsOn(a) - leadsOn(b) || gapKm(last, a) - gapKm(last, b));
    if (next) chain.push(next);
  }
  return chain;
}

/** The order in which the stages were or will be ridden. The file's own, unless another is sure. */
export function inRideOrder(lines: Line[], kind: 'tracks' | 'segments'): Line[] {
  if (lines.length > MAX_STAGES || allJoin(lines) || areOneOuting(lines)) return lines;
  if (lines.every(isTimed)) {
    const byTime = lines.toSorted((a, b) => startSeconds(a) - startSeconds(b));
    if (kind === 'segments' || areOneOuting(byTime) || allJoin(byTime)) return byTime;
  }
  const byName = lines.toSorted((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  if (allJoin(byName) && lines.every(({ name }) => /\d/.test(name))) return byName;

  const missingKm = gapsKm(lines).reduce((sum, km) => sum + km);
  const isRoundTrip = joins(lines.at(-1)!, lines[0]!);
  if (isRoundTrip && missingKm < MISSING_SHARE * lengthKm(piecesIn(lines))) return lines;
  const chain = chained(lines);
  const sure = kind === 'tracks' || gapsKm(chain).every((km) => km <= SAME_POINT_KM);
  return sure && chain.length === lines.length ? chain : lines;
}

/** Makes one piece of those that share a point, so that a descent across the joint stays whole. */
export function joinedUp(pieces: readonly Piece[]): Piece[] {
  const groups: Piece[][] = [];
  for (const piece of pieces) {
    const last = groups.at(-1)?.at(-1);
    if (last && distanceKm(placeAt(last, -1), placeAt(piece, 0)) === 0) groups.at(-1)!.push(piece);
    else groups.push([piece]);
  }
  return groups.map((group) =>
    group.length === 1 ? group[0]! : spliced(group.map((piece) => [piece, [0, piece.size - 1]])),
  );
}
