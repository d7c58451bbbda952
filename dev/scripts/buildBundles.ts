import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { listDevelopmentSources } from './listDevelopmentSources';

interface IndexSourceMap {
  sections: { map: { sources: string[] } }[];
}

const OUTPUT_DIRECTORY = '.cache/bundles';
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'node_modules/hermes-compiler/hermesc/osx-bin/hermesc',
  linux: 'node_modules/hermes-compiler/hermesc/linux64-bin/hermesc',
};

/** Returns the paths of the bundled source files. */
function runMetro(platform: string, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  const options = [
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native release builds, which leave optimisation to hermesc.
    '--minify=false',
    '--max-workers=2',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.join(OUTPUT_DIRECTORY, platform)}`,
  ];
  execFileSync('react-native', ['bundle', ...options], { stdio: 'inherit' });
  const { sections } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as IndexSourceMap;
  return sections.flatMap((section) => section.map.sources);
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) throw new Error(`No hermesc path for platform ${process.platform}`);
  // -w suppresses the warnings about globals that React Native defines at run time.
  const options = ['-O', '-w', '-emit-binary', '-out', bytecodePath];
  execFileSync(hermescPath, [...options, bundlePath], { stdio: 'inherit' });
}

function buildBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);

  const sourcePaths = runMetro(platform, bundlePath);
  const developmentPaths = listDevelopmentSources(sourcePaths, process.cwd());
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentPaths.join(', ')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const sizeMb = statSync(bytecodePath).size / 1e6;
  console.log(`${bytecodePath}: ${sourcePaths.length} modules, ${sizeMb.toFixed(1)} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildBundle('ios');
buildBundle('android');
