import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

export const MAX_BUNDLE_MB = 10;

const PLATFORMS = ['ios', 'android'];

/** The Hermes compiler has no build for Linux on Arm. */
const CAN_COMPILE_BYTECODE = !(process.platform === 'linux' && process.arch === 'arm64');

export interface Bundle {
  platform: string;
  path: string;
}

export function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

export function exportBundles(outputDirectory: string): Bundle[] {
  const options = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  if (!CAN_COMPILE_BYTECODE) options.push('--no-bytecode');
  execFileSync(
    'npx',
    ['expo', 'export', '--source-maps', '--output-dir', outputDirectory, ...options],
    // Expo's progress goes to standard error, so that a caller's own output can be parsed.
    { stdio: ['ignore', process.stderr, process.stderr] },
  );

  const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
    join(outputDirectory, 'metadata.json'),
  );
  return PLATFORMS.map((platform) => ({
    platform,
    path: join(outputDirectory, fileMetadata[platform]!.bundle),
  }));
}

export function getBundleSizeMb({ path }: Bundle): number {
  return statSync(path).size / 1e6;
}
