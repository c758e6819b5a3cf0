import type { BrowserContext } from 'playwright-core';

/** Collects uncaught errors, build errors and requests to other hosts, which it also blocks. */
export async function watchForFaults(context: BrowserContext, appUrl: string): Promise<string[]> {
  const faults: string[] = [];
  const appHost = new URL(appUrl).host;

  context.on('weberror', (webError) => {
    const error = webError.error();
    faults.push(`Uncaught error: ${error.stack || error.message}`);
  });
  context.on('response', async (response) => {
    if (response.status() < 500) return;
    // Chromium discards the body of a failed script, which holds Metro's build error.
    const body = await fetch(response.url()).then((retry) => retry.text(), String);
    faults.push(`Status ${response.status()} for ${response.url()}: ${body.slice(0, 1000)}`);
  });
  await context.route(
    (url) => url.protocol.startsWith('http') && url.host !== appHost,
    (route) => {
      faults.push(`Request to another host: ${route.request().url()}`);
      return route.abort();
    },
  );
  return faults;
}
