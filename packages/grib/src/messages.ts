import type { ByteRange, ByteSource } from './byte-source';
import { cutOff, DamagedGrib } from './errors';

export interface Message {
  edition: 1 | 2;
  discipline: number;
  /** The sections between the indicator and the closing 7777. */
  body: ByteRange;
}

const INDICATOR_BYTES = 16;
const END_MARK = '7777';
/** Room for a bulletin heading or for padding between messages. */
const MAX_GAP_BYTES = 256;

export async function* scanMessages(source: ByteSource): AsyncGenerator<Message> {
  if (source.size === 0) throw new DamagedGrib('the file is empty');
  for (let offset = 0; offset < source.size;) {
    const gap = await source.read(offset, Math.min(MAX_GAP_BYTES, source.size - offset));
    const mark = gap.indexOf('GRIB');
    if (mark < 0) {
      if (offset === 0) throw new DamagedGrib('not a GRIB file');
      const isPadding = gap.length < MAX_GAP_BYTES && gap.every((byte) => byte <= 0x20);
      if (isPadding) return;
      throw new DamagedGrib('the last message is followed by other bytes (half-copied?)');
    }

    const start = offset + mark;
    if (start + INDICATOR_BYTES > source.size) throw cutOff();
    const indicator = await source.read(start, INDICATOR_BYTES);
    const edition = indicator.readUInt8(7);
    if (edition !== 1 && edition !== 2) throw new DamagedGrib('not a GRIB file');
    const length =
      edition === 1 ? indicator.readUIntBE(4, 3) : Number(indicator.readBigUInt64BE(8));
    offset = start + length;
    if (offset > source.size) throw cutOff();

    const body = {
      offset: start + INDICATOR_BYTES,
      length: length - INDICATOR_BYTES - END_MARK.length,
    };
    const isClosed =
      body.length > 0 &&
      (await source.read(offset - END_MARK.length, END_MARK.length)).toString() === END_MARK;
    if (!isClosed) throw new DamagedGrib('a message does not end in 7777 (half-copied?)');
    yield { edition, discipline: indicator.readUInt8(6), body };
  }
}
