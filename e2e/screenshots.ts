// Takes the README's and the guide's pictures from the built app.
import { randomScramble } from '@cube-timer/core/cube';
import { roomWith, sampleSolve, seededRandom, syntheticWord } from '@cube-timer/core/testing';
import { chromium } from '@playwright/test';
import { PHONE, addSafeAreas, launchOptions } from './support/browser';
import { installFedMicrophone, play, removeSpeechRecognition } from './support/built-in-voice';
import { VOICE_READY, installFakeSpeech, say } from './support/fake-speech';
import { openScreen } from './support/screens';
import { seedRecords } from './support/seed';
import { startServer } from './support/server';

const SCRAMBLE = "D2 L2 U B2 D F2 U' R2 U' R2 F D B L' U2 R2 B2 L D R U'";
const CROSS_KEPT = "R' D' R D2 L D L' D B D B' D' F' D' F";
const DAYS = 45;
const SOLVES_A_DAY = 12;
const SETTLE_MS = 2000;

const random = seededRandom(7);
const around = (ms) => Math.round(ms * (0.85 + 0.3 * random()));

/** Six weeks of a 28-second solver whose F2L is slow, and improving. */
const solves = Array.from({ length: DAYS * SOLVES_A_DAY }, (_, index) => {
  const back = DAYS * SOLVES_A_DAY - index;
  const daysAgo = Math.floor(back / SOLVES_A_DAY) + 1;
  const splitsMs = [3600, 14_500 + 70 * daysAgo, 4300, 5400].map(around);
  return sampleSolve(index, {
    mode: 'voice',
    createdAt: Date.now() - daysAgo * 86_400_000 - (back % SOLVES_A_DAY) * 60_000,
    scramble: randomScramble(random),
    splitsMs,
    timeMs: splitsMs.reduce((sum, ms) => sum + ms),
  });
});

/** A session of a csTimer export, as its name, its number of solves and their usual time. */
const CSTIMER_SESSIONS = [
  ['3x3', 1840, 27_000],
  ['OH', 212, 58_000],
  ['PLL drill', 96, 2600],
];

const csTimerExport = JSON.stringify({
  ...Object.fromEntries(
    CSTIMER_SESSIONS.map(([, length, ms], at) => [
      `session${at + 1}`,
      Array.from({ length }, (_, index) => [
        [0, around(ms)],
        randomScramble(random),
        '',
        1_780_000_000 + 600 * index,
      ]),
    ]),
  ),
  properties: {
    sessionData: JSON.stringify(
      Object.fromEntries(CSTIMER_SESSIONS.map(([name], at) => [at + 1, { name, opt: {} }])),
    ),
  },
});

const server = await startServer();
const browser = await chromium.launch(launchOptions());

async function newPhone(seed) {
  const page = await browser.newPage({ ...PHONE, deviceScaleFactor: 1.5, baseURL: server.url });
  await addSafeAreas(page);
  await seedRecords(page, { badges: true, ...seed });
  return page;
}

const press = (page, name) => page.getByRole('button', { name, exact: true }).click();

async function shoot(page, name) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({
    path: new URL(`../docs/pictures/${name}.png`, import.meta.url).pathname,
    // A white screen needs an edge on a white page.
    style: 'html::after { content: ""; position: fixed; inset: 0; border: 1px solid #ccc }',
  });
}

async function shootCuber() {
  const profile = { level: 'subGoal', goalMs: 25_000 };
  const page = await newPhone({ profile, solves, device: VOICE_READY });
  await installFakeSpeech(page);
  await openScreen(page, '/timer?mode=voice');
  await press(page, 'Arm');
  for (const [afterMs, step] of [
    [1500, () => say(page, 'go')],
    [3300, () => say(page, 'check')],
    [6000, () => shoot(page, 'solving')],
    [7500, () => say(page, 'check')],
    [3900, () => say(page, 'check')],
    [5000, () => say(page, 'done')],
    [1000, () => shoot(page, 'result')],
  ]) {
    await page.waitForTimeout(afterMs);
    await step();
  }

  await openScreen(page, '/train');
  await shoot(page, 'train');
  await openScreen(page, `/cfop-coach?stage=f2l&scramble=${SCRAMBLE}`);
  await shoot(page, 'cfop-coach');
  await openScreen(page, '/stats');
  await page.getByText('Stages', { exact: true }).evaluate((title) => {
    title.style.scrollMarginTop = '28px';
    title.scrollIntoView();
  });
  await shoot(page, 'stats');

  await openScreen(page, '/settings');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, 'Import')]);
  const buffer = Buffer.from(csTimerExport);
  await chooser.setFiles({ name: 'cstimer.txt', mimeType: 'text/plain', buffer });
  await page.getByTestId('import-confirm').waitFor();
  await shoot(page, 'import');
  await page.close();
}

async function shootBeginner() {
  const page = await newPhone({ profile: { level: 'can' } });
  await removeSpeechRecognition(page);
  await installFedMicrophone(page);
  await openScreen(page, `/coach?scramble=${CROSS_KEPT}`);
  await press(page, 'I made the moves');
  await shoot(page, 'coach');
  await openScreen(page, '/reminder');
  await shoot(page, 'reminder');

  await openScreen(page, '/teach-voice');
  await press(page, 'Start teaching');
  await page.getByText('Say it as you will in a solve').waitFor();
  for (const [take, word] of ['go', 'go', 'go', 'check', 'check'].entries())
    await play(page, roomWith(1800, [[400, syntheticWord(word, take + 1)]]));
  await shoot(page, 'teach');
  await page.close();
}

try {
  await shootCuber();
  await shootBeginner();
} finally {
  await browser.close();
  await server.stop();
}
