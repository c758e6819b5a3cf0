import { prepareApp } from './prepareApp';
import type { AppServer } from './startAppServer';

declare global {
  var appServer: AppServer | undefined;
}

export default async function setUpTests() {
  globalThis.appServer = await prepareApp();
}
