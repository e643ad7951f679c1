import { sampleSolve } from '@cube-timer/core/testing';
import { openSeeded } from '../support/seed';
import { asksBeforeClosing, expect, onboard, openTab, test } from '../support/test';
import { chooseMode, fingersOn, outlastStrayTouches, storedText, tapSolve } from '../support/timer';

const THUMBS = [
  { x: 60, y: 560 },
  { x: 330, y: 560 },
];

const open = (page, mode, seed = {}) =>
  openSeeded(page, '/timer', { ...seed, device: { timerMode: mode } });

const centreOf = async (locator) => {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
};

/** A tap solve of exactly this length, by the touches' own timestamps and with no waiting. */
async function solveTaking(page, ms) {
  const fingers = await fingersOn(page);
  const point = await centreOf(page.getByTestId('clock'));
  const startMs = Date.now();
  await fingers.down([point], startMs);
  await fingers.up(startMs);
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await fingers.down([point], startMs + ms);
  await fingers.up();
}

test('acceptance 1: tap, wait, tap saves one solve, with no averages yet', async ({ page }) => {
  await onboard(page);
  await chooseMode(page, 'Tap');
  await page.getByTestId('clock').tap();
  await expect(page.getByTestId('clock')).toHaveText(/^[1-9]\d*\.\d$/);
  await page.getByTestId('clock').tap();
  await expect(page.getByTestId('result-time')).toBeVisible();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText('1');
  await expect(page.getByTestId('current-ao5')).toHaveText('—');
});

test('acceptance 5: a start after 16 s of inspection is marked +2', async ({ page }) => {
  await open(page, 'tournament');
  await expect(page.getByRole('button', { name: 'Inspect' })).toBeVisible();
  const fingers = await fingersOn(page);
  const heldMs = Date.now();
  await fingers.down(THUMBS, heldMs);
  await expect(page.getByText('Let go to start')).toBeVisible();
  await page.waitForTimeout(heldMs + 16_500 - Date.now());
  await fingers.up(heldMs + 16_500);
  await expect(page.getByText('Both thumbs to stop')).toBeVisible();

  await outlastStrayTouches(page);
  await page.touchscreen.tap(200, 600);
  await expect(page.getByText('Both thumbs to stop')).toBeVisible();
  await fingers.down(THUMBS);
  await page.waitForTimeout(1000);
  await fingers.up();

  await expect(page.getByRole('radio', { name: '+2' })).toBeChecked();
  await expect(page.getByText(/^Inspection took (15\.99|16\.00) s$/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Inspect' })).toBeVisible();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText('1');
});

test('thumbs that land on controls still start a solve, and press nothing', async ({ page }) => {
  await open(page, 'tournament');
  const fingers = await fingersOn(page);
  const pairs = [
    [page.getByRole('button', { name: 'Inspect' }), page.getByRole('radio', { name: 'Tap' })],
    [page.getByRole('radio', { name: 'DNF' }), page.getByRole('button', { name: 'Delete' })],
    [page.getByTestId('scramble'), page.getByTestId('clock')],
  ];
  for (const pair of pairs) {
    const points = await Promise.all(pair.map(centreOf));
    await fingers.down(points.slice(0, 1));
    await fingers.down(points);
    await expect(page.getByText('Let go to start')).toBeVisible();
    await fingers.up();
    await expect(page.getByText('Both thumbs to stop')).toBeVisible();
    await outlastStrayTouches(page);
    await fingers.down(points);
    await fingers.up();
    await expect(page.getByRole('radio', { name: 'OK' })).toBeChecked();
  }
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText('3');
});

test('the space bar stands for a tap and for both thumbs, whatever has the focus', async ({
  page,
}) => {
  await open(page, 'voice');
  await chooseMode(page, 'Tap');
  await page.getByRole('button', { name: 'New scramble' }).click();
  const scramble = await page.getByTestId('scramble').textContent();
  await page.keyboard.press('Space');
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await outlastStrayTouches(page);
  await page.keyboard.press('Space');
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByText(scramble)).toBeVisible();
  await page.getByLabel('Note').pressSequentially('a b');
  await expect(page.getByText('Saved. 3 of 200 characters')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await chooseMode(page, 'Tournament');
  await page.getByRole('button', { name: 'Inspect' }).click();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Inspect' })).toBeVisible();
  await page.keyboard.down('Space');
  await expect(page.getByText('Let go to start')).toBeVisible();
  await page.keyboard.up('Space');
  await outlastStrayTouches(page);
  await page.keyboard.press('Space');
  await expect(page.getByRole('radio', { name: 'OK' })).toBeChecked();

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Tournament' })).toBeChecked();
});

test('a time is cut, and is the same on every screen and after a restart', async ({ page }) => {
  await open(page, 'tap');
  await solveTaking(page, 59_997);
  await expect(page.getByTestId('result-time')).toHaveText('59.99');
  await page.getByRole('button', { name: 'Details' }).click();
  await page.reload();
  await expect(page.getByTestId('detail-time')).toHaveText('59.99');
  await page.goto('/stats');
  await expect(page.getByTestId('best-single')).toHaveText('59.99');
});

test('the card follows a penalty and a delete made in Solve Detail', async ({ page }) => {
  await open(page, 'tap');
  await solveTaking(page, 12_345);
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByTestId('detail-time')).toHaveText('12.34');
  await page.getByRole('radio', { name: '+2' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByTestId('result-time')).toHaveText('14.34');

  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByTestId('detail-time')).toHaveText('14.34');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByTestId('clock')).toHaveText('0.00');
  await expect(page.getByRole('button', { name: 'Details' })).toBeHidden();
});

test('twenty quick solves are each saved with their own scramble', async ({ page }) => {
  await open(page, 'tap');
  const scrambles = [];
  for (let count = 0; count < 20; count++) {
    scrambles.push(await page.getByTestId('scramble').textContent());
    await tapSolve(page);
  }
  await expect(page.getByTestId('result-time')).toBeVisible();
  expect(new Set(scrambles).size).toBe(20);
  const stored = await storedText(page);
  const places = scrambles.map((scramble) => stored.indexOf(`"${scramble}"`));
  expect(places).not.toContain(-1);
  expect(places).toEqual([...places].sort((a, b) => a - b));
});

test('a scramble’s picture is of a cube held white top, green front', async ({ page }) => {
  await openSeeded(page, '/solve/one', { solves: [sampleSolve(0, { id: 'one', scramble: 'R' })] });
  await expect(page.getByText('White top, green front').last()).toBeVisible();
  await expect(page.getByRole('img', { name: /^Cube/ })).toHaveAccessibleName(
    /Top\W+(white\W+white\W+green\W+){3}/i,
  );
  await page.getByRole('button', { name: 'Best white cross' }).click();
  await expect(page).toHaveURL(/\/cross\?scramble=R$/);
});

test('a second tab sees the first’s solves, and neither overwrites the other', async ({ page }) => {
  await open(page, 'tap');
  const second = await page.context().newPage();
  await second.goto('/timer');
  await page.getByTestId('clock').tap();
  await chooseMode(second, 'Beginner');
  await tapSolve(second);
  await expect(page.getByText('Tap to stop')).toBeVisible();
  await page.getByTestId('clock').tap();
  for (const tab of [page, second, page]) await tapSolve(tab);
  await expect(page.getByTestId('timer-ao5')).not.toHaveText('—');
  await expect(second.getByTestId('timer-ao5')).not.toHaveText('—');
  await second.close();
  await page.goto('/stats');
  await expect(page.getByTestId('solve-count')).toHaveText('5');
});

test('a solve whose write fails stays on screen until Retry stores it', async ({ page }) => {
  await open(page, 'tap');
  await expect(page.getByTestId('clock')).toBeVisible();
  await page.evaluate(`{
    window.put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = () => { throw new DOMException('', 'QuotaExceededError'); };
  }`);
  await solveTaking(page, 8005);
  await expect(page.getByText('Not saved: 8.00. The device’s storage is full.')).toBeVisible();
  await expect(page.getByTestId('result-time')).toBeHidden();
  expect(await asksBeforeClosing(page)).toBe(true);

  await page.evaluate('void (IDBObjectStore.prototype.put = window.put)');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('result-time')).toHaveText('8.00');
  expect(await asksBeforeClosing(page)).toBe(false);
  await page.goto('/stats');
  await expect(page.getByTestId('solve-count')).toHaveText('1');
});

test('a link chooses a mode once, and one that names no mode says so', async ({ page }) => {
  await openSeeded(page, '/timer?mode=beginner');
  await expect(page.getByRole('radio', { name: 'Beginner' })).toBeChecked();
  await chooseMode(page, 'Tap');
  await tapSolve(page);
  await page.goto('/timer?mode=blindfold');
  await expect(page.getByText(/names no timer mode/)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Tap' })).toBeChecked();
});
