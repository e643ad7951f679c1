import { test as base, expect, type Page } from '@playwright/test';
import { addSafeAreas } from './browser';
import { BROWSER_DIED } from './crash-retries';
import { startServer, type RunningServer } from './server';
import { slowDisk } from './slow-disk';

export { expect };

/** Playwright's `test`, against the real server and with safe areas. An uncaught error in the page fails the test. */
export const test = base.extend<object, { server: RunningServer }>({
  server: [
    async ({ browserName: _ }, provide) => {
      const server = await startServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page, browser }, provide, { annotations }) => {
    if (process.env.SLOW_DISK_MS) await slowDisk(page.context(), Number(process.env.SLOW_DISK_MS));
    await addSafeAreas(page);
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await provide(page);
    if (!browser.isConnected()) annotations.push({ type: BROWSER_DIED });
    expect(errors).toEqual([]);
  },
});

export async function onboard(page: Page, level = 'Can solve'): Promise<void> {
  await page.goto('/');
  await page.getByRole('radio', { name: level }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('tab', { name: 'Timer' })).toBeVisible();
}

/** Whether the page would have the browser ask before its tab is closed. */
export function asksBeforeClosing(page: Page): Promise<boolean> {
  return page.evaluate(() => !dispatchEvent(new Event('beforeunload', { cancelable: true })));
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
