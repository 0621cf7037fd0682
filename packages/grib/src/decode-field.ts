import { setImmediate } from 'node:timers/promises';
import type { ByteSource } from './byte-source';
import { DamagedGrib } from './errors';
import type { GribField } from './scan-fields';
import { createUnpacker } from './unpack';

/** A few milliseconds of work, after which other callbacks get their turn. */
const VALUES_PER_TURN = 131_072;

/** One value per grid node, in the file's order and units. Missing values are NaN. */
export async function decodeField(field: GribField, source: ByteSource): Promise<Float32Array> {
  const { grid, packing, bitmap, data } = field;
  const unpack = createUnpacker(packing, await source.read(data.offset, data.length));
  const values = new Float32Array(grid.columns * grid.rows);
  for (let from = 0; from < packing.valueCount; from += VALUES_PER_TURN) {
    if (from > 0) await setImmediate();
    unpack(values, from, Math.min(from + VALUES_PER_TURN, packing.valueCount));
  }
  if (bitmap) {
    const present = await source.read(bitmap.offset, Math.ceil(values.length / 8));
    spreadOverBitmap(values, packing.valueCount, present);
  }
  return values;
}

/** Works from the end, so that no value is overwritten before it has moved. */
function spreadOverBitmap(values: Float32Array, valueCount: number, present: Uint8Array): void {
  let left = valueCount;
  for (let node = values.length - 1; node >= 0 && left >= 0; node--) {
    values[node] = present[node >>> 3]! & (0x80 >>> (node & 7)) ? values[--left]! : NaN;
  }
  if (left !== 0) throw new DamagedGrib('the bitmap disagrees with the number of values');
}
