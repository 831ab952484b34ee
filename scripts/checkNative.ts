import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

type AutolinkingConfig = {
  dependencies: Partial<
    Record<string, { platforms: Record<Platform, unknown> }>
  >;
};

const OUTPUT_DIRECTORY = 'build/native';
const REACT_NATIVE_CLI = 'node_modules/.bin/react-native';
const HERMES_HOST = process.platform === 'darwin' ? 'osx' : 'linux64';
const HERMES_COMPILER = `node_modules/hermes-compiler/hermesc/${HERMES_HOST}-bin/hermesc`;

/** A release bundle requires an HTTPS address. These bundles never run. */
const API_URL = 'https://reedwell.invalid';

const runCommand = (command: string, args: string[]): string =>
  execFileSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, API_URL },
    stdio: 'pipe',
  });

const hasNativeCode = (packageName: string): boolean =>
  fs
    .readdirSync(`node_modules/${packageName}`)
    .some(fileName => fileName === 'android' || fileName.endsWith('.podspec'));

const checkAutolinking = (): void => {
  const config: AutolinkingConfig = JSON.parse(
    runCommand(REACT_NATIVE_CLI, ['config']),
  );
  const packageNames = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const name of packageNames) {
    for (const platform of PLATFORMS) {
      assert(
        config.dependencies[name]?.platforms[platform],
        `${name} is not autolinked on ${platform}`,
      );
    }
  }
  console.log(`Autolinked ${packageNames.length} packages on both platforms`);
};

const runCodegen = (platform: Platform): void => {
  runCommand(REACT_NATIVE_CLI, [
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${OUTPUT_DIRECTORY}/${platform}/codegen`,
  ]);
  console.log(`${platform}: codegen succeeded`);
};

const createReleaseBundle = (platform: Platform, bundlePath: string): void => {
  runCommand(REACT_NATIVE_CLI, [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    '--reset-cache',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
};

const checkBundleSources = (bundlePath: string): void => {
  const { sources }: { sources: string[] } = JSON.parse(
    fs.readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  const developmentSources = sources
    .map(source => path.relative('.', source))
    .filter(source => source.startsWith('dev/'));
  assert(
    developmentSources.length === 0,
    `${bundlePath} contains ${developmentSources.join(', ')}`,
  );
};

const compileBytecode = (platform: Platform, bundlePath: string): void => {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMES_COMPILER, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const sizeMegabytes = fs.statSync(bytecodePath).size / 1_000_000;
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode`);
};

fs.rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();

for (const platform of PLATFORMS) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}/index.bundle`;
  fs.mkdirSync(path.dirname(bundlePath), { recursive: true });
  runCodegen(platform);
  createReleaseBundle(platform, bundlePath);
  checkBundleSources(bundlePath);
  compileBytecode(platform, bundlePath);
}
