import { DamagedGrib, UnsupportedGrib } from './errors';
import type { Section } from './section';

/** How complex packing splits the values into groups, each with its own base and width. */
export interface Groups {
  count: number;
  /** How many of the highest codes of a width mean "missing": 0, 1 or 2. */
  missingCodes: number;
  widthBase: number;
  widthBits: number;
  lengthBase: number;
  lengthIncrement: number;
  lengthBits: number;
  lastLength: number;
  /** 0 where the values themselves are packed, and not their differences. */
  differencingOrder: number;
  seedBytes: number;
}

/** Value = (reference + code × 2^binaryScale) ÷ 10^decimalScale. */
export interface Packing {
  valueCount: number;
  reference: number;
  binaryScale: number;
  decimalScale: number;
  bits: number;
  /** Null for simple packing. */
  groups: Groups | null;
}

export const MAX_BITS = 32;

const SIMPLE = 0;
const COMPLEX = 2;
const COMPLEX_DIFFERENCED = 3;
const OTHER_PACKINGS: Record<number, string> = {
  4: 'IEEE floating point',
  40: 'JPEG 2000',
  41: 'PNG',
  42: 'CCSDS',
  50: 'spectral',
  51: 'spectral',
  200: 'run-length',
  40000: 'JPEG 2000',
};

/** The smallest difference between two values that the packing can hold. */
export function valueStep(packing: Packing): number {
  return 2 ** packing.binaryScale / 10 ** packing.decimalScale;
}

export function readPacking(section: Section): Packing {
  const template = section.unsigned(10, 2);
  if (template !== SIMPLE && template !== COMPLEX && template !== COMPLEX_DIFFERENCED) {
    const name = OTHER_PACKINGS[template] ?? 'this';
    throw new UnsupportedGrib(`${name} packing (template 5.${template})`);
  }
  const packing: Packing = {
    valueCount: section.unsigned(6, 4),
    reference: section.float(12),
    binaryScale: section.signed(16, 2),
    decimalScale: section.signed(18, 2),
    bits: section.unsigned(20),
    groups: template === SIMPLE ? null : readGroups(section, template === COMPLEX_DIFFERENCED),
  };
  const step = valueStep(packing);
  if (!Number.isFinite(packing.reference) || !Number.isFinite(step) || step === 0) {
    throw new DamagedGrib('the scale of the values is not a number');
  }
  if (packing.bits > MAX_BITS) throw new UnsupportedGrib(`packing wider than ${MAX_BITS} bits`);
  return packing;
}

function readGroups(section: Section, differenced: boolean): Groups {
  const groups: Groups = {
    count: section.unsigned(32, 4),
    missingCodes: section.unsigned(23),
    widthBase: section.unsigned(36),
    widthBits: section.unsigned(37),
    lengthBase: section.unsigned(38, 4),
    lengthIncrement: section.unsigned(42),
    lastLength: section.unsigned(43, 4),
    lengthBits: section.unsigned(47),
    differencingOrder: differenced ? section.unsigned(48) : 0,
    seedBytes: differenced ? section.unsigned(49) : 0,
  };
  if (
    groups.count > section.unsigned(6, 4) + 1 ||
    groups.missingCodes > 2 ||
    groups.differencingOrder > 2 ||
    Math.max(groups.widthBits, groups.lengthBits, groups.seedBytes * 8) > MAX_BITS
  ) {
    throw new DamagedGrib('the description of the packed groups is impossible');
  }
  return groups;
}
