import type { RouteNotice, TrackChoice } from '@cwg/contracts';
import { round } from '../round';
import { piecesIn, segmentsOf, type Line } from './line';
import { withoutMarkers } from './no-fix';
import { notice } from './notices';
import { optionsAmong } from './options';
import { lengthKm, piecesOf, pointCount, type Piece } from './piece';
import { checkPieceCount, TrackRefusal } from './refusal';
import { withoutCopies, withoutRepeatedFixes } from './repeats';
import { inRideOrder, joinedUp } from './stages';
import { strayPieces, withoutStrays } from './strays';
import type { Track } from './track';
import { withoutTransfers } from './transfers';
import { withoutWalls } from './walls';
import { hasOnlyZeros, withNoHeights, withoutDropouts } from './zero-heights';

/** Raise it with any change to what cleaning or the survey gives, and stored routes are rebuilt. */
export const CLEANING_VERSION = 1;

/** A repeat shorter than this is two tracks that overlap at their joint. */
const NOTABLE_KM = 0.05;

export interface CleanRide {
  pieces: Piece[];
  notices: RouteNotice[];
  /** The points as recorded that the ride was made from: the whole track, or the chosen part. */
  taken: Track;
  /** The name of the line that is ridden first, where that is not simply the file's first. */
  name?: string;
  choice?: TrackChoice;
}

/** A line that a rider can ask for by its number, from 1. */
interface Candidate extends Line {
  number: number;
  /** Indexes into the track's `pieceStarts`. */
  recorded: number[];
}

function tracksOf({ lineStarts }: Track, mended: readonly Piece[][]): Candidate[] {
  return lineStarts.map(({ name, firstPiece }, index) => {
    const end = lineStarts[index + 1]?.firstPiece ?? mended.length;
    const recorded = Array.from({ length: end - firstPiece }, (_, at) => firstPiece + at);
    return { name, number: index + 1, recorded, pieces: recorded.flatMap((at) => mended[at]!) };
  });
}

function mapPieces(lines: readonly Line[], change: (pieces: Piece[]) => Piece[]): Line[] {
  let count = 0;
  return lines.flatMap((line) => {
    const pieces = change(line.pieces);
    checkPieceCount((count += pieces.length));
    return pieces.length > 0 ? [{ ...line, pieces }] : [];
  });
}

/** Each recorded piece without its false points, or nothing where it has no length left. */
function mendPoints(track: Track): { mended: Piece[][]; markers: number; strays: number } {
  const fixed = piecesOf(track).map(withoutMarkers);
  const fixes = pointCount(fixed.flat());
  if (fixes === 0) throw new TrackRefusal('This recording has no GPS positions.');
  const near = fixed.map((pieces) => pieces.flatMap(withoutStrays));
  const far = strayPieces(near.flat());
  const kept = near.map((pieces) => pieces.filter((piece) => !far.has(piece)));
  return {
    mended: kept.map((pieces) => pieces.filter((piece) => lengthKm([piece]) > 0)),
    markers: track.size - fixes,
    strays: fixes - pointCount(kept.flat()),
  };
}

/** The road that was ridden, once and in order. */
function mendRoad(lines: readonly Line[]): Pick<CleanRide, 'pieces' | 'notices' | 'name'> {
  const once = withoutRepeatedFixes(withoutCopies(lines));
  const cut = mapPieces(once, withoutTransfers);
  const far = strayPieces(piecesIn(cut));
  const ridden = mapPieces(cut, (pieces) => pieces.filter((piece) => !far.has(piece)));
  const stages = ridden.length === 1 ? segmentsOf(ridden[0]!) : ridden;
  const ordered = inRideOrder(stages, stages === ridden ? 'tracks' : 'segments');
  const moved = ordered.some((stage, index) => stage !== stages[index]);

  const [allKm, onceKm, cutKm] = [lines, once, cut].map((some) => lengthKm(piecesIn(some)));
  const notices: RouteNotice[] = [];
  if (allKm! - onceKm! >= NOTABLE_KM) notices.push(notice('repeats', allKm! - onceKm!));
  if (onceKm! - cutKm! >= NOTABLE_KM) notices.push(notice('transfer', onceKm! - cutKm!));
  if (moved) notices.push(notice('stage-order'));
  const name = (moved && ordered[0]!.name) || undefined;
  return { pieces: joinedUp(piecesIn(ordered)), notices, name };
}

function mendHeights(pieces: Piece[]): Pick<CleanRide, 'pieces' | 'notices'> {
  if (hasOnlyZeros(pieces)) {
    return { pieces: pieces.map(withNoHeights), notices: [notice('no-heights')] };
  }
  const filled = withoutDropouts(pieces);
  const levelled = filled.flatMap(withoutWalls);
  const differ = (a: Piece[], b: Piece[]): boolean => a.some((piece, at) => piece !== b[at]);
  const notices: RouteNotice[] = [];
  if (differ(pieces, filled)) notices.push(notice('height-dropouts'));
  if (differ(filled, levelled)) notices.push(notice('false-slopes'));
  return { pieces: levelled, notices };
}

/** The lines that can be asked for, and those of them that are different rides from one start. */
function candidatesIn(tracks: Candidate[], mended: Piece[][]): [all: Candidate[], Candidate[]] {
  const distinct = withoutCopies(tracks.filter(({ pieces }) => pieces.length > 0));
  if (tracks.length > 1) return [tracks, optionsAmong(distinct, 'tracks')];
  const kept = new Set(piecesIn(distinct));
  const segments = mended.map((pieces, at) => ({
    name: '',
    number: at + 1,
    recorded: [at],
    pieces,
  }));
  const options = optionsAmong(
    segments.filter(({ pieces }) => kept.has(pieces[0]!)),
    'segments',
  );
  return [options.length > 0 ? segments : tracks, options];
}

function take(track: Track, all: Candidate[], options: Candidate[], number: number): CleanRide {
  const { name, recorded } = all[number - 1]!;
  const ride = cleanTrack(track.only(recorded, name));
  const others = notice('other-tracks', number, all.length);
  const listed = options.map((option) => ({
    track: option.number,
    name: option.name,
    distanceKm: round(lengthKm(mendRoad([option]).pieces), 3),
  }));
  return {
    ...ride,
    notices: [others, ...ride.notices.filter(({ kind }) => kind !== others.kind)],
    name,
    choice: listed.length > 0 ? { chosen: number, options: listed } : undefined,
  };
}

/**
 * The ride that a file or a platform meant, with a notice for each kind of thing left out or
 * changed. `asked` picks one of several tracks, from 1.
 */
export function cleanTrack(track: Track, asked?: number): CleanRide {
  if (track.size < 2) throw new TrackRefusal('Route needs at least 2 points');
  checkPieceCount(track.pieceStarts.length);
  const { mended, markers, strays } = mendPoints(track);
  const tracks = tracksOf(track, mended);
  const [all, options] = candidatesIn(tracks, mended);
  const number = asked ?? options[0]?.number;
  if (number !== undefined && number > all.length) {
    const held = all.length === 1 ? 'only one track' : `${all.length} tracks`;
    throw new TrackRefusal(`This file has ${held}, so there is no track ${number}.`);
  }
  if (number !== undefined && all.length > 1) return take(track, all, options, number);

  const road = mendRoad(tracks.filter(({ pieces }) => pieces.length > 0));
  const { pieces, notices } = mendHeights(road.pieces);
  return {
    pieces,
    notices: [
      ...(markers > 0 ? [notice('no-fix', markers)] : []),
      ...(strays > 0 ? [notice('stray-points', strays)] : []),
      ...road.notices,
      ...notices,
    ],
    taken: track,
    name: road.name,
  };
}
