import { fromByteArray } from 'base64-js';
import { CachesDirectoryPath, mkdir, moveFile, unlink, writeFile } from 'react-native-fs';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

import type { FileService, SharedFile } from '../../types/services';

// On Android, react-native-share's own FileProvider exposes the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** Returns the URL of the written file. */
async function writeExport({ fileName, bytes }: SharedFile): Promise<string> {
  const directory = `${EXPORT_DIRECTORY}/${createUuid()}`;
  await mkdir(directory);
  // On Android, `writeFile` parses its path as a URI, which corrupts a name with # or %.
  const stagingPath = `${directory}.partial`;
  await writeFile(stagingPath, fromByteArray(bytes), 'base64');
  await moveFile(stagingPath, `${directory}/${fileName}`);
  return `file://${encodeURI(directory)}/${encodeURIComponent(fileName)}`;
}

/**
 * Deletes the exports of earlier launches and returns `shareFile`. An export cannot be deleted when
 * the share sheet closes, because on Android the receiving app may read it later.
 */
export function createShareFile(): FileService['shareFile'] {
  // `unlink` rejects when the directory does not exist.
  const cleanup = unlink(EXPORT_DIRECTORY).catch(() => undefined);

  return async (file) => {
    await cleanup;
    await Share.open({ url: await writeExport(file), type: file.mimeType, failOnCancel: false });
  };
}
