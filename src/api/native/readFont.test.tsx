import { Platform } from 'react-native';
import { readFile, readFileAssets } from 'react-native-fs';

import { readFont } from './readFont';

jest.mock('react-native-fs', () => ({
  MainBundlePath: '/Loomplan.app',
  readFile: jest.fn(async () => 'AAEAAA=='),
  readFileAssets: jest.fn(async () => 'AAEAAA=='),
}));

it.each([
  ['ios', '/Loomplan.app/IBMPlexSans-Regular.ttf', readFile],
  ['android', 'fonts/IBMPlexSans-Regular.ttf', readFileAssets],
])('reads a font on %s from %s', async (platform, expectedPath, expectedReader) => {
  Platform.OS = platform;

  const bytes = await readFont('IBMPlexSans-Regular.ttf');

  expect(expectedReader).toHaveBeenCalledWith(expectedPath, 'base64');
  expect([...bytes]).toEqual([0, 1, 0, 0]);
});
