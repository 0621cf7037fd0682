import {
  BLOCK_POINTS,
  PER_DEGREE,
  PER_METRE,
  POINT_FIELDS,
  Track,
  UNKNOWN,
  type LineStart,
} from '@cwg/advice';
import { createHash } from 'node:crypto';
import { constants, deflateRawSync, inflateRawSync } from 'node:zlib';

// The mark, then parts that each follow their length: a header in JSON, and each block of the
// track, packed. Integers are 32-bit little-endian.
// 0.1.0 wrote bare latitude, longitude and height instead, and no latitude reads as the mark.
const MARK = 2 ** 31 - 1;
const INT_BYTES = 4;
const BARE_POINT_BYTES = 3 * INT_BYTES;

interface Header {
  size: number;
  lineStarts: LineStart[];
}

export interface StoredPoints {
  points: Uint8Array;
  pieceStarts: number[];
}

function viewOf({ buffer, byteOffset, byteLength }: Uint8Array): DataView {
  return new DataView(buffer, byteOffset, byteLength);
}

function integer(value: number): Buffer {
  const bytes = Buffer.alloc(INT_BYTES);
  bytes.writeInt32LE(value);
  return bytes;
}

function isBare(points: Uint8Array): boolean {
  return viewOf(points).getInt32(0, true) !== MARK;
}

function* partsOf(points: Uint8Array): Generator<Uint8Array, undefined> {
  for (let at = INT_BYTES; at < points.length;) {
    const start = at + INT_BYTES;
    at = start + viewOf(points).getInt32(at, true);
    yield points.subarray(start, at);
  }
}

function headerOf(points: Uint8Array): Header {
  if (!isBare(points)) return JSON.parse(new TextDecoder().decode(partsOf(points).next().value));
  return { size: points.length / BARE_POINT_BYTES, lineStarts: [{ name: '', firstPiece: 0 }] };
}

/** Each block, cut to the points that it holds. */
function filledBlocks({ blocks, size }: Track): Int32Array[] {
  return blocks.map((block, at) => block.subarray(0, (size - at * BLOCK_POINTS) * POINT_FIELDS));
}

/**
 * Each field's differences from point to point, with the sign in the lowest bit, and then each of
 * their four bytes apart. Most of those rows are zeros, which halves what deflate leaves.
 */
function packBlock(block: Int32Array): Buffer {
  const count = block.length / POINT_FIELDS;
  const rows = new Uint8Array(block.byteLength);
  for (let field = 0; field < POINT_FIELDS; field++) {
    for (let point = 0, last = 0; point < count; point++) {
      const difference = (block[point * POINT_FIELDS + field]! - last) | 0;
      const folded = (difference << 1) ^ (difference >> 31);
      last += difference;
      for (let byte = 0; byte < INT_BYTES; byte++) {
        rows[(field * INT_BYTES + byte) * count + point] = folded >>> (8 * byte);
      }
    }
  }
  return deflateRawSync(rows, { strategy: constants.Z_RLE });
}

function unpackBlock(part: Uint8Array): Int32Array<ArrayBuffer> {
  const rows = inflateRawSync(part);
  const block = new Int32Array(rows.length / INT_BYTES);
  const count = block.length / POINT_FIELDS;
  for (let field = 0; field < POINT_FIELDS; field++) {
    for (let point = 0, last = 0; point < count; point++) {
      let folded = 0;
      for (let byte = 0; byte < INT_BYTES; byte++) {
        folded |= rows[(field * INT_BYTES + byte) * count + point]! << (8 * byte);
      }
      last = (last + ((folded >>> 1) ^ -(folded & 1))) | 0;
      block[point * POINT_FIELDS + field] = last;
    }
  }
  return block;
}

function* blocksOf(points: Uint8Array): Generator<Int32Array<ArrayBuffer>> {
  if (!isBare(points)) {
    for (const part of [...partsOf(points)].slice(1)) yield unpackBlock(part);
    return;
  }
  for (let start = 0; start < points.length; start += BLOCK_POINTS * BARE_POINT_BYTES) {
    const bare = viewOf(points.subarray(start, start + BLOCK_POINTS * BARE_POINT_BYTES));
    const block = new Int32Array((bare.byteLength / BARE_POINT_BYTES) * POINT_FIELDS).fill(UNKNOWN);
    for (let at = 0; at < bare.byteLength / INT_BYTES; at++) {
      block[at + Math.floor(at / 3)] = bare.getInt32(INT_BYTES * at, true);
    }
    yield block;
  }
}

export function packPoints(track: Track): Buffer {
  const header: Header = { size: track.size, lineStarts: track.lineStarts };
  const parts = [Buffer.from(JSON.stringify(header)), ...filledBlocks(track).map(packBlock)];
  return Buffer.concat([integer(MARK), ...parts.flatMap((part) => [integer(part.length), part])]);
}

export function unpackPoints({ points, pieceStarts }: StoredPoints): Track {
  const blocks = [...blocksOf(points)];
  return Object.assign(new Track(), headerOf(points), { blocks, pieceStarts });
}

export function countPoints(points: Uint8Array): number {
  return headerOf(points).size;
}

/** Leaves times out, so that a file matches the route that 0.1.0 made of it. */
export function fingerprintOf(track: Track): string {
  const hash = createHash('sha256').update(track.pieceStarts.join());
  for (const block of filledBlocks(track)) {
    const timeless = block.slice();
    for (let at = POINT_FIELDS - 1; at < block.length; at += POINT_FIELDS) timeless[at] = 0;
    hash.update(timeless);
  }
  return hash.digest('base64url');
}

/** The points as the inside of a JSON array, a block at a time. */
export function* pointsAsJson(points: Uint8Array): Generator<string> {
  let comma = '';
  for (const block of blocksOf(points)) {
    const listed = [];
    for (let at = 0; at < block.length; at += POINT_FIELDS) {
      listed.push({
        lat: block[at]! / PER_DEGREE,
        lon: block[at + 1]! / PER_DEGREE,
        eleM: block[at + 2] === UNKNOWN ? null : block[at + 2]! / PER_METRE,
      });
    }
    yield comma + JSON.stringify(listed).slice(1, -1);
    comma = ',';
  }
}
