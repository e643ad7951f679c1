import { expectAccessible } from '../support/access';
import { openSeeded } from '../support/seed';
import { expect, onboard, openTab, test } from '../support/test';
import { doubleTap } from '../support/timer';

test('acceptance 7: Learn lists 57 OLL, 41 F2L and 21 PLL cases, each with its diagram', async ({
  page,
}) => {
  await onboard(page);
  await openTab(page, 'Learn');
  await page.getByRole('button', { name: /^OLL/ }).click();

  for (const [set, count] of [
    ['OLL', 57],
    ['F2L', 41],
    ['PLL', 21],
  ] as const) {
    await page.getByRole('radio', { name: set }).click();
    await expect(page.getByTestId('case-count')).toHaveText(`${count} cases`);
    await expect(page.getByTestId('case-row')).toHaveCount(count);
    // Blank pictures would all be the same, so every one has to differ.
    const distinctPictures = () =>
      page
        .getByTestId('case-row')
        .locator('canvas')
        .evaluateAll(
          (canvases: HTMLCanvasElement[]) =>
            new Set(canvases.map((canvas) => canvas.toDataURL())).size,
        );
    await expect.poll(distinctPictures, { timeout: 60_000 }).toBe(count);
  }
});

test('a status set in Case Detail shows in the list and its filter', async ({ page }) => {
  await openSeeded(page, '/library?set=OLL');
  await page.getByLabel('Search').pressSequentially('t perm');
  await page.getByRole('button', { name: /^T perm New/ }).click();
  await page.getByRole('radio', { name: 'Setup' }).click();
  await expect(page.getByTestId('move').first()).toHaveText(
    (await page.getByTestId('case-setup').innerText()).split(' ')[0],
  );
  await page.getByRole('radio', { name: 'Learning' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByLabel('Search').clear();
  await page.getByRole('radio', { name: 'PLL' }).click();
  await page.getByRole('radio', { name: 'Learning' }).click();
  await expect(page.getByTestId('case-row')).toHaveCount(1);
  await expect(page.getByRole('button', { name: /^T perm Learning/ })).toBeVisible();
  await expectAccessible(page);
});

test('the user’s own algorithm is checked, kept and used by drills', async ({ page }) => {
  await openSeeded(page, '/case/PLL-Ua');
  await page.getByRole('button', { name: 'Use my own algorithm' }).click();
  await page.getByLabel('Your moves').fill('M2 U’ M U2 M’ U’ M2');
  await page.getByRole('button', { name: 'Check and save' }).click();
  await expect(page.getByRole('alert')).toHaveText('That solves Ub perm, not Ua perm.');
  await page.getByLabel('Your moves').fill('M2UMU2M’UM2');
  await page.getByRole('button', { name: 'Check and save' }).click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await page.reload();
  await doubleTap(page.getByRole('button', { name: 'Drill this case' }));
  await expect(page.getByTestId('drill-setup')).toBeVisible();
  await expect(page.getByTestId('last-answer')).toBeHidden();
  await page.getByRole('button', { name: 'Show algorithm' }).click();
  await expect(page.getByText("M2 U M U2 M' U M2").filter({ visible: true })).toBeVisible();
});
