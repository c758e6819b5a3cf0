// Builds both phone bundles, and checks their size and that they hold no development file.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { runCheck } from './runCheck';

const MAX_BUNDLE_MB = 10;

/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

/** A source map's paths start with a slash and are relative to the project. */
const ENTRY_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;

interface Bundle {
  platform: string;
  path: string;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function exportBundles(
  outputDirectory: string,
  platforms: string[],
  isBytecode: boolean,
): Bundle[] {
  const options = platforms.flatMap((platform) => ['--platform', platform]);
  if (!isBytecode) options.push('--no-bytecode');
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...options],
    { stdio: 'inherit' },
  );

  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    join(outputDirectory, 'metadata.json'),
  );
  return platforms.map((platform) => ({
    platform,
    path: join(outputDirectory, fileMetadata[platform]!.bundle),
  }));
}

function listSizeProblems({ platform, path }: Bundle): string[] {
  const sizeMb = statSync(path).size / 1e6;
  console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB`);
  return sizeMb > MAX_BUNDLE_MB ? [`The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`] : [];
}

function listSourceProblems({ platform, path }: Bundle): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${path}.map`);
  if (!sources.includes(ENTRY_PATH)) {
    return [`The ${platform} source map lacks ${ENTRY_PATH}, so its paths cannot be checked`];
  }
  return sources
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);
}

void runCheck('Phone bundles', (temporaryDirectory) => {
  const bundles = exportBundles(
    join(temporaryDirectory, 'release'),
    ['ios', 'android'],
    CAN_COMPILE_BYTECODE,
  );
  // A bytecode source map omits JSON files. Both platforms import the same files of the project.
  const plainBundles = exportBundles(join(temporaryDirectory, 'plain'), ['ios'], false);

  const sourceProblems = new Set([...bundles, ...plainBundles].flatMap(listSourceProblems));
  return [...bundles.flatMap(listSizeProblems), ...sourceProblems];
});
