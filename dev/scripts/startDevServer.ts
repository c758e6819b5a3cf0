import { spawn } from 'node:child_process';
import { rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { SAMPLE_PHOTO_DIRECTORY } from '../sampleLibrary/samplePhotoDirectory';
import { findPort } from './findPort';
import { readPhotoDirectory } from './readPhotoDirectory';
import { writePublicDirectory } from './writePublicDirectory';

const PROJECT_DIRECTORY = path.dirname(__dirname);
const POLL_INTERVAL_MS = 250;

const EXPO_ENVIRONMENT = {
  // Expo CLI otherwise contacts Expo's servers, downloads a debugger and rewrites tsconfig.json.
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function getPhotoDirectory(): string {
  if (!process.env.PHOTO_DIRECTORY) return SAMPLE_PHOTO_DIRECTORY;
  // npm runs scripts in the package's directory; INIT_CWD is where the user typed the command.
  return path.resolve(process.env.INIT_CWD ?? '', process.env.PHOTO_DIRECTORY);
}

function startExpo(port: number, publicDirectory: string) {
  const expoArguments = ['start', PROJECT_DIRECTORY, '--localhost', '--port', String(port)];
  const expo = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_FOLDER: path.relative(PROJECT_DIRECTORY, publicDirectory),
    },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => expo.kill(signal));
  expo.on('exit', (exitCode) => {
    rmSync(publicDirectory, { recursive: true, force: true });
    process.exit(exitCode ?? 0);
  });
}

async function waitUntilListening(url: string) {
  while (!(await fetch(url).catch(() => null))) await sleep(POLL_INTERVAL_MS);
}

async function startDevServer() {
  const photoDirectory = getPhotoDirectory();
  const photoFiles = await readPhotoDirectory(photoDirectory);
  console.log(`${photoFiles.length} JPEG, PNG, WebP or AVIF photos in ${photoDirectory}`);

  const port = await findPort(process.env.PORT);
  // One directory per port, so that servers with different photos can run side by side.
  const publicDirectory = path.join(PROJECT_DIRECTORY, 'public', String(port));
  writePublicDirectory(publicDirectory, photoFiles);
  startExpo(port, publicDirectory);

  const url = `http://localhost:${port}`;
  await waitUntilListening(url);
  console.log(
    `\nMilereel is running at ${url}\nThe first load builds the app, which takes a minute.`,
  );
}

startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
