import type { AppOptions, OpenedApp } from '../../test/e2e/support/openApp';

export interface ScenarioContext extends Omit<OpenedApp, 'closeApp'> {
  /** Writes `<name>.png` once the page has settled. */
  captureScreen(name: string): Promise<void>;
}

/** One launch of the app. Each file in `scenarios/` exports `scenarios: Scenario[]`. */
export interface Scenario {
  name: string;
  options?: AppOptions;
  run(context: ScenarioContext): Promise<void>;
}
