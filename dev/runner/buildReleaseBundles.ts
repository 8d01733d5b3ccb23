// `npm run bundle:release`: builds and compiles the JavaScript of both release apps, as Gradle and Xcode do.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, REACT_NATIVE_PATH } from './environment';
import { listMissingApiUses } from './hermesApis';
import { runProgram } from './programs';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const DEVELOPMENT_ONLY_DIRECTORIES = [
  'dev',
  'e2e',
  '__tests__',
  'node_modules/react-native-web',
];
const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

function listDevelopmentSources(sources: string[]): string[] {
  return sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_ONLY_DIRECTORIES.some(directory =>
        source.startsWith(`${directory}/`),
      ),
    );
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const args = ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath];
  if (process.platform === 'linux' && process.arch !== 'x64') {
    // The Linux build of hermesc is a static x86-64 executable.
    runProgram('qemu-x86_64', [HERMESC_PATH, ...args]);
  } else {
    runProgram(HERMESC_PATH, args);
  }
}

function buildReleaseBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  runProgram(REACT_NATIVE_PATH, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const sourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const developmentSources = listDevelopmentSources(sourceMap.sources);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle holds development files:\n${developmentSources.join('\n')}`,
    );
  }

  const missingApiUses = listMissingApiUses(
    readFileSync(bundlePath, 'utf8'),
    sourceMap,
  );
  if (missingApiUses.length > 0) {
    throw new Error(
      `The ${platform} release bundle uses APIs that Hermes may lack. Avoid each, or review it in hermesApis.ts:\n${missingApiUses.join('\n')}`,
    );
  }

  compileBytecode(bundlePath, bytecodePath);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes} MB`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildReleaseBundle('android');
buildReleaseBundle('ios');
