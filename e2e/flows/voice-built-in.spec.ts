import { roomWith, syntheticWord } from '@cube-timer/core/testing';
import { expectAccessible } from '../support/access';
import {
  goOffline,
  installFedMicrophone,
  play,
  removeSpeechRecognition,
  teachFromFirstArm,
} from '../support/built-in-voice';
import { openSeeded } from '../support/seed';
import { expect, openTab, test } from '../support/test';
import { storedText } from '../support/timer';

const button = (page, name) => page.getByRole('button', { name, exact: true });

let seed = 0;
const speaker = (word) => roomWith(1300, [[100, syntheticWord(word, ++seed)]]);

/** A busy machine can tear the audio, so a word that has no effect is said again, as a user would. */
const sayUntil = (page, word, check) =>
  expect(async () => {
    await play(page, speaker(word));
    await check({ timeout: 4000 });
  }).toPass({ timeout: 30_000 });

async function solveUpToPll(page) {
  const stage = page.getByTestId('stage-label');
  for (const next of ['Cross', 'F2L', 'OLL', 'PLL']) {
    const word = next === 'Cross' ? 'go' : 'check';
    await sayUntil(page, word, (wait) => expect(stage).toHaveText(next, wait));
  }
}

test.use({ serviceWorkers: 'allow' });

test('with no recogniser and no network, taught words time solves', async ({ page }) => {
  test.setTimeout(240_000);
  await removeSpeechRecognition(page);
  await installFedMicrophone(page);
  await openSeeded(page, '/timer?mode=voice', { badges: true });
  await goOffline(page);
  await teachFromFirstArm(page, speaker);
  await expectAccessible(page);
  await button(page, 'Finish').click();

  await button(page, 'Arm').click();
  await expect(page.getByText('Listening')).toBeVisible();
  const splits = page.getByTestId(/^split-(cross|f2l|oll|pll)$/).filter({ visible: true });
  for (const word of ['done', 'stop', 'done']) {
    await solveUpToPll(page);
    await sayUntil(page, word, (wait) => expect(page.getByTestId('stage-label')).toBeHidden(wait));
    await expect(splits).toHaveCount(4);
  }
  await solveUpToPll(page);
  await sayUntil(page, 'cancel', (wait) => expect(button(page, 'Undo')).toBeVisible(wait));
  await button(page, 'Undo').click();
  await expect(splits).toHaveCount(4);
  await openTab(page, 'Stats');
  await expect(page.getByTestId('solve-count')).toHaveText(/^4\b/);

  await openTab(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Built-in' })).toBeChecked();
  await page.getByRole('button', { name: /Teach your voice/ }).click();
  expect(await storedText(page)).toContain('embeddings');
  await button(page, 'Forget my voice').click();
  await button(page, 'Forget').click();
  await expect.poll(() => storedText(page)).not.toContain('embeddings');
});
