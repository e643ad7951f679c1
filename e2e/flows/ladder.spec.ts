import { sampleSolve } from '@cube-timer/core/testing';
import { openSeeded } from '../support/seed';
import { expect, test } from '../support/test';

test('a 22 s solver is pointed to full PLL, and can learn it at once', async ({ page }) => {
  const solves = [0, 1, 2, 3, 4].map((index) => sampleSolve(index, { timeMs: 22_000 }));
  await openSeeded(page, '/learn', { profile: { level: 'can' }, solves });
  await expect(page.getByTestId('rung-full-pll')).toContainText('Now');
  await page.getByTestId('rung-full-pll').click();
  await expect(page.getByTestId('rung-progress')).toHaveText('0 of 15 cases known');
  await page.getByRole('button', { name: 'Learn 3 cases' }).click();
  await expect(page.getByRole('heading', { name: 'Learn: Ja perm' })).toBeVisible();
  await page.getByRole('button', { name: 'Just test me' }).click();
  await expect(page.getByRole('button', { name: 'Got it' })).toBeVisible();
});

test('finishing a lesson finishes its rung, and the next is suggested', async ({ page }) => {
  await openSeeded(page, '/learn', { profile: { level: 'can' } });
  await page.getByTestId('rung-four-stages').click();
  await page.getByRole('button', { name: 'Open lesson' }).click();
  for (let turned = 1; turned < 8; turned++) {
    await expect(page.getByText(`${turned} of 8`, { exact: true }).first()).toBeVisible();
    await page.getByRole('button', { name: /^(Next|Skip)$/ }).click();
  }
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByTestId('rung-lesson')).toContainText('Done');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('rung-four-stages')).toContainText('Done');
  await expect(page.getByTestId('rung-bottom-cross')).toContainText('Now');
});
