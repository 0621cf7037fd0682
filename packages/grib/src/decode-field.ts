import type { ByteSource } from './byte-source';
import { DamagedGrib } from './errors';
import type { GribField } from './scan-fields';
import { unpack } from './unpack';

/** One value per grid node, in the file's order and units. Missing values are NaN. */
export async function decodeField(field: GribField, source: ByteSource): Promise<Float32Array> {
  const { grid, packing, bitmap, data } = field;
  const values = new Float32Array(grid.columns * grid.rows);
  unpack(packing, await source.read(data.offset, data.length), values);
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
