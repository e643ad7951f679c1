import { sampleHistory, sampleSolve } from '@cube-timer/core/testing';
import { expectAccessible } from '../support/access';
import {
  VOICE_READY,
  failRecogniser,
  installFakeSpeech,
  say,
  sayInterim,
} from '../support/fake-speech';
import { openSeeded } from '../support/seed';
import { expect, openTab, test } from '../support/test';
import { chooseMode, fingersOn, outlastStrayTouches, storedText, tapSolve } from '../support/timer';

const STAGE_MS = 450;

async function arm(page, solves = []) {
  await installFakeSpeech(page);
  await openSeeded(page, '/timer', { device: VOICE_READY, solves, badges: true });
  await page.getByRole('button', { name: 'Arm' }).click();
  await expect(page.getByText('Listening')).toBeVisible();
}

/** Says Go, and then Check until the solve is in `lastStage`. */
async function solveUpTo(page, lastStage) {
  for (const stage of ['Cross', 'F2L', 'OLL', 'PLL']) {
    await say(page, stage === 'Cross' ? 'go' : 'check');
    await expect(page.getByTestId('stage-label')).toHaveText(stage);
    await page.waitForTimeout(STAGE_MS);
    if (stage === lastStage) return;
  }
}

const hundredths = async (page, testId) =>
  Math.round(100 * Number(await page.getByTestId(testId).textContent()));

async function expectSolveCount(page, count) {
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText(String(count));
}

test('acceptance 2: Go, three Checks and Done give four splits that add up', async ({ page }) => {
  await arm(page);
  await solveUpTo(page, 'PLL');
  await expect(page.getByRole('tab', { name: 'Stats' })).toBeHidden();
  await say(page, 'done');

  await expect(page.getByTestId('split-bar').getByTestId('painting')).toBeVisible();
  let sum = 0;
  for (const stage of ['cross', 'f2l', 'oll', 'pll'])
    sum += await hundredths(page, `split-${stage}`);
  expect(sum).toBe(await hundredths(page, 'result-time'));

  await solveUpTo(page, 'Cross');
  await say(page, 'stop');
  await expect(page.getByText('Heard 0 of 3 checks. Saved without splits.')).toBeVisible();
  await expectSolveCount(page, 2);
});

test('acceptance 3: Cancel saves nothing, and Undo restores the solve', async ({ page }) => {
  await arm(page);
  await solveUpTo(page, 'F2L');
  await say(page, 'cancel');
  await expect(page.getByText('Solve cancelled')).toBeVisible();
  await expect(page.getByText('Listening')).toBeVisible();
  await page.reload();
  await openTab(page, 'Stats');
  await expect(page.getByText('No solves yet')).toBeVisible();

  await openTab(page, 'Timer');
  await page.getByRole('button', { name: 'Arm' }).click();
  await solveUpTo(page, 'F2L');
  await say(page, 'cancel');
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByTestId('result-time')).toHaveText(/^DNF \(\d+\.\d\d\)$/);
  await page.getByRole('radio', { name: 'OK' }).click();
  await expect(page.getByTestId('result-time')).toHaveText(/^\d+\.\d\d$/);
  await expectSolveCount(page, 1);
});

test('acceptance 6: with the microphone denied, Voice is disabled and Tap works', async ({
  page,
}) => {
  await installFakeSpeech(page, { permission: 'denied' });
  await openSeeded(page, '/timer');
  await chooseMode(page, 'Voice');
  await expect(page.getByRole('button', { name: 'Arm' })).toBeDisabled();
  await expect(page.getByRole('link', { name: 'Open settings' })).toBeVisible();
  await chooseMode(page, 'Tap');
  await tapSolve(page);
  await expectSolveCount(page, 1);
});

test('a kill while waiting for the final result loses nothing', async ({ page }) => {
  await page.clock.install();
  await arm(page);
  await solveUpTo(page, 'PLL');
  // With the page's timers stopped, the wait can't end before the reload.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await sayInterim(page, 'done');
  await expect(page.getByTestId('stage-label')).toBeHidden();
  const frozen = await page.getByTestId('clock').textContent();
  await expect.poll(() => storedText(page)).toContain('"scramble"');
  await expect(page.getByTestId('result-time')).toBeHidden();

  await page.clock.resume();
  await page.reload();
  await expect(page.getByTestId('result-time')).toHaveText(frozen);
  await expect(page.getByTestId('split-bar')).toBeVisible();
  await page.reload();
  await expectSolveCount(page, 1);
});

test('after Voice lost, a tap stops the clock and presses nothing under it', async ({ page }) => {
  await arm(page);
  await solveUpTo(page, 'F2L');
  await failRecogniser(page, 'audio-capture');
  await expect(page.getByText('Voice lost. Tap to stop.')).toBeVisible();
  // Where the Stats tab is about to reappear.
  await outlastStrayTouches(page);
  await page.touchscreen.tap(117, 780);
  await expect(page.getByText('Voice lost. Saved without splits.')).toBeVisible();
  await expectSolveCount(page, 1);
});

test('"Hold to stop" ignores a tap, and stops when held', async ({ page }) => {
  await arm(page);
  await solveUpTo(page, 'Cross');
  const control = page.getByRole('button', { name: 'Hold to stop' });
  const { x, y } = await control.boundingBox();
  await control.tap();
  await page.waitForTimeout(1200);
  await expect(page.getByTestId('stage-label')).toBeVisible();
  const fingers = await fingersOn(page);
  await fingers.down([{ x: x + 20, y: y + 20 }]);
  await expect(page.getByText('Voice lost. Saved without splits.')).toBeVisible();
  await fingers.up();
  await expect(page.getByRole('heading', { name: 'Timer' })).toBeVisible();
});

test('the result marks the stage that cost most against the solver’s average', async ({ page }) => {
  const splitsMs = [60_000, 60_000, 10, 60_000];
  const usual = [0, 1, 2].map((index) =>
    sampleSolve(index, { mode: 'voice', splitsMs, timeMs: 180_010 }),
  );
  await page.setViewportSize({ width: 360, height: 640 });
  await arm(page, usual);
  await solveUpTo(page, 'PLL');
  await say(page, 'done');
  await expect(page.getByText('Is this right?')).toBeVisible();
  await expect(page.getByText('New best')).toBeHidden();
  await page.getByRole('button', { name: 'Yes' }).click();
  await expect(page.getByText(/^OLL: \d+\.\d s over your average$/)).toBeVisible();
  await expect(page.getByText('New best')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Disarm' })).toBeInViewport({ ratio: 1 });
});

test('nothing of a solve can be seen or reached before Go', async ({ page }) => {
  await arm(page);
  await expect(page.getByTestId('stage-label')).toHaveCount(0);
  await expect(page.getByTestId('clock')).toHaveText('0.00');
  await expect(page.getByText('Hold to stop')).toBeHidden();
  await say(page, 'go');
  await expect(page.getByRole('button', { name: 'Hold to stop' })).toBeVisible();
});

test('armed, the Timer can be read from afar on any screen', async ({ page }) => {
  const fontSize = (locator) =>
    locator.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
  const scramble = page.getByTestId('scramble');
  const cutTimes = () =>
    page
      .getByText(/^\d+\.\d\d$/)
      .evaluateAll((times) =>
        times.filter((time) => time.scrollWidth > time.clientWidth).map((time) => time.textContent),
      );
  await arm(page, sampleHistory(12));
  await page.addStyleTag({
    content: '[data-testid=last-times] * { font-family: "DejaVu Sans", Verdana }',
  });
  await solveUpTo(page, 'PLL');
  await say(page, 'done');
  await page.getByRole('button', { name: 'Yes' }).click();
  for (const [width, height] of [
    [360, 640],
    [390, 844],
    [844, 430],
    [1024, 768],
  ]) {
    await page.setViewportSize({ width, height });
    const lineLengths = () =>
      scramble.evaluate(({ children }) => [...children].map((line) => line.children.length));
    await expect.poll(async () => Math.min(...(await lineLengths()))).toBeGreaterThanOrEqual(5);
    await expect
      .poll(() => fontSize(scramble.locator('div[dir]').first()))
      .toBeGreaterThanOrEqual(26);
    await expect.poll(() => fontSize(page.getByTestId('split-f2l'))).toBeGreaterThanOrEqual(24);
    for (const testId of ['scramble', 'result-time', 'split-pll', 'last-times'])
      await expect(page.getByTestId(testId)).toBeInViewport({ ratio: 0.9 });
    await expect.poll(cutTimes).toEqual([]);
  }
});

test('an extra Check is picked out, and the commands work with no touch', async ({ page }) => {
  await arm(page);
  await solveUpTo(page, 'PLL');
  await say(page, 'check');
  // A Check just before Done only ends PLL.
  await page.waitForTimeout(3000);
  await say(page, 'done');
  await expect(page.getByText('Heard 4 checks. Pick the right three.')).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(3);
  await expectAccessible(page);

  await say(page, 'DNF');
  await expect(page.getByTestId('result-time')).toContainText('DNF');
  await expect(page.getByText('Marked DNF')).toBeVisible();
  await page.getByRole('button', { name: 'Undo' }).click();
  await page.getByRole('button', { name: 'Use these' }).click();
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByRole('list', { name: 'Marks' }).getByRole('listitem')).toHaveCount(6);
  await expect(page.getByRole('listitem', { name: /not counted$/ })).toHaveCount(1);
});

test('axe finds nothing serious in a solve, its result or its detail', async ({ page }) => {
  await arm(page);
  await solveUpTo(page, 'PLL');
  await expectAccessible(page);
  await say(page, 'done');
  await expect(page.getByTestId('result-time')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Details' }).click();
  await expect(page.getByTestId('detail-time')).toBeVisible();
  await expectAccessible(page);
});

test('while the clock runs, only the clock renders', async ({ page }) => {
  // React reports each commit to this hook, and flags the components that rendered in it.
  await page.addInitScript(`{
    window.rendered = { clock: 0, elsewhere: 0 };
    const visit = (fiber, inClock) => {
      inClock ||= fiber.stateNode?.dataset?.testid === 'clock';
      if (fiber.flags & 1) rendered[inClock ? 'clock' : 'elsewhere']++;
      if (fiber.child === fiber.alternate?.child) return;
      for (let child = fiber.child; child; child = child.sibling) visit(child, inClock);
    };
    window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot: (_, root) => visit(root.current, false),
    };
  }`);
  const rendersOver = async (ticks) => {
    await page.evaluate('rendered = { clock: 0, elsewhere: 0 }');
    await page.waitForFunction((count) => window.rendered.clock >= count, ticks);
    return page.evaluate('rendered.elsewhere');
  };
  await arm(page);
  await solveUpTo(page, 'Cross');
  await rendersOver(30);
  expect(await rendersOver(60)).toBe(0);

  await say(page, 'check');
  await expect(page.getByTestId('stage-label')).toHaveText('F2L');
  expect(await page.evaluate('rendered.elsewhere')).toBeGreaterThan(0);
});
