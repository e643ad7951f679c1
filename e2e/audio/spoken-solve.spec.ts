import { seededRandom } from '@cube-timer/core/testing';
import type { Page } from '@playwright/test';
import { VOICE_READY } from '../support/fake-speech';
import { openSeeded } from '../support/seed';
import { mixInto, samplesIn, synthesise } from '../support/sound';
import { expect, openTab, test } from '../support/test';
import { launchWithMicrophone, shownSplitsMs } from './microphone';
import { attachPocketSphinx } from './pocketsphinx';

/** PocketSphinx mishears espeak-ng's default voice, but not this one. */
const VOICE = 'en-us+klatt2';
const GO_AT_MS = 4000;
const SPLITS_MS = { cross: 2000, f2l: 8000, oll: 4000, pll: 6000 };
/** Wide, because a busy machine plays the file slowly. It still tells each stage from the others. */
const WITHIN_MS = 950;
const SOLVE_TAKES_MS = 80_000;

function solveEndingIn(lastWord: string): Float32Array {
  const marksMs = [GO_AT_MS];
  for (const splitMs of Object.values(SPLITS_MS))
    marksMs.push(marksMs[marksMs.length - 1] + splitMs);
  const random = seededRandom(1);
  const track = new Float32Array(samplesIn(marksMs[4] + 4000)).map(() => (random() - 0.5) * 0.002);
  ['go', 'check', 'check', 'check', lastWord].forEach((word, index) =>
    mixInto(track, synthesise(word, VOICE), marksMs[index], 0.6),
  );
  return track;
}

/** Arms the built app, in a browser whose microphone then plays a solve. */
async function speakSolve(
  baseURL: string | undefined,
  lastWord: string,
  check: (page: Page) => Promise<void>,
): Promise<void> {
  const { browser, page } = await launchWithMicrophone(solveEndingIn(lastWord), {
    baseURL,
    serviceWorkers: 'block',
  });
  const recogniser = await attachPocketSphinx(page, test.info().outputDir);
  try {
    await openSeeded(page, '/timer', { device: VOICE_READY });
    await page.getByRole('radio', { name: 'Voice' }).click();
    await page.getByRole('button', { name: 'Arm', exact: true }).click();
    await expect(page.getByTestId('stage-label')).toHaveText('F2L', { timeout: SOLVE_TAKES_MS });
    await check(page);
    expect(recogniser.heard).toEqual(['go', 'check', 'check', 'check', lastWord]);
  } finally {
    await recogniser.stop();
    await browser.close();
  }
}

async function expectSavedSplits(page: Page): Promise<void> {
  await expect(page.getByTestId('split-bar')).toBeVisible({ timeout: SOLVE_TAKES_MS });
  const spokenMs = Object.values(SPLITS_MS);
  const errorsMs = (await shownSplitsMs(page)).map((ms, stage) => ms - spokenMs[stage]);
  console.log(`Each split against the recording, in ms: ${errorsMs.join(', ')}`);
  expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(WITHIN_MS);

  await page.reload();
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText(/^1\b/);
}

// One at a time: each plays in real time, and they would compete for the processor.
test.describe.configure({ mode: 'default', timeout: 240_000 });

for (const word of ['done', 'stop']) {
  test(`a spoken solve that ends in "${word}" is saved with four splits`, ({ baseURL }) =>
    speakSolve(baseURL, word, expectSavedSplits));
}

test('a spoken "cancel" saves nothing, and Undo brings the solve back', ({ baseURL }) =>
  speakSolve(baseURL, 'cancel', async (page) => {
    const undo = page.getByRole('button', { name: 'Undo' });
    await undo.waitFor({ timeout: SOLVE_TAKES_MS });
    await expect(page.getByTestId('result-time')).toHaveCount(0);
    await undo.dispatchEvent('click');
    await expectSavedSplits(page);
  }));
