// Builds both phone bundles, and checks their size and that they hold no development file.
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { runCheck } from './runCheck';

const PLATFORMS = ['ios', 'android'];
const MAX_BUNDLE_MB = 10;

/** A source map's paths start with a slash and are relative to the project. */
const ENTRY_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function listBundleProblems(platform: string, bundlePath: string): string[] {
  const sizeMb = statSync(bundlePath).size / 1e6;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB, ${sources.length} modules`);

  const problems = sources
    .filter((path) => DEVELOPMENT_PATH_PATTERN.test(path))
    .map((path) => `The ${platform} bundle contains ${path}`);
  if (!sources.includes(ENTRY_PATH)) {
    problems.push(`The ${platform} source map lacks ${ENTRY_PATH}, so its paths cannot be checked`);
  }
  if (sizeMb > MAX_BUNDLE_MB) problems.push(`The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`);
  return problems;
}

void runCheck('Phone bundles', (outputDirectory) => {
  const exportOptions = [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--source-maps', '--output-dir', outputDirectory],
    // The Hermes compiler has no build for Linux on Arm.
    ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
  ];
  execFileSync('npx', ['expo', 'export', ...exportOptions], { stdio: 'inherit' });

  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    join(outputDirectory, 'metadata.json'),
  );
  return PLATFORMS.flatMap((platform) =>
    listBundleProblems(platform, join(outputDirectory, fileMetadata[platform]!.bundle)),
  );
});
