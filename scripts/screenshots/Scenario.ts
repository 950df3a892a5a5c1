import type { Page } from 'playwright-core';

export interface Scenario {
  /** The file name, and what the command's arguments filter on. */
  name: string;
  /** The demo user who is signed in. Null stays signed out. */
  role: 'operator' | 'foreman' | 'admin' | null;
  path: string;
  /** Runs in English, before the language and the theme change. */
  prepareScreen?: (page: Page) => Promise<void>;
}
