import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
import { MainBundlePath, readFile, readFileAssets } from 'react-native-fs';

/** Reads the copy of `assets/fonts/<fileName>` that the native build puts in the app. */
export async function readFont(fileName: string): Promise<Uint8Array> {
  const base64 =
    Platform.OS === 'android'
      ? await readFileAssets(`fonts/${fileName}`, 'base64')
      : await readFile(`${MainBundlePath}/${fileName}`, 'base64');
  return toByteArray(base64);
}
