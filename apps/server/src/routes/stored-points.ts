import type { Track } from '@cwg/advice';

// A point is three little-endian 32-bit integers: degrees × 10⁷ twice, then centimetres.
const POINT_BYTES = 12;
const PER_DEGREE = 1e7;
const PER_METRE = 100;
const NO_HEIGHT = -(2 ** 31);
const POINTS_PER_CHUNK = 2000;

export function packPoints(track: Track): Buffer {
  const view = new DataView(new ArrayBuffer(track.size * POINT_BYTES));
  for (let index = 0, at = 0; index < track.size; index++, at += POINT_BYTES) {
    const eleM = track.eleM[index]!;
    view.setInt32(at, Math.round(track.lat[index]! * PER_DEGREE), true);
    view.setInt32(at + 4, Math.round(track.lon[index]! * PER_DEGREE), true);
    view.setInt32(at + 8, Number.isNaN(eleM) ? NO_HEIGHT : Math.round(eleM * PER_METRE), true);
  }
  return Buffer.from(view.buffer);
}

/** The points as the inside of a JSON array, a little at a time. */
export function* pointsAsJson(packed: Buffer): Generator<string> {
  const chunkBytes = POINTS_PER_CHUNK * POINT_BYTES;
  for (let start = 0; start < packed.length; start += chunkBytes) {
    const points = [];
    for (let at = start; at < Math.min(packed.length, start + chunkBytes); at += POINT_BYTES) {
      const height = packed.readInt32LE(at + 8);
      points.push({
        lat: packed.readInt32LE(at) / PER_DEGREE,
        lon: packed.readInt32LE(at + 4) / PER_DEGREE,
        eleM: height === NO_HEIGHT ? null : height / PER_METRE,
      });
    }
    yield (start > 0 ? ',' : '') + JSON.stringify(points).slice(1, -1);
  }
}
