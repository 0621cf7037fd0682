import type { DocumentPickerAsset } from 'expo-document-picker';

export function pickedBytes({ file }: DocumentPickerAsset): Promise<ArrayBuffer> {
  return file!.arrayBuffer();
}
