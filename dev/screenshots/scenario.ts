import type { Page } from 'playwright-core';
import type { Language } from '@domain/catalog';
import type { TestLoginName } from '../testLogins';

export type CaptureOptions = {
  /** Also captures the screen at 320 pt and on a tablet. */
  isMainScreen?: boolean;
};

type ScenarioContext = {
  page: Page;
  /** Starts the app at `path`, which may have a query string. */
  openPath: (path: string) => Promise<void>;
  /** Saves the screen in light and dark, side by side, as `build/screenshots/<name>.png`. */
  captureScreen: (name: string, options?: CaptureOptions) => Promise<void>;
};

/** Each scenario has a device of its own. All share the demo data, and run in order. */
export type Scenario = {
  /** `<area>/<name>`. The command's argument is a pattern for it. */
  name: string;
  login?: TestLoginName;
  language?: Language;
  /** Console errors that match are caused on purpose, and do not fail the scenario. */
  expectedErrorPattern?: RegExp;
  run: (context: ScenarioContext) => Promise<void>;
};
