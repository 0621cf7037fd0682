export type PackingName = 'simple' | 'complex' | 'differenced-1' | 'differenced-2';

const GROUP_LENGTH = 11;

/** A big-endian number, with a sign bit where it is negative. */
export function octets(value: number, size: number): Buffer {
  const bytes = Buffer.alloc(size);
  bytes.writeUIntBE(value < 0 ? 2 ** (8 * size - 1) - value : value, 0, size);
  return bytes;
}

export function packBits(codes: readonly number[], widthOf: (index: number) => number): Buffer {
  const bytes = Buffer.alloc(codes.length * 4);
  let position = 0;
  codes.forEach((code, index) => {
    for (let bit = widthOf(index) - 1; bit >= 0; bit--, position++) {
      bytes[position >>> 3]! |= ((code >>> bit) & 1) << (7 - (position & 7));
    }
  });
  return bytes.subarray(0, Math.ceil(position / 8));
}

const bitsFor = (highest: number): number => 32 - Math.clz32(highest);
const isPresent = (value: number): boolean => !Number.isNaN(value);

function range(values: readonly number[]): [number, number] {
  const present = values.filter(isPresent);
  if (present.length === 0) return [0, 0];
  return [present.reduce((a, b) => Math.min(a, b)), present.reduce((a, b) => Math.max(a, b))];
}

/** The bodies of sections 5 and 7. Only complex packing takes NaN. */
export function encodeValues(
  values: readonly number[],
  packing: PackingName,
  decimalScale: number,
): { description: Buffer[]; data: Buffer[] } {
  const scaled = values.map((value) => Math.round(value * 10 ** decimalScale));
  const [lowest, highest] = range(scaled);
  const codes = scaled.map((value) => value - lowest);
  const reference = Buffer.alloc(4);
  reference.writeFloatBE(lowest);
  const head = (template: number, bits: number): Buffer[] => [
    octets(values.length, 4),
    octets(template, 2),
    reference,
    octets(0, 2),
    octets(decimalScale, 2),
    Buffer.of(bits, 0),
  ];
  if (packing === 'simple') {
    const bits = bitsFor(highest - lowest);
    return { description: head(0, bits), data: [packBits(codes, () => bits)] };
  }

  const order = { complex: 0, 'differenced-1': 1, 'differenced-2': 2 }[packing];
  const { seeds, residues } = difference(codes, order);
  const missingCodes = codes.every(isPresent) ? 0 : 1;
  const groups = Array.from({ length: Math.ceil(codes.length / GROUP_LENGTH) }, (_, index) => {
    const members = residues.slice(index * GROUP_LENGTH, (index + 1) * GROUP_LENGTH);
    const [low, high] = range(members);
    if (!members.some(isPresent)) return { base: NaN, width: 0 };
    const isFlat = members.every((member) => member === low);
    return { base: low, width: isFlat ? 0 : bitsFor(high - low + missingCodes) };
  });
  const groupOf = (index: number) => groups[Math.floor(index / GROUP_LENGTH)]!;
  const orAllOnes = (code: number): number => (isPresent(code) ? code : -1);
  const bases = groups.map((group) => group.base);
  const widths = groups.map((group) => group.width);
  const offsets = residues.map((residue, index) => residue - groupOf(index).base);
  const bits = bitsFor(range(bases)[1] + missingCodes);
  return {
    description: [
      ...head(order ? 3 : 2, bits),
      Buffer.of(1, missingCodes),
      Buffer.alloc(8, 0xff),
      octets(groups.length, 4),
      Buffer.of(0, 6),
      octets(GROUP_LENGTH, 4),
      Buffer.of(1),
      octets(codes.length % GROUP_LENGTH || GROUP_LENGTH, 4),
      Buffer.of(0),
      ...(order ? [Buffer.of(order, 4)] : []),
    ],
    data: [
      ...seeds.map((seed) => octets(seed, 4)),
      packBits(bases.map(orAllOnes), () => bits),
      packBits(widths, () => 6),
      packBits(offsets.map(orAllOnes), (index) => groupOf(index).width),
    ],
  };
}

/** Seeds are the first present codes and then the least difference. */
function difference(codes: number[], order: number): { seeds: number[]; residues: number[] } {
  if (order === 0) return { seeds: [], residues: codes };
  const present = codes.filter(isPresent);
  const differences = present.map((code, at) => {
    if (at < order) return 0;
    return code - (order === 1 ? present[at - 1]! : 2 * present[at - 1]! - present[at - 2]!);
  });
  const [least] = range(differences);
  let next = 0;
  return {
    seeds: [...Array.from({ length: order }, (_, at) => present[at] ?? 0), least],
    residues: codes.map((code) => (isPresent(code) ? differences[next++]! - least : NaN)),
  };
}
