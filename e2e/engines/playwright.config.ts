import { defineConfig } from '@playwright/test';
import type { EngineName } from './support/browsers';

// Playwright only runs these tests. It can't drive the system's own Firefox or WebKit, so WebDriver does.
export default defineConfig<object, { engine: EngineName }>({
  timeout: 180_000,
  expect: { timeout: 40_000 },
  // There is one screen and one microphone.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  retries: 1,
  reporter: 'list',
  outputDir: '../test-results/engines',
  projects: [
    { name: 'firefox', use: { engine: 'firefox' } },
    { name: 'webkit', use: { engine: 'webkit' } },
  ],
});
