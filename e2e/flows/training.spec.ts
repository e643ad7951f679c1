import { SOLVED_FACELETS, applyMoves } from '@cube-timer/core/cube';
import { sampleSolve } from '@cube-timer/core/testing';
import { expectAccessible } from '../support/access';
import { VOICE_READY, failRecogniser, installFakeSpeech, say } from '../support/fake-speech';
import { openSeeded, seedRecords } from '../support/seed';
import { expect, onboard, openTab, test } from '../support/test';
import { chooseMode, doubleTap, outlastStrayTouches, tapSolve } from '../support/timer';

const button = (page, name) => page.getByRole('button', { name, exact: typeof name === 'string' });
const block = (page, title) => page.getByTestId('routine-block').filter({ hasText: title });

const slowF2lSolves = (count) =>
  Array.from({ length: count }, (_, index) =>
    sampleSolve(index, { mode: 'voice', timeMs: 40_000, splitsMs: [4000, 26_000, 4000, 6000] }),
  );

test('acceptance 8: three correct drills of OLL 27 make it known', async ({ page }) => {
  await onboard(page);
  await openTab(page, 'Train');
  await button(page, /^Pick cases/).click();
  await page.getByRole('radio', { name: 'OLL' }).click();
  await page.getByRole('checkbox', { name: 'OLL 27' }).click();
  await button(page, 'Drill 1 case').click();
  for (const [run, status] of ['New', 'Learning', 'Learning'].entries()) {
    await expect(page.getByText(`${run} of 3 in a row`)).toBeVisible();
    await expect(page.getByText(status, { exact: true })).toBeVisible();
    await doubleTap(button(page, 'Got it'));
  }
  await expect(page.getByText('Known', { exact: true })).toBeVisible();
  await button(page, 'Finish').click();
  await expect(page.getByText('3 of 3, due in 7 days')).toBeVisible();
  await button(page, 'Done').click();
  await page.reload();
  await expect(button(page, /Known cases/)).toContainText('1 case');
});

test('acceptance 11: twelve voice solves with a slow F2L change the routine that day', async ({
  page,
}) => {
  await installFakeSpeech(page);
  await page.clock.install({ time: new Date(2027, 0, 6, 12) });
  await openSeeded(page, '/train', { device: VOICE_READY });
  await expect(page.getByText('0 of 10 voice solves')).toBeVisible();
  await block(page, 'Timed solves').click();
  await button(page, 'Arm').click();
  for (let solve = 0; solve < 12; solve++) {
    await expect(page.getByText('Say "Go"').first()).toBeVisible();
    for (const [word, waitMs] of [
      ['go', 4000],
      ['check', 60_000],
      ['check', 4000],
      ['check', 6000],
      ['done', 3000],
    ] as const) {
      await say(page, word);
      await page.clock.fastForward(waitMs);
    }
  }
  await openTab(page, 'Train');
  await expect(page.getByText('F2L is your weakest stage')).toBeVisible();
  await expect(page.getByText(/Your last 12 voice solves/)).toBeVisible();
  await expect(block(page, 'Lesson: F2L pairs')).toContainText('One part is enough for today');
  await expect(block(page, 'Timed solves')).toContainText('Done');
});

test('a block ticks itself off, stays for the day, and is replaced at midnight', async ({
  page,
}) => {
  await page.clock.install({ time: new Date(2027, 0, 6, 23) });
  const device = { 'routine-minutes': 10 };
  const lesson = {
    id: 'rung-f2l',
    lessonId: 'rung-f2l',
    completed: true,
    updatedAt: 1,
    deleted: false,
  };
  const rows = [{ type: 'lessonProgress', record: lesson, unsent: true }] as const;
  await openSeeded(page, '/train', { solves: slowF2lSolves(12), device, rows: [...rows] });
  await expect(block(page, 'Learn F2L cases').getByTestId('case-diagram')).toHaveCount(2);
  await block(page, 'Learn F2L cases').click();
  for (let done = 0; done < 6; done++) {
    if (done < 2) await button(page, 'Just test me').click();
    await expect(page.getByText(`${done} of 6`, { exact: true })).toBeVisible();
    await button(page, 'Got it').click();
  }
  await expect(page.getByText('6 of 6 correct')).toBeVisible();
  await button(page, 'Done').click();
  await page.reload();
  await expect(block(page, 'Learn F2L cases')).toContainText(/F2L 1, F2L 2.*Done/);
  await page.clock.fastForward('01:01:00');
  await expect(block(page, 'Learn F2L cases')).toContainText('F2L 3');
  await expect(block(page, 'Review F2L cases')).toContainText('F2L 1, F2L 2');
});

test('the Timer says when a block’s solves are made, and leads back', async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 0, 6, 12) });
  await openSeeded(page, '/train', { device: { 'routine-minutes': 10 } });
  await expect(block(page, 'Warm-up solves')).toContainText('1 solve');
  await button(page, 'Start').click();
  await chooseMode(page, 'Tap');
  await tapSolve(page);
  await expect(page.getByText('Warm-up solves done')).toBeVisible();
  await button(page, 'Routine').click();
  await expect(block(page, 'Warm-up solves')).toContainText('Done');
});

test('the OLL 27 drill has yellow on top, and the algorithm shown solves its setup', async ({
  page,
}) => {
  await openSeeded(page, '/drill?caseIds=OLL-27');
  await expect(page.getByText(/yellow on top and green in front/)).toBeVisible();
  await expect(page.getByTestId('case-diagram').getByTestId('painting')).toBeAttached();
  for (let run = 0; run < 3; run++) {
    await expect(page.getByText(`${run} of 3 in a row`)).toBeVisible();
    const cube = applyMoves(SOLVED_FACELETS, await page.getByTestId('drill-setup').innerText());
    expect(cube).toMatch(/^.{12}R{6}...F{6}D{9}...L{6}...B{6}$/);
    await button(page, 'Show algorithm').click();
    const lines = (await page.getByTestId('algorithm').innerText()).split('\n');
    const moves = lines.filter((line) => /^[RU2' ]+$/.test(line)).join(' ');
    expect(applyMoves(cube, moves)).toMatch(/^U{9}...R{6}...F{6}D{9}/);
    await button(page, 'Got it').click();
  }
});

test('the touch that stops a timed case presses nothing beneath it', async ({ page }) => {
  await openSeeded(page, '/drill?caseIds=PLL-T', { device: { 'drill-timing': 'tap' } });
  await button(page, /^Start/).tap();
  await expect(button(page, 'Stop')).toBeVisible();
  const { x, y } = await button(page, 'Missed').boundingBox();
  await outlastStrayTouches(page);
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(page.getByText('Did you get it?')).toBeVisible();
  const time = await page.getByTestId('drill-clock').innerText();
  await button(page, 'Got it').tap();
  await expect(page.getByTestId('last-answer')).toHaveText(`T perm: got it in ${time}`);
  await outlastStrayTouches(page);
  await page.keyboard.press('Space');
  await outlastStrayTouches(page);
  await page.keyboard.press('Space');
  await button(page, 'Missed').tap();
  await button(page, 'Finish').tap();
  await expect(page.getByText('1 of 2 correct')).toBeVisible();
});

test('a drill runs hands-free, and by touch once the voice is lost', async ({ page }) => {
  await installFakeSpeech(page);
  await openSeeded(page, '/drill?caseIds=PLL-T,PLL-Y', { device: VOICE_READY });
  await page.getByRole('radio', { name: 'Voice' }).click();
  for (const [word, result] of [
    ['done', 'got it in'],
    ['cancel', 'missed'],
  ]) {
    await expect(button(page, /Say "Go"/)).toBeVisible();
    const shown = await page.getByTestId('drill-case').innerText();
    await say(page, 'go');
    await expect(page.getByTestId('drill-clock')).toBeVisible();
    await say(page, word);
    await expect(page.getByTestId('last-answer')).toContainText(`${shown}: ${result}`);
    await expect(page.getByTestId('drill-case')).not.toHaveText(shown);
  }
  await say(page, 'go');
  await failRecogniser(page, 'audio-capture');
  await expect(page.getByText('Tap anywhere to stop')).toBeVisible();
  await button(page, 'Stop').click();
  await button(page, 'Got it').click();
  await expect(button(page, /^Arm/)).toBeVisible();
});

test('a drill names its keywords in the voice language', async ({ page }) => {
  const seed = { profile: { voiceLocale: 'de-DE' }, device: { 'drill-timing': 'voice' } };
  await openSeeded(page, '/drill?caseIds=OLL-27', seed);
  await expect(button(page, /^Arm Los starts. Fertig is Got it/)).toBeVisible();
});

test('a solve’s best white cross starts by turning the cube over', async ({ page }) => {
  const solve = sampleSolve(1, { scramble: 'R F' });
  await openSeeded(page, `/solve/${solve.id}`, { solves: [solve] });
  await button(page, /white cross/i).click();
  await expect(page.getByTestId('move')).toHaveText(['z2', "F'", "L'"]);
});

test('a timed drill keeps its case, setup and answers in sight on a phone held sideways', async ({
  page,
}) => {
  await openSeeded(page, '/drill?caseIds=OLL-27', { device: { 'drill-timing': 'tap' } });
  await button(page, 'Got it').click();
  await button(page, 'Undo').waitFor();
  for (const viewport of [
    { width: 640, height: 360 },
    { width: 844, height: 390 },
  ]) {
    await page.setViewportSize(viewport);
    for (const part of [
      page.getByTestId('case-diagram'),
      page.getByTestId('drill-setup'),
      button(page, 'Got it'),
    ])
      await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test('a timed drill keeps its case and Show algorithm in sight on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSeeded(page, '/drill?caseIds=PLL-Na,PLL-Nb&target=6&mode=timed');
  await page.getByRole('switch', { name: 'Hide the name' }).scrollIntoViewIfNeeded();
  await button(page, 'Got it').click();
  await button(page, 'Undo').waitFor();
  for (const part of [
    page.getByTestId('case-diagram'),
    page.getByTestId('drill-setup'),
    button(page, 'Show algorithm'),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
});

test('a small phone shows Start with the routine, and Play with a case that is taught', async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSeeded(page, '/train', { solves: slowF2lSolves(12) });
  await expect(button(page, 'Start')).toBeInViewport({ ratio: 1 });
  await page.goto('/drill?caseIds=PLL-Y&mode=teach');
  await button(page, 'Next').click();
  await expect(button(page, 'Play')).toBeInViewport({ ratio: 1 });
});

test('F2L practice runs by voice, and leaves the solves alone', async ({ page }) => {
  await installFakeSpeech(page);
  await page.clock.install({ time: new Date(2027, 0, 6, 12) });
  await openSeeded(page, '/practice/f2l', { device: VOICE_READY });
  await page.getByRole('radio', { name: 'Voice' }).click();
  await expect(button(page, /Say "Go"/)).toBeVisible();
  await say(page, 'go');
  await page.clock.fastForward(9000);
  await say(page, 'done');
  await expect(page.getByTestId('last-answer')).toContainText('Saved: ');
  await expect(page.getByTestId('practice-best')).toBeVisible();
  await page.goto('/stats');
  await expect(page.getByText(/No solves yet/)).toBeVisible();
});

test('a double tap shows a cross’s solution, and answers the quiz, only once', async ({ page }) => {
  await openSeeded(page, '/cross');
  await doubleTap(button(page, 'Show solution'));
  await expect(page.getByTestId('cross-solution')).toBeVisible();
  await page.goto('/quiz');
  await doubleTap(page.getByTestId('quiz-choice').last());
  await expect(page.getByText(/^As the library holds it/)).toBeVisible();
  await expect(page.getByTestId('quiz-score')).toHaveText(/^[01] of 1$/);
  await expectAccessible(page);
});

test('axe finds nothing serious on Train and its screens', async ({ page }) => {
  await seedRecords(page, {
    solves: slowF2lSolves(20),
    badges: true,
    device: { 'drill-timing': 'tap' },
  });
  for (const [path, ready] of [
    ['/train', 'Start'],
    ['/drill?caseIds=F2L-5&target=6', 'Got it'],
    ['/pick-cases', 'Drill'],
    ['/cross', 'Show solution'],
  ]) {
    await page.goto(path);
    await expect(button(page, ready)).toBeVisible();
    await expectAccessible(page);
  }
});
