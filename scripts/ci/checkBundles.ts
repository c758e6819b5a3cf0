// Builds both phone bundles, and checks their size and that they hold no development file.
import {
  type Bundle,
  exportBundles,
  getBundleSizeMb,
  MAX_BUNDLE_MB,
  readJson,
} from './exportBundles';
import { runCheck } from './runCheck';

/** A source map's paths start with a slash and are relative to the project. */
const ENTRY_PATH = '/index.ts';
const DEVELOPMENT_PATH_PATTERN = /^\/(dev|test|scripts)\/|^\/src\/.*\.test\.tsx?$/;

function listSizeProblems(bundle: Bundle): string[] {
  const { platform } = bundle;
  const sizeMb = getBundleSizeMb(bundle);
  console.log(`${platform} bundle: ${sizeMb.toFixed(2)} MB`);
  return sizeMb > MAX_BUNDLE_MB ? [`The ${platform} bundle exceeds ${MAX_BUNDLE_MB} MB`] : [];
}

/** A bytecode source map omits JSON files and assets. ESLint's import rule rejects those. */
function listSourceProblems({ platform, path }: Bundle): string[] {
  const { sources } = readJson<{ sources: string[] }>(`${path}.map`);
  if (!sources.includes(ENTRY_PATH)) {
    return [`The ${platform} source map lacks ${ENTRY_PATH}, so its paths cannot be checked`];
  }
  return sources
    .filter((sourcePath) => DEVELOPMENT_PATH_PATTERN.test(sourcePath))
    .map((sourcePath) => `The ${platform} bundle contains ${sourcePath}`);
}

void runCheck('Phone bundles', (temporaryDirectory) =>
  exportBundles(temporaryDirectory).flatMap((bundle) => [
    ...listSizeProblems(bundle),
    ...listSourceProblems(bundle),
  ]),
);
