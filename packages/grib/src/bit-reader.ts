import { DamagedGrib } from './errors';

/** Reads big-endian numbers of 0 to 32 bits. Callers check with `expect` before a run of reads. */
export class BitReader {
  private position: number;

  constructor(
    private readonly bytes: Uint8Array,
    byteOffset = 0,
  ) {
    this.position = byteOffset * 8;
  }

  expect(bits: number): void {
    if (this.position + bits > this.bytes.length * 8) {
      throw new DamagedGrib('the data section is too short for its values');
    }
  }

  read(bits: number): number {
    if (bits === 0) return 0;
    // A 32-bit window that starts inside a byte holds only 25 whole bits.
    if (bits > 25) return this.read(bits - 16) * 0x10000 + this.read(16);
    const { bytes, position } = this;
    const at = position >>> 3;
    const window =
      ((bytes[at] ?? 0) << 24) |
      ((bytes[at + 1] ?? 0) << 16) |
      ((bytes[at + 2] ?? 0) << 8) |
      (bytes[at + 3] ?? 0);
    this.position += bits;
    return (window << (position & 7)) >>> (32 - bits);
  }

  readSigned(bits: number): number {
    if (bits === 0) return 0;
    return this.read(1) === 1 ? -this.read(bits - 1) : this.read(bits - 1);
  }

  /** A reader for the next `bits`. This one moves on to the first whole byte after them. */
  split(bits: number): BitReader {
    this.expect(bits);
    const part = new BitReader(this.bytes, this.position / 8);
    this.position += Math.ceil(bits / 8) * 8;
    return part;
  }
}
