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
    const codes = new GroupedCodes(reader, packing, groups);
    for (let index = 0; index < valueCount; index++) values[index] = lowest + codes.next() * step;
  } else {
    reader.expect(valueCount * bits);
    for (let index = 0; index < valueCount; index++) {
      values[index] = lowest + reader.read(bits) * step;
    }
  }
}

/** The codes of complex packing (5.2), with spatial differencing (5.3) undone. */
class GroupedCodes {
  private readonly seeds: number[];
  private readonly leastDifference: number;
  private readonly bases: BitReader;
  private readonly widths: BitReader;
  private readonly lengths: BitReader;
  private groupsLeft: number;
  private valuesLeft: number;
  private leftInGroup = 0;
  private base = 0;
  private width = 0;
  private missingFrom = 0;
  private presentCount = 0;
  private last = 0;
  private beforeLast = 0;

  constructor(
    private readonly data: BitReader,
    private readonly packing: Packing,
    private readonly groups: Groups,
  ) {
    const { count, differencingOrder, seedBytes } = groups;
    const head = data.split((differencingOrder + 1) * seedBytes * 8);
    this.seeds = Array.from({ length: differencingOrder }, () => head.readSigned(seedBytes * 8));
    this.leastDifference = head.readSigned(seedBytes * 8);
    this.bases = data.split(count * packing.bits);
    this.widths = data.split(count * groups.widthBits);
    this.lengths = data.split(count * groups.lengthBits);
    this.groupsLeft = count;
    this.valuesLeft = packing.valueCount;
  }

  next(): number {
    while (this.leftInGroup === 0) this.startGroup();
    this.leftInGroup--;
    const offset = this.data.read(this.width);
    if (offset >= this.missingFrom) return NaN;

    const order = this.seeds.length;
    if (order === 0) return this.base + offset;
    const predicted = order === 1 ? this.last : 2 * this.last - this.beforeLast;
    this.beforeLast = this.last;
    this.last =
      this.presentCount < order
        ? this.seeds[this.presentCount++]!
        : predicted + this.base + offset + this.leastDifference;
    return this.last;
  }

  private startGroup(): void {
    const { groups, packing } = this;
    const isLast = --this.groupsLeft === 0;
    const length = isLast
      ? groups.lastLength
      : groups.lengthBase + this.lengths.read(groups.lengthBits) * groups.lengthIncrement;
    this.base = this.bases.read(packing.bits);
    this.width = groups.widthBase + this.widths.read(groups.widthBits);
    this.valuesLeft -= length;
    if (this.width > MAX_BITS || this.valuesLeft < 0 || (isLast && this.valuesLeft > 0)) {
      throw new DamagedGrib('the packed groups do not add up to the field');
    }
    this.data.expect(length * this.width);
    this.leftInGroup = length;

    if (groups.missingCodes === 0) this.missingFrom = Infinity;
    else if (this.width > 0) this.missingFrom = 2 ** this.width - groups.missingCodes;
    // A group without width has no codes of its own, so its base marks it as missing.
    else this.missingFrom = this.base >= 2 ** packing.bits - groups.missingCodes ? 0 : Infinity;
  }
}
