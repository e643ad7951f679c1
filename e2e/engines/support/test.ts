import { writeFileSync } from 'node:fs';
import { test as base, expect } from '@playwright/test';
import type { WebDriver } from 'selenium-webdriver';
import { startServer, type RunningServer } from '../../support/server';
import { startBrowser, type EngineName } from './browsers';
import { startFront } from './front';
import { Tab } from './tab';

export { expect };

// In session storage, so that the first one outlasts its page. Leaving it cuts off its downloads, which is no error.
const KEEP_ERRORS = `{
  let isLeaving = false;
  const keep = (error) => isLeaving || (sessionStorage.error ??= error);
  addEventListener('beforeunload', () => (isLeaving = true));
  addEventListener('error', ({ message }) => keep(message));
  addEventListener('unhandledrejection', ({ reason }) => keep(reason));
}`;

interface Shared {
  engine: EngineName;
  server: RunningServer;
  driver: WebDriver;
}

/** Gives each test a tab on a device that has stored nothing. An uncaught error in it fails the test. */
export const test = base.extend<{ tab: Tab }, Shared>({
  engine: ['firefox', { option: true, scope: 'worker' }],
  server: [
    async ({ engine: _ }, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  driver: [
    async ({ engine }, provide) => {
      const { driver, stop } = await startBrowser(engine);
      await provide(driver);
      await stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  tab: async ({ driver, server }, provide, info) => {
    const front = await startFront(server.url);
    const tab = new Tab(driver, front);
    await tab.addInitScript(KEEP_ERRORS);
    await provide(tab);
    if (info.status !== info.expectedStatus) {
      console.log(`The page showed:\n${await tab.evaluate('document.body.innerText')}`);
      writeFileSync(info.outputPath('page.png'), await driver.takeScreenshot(), 'base64');
    }
    const error = await tab.evaluate('sessionStorage.error');
    front.stop();
    expect(error).toBeNull();
  },
});
