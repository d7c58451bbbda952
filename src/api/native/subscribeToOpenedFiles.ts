import { Linking } from 'react-native';
import { unlink } from 'react-native-fs';

import type { PickFileResult, ReadFile, Unsubscribe } from '../../types/services';
import { convertUriToPath, readDocument, readLocalFile } from './localFiles';

const FILE_URI_PATTERN = /^(file|content):\/\//;
/** Where iOS puts the app's own copy. On a Mac, the URI may name the user's original instead. */
const INBOX_PATH_PATTERN = /\/Containers\/.+\/Documents\/Inbox\/[^/]+$/;

async function readOpenedFile(uri: string, maxSizeBytes: number): Promise<PickFileResult> {
  // Android's content URIs carry no file name.
  if (uri.startsWith('content:')) return readDocument(uri, { fileName: '', maxSizeBytes });
  const path = convertUriToPath(uri);
  const fileName = path.slice(path.lastIndexOf('/') + 1);
  try {
    return await readLocalFile(path, { fileName, maxSizeBytes });
  } finally {
    if (INBOX_PATH_PATTERN.test(path)) await unlink(path);
  }
}

export function subscribeToOpenedFiles(listener: (readFile: ReadFile) => void): Unsubscribe {
  function handleUri(uri: string | null | undefined): void {
    if (uri && FILE_URI_PATTERN.test(uri)) {
      listener(({ maxSizeBytes }) => readOpenedFile(uri, maxSizeBytes));
    }
  }
  void Linking.getInitialURL().then(handleUri);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUri(url));
  return () => subscription.remove();
}
