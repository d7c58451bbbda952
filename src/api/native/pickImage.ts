import { Platform } from 'react-native';
import { unlink } from 'react-native-fs';
import { type Asset, launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';

import type { PickImageOptions, PickImageResult } from '../../types/services';
import { convertUriToPath, readBytes } from './localFiles';

const STATUS_BY_ERROR_CODE = {
  permission: 'permissionDenied',
  camera_unavailable: 'cameraUnavailable',
  others: 'unreadable',
} as const;

/** On iOS the picker does not check the permission, and would show a black viewfinder. */
async function requestCameraAccess(): Promise<boolean> {
  return Platform.OS !== 'ios' || (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.GRANTED;
}

/** Reads and removes the picker's temporary copy. One that it could not decode has no size. */
async function readAsset({ uri, width = 0, height = 0 }: Asset): Promise<PickImageResult> {
  if (!uri) return { status: 'unreadable' };
  const path = convertUriToPath(uri);
  try {
    const bytes = await readBytes(path);
    await unlink(path);
    if (width <= 0 || height <= 0) return { status: 'unreadable' };
    return { status: 'picked', bytes, widthPx: width, heightPx: height };
  } catch {
    return { status: 'unreadable' };
  }
}

export async function pickImage({
  source,
  maxSidePx,
  jpegQuality,
}: PickImageOptions): Promise<PickImageResult> {
  if (source === 'camera' && !(await requestCameraAccess())) return { status: 'permissionDenied' };

  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  // A quality below 1 makes both platforms encode the picture again: HEIC as JPEG, PNG as PNG.
  const { didCancel, errorCode, assets } = await launchPicker({
    mediaType: 'photo',
    maxWidth: maxSidePx,
    maxHeight: maxSidePx,
    quality: jpegQuality,
  });
  if (didCancel) return { status: 'cancelled' };
  if (errorCode) return { status: STATUS_BY_ERROR_CODE[errorCode] };
  return readAsset(assets?.[0] ?? {});
}
