// Generates both native projects in a temporary directory, and checks their links and permissions.
import { execFileSync } from 'node:child_process';
import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { listAndroidProblems } from './listAndroidProblems';
import { listIosProblems } from './listIosProblems';
import { runCheck } from './runCheck';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json'];

void runCheck('Native projects', async (projectDirectory) => {
  for (const path of PREBUILD_INPUTS)
    cpSync(path, join(projectDirectory, path), { recursive: true });
  symlinkSync(resolve('node_modules'), join(projectDirectory, 'node_modules'));
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectDirectory,
    stdio: 'inherit',
  });

  return [...(await listAndroidProblems(projectDirectory)), ...listIosProblems(projectDirectory)];
});
