import type { FileHandle } from 'node:fs/promises';
import { cutOff } from './errors';

export interface ByteRange {
  offset: number;
  length: number;
}

export interface ByteSource {
  size: number;
  /** Exactly `length` bytes, or a DamagedGrib. */
  read(offset: number, length: number): Promise<Buffer>;
}

const READ_AHEAD_BYTES = 16_384;

/** Reads ahead a little, so that one disk read serves all the headers of a message. */
export function fileSource(file: FileHandle, size: number): ByteSource {
  let held = { offset: 0, bytes: Buffer.alloc(0) };
  return {
    size,
    async read(offset, length) {
      if (offset + length > size) throw cutOff();
      if (offset < held.offset || offset + length > held.offset + held.bytes.length) {
        const bytes = Buffer.allocUnsafe(Math.max(length, READ_AHEAD_BYTES));
        const { bytesRead } = await file.read(bytes, 0, bytes.length, offset);
        if (bytesRead < length) throw cutOff();
        held = { offset, bytes: bytes.subarray(0, bytesRead) };
      }
      return held.bytes.subarray(offset - held.offset, offset - held.offset + length);
    },
  };
}
