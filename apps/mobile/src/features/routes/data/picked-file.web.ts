import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './picked-file';

/** A browser makes no copies. */
export function discardPickedFiles(): void {}

export async function pickFile(
  checkSize: (bytes: number) => void,
): Promise<PickedFile | undefined> {
  const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0]?.file;
  if (!file) return undefined;
  checkSize(file.size);
  return { name: file.name, size: file.size, body: { data: file } };
}
