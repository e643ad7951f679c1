import { sampleHistory } from '@cube-timer/core/testing';
import { VOICE_READY, installFakeSpeech, say } from '../support/fake-speech';
import { openSeeded } from '../support/seed';
import { expect, openTab, test } from '../support/test';
import { doubleTap, outlastStrayTouches, tapSolve } from '../support/timer';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const openTimer = (page, timerMode) =>
  openSeeded(page, '/timer', { badges: true, device: { timerMode } });

async function expectNoClock(page) {
  await expect(page.getByRole('tab', { name: 'Timer' })).toBeVisible();
  await expect(page.getByText('Tap to stop')).toBeHidden();
}

test('a notched phone’s Continue and tabs take a touch in their middle', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('radio', { name: 'Can solve' }).tap();
  await doubleTap(button(page, 'Continue'));
  await expect(page.getByRole('heading', { name: 'Timer' })).toBeVisible();
  for (const name of ['Stats', 'Learn', 'Train', 'Settings']) {
    await page.getByRole('tab', { name }).tap();
    await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  }
});

test('Erase all data does not confirm itself, wherever its sheet opens', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await openSeeded(page, '/settings', { solves: sampleHistory(3), badges: true });
  for (const gapMs of [80, 300]) {
    await doubleTap(button(page, 'Erase all data'), gapMs);
    await button(page, 'Cancel').click();
  }
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText('3');
});

test('a double tap starts one solve, and another stops it and starts none', async ({ page }) => {
  await openTimer(page, 'tap');
  await doubleTap(page.getByTestId('clock'));
  await outlastStrayTouches(page);
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await doubleTap(page.getByTestId('clock'), 300);
  await expectNoClock(page);
  expect(Number(await page.getByTestId('result-time').innerText())).toBeGreaterThan(0.5);
  await doubleTap(button(page, 'Delete'));
  await expectNoClock(page);
});

test('a double tap on Beginner’s answer, or on a session, starts no solve', async ({ page }) => {
  await openTimer(page, 'beginner');
  for (const answer of ['OK', '+2', 'DNF']) {
    await tapSolve(page);
    await doubleTap(button(page, answer));
    await expectNoClock(page);
  }
  await button(page, /Main/).tap();
  await doubleTap(button(page, /^Main Current/));
  await expectNoClock(page);
});

test('an Undo is withdrawn once it would overwrite a newer algorithm', async ({ page }) => {
  await openSeeded(page, '/case/PLL-Ua');
  const saveOwn = async (moves) => {
    await button(page, 'Use my own algorithm').click();
    await page.getByLabel('Your moves').fill(moves);
    await button(page, 'Check and save').click();
  };
  await saveOwn("M2 U M U2 M' U M2");
  await button(page, 'Remove').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await saveOwn("R U' R U R U R U' R' U' R2");
  await expect(button(page, 'Remove')).toBeVisible();
  expect(await button(page, 'Undo').count()).toBe(0);
});

test('a toast stays above the mode switcher and the scramble of an armed Timer', async ({
  page,
}) => {
  await installFakeSpeech(page);
  await openSeeded(page, '/timer', { badges: true, device: VOICE_READY });
  await button(page, 'Arm').click();
  await say(page, 'go');
  await page.waitForTimeout(600);
  await say(page, 'cancel');
  const toast = page.getByRole('status').filter({ hasText: 'Solve cancelled' });
  await button(page, 'Undo').click({ trial: true });
  const { y, height } = await toast.boundingBox();
  const switcher = await page.getByRole('radiogroup', { name: 'Mode' }).boundingBox();
  expect(y + height).toBeLessThanOrEqual(switcher.y);
});
