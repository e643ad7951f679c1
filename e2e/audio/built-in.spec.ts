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
/** A busy machine tears the audio, which can spoil a solve, so there are spare ones. */
const PLAYINGS = 4;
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

/** How the next solve ended, or null if its splits are not those of the recording. */
async function nextWholeSolve(page) {
  const [stage, undo] = [
    page.getByTestId('stage-label'),
    page.getByRole('button', { name: 'Undo' }),
  ];
  await stage.waitFor();
  await stage.waitFor({ state: 'hidden', timeout: 3 * SOLVE_EVERY_MS });
  await undo.or(page.getByTestId('result-time')).first().waitFor();
  const ending = (await undo.isVisible()) ? 'undone' : 'saved';
  if (ending === 'undone') await undo.click();
  await page.getByTestId('result-time').waitFor();
  if (!(await page.getByTestId('split-pll').isVisible())) return null;
  const errorsMs = (await shownSplitsMs(page)).map((ms, at) => ms - SPLITS_MS[at]);
  console.log(`Each split against the recording, in ms: ${errorsMs.join(', ')}`);
  return Math.max(...errorsMs.map(Math.abs)) < WITHIN_MS ? ending : null;
}

test('a real voice is taught, and times solves with no recogniser or network', async ({
  baseURL,
}) => {
  test.skip(!process.env.REFERENCE_DIR, 'REFERENCE_DIR must name the reference data.');
  test.setTimeout(420_000);
  const { takes, track } = await clearSpeaker();
  const playings = new Float32Array(track.length * PLAYINGS).map(
    (_, at) => track[at % track.length],
  );
  const { browser, page } = await launchWithMicrophone(playings, {
    baseURL,
    serviceWorkers: 'allow',
  });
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

    const whole = { saved: 0, undone: 0 };
    while (whole.saved < 3 || whole.undone < 1) {
      const ending = await nextWholeSolve(page);
      if (ending) whole[ending]++;
    }
    await openTab(page, 'Stats');
    await expect(page.getByTestId('solve-count')).toHaveText(/^([4-9]|1\d)\b/);
  } finally {
    await browser.close();
  }
});
