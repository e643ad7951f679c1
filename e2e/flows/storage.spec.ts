import { sampleHistory, sampleSolve } from '@cube-timer/core/testing';
import { chromium } from '@playwright/test';
import { openSeeded, seedRecords } from '../support/seed';
import { expect, test } from '../support/test';
import { outlastStrayTouches, storedText, tapSolve } from '../support/timer';

const solves = Array.from({ length: 8 }, (_, index) => sampleSolve(index));

/** Rewrites the stored texts whose keys start with `prefix`. */
function tamper(page, databases, prefix, from, to) {
  return page.evaluate(
    async ([names, start, old, replacement]) => {
      for (const name of names) {
        const opening = indexedDB.open(name);
        await new Promise((resolve) => (opening.onsuccess = resolve));
        const writing = opening.result.transaction('texts', 'readwrite');
        writing.objectStore('texts').openCursor().onsuccess = ({ target: { result: cursor } }) => {
          if (cursor?.key.startsWith(start)) cursor.update(cursor.value.replace(old, replacement));
          cursor?.continue();
        };
        await new Promise((resolve) => (writing.oncomplete = resolve));
        opening.result.close();
      }
    },
    [databases, prefix, from, to],
  );
}

for (const [what, databases, notice, count] of [
  [
    'one copy is restored from the other',
    ['voice-cube-timer'],
    /restored from the app’s second copy/,
    '8',
  ],
  [
    'both copies keeps every readable solve',
    ['voice-cube-timer', 'voice-cube-timer-spare'],
    /Every record that could be read was kept/,
    '7',
  ],
]) {
  test(`a chunk that is damaged in ${what}`, async ({ page }) => {
    await seedRecords(page, { solves });
    await tamper(page, databases, 'solve.', '"tap"', '???');
    await page.goto('/stats');
    await expect(page.getByText(notice)).toBeVisible();
    await page.getByRole('button', { name: 'OK' }).click();
    await expect(page.getByTestId('solve-count')).toHaveText(count);
  });
}

test('a deleted database comes back from the second copy', async ({ page }) => {
  await seedRecords(page, { solves });
  await page.evaluate(
    () =>
      new Promise(
        (resolve) => (indexedDB.deleteDatabase('voice-cube-timer').onsuccess = () => resolve(true)),
      ),
  );
  await page.goto('/stats');
  await expect(page.getByTestId('solve-count')).toHaveText('8');
});

test('data from a newer version is refused, with the reason', async ({ page }) => {
  await seedRecords(page, { solves });
  await tamper(page, ['voice-cube-timer'], 'format', '2', '99');
  await page.goto('/');
  await expect(page.getByText(/saved by a newer version/)).toBeVisible();
});

test('a screen whose code fails to load offers to try again', async ({ page }) => {
  await seedRecords(page, { solves });
  await page.route('**/StatsScreen-*', (route) => route.abort(), { times: 1 });
  await page.goto('/stats');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByTestId('solve-count')).toHaveText('8');
});

test('a write that hangs shows “Not saved”, and Retry stores the solve once', async ({ page }) => {
  await openSeeded(page, '/timer', { badges: true, device: { timerMode: 'tap' } });
  await page.getByTestId('clock').tap();
  // A transaction lasts while it has a request open, and writes queue behind it.
  await page.evaluate(`{
    window.holding = true;
    indexedDB.open('voice-cube-timer').onsuccess = ({ target }) => {
      const store = target.result.transaction('texts').objectStore('texts');
      const hold = () => void (holding && (store.get('').onsuccess = hold));
      hold();
    };
  }`);
  await outlastStrayTouches(page);
  await page.getByTestId('clock').tap();
  await expect(page.getByText(/Not saved.*storage is not responding/)).toBeVisible();

  await page.evaluate('holding = false');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('result-time')).toBeVisible();
  await page.goto('/stats');
  await expect(page.getByTestId('solve-count')).toHaveText('1');
});

test('leaving the page aborts its reads, and coming back finishes them', async ({ page }) => {
  await seedRecords(page, { solves: sampleHistory(2000) });
  await page.addInitScript(`{
    const get = IDBObjectStore.prototype.get;
    let solveReads = 0;
    IDBObjectStore.prototype.get = function (key) {
      if (key.startsWith('solve.') && ++solveReads === 6) {
        this.transaction.addEventListener('abort', () => (window.aborted = true));
        queueMicrotask(() => dispatchEvent(new PageTransitionEvent('pagehide')));
      }
      return get.call(this, key);
    };
  }`);
  await page.goto('/stats');
  await page.waitForFunction(() => window.aborted);
  await page.evaluate(() => dispatchEvent(new PageTransitionEvent('pageshow')));
  await expect(page.getByTestId('solve-count')).toHaveText('2,000');
});

// Playwright's usual profile is in memory, where deleted data is freed at once. On disk it isn't.
test('a session can be deleted on a full disk, which makes room', async ({ baseURL }, info) => {
  const context = await chromium.launchPersistentContext(info.outputPath('profile'));
  const [page] = context.pages();
  const history = sampleHistory(12_000).map((solve) => ({ ...solve, note: 'private' }));
  await openSeeded(page, '/timer', { solves: history, badges: true, device: { timerMode: 'tap' } });
  await tapSolve(page);
  await expect.poll(() => page.evaluate(() => caches.match('/reserve').then(Boolean))).toBe(true);

  const devtools = await context.newCDPSession(page);
  const origin = { origin: baseURL };
  await page.goto('/health');
  const { usage } = await devtools.send('Storage.getUsageAndQuota', origin);
  await devtools.send('Storage.overrideQuotaForOrigin', { ...origin, quotaSize: usage });
  await page.goto('/sessions');
  await page.getByRole('button', { name: 'Delete Main' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect.poll(async () => (await storedText(page)).includes('private')).toBe(false);
  await page.goto('/timer');
  await tapSolve(page);
  await context.close();
});
