import { readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { roomWith } from '@cube-timer/core/testing';
import { tsImport } from 'tsx/esm/api';
import {
  goOffline,
  installFedMicrophone,
  removeSpeechRecognition,
  teachFromFirstArm,
} from '../support/built-in-voice';
import { openSeeded } from '../support/seed';
import { fromWav } from '../support/sound';
import { expect, openTab, test } from '../support/test';
import { launchWithMicrophone, shownSplitsMs } from './microphone';

const STAND_INS = { go: 'go', check: 'left', stop: 'stop', done: 'down', cancel: 'right' };
const TAKES = resolve(process.env.REFERENCE_DIR ?? '', 'takes');
const SPLITS_MS = [1500, 3500, 2000, 2500];
const LAST_WORDS = ['done', 'stop', 'done', 'cancel'];
const SOLVE_EVERY_MS = 14_000;
/** Wide, because a busy machine plays the file slowly. */
const WITHIN_MS = 450;

/** Three takes of each word to teach with, and four solves spoken with the speaker's other takes. */
function recordingsOf(speaker, clips) {
  const sayings = (keyword) =>
    clips
      .filter((clip) => clip.speaker === speaker && clip.word === STAND_INS[keyword])
      .map(({ file, startMs }) => ({ startMs, sound: fromWav(readFileSync(join(TAKES, file))) }));
  const takes = Object.fromEntries(
    Object.keys(STAND_INS).map((word) => [
      word,
      sayings(word)
        .slice(0, 3)
        .map(({ sound }) => sound),
    ]),
  );
  const said = LAST_WORDS.flatMap((last, solve) =>
    ['go', 'check', 'check', 'check', last].map((word, mark) => {
      const atMs = SPLITS_MS.slice(0, mark).reduce(
        (sum, ms) => sum + ms,
        4000 + solve * SOLVE_EVERY_MS,
      );
      const others = sayings(word).slice(3);
      return { word, atMs, ...others[(solve + mark) % others.length] };
    }),
  );
  const placed = said.map(({ atMs, startMs, sound }) => [atMs - startMs, sound]);
  return { takes, said, track: roomWith(LAST_WORDS.length * SOLVE_EVERY_MS + 4000, placed) };
}

/** This tests the way from microphone to saved solve, so it uses a voice that the recogniser gets right. */
async function clearSpeaker() {
  // Playwright's own loader can't import the weights, which are JSON.
  const { learnKeywords, spotKeywords } = await tsImport(
    '@cube-timer/core/recogniser/recordings.ts',
    import.meta.url,
  );
  const { test: speakers, clips } = JSON.parse(readFileSync(join(TAKES, 'takes.json'), 'utf8'));
  for (const speaker of speakers) {
    const recordings = recordingsOf(speaker, clips);
    const heard = spotKeywords(learnKeywords(recordings.takes), recordings.track);
    const isRight = ({ word, atMs }, at) =>
      word === heard[at].word && Math.abs(atMs - heard[at].atMs) < 100;
    if (heard.length === recordings.said.length && recordings.said.every(isRight))
      return recordings;
  }
  throw new Error('The recogniser gets no test speaker’s four solves right.');
}

test('a real voice is taught, and times solves with no recogniser or network', async ({
  baseURL,
}) => {
  test.skip(!process.env.REFERENCE_DIR, 'REFERENCE_DIR must name the reference data.');
  test.setTimeout(300_000);
  const { takes, track } = await clearSpeaker();
  const { browser, page } = await launchWithMicrophone(track, { baseURL, serviceWorkers: 'allow' });
  try {
    await removeSpeechRecognition(page);
    // Takes are said when they are asked for. The solves then come from the browser's own device.
    await installFedMicrophone(page);
    await openSeeded(page, '/timer?mode=voice', { badges: true });
    await goOffline(page);
    let turn = 0;
    await teachFromFirstArm(page, (word) => roomWith(1600, [[0, takes[word][turn++ % 3]]]));
    await page.getByRole('button', { name: 'Finish' }).click();
    await page.evaluate(() => window.fedMicrophone.unplug());
    await page.getByRole('button', { name: 'Arm', exact: true }).click();

    for (const last of LAST_WORDS) {
      await expect(page.getByTestId('stage-label')).toHaveText('PLL', { timeout: 40_000 });
      await expect(page.getByTestId('stage-label')).toBeHidden();
      if (last === 'cancel') await page.getByRole('button', { name: 'Undo' }).click();
      const errorsMs = (await shownSplitsMs(page)).map((ms, stage) => ms - SPLITS_MS[stage]);
      console.log(`Each split against the recording, in ms: ${errorsMs.join(', ')}`);
      expect(Math.max(...errorsMs.map(Math.abs))).toBeLessThan(WITHIN_MS);
    }
    await openTab(page, 'Stats');
    await expect(page.getByTestId('solve-count')).toHaveText(/^4\b/);
  } finally {
    await browser.close();
  }
});
