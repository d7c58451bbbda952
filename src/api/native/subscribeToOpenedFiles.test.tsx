import { existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { keepLocalCopy } from '@react-native-documents/picker';
import { Linking } from 'react-native';
import { CachesDirectoryPath } from 'react-native-fs';

import { subscribeToOpenedFiles } from './subscribeToOpenedFiles';

jest.mock('react-native-fs', () =>
  jest.requireActual('../../../dev/jest/createFakeFileSystem').createFakeFileSystem(),
);
jest.mock('@react-native-documents/picker', () => ({ keepLocalCopy: jest.fn() }));

const BYTES = Uint8Array.of(1, 2, 3);
const FILE_NAME = 'Ü-Wagen #2.loomplan';
const INBOX_DIRECTORY = 'Containers/Data/Application/1/Documents/Inbox';

function writeFile(directory) {
  const filePath = path.join(CachesDirectoryPath, directory, FILE_NAME);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, BYTES);
  return pathToFileURL(filePath);
}

async function launchWithUri(uri) {
  Linking.getInitialURL.mockResolvedValue(uri);
  const readFile = await new Promise(subscribeToOpenedFiles);
  return readFile({ maxSizeBytes: 10 });
}

afterEach(() => rmSync(CachesDirectoryPath, { recursive: true }));

it('reads the file that launched the app on iOS', async () => {
  const url = writeFile(INBOX_DIRECTORY);

  expect(await launchWithUri(url.href)).toEqual({
    status: 'picked',
    fileName: FILE_NAME,
    bytes: BYTES,
  });
});

it('deletes the copy in the inbox on iOS', async () => {
  const url = writeFile(INBOX_DIRECTORY);

  await launchWithUri(url.href);

  expect(existsSync(url)).toBe(false);
});

it("keeps the user's original on a Mac", async () => {
  const url = writeFile('Users/kim/Documents/Inbox');

  await launchWithUri(url.href);

  expect(existsSync(url)).toBe(true);
});

it('reads a content URI that arrives while the app runs on Android', async () => {
  keepLocalCopy.mockResolvedValue([{ status: 'success', localUri: writeFile('copy').href }]);
  const result = launchWithUri(null);

  const [, handleUrl] = Linking.addEventListener.mock.lastCall;
  handleUrl({ url: 'content://mail/attachments/7' });

  expect((await result).bytes).toEqual(BYTES);
});
