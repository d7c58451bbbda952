import {
  type DocumentPickerResponse,
  errorCodes,
  isErrorWithCode,
  pick,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { unlink } from 'react-native-fs';

import type { PickFileResult } from '../../types/services';
import { convertUriToPath, readDocument } from './localFiles';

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

export async function pickFile({
  maxSizeBytes,
}: {
  maxSizeBytes: number;
}): Promise<PickFileResult> {
  const document = await pickDocument();
  if (!document) return { status: 'cancelled' };

  const fileName = document.name ?? '';
  if (document.size !== null && document.size > maxSizeBytes) {
    // On iOS, `uri` is a temporary copy that the app owns. On Android, it is the user's original.
    if (Platform.OS === 'ios') await unlink(convertUriToPath(document.uri));
    return { status: 'tooLarge', fileName };
  }

  return readDocument(document.uri, { fileName, maxSizeBytes });
}
