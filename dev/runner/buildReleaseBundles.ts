// `npm run bundle:release`: builds and compiles the JavaScript of both release apps, as Gradle and Xcode do.
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY, REACT_NATIVE_PATH } from './environment';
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

function listDevelopmentSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  return sources
    .map(source => path.relative(PROJECT_DIRECTORY, source))
    .filter(source =>
      DEVELOPMENT_ONLY_DIRECTORIES.some(directory =>
        source.startsWith(`${directory}/`),
      ),
    );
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

  const developmentSources = listDevelopmentSources(sourceMapPath);
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} release bundle holds development files:\n${developmentSources.join('\n')}`,
    );
  }

  runProgram(HERMESC_PATH, [
    '-w',
    '-O',
    '-emit-binary',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  const megabytes = (statSync(bytecodePath).size / 1e6).toFixed(1);
  console.log(
    `${path.relative(PROJECT_DIRECTORY, bytecodePath)}: ${megabytes} MB`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
buildReleaseBundle('android');
buildReleaseBundle('ios');
