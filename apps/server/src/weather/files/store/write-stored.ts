import { randomUUID } from 'node:crypto';
import { open, rename, rm } from 'node:fs/promises';
import { valueStep, type Grid } from '@cwg/grib';
import { readField, type DecodedField, type FileField } from '../decoding/weather-file';
import type { Slice } from '../runs/fields';
import { LENGTH_BYTES, MOST_STEPS, nodeOrder, STRIP_COLUMNS, type CodedField } from './layout';
import { UNFINISHED } from './store-folder';

/**
 * Large blocks are flushed, or gigabytes would pile up ahead of the database's next commit. Nothing
 * else has to be: what a power cut loses reads as a broken index or as missing values.
 */
const FLUSH_FROM_BYTES = 1e6;

/**
 * Decodes a GRIB file into the store, where it appears whole or not at all. Throws a FileFailure
 * where the GRIB file is at fault.
 */
export async function writeStoredFile(
  path: string,
  slices: readonly Slice<FileField>[],
): Promise<void> {
  const unfinished = `${path}.${randomUUID()}${UNFINISHED}`;
  const file = await open(unfinished, 'wx');
  try {
    const index: Slice<CodedField>[] = [];
    for (const { origin, fields } of slices) {
      const { grid } = origin;
      const codes = new Uint16Array(grid.columns * grid.rows * fields.length);
      const coded: CodedField[] = [];
      for (const [lane, field] of fields.entries()) {
        const decoded = await readField(field);
        coded.push(chooseScale(field, decoded));
        encode(decoded.values, grid, coded[lane]!, codes.subarray(lane), fields.length);
      }
      await file.appendFile(new Uint8Array(codes.buffer));
      if (codes.byteLength >= FLUSH_FROM_BYTES) await file.datasync();
      index.push({ origin, fields: coded });
    }
    const text = Buffer.from(JSON.stringify(index));
    const length = Buffer.alloc(LENGTH_BYTES);
    length.writeUInt32LE(text.length);
    await file.appendFile(Buffer.concat([text, length]));
    await rename(unfinished, path);
  } finally {
    await file.close().finally(() => rm(unfinished, { force: true }));
  }
}

/** The file's own steps, doubled until 16 bits hold them. Of GFS's fields only terrain needs that. */
function chooseScale(
  { file, grib, ...field }: FileField,
  { lowest, highest }: DecodedField,
): CodedField {
  if (lowest > highest) return { ...field, lowest: 0, step: 1 };
  let step = valueStep(grib.packing);
  while (highest - lowest > step * MOST_STEPS) step *= 2;
  return { ...field, lowest, step, precision: highest > lowest ? step : field.precision };
}

function encode(
  values: Float32Array,
  grid: Grid,
  { lowest, step }: CodedField,
  codes: Uint16Array,
  stride: number,
): void {
  for (let row = 0; row < grid.rows; row++) {
    for (let column = 0; column < grid.columns; column += STRIP_COLUMNS) {
      const from = row * grid.columns + column;
      const to = from + Math.min(STRIP_COLUMNS, grid.columns - column);
      let at = nodeOrder(grid, column, row) * stride;
      // The array cuts the fraction off, and stores NaN as 0.
      for (let node = from; node < to; node++, at += stride) {
        codes[at] = (values[node]! - lowest) / step + 1.5;
      }
    }
  }
}
