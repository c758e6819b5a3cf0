import { readdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import PQueue from 'p-queue';

import { openApp } from '../../test/e2e/support/openApp';
import { prepareApp } from '../../test/e2e/support/prepareApp';
import type { Scenario } from './Scenario';

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
/** Each scenario's Chromium keeps about two cores busy. */
const CONCURRENCY = Math.min(4, Math.ceil(availableParallelism() / 2));
const STEP_TIMEOUT_MS = 180_000;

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

async function runScenario({ options, run }: Scenario, outputDirectory: string) {
  const app = await openApp({ deviceScaleFactor: 2, reducedMotion: 'reduce', ...options });
  app.page.setDefaultTimeout(STEP_TIMEOUT_MS);

  async function captureScreen(name: string) {
    const filePath = path.join(outputDirectory, `${name}.png`);
    // A load that starts during the screenshot would leave a map half drawn.
    do {
      await app.controls.waitUntilSettled();
      await app.page.screenshot({ path: filePath });
    } while ((await app.controls.getPendingCallCount()) > 0);
    console.log(filePath);
  }

  try {
    await run({ ...app, captureScreen });
  } finally {
    await app.closeApp();
  }
}

async function writeScreenshots() {
  const [outputDirectory, nameFilter = ''] = process.argv.slice(2);
  if (!outputDirectory)
    throw new Error('Usage: npm run screenshots -- <outputDirectory> [nameFilter]');
  const scenarios = (await loadScenarios()).filter(({ name }) => name.includes(nameFilter));
  if (scenarios.length === 0) throw new Error(`No scenario matches nameFilter "${nameFilter}"`);

  const server = await prepareApp();
  const absoluteDirectory = path.resolve(process.env.INIT_CWD ?? '', outputDirectory);
  const tasks = scenarios.map(
    (scenario) => () =>
      runScenario(scenario, absoluteDirectory).catch((error: Error) => {
        console.error(`Scenario ${scenario.name} failed: ${error.message}`);
        process.exitCode = 1;
      }),
  );
  await new PQueue({ concurrency: CONCURRENCY }).addAll(tasks);
  await server.stop();
}

writeScreenshots().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
