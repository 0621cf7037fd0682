import type { Grid } from '@cwg/grib';
import type { Field, Slice } from '../runs/fields';

// A stored file holds one block for each slice of its GRIB file, then the slices as JSON, then that
// text's length in 4 bytes. A block has, node after node, a 16-bit code for each of its fields. The
// nodes run in strips from the first row to the last, so the weather of an area at one hour is one
// short stretch of the file for each strip that the area touches.

/** Part of every stored file's name. Raise it to change the layout or the choice of fields. */
export const LAYOUT_VERSION = 1;
export const STRIP_COLUMNS = 32;
export const CODE_BYTES = 2;
export const LENGTH_BYTES = 4;
/** Code 0 is a missing value. */
export const MOST_STEPS = 0xffff - 1;

export interface Block {
  path: string;
  offset: number;
  nodeCount: number;
  fieldCount: number;
}

export interface CodedField extends Field {
  /** The value of code 1, and the rise from each code to the next. */
  lowest: number;
  step: number;
}

export interface StoredField extends CodedField {
  block: Block;
  /** Its place among the codes of a node. */
  lane: number;
}

export const valueOf = (field: CodedField, code: number): number =>
  code === 0 ? NaN : field.lowest + (code - 1) * field.step;

/** Where a node comes in a block. */
export function nodeOrder({ columns, rows }: Grid, column: number, row: number): number {
  const across = column % STRIP_COLUMNS;
  const stripStart = column - across;
  return stripStart * rows + row * Math.min(STRIP_COLUMNS, columns - stripStart) + across;
}

export const blockBytes = ({ origin: { grid }, fields }: Slice<Field>): number =>
  grid.columns * grid.rows * fields.length * CODE_BYTES;
