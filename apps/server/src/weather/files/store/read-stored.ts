import { open, type FileHandle } from 'node:fs/promises';
import { LRUCache } from 'lru-cache';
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

/**
 * Opening and closing would cost a ride more than its reads. Handles are held only briefly, since
 * one keeps a deleted file on the disk. Closing waits for the reads that have begun.
 */
const handles = new LRUCache<string, Promise<FileHandle>>({
  max: 512,
  ttl: 10_000,
  ttlAutopurge: true,
  dispose: (opening) => void opening.then((file) => file.close()).catch(() => {}),
});

async function fill<T extends Buffer | Uint16Array>(
  file: FileHandle,
  target: T,
  position: number,
): Promise<T> {
  const { bytesRead } = await file.read(target, 0, target.byteLength, position);
  if (bytesRead < target.byteLength) throw new RangeError('The file is too short.');
  return target;
}

export async function readStoredFile(path: string): Promise<StoredFile> {
  const file = await open(path);
  try {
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
  } finally {
    await file.close();
  }
}

/** The codes of every field of a block at some nodes, one range after the other. */
export async function readCodes(block: Block, ranges: readonly NodeRange[]): Promise<Uint16Array> {
  const { path, offset, fieldCount } = block;
  const codes = new Uint16Array(ranges.reduce((sum, { count }) => sum + count, 0) * fieldCount);
  let opening = handles.get(path);
  if (!opening) handles.set(path, (opening = open(path)));
  try {
    const file = await opening;
    let filled = 0;
    const reads = ranges.map(({ first, count }) => {
      const part = codes.subarray(filled, (filled += count * fieldCount));
      return fill(file, part, offset + first * fieldCount * CODE_BYTES);
    });
    await Promise.all(reads);
    return codes;
  } catch (cause) {
    handles.delete(path);
    throw new StoreFailure(`${path} cannot be read`, { cause });
  }
}

/** In the block's order of nodes. */
export async function readWholeField(field: StoredField): Promise<Float32Array> {
  const { nodeCount, fieldCount } = field.block;
  const codes = await readCodes(field.block, [{ first: 0, count: nodeCount }]);
  return new Float32Array(nodeCount).map((_, node) =>
    valueOf(field, codes[node * fieldCount + field.lane]!),
  );
}
