import { openApp } from './openApp';
import { type AppServer, startAppServer } from './startAppServer';

/**
 * Starts a server, sets `APP_URL`, and loads the app once so that Metro has built it. With
 * `APP_URL` already set, that server is used and left running.
 */
export async function prepareApp(): Promise<AppServer> {
  if (process.env.APP_URL) return { url: process.env.APP_URL, stop: async () => {} };

  const server = await startAppServer();
  process.env.APP_URL = server.url;
  try {
    await (await openApp()).closeApp();
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
