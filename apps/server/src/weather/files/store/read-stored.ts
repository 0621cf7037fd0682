import { open, type FileHandle } from 'node:fs/promises';
import { createQueue } from '../queue';
import type { Slice } from '../runs/fields';
import {
  blockBytes,
  CODE_BYTES,
  LENGTH_BYTES,
  valueOf,
  type Block,
  type CodedField,
  type StoredField,
} from './layout';

/** A stored file is gone or cut short. The next scan makes it again. */
export class StoreFailure extends Error {}

export interface StoredFile {
  bytes: number;
  slices: Slice<StoredField>[];
}

/** Nodes that follow each other in a block. */
export interface NodeRange {
  first: number;
  count: number;
}

/** A crowd of rides must not use up the process's file descriptors. */
const MAX_OPEN_FILES = 32;
const queues = Array.from({ length: MAX_OPEN_FILES }, createQueue);
let opened = 0;

function withStoredFile<T>(path: string, read: (file: FileHandle) => Promise<T>): Promise<T> {
  return queues[opened++ % MAX_OPEN_FILES]!(async () => {
    try {
      const file = await open(path);
      return await read(file).finally(() => file.close());
    } catch (cause) {
      throw new StoreFailure(`${path} cannot be read`, { cause });
    }
  });
}

async function fill<T extends Buffer | Uint16Array>(
  file: FileHandle,
  target: T,
  position: number,
): Promise<T> {
  const { bytesRead } = await file.read(target, 0, target.byteLength, position);
  if (bytesRead < target.byteLength) throw new RangeError('The file is too short.');
  return target;
}

export function readStoredFile(path: string): Promise<StoredFile> {
  return withStoredFile(path, async (file) => {
    const { size } = await file.stat();
    const length = await fill(file, Buffer.alloc(LENGTH_BYTES), size - LENGTH_BYTES);
    const blocksEnd = size - LENGTH_BYTES - length.readUInt32LE();
    if (blocksEnd < 0) throw new RangeError('The file has no index.');
    const index = await fill(file, Buffer.alloc(length.readUInt32LE()), blocksEnd);

    let offset = 0;
    const slices = (JSON.parse(index.toString()) as Slice<CodedField>[]).map((slice) => {
      const { origin, fields } = slice;
      const nodeCount = origin.grid.columns * origin.grid.rows;
      const block = { path, offset, nodeCount, fieldCount: fields.length };
      offset += blockBytes(slice);
      return { origin, fields: fields.map((field, lane) => ({ ...field, block, lane })) };
    });
    return { bytes: size, slices };
  });
}

/** The codes of every field of a block at some nodes, one range after the other. */
export function readCodes(block: Block, ranges: readonly NodeRange[]): Promise<Uint16Array> {
  const { path, offset, fieldCount } = block;
  return withStoredFile(path, async (file) => {
    const codes = new Uint16Array(ranges.reduce((sum, { count }) => sum + count, 0) * fieldCount);
    let filled = 0;
    for (const { first, count } of ranges) {
      const part = codes.subarray(filled, (filled += count * fieldCount));
      await fill(file, part, offset + first * fieldCount * CODE_BYTES);
    }
    return codes;
  });
}

/** In the block's order of nodes. */
export async function readWholeField(field: StoredField): Promise<Float32Array> {
  const { nodeCount, fieldCount } = field.block;
  const codes = await readCodes(field.block, [{ first: 0, count: nodeCount }]);
  return new Float32Array(nodeCount).map((_, node) =>
    valueOf(field, codes[node * fieldCount + field.lane]!),
  );
}
