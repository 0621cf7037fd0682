import type { ByteRange, ByteSource } from './byte-source';
import { DamagedGrib, UnsupportedGrib } from './errors';
import { readGrid, type Grid } from './grid';
import { scanMessages, type Message } from './messages';
import { readPacking, type Packing } from './packing';
import { readProduct, type Product } from './product';
import { Section } from './section';

/** What a field is and where its values lie. It holds none of the file's bytes. */
export interface GribField extends Product {
  discipline: number;
  /** The WMO's number for the producer: 7 is NCEP. */
  centre: number;
  /** The start of the model run, in epoch milliseconds. */
  referenceTime: number;
  grid: Grid;
  packing: Packing;
  bitmap: ByteRange | null;
  data: ByteRange;
}

/** More than the longest template that is read. */
const SECTION_HEAD_BYTES = 96;
/** Well over the worst case: every value in a group of its own, all of it 32 bits wide. */
const MAX_DATA_BYTES_PER_NODE = 32;
/** The sections that may follow each one. After the data, a message may hold a further field. */
const NEXT_SECTIONS = [[1], [2, 3], [3], [4], [5], [6], [7], [2, 3, 4]];
const [BITMAP_FOLLOWS, BITMAP_AS_BEFORE, NO_BITMAP] = [0, 254, 255];

/**
 * Lists a file's fields in order, from their headers alone. A field of an unsupported kind comes
 * as an UnsupportedGrib in its place, so that its neighbours stay usable. Damage throws.
 */
export async function* scanFields(source: ByteSource): AsyncGenerator<GribField | UnsupportedGrib> {
  for await (const message of scanMessages(source)) {
    if (message.edition === 1) yield new UnsupportedGrib('GRIB1 (edition 1)');
    else yield* scanMessage(source, message);
  }
}

async function* scanMessage(
  source: ByteSource,
  { body, discipline }: Message,
): AsyncGenerator<GribField | UnsupportedGrib> {
  const end = body.offset + body.length;
  const sections: Section[] = [];
  let lastBitmap: ByteRange | null = null;
  let previous = 0;
  for (let offset = body.offset; offset < end;) {
    const head = await source.read(offset, Math.min(SECTION_HEAD_BYTES, end - offset));
    const frame = new Section(head);
    const [length, number] = [frame.unsigned(1, 4), frame.unsigned(5)];
    if (length < 5 || offset + length > end || !NEXT_SECTIONS[previous]?.includes(number)) {
      throw new DamagedGrib("a message's sections do not fit together");
    }
    const section = new Section(head.subarray(0, length));
    sections[number] = section;
    if (number === 6 && section.unsigned(6) === BITMAP_FOLLOWS) {
      lastBitmap = { offset: offset + 6, length: length - 6 };
    }
    if (number === 7) {
      try {
        yield readField(discipline, sections, lastBitmap, {
          offset: offset + 5,
          length: length - 5,
        });
      } catch (error) {
        if (!(error instanceof UnsupportedGrib)) throw error;
        yield error;
      }
    }
    previous = number;
    offset += length;
  }
  if (previous !== 7) throw new DamagedGrib('a message ends before its data');
}

/** The order of sections is checked by now, so each of them is there. */
function readField(
  discipline: number,
  sections: Section[],
  lastBitmap: ByteRange | null,
  data: ByteRange,
): GribField {
  const grid = readGrid(sections[3]!);
  const packing = readPacking(sections[5]!);
  const product = readProduct(sections[4]!);
  const nodes = grid.columns * grid.rows;
  const bitmap = chooseBitmap(sections[6]!.unsigned(6), lastBitmap, nodes);
  if (
    (bitmap ? packing.valueCount > nodes : packing.valueCount !== nodes) ||
    data.length > nodes * MAX_DATA_BYTES_PER_NODE
  ) {
    throw new DamagedGrib('the number of values disagrees with the grid');
  }
  return {
    discipline,
    centre: sections[1]!.unsigned(6, 2),
    referenceTime: readReferenceTime(sections[1]!),
    ...product,
    grid,
    packing,
    bitmap,
    data,
  };
}

function chooseBitmap(indicator: number, last: ByteRange | null, nodes: number): ByteRange | null {
  if (indicator === NO_BITMAP) return null;
  if (indicator !== BITMAP_FOLLOWS && indicator !== BITMAP_AS_BEFORE) {
    throw new UnsupportedGrib('a predefined bitmap');
  }
  if (!last || last.length * 8 < nodes) throw new DamagedGrib('the bitmap does not cover the grid');
  return last;
}

function readReferenceTime(section: Section): number {
  const two = (octet: number): string => String(section.unsigned(octet)).padStart(2, '0');
  const time = Date.parse(
    `${section.unsigned(13, 2)}-${two(15)}-${two(16)}T${two(17)}:${two(18)}:${two(19)}Z`,
  );
  if (Number.isNaN(time)) throw new DamagedGrib('the reference time is not a date');
  return time;
}
