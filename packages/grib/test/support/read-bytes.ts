import { decodeField, scanFields, UnsupportedGrib, type ByteSource } from '../../src';

/** Fails loudly, with no GribError, where the reader asks for bytes that are not there. */
function bufferSource(bytes: Buffer): ByteSource {
  return {
    size: bytes.length,
    read: async (offset, length) => {
      if (offset < 0 || length < 0 || offset + length > bytes.length) throw new RangeError();
      return bytes.subarray(offset, offset + length);
    },
  };
}

/** Every field with its values, or the reason for which it is refused. */
export async function readAll(bytes: Buffer) {
  const source = bufferSource(bytes);
  const fields = [];
  for await (const field of scanFields(source)) {
    if (field instanceof UnsupportedGrib) fields.push({ refused: field.message });
    else fields.push({ ...field, values: await decodeField(field, source) });
  }
  return fields;
}
