import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export interface AppServer {
  url: string;
  stop(): Promise<void>;
}

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../../..');
const URL_PATTERN = /Milereel is running at (\S+)\n/;

/** Starts what `npm run dev` starts, on a free port. */
export async function startAppServer(): Promise<AppServer> {
  const server = spawn(process.execPath, ['--import', 'tsx', 'dev/scripts/startDevServer.ts'], {
    cwd: REPOSITORY_DIRECTORY,
    // CI turns off Metro's file watcher. Jest sets NODE_ENV to "test", which Babel would read.
    env: { ...process.env, CI: '1', NODE_ENV: 'development', PHOTO_DIRECTORY: '', PORT: '0' },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = once(server, 'exit');

  const url = await new Promise<string>((resolve, reject) => {
    let output = '';
    function readOutput(chunk: Buffer) {
      output += chunk.toString();
      const match = URL_PATTERN.exec(output);
      if (match) resolve(match[1]!);
    }
    server.stdout.on('data', readOutput);
    server.stderr.on('data', readOutput);
    void exited.then(() => reject(new Error(`The dev server exited:\n${output}`)));
  });

  return {
    url,
    async stop() {
      server.kill();
      await exited;
    },
  };
}
