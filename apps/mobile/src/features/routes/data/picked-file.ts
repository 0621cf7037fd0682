import type { AxiosRequestConfig } from 'axios';
import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export interface PickedFile {
  name: string;
  size: number;
  /** What makes a call send the file. */
  body: Pick<AxiosRequestConfig, 'data' | 'transformRequest'>;
}

/** Where the picker puts its copies on iOS, and we put ours on Android. */
const copies = (): Directory => new Directory(Paths.cache, 'DocumentPicker');

export function discardPickedFiles(): void {
  if (copies().exists) copies().delete();
}

/**
 * In Expo Go on Android, the picker's own copy lies outside the folders that the app may touch.
 * The original will not do either: one in a cloud drive is a stream of unknown length.
 */
async function ownCopy({ uri }: DocumentPickerAsset): Promise<File> {
  if (Platform.OS === 'ios') return new File(uri);
  copies().create({ idempotent: true });
  const copy = new File(copies(), `${Date.now()}.gpx`);
  await new File(uri).copy(copy);
  return copy;
}

/** Any type of file: pickers grey out `.gpx` under a filter, so the server judges the content. */
export async function pickFile(
  checkSize: (bytes: number) => void,
): Promise<PickedFile | undefined> {
  const copyToCacheDirectory = Platform.OS === 'ios';
  const [asset] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory })).assets ?? [];
  if (!asset) return undefined;
  checkSize(asset.size ?? 0);
  const { uri, size } = await ownCopy(asset);
  // React Native sends a `uri` from the file. Bytes would be base64-encoded in memory first.
  return { name: asset.name, size, body: { data: { uri }, transformRequest: [] } };
}
