import { createServer, request } from 'node:http';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { seedRecords } from '../support/seed';
import { expect, test as base } from '../support/test';
import { outlastStrayTouches } from '../support/timer';

let release = 1;

// In front of the real server, and only there to make its service worker look newly built.
const test = base.extend({
  baseURL: async ({ server }, provide) => {
    const proxy = createServer((incoming, reply) => {
      request(server.url + incoming.url, async (answer) => {
        if (incoming.url !== '/sw.js')
          return answer.pipe(reply.writeHead(answer.statusCode, answer.headers));
        reply
          .setHeader('content-type', 'text/javascript')
          .end(`${await text(answer)}\n// ${release}`);
      }).end();
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    await provide(`http://127.0.0.1:${proxy.address().port}`);
    proxy.close().closeAllConnections();
  },
});

test.use({ serviceWorkers: 'allow' });

test('an update waits for the solve, and then for the user', async ({ page }) => {
  await seedRecords(page, { device: { timerMode: 'tap' } });
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.getByTestId('clock').tap();
  await expect(page.getByText('Tap to stop')).toBeVisible();

  release++;
  await page.evaluate(async () => (await navigator.serviceWorker.ready).update().then(() => {}));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null))
    .toBe(true);
  await page.waitForTimeout(1000);
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await expect(page.getByText('A new version is ready.')).toBeHidden();

  await page.getByTestId('clock').tap();
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: 'Reload' }).click(),
  ]);
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByTestId('solve-count')).toHaveText('1');
});

test('an update in one tab reloads another, once its solve is saved', async ({ page }) => {
  await seedRecords(page, { device: { timerMode: 'tap' } });
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const other = await page.context().newPage();
  await other.goto('/');
  await page.getByTestId('clock').tap();
  await outlastStrayTouches(page);

  release++;
  await other.evaluate(async () => (await navigator.serviceWorker.ready).update().then(() => {}));
  await Promise.all([
    other.waitForEvent('load'),
    other.getByRole('button', { name: 'Reload' }).click(),
  ]);
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await Promise.all([page.waitForEvent('load'), page.getByTestId('clock').tap()]);
  await page.getByRole('tab', { name: 'Stats' }).click();
  await expect(page.getByTestId('solve-count')).toHaveText('1');
});
