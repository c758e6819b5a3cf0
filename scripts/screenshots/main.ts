import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import type { Page } from 'playwright-core';

import { openApp } from '../../test/e2e/support/openApp';
import { prepareApp } from '../../test/e2e/support/prepareApp';
import type { Scenario } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const TRANSITION_MS = 700;

/** Each scenario is named `<file>/<name>`. */
async function loadScenarios(): Promise<Scenario[]> {
  const modules = readdirSync(SCENARIO_DIRECTORY).map(async (fileName) => {
    const url = pathToFileURL(path.join(SCENARIO_DIRECTORY, fileName));
    const { scenarios }: { scenarios: Scenario[] } = await import(url.href);
    const screenName = path.parse(fileName).name;
    return scenarios.map((scenario) => ({ ...scenario, name: `${screenName}/${scenario.name}` }));
  });
  return (await Promise.all(modules)).flat();
}

async function capturePage(page: Page, filePath: string) {
  await page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete || image.loading === 'lazy'),
  );
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: filePath });
  console.log(filePath);
}

async function runScenario({ options, run }: Scenario, outputDirectory: string) {
  const app = await openApp({ deviceScaleFactor: 2, ...options });
  const capture = (name: string) =>
    capturePage(app.page, path.join(outputDirectory, `${name}.png`));
  try {
    await run({ ...app, capture });
  } finally {
    await app.close();
  }
}

async function writeScreenshots() {
  const [outputDirectory, nameFilter = ''] = process.argv.slice(2);
  if (!outputDirectory)
    throw new Error('Usage: npm run screenshots -- <outputDirectory> [nameFilter]');
  const scenarios = (await loadScenarios()).filter(({ name }) => name.includes(nameFilter));
  if (scenarios.length === 0) throw new Error(`No scenario matches nameFilter "${nameFilter}"`);

  const server = await prepareApp();
  for (const scenario of scenarios) {
    await runScenario(scenario, path.resolve(process.env.INIT_CWD ?? '', outputDirectory)).catch(
      (error: Error) => {
        console.error(`Scenario ${scenario.name} failed: ${error.message}`);
        process.exitCode = 1;
      },
    );
  }
  await server.stop();
}

writeScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
