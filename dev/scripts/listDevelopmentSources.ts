import path from 'node:path';

const DEVELOPMENT_DIRECTORIES = [
  'dev/',
  'e2e/',
  'bench/',
  'node_modules/react-native-web/',
  'node_modules/sql.js/',
];

/** Returns those of the absolute `sourcePaths` that must not ship, relative to `projectDirectory`. */
export function listDevelopmentSources(sourcePaths: string[], projectDirectory: string): string[] {
  return sourcePaths
    .map((sourcePath) => path.relative(projectDirectory, sourcePath))
    .filter((relativePath) =>
      DEVELOPMENT_DIRECTORIES.some((directory) => relativePath.startsWith(directory)),
    );
}
