import { DamagedGrib } from './errors';

/** The head of one section. Octets count from 1, as in the WMO's template tables. */
export class Section {
  constructor(private readonly bytes: Buffer) {}

  unsigned(octet: number, size = 1): number {
    return this.bytes.readUIntBE(this.offsetOf(octet, size), size);
  }

  /** GRIB stores a sign bit and a magnitude, not two's complement. */
  signed(octet: number, size = 1): number {
    const raw = this.unsigned(octet, size);
    const signBit = 2 ** (8 * size - 1);
    return raw >= signBit ? signBit - raw : raw;
  }

  float(octet: number): number {
    return this.bytes.readFloatBE(this.offsetOf(octet, 4));
  }

  isMissing(octet: number, size = 1): boolean {
    return this.unsigned(octet, size) === 2 ** (8 * size) - 1;
  }

  private offsetOf(octet: number, size: number): number {
    if (octet - 1 + size > this.bytes.length) {
      throw new DamagedGrib('a section is too short for its template');
    }
    return octet - 1;
  }
}
