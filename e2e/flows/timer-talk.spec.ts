import { VOICE_READY, installFakeSpeech, say, sayFinal, sayInterim } from '../support/fake-speech';
import { openSeeded } from '../support/seed';
import { expect, openTab, test } from '../support/test';

async function arm(page) {
  await page.clock.install();
  await installFakeSpeech(page);
  await openSeeded(page, '/timer', { device: VOICE_READY });
  await page.getByRole('button', { name: 'Arm' }).click();
  await expect(page.getByText('Listening')).toBeVisible();
}

/** Delivers each result ten seconds after the one before. */
async function hear(page, texts, deliver = say) {
  for (const text of texts) {
    await page.clock.fastForward(10_000);
    await deliver(page, text);
  }
}

async function expectOneSolve(page, tensOfSeconds) {
  await expect(page.getByTestId('split-bar')).toBeVisible();
  const seconds = Number(await page.getByTestId('result-time').textContent());
  expect(Math.floor(seconds / 10)).toBe(tensOfSeconds);
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText('1');
}

test('talk neither starts, advances, stops nor cancels a solve', async ({ page }) => {
  await arm(page);
  await hear(page, ['let’s go', 'go']);
  for (const talk of ['check this out', 'I am not done yet', 'the city council said']) {
    await say(page, talk);
  }
  await expect(page.getByTestId('stage-label')).toHaveText('Cross');
  await hear(page, ['check', 'check', 'check', 'done']);
  await expectOneSolve(page, 4);
});

test('a solve that carries on after an early Stop replaces the saved one', async ({ page }) => {
  await arm(page);
  await hear(page, ['go', 'check', 'stop']);
  await expect(page.getByText('Heard 1 of 3 checks', { exact: false })).toBeVisible();
  const nextScramble = await page.getByTestId('scramble').textContent();
  await hear(page, ['check', 'check', 'done']);
  await expect(page.getByRole('button', { name: /^Use 2\d\.\d\d$/ })).toBeVisible();
  await expect(page.getByTestId('scramble')).toHaveText(nextScramble);
  await expectOneSolve(page, 5);
});

test('on a small phone, a question or several bests leave the penalties in view', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 700 });
  await arm(page);
  const expectInView = async () => {
    await expect(page.getByRole('radio', { name: 'DNF' })).toBeInViewport({ ratio: 0.95 });
    await expect(page.getByTestId('scramble')).toBeInViewport({ ratio: 0.95 });
  };
  await hear(page, ['go', 'check', 'check', 'check', 'check', 'done']);
  await expect(page.getByText('Pick the right three')).toBeVisible();
  await expectInView();
  await page.getByRole('button', { name: 'Use these' }).click();
  for (const word of ['go', 'check', 'check', 'check', 'done']) {
    await page.clock.fastForward(4000);
    await say(page, word);
  }
  await expect(page.getByText('Also Cross, F2L, OLL, PLL')).toBeVisible();
  await expectInView();
});

const GROWING = [1, 2, 3, 4, 5].map((count) =>
  ['go', 'check', 'check', 'check', 'done'].slice(0, count).join(' '),
);

test('finals that each hold all the words so far make one solve', async ({ page }) => {
  await arm(page);
  await hear(page, GROWING, sayFinal);
  await expectOneSolve(page, 4);
});

test('a whole solve whose final scores low is kept, and queried', async ({ page }) => {
  await arm(page);
  await hear(page, GROWING.slice(0, -1), sayInterim);
  await page.clock.fastForward(10_000);
  await say(page, GROWING[4], 0.55);
  await expect(page.getByText('Is this right?')).toBeVisible();
  await expectOneSolve(page, 4);
});
