import { readFileSync, truncateSync, writeFileSync } from 'node:fs';
import { sampleHistory } from '@cube-timer/core/testing';
import { openSeeded } from '../support/seed';
import { expect, openTab, test } from '../support/test';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const csTimerExport = JSON.stringify({
  session1: Array.from({ length: 41 }, (_, i) => [[0, 15_000 + i], 'R U', '', 1_700_000_000 + i]),
  session2: [[[0, 3000], 'R', '', 1_700_000_000]],
  session3: [[[0, 4500], 'R U', '', 1_700_000_100]],
  session4: [[[0, 9000], 'R U', '', 1_700_000_200]],
  properties: {
    sessionData: JSON.stringify({
      1: { name: 'Everyday' },
      2: { name: 'Pocket', opt: { scrType: '222so' } },
      3: { name: 'PLL' },
      4: { name: 'A friend' },
    }),
  },
});

async function pickFile(page, file) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Import').click(),
  ]);
  await chooser.setFiles(
    file.path ?? { name: 'times.txt', mimeType: 'text/plain', buffer: Buffer.from(file.text) },
  );
}

async function importFile(page, file) {
  await pickFile(page, file);
  await page.getByTestId('import-confirm').click();
}

async function exportedText(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Export').click(),
  ]);
  return readFileSync(await download.path(), 'utf8');
}

test('an import shows its sessions first, says what it did, and leads to the solves', async ({
  page,
}) => {
  await openSeeded(page, '/stats', { solves: sampleHistory(210) });
  await expect(page.getByTestId('solve-count')).toHaveText('210');
  await openTab(page, 'Settings');
  await pickFile(page, { text: csTimerExport });
  const role = (session, name) =>
    page.getByRole('radiogroup', { name: session }).getByRole('radio', { name });
  await expect(page.getByText('41 solves · best 15.00')).toBeVisible();
  await expect(page.getByText('Pocket: 1 solve')).toBeVisible();
  await expect(role('PLL', 'Practice')).toBeChecked();
  await role('A friend', 'Left out').click();
  await expect(page.getByTestId('import-best')).toHaveText('Best single: 15.00, in “Everyday”');
  await button(page, 'Import 42 solves').click();
  await expect(page.getByText('Added 42 solves from csTimer.')).toBeVisible();
  await button(page, 'Everyday 41 solves').click();
  await expect(page.getByTestId('solve-count')).toHaveText('41');

  await openTab(page, 'Settings');
  await importFile(page, { text: csTimerExport });
  await expect(page.getByText('Skipped 42 solves that you already have.')).toBeVisible();
  await button(page, 'Close').click();
  expect(JSON.parse(await exportedText(page)).records.solve).toHaveLength(253);
});

test('after an import at onboarding, the Timer is in the session that was last used', async ({
  page,
}) => {
  await page.goto('/');
  await importFile(page, { text: csTimerExport });
  await expect(page.getByText(/carry on in “Everyday”/)).toBeVisible();
  await button(page, 'OK').click();
  await page.reload();
  await page.getByRole('radio', { name: 'Can solve' }).click();
  await button(page, 'Continue').click();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText('41');
});

test('an export restores an erased device, and offers back what was deleted since', async ({
  page,
}) => {
  await openSeeded(page, '/settings', { solves: sampleHistory(120), profile: { goalMs: 18_000 } });
  const text = await exportedText(page);
  await button(page, 'Erase all data').click();
  await button(page, 'Erase').click();
  await page.getByRole('radio', { name: 'Can solve' }).click();
  await button(page, 'Continue').click();
  await openTab(page, 'Settings');
  await importFile(page, { text });
  await expect(page.getByText('Added 120 solves from Voice Cube Timer.')).toBeVisible();
  await button(page, 'Close').click();
  await expect(page.getByRole('textbox', { name: 'Goal time in seconds' })).toHaveValue('18');

  await page.getByRole('button', { name: /^Sessions/ }).click();
  await button(page, 'Delete Main').click();
  await button(page, 'Delete').click();
  await page.getByText('Current · 0 solves').waitFor();
  await button(page, 'Back').click();
  await importFile(page, { text });
  await button(page, 'Bring them back').click();
  await expect(page.getByText('Brought back 120 solves.')).toBeVisible();
  await button(page, 'OK').click();
  await page.getByRole('button', { name: /^Sessions/ }).click();
  await expect(page.getByText('Current · 120 solves')).toBeVisible();
  await expect(page.getByText('Main', { exact: true }).filter({ visible: true })).toHaveCount(1);
});

test('a cut-off or oversized file is refused with the cause', async ({ page }, testInfo) => {
  await openSeeded(page, '/settings');
  await pickFile(page, { text: csTimerExport.slice(0, 500) });
  await expect(page.getByRole('alert')).toHaveText(/cut off.*Nothing was changed/);
  await button(page, 'OK').click();

  const path = testInfo.outputPath('huge.json');
  writeFileSync(path, '');
  truncateSync(path, 251 * 2 ** 20);
  await pickFile(page, { path });
  await expect(page.getByRole('alert')).toHaveText(/limit of 250 MB/);
});

test('an export that can’t be written says so', async ({ page }) => {
  await openSeeded(page, '/settings');
  await page.evaluate(() => {
    URL.createObjectURL = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await button(page, 'Export').click();
  await expect(page.getByRole('alert')).toHaveText('The device’s storage is full.');
});

test('500 solves with no export bring one reminder, which an export ends', async ({ page }) => {
  const solves = sampleHistory(500).map((solve, index) => ({ ...solve, order: index + 1 }));
  await openSeeded(page, '/stats', { solves, badges: true });
  await Promise.all([page.waitForEvent('download'), button(page, 'Export now').click()]);
  await expect(button(page, 'Not now')).toBeHidden();
  await page.reload();
  await expect(page.getByTestId('solve-count')).toHaveText('500');
  await expect(button(page, 'Not now')).toBeHidden();
});
