// Writes the version and the third-party licences that the About screen shows.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets/about');
const LICENSE_FILE_PATTERN = /^(licen[cs]e|notice|copying)/i;

interface Manifest {
  name: string;
  version: string;
  license?: string;
  dependencies?: Record<string, string>;
}

function readManifest(packageDirectory: string): Manifest {
  return JSON.parse(readFileSync(path.join(packageDirectory, 'package.json'), 'utf8')) as Manifest;
}

function resolvePackageDirectory(packageName: string, fromDirectory: string): string {
  const packageDirectory = path.join(fromDirectory, 'node_modules', packageName);
  if (existsSync(packageDirectory)) return packageDirectory;
  if (fromDirectory === ROOT_DIRECTORY) throw new Error(`Package ${packageName} is not installed`);
  return resolvePackageDirectory(packageName, path.dirname(fromDirectory));
}

/** Lists the app's dependencies and theirs. That is a superset of what the bundles contain. */
function listPackageDirectories(): string[] {
  const directories = new Set([ROOT_DIRECTORY]);
  for (const directory of directories) {
    for (const packageName of Object.keys(readManifest(directory).dependencies ?? {})) {
      directories.add(resolvePackageDirectory(packageName, directory));
    }
  }
  return [...directories].slice(1);
}

/** Joins hard-wrapped lines and drops ruled ones, so that the text wraps at any screen width. */
function readParagraphs(filePath: string): string[] {
  return readFileSync(filePath, 'utf8')
    .replace(/^[-=]{4,}\s*$/gm, '')
    .trim()
    .split(/\n\s*\n/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' ').trim());
}

interface Notice {
  name: string;
  license: string;
  paragraphs: string[];
}

function readPackageNotice(directory: string): Notice {
  const { name, version, license = '' } = readManifest(directory);
  const paragraphs = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && LICENSE_FILE_PATTERN.test(entry.name))
    .flatMap((entry) => readParagraphs(path.join(directory, entry.name)));
  return { name: `${name} ${version}`, license, paragraphs };
}

function writeJson(fileName: string, value: unknown): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), JSON.stringify(value));
}

const packageNoticesByName = new Map(
  listPackageDirectories()
    .map(readPackageNotice)
    .map((notice) => [notice.name, notice]),
);
const notices: Notice[] = [
  {
    name: 'IBM Plex Sans, IBM Plex Mono',
    license: 'OFL-1.1',
    paragraphs: readParagraphs(path.join(ROOT_DIRECTORY, 'assets/fonts/OFL.txt')),
  },
  ...[...packageNoticesByName.values()].sort((first, second) =>
    first.name.localeCompare(second.name, 'en'),
  ),
];
// Most paragraphs occur in many licences, so each is stored once.
const distinctParagraphs = [...new Set(notices.flatMap(({ paragraphs }) => paragraphs))];

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
writeJson('release.json', { version: readManifest(ROOT_DIRECTORY).version });
writeJson('licenses.json', {
  notices: notices.map(({ name, license, paragraphs }) => ({
    name,
    license,
    paragraphIndices: paragraphs.map((paragraph) => distinctParagraphs.indexOf(paragraph)),
  })),
  paragraphs: distinctParagraphs,
});
