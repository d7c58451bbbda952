import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { CachesDirectoryPath } from 'react-native-fs';
import Share from 'react-native-share';

import { createShareFile } from './createShareFile';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../../dev/jest/createFakeFileSystem').createFakeFileSystem(),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE = {
  fileName: 'Studio A.pdf',
  mimeType: 'application/pdf',
  bytes: Uint8Array.of(0, 128, 255, 10),
};

function getSharedPath(callIndex = 0) {
  return fileURLToPath(Share.open.mock.calls[callIndex][0].url);
}

afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

it('leaves the bytes readable after the share sheet closes', async () => {
  await createShareFile()(FILE);

  expect([...readFileSync(getSharedPath())]).toEqual([0, 128, 255, 10]);
});

it('preserves a file name with characters that are reserved in URLs', async () => {
  await createShareFile()({ ...FILE, fileName: 'Ü-Wagen #2 100%.pdf' });

  expect(path.basename(getSharedPath())).toBe('Ü-Wagen #2 100%.pdf');
});

it('passes the MIME type', async () => {
  await createShareFile()(FILE);

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ type: 'application/pdf' }));
});

it('asks the library not to reject a dismissal', async () => {
  await createShareFile()(FILE);

  expect(Share.open).toHaveBeenCalledWith(expect.objectContaining({ failOnCancel: false }));
});

it('does not overwrite an export of the same name', async () => {
  const shareFile = createShareFile();

  await shareFile(FILE);
  await shareFile({ ...FILE, bytes: Uint8Array.of(1) });

  expect(readFileSync(getSharedPath(0))).toHaveLength(4);
});

it('deletes the exports of an earlier launch', async () => {
  await createShareFile()(FILE);

  await createShareFile()(FILE);

  expect(existsSync(getSharedPath(0))).toBe(false);
});

it('rejects when the share sheet fails', async () => {
  Share.open.mockRejectedValueOnce(new Error('activityError'));

  await expect(createShareFile()(FILE)).rejects.toThrow('activityError');
});
