import { openApp } from './openApp';
import { type AppServer, startAppServer } from './startAppServer';

/** Starts the server, sets `APP_URL`, and loads the app once so that Metro has built it. */
export async function prepareApp(): Promise<AppServer> {
  const server = await startAppServer();
  process.env.APP_URL = server.url;
  try {
    await (await openApp()).close();
  } catch (error) {
    await server.stop();
    throw error;
  }
  return server;
}
