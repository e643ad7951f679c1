import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './support/browser';

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 1,
  reporter: [['list'], ['./support/crash-retries.ts']],
  use: { ...PHONE, launchOptions: launchOptions(), serviceWorkers: 'block', actionTimeout: 30_000 },
  projects: [
    { name: 'flows', testDir: 'flows' },
    { name: 'audio', testDir: 'audio' },
  ],
});
