import { keepLocalCopy } from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { readFile, stat, unlink } from 'react-native-fs';

import type { PickFileResult } from '../../types/services';

/** Fixed, because react-native-fs on Android misreads a path with #, ? or %. */
const COPY_FILE_NAME = 'import';

interface ReadOptions {
  fileName: string;
  maxSizeBytes: number;
}

/** The picker percent-encodes its URIs; react-native-fs expects plain paths. */
export function convertUriToPath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace('file://', ''));
}

/** Returns the path of a copy that is alone in a new directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Cannot copy ${uri}: ${copy.copyError}`);
  return convertUriToPath(copy.localUri);
}

export async function readBytes(path: string): Promise<Uint8Array> {
  return toByteArray(await readFile(path, 'base64'));
}

export async function readLocalFile(
  path: string,
  { fileName, maxSizeBytes }: ReadOptions,
): Promise<PickFileResult> {
  const { size: sizeBytes } = await stat(path);
  if (sizeBytes > maxSizeBytes) return { status: 'tooLarge', fileName };
  return { status: 'picked', fileName, bytes: await readBytes(path) };
}

/** Measures a copy, because a provider may report no size. On iOS, this removes the file at `uri`. */
export async function readDocument(uri: string, options: ReadOptions): Promise<PickFileResult> {
  const copyPath = await copyToCache(uri);
  try {
    return await readLocalFile(copyPath, options);
  } finally {
    await unlink(copyPath.slice(0, copyPath.lastIndexOf('/')));
  }
}
