import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { Platform } from 'react-native';
import { CachesDirectoryPath } from 'react-native-fs';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { pickImage } from './pickImage';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../../dev/jest/createFakeFileSystem').createFakeFileSystem(),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  request: async () => 'blocked',
  PERMISSIONS: { IOS: { CAMERA: 'ios.permission.CAMERA' } },
  RESULTS: { GRANTED: 'granted' },
}));

const BYTES = Uint8Array.of(255, 216, 255);
const COPY_PATH = path.join(CachesDirectoryPath, 'copy.jpg');
const ASSET = { uri: pathToFileURL(COPY_PATH).href, width: 1600, height: 1200 };

function pickFrom(source) {
  return pickImage({ source, maxSidePx: 1600, jpegQuality: 0.5 });
}

beforeEach(() => {
  Platform.OS = 'ios';
  mkdirSync(CachesDirectoryPath, { recursive: true });
  writeFileSync(COPY_PATH, BYTES);
  launchCamera.mockResolvedValue({ assets: [ASSET] });
  launchImageLibrary.mockResolvedValue({ assets: [ASSET] });
});

afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

it('returns the bytes and size of a library picture without a permission', async () => {
  expect(await pickFrom('library')).toEqual({
    status: 'picked',
    bytes: BYTES,
    widthPx: 1600,
    heightPx: 1200,
  });
});

it('removes the temporary copy', async () => {
  await pickFrom('library');

  expect(existsSync(COPY_PATH)).toBe(false);
});

it.each([
  ['ios', 'permissionDenied'],
  ['android', 'picked'],
])('on %s, yields %s without a camera permission', async (platform, status) => {
  Platform.OS = platform;

  expect(await pickFrom('camera')).toMatchObject({ status });
});

it.each([
  ['cancelled', 'a dismissed picker', { didCancel: true }],
  ['cameraUnavailable', 'a missing camera', { errorCode: 'camera_unavailable' }],
  ['unreadable', 'an undecodable file', { assets: [{ ...ASSET, width: -1, height: -1 }] }],
])('reports %s for %s', async (status, _name, response) => {
  launchImageLibrary.mockResolvedValue(response);

  expect(await pickFrom('library')).toEqual({ status });
});
