import { BitReader } from './bit-reader';
import { DamagedGrib } from './errors';
import { MAX_BITS, valueStep, type Groups, type Packing } from './packing';

/** Writes a field's packed values to the start of `values`. Missing values are NaN. */
export function unpack(packing: Packing, data: Uint8Array, values: Float32Array): void {
  const { groups, bits, valueCount } = packing;
  const lowest = packing.reference / 10 ** packing.decimalScale;
  const step = valueStep(packing);
  const reader = new BitReader(data);
  if (groups ? groups.count === 0 : bits === 0) {
    values.fill(lowest, 0, valueCount);
  } else if (groups) {
    unpackGroups(packing, groups, reader, values, lowest, step);
  } else {
    reader.expect(valueCount * bits);
    for (let index = 0; index < valueCount; index++) {
      values[index] = lowest + reader.read(bits) * step;
    }
  }
}

/** Complex packing (5.2), with spatial differencing (5.3) undone. */
function unpackGroups(
  { bits, valueCount }: Packing,
  groups: Groups,
  data: BitReader,
  values: Float32Array,
  lowest: number,
  step: number,
): void {
  const { count, missingCodes, differencingOrder: order, seedBytes } = groups;
  const head = data.split((order + 1) * seedBytes * 8);
  const seeds = Array.from({ length: order }, () => head.readSigned(seedBytes * 8));
  const leastDifference = head.readSigned(seedBytes * 8);
  const bases = data.split(count * bits);
  const widths = data.split(count * groups.widthBits);
  const lengths = data.split(count * groups.lengthBits);

  let index = 0;
  let seedsUsed = 0;
  let last = 0;
  let beforeLast = 0;
  for (let group = 1; group <= count; group++) {
    const length =
      group === count
        ? groups.lastLength
        : groups.lengthBase + lengths.read(groups.lengthBits) * groups.lengthIncrement;
    const base = bases.read(bits);
    const width = groups.widthBase + widths.read(groups.widthBits);
    const end = index + length;
    if (width > MAX_BITS || end > valueCount || (group === count && end < valueCount)) {
      throw new DamagedGrib('the packed groups do not add up to the field');
    }
    data.expect(length * width);
    const missingFrom = missingCodes ? firstMissingCode(missingCodes, width, base, bits) : Infinity;

    for (; index < end; index++) {
      const offset = data.read(width);
      if (offset >= missingFrom) {
        values[index] = NaN;
        continue;
      }
      let code = base + offset;
      if (seedsUsed < order) code = seeds[seedsUsed++]!;
      else if (order > 0) code += leastDifference + (order === 1 ? last : 2 * last - beforeLast);
      beforeLast = last;
      last = code;
      values[index] = lowest + code * step;
    }
  }
}

function firstMissingCode(missingCodes: number, width: number, base: number, bits: number): number {
  if (width > 0) return 2 ** width - missingCodes;
  // A group without width has no codes of its own, so its base marks it as missing.
  return base >= 2 ** bits - missingCodes ? 0 : Infinity;
}
