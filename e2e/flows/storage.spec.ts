import { sampleSolve } from '@cube-timer/core/testing';
import { seedRecords } from '../support/seed';
import { expect, test } from '../support/test';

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
