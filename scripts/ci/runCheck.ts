import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/**
 * Calls `listProblems` with a temporary directory, prints the problems and fails the process if
 * there are any. A check examines the project in the working directory.
 */
export async function runCheck(
  checkName: string,
  listProblems: (temporaryDirectory: string) => string[] | Promise<string[]>,
) {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'milereel-ci-'));
  try {
    const problems = await listProblems(temporaryDirectory);
    for (const problem of problems) console.error(`- ${problem}`);
    console.log(`${checkName}: ${problems.length === 0 ? 'passed' : 'failed'}`);
    if (problems.length > 0) process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true, force: true });
  }
}
