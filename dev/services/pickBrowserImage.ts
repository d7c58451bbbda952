import type { PickImageOptions, PickImageResult } from '../../src/types/services';
import { openFileDialog } from './browserFiles';

/** Downscales a chosen file as the phone's picker does. The preview has no camera. */
export async function pickBrowserImage({
  source,
  maxSidePx,
  jpegQuality,
}: PickImageOptions): Promise<PickImageResult> {
  if (source === 'camera') return { status: 'cameraUnavailable' };
  const file = await openFileDialog('image/*');
  if (!file) return { status: 'cancelled' };
  const bitmap = await createImageBitmap(file).catch(() => undefined);
  if (!bitmap) return { status: 'unreadable' };

  const scale = Math.min(1, maxSidePx / Math.max(bitmap.width, bitmap.height));
  const widthPx = Math.ceil(bitmap.width * scale);
  const heightPx = Math.ceil(bitmap.height * scale);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, widthPx, heightPx);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality });
  return { status: 'picked', bytes: new Uint8Array(await blob.arrayBuffer()), widthPx, heightPx };
}
