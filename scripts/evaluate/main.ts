import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { formatReport } from './formatReport';
import { legsSuite } from './legsSuite';
import { metadataSuite } from './metadataSuite';
import { placesSuite } from './placesSuite';
import type { Suite } from './Suite';
import { tripsSuite } from './tripsSuite';

const SUITES = new Map<string, Suite>([
  ['metadata', metadataSuite],
  ['places', placesSuite],
  ['legs', legsSuite],
  ['trips', tripsSuite],
]);

const USAGE = `Usage: npm run evaluate -- <${[...SUITES.keys()].join('|')}> <path> [--json]`;

async function runEvaluation(): Promise<void> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { json: { type: 'boolean' } },
  });
  const [suiteName, pathArgument] = positionals;
  if (!suiteName || !pathArgument || positionals.length > 2) throw new Error(USAGE);

  const suite = SUITES.get(suiteName);
  if (!suite) throw new Error(`Unknown suite "${suiteName}". ${USAGE}`);

  // npm runs scripts in the project root, and passes the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? '.', pathArgument);
  if (!existsSync(path)) throw new Error(`The path ${path} does not exist.`);

  const results = await suite.evaluateCases(path);
  const formatAnswers = () => results.map(({ answer }) => JSON.stringify(answer)).join('\n');
  console.log(values.json ? formatAnswers() : formatReport(results));
}

runEvaluation().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
