import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { toByteArray } from 'base64-js';
import { Platform } from 'react-native';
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

/** Resolves with undefined when the user cancels. */
async function pickDocument(): Promise<DocumentPickerResponse | undefined> {
  try {
    const [document] = await pick({ mode: 'import' });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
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

export async function readLocalFile(
  path: string,
  { fileName, maxSizeBytes }: ReadOptions,
): Promise<PickFileResult> {
  const { size: sizeBytes } = await stat(path);
  if (sizeBytes > maxSizeBytes) return { status: 'tooLarge', fileName };
  return { status: 'picked', fileName, bytes: toByteArray(await readFile(path, 'base64')) };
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

export async function pickFile({
  maxSizeBytes,
}: {
  maxSizeBytes: number;
}): Promise<PickFileResult> {
  const document = await pickDocument();
  if (!document) return { status: 'cancelled' };

  const fileName = document.name ?? COPY_FILE_NAME;
  if (document.size !== null && document.size > maxSizeBytes) {
    // On iOS, `uri` is a temporary copy that the app owns. On Android, it is the user's original.
    if (Platform.OS === 'ios') await unlink(convertUriToPath(document.uri));
    return { status: 'tooLarge', fileName };
  }

  return readDocument(document.uri, { fileName, maxSizeBytes });
}
