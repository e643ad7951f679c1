import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { roomWith, syntheticWord } from '@cube-timer/core/testing';
import { openSeeded } from '../support/seed';
import { toWav } from '../support/sound';
import { button, role, testId } from './support/tab';
import { expect, test } from './support/test';

const NAMES = { go: 'Go', check: 'Check', stop: 'Stop', done: 'Done', cancel: 'Cancel' };

let seed = 0;

/** Plays a file into the system's microphone. */
async function say(word) {
  const file = test.info().outputPath('word.wav');
  writeFileSync(file, toWav(roomWith(1300, [[200, syntheticWord(word, ++seed)]])));
  await promisify(execFile)('paplay', ['--device=feed', '--latency-msec=200', file]);
}

/** A busy machine can tear the audio, so a word that has no effect is said again, as a user would. */
function sayUntil(word, read, wanted, timeout) {
  return expect(async () => {
    await say(word);
    await expect.poll(read, { timeout, intervals: [100] }).toEqual(wanted);
  }).toPass({ intervals: [0], timeout: 60_000 });
}

const hundredths = (text) => Math.round(100 * Number(/\d+\.\d\d/.exec(text)[0]));

test('words taught through the microphone time a solve with four splits', async ({ tab }) => {
  await openSeeded(tab, '/timer?mode=voice', { badges: true });
  await tab.press(button(/^Arm$/));
  await tab.press(button(/Teach it my words/));
  await tab.press(button(/Start teaching/));
  await tab.see(role('status', /^Say it/));
  for (const [word, name] of Object.entries(NAMES)) {
    await tab.see({ selector: 'body', name: new RegExp(`“${name}”`) });
    await sayUntil(
      word,
      () => tab.namesOf(role('img', new RegExp(`^${name}: not heard`))),
      [],
      300,
    );
  }
  await tab.press(button(/said them all/));
  await tab.press(button(/^Finish$/));

  await tab.press(button(/^Arm$/));
  await tab.see({ selector: 'body', name: /Listening/ });
  const stage = () => tab.namesOf(testId('stage-label'));
  await sayUntil('go', stage, ['Cross'], 6000);
  for (const next of ['F2L', 'OLL', 'PLL']) await sayUntil('check', stage, [next], 6000);
  await sayUntil('done', stage, [], 6000);

  let sum = 0;
  for (const split of ['cross', 'f2l', 'oll', 'pll'])
    sum += hundredths(await tab.see(testId(`split-${split}`)));
  expect(hundredths(await tab.see(testId('result-time')))).toBe(sum);
  await tab.goto('/stats');
  await tab.see({ ...testId('solve-count'), name: /^1\b/ });
});
