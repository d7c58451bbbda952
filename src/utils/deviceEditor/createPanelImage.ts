import { fromByteArray } from 'base64-js';
import { detectFormat, PicscrubError, removeMetadataSync } from 'picscrub';

import type { PanelImage } from '../../types/records';
import { createRecordMeta } from '../records/recordChanges';

/** Gives about three pixels a millimetre on a 19-inch panel. */
export const PANEL_IMAGE_OPTIONS = { maxSidePx: 1600, jpegQuality: 0.5 } as const;

/** The picker keeps a PNG, such as a screenshot, lossless: about ten times the size of a JPEG. */
const MAX_IMAGE_BYTES = 3_000_000;

type PanelImageResult =
  { status: 'created'; image: PanelImage } | { status: 'unreadable' | 'tooLarge' };

/**
 * Creates an unsaved record with no metadata but the orientation. The picker cannot be relied on for
 * that: on Android it returns the original file when its resize fails.
 */
export function createPanelImage(bytes: Uint8Array): PanelImageResult {
  const format = detectFormat(bytes);
  if (format !== 'jpeg' && format !== 'png') return { status: 'unreadable' };
  if (bytes.length > MAX_IMAGE_BYTES) return { status: 'tooLarge' };
  try {
    const base64 = fromByteArray(removeMetadataSync(bytes, { preserveOrientation: true }).data);
    return {
      status: 'created',
      image: { ...createRecordMeta(), mimeType: `image/${format}`, base64 },
    };
  } catch (error) {
    if (error instanceof PicscrubError) return { status: 'unreadable' };
    throw error;
  }
}
