import { haversineKm } from '../geometry/sphere';

/** A point is four 32-bit integers: latitude, longitude, height and time. */
export const POINT_FIELDS = 4;
export const BLOCK_POINTS = 4096;
export const PER_DEGREE = 1e7;
export const PER_METRE = 100;
/** Times wrap round every 13 years, which leaves the differences within a ride as they are. */
export const PER_SECOND = 10;
/** In place of a height or a time. */
export const UNKNOWN = -(2 ** 31);

/** One `<trk>` or `<rte>` of a file. */
export interface LineStart {
  name: string;
  /** An index into `pieceStarts`. */
  firstPiece: number;
}

/**
 * A route's points as recorded, at the precision that they are stored with, so that a route
 * measures the same when it is read back. Blocks let a million points arrive without being copied.
 */
export class Track {
  size = 0;
  blocks: Int32Array<ArrayBuffer>[] = [];
  /** The index at which each unbroken piece starts. */
  pieceStarts: number[] = [];
  lineStarts: LineStart[] = [];
  private atGap = true;
  private nextLine: { name: string } | null = { name: '' };

  /** The next point starts a new piece. */
  leaveGap(): void {
    this.atGap = true;
  }

  /** The next point starts a new line. */
  startLine(name = ''): void {
    this.atGap = true;
    this.nextLine = { name };
  }

  nameLine(name: string): void {
    (this.nextLine ?? this.lineStarts.at(-1)!).name = name;
  }

  /** `eleM` and `time` (epoch milliseconds) are NaN where the point has none. */
  add(lat: number, lon: number, eleM: number, time = NaN): void {
    this.addFields(
      Math.round(lat * PER_DEGREE),
      Math.round(lon * PER_DEGREE),
      Number.isNaN(eleM) ? UNKNOWN : Math.round(eleM * PER_METRE),
      Number.isNaN(time) ? UNKNOWN : Math.round((time * PER_SECOND) / 1000),
    );
  }

  private addFields(lat: number, lon: number, height: number, time: number): void {
    if (this.atGap) {
      if (this.nextLine) {
        this.lineStarts.push({ ...this.nextLine, firstPiece: this.pieceStarts.length });
      }
      this.pieceStarts.push(this.size);
      this.atGap = false;
      this.nextLine = null;
    }
    const at = (this.size++ % BLOCK_POINTS) * POINT_FIELDS;
    if (at === 0) this.blocks.push(new Int32Array(BLOCK_POINTS * POINT_FIELDS));
    const block = this.blocks[this.blocks.length - 1]!;
    block[at] = lat;
    block[at + 1] = lon;
    block[at + 2] = height;
    block[at + 3] = time;
  }

  field(point: number, field: number): number {
    return this.blocks[Math.floor(point / BLOCK_POINTS)]![
      (point % BLOCK_POINTS) * POINT_FIELDS + field
    ]!;
  }

  /** As recorded, before any cleaning. A gap between pieces adds none. */
  get distanceKm(): number {
    const degrees = (point: number, field: number): number => this.field(point, field) / PER_DEGREE;
    let km = 0;
    for (const piece of this.pieceStarts.keys()) {
      const [start, end] = this.boundsOf(piece);
      for (let at = start + 1; at < end; at++) {
        km += haversineKm(degrees(at - 1, 0), degrees(at - 1, 1), degrees(at, 0), degrees(at, 1));
      }
    }
    return km;
  }

  /** The indexes of a piece's first point and of the one after its last. */
  boundsOf(piece: number): [start: number, end: number] {
    return [this.pieceStarts[piece]!, this.pieceStarts[piece + 1] ?? this.size];
  }

  /** A track of one line, made of some of these pieces. */
  only(pieces: readonly number[], name: string): Track {
    const track = new Track();
    track.startLine(name);
    for (const piece of pieces) {
      track.leaveGap();
      const [start, end] = this.boundsOf(piece);
      for (let at = start; at < end; at++) {
        track.addFields(this.field(at, 0), this.field(at, 1), this.field(at, 2), this.field(at, 3));
      }
    }
    return track;
  }
}
