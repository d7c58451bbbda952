import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromiumPath(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  if (CHROMIUM_PATH) return CHROMIUM_PATH;

  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(path.delimiter).map((directory) => path.join(directory, name)),
  ).find(existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}, and CHROMIUM_PATH is unset`);
  }
  return executablePath;
}
