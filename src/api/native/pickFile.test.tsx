import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { CachesDirectoryPath } from 'react-native-fs';

import { pickFile } from './pickFile';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../../dev/jest/createFakeFileSystem').createFakeFileSystem(),
);
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
}));

const BYTES = Uint8Array.of(0, 128, 255, 10);
const FILE_NAME = 'Ü-Wagen 2.json';
const PICKED_PATH = path.join(CachesDirectoryPath, FILE_NAME);
const COPY_DIRECTORY = path.join(CachesDirectoryPath, 'copy');
const DOCUMENT = { uri: pathToFileURL(PICKED_PATH).href, name: FILE_NAME, size: BYTES.length };

beforeEach(() => {
  Platform.OS = 'ios';
  mkdirSync(CachesDirectoryPath, { recursive: true });
  writeFileSync(PICKED_PATH, BYTES);
  pick.mockResolvedValue([DOCUMENT]);
  keepLocalCopy.mockImplementation(async ({ files: [{ fileName }] }) => {
    const copyPath = path.join(COPY_DIRECTORY, fileName);
    mkdirSync(COPY_DIRECTORY);
    writeFileSync(copyPath, BYTES);
    return [{ status: 'success', localUri: pathToFileURL(copyPath).href }];
  });
});

afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

it('returns a file of exactly maxSizeBytes', async () => {
  expect(await pickFile({ maxSizeBytes: 4 })).toEqual({
    status: 'picked',
    fileName: FILE_NAME,
    bytes: BYTES,
  });
});

it('deletes its copy after reading it', async () => {
  await pickFile({ maxSizeBytes: 4 });

  expect(existsSync(COPY_DIRECTORY)).toBe(false);
});

it('refuses an oversized file without copying it', async () => {
  expect(await pickFile({ maxSizeBytes: 3 })).toEqual({ status: 'tooLarge', fileName: FILE_NAME });
  expect(keepLocalCopy).not.toHaveBeenCalled();
});

it('refuses an oversized file whose provider reports no size', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);

  expect(await pickFile({ maxSizeBytes: 3 })).toEqual({ status: 'tooLarge', fileName: FILE_NAME });
});

it("deletes the system's copy of an oversized file on iOS", async () => {
  await pickFile({ maxSizeBytes: 3 });

  expect(existsSync(PICKED_PATH)).toBe(false);
});

it('keeps the original of an oversized file on Android', async () => {
  Platform.OS = 'android';

  await pickFile({ maxSizeBytes: 3 });

  expect(existsSync(PICKED_PATH)).toBe(true);
});

it('reports a cancellation as a result', async () => {
  pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickFile({ maxSizeBytes: 4 })).toEqual({ status: 'cancelled' });
});

it('rejects with any other picker error', async () => {
  pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickFile({ maxSizeBytes: 4 })).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

it('rejects when the copy fails', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'No space left' }]);

  await expect(pickFile({ maxSizeBytes: 4 })).rejects.toThrow('No space left');
});
